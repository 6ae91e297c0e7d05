from uuid import uuid4

import pytest

from tagdrop.modules.observations.models import PriceObservation
from tagdrop.modules.receipts import service
from tagdrop.shared.limits import MAX_LINES_PER_RECEIPT
from tests.support.client import DeviceClient, post_deal, upload_photo
from tests.support.database import count_rows
from tests.support.tracking import build_line, get_local_date, patch_line, post_receipt


def test_new_line_is_tracked_at_its_paid_price(client, warehouse):
    line_id = str(uuid4())

    response = post_receipt(client, warehouse, build_line(id=line_id, itemNumber="0555"))

    assert response.status_code == 201
    assert response.json["lines"] == [
        {
            "id": line_id,
            "itemNumber": "555",
            "description": "Batteries",
            "paidPrice": "20.00",
            "quantity": 1,
            "isSoldByWeight": False,
            "lowestSeenPrice": "20.00",
            "lastSeenAt": None,
            "claimableUntil": get_local_date(warehouse, days_ago=-25).isoformat(),
            "status": "tracking",
            "refundAmount": None,
            "claimedPrice": None,
            "claimedAmount": None,
            "evidence": None,
        }
    ]


def test_longest_receipt_keeps_its_line_order(client, warehouse):
    item_numbers = [str(number) for number in range(MAX_LINES_PER_RECEIPT, 0, -1)]
    lines = [build_line(id=str(uuid4()), itemNumber=number) for number in item_numbers]

    receipt = post_receipt(client, warehouse, *lines).json

    assert [line["itemNumber"] for line in receipt["lines"]] == item_numbers


def test_claim_window_is_configurable(build_app, warehouse):
    client = DeviceClient(build_app(CLAIM_WINDOW_DAYS="14"), uuid4())

    receipt = post_receipt(client, warehouse, days_ago=14).json

    assert receipt["claimableUntil"] == get_local_date(warehouse).isoformat()


def test_list_puts_the_latest_purchase_first(client, warehouse):
    receipts = [post_receipt(client, warehouse, days_ago=days).json for days in (1, 9, 4)]

    assert client.get("/receipts").json["items"] == [receipts[0], receipts[2], receipts[1]]


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"days_ago": -1}, "purchaseDate"),
        ({"purchaseDate": "0001-01-01"}, "purchaseDate"),
        ({"warehouseId": str(uuid4())}, "warehouseId"),
        ({"lines": []}, "lines"),
        ({"lines": [build_line()] * (MAX_LINES_PER_RECEIPT + 1)}, "lines"),
        ({"lines": [build_line(), build_line(paidPrice="1.999")]}, "lines.1.paidPrice"),
        ({"lines": [build_line(quantity=0)]}, "lines.0.quantity"),
        ({"lines": [build_line(quantity=1.5)]}, "lines.0.quantity"),
        ({"additionalImageUrls": ["/media/missing.jpg"]}, "additionalImageUrls"),
    ],
)
def test_invalid_receipt_names_the_field(client, warehouse, fields, expected_field):
    response = post_receipt(client, warehouse, **fields)

    assert (response.status_code, list(response.json["errors"])) == (422, [expected_field])
    assert client.get("/receipts").json["items"] == []


def test_create_with_a_stored_id_returns_the_stored_receipt(client, warehouse):
    receipt = post_receipt(client, warehouse).json

    response = post_receipt(client, warehouse, id=receipt["id"])

    assert (response.status_code, response.json) == (200, receipt)


@pytest.mark.parametrize("limit", ["MAX_RECEIPTS_PER_DEVICE", "MAX_RECEIPT_LINES_PER_DEVICE"])
def test_device_at_its_limit_cannot_save_a_receipt(client, warehouse, monkeypatch, limit):
    monkeypatch.setattr(service, limit, 1)
    post_receipt(client, warehouse)

    assert post_receipt(client, warehouse).json["code"] == "record_limit_reached"


def test_receipt_keeps_its_photos_in_order(client, warehouse):
    first, *others = [upload_photo(client).json["url"] for _ in range(3)]

    receipt = post_receipt(client, warehouse, imageUrl=first, additionalImageUrls=others).json

    assert (receipt["imageUrl"], receipt["additionalImageUrls"]) == (first, others)


def test_receipt_photo_stays_private(client, other_client, warehouse):
    url = upload_photo(client).json["url"]
    post_receipt(client, warehouse, imageUrl=url)

    response = post_deal(client, warehouse, photoUrl=url)

    assert response.json["code"] == "photo_not_found"
    assert (client.get(url).status_code, other_client.get(url).status_code) == (200, 404)


def test_deleting_a_receipt_deletes_its_photo_and_observations(app, client, warehouse):
    receipt = post_receipt(client, warehouse, imageUrl=upload_photo(client).json["url"]).json

    statuses = [client.delete(f"/receipts/{receipt['id']}").status_code for _ in range(2)]

    assert statuses == [204, 204]
    assert list(app.config["MEDIA_DIRECTORY"].rglob("*.jpg")) == []
    assert count_rows(PriceObservation) == 0


def test_photo_stays_while_another_receipt_uses_it(client, warehouse):
    url = upload_photo(client).json["url"]
    receipts = [post_receipt(client, warehouse, imageUrl=url).json for _ in range(2)]

    client.delete(f"/receipts/{receipts[0]['id']}")

    assert client.get(url).status_code == 200


def test_another_device_cannot_reach_a_receipt(client, other_client, warehouse):
    receipt = post_receipt(client, warehouse).json
    url = f"/receipts/{receipt['id']}"

    responses = [
        other_client.get(url),
        patch_line(other_client, receipt, quantity=2),
        other_client.delete(url),
    ]

    assert [response.status_code for response in responses] == [404, 404, 404]
    assert client.get(url).json == receipt


def test_query_count_of_saving_does_not_depend_on_lines(client, warehouse, record_queries):
    def count_queries(line_count):
        with record_queries() as queries:
            post_receipt(client, warehouse, *[build_line()] * line_count)
        return len(queries)

    assert count_queries(1) == count_queries(40)


def test_list_takes_one_query(client, warehouse, record_queries, post_price):
    for _ in range(3):
        post_receipt(client, warehouse, build_line(), build_line(itemNumber="7"))
    post_price("16.97")

    with record_queries() as queries:
        client.get("/receipts")

    assert len(queries) == 1
