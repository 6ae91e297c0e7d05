from typing import Any
from uuid import UUID

from flask import Response

from tagdrop.modules.alerts import service
from tagdrop.modules.alerts.schemas import (
    AlertPageSchema,
    AlertQuerySchema,
    AlertSchema,
    AlertUpdateSchema,
    MarkAlertsReadSchema,
)
from tagdrop.modules.devices.writes import idempotent_write
from tagdrop.shared.authentication import get_device_id
from tagdrop.shared.blueprint import Blueprint
from tagdrop.shared.serialization import build_empty_response, build_response

blueprint = Blueprint("alerts", __name__)


@blueprint.get("/alerts")
@blueprint.arguments(AlertQuerySchema, location="query")
@blueprint.response(200, AlertPageSchema)
def list_alerts(query: dict[str, Any]) -> Response:
    """List the device's alerts, newest first, with the number that are unread."""
    return build_response(service.list_alerts(get_device_id(), query.get("cursor")))


@blueprint.post("/alerts/mark-read")
@blueprint.arguments(MarkAlertsReadSchema, required=False)
@blueprint.response(204)
@idempotent_write
def mark_alerts_read(options: dict[str, Any]) -> Response:
    """Mark the device's alerts as read."""
    service.mark_alerts_read(get_device_id(), options.get("until"))
    return build_empty_response()


@blueprint.patch("/alerts/<uuid:id>")
@blueprint.arguments(AlertUpdateSchema)
@blueprint.response(200, AlertSchema)
@idempotent_write
def update_alert(changes: dict[str, Any], id: UUID) -> Response:
    """Mark an alert as read or unread."""
    return build_response(service.update_alert(id, get_device_id(), changes))


@blueprint.delete("/alerts/<uuid:id>")
@blueprint.response(204)
@idempotent_write
def delete_alert(id: UUID) -> Response:
    """Delete an alert. Deleting it again succeeds."""
    service.delete_alert(id, get_device_id())
    return build_empty_response()
