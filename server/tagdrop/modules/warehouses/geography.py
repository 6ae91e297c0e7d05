"""Distances, and the spellings of US city and state names."""

import re
import unicodedata
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Float, func

EARTH_RADIUS_MILES = 3958.8
# Rounded down, so that a band of latitudes computed from it contains the whole radius.
MILES_PER_LATITUDE_DEGREE = 69

CITY_ABBREVIATIONS = {
    "st": "saint",
    "ste": "sainte",
    "ft": "fort",
    "mt": "mount",
    "n": "north",
    "s": "south",
    "e": "east",
    "w": "west",
}

REGION_CODES_BY_NAME = {
    "alabama": "AL", "alaska": "AK", "arizona": "AZ", "arkansas": "AR", "california": "CA",
    "colorado": "CO", "connecticut": "CT", "delaware": "DE", "district of columbia": "DC",
    "florida": "FL", "georgia": "GA", "guam": "GU", "hawaii": "HI", "idaho": "ID",
    "illinois": "IL", "indiana": "IN", "iowa": "IA", "kansas": "KS", "kentucky": "KY",
    "louisiana": "LA", "maine": "ME", "maryland": "MD", "massachusetts": "MA", "michigan": "MI",
    "minnesota": "MN", "mississippi": "MS", "missouri": "MO", "montana": "MT", "nebraska": "NE",
    "nevada": "NV", "new hampshire": "NH", "new jersey": "NJ", "new mexico": "NM",
    "new york": "NY", "north carolina": "NC", "north dakota": "ND", "ohio": "OH",
    "oklahoma": "OK", "oregon": "OR", "pennsylvania": "PA", "puerto rico": "PR",
    "rhode island": "RI", "south carolina": "SC", "south dakota": "SD", "tennessee": "TN",
    "texas": "TX", "utah": "UT", "vermont": "VT", "virgin islands": "VI", "virginia": "VA",
    "washington": "WA", "west virginia": "WV", "wisconsin": "WI", "wyoming": "WY",
}  # fmt: skip


class Coordinates(NamedTuple):
    lat: float
    lng: float


def build_distance_expression(lat: Any, lng: Any, origin_lat: Any, origin_lng: Any) -> Any:
    """Return the SQL expression of the haversine distance in miles."""

    def build_haversine(degrees: Any) -> ColumnElement[float]:
        return (1 - func.cos(func.radians(degrees), type_=Float)) * 0.5

    latitude_factor = func.cos(func.radians(lat)) * func.cos(func.radians(origin_lat))
    haversine = build_haversine(lat - origin_lat) + latitude_factor * build_haversine(
        lng - origin_lng
    )
    # Rounding can push the haversine of antipodes above 1.
    return 2 * EARTH_RADIUS_MILES * func.asin(func.sqrt(func.least(haversine, 1)), type_=Float)


def split_words(text: str) -> list[str]:
    """Return the words of `text` in lower case, without accents, periods or apostrophes."""
    ascii_text = unicodedata.normalize("NFKD", text).encode("ascii", "ignore").decode()
    return re.findall(r"[a-z0-9]+", re.sub(r"'|\.(?=\w\b)", "", ascii_text.lower()))


def normalize_city_name(name: str) -> str:
    """Return one spelling for a city's variants: "St. Louis" and "Saint Louis" are "saintlouis"."""
    return "".join(CITY_ABBREVIATIONS.get(word, word) for word in split_words(name))


def parse_region(text: str) -> str | None:
    """Return the two-letter code for a state's code or name."""
    name = " ".join(split_words(text))
    if name.upper() in REGION_CODES_BY_NAME.values():
        return name.upper()
    return REGION_CODES_BY_NAME.get(name)
