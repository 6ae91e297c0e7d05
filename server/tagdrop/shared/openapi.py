"""The OpenAPI document, from which the app's API client is generated."""

from http import HTTPStatus
from typing import Any

from apispec.ext.marshmallow import MarshmallowPlugin
from apispec.ext.marshmallow.openapi import OpenAPIConverter
from flask import Flask
from flask_smorest import Api
from marshmallow import fields

from tagdrop.shared.authentication import DEVICE_ID_HEADER
from tagdrop.shared.blueprint import IDEMPOTENCY_KEY_HEADER, IDEMPOTENCY_KEY_PARAMETER
from tagdrop.shared.errors import PROBLEM_CONTENT_TYPE
from tagdrop.shared.fields import Money
from tagdrop.shared.schemas import ProblemSchema


class NamedEnumConverter(OpenAPIConverter):
    """Documents each enum as a component, so that the generated client has a type for it."""

    def field2property(self, field: fields.Field[Any]) -> dict[str, Any]:
        if not isinstance(field, fields.Enum):
            return super().field2property(field)
        name = field.enum.__name__
        if name not in self.spec.components.schemas:
            values = [member.value for member in field.enum]
            self.spec.components.schema(name, {"type": "string", "enum": values})
        reference = {"$ref": f"#/components/schemas/{name}"}
        return {"anyOf": [reference, {"type": "null"}]} if field.allow_none else reference


class NamedEnumPlugin(MarshmallowPlugin):
    Converter = NamedEnumConverter


class ProblemApi(Api):
    ERROR_SCHEMA = ProblemSchema  # type: ignore[assignment]


def create_api(app: Flask) -> Api:
    api = ProblemApi(  # type: ignore[no-untyped-call]
        app,
        spec_kwargs={
            "title": "Tagdrop API",
            "version": "1",
            "openapi_version": "3.1.0",
            "marshmallow_plugin": NamedEnumPlugin(),
            "security": [{"deviceId": []}],
        },
    )
    api.register_field(Money, "string", None)  # type: ignore[no-untyped-call]

    components = api.spec.components
    components.security_scheme(
        "deviceId", {"type": "apiKey", "in": "header", "name": DEVICE_ID_HEADER}
    )
    components.parameter(
        IDEMPOTENCY_KEY_PARAMETER,
        "header",
        {
            "name": IDEMPOTENCY_KEY_HEADER,
            "description": "A repeated request with this key returns the first response.",
            "schema": {"type": "string", "format": "uuid"},
        },
    )
    for name, description in [
        (api.DEFAULT_ERROR_RESPONSE_NAME, "Error"),
        (HTTPStatus(422).name, "Invalid input"),
    ]:
        content = {PROBLEM_CONTENT_TYPE: {"schema": ProblemSchema}}
        components.response(name, {"description": description, "content": content}, lazy=True)
    return api
