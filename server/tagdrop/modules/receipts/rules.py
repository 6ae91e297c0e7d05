"""The refund rules as SQL expressions, shared by responses and alerts.

They refer to a line, its receipt and the receipt's warehouse in the enclosing query. A statement
that uses `LOCAL_DATE` needs a `now` parameter.
"""

from typing import Any

from sqlalchemy import ColumnElement, Date, and_, bindparam, cast, func, select
from sqlalchemy.orm import aliased

from tagdrop.modules.observations.models import PriceObservation
from tagdrop.modules.observations.service import is_visible
from tagdrop.modules.receipts.models import Receipt, ReceiptLine
from tagdrop.modules.warehouses.models import Warehouse
from tagdrop.shared.database import build_literal

NOW = bindparam("now", type_=Receipt.created_at.type)
LOCAL_DATE = cast(func.timezone(Warehouse.time_zone, NOW), Date)
IS_WINDOW_OPEN = Receipt.claimable_until >= LOCAL_DATE

# What the shopper has paid per unit, after any claim.
NET_PRICE = func.coalesce(ReceiptLine.claimed_price, ReceiptLine.paid_price)

IS_COMPARABLE_OBSERVATION = and_(
    PriceObservation.warehouse_id == Receipt.warehouse_id,
    PriceObservation.item_number == ReceiptLine.item_number,
    PriceObservation.observed_on.between(Receipt.purchase_date, Receipt.claimable_until),
    PriceObservation.deal_id.is_not(None) | (PriceObservation.device_id != Receipt.device_id),
    is_visible(),
)


def is_weighed_item(item_number: Any) -> ColumnElement[bool]:
    """Return the condition that two devices have marked `item_number` as sold by weight."""
    mark = aliased(ReceiptLine)
    device_ids = (
        select(mark.device_id)
        .where(mark.item_number == item_number, mark.is_sold_by_weight)
        .correlate_except(mark)
        .limit(build_literal(1))
    )
    # Comparing the two ends of an index range takes the same time for any number of marks.
    first_id = device_ids.order_by(mark.device_id).scalar_subquery()
    last_id = device_ids.order_by(mark.device_id.desc()).scalar_subquery()
    return first_id.is_distinct_from(last_id)


IS_SOLD_BY_WEIGHT = ReceiptLine.is_sold_by_weight | is_weighed_item(ReceiptLine.item_number)


def compute_refund(old_price: Any, new_price: Any) -> ColumnElement[Any]:
    refund: ColumnElement[Any] = (old_price - new_price) * ReceiptLine.quantity
    return refund
