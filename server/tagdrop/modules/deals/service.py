"""The life of a deal: creation, confirmation, removal and expiry."""

from datetime import UTC, date, datetime, timedelta
from decimal import Decimal
from typing import Any, NamedTuple
from uuid import UUID

from sqlalchemy import Text, bindparam, func, select, update
from sqlalchemy.dialects.postgresql import insert

from tagdrop.modules.deals.models import Deal, DealAnnouncement, DealConfirmation, DealStatus
from tagdrop.modules.deals.queries import has_status, select_deal_fields
from tagdrop.shared.database import Row, build_literal, execute, fetch_rows
from tagdrop.shared.errors import ApiError, NotFoundError
from tagdrop.shared.jobs import PROCESS_OBSERVATIONS_TASK, enqueue_after_commit

DUPLICATE_WINDOW = timedelta(days=7)
DEAL_LIFETIME = timedelta(days=14)

IS_REQUESTED_DEAL = Deal.id == bindparam("deal_id")
CAPTURED_AT = bindparam("captured_at", type_=Deal.last_confirmed_at.type)

LOCK_ITEM = select(
    func.pg_advisory_xact_lock(func.hashtextextended(bindparam("item_key", type_=Text), 0))
)
SELECT_DEAL = select(*select_deal_fields()).where(IS_REQUESTED_DEAL)
DUPLICATE_ID = (
    select(Deal.id)
    .where(
        Deal.warehouse_id == bindparam("warehouse_id"),
        Deal.item_number == bindparam("item_number"),
        Deal.price == bindparam("price"),
        Deal.last_confirmed_at >= CAPTURED_AT - DUPLICATE_WINDOW,
        has_status(DealStatus.ACTIVE),
    )
    .order_by(Deal.last_confirmed_at.desc())
    .limit(build_literal(1))
    .scalar_subquery()
)
INSERT_DEAL = insert(Deal).returning(Deal.id)
# A late upload that is already superseded or expired is not announced.
ANNOUNCE_LISTED_DEAL = (
    insert(DealAnnouncement)
    .from_select(["deal_id"], select(Deal.id).where(IS_REQUESTED_DEAL, Deal.is_listed))
    .cte("announcement")
)
EXTEND_DEAL = (
    update(Deal)
    .where(IS_REQUESTED_DEAL, Deal.last_confirmed_at < CAPTURED_AT)
    .values(last_confirmed_at=CAPTURED_AT)
)


class DealState(NamedTuple):
    id: UUID
    warehouse_id: UUID
    item_number: str
    price: Decimal
    status: DealStatus
    posted_by: UUID | None


class DealRemovedError(ApiError):
    def __init__(self) -> None:
        super().__init__(404, "deal_removed", "This post was removed.")


def clamp_capture_time(captured_at: datetime | None) -> datetime:
    now = datetime.now(UTC)
    return min(captured_at or now, now)


def lock_item(warehouse_id: UUID, item_number: str) -> None:
    """Serialize changes to one item's deals at one warehouse, until the transaction ends."""
    execute(LOCK_ITEM, {"item_key": f"{warehouse_id}/{item_number}"})


def lock_deal(deal_id: UUID) -> DealState:
    """Lock the deal's item and row, and return the deal as it is under that lock."""
    statement = select(*(getattr(Deal, name) for name in DealState._fields)).where(
        Deal.id == deal_id
    )
    deal = execute(statement).first()
    if deal is None:
        raise NotFoundError("deal")
    lock_item(deal.warehouse_id, deal.item_number)
    return DealState._make(execute(statement.with_for_update(key_share=True)).one())


def lock_visible_deal(deal_id: UUID) -> DealState:
    deal = lock_deal(deal_id)
    if deal.status == DealStatus.HIDDEN:
        raise DealRemovedError
    return deal


def get_deal(deal_id: UUID, device_id: UUID) -> Row:
    (deal,) = fetch_rows(SELECT_DEAL, {"deal_id": deal_id, "device_id": device_id})
    return deal


def insert_deal(values: dict[str, Any], captured_at: datetime) -> UUID:
    is_expired = captured_at <= datetime.now(UTC) - DEAL_LIFETIME
    deal_id: UUID = execute(
        INSERT_DEAL,
        {
            **values,
            "posted_at": captured_at,
            "last_confirmed_at": captured_at,
            "status": DealStatus.SOLD_OUT if is_expired else DealStatus.ACTIVE,
        },
    ).scalar_one()
    return deal_id


def extend_deal(deal_id: UUID, captured_at: datetime) -> None:
    """Advance `last_confirmed_at` to `captured_at`; a late upload never moves it back."""
    execute(EXTEND_DEAL, {"deal_id": deal_id, "captured_at": captured_at})


def record_confirmation(deal_id: UUID, device_id: UUID, confirmed_on: date) -> bool:
    """Return whether this is the device's first confirmation of the deal on that date."""
    statement = (
        insert(DealConfirmation)
        .values(deal_id=deal_id, device_id=device_id, confirmed_on=confirmed_on)
        .on_conflict_do_nothing()
        .returning(DealConfirmation.deal_id)
    )
    return execute(statement).first() is not None


def remove_own_deal(deal_id: UUID, device_id: UUID) -> None:
    if lock_deal(deal_id).posted_by != device_id:
        raise NotFoundError("deal")
    execute(
        update(Deal)
        .where(Deal.id == deal_id)
        .values(status=DealStatus.HIDDEN, is_removed_by_poster=True)
    )
    enqueue_after_commit(PROCESS_OBSERVATIONS_TASK)


def expire_deals() -> None:
    # Skipping locked rows avoids deadlocks with requests; the next run sees those rows again.
    expired_ids = (
        select(Deal.id)
        .where(has_status(DealStatus.ACTIVE), Deal.last_confirmed_at <= func.now() - DEAL_LIFETIME)
        .with_for_update(key_share=True, skip_locked=True)
    )
    execute(update(Deal).where(Deal.id.in_(expired_ids)).values(status=DealStatus.SOLD_OUT))
