"""Puts each problematic value into each field of each valid request."""

import json

import pytest

from tagdrop.shared.limits import MAX_JSON_BYTES
from tests.api.operations import OPENAPI_DOCUMENT, OPERATIONS
from tests.api.records import create_records, get_path_parameters
from tests.support.client import build_post

TEXT_VALUES = [
    "",
    "\x00",
    "NaN",
    "1e999",
    "-1",
    "9" * 5000,
    "²",
    "%'\\",
    "0001-01-01",
    "9999-12-31",
    "0001-01-01T00:00:00+23:59",
    "2020-01-01T00:00:00+23:59",
    "9999-12-31T23:59:59-23:59",
]
JSON_VALUES = [*TEXT_VALUES, "\ud800", None, True, 2**63, 1e308, float("nan"), [], [[]], {"": {}}]


def build_valid_bodies(client, warehouse):
    item = {"itemNumber": "123456", "description": "Cordless vacuum"}
    warehouse_id = str(warehouse.id)
    return {
        "createDeal": build_post(client, warehouse),
        "createReceipt": {
            "warehouseId": warehouse_id,
            "purchaseDate": "2025-01-01",
            "lines": [{**item, "paidPrice": "19.99"}],
        },
        "createShoppingItem": {"title": "Milk"},
        "createWatchItem": {**item, "warehouseId": warehouse_id, "kind": "markdown"},
    }


def get_operation(operation_id):
    method, path = OPERATIONS[operation_id]
    return OPENAPI_DOCUMENT["paths"][path][method.lower()]


def list_body_fields(operation_id):
    content = get_operation(operation_id).get("requestBody", {}).get("content", {})
    if "application/json" not in content:
        return []
    name = content["application/json"]["schema"]["$ref"].rpartition("/")[2]
    return list(OPENAPI_DOCUMENT["components"]["schemas"][name]["properties"])


def list_query_fields(operation_id):
    parameters = get_operation(operation_id).get("parameters", [])
    return [parameter["name"] for parameter in parameters if parameter.get("in") == "query"]


@pytest.fixture
def send_request(client, warehouse):
    record_ids = create_records(client, warehouse)

    def send(operation_id, **options):
        method, path = OPERATIONS[operation_id]
        url = path.format(**get_path_parameters(path, record_ids))
        return client.open(url, method=method, content_type="application/json", **options)

    return send


@pytest.mark.parametrize("operation_id", list(filter(list_body_fields, OPERATIONS)))
def test_no_body_value_causes_a_server_error(client, warehouse, send_request, operation_id):
    valid_body = build_valid_bodies(client, warehouse).get(operation_id, {})
    bodies = [
        *JSON_VALUES,
        *({**valid_body, name: v} for name in list_body_fields(operation_id) for v in JSON_VALUES),
    ]

    failures = [
        body
        for body in bodies
        if send_request(operation_id, data=json.dumps(body)).status_code >= 500
    ]

    assert failures == []


@pytest.mark.parametrize("operation_id", list(filter(list_query_fields, OPERATIONS)))
def test_no_query_value_causes_a_server_error(warehouse, send_request, operation_id):
    valid_query = {"warehouseId": warehouse.id, "lat": warehouse.lat, "lng": warehouse.lng}
    if operation_id == "searchDeals":
        valid_query["q"] = "vacuum"
    queries = [
        {**valid_query, name: value}
        for name in list_query_fields(operation_id)
        for value in [*TEXT_VALUES, "1e308", "5e-324"]
    ]

    failures = [
        query
        for query in queries
        if send_request(operation_id, query_string=query).status_code >= 500
    ]

    assert failures == []


@pytest.mark.parametrize("body", [b"{", b"\xff", b"[" * 100_000, b'{"\\ud800": 1}', b"9" * 5000])
def test_malformed_json_is_rejected(client, body):
    response = client.put("/me", data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == (400, "invalid_json")


def test_json_above_the_size_limit_is_rejected(client):
    response = client.put("/me", data=b" " * (MAX_JSON_BYTES + 1), content_type="application/json")

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")
