"""Saving, editing and deleting receipts."""

from datetime import date, timedelta
from typing import Any
from uuid import UUID, uuid4

from flask import current_app
from sqlalchemy import delete, exists, insert, select, update

from tagdrop.modules.devices.records import count_records, delete_record, has_record
from tagdrop.modules.devices.service import lock_device
from tagdrop.modules.media.models import Photo, PhotoPurpose
from tagdrop.modules.media.service import attach_photo, delete_photos
from tagdrop.modules.receipts.models import AlertedPrice, Receipt, ReceiptLine, ReceiptPhoto
from tagdrop.modules.receipts.observations import replace_observations
from tagdrop.modules.receipts.queries import get_line, get_receipt
from tagdrop.modules.receipts.tracking import track_receipt
from tagdrop.modules.warehouses.service import get_time_zone
from tagdrop.shared import clock
from tagdrop.shared.database import Row, execute, fetch_row
from tagdrop.shared.errors import InvalidFieldsError, NotFoundError, RecordLimitError
from tagdrop.shared.jobs import PROCESS_OBSERVATIONS_TASK, enqueue_after_commit
from tagdrop.shared.limits import MAX_RECEIPT_LINES_PER_DEVICE, MAX_RECEIPTS_PER_DEVICE

LINE_DEFAULTS = {"quantity": 1, "is_sold_by_weight": False}
OBSERVED_COLUMNS = {"item_number", "paid_price", "is_sold_by_weight"}


def create_receipt(device_id: UUID, values: dict[str, Any]) -> tuple[Row, bool]:
    """Return the new receipt and True, or the device's receipt with the same id and False."""
    receipt_id = values.get("id") or uuid4()
    lock_device(device_id)
    if has_record(Receipt, receipt_id, device_id):
        return get_receipt(receipt_id, device_id), False
    validate_purchase_date(values["purchase_date"], values["warehouse_id"])
    validate_record_limits(device_id, new_line_count=len(values["lines"]))

    claim_window = timedelta(days=current_app.config["CLAIM_WINDOW_DAYS"])
    execute(
        insert(Receipt).values(
            id=receipt_id,
            device_id=device_id,
            warehouse_id=values["warehouse_id"],
            purchase_date=values["purchase_date"],
            claimable_until=values["purchase_date"] + claim_window,
            has_subtotal_mismatch=values.get("has_subtotal_mismatch", False),
        )
    )
    attach_photos(receipt_id, device_id, values)
    shared_values = {**LINE_DEFAULTS, "receipt_id": receipt_id, "device_id": device_id}
    lines = [
        {**shared_values, "id": uuid4(), "position": position, **line}
        for position, line in enumerate(values["lines"])
    ]
    execute(insert(ReceiptLine).values(lines))
    replace_observations([line["id"] for line in lines])
    track_receipt(receipt_id)
    enqueue_after_commit(PROCESS_OBSERVATIONS_TASK)
    return get_receipt(receipt_id, device_id), True


def validate_purchase_date(purchase_date: date, warehouse_id: UUID) -> None:
    local_date = clock.get_current_time().astimezone(get_time_zone(warehouse_id)).date()
    if purchase_date > local_date:
        raise InvalidFieldsError({"purchaseDate": ["The purchase date can't be in the future."]})


def validate_record_limits(device_id: UUID, new_line_count: int) -> None:
    if (
        count_records(Receipt, device_id) >= MAX_RECEIPTS_PER_DEVICE
        or count_records(ReceiptLine, device_id) + new_line_count > MAX_RECEIPT_LINES_PER_DEVICE
    ):
        raise RecordLimitError("You have too many receipts. Delete some old ones to save more.")


def attach_photos(receipt_id: UUID, device_id: UUID, values: dict[str, Any]) -> None:
    uploads = [("imageUrl", values["image_url"])] if values.get("image_url") else []
    uploads += [("additionalImageUrls", url) for url in values.get("additional_image_urls", [])]
    for position, (field, url) in enumerate(uploads):
        photo = attach_photo(device_id, url, PhotoPurpose.RECEIPT, field)
        row = {"receipt_id": receipt_id, "position": position, "photo_id": photo.id}
        execute(insert(ReceiptPhoto), row)


def update_line(line_id: UUID, receipt_id: UUID, device_id: UUID, values: dict[str, Any]) -> Row:
    lock_device(device_id)
    line = get_stored_line(line_id, receipt_id, device_id)
    changes = {name: value for name, value in values.items() if value != line[name]}
    if not changes:
        return get_line(line_id, receipt_id, device_id)
    validate_claim({**line, **changes}, changes)

    execute(update(ReceiptLine).where(ReceiptLine.id == line_id).values(changes))
    if "item_number" in changes:
        execute(delete(AlertedPrice).where(AlertedPrice.line_id == line_id))
    if OBSERVED_COLUMNS & changes.keys():
        replace_observations([line_id])
    track_receipt(receipt_id)
    enqueue_after_commit(PROCESS_OBSERVATIONS_TASK)
    return get_line(line_id, receipt_id, device_id)


def get_stored_line(line_id: UUID, receipt_id: UUID, device_id: UUID) -> Row:
    line = fetch_row(
        select(ReceiptLine).filter_by(id=line_id, receipt_id=receipt_id, device_id=device_id)
    )
    if line is None:
        raise NotFoundError("receipt_line")
    return line


def validate_claim(line: Row, changes: dict[str, Any]) -> None:
    if line["claimed_price"] is None or line["claimed_price"] < line["paid_price"]:
        return
    if "claimed_price" in changes:
        raise InvalidFieldsError({"claimedPrice": ["This must be less than the price you paid."]})
    raise InvalidFieldsError({"paidPrice": ["This must be more than the price you claimed."]})


def delete_receipt(receipt_id: UUID, device_id: UUID) -> None:
    """Delete the receipt with its observations, and the photos that no other receipt uses."""
    lock_device(device_id)
    delete_record(Receipt, receipt_id, device_id, "receipt")
    delete_photos(
        Photo.device_id == device_id,
        Photo.purpose == PhotoPurpose.RECEIPT,
        ~exists().where(ReceiptPhoto.photo_id == Photo.id),
    )
