from tagdrop.modules.alerts.tasks import delete_old_alerts
from tests.support.factories import get_past_time
from tests.support.tracking import AlertFactory, list_alerts


def test_empty_inbox(client):
    assert client.get("/alerts").json == {"items": [], "nextCursor": None, "unreadCount": 0}


def test_inbox_lists_newest_first(client):
    older = AlertFactory(device_id=client.device_id, created_at=get_past_time(hours=2))
    newer = AlertFactory(device_id=client.device_id, created_at=get_past_time(hours=1))

    alerts = client.get("/alerts").json["items"]

    assert [alert["id"] for alert in alerts] == [str(newer.id), str(older.id)]


def test_pages_cover_alerts_with_equal_timestamps_once(client):
    alerts = AlertFactory.create_batch(25, device_id=client.device_id, created_at=get_past_time())

    first_page = client.get("/alerts").json
    last_page = client.get("/alerts", query_string={"cursor": first_page["nextCursor"]}).json

    listed_ids = [alert["id"] for alert in first_page["items"] + last_page["items"]]
    assert sorted(listed_ids) == sorted(str(alert.id) for alert in alerts)
    assert last_page["nextCursor"] is None


def test_unread_count_spans_all_pages_of_this_device(client, other_client):
    AlertFactory.create_batch(22, device_id=client.device_id)
    AlertFactory(device_id=client.device_id, read=True)
    AlertFactory(device_id=other_client.device_id)

    assert client.get("/alerts").json["unreadCount"] == 22


def test_damaged_cursor_is_rejected(client):
    assert client.get("/alerts?cursor=abc").json["code"] == "invalid_cursor"


def test_alert_can_be_marked_read(client):
    alert = AlertFactory(device_id=client.device_id)

    response = client.patch(f"/alerts/{alert.id}", json={"read": True})

    assert response.json["read"] is True
    assert client.get("/alerts").json["unreadCount"] == 0


def test_mark_read_affects_only_this_device(client, other_client):
    AlertFactory(device_id=client.device_id)
    AlertFactory(device_id=other_client.device_id)

    client.post("/alerts/mark-read")

    assert (list_alerts(client, "read"), list_alerts(other_client, "read")) == ([True], [False])


def test_mark_read_leaves_alerts_after_until_unread(client):
    AlertFactory(device_id=client.device_id, created_at=get_past_time(hours=1))
    (until,) = list_alerts(client, "createdAt")
    AlertFactory(device_id=client.device_id)

    client.post("/alerts/mark-read", json={"until": until})

    assert list_alerts(client, "read") == [True, False]


def test_repeated_delete_succeeds(client):
    alert = AlertFactory(device_id=client.device_id)

    statuses = [client.delete(f"/alerts/{alert.id}").status_code for _ in range(2)]

    assert (statuses, list_alerts(client)) == ([204, 204], [])


def test_another_device_cannot_change_or_delete_an_alert(client, other_client):
    url = f"/alerts/{AlertFactory(device_id=client.device_id).id}"

    responses = [other_client.patch(url, json={"read": True}), other_client.delete(url)]

    assert [response.status_code for response in responses] == [404, 404]
    assert list_alerts(client, "read") == [False]


def test_cleanup_deletes_alerts_after_90_days(client):
    AlertFactory(device_id=client.device_id, created_at=get_past_time(days=91))
    recent = AlertFactory(device_id=client.device_id, created_at=get_past_time(days=89))

    delete_old_alerts.run()

    assert list_alerts(client, "id") == [str(recent.id)]


def test_inbox_takes_one_query(client, record_queries):
    AlertFactory.create_batch(3, device_id=client.device_id)

    with record_queries() as queries:
        client.get("/alerts")

    assert len(queries) == 1
