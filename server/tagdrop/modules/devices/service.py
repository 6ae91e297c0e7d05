from typing import Any
from uuid import UUID

from flask import current_app
from sqlalchemy import Integer, bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert

from tagdrop.modules.devices.models import Device, Subscription
from tagdrop.modules.devices.schemas import DeviceUserSchema
from tagdrop.modules.warehouses.geography import Coordinates
from tagdrop.modules.warehouses.models import Warehouse
from tagdrop.modules.warehouses.service import UNKNOWN_WAREHOUSE_MESSAGE, find_unknown_ids
from tagdrop.shared.database import Row, execute, fetch_row
from tagdrop.shared.errors import InvalidFieldsError
from tagdrop.shared.serialization import select_fields

IS_REQUESTING_DEVICE = Device.id == bindparam("device_id")
SUBSCRIBED_WAREHOUSE_IDS = (
    select(Subscription.warehouse_id)
    .where(Subscription.device_id == Device.id)
    .order_by(Subscription.created_at, Subscription.warehouse_id)
    .scalar_subquery()
)

INSERT_DEVICE = insert(Device).values(id=bindparam("new_device_id")).on_conflict_do_nothing()
LOCK_DEVICE = select(Device.id).where(IS_REQUESTING_DEVICE).with_for_update(key_share=True)
SELECT_DEVICE = select(
    *select_fields(
        DeviceUserSchema,
        Device,
        subscribed_warehouse_ids=func.array(SUBSCRIBED_WAREHOUSE_IDS),
        claim_window_days=bindparam("claim_window_days", type_=Integer),
    )
).where(IS_REQUESTING_DEVICE)
SELECT_HOME_LOCATION = (
    select(Warehouse.lat, Warehouse.lng)
    .join(Device, Device.home_warehouse_id == Warehouse.id)
    .where(IS_REQUESTING_DEVICE)
)


def ensure_device(device_id: UUID) -> None:
    execute(INSERT_DEVICE, {"new_device_id": device_id})


def lock_device(device_id: UUID) -> None:
    """Serialize this device's writes until the transaction ends, such as to enforce a limit."""
    execute(LOCK_DEVICE, {"device_id": device_id})


def find_device(device_id: UUID) -> Row | None:
    claim_window_days = current_app.config["CLAIM_WINDOW_DAYS"]
    return fetch_row(
        SELECT_DEVICE, {"device_id": device_id, "claim_window_days": claim_window_days}
    )


def find_home_location(device_id: UUID) -> Coordinates | None:
    row = fetch_row(SELECT_HOME_LOCATION, {"device_id": device_id})
    return Coordinates(**row) if row else None


def update_device(device_id: UUID, changes: dict[str, Any]) -> None:
    column_values = dict(changes)
    subscribed_ids = column_values.pop("subscribed_warehouse_ids", None)
    validate_warehouses(changes.get("home_warehouse_id"), subscribed_ids or [])

    lock_device(device_id)
    if column_values:
        execute(update(Device).where(Device.id == device_id).values(column_values))
    if subscribed_ids is not None:
        replace_subscriptions(device_id, subscribed_ids)


def validate_warehouses(home_id: UUID | None, subscribed_ids: list[UUID]) -> None:
    unknown_ids = find_unknown_ids([*subscribed_ids, home_id] if home_id else subscribed_ids)
    errors = {}
    if home_id in unknown_ids:
        errors["homeWarehouseId"] = [UNKNOWN_WAREHOUSE_MESSAGE]
    if unknown_ids.intersection(subscribed_ids):
        errors["subscribedWarehouseIds"] = [UNKNOWN_WAREHOUSE_MESSAGE]
    if errors:
        raise InvalidFieldsError(errors)


def replace_subscriptions(device_id: UUID, warehouse_ids: list[UUID]) -> None:
    execute(
        delete(Subscription).where(
            Subscription.device_id == device_id, Subscription.warehouse_id.not_in(warehouse_ids)
        )
    )
    rows = [
        # clock_timestamp advances within a statement, which preserves the list's order.
        {"device_id": device_id, "warehouse_id": id_, "created_at": func.clock_timestamp()}
        for id_ in warehouse_ids
    ]
    if rows:
        execute(insert(Subscription).values(rows).on_conflict_do_nothing())
