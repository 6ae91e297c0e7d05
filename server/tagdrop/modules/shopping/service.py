from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam, case, insert, select

from tagdrop.modules.deals.models import Deal, DealStatus
from tagdrop.modules.deals.queries import build_shelf_status, has_status
from tagdrop.modules.deals.service import clamp_capture_time
from tagdrop.modules.devices.records import count_records, delete_record, has_record, update_record
from tagdrop.modules.devices.service import lock_device
from tagdrop.modules.media.storage import THUMBNAIL_SUFFIX, build_url_expression
from tagdrop.modules.shopping.models import ShoppingItem
from tagdrop.modules.shopping.schemas import ShoppingDealSchema, ShoppingItemSchema
from tagdrop.shared.database import Row, execute, fetch_row, fetch_rows
from tagdrop.shared.errors import NotFoundError, RecordLimitError
from tagdrop.shared.limits import MAX_SHOPPING_ITEMS_PER_DEVICE
from tagdrop.shared.serialization import build_json_object, select_fields

DEAL_OBJECT = build_json_object(
    select_fields(
        ShoppingDealSchema,
        Deal,
        thumbnail_url=build_url_expression(Deal.photo_id, THUMBNAIL_SUFFIX),
        status=build_shelf_status(),
    )
)
SELECT_ITEMS = (
    select(
        *select_fields(
            ShoppingItemSchema,
            ShoppingItem,
            deal=case((~has_status(DealStatus.HIDDEN), DEAL_OBJECT)),
        )
    )
    .outerjoin_from(ShoppingItem, Deal)
    .where(ShoppingItem.device_id == bindparam("device_id"))
    .order_by(ShoppingItem.added_at, ShoppingItem.id)
)
SELECT_ITEM = SELECT_ITEMS.where(ShoppingItem.id == bindparam("item_id"))


def list_items(device_id: UUID) -> list[Row]:
    return fetch_rows(SELECT_ITEMS, {"device_id": device_id})


def get_item(item_id: UUID, device_id: UUID) -> Row:
    item = fetch_row(SELECT_ITEM, {"item_id": item_id, "device_id": device_id})
    if item is None:
        raise NotFoundError("shopping_item")
    return item


def create_item(device_id: UUID, values: dict[str, Any]) -> tuple[Row, bool]:
    """Return the new item and True, or the device's item with the same id and False."""
    item_id = values.get("id") or uuid4()
    lock_device(device_id)
    if has_record(ShoppingItem, item_id, device_id):
        return get_item(item_id, device_id), False
    if count_records(ShoppingItem, device_id) >= MAX_SHOPPING_ITEMS_PER_DEVICE:
        raise RecordLimitError("Your shopping list is full. Remove some items to add more.")

    execute(
        insert(ShoppingItem).values(
            id=item_id,
            device_id=device_id,
            title=values["title"],
            checked=values.get("checked", False),
            added_at=clamp_capture_time(values.get("added_at")),
            # An item queued offline can name a post that was never published. It keeps its title.
            deal_id=select(Deal.id).where(Deal.id == values.get("deal_id")).scalar_subquery(),
        )
    )
    return get_item(item_id, device_id), True


def update_item(item_id: UUID, device_id: UUID, changes: dict[str, Any]) -> Row:
    update_record(ShoppingItem, item_id, device_id, changes)
    return get_item(item_id, device_id)


def delete_item(item_id: UUID, device_id: UUID) -> None:
    delete_record(ShoppingItem, item_id, device_id, "shopping_item")
