from typing import Any
from uuid import UUID

from flask import Response

from tagdrop.modules.devices.writes import idempotent_write
from tagdrop.modules.watches import service
from tagdrop.modules.watches.schemas import (
    WatchItemCreateSchema,
    WatchItemPageSchema,
    WatchItemSchema,
    WatchItemUpdateSchema,
)
from tagdrop.shared.authentication import get_device_id
from tagdrop.shared.blueprint import Blueprint
from tagdrop.shared.pagination import build_single_page
from tagdrop.shared.serialization import build_empty_response, build_response

blueprint = Blueprint("watches", __name__)


@blueprint.get("/watch")
@blueprint.response(200, WatchItemPageSchema)
def list_watch_items() -> Response:
    """List the device's watches, newest first."""
    return build_response(build_single_page(service.list_watches(get_device_id())))


@blueprint.post("/watch")
@blueprint.arguments(WatchItemCreateSchema)
@blueprint.response(201, WatchItemSchema)
@blueprint.alt_response(200, schema=WatchItemSchema, description="Existing watch", success=True)
@idempotent_write
def create_watch_item(values: dict[str, Any]) -> Response:
    """Watch an item at a warehouse, or return the watch of that kind that the device has on it."""
    watch, is_new = service.create_watch(get_device_id(), values)
    return build_response(watch, 201 if is_new else 200)


@blueprint.patch("/watch/<uuid:id>")
@blueprint.arguments(WatchItemUpdateSchema)
@blueprint.response(200, WatchItemSchema)
@idempotent_write
def update_watch_item(changes: dict[str, Any], id: UUID) -> Response:
    """Change a watch's description."""
    return build_response(service.update_watch(id, get_device_id(), changes))


@blueprint.delete("/watch/<uuid:id>")
@blueprint.response(204)
@idempotent_write
def delete_watch_item(id: UUID) -> Response:
    """Delete a watch. Deleting it again succeeds."""
    service.delete_watch(id, get_device_id())
    return build_empty_response()
