"""A shopper's sighting of a clearance price: a post, or a confirmation of an existing deal."""

from datetime import datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import Executable, bindparam, select

from tagdrop.modules.deals import service as deals
from tagdrop.modules.deals.models import DealStatus
from tagdrop.modules.media.models import PhotoPurpose
from tagdrop.modules.media.service import attach_photo, validate_photo
from tagdrop.modules.observations.items import INFERRED_WAS_PRICE
from tagdrop.modules.observations.service import INSERT_DEAL_OBSERVATION
from tagdrop.modules.warehouses.models import Warehouse
from tagdrop.modules.warehouses.service import UNKNOWN_WAREHOUSE_MESSAGE, get_time_zone
from tagdrop.shared.database import Row, execute, fetch_rows
from tagdrop.shared.errors import InvalidFieldsError
from tagdrop.shared.jobs import PROCESS_OBSERVATIONS_TASK, enqueue_after_commit

SELECT_POST_CONTEXT = select(
    deals.DUPLICATE_ID.label("duplicate_id"),
    INFERRED_WAS_PRICE.label("was_price"),
).where(Warehouse.id == bindparam("warehouse_id"))
# Each of these records the sighting and returns the deal, in one round trip.
RECORD_SIGHTING = deals.SELECT_DEAL.add_cte(INSERT_DEAL_OBSERVATION)
RECORD_FIRST_SIGHTING = RECORD_SIGHTING.add_cte(deals.ANNOUNCE_LISTED_DEAL)


def publish_deal(device_id: UUID, post: dict[str, Any]) -> tuple[Row, bool]:
    """Return the new deal and True, or the deal that `post` duplicates and False."""
    captured_at = deals.clamp_capture_time(post.get("captured_at"))
    tag = {name: post[name] for name in ("warehouse_id", "item_number", "price")}

    deals.lock_item(post["warehouse_id"], post["item_number"])
    context = execute(SELECT_POST_CONTEXT, {**tag, "captured_at": captured_at}).first()
    if context is None:
        raise InvalidFieldsError({"warehouseId": [UNKNOWN_WAREHOUSE_MESSAGE]})
    if context.duplicate_id:
        validate_photo(device_id, post["photo_url"], PhotoPurpose.DEAL, "photoUrl")
        deals.extend_deal(context.duplicate_id, captured_at)
        return record_sighting(RECORD_SIGHTING, context.duplicate_id, device_id, captured_at), False
    deal_id = create_deal(device_id, post, captured_at, context.was_price)
    return record_sighting(RECORD_FIRST_SIGHTING, deal_id, device_id, captured_at), True


def record_sighting(
    statement: Executable, deal_id: UUID, device_id: UUID, captured_at: datetime
) -> Row:
    parameters = {"deal_id": deal_id, "device_id": device_id, "captured_at": captured_at}
    (deal,) = fetch_rows(statement, parameters)
    enqueue_after_commit(PROCESS_OBSERVATIONS_TASK)
    return deal


def create_deal(
    device_id: UUID, post: dict[str, Any], captured_at: datetime, inferred_was_price: Decimal | None
) -> UUID:
    photo = attach_photo(device_id, post["photo_url"], PhotoPurpose.DEAL, "photoUrl")
    values = {name: post[name] for name in post.keys() - {"photo_url", "captured_at"}}
    if values.get("was_price") is None:
        values["was_price"] = inferred_was_price
    values.update(photo_id=photo.id, blur_hash=photo.blur_hash, posted_by=device_id)
    return deals.insert_deal(values, captured_at)


def confirm_deal(deal_id: UUID, device_id: UUID, captured_at: datetime | None) -> None:
    """Record that the deal is still on the shelf. A sold-out deal needs a new post instead."""
    deal = deals.lock_visible_deal(deal_id)
    if deal.status != DealStatus.ACTIVE:
        return
    captured_at = deals.clamp_capture_time(captured_at)
    captured_on = captured_at.astimezone(get_time_zone(deal.warehouse_id)).date()
    if not deals.record_confirmation(deal_id, device_id, captured_on):
        return

    deals.extend_deal(deal_id, captured_at)
    record_sighting(RECORD_SIGHTING, deal_id, device_id, captured_at)
