"""Receipt payloads. One query derives every line's lowest price, refund, status and evidence."""

from typing import Any
from uuid import UUID

from sqlalchemy import ARRAY, Select, Text, bindparam, case, func, select, true

from tagdrop.modules.deals.models import Deal
from tagdrop.modules.deals.queries import build_shelf_status
from tagdrop.modules.media.storage import THUMBNAIL_SUFFIX, build_url_expression
from tagdrop.modules.observations.models import PriceObservation
from tagdrop.modules.receipts.models import Receipt, ReceiptLine, ReceiptLineStatus, ReceiptPhoto
from tagdrop.modules.receipts.rules import (
    IS_COMPARABLE_OBSERVATION,
    IS_SOLD_BY_WEIGHT,
    IS_WINDOW_OPEN,
    NET_PRICE,
    compute_refund,
)
from tagdrop.modules.receipts.schemas import PriceEvidenceSchema, ReceiptLineSchema, ReceiptSchema
from tagdrop.modules.warehouses.models import Warehouse
from tagdrop.shared import clock
from tagdrop.shared.database import Row, build_literal, fetch_row, fetch_rows
from tagdrop.shared.errors import NotFoundError
from tagdrop.shared.serialization import aggregate_as_json, build_json_object, select_fields

# OFFSET 0 stops PostgreSQL from evaluating the condition again for each of its uses.
WEIGHT = (
    select(IS_SOLD_BY_WEIGHT.label("is_sold_by_weight"))
    .correlate(ReceiptLine)
    .offset(build_literal(0))
    .lateral("weight")
)
# At the lowest price, a tag photo is better evidence than a receipt, and a recent one is best.
BEST_EVIDENCE_FIRST = (
    PriceObservation.price,
    PriceObservation.deal_id.is_(None),
    PriceObservation.observed_at.desc(),
    PriceObservation.id,
)
LOWEST = (
    select(
        PriceObservation.price,
        PriceObservation.source,
        PriceObservation.observed_on,
        PriceObservation.deal_id,
        func.max(PriceObservation.observed_at).over().label("last_seen_at"),
    )
    .where(IS_COMPARABLE_OBSERVATION, ~WEIGHT.c.is_sold_by_weight)
    .correlate_except(PriceObservation)
    .order_by(*BEST_EVIDENCE_FIRST)
    .limit(build_literal(1))
    .lateral("lowest")
)
IS_DROPPED = (LOWEST.c.price < NET_PRICE) & IS_WINDOW_OPEN
STATUS = case(
    (IS_DROPPED, build_literal(ReceiptLineStatus.DROPPED)),
    (ReceiptLine.claimed_price.is_not(None), build_literal(ReceiptLineStatus.CLAIMED)),
    (IS_WINDOW_OPEN, build_literal(ReceiptLineStatus.TRACKING)),
    else_=build_literal(ReceiptLineStatus.EXPIRED),
)
EVIDENCE = build_json_object(
    select_fields(
        PriceEvidenceSchema,
        LOWEST.c,
        photo_url=build_url_expression(Deal.photo_id),
        thumbnail_url=build_url_expression(Deal.photo_id, THUMBNAIL_SUFFIX),
        deal_status=build_shelf_status(),
    )
)
SELECT_LINES = (
    select(
        *select_fields(
            ReceiptLineSchema,
            ReceiptLine,
            is_sold_by_weight=WEIGHT.c.is_sold_by_weight,
            lowest_seen_price=func.least(ReceiptLine.paid_price, LOWEST.c.price),
            last_seen_at=LOWEST.c.last_seen_at,
            claimable_until=Receipt.claimable_until,
            status=STATUS,
            refund_amount=case((IS_DROPPED, compute_refund(NET_PRICE, LOWEST.c.price))),
            claimed_amount=compute_refund(ReceiptLine.paid_price, ReceiptLine.claimed_price),
            evidence=case((LOWEST.c.price < ReceiptLine.paid_price, EVIDENCE)),
        )
    )
    .join_from(ReceiptLine, WEIGHT, true())
    .outerjoin(LOWEST, true())
    .outerjoin(Deal, Deal.id == LOWEST.c.deal_id)
    .where(ReceiptLine.receipt_id == Receipt.id)
    .correlate(Receipt, Warehouse)
    .order_by(ReceiptLine.position)
)
PHOTO_URLS = (
    select(build_url_expression(ReceiptPhoto.photo_id))
    .where(ReceiptPhoto.receipt_id == Receipt.id)
    .order_by(ReceiptPhoto.position)
)


def select_receipts() -> Select[Any]:
    first, others = PHOTO_URLS.limit(build_literal(1)), PHOTO_URLS.offset(build_literal(1))
    return (
        select(
            *select_fields(
                ReceiptSchema,
                Receipt,
                image_url=first.scalar_subquery(),
                additional_image_urls=func.array(others.scalar_subquery(), type_=ARRAY(Text)),
                lines=aggregate_as_json(SELECT_LINES.subquery()),
            )
        )
        .join_from(Receipt, Warehouse)
        .where(Receipt.device_id == bindparam("device_id"))
        .order_by(Receipt.purchase_date.desc(), Receipt.created_at.desc())
    )


SELECT_RECEIPTS = select_receipts()
SELECT_RECEIPT = SELECT_RECEIPTS.where(Receipt.id == bindparam("receipt_id"))


def list_receipts(device_id: UUID) -> list[Row]:
    return fetch_rows(SELECT_RECEIPTS, {"device_id": device_id, "now": clock.get_current_time()})


def get_receipt(receipt_id: UUID, device_id: UUID) -> Row:
    parameters = {"receipt_id": receipt_id, "device_id": device_id, "now": clock.get_current_time()}
    receipt = fetch_row(SELECT_RECEIPT, parameters)
    if receipt is None:
        raise NotFoundError("receipt")
    return receipt


def get_line(line_id: UUID, receipt_id: UUID, device_id: UUID) -> Row:
    lines: list[Row] = get_receipt(receipt_id, device_id)["lines"]
    return next(line for line in lines if line["id"] == str(line_id))
