from marshmallow import fields, validate

from tagdrop.modules.deals.schemas import DealSchema
from tagdrop.modules.warehouses.schemas import CoordinatesQuerySchema, WarehouseSchema
from tagdrop.shared.fields import Text
from tagdrop.shared.limits import MAX_QUERY_LENGTH, MAX_SEARCH_RADIUS_MILES, MIN_RADIUS_MILES
from tagdrop.shared.schemas import PageSchema, ResponseSchema


class SearchQuerySchema(CoordinatesQuerySchema):
    q = Text(max_length=MAX_QUERY_LENGTH, required=True)
    radius = fields.Float(
        load_default=MAX_SEARCH_RADIUS_MILES,
        validate=validate.Range(
            MIN_RADIUS_MILES, MAX_SEARCH_RADIUS_MILES, error="Choose up to {max} miles."
        ),
    )


class SearchResultSchema(ResponseSchema):
    warehouse = fields.Nested(WarehouseSchema)
    distance_miles = fields.Float()
    deals = fields.List(fields.Nested(DealSchema))


class SearchResultPageSchema(PageSchema):
    items = fields.List(fields.Nested(SearchResultSchema))
