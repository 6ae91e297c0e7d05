"""Finds warehouses from what a shopper types: a ZIP code, a city, a state, a name or a number."""

import re
from typing import Any

from sqlalchemy import ColumnElement, Select, func, select, true

from tagdrop.modules.warehouses.geography import Coordinates, normalize_city_name, parse_region
from tagdrop.modules.warehouses.models import City, Warehouse, ZipCode
from tagdrop.modules.warehouses.service import SELECT_WAREHOUSES, list_nearby_warehouses
from tagdrop.shared.database import Row, fetch_row, fetch_rows

# A ZIP or ZIP+4, alone or at the end of an address.
ZIP_CODE_PATTERN = re.compile(r"(?:^|[ ,])([0-9]{5})(?:[- ]?[0-9]{0,4})$")
NUMBER_PATTERN = re.compile(r"#? ?([0-9]{1,9})")
MAX_REGION_WORDS = 3
CITY_RADIUS_MILES = 25
LARGE_CITY_ZIP_CODE_COUNT = 10


def find_warehouses(query: str) -> list[Row]:
    """Return the warehouses around the location that `query` names, or those that it matches."""
    if zip_code_match := ZIP_CODE_PATTERN.search(query):
        return find_around(select_zip_code(zip_code_match[1]))
    if number_match := NUMBER_PATTERN.fullmatch(query):
        digits = number_match[1]
        return find_matching(Warehouse.number == int(digits)) or find_around(
            select_zip_code(digits)
        )
    # The whole query goes first: Fort Washington is a city, not a fort in a state.
    name, region = (query, None) if fetch_row(select_city(query, None)) else split_region(query)
    return find_by_name(name, region)


def find_by_name(name: str, region: str | None) -> list[Row]:
    city = fetch_row(select_city(name, region))
    nearest = list_nearby_warehouses(Coordinates(city["lat"], city["lng"])) if city else []
    namesakes = find_matching(has_exact_name(name), is_in_region(region))
    if city and (region or is_likely_meaning(city, nearest)):
        return merge_lists(nearest, namesakes)
    if state := parse_region(name):
        return find_matching(is_in_region(state))
    if city:
        return merge_lists(namesakes, nearest)

    has_name_part = Warehouse.name.icontains(name, autoescape=True) | Warehouse.city.icontains(
        name, autoescape=True
    )
    return find_matching(has_name_part, is_in_region(region)) or find_around(
        select_city(name, region, is_prefix=True)
    )


def is_likely_meaning(city: Row, nearest: list[Row]) -> bool:
    """Return whether the city outranks a state or another warehouse of the same name."""
    is_served = any(item["distanceMiles"] <= CITY_RADIUS_MILES for item in nearest)
    return is_served and city["zip_code_count"] >= LARGE_CITY_ZIP_CODE_COUNT


def split_region(query: str) -> tuple[str, str | None]:
    """Split "Portland, OR" or "Portland Oregon" into the name and the region's code."""
    words = query.replace(",", " ").split()
    for word_count in range(min(MAX_REGION_WORDS, len(words) - 1), 0, -1):
        if (region := parse_region(" ".join(words[-word_count:]))) and not parse_region(query):
            return " ".join(words[:-word_count]), region
    return query.partition(",")[0].strip() or query, None


def has_exact_name(name: str) -> ColumnElement[bool]:
    return func.lower(name).in_([func.lower(Warehouse.name), func.lower(Warehouse.city)])


def is_in_region(region: str | None, model: Any = Warehouse) -> ColumnElement[bool]:
    return model.region == region if region else true()


def find_matching(*conditions: ColumnElement[bool]) -> list[Row]:
    return fetch_rows(SELECT_WAREHOUSES.where(*conditions))


def find_around(location_statement: Select[Any]) -> list[Row]:
    row = fetch_row(location_statement)
    return list_nearby_warehouses(Coordinates(row["lat"], row["lng"])) if row else []


def merge_lists(first: list[Row], second: list[Row]) -> list[Row]:
    """Concatenate without repeats, keeping the version of a warehouse that has a distance."""
    warehouses_by_id: dict[str, Row] = {}
    for warehouse in first + second:
        if warehouse["id"] not in warehouses_by_id or warehouse["distanceMiles"] is not None:
            warehouses_by_id[warehouse["id"]] = warehouse
    return list(warehouses_by_id.values())


def select_zip_code(prefix: str) -> Select[Any]:
    is_match = ZipCode.code.between(prefix, prefix.ljust(5, "9"))
    return select(ZipCode).where(is_match).order_by(ZipCode.code).limit(1)


def select_city(name: str, region: str | None, *, is_prefix: bool = False) -> Select[Any]:
    """Select the largest city with this name."""
    search_name = normalize_city_name(name)
    last_name = f"{search_name}zzzz" if is_prefix and search_name else search_name
    return (
        select(City)
        .where(City.search_name.between(search_name, last_name), is_in_region(region, City))
        .order_by(City.zip_code_count.desc(), City.region)
        .limit(1)
    )
