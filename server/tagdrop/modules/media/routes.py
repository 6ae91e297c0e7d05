from uuid import UUID

from flask import Response, request, send_file
from werkzeug.datastructures import FileStorage

from tagdrop.modules.deals.queries import is_photo_readable
from tagdrop.modules.devices.idempotency import get_idempotency_key
from tagdrop.modules.devices.writes import idempotent_write
from tagdrop.modules.media import service
from tagdrop.modules.media.schemas import PhotoUploadSchema, UploadedPhotoSchema
from tagdrop.modules.media.storage import PHOTO_SUFFIX, THUMBNAIL_SUFFIX, URL_PREFIX, get_file_path
from tagdrop.shared.authentication import allow_anonymous, get_device_id, get_optional_device_id
from tagdrop.shared.blueprint import Blueprint
from tagdrop.shared.errors import NotFoundError
from tagdrop.shared.limits import MAX_PHOTO_BYTES
from tagdrop.shared.rate_limits import UPLOAD_LIMIT, limit_rate
from tagdrop.shared.serialization import build_response

# A shared cache would keep serving the photo of a hidden deal.
CACHE_CONTROL = "private, max-age=86400"
BINARY_SCHEMA = {"type": "string", "format": "binary"}

blueprint = Blueprint("media", __name__)


@blueprint.before_request
def allow_photo_sized_body() -> None:
    request.max_content_length = MAX_PHOTO_BYTES


@blueprint.post("/media")
@limit_rate(UPLOAD_LIMIT)
@blueprint.arguments(PhotoUploadSchema, location="files")
@blueprint.response(201, UploadedPhotoSchema)
@idempotent_write
def upload_photo(files: dict[str, FileStorage]) -> Response:
    """Store a photo. Only this device can read it until a deal uses it."""
    photo = service.store_photo(get_device_id(), files["file"].read(), get_idempotency_key())
    return build_response(photo, 201)


@blueprint.get(f"{URL_PREFIX}<uuid:id>{PHOTO_SUFFIX}")
@allow_anonymous
@blueprint.response(200, BINARY_SCHEMA, content_type="image/jpeg")
def get_photo(id: UUID) -> Response:
    """Return a photo. One that no visible deal uses needs its uploader's device id."""
    return send_photo(id, PHOTO_SUFFIX)


@blueprint.get(f"{URL_PREFIX}<uuid:id>{THUMBNAIL_SUFFIX}")
@allow_anonymous
@blueprint.response(200, BINARY_SCHEMA, content_type="image/jpeg")
def get_thumbnail(id: UUID) -> Response:
    """Return a photo's thumbnail."""
    return send_photo(id, THUMBNAIL_SUFFIX)


def send_photo(photo_id: UUID, suffix: str) -> Response:
    if not is_photo_readable(photo_id, get_optional_device_id()):
        raise NotFoundError("photo")
    try:
        response = send_file(get_file_path(photo_id, suffix), "image/jpeg")
    except FileNotFoundError:
        raise NotFoundError("photo") from None
    response.headers["Cache-Control"] = CACHE_CONTROL
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
