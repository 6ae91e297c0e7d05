from decimal import Decimal
from typing import Any

from flask import Response
from marshmallow import ValidationError

from tagdrop.modules.observations import items
from tagdrop.modules.observations.schemas import ItemQuerySchema, ItemSchema
from tagdrop.shared.blueprint import Blueprint
from tagdrop.shared.errors import InvalidFieldsError
from tagdrop.shared.fields import ItemNumber
from tagdrop.shared.serialization import build_response

ITEM_NUMBER_FIELD = ItemNumber()

blueprint = Blueprint("items", __name__)


@blueprint.get("/items/<itemNumber>")
@blueprint.arguments(ItemQuerySchema, location="query")
@blueprint.response(200, ItemSchema)
def get_item(query: dict[str, Any], **path: str) -> Response:
    """Return what is known about an item, to prefill a post. Unknown values are null."""
    try:
        item_number = ITEM_NUMBER_FIELD.deserialize(path["itemNumber"])
    except ValidationError as error:
        raise InvalidFieldsError({"itemNumber": list(error.messages)}) from None
    price = query.get("price", Decimal(0))
    return build_response(items.describe_item(query["warehouse_id"], item_number, price))
