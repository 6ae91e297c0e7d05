"""Device authentication. The device id is a credential: never log it or put it in a response."""

import hashlib
import re
from collections.abc import Callable
from typing import Any, TypeVar
from uuid import UUID

from flask import current_app, g, request

from tagdrop.shared.errors import ApiError

DEVICE_ID_HEADER = "X-Device-Id"
UUID_PATTERN = re.compile(r"[0-9a-fA-F]{8}(-[0-9a-fA-F]{4}){3}-[0-9a-fA-F]{12}")

ViewT = TypeVar("ViewT", bound=Callable[..., Any])


def parse_uuid(value: object) -> UUID | None:
    return UUID(value) if isinstance(value, str) and UUID_PATTERN.fullmatch(value) else None


def hash_device_id(device_id: UUID) -> str:
    """Return a name for the device that keeps the credential out of Redis and of logs."""
    return hashlib.sha256(device_id.bytes).hexdigest()[:32]


def allow_anonymous(view: ViewT) -> ViewT:
    """Serve `view` without a device id."""
    vars(view)["allows_anonymous"] = True
    return view


def authenticate_request() -> None:
    g.device_id = parse_uuid(request.headers.get(DEVICE_ID_HEADER))
    if g.device_id or request.method == "OPTIONS" or request.endpoint is None:
        return
    if not getattr(current_app.view_functions[request.endpoint], "allows_anonymous", False):
        raise ApiError(401, "device_id_required", f"The {DEVICE_ID_HEADER} header must be a UUID.")


def get_device_id() -> UUID:
    device_id: UUID = g.device_id
    return device_id


def get_optional_device_id() -> UUID | None:
    """Return the device id in a view that allows anonymous requests."""
    device_id: UUID | None = g.device_id
    return device_id
