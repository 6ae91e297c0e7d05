"""A device's inbox."""

from datetime import datetime, timedelta
from operator import itemgetter
from typing import Any
from uuid import UUID

from marshmallow import fields
from sqlalchemy import ColumnElement, Select, bindparam, delete, func, select, tuple_, update

from tagdrop.modules.alerts.models import Alert
from tagdrop.modules.alerts.schemas import AlertSchema
from tagdrop.modules.devices.records import delete_record, update_record
from tagdrop.shared.database import Row, build_literal, execute, fetch_row, fetch_rows
from tagdrop.shared.errors import NotFoundError
from tagdrop.shared.pagination import build_page, decode_cursor
from tagdrop.shared.serialization import aggregate_as_json, select_fields

PAGE_SIZE = 20
ALERT_RETENTION = timedelta(days=90)
CURSOR_FIELD = fields.Tuple((fields.AwareDateTime(), fields.UUID()))

IS_OWNED = Alert.device_id == bindparam("device_id")
IS_AFTER_CURSOR = tuple_(Alert.created_at, Alert.id) < tuple_(
    bindparam("last_created_at", type_=Alert.created_at.type),
    bindparam("last_id", type_=Alert.id.type),
)
SELECT_ALERTS = select(*select_fields(AlertSchema, Alert)).where(IS_OWNED)
SELECT_ALERT = SELECT_ALERTS.where(Alert.id == bindparam("alert_id"))


def select_inbox(*conditions: ColumnElement[bool]) -> Select[Any, int]:
    page = (
        SELECT_ALERTS.where(*conditions)
        .order_by(Alert.created_at.desc(), Alert.id.desc())
        .limit(build_literal(PAGE_SIZE + 1))
        .subquery()
    )
    unread_count = select(func.count()).where(IS_OWNED, ~Alert.read).scalar_subquery()
    return select(aggregate_as_json(page).label("alerts"), unread_count.label("unread_count"))


SELECT_FIRST_PAGE = select_inbox()
SELECT_NEXT_PAGE = select_inbox(IS_AFTER_CURSOR)


def list_alerts(device_id: UUID, cursor: str | None) -> Row:
    parameters: dict[str, Any] = {"device_id": device_id}
    if cursor:
        last_created_at, last_id = decode_cursor(cursor, CURSOR_FIELD)
        parameters.update(last_created_at=last_created_at, last_id=last_id)
    (inbox,) = fetch_rows(SELECT_NEXT_PAGE if cursor else SELECT_FIRST_PAGE, parameters)
    page = build_page(inbox["alerts"], PAGE_SIZE, itemgetter("createdAt", "id"))
    return {**page, "unreadCount": inbox["unread_count"]}


def update_alert(alert_id: UUID, device_id: UUID, changes: dict[str, Any]) -> Row:
    update_record(Alert, alert_id, device_id, changes)
    alert = fetch_row(SELECT_ALERT, {"alert_id": alert_id, "device_id": device_id})
    if alert is None:
        raise NotFoundError("alert")
    return alert


def mark_alerts_read(device_id: UUID, until: datetime | None) -> None:
    statement = update(Alert).where(Alert.device_id == device_id, ~Alert.read).values(read=True)
    execute(statement.where(Alert.created_at <= until) if until else statement)


def delete_alert(alert_id: UUID, device_id: UUID) -> None:
    delete_record(Alert, alert_id, device_id, "alert")


def delete_old_alerts() -> None:
    execute(delete(Alert).where(Alert.created_at < func.now() - ALERT_RETENTION))
