"""A deal with its price history and the requesting device's votes, in one query."""

from uuid import UUID

from sqlalchemy import Date, Exists, ScalarSelect, Subquery, bindparam, cast, exists, func, select
from sqlalchemy.orm import aliased

from tagdrop.modules.deals.models import Deal, DealConfirmation, DealStatus, DealVote, VoteKind
from tagdrop.modules.deals.queries import DEVICE_ID, select_deal_fields
from tagdrop.modules.deals.service import DealRemovedError
from tagdrop.modules.observations.models import PriceObservation
from tagdrop.modules.observations.schemas import DealContextSchema, PricePointSchema
from tagdrop.modules.observations.service import is_visible
from tagdrop.modules.warehouses.models import Warehouse
from tagdrop.shared.database import Row, build_literal, fetch_row
from tagdrop.shared.errors import NotFoundError
from tagdrop.shared.serialization import aggregate_as_json, select_fields

MAX_PRICE_POINTS = 30


def select_price_changes() -> Subquery:
    """Select the latest observations whose price differs from the one before, newest first."""
    chronology = (PriceObservation.observed_at, PriceObservation.id)
    observations = (
        select(
            *chronology,
            PriceObservation.price,
            PriceObservation.observed_on,
            PriceObservation.source,
            func.lag(PriceObservation.price).over(order_by=chronology).label("previous_price"),
        )
        .where(
            PriceObservation.warehouse_id == Deal.warehouse_id,
            PriceObservation.item_number == Deal.item_number,
            is_visible(),
        )
        .correlate(Deal)
        .subquery()
        .c
    )
    return (
        select(*select_fields(PricePointSchema, observations))
        .where(observations.price.is_distinct_from(observations.previous_price))
        .order_by(observations.observed_at.desc(), observations.id.desc())
        .limit(build_literal(MAX_PRICE_POINTS))
        .subquery()
    )


def select_current_deal_id() -> ScalarSelect[UUID]:
    other_deal = aliased(Deal)
    return (
        select(other_deal.id)
        .where(
            ~Deal.is_current,
            other_deal.is_current,
            other_deal.warehouse_id == Deal.warehouse_id,
            other_deal.item_number == Deal.item_number,
        )
        .limit(build_literal(1))
        .scalar_subquery()
    )


def has_voted(kind: VoteKind) -> Exists:
    return exists().where(
        DealVote.deal_id == Deal.id,
        DealVote.kind == build_literal(kind),
        DealVote.device_id == DEVICE_ID,
    )


HAS_CONFIRMED_TODAY = exists().where(
    DealConfirmation.deal_id == Deal.id,
    DealConfirmation.device_id == DEVICE_ID,
    Warehouse.id == Deal.warehouse_id,
    DealConfirmation.confirmed_on == cast(func.timezone(Warehouse.time_zone, func.now()), Date),
)
SELECT_DEAL_DETAIL = select(
    *select_deal_fields(),
    *select_fields(
        DealContextSchema,
        None,
        price_history=aggregate_as_json(select_price_changes()),
        current_deal_id=select_current_deal_id(),
        has_reported=has_voted(VoteKind.REPORT),
        has_marked_sold_out=has_voted(VoteKind.SOLD_OUT),
        has_confirmed_today=HAS_CONFIRMED_TODAY,
    ),
).where(Deal.id == bindparam("deal_id"))


def get_deal_detail(deal_id: UUID, device_id: UUID) -> Row:
    deal = fetch_row(SELECT_DEAL_DETAIL, {"deal_id": deal_id, "device_id": device_id})
    if deal is None:
        raise NotFoundError("deal")
    if deal["status"] == DealStatus.HIDDEN:
        raise DealRemovedError
    deal["priceHistory"].reverse()
    return deal
