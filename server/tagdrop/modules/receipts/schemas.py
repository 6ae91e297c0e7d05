from datetime import date
from typing import Any

from marshmallow import ValidationError, fields, validate, validates

from tagdrop.modules.deals.models import DealStatus
from tagdrop.modules.observations.models import ObservationSource
from tagdrop.modules.receipts.models import ReceiptLineStatus
from tagdrop.shared.fields import ItemNumber, Money, Text
from tagdrop.shared.limits import MAX_LINES_PER_RECEIPT, MAX_PHOTOS_PER_RECEIPT, MAX_QUANTITY
from tagdrop.shared.schemas import PageSchema, RequestSchema, ResponseSchema

MAX_DESCRIPTION_LENGTH = 80
EARLIEST_PURCHASE_DATE = date(2000, 1, 1)
QUANTITY_RANGE = validate.Range(1, MAX_QUANTITY, error="Enter a quantity from {min} to {max}.")


class PriceEvidenceSchema(ResponseSchema):
    source = fields.Enum(ObservationSource, by_value=True)
    observed_on = fields.Date()
    deal_id = fields.UUID(allow_none=True)
    photo_url = fields.String(allow_none=True)
    thumbnail_url = fields.String(allow_none=True)
    deal_status = fields.Enum(DealStatus, by_value=True, allow_none=True)


class ReceiptLineSchema(ResponseSchema):
    id = fields.UUID()
    item_number = fields.String()
    description = fields.String()
    paid_price = Money()
    quantity = fields.Integer()
    is_sold_by_weight = fields.Boolean()
    lowest_seen_price = Money()
    last_seen_at = fields.AwareDateTime(allow_none=True)
    claimable_until = fields.Date()
    status = fields.Enum(ReceiptLineStatus, by_value=True)
    refund_amount = Money(allow_none=True)
    claimed_price = Money(allow_none=True)
    claimed_amount = Money(allow_none=True)
    evidence = fields.Nested(PriceEvidenceSchema, allow_none=True)


class ReceiptSchema(ResponseSchema):
    id = fields.UUID()
    warehouse_id = fields.UUID()
    purchase_date = fields.Date()
    claimable_until = fields.Date()
    image_url = fields.String(allow_none=True)
    additional_image_urls = fields.List(fields.String())
    has_subtotal_mismatch = fields.Boolean()
    created_at = fields.AwareDateTime()
    lines = fields.List(fields.Nested(ReceiptLineSchema))


class ReceiptPageSchema(PageSchema):
    items = fields.List(fields.Nested(ReceiptSchema))


class ReceiptLineCreateSchema(RequestSchema):
    id = fields.UUID()
    item_number = ItemNumber(required=True)
    description = Text(min_length=0, max_length=MAX_DESCRIPTION_LENGTH, required=True)
    paid_price = Money(required=True)
    quantity = fields.Integer(strict=True, validate=QUANTITY_RANGE)
    is_sold_by_weight = fields.Boolean()


class ReceiptLineUpdateSchema(RequestSchema):
    item_number = ItemNumber()
    description = Text(min_length=0, max_length=MAX_DESCRIPTION_LENGTH)
    paid_price = Money()
    quantity = fields.Integer(strict=True, validate=QUANTITY_RANGE)
    is_sold_by_weight = fields.Boolean()
    claimed_price = Money(allow_none=True)


class ReceiptCreateSchema(RequestSchema):
    id = fields.UUID()
    warehouse_id = fields.UUID(required=True)
    purchase_date = fields.Date(required=True)
    image_url = fields.String(allow_none=True)
    additional_image_urls = fields.List(
        fields.String(),
        validate=validate.Length(
            max=MAX_PHOTOS_PER_RECEIPT - 1, error=f"Use up to {MAX_PHOTOS_PER_RECEIPT} photos."
        ),
    )
    has_subtotal_mismatch = fields.Boolean()
    lines = fields.List(
        fields.Nested(ReceiptLineCreateSchema),
        required=True,
        validate=validate.Length(1, MAX_LINES_PER_RECEIPT, error="Add {min} to {max} items."),
    )

    @validates("purchase_date")
    def validate_purchase_date(self, purchase_date: date, **kwargs: Any) -> None:
        if purchase_date < EARLIEST_PURCHASE_DATE:
            raise ValidationError("This date is too far in the past.")
