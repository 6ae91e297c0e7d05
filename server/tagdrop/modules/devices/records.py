"""Operations on records that belong to one device: models with `id` and `device_id` columns."""

from typing import Any
from uuid import UUID

from sqlalchemy import delete, func, select, update

from tagdrop.shared.database import execute
from tagdrop.shared.errors import NotFoundError


def has_record(model: Any, record_id: UUID, device_id: UUID) -> bool:
    statement = select(model.id).where(model.id == record_id, model.device_id == device_id)
    return execute(statement).first() is not None


def count_records(model: Any, device_id: UUID) -> int:
    statement = select(func.count()).where(model.device_id == device_id)
    record_count: int = execute(statement).scalar_one()
    return record_count


def update_record(model: Any, record_id: UUID, device_id: UUID, changes: dict[str, Any]) -> None:
    """Apply `changes` if the device owns the record."""
    if changes:
        is_owned_record = (model.id == record_id) & (model.device_id == device_id)
        execute(update(model).where(is_owned_record).values(changes))


def delete_record(model: Any, record_id: UUID, device_id: UUID, record_name: str) -> None:
    """Delete the device's record. Another device's record is a 404.

    A record that no longer exists counts as deleted, so that an outbox can repeat the request.
    """
    execute(delete(model).where(model.id == record_id, model.device_id == device_id))
    if execute(select(model.id).where(model.id == record_id)).first():
        raise NotFoundError(record_name)
