"""A warehouse's listed deals, filtered, sorted and paged by keyset."""

from collections.abc import Callable
from functools import cache
from operator import itemgetter
from typing import Any, NamedTuple
from uuid import UUID

from marshmallow import fields, validate
from sqlalchemy import ARRAY, ColumnElement, Select, any_, bindparam, select, tuple_

from tagdrop.modules.deals.models import Deal
from tagdrop.modules.deals.queries import select_deal_fields
from tagdrop.modules.deals.schemas import DealSort
from tagdrop.shared.database import Row, build_literal, fetch_rows
from tagdrop.shared.fields import Money
from tagdrop.shared.pagination import build_page, decode_cursor

PAGE_SIZE = 20


class SortOrder(NamedTuple):
    column: Any
    is_descending: bool
    # Reads the value of `column` from a response row.
    get_value: Callable[[Row], object]
    # Validates a cursor's value and deal id.
    cursor_field: fields.Tuple
    # The filters on `column`, which narrow the range of its index.
    filter_names: tuple[str, ...] = ()


def get_discount_rank(deal: Row) -> object:
    return -1 if deal["discountPct"] is None else deal["discountPct"]


TIME_CURSOR = fields.Tuple((fields.AwareDateTime(), fields.UUID()))
PRICE_CURSOR = fields.Tuple((Money(), fields.UUID()))
RANK_CURSOR = fields.Tuple(
    (fields.Integer(strict=True, validate=validate.Range(-1, 100)), fields.UUID())
)
PRICE_FILTERS = ("min_price", "max_price")
SORT_ORDERS = {
    DealSort.NEWEST: SortOrder(Deal.posted_at, True, itemgetter("postedAt"), TIME_CURSOR),
    DealSort.DISCOUNT: SortOrder(
        Deal.discount_rank, True, get_discount_rank, RANK_CURSOR, ("min_pct",)
    ),
    DealSort.PRICE_ASC: SortOrder(
        Deal.price, False, itemgetter("price"), PRICE_CURSOR, PRICE_FILTERS
    ),
    DealSort.PRICE_DESC: SortOrder(
        Deal.price, True, itemgetter("price"), PRICE_CURSOR, PRICE_FILTERS
    ),
}
FILTERS = {
    "category": Deal.category == any_(bindparam("category", type_=ARRAY(Deal.category.type))),
    "min_pct": Deal.discount_rank >= bindparam("min_pct"),
    "min_price": Deal.price >= bindparam("min_price"),
    "max_price": Deal.price <= bindparam("max_price"),
}


def list_deals(device_id: UUID, query: dict[str, Any]) -> Row:
    order = SORT_ORDERS[query["sort"]]
    parameters = {**query, "device_id": device_id}
    has_cursor = bool(query.get("cursor"))
    if has_cursor:
        last_value, last_id = decode_cursor(query["cursor"], order.cursor_field)
        parameters.update(last_value=last_value, last_id=last_id)
    # A minimum discount of 0 must not exclude deals whose discount is unknown.
    if query.get("min_pct") == 0:
        del parameters["min_pct"]
    filter_names = tuple(name for name in FILTERS if name in parameters)

    rows = fetch_rows(build_statement(query["sort"], filter_names, has_cursor), parameters)
    return build_page(rows, PAGE_SIZE, lambda deal: (order.get_value(deal), deal["id"]))


def build_filter(name: str, order: SortOrder) -> ColumnElement[bool]:
    # IS TRUE keeps PostgreSQL on the sort order's index, where it can stop after one page. With the
    # filter's index it would sort every match.
    return FILTERS[name] if name in order.filter_names else FILTERS[name].is_(True)


@cache
def build_statement(sort: DealSort, filter_names: tuple[str, ...], has_cursor: bool) -> Select[Any]:
    """Return the statement for one combination of options, so that each is compiled once."""
    order = SORT_ORDERS[sort]
    key_columns = (order.column, Deal.id)
    statement = (
        select(*select_deal_fields())
        .where(Deal.is_listed, Deal.warehouse_id == bindparam("warehouse_id"))
        .where(*(build_filter(name, order) for name in filter_names))
        .order_by(*(column.desc() if order.is_descending else column for column in key_columns))
        .limit(build_literal(PAGE_SIZE + 1))
    )
    if not has_cursor:
        return statement
    key = tuple_(*key_columns)
    last_key = tuple_(
        bindparam("last_value", type_=order.column.type), bindparam("last_id", type_=Deal.id.type)
    )
    return statement.where(key < last_key if order.is_descending else key > last_key)
