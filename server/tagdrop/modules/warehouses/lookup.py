"""Finds warehouses from what a shopper types: a ZIP code, a city, a name or a number."""

import re

from sqlalchemy import ColumnElement, Select, select

from tagdrop.modules.warehouses.geography import Coordinates, normalize_city_name, parse_region
from tagdrop.modules.warehouses.models import City, Warehouse, ZipCode
from tagdrop.modules.warehouses.service import (
    NEAREST_WAREHOUSE_COUNT,
    SELECT_BY_DISTANCE,
    SELECT_WAREHOUSES,
    list_nearby_warehouses,
)
from tagdrop.shared.database import Row, fetch_row, fetch_rows

# A ZIP or ZIP+4, alone or at the end of an address.
ZIP_CODE_PATTERN = re.compile(r"(?:^|[ ,])([0-9]{5})(?:[- ]?[0-9]{0,4})$")
NUMBER_PATTERN = re.compile(r"#? ?([0-9]{1,9})")
MAX_REGION_WORDS = 3


def find_warehouses(query: str) -> list[Row]:
    """Return the warehouses around the location that `query` names, or those that it matches."""
    if zip_code_match := ZIP_CODE_PATTERN.search(query):
        return find_around_zip_code(zip_code_match[1])
    if number_match := NUMBER_PATTERN.fullmatch(query):
        digits = number_match[1]
        return find_matching(Warehouse.number == int(digits)) or find_around_zip_code(digits)

    name, region = split_region(query)
    has_name = Warehouse.name.icontains(name, autoescape=True) | Warehouse.city.icontains(
        name, autoescape=True
    )
    is_match = has_name & (Warehouse.region == region) if region else has_name
    # The whole query goes first: Fort Washington is a city, not a fort in a state.
    origin = find_city(query, None) or (find_city(name, region) if region else None)
    if origin:
        return find_around_city(origin, is_match)
    if matches := find_matching(is_match):
        return matches
    origin = find_city(name, region, is_prefix=True)
    return list_nearby_warehouses(origin) if origin else []


def split_region(query: str) -> tuple[str, str | None]:
    """Split "Portland, OR" or "Portland Oregon" into the name and the region's code."""
    words = query.replace(",", " ").split()
    for word_count in range(min(MAX_REGION_WORDS, len(words) - 1), 0, -1):
        if region := parse_region(" ".join(words[-word_count:])):
            return " ".join(words[:-word_count]), region
    return query.partition(",")[0].strip() or query, None


def find_matching(condition: ColumnElement[bool]) -> list[Row]:
    return fetch_rows(SELECT_WAREHOUSES.where(condition).limit(NEAREST_WAREHOUSE_COUNT))


def find_around_zip_code(prefix: str) -> list[Row]:
    origin = fetch_coordinates(
        select(ZipCode.lat, ZipCode.lng)
        .where(ZipCode.code.between(prefix, prefix.ljust(5, "9")))
        .order_by(ZipCode.code)
    )
    return list_nearby_warehouses(origin) if origin else []


def find_around_city(origin: Coordinates, is_match: ColumnElement[bool]) -> list[Row]:
    """Return the nearest warehouses, then farther ones in other cities of the same name."""
    nearest = list_nearby_warehouses(origin)
    namesakes = SELECT_BY_DISTANCE.where(
        is_match, Warehouse.number.not_in([warehouse["number"] for warehouse in nearest])
    )
    return nearest + fetch_rows(namesakes.limit(NEAREST_WAREHOUSE_COUNT), origin._asdict())


def find_city(name: str, region: str | None, *, is_prefix: bool = False) -> Coordinates | None:
    """Return the location of the largest city with this name."""
    search_name = normalize_city_name(name)
    if not search_name:
        return None
    last_name = f"{search_name}zzzz" if is_prefix else search_name
    statement = select(City.lat, City.lng).where(City.search_name.between(search_name, last_name))
    if region:
        statement = statement.where(City.region == region)
    return fetch_coordinates(statement.order_by(City.zip_code_count.desc(), City.region))


def fetch_coordinates(statement: Select[float, float]) -> Coordinates | None:
    row = fetch_row(statement.limit(1))
    return Coordinates(**row) if row else None
