from marshmallow import fields

from tagdrop.modules.deals.models import DealStatus
from tagdrop.shared.fields import CaptureTime, Money, Text
from tagdrop.shared.schemas import PageSchema, RequestSchema, ResponseSchema

MAX_TITLE_LENGTH = 120


class ShoppingDealSchema(ResponseSchema):
    warehouse_id = fields.UUID()
    item_number = fields.String()
    price = Money()
    thumbnail_url = fields.String()
    blur_hash = fields.String()
    status = fields.Enum(DealStatus, by_value=True)


class ShoppingItemSchema(ResponseSchema):
    id = fields.UUID()
    title = fields.String()
    checked = fields.Boolean()
    added_at = fields.AwareDateTime()
    deal_id = fields.UUID(allow_none=True)
    deal = fields.Nested(ShoppingDealSchema, allow_none=True)


class ShoppingItemPageSchema(PageSchema):
    items = fields.List(fields.Nested(ShoppingItemSchema))


class ShoppingItemUpdateSchema(RequestSchema):
    title = Text(max_length=MAX_TITLE_LENGTH)
    checked = fields.Boolean()


class ShoppingItemCreateSchema(RequestSchema):
    id = fields.UUID()
    title = Text(max_length=MAX_TITLE_LENGTH, required=True)
    deal_id = fields.UUID(allow_none=True)
    checked = fields.Boolean()
    added_at = CaptureTime()
