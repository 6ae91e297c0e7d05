"""SQL expressions that derive a watch's prices from visible observations."""

from typing import Any

from sqlalchemy import ColumnElement, ScalarSelect, Select, func, select
from sqlalchemy.orm import aliased

from tagdrop.modules.observations.models import PriceObservation
from tagdrop.modules.observations.service import is_visible
from tagdrop.modules.watches.models import Watch, WatchKind
from tagdrop.shared.database import build_literal

# An alias keeps these subqueries apart from an observation in the enclosing query.
HISTORY = aliased(PriceObservation, name="history")
IS_SINCE_CREATION = HISTORY.observed_at > Watch.created_at


def has_kind(kind: WatchKind) -> ColumnElement[bool]:
    return Watch.kind == build_literal(kind)


def select_history(column: Any, *conditions: ColumnElement[bool]) -> Select[Any]:
    """Select from the visible observations of the enclosing query's watch."""
    return (
        select(column)
        .where(
            HISTORY.warehouse_id == Watch.warehouse_id,
            HISTORY.item_number == Watch.item_number,
            is_visible(HISTORY),
            *conditions,
        )
        .correlate_except(HISTORY)
    )


def select_latest_price(condition: ColumnElement[bool]) -> ScalarSelect[Any]:
    return (
        select_history(HISTORY.price, condition)
        .order_by(HISTORY.observed_at.desc(), HISTORY.id.desc())
        .limit(build_literal(1))
        .scalar_subquery()
    )


STARTING_PRICE = func.coalesce(Watch.initial_price, select_latest_price(~IS_SINCE_CREATION))


def select_lowest_price(*conditions: ColumnElement[bool]) -> ColumnElement[Any]:
    """Return the lowest of the starting price and the matching prices since creation."""
    lowest_price = select_history(func.min(HISTORY.price), IS_SINCE_CREATION, *conditions)
    return func.least(STARTING_PRICE, lowest_price.scalar_subquery())
