"""`price_drop` and `claim_reminder` alerts."""

from collections.abc import Sequence
from datetime import timedelta
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import (
    ARRAY,
    BigInteger,
    ColumnElement,
    Date,
    Delete,
    Insert,
    Subquery,
    Uuid,
    any_,
    bindparam,
    cast,
    delete,
    func,
    null,
    select,
    true,
    tuple_,
    update,
)
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from tagdrop.modules.alerts.creation import (
    build_alert_insert,
    format_date,
    format_dollars,
    format_text,
    select_alerts,
)
from tagdrop.modules.alerts.models import AlertRefType, AlertType
from tagdrop.modules.deals.models import Deal, DealStatus
from tagdrop.modules.deals.queries import has_status
from tagdrop.modules.observations.models import PriceObservation
from tagdrop.modules.receipts.models import AlertedPrice, Receipt, ReceiptLine
from tagdrop.modules.receipts.rules import (
    IS_COMPARABLE_OBSERVATION,
    IS_WINDOW_OPEN,
    LOCAL_DATE,
    NET_PRICE,
    NOW,
    compute_refund,
    is_weighed_item,
)
from tagdrop.modules.warehouses.models import Warehouse
from tagdrop.shared import clock
from tagdrop.shared.database import build_literal, execute
from tagdrop.shared.jobs import PROCESS_OBSERVATIONS_TASK, enqueue_after_commit

REMINDER_DAYS = 3

# Unlike IS_WINDOW_OPEN, this can use an index: no time zone is a full day behind UTC.
MAY_BE_OPEN = Receipt.claimable_until >= cast(NOW - timedelta(days=1), Date)


class Evaluation(NamedTuple):
    """The statements that evaluate one set of lines."""

    forget_hidden_prices: Delete
    insert_alerts: Insert


def select_drops(*scope: ColumnElement[bool]) -> Subquery:
    """Select the open lines in `scope` that have a lower price, each with its lowest one."""
    # One index lookup per line keeps the time linear, however often an item was observed.
    lowest = (
        select(PriceObservation.price, PriceObservation.deal_id)
        .where(IS_COMPARABLE_OBSERVATION, PriceObservation.price < NET_PRICE)
        .correlate_except(PriceObservation)
        .order_by(PriceObservation.price, PriceObservation.deal_id)
        .limit(build_literal(1))
        .lateral("lowest")
    )
    lows = (
        select(ReceiptLine.id, ReceiptLine.item_number, lowest)
        .join_from(Receipt, ReceiptLine)
        .join(Warehouse, Warehouse.id == Receipt.warehouse_id)
        .join(lowest, true())
        .where(MAY_BE_OPEN, IS_WINDOW_OPEN, ~ReceiptLine.is_sold_by_weight, *scope)
        # OFFSET 0 leaves the check of other devices' weight marks to the few lines that dropped.
        .offset(build_literal(0))
        .subquery("lows")
    )
    return (
        select(lows.c.id.label("line_id"), lows.c.price, lows.c.deal_id)
        .where(~is_weighed_item(lows.c.item_number))
        .subquery("drops")
    )


def build_price_drop_insert(*scope: ColumnElement[bool]) -> Insert:
    drops = select_drops(*scope)
    # The primary key lets only one of two concurrent evaluations record a low, and so alert to it.
    # Both insert in line order, so neither can deadlock the other.
    new_lows = (
        insert(AlertedPrice)
        .from_select(drops.c.keys(), select(drops).order_by(drops.c.line_id))
        .on_conflict_do_nothing()
        .returning(AlertedPrice)
        .cte("new_lows")
    )
    item_name = func.coalesce(
        func.nullif(ReceiptLine.description, ""), "Item " + ReceiptLine.item_number
    )
    body = format_text(
        "%s dropped from %s to %s. You may get back %s through %s.",
        item_name,
        format_dollars(NET_PRICE),
        format_dollars(new_lows.c.price),
        format_dollars(compute_refund(NET_PRICE, new_lows.c.price)),
        format_date(Receipt.claimable_until),
    )
    return build_alert_insert(
        select_alerts(
            alert_type=AlertType.PRICE_DROP,
            device_id=Receipt.device_id,
            ref_type=AlertRefType.RECEIPT,
            ref_id=Receipt.id,
            title=format_text("Price drop at %s", Warehouse.name),
            body=body,
            deal_id=new_lows.c.deal_id,
            event_id=format_text("%s/%s/%s", *new_lows.c),
        )
        .join_from(new_lows, ReceiptLine, ReceiptLine.id == new_lows.c.line_id)
        .join(Receipt, Receipt.id == ReceiptLine.receipt_id)
        .join(Warehouse, Warehouse.id == Receipt.warehouse_id)
    )


def build_evaluation(*scope: ColumnElement[bool]) -> Evaluation:
    # The refund that a hidden deal promised is gone, so the same price is news when it is real.
    forget_hidden_prices = delete(AlertedPrice).where(
        AlertedPrice.deal_id == Deal.id,
        has_status(DealStatus.HIDDEN),
        AlertedPrice.line_id == ReceiptLine.id,
        ReceiptLine.receipt_id == Receipt.id,
        MAY_BE_OPEN,
        *scope,
    )
    return Evaluation(forget_hidden_prices, build_price_drop_insert(*scope))


def build_reminder_insert() -> Insert:
    drops = select_drops(
        ~Receipt.is_reminder_sent,
        Receipt.claimable_until <= LOCAL_DATE + build_literal(REMINDER_DAYS),
    )
    refund = compute_refund(NET_PRICE, drops.c.price)
    totals = (
        select(ReceiptLine.receipt_id, func.sum(refund).label("refund"))
        .join_from(drops, ReceiptLine, ReceiptLine.id == drops.c.line_id)
        .group_by(ReceiptLine.receipt_id)
        .subquery()
    )
    receipts = (
        update(Receipt)
        .where(Receipt.id == totals.c.receipt_id, ~Receipt.is_reminder_sent)
        .values(is_reminder_sent=True)
        .returning(
            Receipt.id,
            Receipt.device_id,
            Receipt.warehouse_id,
            Receipt.claimable_until,
            totals.c.refund,
        )
        .cte("reminded_receipts")
    )
    body = format_text(
        "You may get back %s at %s through %s.",
        format_dollars(receipts.c.refund),
        Warehouse.name,
        format_date(receipts.c.claimable_until),
    )
    return build_alert_insert(
        select_alerts(
            alert_type=AlertType.CLAIM_REMINDER,
            device_id=receipts.c.device_id,
            ref_type=AlertRefType.RECEIPT,
            ref_id=receipts.c.id,
            title=build_literal("Your claim window ends soon"),
            body=body,
            deal_id=cast(null(), Uuid),
            event_id=receipts.c.id,
        ).join_from(receipts, Warehouse, Warehouse.id == receipts.c.warehouse_id)
    )


def is_observed_item() -> ColumnElement[bool]:
    observation = aliased(PriceObservation)
    observed_items = select(observation.warehouse_id, observation.item_number).where(
        observation.id == any_(bindparam("observation_ids", type_=ARRAY(BigInteger)))
    )
    return tuple_(Receipt.warehouse_id, ReceiptLine.item_number).in_(observed_items)


ALL_LINES = build_evaluation()
LINES_OF_RECEIPT = build_evaluation(Receipt.id == bindparam("tracked_receipt_id"))
LINES_OF_OBSERVED_ITEMS = build_evaluation(is_observed_item())
INSERT_REMINDERS = build_reminder_insert()


def evaluate_lines(evaluation: Evaluation, **parameters: Any) -> None:
    for statement in evaluation:
        execute(statement, {**parameters, "now": clock.get_current_time()})


def track_receipt(receipt_id: UUID) -> None:
    evaluate_lines(LINES_OF_RECEIPT, tracked_receipt_id=receipt_id)


def track_observed_items(observation_ids: Sequence[int]) -> None:
    evaluate_lines(LINES_OF_OBSERVED_ITEMS, observation_ids=observation_ids)


def track_all_receipts() -> None:
    """Evaluate every line whose window is open. A line expires by its date, with no write."""
    evaluate_lines(ALL_LINES)
    execute(INSERT_REMINDERS, {"now": clock.get_current_time()})
    enqueue_after_commit(PROCESS_OBSERVATIONS_TASK)
