from marshmallow import fields

from tagdrop.modules.deals.models import Category
from tagdrop.modules.deals.schemas import DealSchema
from tagdrop.modules.observations.models import ObservationSource
from tagdrop.shared.fields import ItemNumber, Money
from tagdrop.shared.schemas import RequestSchema, ResponseSchema


class PricePointSchema(ResponseSchema):
    price = Money()
    observed_on = fields.Date()
    source = fields.Enum(ObservationSource, by_value=True)


class DealContextSchema(ResponseSchema):
    """What the detail screen shows beyond the deal's own fields."""

    price_history = fields.List(
        fields.Nested(PricePointSchema),
        metadata={"description": "Oldest first, with consecutive equal prices merged."},
    )
    current_deal_id = fields.UUID(
        allow_none=True,
        metadata={"description": "The item's current deal, when this one is superseded."},
    )
    has_reported = fields.Boolean()
    has_marked_sold_out = fields.Boolean()
    has_confirmed_today = fields.Boolean()


class DealDetailSchema(DealContextSchema, DealSchema):
    pass


class ItemSchema(ResponseSchema):
    item_number = ItemNumber()
    description = fields.String(allow_none=True)
    category = fields.Enum(Category, by_value=True, allow_none=True)
    last_price = Money(allow_none=True)
    was_price = Money(allow_none=True)


class ItemQuerySchema(RequestSchema):
    warehouse_id = fields.UUID(required=True)
    price = Money(metadata={"description": "The tag's price, which `wasPrice` must exceed."})
