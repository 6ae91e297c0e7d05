from ipaddress import ip_network
from uuid import uuid4

import pytest

from tagdrop.shared.rate_limits import get_address_key
from tests.support.client import DeviceClient

PREVIEW_ORIGIN = "http://localhost:8081"


@pytest.mark.parametrize("device_id", [None, "device-1", uuid4().hex, f"{uuid4()}0"], ids=range(4))
def test_request_without_a_valid_device_id_is_401(app, device_id):
    response = DeviceClient(app, device_id).get("/warehouses")

    assert (response.status_code, response.json["code"]) == (401, "device_id_required")


def test_device_id_is_case_insensitive(app, client):
    client.put("/me", json={"pushEnabled": False})

    response = DeviceClient(app, str(client.device_id).upper()).get("/me")

    assert response.json["pushEnabled"] is False


def test_unknown_route_is_a_problem_document(client):
    response = client.get("/unknown")

    assert response.content_type == "application/problem+json"
    assert (response.json["status"], response.json["code"]) == (404, "not_found")


def test_wrong_method_lists_the_allowed_ones(client):
    response = client.patch("/warehouses")

    assert response.json["code"] == "method_not_allowed"
    assert "GET" in response.headers["Allow"]


def test_unexpected_error_reveals_no_detail(client, monkeypatch):
    def fail():
        raise RuntimeError("internal detail")

    monkeypatch.setattr("tagdrop.modules.warehouses.service.list_all_warehouses", fail)

    response = client.get("/warehouses")

    assert (response.status_code, response.json["code"]) == (500, "internal_error")
    assert "internal detail" not in response.text


@pytest.mark.parametrize(
    ("allowed_origins", "expected"),
    [(PREVIEW_ORIGIN, PREVIEW_ORIGIN), ("http://localhost:9", None), ("", None)],
)
def test_preflight_allows_only_configured_origins(build_app, allowed_origins, expected):
    client = DeviceClient(build_app(CORS_ORIGINS=allowed_origins), None)

    response = client.options(
        "/me", headers={"Origin": PREVIEW_ORIGIN, "Access-Control-Request-Method": "PUT"}
    )

    assert response.status_code == 200
    assert response.headers.get("Access-Control-Allow-Origin") == expected


@pytest.mark.parametrize(
    ("peer", "forwarded_for", "expected"),
    [
        ("198.51.100.1", "203.0.113.9", "198.51.100.1"),
        ("10.0.0.1", "203.0.113.9", "203.0.113.9"),
        ("10.0.0.1", "192.0.2.1, 203.0.113.9, 10.0.0.2", "203.0.113.9"),
        ("10.0.0.1", "unknown", "10.0.0.1"),
        ("::ffff:10.0.0.1", "2001:db8::5", "2001:db8::/64"),
    ],
)
def test_forwarded_address_counts_only_from_a_trusted_proxy(
    app, monkeypatch, peer, forwarded_for, expected
):
    monkeypatch.setitem(app.config, "TRUSTED_PROXIES", [ip_network("10.0.0.0/8")])
    environ = {"REMOTE_ADDR": peer, "HTTP_X_FORWARDED_FOR": forwarded_for}

    with app.test_request_context(environ_base=environ):
        assert get_address_key() == expected
