from decimal import Decimal
from enum import StrEnum

from marshmallow import ValidationError, fields, validate

from tagdrop.modules.deals.models import Category, DealStatus
from tagdrop.modules.deals.pricing import is_clearance_price
from tagdrop.shared.fields import CaptureTime, ItemNumber, Money, Text
from tagdrop.shared.schemas import PageSchema, RequestSchema, ResponseSchema


class DealSort(StrEnum):
    NEWEST = "newest"
    DISCOUNT = "discount"
    PRICE_ASC = "price_asc"
    PRICE_DESC = "price_desc"


def validate_clearance_price(price: Decimal) -> None:
    if not is_clearance_price(price):
        raise ValidationError("Clearance prices end in .97 or .00.")


class DealSchema(ResponseSchema):
    id = fields.UUID()
    warehouse_id = fields.UUID()
    item_number = ItemNumber()
    description = fields.String()
    price = Money()
    was_price = Money(allow_none=True)
    discount_pct = fields.Integer(allow_none=True)
    category = fields.Enum(Category, by_value=True)
    has_asterisk = fields.Boolean()
    photo_url = fields.String()
    thumbnail_url = fields.String()
    blur_hash = fields.String()
    posted_at = fields.AwareDateTime()
    last_confirmed_at = fields.AwareDateTime()
    status = fields.Enum(DealStatus, by_value=True)
    is_owned_by_device = fields.Boolean()


class DealPageSchema(PageSchema):
    items = fields.List(fields.Nested(DealSchema))


class DealCreateSchema(RequestSchema):
    id = fields.UUID()
    warehouse_id = fields.UUID(required=True)
    item_number = ItemNumber(min_digits=4, required=True)
    description = Text(min_length=3, max_length=80, required=True)
    price = Money(required=True, validate=validate_clearance_price)
    was_price = Money(allow_none=True)
    category = fields.Enum(Category, by_value=True, load_default=Category.OTHER)
    has_asterisk = fields.Boolean(load_default=False)
    photo_url = fields.String(required=True)
    captured_at = CaptureTime()


class DealConfirmationSchema(RequestSchema):
    captured_at = CaptureTime()


class FeedQuerySchema(RequestSchema):
    warehouse_id = fields.UUID(required=True)
    category = fields.List(fields.Enum(Category, by_value=True))
    min_pct = fields.Integer(validate=validate.Range(0, 100))
    min_price = Money()
    max_price = Money()
    sort = fields.Enum(DealSort, by_value=True, load_default=DealSort.NEWEST)
    cursor = fields.String()
