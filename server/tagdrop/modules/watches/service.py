from datetime import timedelta
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam, case, delete, func, insert, select, true, update

from tagdrop.modules.deals.models import Deal
from tagdrop.modules.deals.pricing import build_clearance_condition
from tagdrop.modules.devices.records import count_records, delete_record, update_record
from tagdrop.modules.devices.service import lock_device
from tagdrop.modules.warehouses.service import UNKNOWN_WAREHOUSE_MESSAGE, find_unknown_ids
from tagdrop.modules.watches.models import Watch, WatchKind, WatchStatus
from tagdrop.modules.watches.queries import (
    HISTORY,
    IS_SINCE_CREATION,
    STARTING_PRICE,
    has_kind,
    select_history,
    select_latest_price,
    select_lowest_price,
)
from tagdrop.modules.watches.schemas import WatchItemSchema
from tagdrop.shared.database import Row, build_literal, execute, fetch_row, fetch_rows
from tagdrop.shared.errors import InvalidFieldsError, NotFoundError, RecordLimitError
from tagdrop.shared.limits import MAX_WATCHES_PER_DEVICE
from tagdrop.shared.serialization import select_fields

WATCH_LIFETIME = timedelta(days=90)

LAST_PRICE = case(
    (has_kind(WatchKind.MARKDOWN), select_lowest_price()),
    else_=func.coalesce(select_latest_price(IS_SINCE_CREATION), STARTING_PRICE),
)
PRICES = select(LAST_PRICE.label("last_price")).correlate(Watch).lateral("prices")
LAST_SEEN_AT = func.coalesce(
    select_history(
        func.max(HISTORY.observed_at), HISTORY.price == PRICES.c.last_price
    ).scalar_subquery(),
    # A price that no observation has is the one that the shopper saw when creating the watch.
    case((Watch.initial_price.is_not(None), Watch.created_at)),
)
IS_TRIGGERED = (
    has_kind(WatchKind.FUTURE_CLEARANCE)
    & select_history(
        HISTORY.id, IS_SINCE_CREATION, build_clearance_condition(HISTORY.price)
    ).exists()
)
STATUS = case(
    (Watch.is_expired, build_literal(WatchStatus.EXPIRED)),
    (IS_TRIGGERED, build_literal(WatchStatus.TRIGGERED)),
    else_=build_literal(WatchStatus.WATCHING),
)
CURRENT_DEAL_ID = (
    select(Deal.id)
    .where(
        Deal.warehouse_id == Watch.warehouse_id,
        Deal.item_number == Watch.item_number,
        Deal.is_current,
    )
    .limit(build_literal(1))
    .scalar_subquery()
)
SELECT_WATCHES = (
    select(
        *select_fields(
            WatchItemSchema,
            Watch,
            last_price=PRICES.c.last_price,
            last_seen_at=LAST_SEEN_AT,
            deal_id=CURRENT_DEAL_ID,
            status=STATUS,
        )
    )
    .join_from(Watch, PRICES, true())
    .where(Watch.device_id == bindparam("device_id"))
    .order_by(Watch.created_at.desc(), Watch.id)
)
SELECT_WATCH = SELECT_WATCHES.where(Watch.id == bindparam("watch_id"))


def list_watches(device_id: UUID) -> list[Row]:
    return fetch_rows(SELECT_WATCHES, {"device_id": device_id})


def get_watch(watch_id: UUID, device_id: UUID) -> Row:
    watch = fetch_row(SELECT_WATCH, {"watch_id": watch_id, "device_id": device_id})
    if watch is None:
        raise NotFoundError("watch")
    return watch


def create_watch(device_id: UUID, values: dict[str, Any]) -> tuple[Row, bool]:
    """Return the new watch and True, or the device's unexpired watch of that item and False."""
    if find_unknown_ids([values["warehouse_id"]]):
        raise InvalidFieldsError({"warehouseId": [UNKNOWN_WAREHOUSE_MESSAGE]})
    key = {
        "device_id": device_id,
        "warehouse_id": values["warehouse_id"],
        "item_number": values["item_number"],
        "kind": values["kind"],
    }

    lock_device(device_id)
    execute(delete(Watch).filter_by(**key, is_expired=True))
    existing_id = execute(select(Watch.id).filter_by(**key)).scalar()
    if existing_id:
        return get_watch(existing_id, device_id), False
    if count_records(Watch, device_id) >= MAX_WATCHES_PER_DEVICE:
        raise RecordLimitError("Your watch list is full. Remove some items to add more.")

    watch_id = values.get("id") or uuid4()
    execute(
        insert(Watch).values(
            **key,
            id=watch_id,
            description=values["description"],
            initial_price=values.get("last_price"),
        )
    )
    return get_watch(watch_id, device_id), True


def update_watch(watch_id: UUID, device_id: UUID, changes: dict[str, Any]) -> Row:
    update_record(Watch, watch_id, device_id, changes)
    return get_watch(watch_id, device_id)


def delete_watch(watch_id: UUID, device_id: UUID) -> None:
    delete_record(Watch, watch_id, device_id, "watch")


def expire_watches() -> None:
    cutoff = func.now() - WATCH_LIFETIME
    is_recently_observed = select_history(HISTORY.id, HISTORY.observed_at > cutoff).exists()
    execute(
        update(Watch)
        .where(~Watch.is_expired, Watch.created_at <= cutoff, ~is_recently_observed)
        .values(is_expired=True)
    )
