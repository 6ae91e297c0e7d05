"""The Socket.IO implementation of the push gateway.

API processes hold the sockets and only listen to Redis. Workers publish to it.
"""

from collections.abc import Sequence
from typing import Any
from uuid import UUID

from flask import Flask
from flask_socketio import SocketIO, join_room, leave_room, rooms
from redis import Redis
from redis.backoff import ConstantBackoff
from redis.retry import Retry
from socketio import RedisManager
from socketio.exceptions import ConnectionRefusedError as SocketRefusedError

from tagdrop.modules.alerts.gateway import FeedChange, Push, set_push_gateway
from tagdrop.shared.authentication import hash_device_id, parse_uuid
from tagdrop.shared.settings import REDIS_SOCKET_OPTIONS

WAREHOUSE_ROOM_PREFIX = "warehouse/"
MAX_CLIENT_MESSAGE_BYTES = 4096
# Redis drops what is published while a listener is away, and python-socketio's own delay between
# reconnections grows to 60 seconds. These options reconnect it before a worker resumes.
LISTENER_REDIS_OPTIONS = {
    "retry": Retry(ConstantBackoff(0.25), retries=-1),
    "socket_connect_timeout": 1,
    "socket_timeout": None,
    "socket_keepalive": True,
}


def format_device_room(device_id: UUID) -> str:
    return f"device/{hash_device_id(device_id)}"


def format_warehouse_room(warehouse_id: UUID) -> str:
    return f"{WAREHOUSE_ROOM_PREFIX}{warehouse_id}"


class SocketIoGateway:
    def __init__(self, redis_url: str, channel: str) -> None:
        self.redis = Redis.from_url(redis_url, **REDIS_SOCKET_OPTIONS)
        self.publisher = RedisManager(
            redis_url, channel, write_only=True, redis_options=REDIS_SOCKET_OPTIONS
        )

    def send_alerts(self, pushes: Sequence[Push]) -> None:
        for push in pushes:
            self.publisher.emit("alert", push.alert, room=format_device_room(push.device_id))
        self.check_connection()

    def send_feed_changes(self, changes: Sequence[FeedChange]) -> None:
        for change in changes:
            event = {"warehouseId": str(change.warehouse_id), "dealId": str(change.deal_id)}
            room = format_warehouse_room(change.warehouse_id)
            self.publisher.emit("feed_changed", event, room=room)
        self.check_connection()

    def check_connection(self) -> None:
        """Raise if Redis is down. `emit` only logs a failure, which would lose the batch."""
        self.redis.ping()


def read_uuid(message: object, key: str) -> UUID | None:
    return parse_uuid(message.get(key)) if isinstance(message, dict) else None


def authenticate_socket(auth: object = None) -> None:
    device_id = read_uuid(auth, "deviceId")
    if device_id is None:
        raise SocketRefusedError("device_id_required")
    join_room(format_device_room(device_id))


def view_warehouse(message: object = None) -> None:
    """Replace the warehouse whose feed changes the socket receives."""
    for room in rooms():
        if room.startswith(WAREHOUSE_ROOM_PREFIX):
            leave_room(room)
    if warehouse_id := read_uuid(message, "warehouseId"):
        join_room(format_warehouse_room(warehouse_id))


def init_sockets(app: Flask) -> None:
    def is_allowed_origin(origin: str | None, environ: dict[str, Any]) -> bool:
        # React Native sends the API's own origin.
        hosts = (environ.get("HTTP_HOST"), environ.get("HTTP_X_FORWARDED_HOST"))
        return origin in app.config["CORS_ORIGINS"] or (origin or "").partition("://")[2] in hosts

    redis_url = app.config["REDIS_URL"]
    channel = f"{app.config['REDIS_KEY_PREFIX']}:sockets"
    # The type stubs lack `transports`, and the callable form of `cors_allowed_origins`.
    server = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode="gevent",
        # Without HTTP polling, several API processes need no sticky sessions.
        transports=["websocket"],
        client_manager=RedisManager(redis_url, channel, redis_options=LISTENER_REDIS_OPTIONS),
        cors_allowed_origins=is_allowed_origin,  # type: ignore[arg-type]
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
        # A socket's events apply in the order in which it sent them.
        async_handlers=False,
    )
    server.on_event("connect", authenticate_socket)
    server.on_event("view_warehouse", view_warehouse)
    set_push_gateway(app, SocketIoGateway(redis_url, channel))
