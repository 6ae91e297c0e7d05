"""Reads the rows of a warehouse file: CSV, or GeoJSON from All the Places."""

import csv
import io
import json
import re
from pathlib import Path
from typing import Any, NamedTuple

CSV_DELIMITERS = ",;\t|"
REQUIRED_COLUMNS = ("number", "lat", "lng")
# Header spellings, in lower case without punctuation or spaces.
COLUMN_SPELLINGS = {
    "number": ("number", "warehousenumber", "storenumber", "ref"),
    "name": ("name", "branch"),
    "street": ("street", "address", "streetaddress", "addrstreetaddress"),
    "city": ("city", "addrcity"),
    "region": ("region", "state", "addrstate"),
    "country": ("country", "addrcountry"),
    "lat": ("lat", "latitude"),
    "lng": ("lng", "lon", "long", "longitude"),
    "time_zone": ("timezone",),
}
COLUMNS_BY_SPELLING = {
    spelling: column for column, spellings in COLUMN_SPELLINGS.items() for spelling in spellings
}
# `name` holds the brand in these files; `branch` holds the warehouse's own name.
COLUMNS_BY_PROPERTY = {
    "ref": "number",
    "branch": "name",
    "addr:street_address": "street",
    "addr:city": "city",
    "addr:state": "region",
    "addr:country": "country",
}


class InvalidFileError(Exception):
    """The message names each problem and its line."""


class SourceRow(NamedTuple):
    # "line 12" or "feature 12"
    position: str
    # Non-empty values by column name.
    values: dict[str, str]
    # Whether the file is expected to mix countries, including in rows that name none.
    is_worldwide: bool


def read_rows(path: Path) -> list[SourceRow]:
    try:
        text = path.read_text(encoding="utf-8-sig")
    except UnicodeDecodeError as error:
        raise InvalidFileError(f"byte {error.start} is not UTF-8; save the file as UTF-8") from None
    if "\x00" in text:
        raise InvalidFileError("the file contains NUL bytes; save it as UTF-8")
    return read_geojson(text) if text.lstrip().startswith("{") else read_csv(text)


def build_row(position: str, values: dict[str, Any], *, is_worldwide: bool) -> SourceRow:
    texts = {
        name: " ".join(str(value).split()) for name, value in values.items() if value is not None
    }
    return SourceRow(position, {name: text for name, text in texts.items() if text}, is_worldwide)


def read_geojson(text: str) -> list[SourceRow]:
    try:
        features = json.loads(text).get("features")
    except (json.JSONDecodeError, RecursionError) as error:
        raise InvalidFileError(f"invalid JSON: {error}") from None
    if not isinstance(features, list):
        raise InvalidFileError("expected a GeoJSON FeatureCollection with a features array")
    return [read_feature(f"feature {index}", item) for index, item in enumerate(features, 1)]


def read_feature(position: str, feature: object) -> SourceRow:
    match feature:
        case {"properties": dict(properties), "geometry": {"coordinates": [lng, lat, *_]}}:
            location = {"lat": lat, "lng": lng}
        case {"properties": dict(properties)}:
            location = {"postal_code": properties.get("addr:postcode")}
        case _:
            raise InvalidFileError(f"{position}: expected a GeoJSON feature with properties")
    values = {column: properties.get(name) for name, column in COLUMNS_BY_PROPERTY.items()}
    return build_row(position, {**values, **location}, is_worldwide=True)


def read_csv(text: str) -> list[SourceRow]:
    lines = io.StringIO(text).readlines()
    header_index, delimiter, columns = find_header(lines)
    reader = csv.reader(
        lines[header_index + 1 :], delimiter=delimiter, skipinitialspace=True, strict=True
    )
    rows = []
    position = f"line {header_index + 2}"
    try:
        for cells in reader:
            if any(cell.strip() for cell in cells[len(columns) :]):
                raise InvalidFileError(
                    f"{position}: {len(cells)} values for {len(columns)} columns;"
                    f" quote any value that contains {delimiter!r}"
                )
            if any(cell.strip() for cell in cells) and parse_header(cells) != columns:
                values = {name: cell for name, cell in zip(columns, cells, strict=False) if name}
                rows.append(build_row(position, values, is_worldwide=False))
            position = f"line {header_index + reader.line_num + 2}"
    except csv.Error as error:
        raise InvalidFileError(f"{position}: {error}") from None
    return rows


def find_header(lines: list[str]) -> tuple[int, str, list[str | None]]:
    """Return the index, delimiter and columns of the first line that names the required columns."""
    for index, line in enumerate(lines):
        for delimiter in CSV_DELIMITERS:
            columns = parse_header(line.split(delimiter))
            if not all(name in columns for name in REQUIRED_COLUMNS):
                continue
            if repeated := sorted({name for name in columns if name and columns.count(name) > 1}):
                raise InvalidFileError(f"line {index + 1}: several columns mean {repeated[0]}")
            return index, delimiter, parse_header(next(csv.reader([line], delimiter=delimiter)))
    raise InvalidFileError(f"no header row with the columns {', '.join(REQUIRED_COLUMNS)}")


def parse_header(cells: list[str]) -> list[str | None]:
    return [COLUMNS_BY_SPELLING.get(re.sub(r"[^a-z]", "", cell.lower())) for cell in cells]
