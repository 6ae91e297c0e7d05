"""What earlier posts and receipts say about an item."""

from datetime import timedelta
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ScalarSelect, bindparam, func, select

from tagdrop.modules.deals.models import Deal, DealStatus
from tagdrop.modules.deals.pricing import build_clearance_condition
from tagdrop.modules.deals.queries import has_status
from tagdrop.modules.observations.models import PriceObservation
from tagdrop.modules.observations.schemas import ItemSchema
from tagdrop.modules.observations.service import is_visible
from tagdrop.shared.database import Row, build_literal, fetch_rows
from tagdrop.shared.serialization import select_fields

REGULAR_PRICE_MAX_AGE = timedelta(days=180)

WAREHOUSE_ID = bindparam("warehouse_id", type_=Deal.warehouse_id.type)
ITEM_NUMBER = bindparam("item_number", type_=Deal.item_number.type)
PRICE = bindparam("price", type_=Deal.price.type)


def select_latest_price(*conditions: Any) -> ScalarSelect[Decimal]:
    return (
        select(PriceObservation.price)
        .where(PriceObservation.item_number == ITEM_NUMBER, *conditions)
        .order_by(PriceObservation.observed_at.desc(), PriceObservation.id.desc())
        .limit(build_literal(1))
        .scalar_subquery()
    )


def select_from_latest_deal(column: Any, *conditions: Any) -> ScalarSelect[Any]:
    """Select `column` from the item's latest visible deal, preferring the given warehouse."""
    return (
        select(column)
        .where(Deal.item_number == ITEM_NUMBER, ~has_status(DealStatus.HIDDEN), *conditions)
        .order_by(Deal.warehouse_id != WAREHOUSE_ID, Deal.last_confirmed_at.desc())
        .limit(build_literal(1))
        .scalar_subquery()
    )


IS_OBSERVED_HERE = PriceObservation.warehouse_id == WAREHOUSE_ID
# Deals have clearance prices, so a regular price comes from a receipt and is always visible.
IS_HIGHER_REGULAR_PRICE = (
    ~build_clearance_condition(PriceObservation.price)
    & (PriceObservation.price > PRICE)
    & (PriceObservation.observed_at >= func.now() - REGULAR_PRICE_MAX_AGE)
)
# The latest higher regular price, here or else anywhere, or failing that a previous deal's price.
INFERRED_WAS_PRICE = func.coalesce(
    select_latest_price(IS_HIGHER_REGULAR_PRICE, IS_OBSERVED_HERE),
    select_latest_price(IS_HIGHER_REGULAR_PRICE),
    select_from_latest_deal(Deal.price, Deal.warehouse_id == WAREHOUSE_ID, Deal.price > PRICE),
)

SELECT_ITEM = select(
    *select_fields(
        ItemSchema,
        None,
        item_number=ITEM_NUMBER,
        description=select_from_latest_deal(Deal.description),
        category=select_from_latest_deal(Deal.category),
        last_price=select_latest_price(IS_OBSERVED_HERE, is_visible()),
        was_price=INFERRED_WAS_PRICE,
    )
)


def describe_item(warehouse_id: UUID, item_number: str, price: Decimal) -> Row:
    parameters = {"warehouse_id": warehouse_id, "item_number": item_number, "price": price}
    (item,) = fetch_rows(SELECT_ITEM, parameters)
    return item
