"""Validates and completes the rows of a warehouse file, then stores them by number."""

import re
import zoneinfo
from collections import Counter
from functools import cache
from pathlib import Path
from typing import NamedTuple

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from tagdrop.modules.warehouses.geography import Coordinates, parse_region, split_words
from tagdrop.modules.warehouses.import_files import InvalidFileError, SourceRow, read_rows
from tagdrop.modules.warehouses.models import Warehouse
from tagdrop.modules.warehouses.postal_data import (
    find_nearest_area,
    load_postal_areas,
    store_postal_data,
)
from tagdrop.shared.database import db, execute
from tagdrop.shared.fields import INVALID_CHARACTERS

US_COUNTRY_NAMES = {"us", "usa", "united states", "united states of america", "pr", "gu", "vi"}
MAX_MILES_TO_ZIP_CODE = 25
# A spreadsheet can write 1234 as 1,234 or 1234.0.
NUMBER_PATTERN = re.compile(r"#?([0-9]{1,9}|[0-9]{1,3}[,. '][0-9]{3})(?:[.,]00?)?")
UPPER_CASE_WORDS = {"NE", "NW", "SE", "SW", "US", "FM", "SR"}

list_time_zones = cache(zoneinfo.available_timezones)


class WarehouseRecord(NamedTuple):
    number: int
    name: str | None
    street: str | None
    city: str
    region: str
    lat: float
    lng: float
    time_zone: str


class ImportSummary(NamedTuple):
    imported_count: int
    # One message for each row that was left out or only approximately located.
    warnings: list[str]


def import_warehouses(path: Path) -> ImportSummary:
    """Store the file's warehouses and the ZIP data. If any row is invalid, write nothing."""
    records, warnings = parse_rows(read_rows(path))
    statement = insert(Warehouse)
    updated_values = {name: statement.excluded[name] for name in WarehouseRecord._fields[1:]}
    db.session.connection().execute(
        statement.on_conflict_do_update(index_elements=[Warehouse.number], set_=updated_values),
        [record._asdict() for record in assign_names(records)],
    )
    store_postal_data()
    return ImportSummary(len(records), warnings)


def parse_rows(rows: list[SourceRow]) -> tuple[list[WarehouseRecord], list[str]]:
    records: dict[int, WarehouseRecord] = {}
    errors, warnings = [], []
    for row in rows:
        position, values, _ = row
        if is_abroad(row):
            warnings.append(f"{position}: skipped, because it is outside the United States")
            continue
        try:
            record = parse_record(values)
        except ValueError as error:
            errors.append(f"{position}: {error}")
            continue
        if records.setdefault(record.number, record) != record:
            errors.append(f"{position}: number {record.number} is repeated with different values")
        if "lat" not in values:
            warnings.append(f"{position}: no geometry, so it is located at its ZIP code")
    if errors or not records:
        raise InvalidFileError("\n".join(errors) or "the file contains no US warehouses")
    return list(records.values()), warnings


def is_abroad(row: SourceRow) -> bool:
    if "country" in row.values:
        return " ".join(split_words(row.values["country"])) not in US_COUNTRY_NAMES
    if not row.is_worldwide:
        return False
    if "region" in row.values and parse_region(row.values["region"]) is None:
        return True
    try:
        return find_nearest_area(parse_location(row.values), MAX_MILES_TO_ZIP_CODE) is None
    except ValueError:
        # parse_record reports the invalid location.
        return False


def parse_record(values: dict[str, str]) -> WarehouseRecord:
    if any(INVALID_CHARACTERS.search(value) for value in values.values()):
        raise ValueError("a value contains a control character")
    location = parse_location(values)
    area = find_nearest_area(location, MAX_MILES_TO_ZIP_CODE)
    if area is None:
        raise ValueError(
            f"lat {location.lat}, lng {location.lng} is not near a US ZIP code;"
            " correct the coordinates, or give the row's country to skip it"
        )
    region = parse_region(values.get("region", area.region))
    if region is None:
        raise ValueError(f"region {values.get('region', area.region)!r} is not a US state")
    time_zone = values.get("time_zone", area.time_zone)
    if time_zone not in list_time_zones():
        raise ValueError(f"time zone {time_zone!r} is not an IANA name such as America/Denver")
    return WarehouseRecord(
        number=parse_number(values.get("number", "")),
        name=convert_to_title_case(values.get("name", "")) or None,
        street=convert_to_title_case(values.get("street", "")) or None,
        city=convert_to_title_case(values.get("city", area.city)),
        region=region,
        lat=location.lat,
        lng=location.lng,
        time_zone=time_zone,
    )


def parse_number(text: str) -> int:
    match = NUMBER_PATTERN.fullmatch(text)
    if match is None:
        raise ValueError(f"number {text!r} is not a whole number")
    return int(re.sub(r"[^0-9]", "", match[1]))


def parse_location(values: dict[str, str]) -> Coordinates:
    if "postal_code" in values:
        for area in load_postal_areas():
            if area.code == values["postal_code"][:5]:
                return Coordinates(area.lat, area.lng)
    return Coordinates(parse_degrees(values, "lat", 90), parse_degrees(values, "lng", 180))


def parse_degrees(values: dict[str, str], name: str, limit: int) -> float:
    if name not in values:
        raise ValueError(f"{name} is missing")
    try:
        degrees = float(values[name].replace(",", ".").replace("\N{MINUS SIGN}", "-"))
    except ValueError:
        raise ValueError(f"{name} {values[name]!r} is not a decimal number") from None
    if not -limit <= degrees <= limit:
        raise ValueError(f"{name} {values[name]!r} is not between -{limit} and {limit}")
    return degrees


def convert_to_title_case(text: str) -> str:
    """Turn "4TH AVE NE" into "4th Ave NE". Text in mixed case is kept."""
    if not (text.isupper() or text.islower()):
        return text

    def convert_word(match: re.Match[str]) -> str:
        word = match[0].upper()
        if word in UPPER_CASE_WORDS:
            return word
        return f"Mc{word[2:].capitalize()}" if word.startswith("MC") else word.capitalize()

    return re.sub(r"\w+(?:'[sS]\b)?", convert_word, text)


def assign_names(records: list[WarehouseRecord]) -> list[WarehouseRecord]:
    """Name each unnamed warehouse after its city, adding its street or number to disambiguate."""
    other_warehouses = execute(
        select(Warehouse.city, Warehouse.region, Warehouse.street).where(
            Warehouse.number.not_in([record.number for record in records])
        )
    )
    addresses = [
        (item.city, item.region, get_street_name(item.street))
        for item in [*records, *other_warehouses]
    ]
    address_counts = Counter(addresses)
    city_counts = Counter((city, region) for city, region, _ in addresses)

    def build_name(record: WarehouseRecord) -> str:
        if city_counts[record.city, record.region] == 1:
            return record.city
        street_name = get_street_name(record.street)
        if street_name and address_counts[record.city, record.region, street_name] == 1:
            return f"{record.city} ({street_name})"
        return f"{record.city} #{record.number}"

    return [record._replace(name=record.name or build_name(record)) for record in records]


def get_street_name(street: str | None) -> str:
    """Return the street address without its house number, building or suite."""
    return re.sub(r"^[0-9][0-9-]* |,? (Bldg|Ste|Suite|Unit)\b.*", "", street or "")
