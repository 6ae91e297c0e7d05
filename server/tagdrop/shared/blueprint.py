from collections.abc import Callable
from typing import Any, NoReturn

import flask_smorest
import orjson
from flask import Request
from marshmallow import Schema, ValidationError, missing
from webargs.flaskparser import FlaskParser

from tagdrop.shared.errors import ApiError, InvalidFieldsError, flatten_messages
from tagdrop.shared.schemas import convert_to_camel_case

View = Callable[..., Any]

IDEMPOTENCY_KEY_HEADER = "Idempotency-Key"
IDEMPOTENCY_KEY_PARAMETER = "IdempotencyKey"


class ArgumentParser(FlaskParser):
    def load_json(self, req: Request, schema: Schema) -> Any:
        body = req.get_data()
        if not body:
            return missing
        try:
            # Unlike the json module, orjson rejects NaN, lone surrogates and deep nesting.
            return orjson.loads(body)
        except orjson.JSONDecodeError as error:
            raise ApiError(400, "invalid_json", f"The body is not valid JSON: {error}") from None

    def handle_error(self, error: ValidationError, *args: Any, **kwargs: Any) -> NoReturn:
        # webargs nests the messages under their location, such as "json" or "query".
        (messages,) = error.messages_dict.values()
        raise InvalidFieldsError(dict(flatten_messages(messages)))


class Blueprint(flask_smorest.Blueprint):
    """Derives each route's `operationId` from the name of its view function."""

    ARGUMENTS_PARSER = ArgumentParser()

    def arguments(self, schema: type[Schema], **options: Any) -> Any:
        # Given a class, webargs would instantiate it for every request.
        return super().arguments(schema(), **options)  # type: ignore[no-untyped-call]

    def route(self, rule: str, **options: Any) -> Callable[[View], Any]:
        register_view = super().route(rule, **options)  # type: ignore[no-untyped-call]

        def decorate(view: View) -> Any:
            operation: dict[str, Any] = {"operationId": convert_to_camel_case(view.__name__)}
            if getattr(view, "allows_anonymous", False):
                operation["security"] = []
            if getattr(view, "is_idempotent", False):
                operation["parameters"] = [IDEMPOTENCY_KEY_PARAMETER]
            return register_view(self.doc(**operation)(view))  # type: ignore[no-untyped-call]

        return decorate
