from decimal import Decimal
from typing import Any

from sqlalchemy import ColumnElement, func, literal_column

from tagdrop.shared.database import build_literal

CLEARANCE_ENDINGS = (Decimal("0.00"), Decimal("0.97"))


def is_clearance_price(price: Decimal) -> bool:
    return price % 1 in CLEARANCE_ENDINGS


def build_clearance_condition(price: Any) -> ColumnElement[bool]:
    """Return the SQL form of `is_clearance_price`."""
    endings: list[ColumnElement[Any]] = [literal_column(str(item)) for item in CLEARANCE_ENDINGS]
    condition: ColumnElement[bool] = func.mod(price, build_literal(1)).in_(endings)
    return condition
