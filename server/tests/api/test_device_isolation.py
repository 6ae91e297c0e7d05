"""Walks every route with another device's record ids. A new route must be listed here."""

import pytest

from tests.api.operations import OPERATIONS
from tests.api.records import create_records, get_path_parameters
from tests.support.client import DeviceClient, build_post, upload_photo
from tests.support.factories import get_past_time

ANONYMOUS_OPERATIONS = {"getHealth", "getPhoto", "getThumbnail"}

# Operations on one record, with a valid body. Each must answer 404 to another device.
OWNER_ONLY_BODIES = {
    "deleteAlert": None,
    "deleteDeal": None,
    "deleteReceipt": None,
    "deleteShoppingItem": None,
    "deleteWatchItem": None,
    "getPhoto": None,
    "getReceipt": None,
    "getThumbnail": None,
    "updateAlert": {"read": True},
    "updateReceiptLine": {"paidPrice": "1.00"},
    "updateShoppingItem": {"checked": True},
    "updateWatchItem": {"description": "Changed"},
}
# Operations that any device may call, with a valid body.
OPEN_BODIES = {
    "confirmDeal": None,
    "deleteDevice": None,
    "getDeal": None,
    "getDevice": None,
    "getHealth": None,
    "getItem": None,
    "listAlerts": None,
    "listDeals": None,
    "listReceipts": None,
    "listShoppingItems": None,
    "listWarehouses": None,
    "listWatchItems": None,
    "markAlertsRead": {},
    "markDealSoldOut": None,
    "reportDeal": None,
    "searchDeals": None,
    "updateDevice": {"homeWarehouseId": None},
}
CREATE_OPERATIONS = ["createDeal", "createReceipt", "createShoppingItem", "createWatchItem"]


@pytest.fixture
def record_ids(client, warehouse):
    return create_records(client, warehouse)


def read_private_state(client, record_ids):
    paths = ["/me", "/alerts", "/shopping", f"/media/{record_ids['media']}.jpg"]
    receipts = client.get("/receipts").json["items"]
    return (
        [client.get(path).data for path in paths],
        [(line["id"], line["paidPrice"]) for receipt in receipts for line in receipt["lines"]],
        [(item["id"], item["description"]) for item in client.get("/watch").json["items"]],
        client.get(f"/deals/{record_ids['deals']}").json["description"],
    )


def call_operation(client, operation_id, record_ids, **options):
    method, path = OPERATIONS[operation_id]
    url = path.format(**get_path_parameters(path, record_ids))
    return client.open(url, method=method, **options)


def build_create_body(client, operation_id, warehouse):
    item = {"itemNumber": "999999", "description": "Changed"}
    return {
        "createDeal": build_post(client, warehouse, **item),
        "createReceipt": {
            "warehouseId": str(warehouse.id),
            "purchaseDate": get_past_time(days=3).date().isoformat(),
            "lines": [{**item, "paidPrice": "1.99"}],
        },
        "createShoppingItem": {"title": "Changed"},
        "createWatchItem": {**item, "warehouseId": str(warehouse.id), "kind": "markdown"},
    }[operation_id]


def test_walk_covers_every_route(app):
    walked_ids = {*OWNER_ONLY_BODIES, *OPEN_BODIES, *CREATE_OPERATIONS, "uploadPhoto"}

    assert walked_ids == OPERATIONS.keys()
    assert len(list(app.url_map.iter_rules())) == len(OPERATIONS)


def test_every_other_operation_needs_a_device_id(app, record_ids):
    statuses = {
        call_operation(DeviceClient(app, None), operation_id, record_ids).status_code
        for operation_id in OPERATIONS.keys() - ANONYMOUS_OPERATIONS
    }

    assert statuses == {401}


@pytest.mark.parametrize(("operation_id", "body"), OWNER_ONLY_BODIES.items())
def test_record_exists_only_for_its_owner(client, other_client, record_ids, operation_id, body):
    expected_state = read_private_state(client, record_ids)

    response = call_operation(other_client, operation_id, record_ids, json=body)

    assert response.status_code == 404
    assert read_private_state(client, record_ids) == expected_state
    assert call_operation(client, operation_id, record_ids, json=body).status_code < 300


@pytest.mark.parametrize(("operation_id", "body"), OPEN_BODIES.items())
def test_open_operation_neither_shows_nor_changes_private_records(
    client, other_client, warehouse, record_ids, operation_id, body
):
    expected_state = read_private_state(client, record_ids)
    query = {"warehouseId": warehouse.id, "q": "vacuum", "lat": warehouse.lat, "lng": warehouse.lng}
    secrets = [
        *(value for name, value in record_ids.items() if name != "deals"),
        str(client.device_id),
        str(other_client.device_id),
        "Private note",
    ]

    response = call_operation(other_client, operation_id, record_ids, json=body, query_string=query)

    assert response.status_code < 300
    assert [secret for secret in secrets if secret in response.text] == []
    assert read_private_state(client, record_ids) == expected_state


@pytest.mark.parametrize("operation_id", CREATE_OPERATIONS)
def test_create_cannot_take_over_another_device_record_id(
    client, other_client, warehouse, record_ids, operation_id
):
    expected_state = read_private_state(client, record_ids)
    record_id = record_ids[OPERATIONS[operation_id][1].lstrip("/")]
    body = {**build_create_body(other_client, operation_id, warehouse), "id": record_id}

    response = call_operation(other_client, operation_id, record_ids, json=body)

    assert response.status_code in {404, 409}
    assert read_private_state(client, record_ids) == expected_state


@pytest.mark.parametrize(
    ("operation_id", "field"), [("createDeal", "photoUrl"), ("createReceipt", "imageUrl")]
)
def test_create_cannot_use_another_device_photo(
    other_client, warehouse, record_ids, operation_id, field
):
    body = build_create_body(other_client, operation_id, warehouse)
    body[field] = f"/media/{record_ids['media']}.jpg"

    response = call_operation(other_client, operation_id, record_ids, json=body)

    assert response.json["code"] == "photo_not_found"


def test_same_upload_from_two_devices_gives_separate_photos(client, other_client):
    assert upload_photo(client).json["url"] != upload_photo(other_client).json["url"]
