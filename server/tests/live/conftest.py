"""These tests use gunicorn, the Celery worker and WebSockets, with nothing replaced."""

import pytest
import socketio

from tests.support.api_server import APP_TIMEOUT, HttpDevice


class DeviceSocket:
    """A socket that records its events."""

    def __init__(self, server_url, auth, origin=None):
        self.alerts = []
        self.feed_changes = []
        # Without `origin`, the client sends the server's own, as React Native does.
        self.client = socketio.Client(
            reconnection=False, websocket_extra_options={"origin": origin}
        )
        self.client.on("alert", self.alerts.append)
        self.client.on("feed_changed", self.feed_changes.append)
        self.client.connect(
            server_url, auth=auth, transports=["websocket"], wait_timeout=APP_TIMEOUT
        )

    def view_warehouse(self, warehouse_id):
        self.client.call("view_warehouse", {"warehouseId": str(warehouse_id)}, timeout=APP_TIMEOUT)


@pytest.fixture
def open_socket(server_url):
    sockets = []

    def open_one(auth, **options):
        sockets.append(DeviceSocket(server_url, auth, **options))
        return sockets[-1]

    yield open_one
    for socket in sockets:
        socket.client.disconnect()


@pytest.fixture
def connect_subscriber(open_socket, server_url):
    """Return a function that subscribes a new device, and returns it with its open socket."""

    def connect(warehouse):
        device = HttpDevice(server_url)
        device.send("PUT", "/me", json={"subscribedWarehouseIds": [str(warehouse.id)]})
        return device, open_socket({"deviceId": str(device.device_id)})

    return connect


@pytest.fixture
def publish_deal(server_url):
    poster = HttpDevice(server_url)

    def publish(warehouse, **fields):
        return poster.send("POST", "/deals", json=poster.build_post(warehouse, **fields)).json()

    return publish
