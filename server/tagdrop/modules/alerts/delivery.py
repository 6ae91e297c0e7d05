"""Hands queued alerts and feed changes to the push gateway.

A batch leaves its queue only when the caller commits, so a crash repeats it instead of losing it.
"""

from typing import Any

from sqlalchemy import CTE, delete, select

from tagdrop.modules.alerts.gateway import FeedChange, Push, get_push_gateway
from tagdrop.modules.alerts.models import Alert, PendingFeedChange, PendingPush
from tagdrop.modules.alerts.schemas import AlertSchema
from tagdrop.modules.devices.models import Device
from tagdrop.shared.database import build_literal, execute
from tagdrop.shared.serialization import build_json_object, select_fields

BATCH_SIZE = 500


def build_dequeue_cte(queue: Any) -> CTE:
    batch = (
        select(queue.id)
        .order_by(queue.id)
        .limit(build_literal(BATCH_SIZE))
        .with_for_update(skip_locked=True)
        .correlate(None)
    )
    # A queue is usually empty when this is planned. IS TRUE makes PostgreSQL hash the batch instead
    # of choosing a nested loop, which is quadratic once the queue is long.
    return delete(queue).where(queue.id.in_(batch).is_(True)).returning(queue).cte("dequeued")


FEED_CHANGES = build_dequeue_cte(PendingFeedChange)
DEQUEUE_FEED_CHANGES = select(FEED_CHANGES.c.warehouse_id, FEED_CHANGES.c.deal_id).order_by(
    FEED_CHANGES.c.id
)
PUSHES = build_dequeue_cte(PendingPush)
DEQUEUE_PUSHES = (
    select(
        Device.id.label("device_id"),
        Device.push_enabled,
        build_json_object(select_fields(AlertSchema, Alert)).label("alert"),
    )
    .outerjoin_from(PUSHES, Alert, Alert.id == PUSHES.c.alert_id)
    .outerjoin(Device, Device.id == Alert.device_id)
    .order_by(PUSHES.c.id)
)


def deliver_feed_changes() -> int:
    """Deliver one batch, and return its size."""
    rows = execute(DEQUEUE_FEED_CHANGES).all()
    if rows:
        changes = dict.fromkeys(FeedChange(row.warehouse_id, row.deal_id) for row in rows)
        get_push_gateway().send_feed_changes(list(changes))
    return len(rows)


def deliver_alerts() -> int:
    """Deliver one batch, and return its size."""
    rows = execute(DEQUEUE_PUSHES).all()
    # push_enabled is null for an alert that was deleted while it was queued.
    pushes = [Push(row.device_id, row.alert) for row in rows if row.push_enabled]
    if pushes:
        get_push_gateway().send_alerts(pushes)
    return len(rows)
