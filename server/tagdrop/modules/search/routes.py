from typing import Any

from flask import Response

from tagdrop.modules.devices.service import find_home_location
from tagdrop.modules.search import service
from tagdrop.modules.search.schemas import SearchQuerySchema, SearchResultPageSchema
from tagdrop.modules.warehouses.geography import Coordinates
from tagdrop.shared.authentication import get_device_id
from tagdrop.shared.blueprint import Blueprint
from tagdrop.shared.errors import InvalidFieldsError
from tagdrop.shared.pagination import build_single_page
from tagdrop.shared.serialization import build_response

blueprint = Blueprint("search", __name__)


@blueprint.get("/search")
@blueprint.arguments(SearchQuerySchema, location="query")
@blueprint.response(200, SearchResultPageSchema)
def search_deals(query: dict[str, Any]) -> Response:
    """Search active deals near `lat` and `lng`, or else near the home warehouse."""
    device_id = get_device_id()
    origin = (
        Coordinates(query["lat"], query["lng"]) if "lat" in query else find_home_location(device_id)
    )
    if origin is None:
        errors = {"lat": ["Share your location or choose a home warehouse."]}
        raise InvalidFieldsError(errors, "location_required")
    results = service.search_deals(device_id, query["q"], origin, query["radius"])
    return build_response(build_single_page(results))
