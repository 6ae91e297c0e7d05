from uuid import uuid4

from tagdrop.modules.watches import service
from tagdrop.modules.watches.tasks import expire_watches
from tests.support.client import post_deal
from tests.support.factories import DealFactory, ObservationFactory, get_past_time
from tests.support.tracking import (
    WatchFactory,
    get_only_watch,
    list_alerts,
    post_watch,
    run_alert_task,
)


def create_old_watch(client, warehouse, days_ago):
    created_at = get_past_time(days=days_ago)
    return WatchFactory(device_id=client.device_id, warehouse=warehouse, created_at=created_at)


def test_new_watch_shows_the_price_that_the_shopper_saw(client, warehouse):
    response = post_watch(client, warehouse, itemNumber="0555", lastPrice="29.99")

    watch = response.json
    assert response.status_code == 201
    assert (watch["itemNumber"], watch["lastPrice"], watch["status"]) == (
        "555",
        "29.99",
        "watching",
    )
    assert watch["lastSeenAt"] == watch["createdAt"]


def test_watch_without_a_price_shows_the_latest_observation(client, warehouse):
    ObservationFactory(warehouse=warehouse, price="17.99", days_ago=9)
    latest = ObservationFactory(warehouse=warehouse, price="19.99", days_ago=2)

    watch = post_watch(client, warehouse, lastPrice=None).json

    assert (watch["lastPrice"], watch["lastSeenAt"]) == ("19.99", latest.observed_at.isoformat())


def test_watch_of_an_unseen_item_has_no_price(client, warehouse):
    watch = post_watch(client, warehouse, lastPrice=None).json

    assert (watch["lastPrice"], watch["lastSeenAt"], watch["dealId"]) == (None, None, None)


def test_watch_links_to_the_current_deal(client, warehouse):
    DealFactory(warehouse=warehouse, item_number="123456", confirmed_days_ago=3)
    current_deal = DealFactory(warehouse=warehouse, item_number="123456", price="9.97")

    assert post_watch(client, warehouse).json["dealId"] == str(current_deal.id)


def test_watching_again_returns_the_existing_watch(client, warehouse):
    watch = post_watch(client, warehouse).json

    response = post_watch(client, warehouse, id=str(uuid4()))

    assert (response.status_code, response.json) == (200, watch)


def test_unknown_warehouse_is_rejected(client, warehouse):
    response = post_watch(client, warehouse, warehouseId=str(uuid4()))

    assert list(response.json["errors"]) == ["warehouseId"]


def test_description_can_be_changed(client, warehouse):
    watch = post_watch(client, warehouse).json

    client.patch(f"/watch/{watch['id']}", json={"description": "Stick vacuum"})

    assert get_only_watch(client)["description"] == "Stick vacuum"


def test_repeated_delete_succeeds(client, warehouse):
    url = f"/watch/{post_watch(client, warehouse).json['id']}"

    assert [client.delete(url).status_code for _ in range(2)] == [204, 204]
    assert client.get("/watch").json["items"] == []


def test_another_device_cannot_change_or_delete_a_watch(client, other_client, warehouse):
    watch = post_watch(client, warehouse).json
    url = f"/watch/{watch['id']}"

    responses = [other_client.patch(url, json={"description": "Other"}), other_client.delete(url)]

    assert [response.status_code for response in responses] == [404, 404]
    assert get_only_watch(client) == watch


def test_full_list_refuses_another_watch(client, warehouse, monkeypatch):
    monkeypatch.setattr(service, "MAX_WATCHES_PER_DEVICE", 1)
    post_watch(client, warehouse, itemNumber="1")

    assert post_watch(client, warehouse, itemNumber="2").json["code"] == "record_limit_reached"


def test_watch_expires_after_90_days_without_an_observation(client, warehouse):
    create_old_watch(client, warehouse, days_ago=91)

    expire_watches.run()

    assert get_only_watch(client)["status"] == "expired"


def test_recent_observation_keeps_an_old_watch_alive(client, warehouse):
    create_old_watch(client, warehouse, days_ago=120)
    ObservationFactory(warehouse=warehouse, days_ago=89)

    expire_watches.run()

    assert get_only_watch(client)["status"] == "watching"


def test_expired_watch_does_not_alert(client, other_client, warehouse):
    create_old_watch(client, warehouse, days_ago=91)
    expire_watches.run()

    post_deal(other_client, warehouse)
    run_alert_task()

    assert list_alerts(client) == []


def test_watching_again_replaces_an_expired_watch(client, warehouse):
    create_old_watch(client, warehouse, days_ago=91)
    expire_watches.run()

    post_watch(client, warehouse)

    assert get_only_watch(client)["status"] == "watching"


def test_list_takes_one_query(client, warehouse, record_queries):
    for item_number in ("1", "2", "3"):
        post_watch(client, warehouse, itemNumber=item_number)

    with record_queries() as queries:
        client.get("/watch")

    assert len(queries) == 1
