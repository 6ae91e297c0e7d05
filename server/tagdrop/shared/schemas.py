"""Base schemas. Fields have snake_case names in Python and camelCase names on the wire."""

from typing import Any

from marshmallow import EXCLUDE, Schema, fields


def convert_to_camel_case(name: str) -> str:
    first_word, *other_words = name.split("_")
    return first_word + "".join(word.title() for word in other_words)


class RequestSchema(Schema):
    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or convert_to_camel_case(field_name)
        field_obj.error_messages.update(required="This is required.", null="This is required.")


class ResponseSchema(RequestSchema):
    """Every field is present in a response; `allow_none` marks those that can be null."""

    class Meta:
        # The OpenAPI file then permits new fields, which installed apps must tolerate.
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class PageSchema(ResponseSchema):
    """Base of list responses. A subclass adds `items`."""

    next_cursor = fields.String(allow_none=True)


class ProblemSchema(Schema):
    """RFC 9457 problem details."""

    class Meta:
        unknown = EXCLUDE

    title = fields.String(required=True)
    status = fields.Integer(required=True)
    code = fields.String(required=True)
    detail = fields.String(required=True)
    errors = fields.Dict(keys=fields.String(), values=fields.List(fields.String()))
