from typing import Any

from flask import Response

from tagdrop.modules.devices import service
from tagdrop.modules.devices.schemas import DeviceUpdateSchema, DeviceUserSchema
from tagdrop.modules.devices.writes import idempotent_write
from tagdrop.shared.authentication import get_device_id
from tagdrop.shared.blueprint import Blueprint
from tagdrop.shared.database import db
from tagdrop.shared.serialization import build_empty_response, build_response
from tagdrop.workflows import delete_device as deletion

blueprint = Blueprint("devices", __name__)


@blueprint.get("/me")
@blueprint.response(200, DeviceUserSchema)
def get_device() -> Response:
    """Return the device's settings, creating the device on its first request."""
    device = service.find_device(get_device_id())
    if device is None:
        service.ensure_device(get_device_id())
        device = service.find_device(get_device_id())
        db.session.commit()
    return build_response(device)


@blueprint.put("/me")
@blueprint.arguments(DeviceUpdateSchema)
@blueprint.response(200, DeviceUserSchema)
@idempotent_write
def update_device(changes: dict[str, Any]) -> Response:
    """Change the settings that the request contains."""
    service.update_device(get_device_id(), changes)
    return build_response(service.find_device(get_device_id()))


@blueprint.delete("/me")
@blueprint.response(204)
def delete_device() -> Response:
    """Delete the device's records and photos, and anonymize its deals. A repeat succeeds."""
    deletion.delete_device(get_device_id())
    db.session.commit()
    return build_empty_response()
