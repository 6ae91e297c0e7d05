from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from tagdrop.shared.fields import Text
from tagdrop.shared.limits import MAX_QUERY_LENGTH, MIN_RADIUS_MILES
from tagdrop.shared.schemas import PageSchema, RequestSchema, ResponseSchema


class WarehouseSchema(ResponseSchema):
    id = fields.UUID()
    number = fields.Integer()
    name = fields.String()
    street = fields.String(allow_none=True)
    city = fields.String()
    region = fields.String()
    lat = fields.Float()
    lng = fields.Float()
    time_zone = fields.String()
    active_deal_count = fields.Integer()
    distance_miles = fields.Float(allow_none=True)


class WarehousePageSchema(PageSchema):
    items = fields.List(fields.Nested(WarehouseSchema))


def round_degrees(degrees: float) -> float:
    # PostgreSQL raises an underflow error on a value such as 5e-324.
    return round(degrees, 7)


class CoordinatesQuerySchema(RequestSchema):
    lat = fields.Float(validate=validate.Range(-90, 90), post_load=round_degrees)
    lng = fields.Float(validate=validate.Range(-180, 180), post_load=round_degrees)

    @validates_schema
    def validate_coordinates(self, query: dict[str, Any], **kwargs: Any) -> None:
        if ("lat" in query) != ("lng" in query):
            raise ValidationError("Send both lat and lng.", "lng" if "lat" in query else "lat")


class WarehouseQuerySchema(CoordinatesQuerySchema):
    radius = fields.Float(
        validate=validate.Range(min=MIN_RADIUS_MILES),
        metadata={"description": "Miles. Without it, the 20 nearest warehouses are returned."},
    )
    q = Text(
        min_length=0,
        max_length=MAX_QUERY_LENGTH,
        metadata={"description": 'A ZIP code, city, "city, ST", warehouse name or number.'},
    )
