"""The refund rules as SQL expressions, shared by responses and alerts.

They refer to a line, its receipt and the receipt's warehouse in the enclosing query. A statement
that uses `LOCAL_DATE` needs a `now` parameter.
"""

from typing import Any

from sqlalchemy import ColumnElement, Date, Exists, and_, bindparam, cast, func, select
from sqlalchemy.orm import aliased

from tagdrop.modules.observations.models import PriceObservation
from tagdrop.modules.observations.service import is_visible
from tagdrop.modules.receipts.models import Receipt, ReceiptLine
from tagdrop.modules.warehouses.models import Warehouse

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
# At the lowest price, a tag photo is better evidence than a receipt, and a recent one is best.
BEST_EVIDENCE_FIRST = (
    PriceObservation.price,
    PriceObservation.deal_id.is_(None),
    PriceObservation.observed_at.desc(),
    PriceObservation.id,
)


def is_weighed_item(item_number: Any) -> Exists:
    """Return the condition that two devices have marked `item_number` as sold by weight."""
    first_line, second_line = aliased(ReceiptLine), aliased(ReceiptLine)
    first_receipt, second_receipt = aliased(Receipt), aliased(Receipt)
    return (
        select(first_line.id)
        .join(first_receipt, first_receipt.id == first_line.receipt_id)
        .join(second_line, second_line.item_number == first_line.item_number)
        .join(second_receipt, second_receipt.id == second_line.receipt_id)
        .where(
            first_line.item_number == item_number,
            first_line.is_sold_by_weight,
            second_line.is_sold_by_weight,
            first_receipt.device_id != second_receipt.device_id,
        )
        .correlate_except(first_line, first_receipt, second_line, second_receipt)
        .exists()
    )


IS_SOLD_BY_WEIGHT = ReceiptLine.is_sold_by_weight | is_weighed_item(ReceiptLine.item_number)


def compute_refund(old_price: Any, new_price: Any) -> ColumnElement[Any]:
    refund: ColumnElement[Any] = (old_price - new_price) * ReceiptLine.quantity
    return refund
