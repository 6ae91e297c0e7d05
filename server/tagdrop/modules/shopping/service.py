from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import bindparam, case, func, insert, select
from sqlalchemy.orm import aliased

from tagdrop.modules.deals.models import Deal, DealStatus
from tagdrop.modules.deals.queries import build_shelf_status, has_status
from tagdrop.modules.deals.service import clamp_capture_time
from tagdrop.modules.devices.records import count_records, delete_record, has_record, update_record
from tagdrop.modules.devices.service import lock_device
from tagdrop.modules.media.storage import THUMBNAIL_SUFFIX, build_url_expression
from tagdrop.modules.shopping.models import ShoppingItem
from tagdrop.modules.shopping.schemas import ShoppingDealSchema, ShoppingItemSchema
from tagdrop.shared.database import Row, build_literal, execute, fetch_row, fetch_rows
from tagdrop.shared.errors import NotFoundError, RecordLimitError
from tagdrop.shared.limits import MAX_SHOPPING_ITEMS_PER_DEVICE
from tagdrop.shared.serialization import build_json_object, select_fields

ADDED_DEAL = aliased(Deal, name="added_deal")
LISTED_DEAL = aliased(Deal, name="listed_deal")
LISTED_DEAL_ID = (
    select(LISTED_DEAL.id)
    .where(
        LISTED_DEAL.warehouse_id == ADDED_DEAL.warehouse_id,
        LISTED_DEAL.item_number == ADDED_DEAL.item_number,
        LISTED_DEAL.is_listed,
    )
    .limit(build_literal(1))
    .scalar_subquery()
)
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
            deal_id=Deal.id,
            deal=case((~has_status(DealStatus.HIDDEN), DEAL_OBJECT)),
        )
    )
    .outerjoin_from(ShoppingItem, ADDED_DEAL, ADDED_DEAL.id == ShoppingItem.deal_id)
    # An item that was marked down again is still on the shelf, so the row follows its listed deal.
    .outerjoin(Deal, Deal.id == func.coalesce(LISTED_DEAL_ID, ADDED_DEAL.id))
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
