from typing import Any

from marshmallow import ValidationError, fields, validate, validates_schema

from tagdrop.shared.fields import Text
from tagdrop.shared.limits import MAX_QUERY_LENGTH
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


class CoordinatesQuerySchema(RequestSchema):
    lat = fields.Float(validate=validate.Range(-90, 90))
    lng = fields.Float(validate=validate.Range(-180, 180))

    @validates_schema
    def validate_coordinates(self, query: dict[str, Any], **kwargs: Any) -> None:
        if ("lat" in query) != ("lng" in query):
            raise ValidationError("Send both lat and lng.", "lng" if "lat" in query else "lat")


class WarehouseQuerySchema(CoordinatesQuerySchema):
    radius = fields.Float(
        validate=validate.Range(min=0, min_inclusive=False),
        metadata={"description": "Miles. Without it, the 20 nearest warehouses are returned."},
    )
    q = Text(
        min_length=0,
        max_length=MAX_QUERY_LENGTH,
        metadata={"description": 'A ZIP code, city, "city, ST", warehouse name or number.'},
    )
