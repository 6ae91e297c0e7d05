from flask_smorest.fields import Upload
from marshmallow import fields

from tagdrop.shared.schemas import RequestSchema, ResponseSchema


class PhotoUploadSchema(RequestSchema):
    file = Upload(required=True)  # type: ignore[no-untyped-call]


class UploadedPhotoSchema(ResponseSchema):
    url = fields.String(metadata={"description": "Relative to the API's address."})
    blur_hash = fields.String()
