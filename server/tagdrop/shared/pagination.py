"""Keyset pagination. A cursor encodes the sort key of the last row of a page."""

import base64
from collections.abc import Callable, Sequence
from typing import Any

import orjson
from marshmallow import ValidationError, fields

from tagdrop.shared.database import Row
from tagdrop.shared.errors import InvalidFieldsError


def build_page(rows: list[Row], page_size: int, get_key: Callable[[Row], Sequence[Any]]) -> Row:
    """Return a page from `rows`, which the caller queried with a limit of `page_size + 1`."""
    items = rows[:page_size]
    next_cursor = encode_cursor(get_key(items[-1])) if len(rows) > page_size else None
    return {"items": items, "nextCursor": next_cursor}


def build_single_page(rows: list[Row]) -> Row:
    return {"items": rows, "nextCursor": None}


def encode_cursor(key: Sequence[Any]) -> str:
    return base64.urlsafe_b64encode(orjson.dumps(key)).decode()


def decode_cursor(cursor: str, key_field: fields.Tuple) -> tuple[Any, ...]:
    """Return the sort key in `cursor`, validated by `key_field`."""
    try:
        return tuple(key_field.deserialize(orjson.loads(base64.urlsafe_b64decode(cursor))))
    except (ValueError, ValidationError):
        raise InvalidFieldsError({"cursor": ["Not a valid cursor."]}, "invalid_cursor") from None
