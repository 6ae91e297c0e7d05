from functools import partial

import pytest

from tagdrop.shared.database import Base
from tests.support.client import (
    build_key_header,
    get_feed,
    post_deal,
    run_concurrently,
    upload_photo,
)
from tests.support.database import run_sql
from tests.support.tracking import (
    build_line,
    get_only_line,
    post_receipt,
    post_watch,
    run_alert_task,
    run_daily_job,
    subscribe,
)

PRIVATE_TEXT = "Private note"


def find_tables_containing(text):
    """Return the tables with `text` in any column, as text or as the bytes of a stored response."""
    return {
        table.name
        for table in Base.metadata.sorted_tables
        if run_sql(
            f"SELECT 1 FROM {table.name} AS record"
            " WHERE strpos(record::text, :text) > 0 OR strpos(record::text, :hex) > 0 LIMIT 1",
            text=text,
            hex=text.encode().hex(),
        )
    }


def get_photo_id(url):
    return url.removeprefix("/media/").removesuffix(".jpg")


def create_records(client, poster, warehouse):
    """Use every feature as `client`. Return its deal, and the ids of its private records."""
    subscribe(client, warehouse)
    receipt_url, unused_url = (
        upload_photo(client, headers=build_key_header()).json["url"] for _ in range(2)
    )
    line = build_line(description=PRIVATE_TEXT)
    receipt = post_receipt(client, warehouse, line, imageUrl=receipt_url).json
    watch = post_watch(client, warehouse, description=PRIVATE_TEXT).json
    own_deal = post_deal(client, warehouse, itemNumber="7777").json
    deal = post_deal(poster, warehouse).json
    for action in ("confirm", "report", "sold-out"):
        client.post(f"/deals/{deal['id']}/{action}")
    item = client.post("/shopping", json={"title": PRIVATE_TEXT, "dealId": deal["id"]}).json
    run_daily_job()
    alerts = client.get("/alerts").json["items"]

    records = [receipt, *receipt["lines"], watch, item, *alerts]
    photo_ids = [get_photo_id(receipt_url), get_photo_id(unused_url)]
    return own_deal, [record["id"] for record in records] + photo_ids


@pytest.fixture
def records(client, other_client, warehouse):
    return create_records(client, other_client, warehouse)


def test_records_cover_every_table_that_refers_to_a_device(client, records):
    referring_tables = {
        table.name
        for table in Base.metadata.sorted_tables
        if any(key.column.table.name == "devices" for key in table.foreign_keys)
    }

    assert find_tables_containing(str(client.device_id)) == referring_tables | {"devices"}


def test_no_table_keeps_a_trace_of_the_device(client, records):
    _, private_ids = records

    response = client.delete("/me", headers=build_key_header())

    assert response.status_code == 204
    for trace in [str(client.device_id), PRIVATE_TEXT, *private_ids]:
        assert find_tables_containing(trace) == set()


def test_media_directory_keeps_only_deal_photos(app, client, records):
    client.delete("/me")

    files = app.config["MEDIA_DIRECTORY"].rglob("*.jpg")
    deal_photo_ids = {str(photo_id) for (photo_id,) in run_sql("SELECT photo_id FROM deals")}
    assert {file.name.partition(".")[0] for file in files} == deal_photo_ids


def test_posted_deal_remains_without_an_owner(client, other_client, warehouse, records):
    own_deal, _ = records

    client.delete("/me")

    assert own_deal | {"isOwnedByDevice": False} in get_feed(client, warehouse).json["items"]
    assert other_client.get(own_deal["photoUrl"]).status_code == 200


def test_refund_from_an_anonymized_deal_remains(client, other_client, warehouse):
    post_receipt(other_client, warehouse)
    post_deal(client, warehouse, price="16.97")

    client.delete("/me")

    assert get_only_line(other_client)["refundAmount"] == "3.03"


def test_other_devices_keep_their_records(client, other_client, warehouse, records):
    paths = ["/me", "/alerts", "/shopping", "/watch"]
    before = [client.get(path).json for path in paths]

    other_client.delete("/me")

    assert [client.get(path).json for path in paths] == before


def test_repeated_deletion_succeeds(client):
    assert [client.delete("/me").status_code for _ in range(2)] == [204, 204]


def test_deletion_during_the_alert_task_loses_no_other_alert(app, create_client, warehouse):
    poster, remaining_client = create_client(), create_client()
    subscribe(remaining_client, warehouse)

    for index in range(10):
        leaving_client = create_client()
        subscribe(leaving_client, warehouse)
        post_deal(poster, warehouse, itemNumber=f"1000{index}")
        run_concurrently([partial(run_alert_task, app), partial(leaving_client.delete, "/me")])

    assert remaining_client.get("/alerts").json["unreadCount"] == 10
