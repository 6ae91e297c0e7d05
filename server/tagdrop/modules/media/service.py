from datetime import UTC, datetime, timedelta
from functools import partial
from typing import NamedTuple
from uuid import UUID

from sqlalchemy import (
    ColumnElement,
    Executable,
    bindparam,
    delete,
    func,
    insert,
    select,
    tuple_,
    update,
)

from tagdrop.modules.devices.idempotency import IdempotencyRecord
from tagdrop.modules.devices.service import lock_device
from tagdrop.modules.media import storage
from tagdrop.modules.media.images import encode_photo
from tagdrop.modules.media.models import Photo, PhotoPurpose
from tagdrop.shared.database import Row, execute, fetch_rows, run_after_commit
from tagdrop.shared.errors import InvalidFieldsError, RecordLimitError
from tagdrop.shared.limits import MAX_UNUSED_PHOTOS_PER_DEVICE
from tagdrop.shared.threads import run_in_thread

UNUSED_PHOTO_RETENTION = timedelta(days=7)
# Longer than any upload's transaction, during which its files exist without a visible row.
ORPHAN_FILE_RETENTION = timedelta(days=1)

IS_USABLE = (
    (Photo.id == bindparam("photo_id"))
    & (Photo.device_id == bindparam("owner_id"))
    & (Photo.purpose.is_(None) | (Photo.purpose == bindparam("new_purpose")))
)
SELECT_USABLE_PHOTO = select(Photo.id, Photo.blur_hash).where(IS_USABLE)
ATTACH_PHOTO = (
    update(Photo)
    .where(IS_USABLE)
    .values(purpose=bindparam("new_purpose"))
    .returning(Photo.id, Photo.blur_hash)
)


class AttachedPhoto(NamedTuple):
    id: UUID
    blur_hash: str


def store_photo(device_id: UUID, content: bytes, idempotency_key: UUID | None) -> Row:
    encoded_photo = run_in_thread(encode_photo, content)
    lock_device(device_id)
    count_unused = select(func.count()).where(Photo.device_id == device_id, Photo.purpose.is_(None))
    if execute(count_unused).scalar_one() >= MAX_UNUSED_PHOTOS_PER_DEVICE:
        raise RecordLimitError("You have uploaded too many photos. Try again in a few days.")
    photo_id = execute(
        insert(Photo).returning(Photo.id),
        {
            "device_id": device_id,
            "blur_hash": encoded_photo.blur_hash,
            "idempotency_key": idempotency_key,
        },
    ).scalar_one()
    storage.save_files(photo_id, encoded_photo)
    return {"url": storage.format_photo_url(photo_id), "blurHash": encoded_photo.blur_hash}


def attach_photo(device_id: UUID, url: str, purpose: PhotoPurpose, field: str) -> AttachedPhoto:
    """Reserve the device's photo for `purpose`, which exempts it from cleanup.

    A photo that is unknown, another device's or used for the other purpose is a 422 on `field`.
    """
    return query_usable_photo(ATTACH_PHOTO, device_id, url, purpose, field)


def validate_photo(device_id: UUID, url: str, purpose: PhotoPurpose, field: str) -> None:
    """Raise what `attach_photo` would, without reserving the photo."""
    query_usable_photo(SELECT_USABLE_PHOTO, device_id, url, purpose, field)


def query_usable_photo(
    statement: Executable, device_id: UUID, url: str, purpose: PhotoPurpose, field: str
) -> AttachedPhoto:
    photo_id = storage.parse_photo_url(url)
    parameters = {"photo_id": photo_id, "owner_id": device_id, "new_purpose": purpose}
    row = execute(statement, parameters).first()
    if row is None:
        raise InvalidFieldsError({field: ["Add the photo again."]}, "photo_not_found")
    return AttachedPhoto(row.id, row.blur_hash)


def delete_photos(*conditions: ColumnElement[bool]) -> None:
    """Delete the matching photos with their upload keys, and their files after the commit."""
    deleted = (
        delete(Photo)
        .where(*conditions)
        .returning(Photo.id, Photo.device_id, Photo.idempotency_key)
        .cte("deleted_photos")
    )
    delete_keys = delete(IdempotencyRecord).where(
        tuple_(IdempotencyRecord.device_id, IdempotencyRecord.key).in_(
            select(deleted.c.device_id, deleted.c.idempotency_key)
        )
    )
    photo_ids = execute(select(deleted.c.id).add_cte(delete_keys.cte())).scalars().all()
    run_after_commit(partial(storage.delete_files, photo_ids))


def delete_unused_photos() -> None:
    delete_photos(Photo.purpose.is_(None), Photo.created_at < func.now() - UNUSED_PHOTO_RETENTION)


def delete_orphan_files() -> None:
    """Delete the files that a crash or a rolled-back upload left without a row."""
    for stored_ids in storage.list_stored_ids(datetime.now(UTC) - ORPHAN_FILE_RETENTION):
        rows = fetch_rows(select(Photo.id).where(Photo.id.in_(stored_ids)))
        storage.delete_files(stored_ids - {row["id"] for row in rows})
