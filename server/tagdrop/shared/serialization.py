"""Responses built from query rows.

A response schema names and documents a payload. `select_fields` labels a query's columns from that
schema, so its rows are already in wire format and orjson encodes them without `Schema.dump`.
"""

from typing import Any

import orjson
from flask import Response
from marshmallow import Schema, fields
from sqlalchemy import JSON, ColumnElement, Label, ScalarSelect, Subquery, Text, cast, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from tagdrop.shared.database import build_literal
from tagdrop.shared.fields import Money

# PostgreSQL formats these faster than the driver builds Python objects for them.
TEXT_FIELD_TYPES = (Money, fields.UUID, fields.Enum)


def select_fields(schema: type[Schema], source: Any, **expressions: Any) -> list[Label[Any]]:
    """Return one labelled column for each field of `schema`.

    A field's column is the keyword argument of its name, or else that attribute of `source` (a
    model, or a subquery's `.c`). Pass None for a field that the caller fills in.
    """
    columns = []
    for name, field in schema().fields.items():
        expression = expressions[name] if name in expressions else getattr(source, name)
        if expression is None:
            continue
        if isinstance(field, TEXT_FIELD_TYPES):
            expression = cast(expression, Text)
        columns.append(expression.label(field.data_key))
    return columns


def build_response(payload: object, status: int = 200) -> Response:
    return Response(orjson.dumps(payload), status, content_type="application/json")


def build_empty_response() -> Response:
    return Response(status=204)


def aggregate_as_json(rows: Subquery, *order_by: Any) -> ScalarSelect[Any]:
    """Return a scalar subquery with `rows` as a JSON array of objects, keyed by column label."""
    row = rows.table_valued()
    array = func.json_agg(aggregate_order_by(row, *order_by) if order_by else row)
    return select(func.coalesce(array, build_literal("[]"), type_=JSON)).scalar_subquery()


def build_json_object(columns: list[Label[Any]]) -> ColumnElement[Any]:
    """Return the SQL expression of a JSON object of `columns`, keyed by label."""
    arguments = [
        item for column in columns for item in (build_literal(column.name), column.element)
    ]
    return func.json_build_object(*arguments, type_=JSON)
