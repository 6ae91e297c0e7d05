"""The price observations that receipt lines contribute."""

from collections.abc import Collection
from uuid import UUID

from sqlalchemy import DateTime, cast, delete, func, insert, literal, select

from tagdrop.modules.observations.models import ObservationSource, PriceObservation
from tagdrop.modules.receipts.models import Receipt, ReceiptLine
from tagdrop.modules.receipts.rules import IS_SOLD_BY_WEIGHT, is_weighed_item
from tagdrop.modules.warehouses.models import Warehouse
from tagdrop.shared.database import execute

LOCAL_MIDNIGHT = func.timezone(Warehouse.time_zone, cast(Receipt.purchase_date, DateTime))
SELECT_OBSERVATIONS = (
    select(
        literal(ObservationSource.RECEIPT, PriceObservation.source.type).label("source"),
        ReceiptLine.id.label("receipt_line_id"),
        ReceiptLine.item_number,
        ReceiptLine.paid_price.label("price"),
        Receipt.device_id,
        Receipt.warehouse_id,
        Receipt.purchase_date.label("observed_on"),
        LOCAL_MIDNIGHT.label("observed_at"),
    )
    .join_from(ReceiptLine, Receipt)
    .join(Warehouse, Warehouse.id == Receipt.warehouse_id)
    .where(~Receipt.has_subtotal_mismatch, ReceiptLine.paid_price > 0, ~IS_SOLD_BY_WEIGHT)
    .order_by(ReceiptLine.position)
)


def replace_observations(line_ids: Collection[UUID]) -> None:
    """Make the lines' observations agree with the lines."""
    is_given_line = ReceiptLine.id.in_(line_ids)
    execute(delete(PriceObservation).where(PriceObservation.receipt_line_id.in_(line_ids)))
    execute(
        insert(PriceObservation).from_select(
            SELECT_OBSERVATIONS.selected_columns.keys(), SELECT_OBSERVATIONS.where(is_given_line)
        )
    )

    # A second device's mark shows that the item's earlier receipt prices were package totals.
    weighed_item_numbers = select(ReceiptLine.item_number).where(
        is_given_line, ReceiptLine.is_sold_by_weight, is_weighed_item(ReceiptLine.item_number)
    )
    item_numbers = execute(weighed_item_numbers).scalars().all()
    if item_numbers:
        execute(
            delete(PriceObservation).where(
                PriceObservation.receipt_line_id == ReceiptLine.id,
                ReceiptLine.item_number.in_(item_numbers),
            )
        )
