"""US ZIP codes from the `zipcodes` package, whose coordinates come from GeoNames."""

import math
import zoneinfo
from collections import defaultdict
from collections.abc import Sequence
from functools import cache
from statistics import median
from typing import NamedTuple

from sqlalchemy import ARRAY, bindparam, delete, func, insert, select

from tagdrop.modules.warehouses.geography import (
    MILES_PER_LATITUDE_DEGREE,
    Coordinates,
    normalize_city_name,
)
from tagdrop.modules.warehouses.models import City, ZipCode
from tagdrop.shared.database import Base, execute


class PostalArea(NamedTuple):
    code: str
    city: str
    other_city_names: list[str]
    region: str
    lat: float
    lng: float
    time_zone: str


@cache
def load_postal_areas() -> list[PostalArea]:
    # The package takes 55 MB, so only the import command loads it.
    import zipcodes

    time_zones = zoneinfo.available_timezones()
    return [
        PostalArea(
            code=row["zip_code"],
            city=row["city"],
            other_city_names=row["acceptable_cities"],
            region=row["state"],
            lat=float(row["lat"]),
            lng=float(row["long"]),
            time_zone=row["timezone"],
        )
        for row in zipcodes.list_all()  # type: ignore[no-untyped-call]
        # The package gives 0, 0 for an unknown location.
        if float(row["lat"]) != 0 and row["timezone"] in time_zones
    ]


@cache
def group_areas_by_degree() -> dict[tuple[int, int], list[PostalArea]]:
    areas_by_degree = defaultdict(list)
    for area in load_postal_areas():
        areas_by_degree[math.floor(area.lat), math.floor(area.lng)].append(area)
    return dict(areas_by_degree)


def find_nearest_area(location: Coordinates, max_miles: float) -> PostalArea | None:
    """Return the nearest postal area within `max_miles`, which must be under one degree."""
    longitude_scale = math.cos(math.radians(location.lat))

    def measure_miles(area: PostalArea) -> float:
        degrees = math.hypot(area.lat - location.lat, (area.lng - location.lng) * longitude_scale)
        return degrees * MILES_PER_LATITUDE_DEGREE

    candidates = [
        area
        for lat_offset in (-1, 0, 1)
        for lng_offset in (-1, 0, 1)
        for area in group_areas_by_degree().get(
            (math.floor(location.lat) + lat_offset, math.floor(location.lng) + lng_offset), []
        )
    ]
    nearest = min(candidates, key=measure_miles, default=None)
    return nearest if nearest and measure_miles(nearest) <= max_miles else None


def store_postal_data() -> None:
    """Replace the contents of `zip_codes` and `cities`."""
    areas = load_postal_areas()
    areas_by_city = defaultdict(list)
    for area in areas:
        for name in {normalize_city_name(name) for name in [area.city, *area.other_city_names]}:
            areas_by_city[name, area.region].append(area)
    cities = [
        (
            name,
            region,
            median(area.lat for area in city_areas),
            median(area.lng for area in city_areas),
            len(city_areas),
        )
        for (name, region), city_areas in areas_by_city.items()
    ]
    replace_rows(ZipCode, [(area.code, area.lat, area.lng) for area in areas])
    replace_rows(City, cities)


def replace_rows(model: type[Base], rows: Sequence[tuple[object, ...]]) -> None:
    """Replace a table's rows. They are sent as one array per column."""
    columns = list(model.__table__.columns)
    column_names = [column.name for column in columns]
    arrays = [
        bindparam(None, list(values), type_=ARRAY(column.type))
        for column, values in zip(columns, zip(*rows, strict=True), strict=True)
    ]
    unnested_rows = func.unnest(*arrays).table_valued(*column_names).render_derived()
    execute(delete(model))
    execute(insert(model).from_select(column_names, select(unnested_rows)))
