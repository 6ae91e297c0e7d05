from typing import Any
from uuid import UUID

from flask import Response

from tagdrop.modules.devices.writes import idempotent_write
from tagdrop.modules.shopping import service
from tagdrop.modules.shopping.schemas import (
    ShoppingItemCreateSchema,
    ShoppingItemPageSchema,
    ShoppingItemSchema,
    ShoppingItemUpdateSchema,
)
from tagdrop.shared.authentication import get_device_id
from tagdrop.shared.blueprint import Blueprint
from tagdrop.shared.pagination import build_single_page
from tagdrop.shared.serialization import build_empty_response, build_response

blueprint = Blueprint("shopping", __name__)


@blueprint.get("/shopping")
@blueprint.response(200, ShoppingItemPageSchema)
def list_shopping_items() -> Response:
    """List the device's shopping items, oldest first."""
    return build_response(build_single_page(service.list_items(get_device_id())))


@blueprint.post("/shopping")
@blueprint.arguments(ShoppingItemCreateSchema)
@blueprint.response(201, ShoppingItemSchema)
@blueprint.alt_response(200, schema=ShoppingItemSchema, description="Existing item", success=True)
@idempotent_write
def create_shopping_item(values: dict[str, Any]) -> Response:
    """Add a deal or a free-text item to the shopping list."""
    item, is_new = service.create_item(get_device_id(), values)
    return build_response(item, 201 if is_new else 200)


@blueprint.patch("/shopping/<uuid:id>")
@blueprint.arguments(ShoppingItemUpdateSchema)
@blueprint.response(200, ShoppingItemSchema)
@idempotent_write
def update_shopping_item(changes: dict[str, Any], id: UUID) -> Response:
    """Rename, check or uncheck a shopping item."""
    return build_response(service.update_item(id, get_device_id(), changes))


@blueprint.delete("/shopping/<uuid:id>")
@blueprint.response(204)
@idempotent_write
def delete_shopping_item(id: UUID) -> Response:
    """Delete a shopping item. Deleting it again succeeds."""
    service.delete_item(id, get_device_id())
    return build_empty_response()
