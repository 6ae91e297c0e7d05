from marshmallow import fields

from tagdrop.modules.watches.models import WatchKind, WatchStatus
from tagdrop.shared.fields import ItemNumber, Money, Text
from tagdrop.shared.schemas import PageSchema, RequestSchema, ResponseSchema

MAX_DESCRIPTION_LENGTH = 80


class WatchItemSchema(ResponseSchema):
    id = fields.UUID()
    warehouse_id = fields.UUID()
    item_number = fields.String()
    description = fields.String()
    kind = fields.Enum(WatchKind, by_value=True)
    last_price = Money(allow_none=True)
    last_seen_at = fields.AwareDateTime(allow_none=True)
    deal_id = fields.UUID(allow_none=True)
    status = fields.Enum(WatchStatus, by_value=True)
    created_at = fields.AwareDateTime()


class WatchItemPageSchema(PageSchema):
    items = fields.List(fields.Nested(WatchItemSchema))


class WatchItemCreateSchema(RequestSchema):
    id = fields.UUID()
    warehouse_id = fields.UUID(required=True)
    item_number = ItemNumber(required=True)
    description = Text(max_length=MAX_DESCRIPTION_LENGTH, required=True)
    kind = fields.Enum(WatchKind, by_value=True, required=True)
    last_price = Money(allow_none=True)


class WatchItemUpdateSchema(RequestSchema):
    description = Text(max_length=MAX_DESCRIPTION_LENGTH, required=True)
