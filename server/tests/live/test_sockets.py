from uuid import uuid4

import pytest
from socketio.exceptions import ConnectionError as SocketConnectionError

from tests.support.api_server import run_api_server
from tests.support.factories import WarehouseFactory
from tests.support.worker import run_worker, wait_until

PREVIEW_ORIGIN = "http://localhost:8081"


@pytest.fixture(scope="module")
def server_url(app, environment):
    settings = {**environment, "CORS_ORIGINS": PREVIEW_ORIGIN}
    with run_worker(settings), run_api_server(settings, worker_count=2) as url:
        yield url


def build_auth():
    return {"deviceId": str(uuid4())}


def test_subscriber_receives_the_alert_that_is_in_its_inbox(
    warehouse, connect_subscriber, publish_deal
):
    device, socket = connect_subscriber(warehouse)

    deal = publish_deal(warehouse)

    wait_until(lambda: socket.alerts)
    assert socket.alerts == device.send("GET", "/alerts").json()["items"]
    assert socket.alerts[0]["refId"] == deal["id"]


def test_socket_receives_only_its_own_alerts(connect_subscriber, publish_deal):
    warehouses = WarehouseFactory.create_batch(2)
    sockets = [connect_subscriber(warehouse)[1] for warehouse in warehouses]

    deals = []
    for warehouse, socket in zip(warehouses, sockets, strict=True):
        deals.append(publish_deal(warehouse))
        wait_until(lambda socket=socket: socket.alerts)

    assert [[alert["refId"] for alert in socket.alerts] for socket in sockets] == [
        [deal["id"]] for deal in deals
    ]


def test_socket_receives_feed_changes_of_the_last_viewed_warehouse(open_socket, publish_deal):
    first_warehouse, last_warehouse = WarehouseFactory.create_batch(2)
    socket = open_socket(build_auth())
    socket.view_warehouse(first_warehouse.id)
    socket.view_warehouse(last_warehouse.id)

    publish_deal(first_warehouse)
    deal = publish_deal(last_warehouse)

    wait_until(lambda: socket.feed_changes)
    assert socket.feed_changes == [{"warehouseId": str(last_warehouse.id), "dealId": deal["id"]}]


def test_invalid_warehouse_id_leaves_the_socket_usable(warehouse, connect_subscriber, publish_deal):
    _, socket = connect_subscriber(warehouse)

    socket.view_warehouse("not-a-uuid")
    publish_deal(warehouse)

    wait_until(lambda: socket.alerts)
    assert socket.feed_changes == []


@pytest.mark.parametrize("auth", [None, {"deviceId": "abc"}, {"deviceId": 7}])
def test_socket_without_a_device_id_is_refused(open_socket, auth):
    with pytest.raises(SocketConnectionError):
        open_socket(auth)


def test_configured_origin_is_accepted(open_socket):
    assert open_socket(build_auth(), origin=PREVIEW_ORIGIN).client.connected


def test_other_origin_is_refused(open_socket):
    with pytest.raises(SocketConnectionError):
        open_socket(build_auth(), origin="http://localhost:9999")
