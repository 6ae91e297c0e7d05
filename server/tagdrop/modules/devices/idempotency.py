"""Idempotency keys: a repeated write returns its first response and changes nothing."""

import hashlib
from collections.abc import Callable
from datetime import datetime, timedelta
from uuid import UUID

import orjson
from flask import Response, request
from sqlalchemy import ForeignKey, SmallInteger, bindparam, delete, func, select, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import Mapped, mapped_column
from werkzeug.datastructures import FileStorage

from tagdrop.modules.devices.service import INSERT_DEVICE, ensure_device
from tagdrop.shared.authentication import parse_uuid
from tagdrop.shared.blueprint import IDEMPOTENCY_KEY_HEADER
from tagdrop.shared.database import Base, execute
from tagdrop.shared.errors import ApiError, InvalidFieldsError

# An outbox entry can be retried weeks after its response was lost.
KEY_RETENTION = timedelta(days=90)


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_keys"

    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
    )
    key: Mapped[UUID] = mapped_column(primary_key=True)
    request_hash: Mapped[bytes]
    # Null only inside the transaction that claimed the key.
    response_status: Mapped[int | None] = mapped_column(SmallInteger)
    response_body: Mapped[bytes | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


IS_REQUESTED_RECORD = (IdempotencyRecord.device_id == bindparam("owner_id")) & (
    IdempotencyRecord.key == bindparam("request_key")
)
CLAIM_KEY = (
    insert(IdempotencyRecord)
    .on_conflict_do_nothing()
    .returning(IdempotencyRecord.key)
    .add_cte(INSERT_DEVICE.cte())
)
SELECT_RECORD = select(IdempotencyRecord).where(IS_REQUESTED_RECORD)
STORE_RESPONSE = update(IdempotencyRecord).where(IS_REQUESTED_RECORD)


def get_idempotency_key() -> UUID | None:
    header = request.headers.get(IDEMPOTENCY_KEY_HEADER)
    key = parse_uuid(header)
    if header is not None and key is None:
        raise InvalidFieldsError({IDEMPOTENCY_KEY_HEADER: ["Not a valid UUID."]})
    return key


def run_once(device_id: UUID, arguments: object, write: Callable[[], Response]) -> Response:
    """Create the device if it is new, and call `write` unless the request's key was used before.

    `arguments` is the request's parsed content, which must be the same in a repeat. The caller
    commits.
    """
    key = get_idempotency_key()
    if key is None:
        ensure_device(device_id)
        return write()

    request_hash = hash_request(arguments)
    record_filter = {"owner_id": device_id, "request_key": key}
    # A concurrent repeat blocks on this insert until the first request commits or rolls back.
    claim = {"device_id": device_id, "key": key, "request_hash": request_hash}
    if execute(CLAIM_KEY, {**claim, "new_device_id": device_id}).first():
        response = write()
        stored = {"response_status": response.status_code, "response_body": response.get_data()}
        execute(STORE_RESPONSE, {**record_filter, **stored})
        return response

    record = execute(SELECT_RECORD, record_filter).one()
    if record.request_hash != request_hash:
        detail = f"This {IDEMPOTENCY_KEY_HEADER} was used for a different request."
        raise ApiError(422, "idempotency_key_reused", detail)
    return Response(record.response_body, record.response_status, content_type="application/json")


def hash_request(arguments: object) -> bytes:
    content = [request.method, request.path, arguments]
    encoded = orjson.dumps(content, default=encode_argument, option=orjson.OPT_SORT_KEYS)
    return hashlib.sha256(encoded).digest()


def encode_argument(value: object) -> str:
    if not isinstance(value, FileStorage):
        return str(value)
    digest = hashlib.sha256(value.read()).hexdigest()
    value.seek(0)
    return digest


def delete_old_keys() -> None:
    execute(
        delete(IdempotencyRecord).where(IdempotencyRecord.created_at < func.now() - KEY_RETENTION)
    )
