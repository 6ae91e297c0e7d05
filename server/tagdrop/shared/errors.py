"""Errors, and their RFC 9457 responses."""

from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

import orjson
from flask import Flask, Response, current_app
from sqlalchemy.exc import IntegrityError, InterfaceError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException

PROBLEM_CONTENT_TYPE = "application/problem+json"

HTTP_ERROR_CODES = {
    400: "bad_request",
    404: "not_found",
    405: "method_not_allowed",
    413: "payload_too_large",
    500: "internal_error",
}


class ApiError(Exception):
    """A refusal with an HTTP `status` and a stable `code` that clients can branch on."""

    def __init__(
        self, status: int, code: str, detail: str, errors: dict[str, list[str]] | None = None
    ) -> None:
        super().__init__(detail)
        self.status = status
        self.code = code
        self.detail = detail
        self.errors = errors


class NotFoundError(ApiError):
    """The record does not exist or belongs to another device. The code is `<record>_not_found`."""

    def __init__(self, record_name: str) -> None:
        super().__init__(404, f"{record_name}_not_found", f"No such {record_name}.")


class InvalidFieldsError(ApiError):
    """`errors` maps wire field names to messages that the app shows to shoppers."""

    def __init__(self, errors: dict[str, list[str]], code: str = "validation_failed") -> None:
        super().__init__(422, code, f"Invalid fields: {', '.join(errors)}.", errors)


class RecordLimitError(ApiError):
    """The device has reached a limit on stored records. The app shows `detail` to the shopper."""

    def __init__(self, detail: str) -> None:
        super().__init__(422, "record_limit_reached", detail)


def flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, list[str]]]:
    """Yield marshmallow's nested messages under dotted paths such as `lines.0.paidPrice`."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from flatten_messages(nested_messages, (*path, str(key)))
    else:
        yield ".".join(path), [str(message) for message in messages]


def handle_api_error(error: ApiError) -> Response:
    problem: dict[str, object] = {
        "title": HTTPStatus(error.status).phrase,
        "status": error.status,
        "code": error.code,
        "detail": error.detail,
    }
    if error.errors:
        problem["errors"] = error.errors
    return Response(orjson.dumps(problem), error.status, content_type=PROBLEM_CONTENT_TYPE)


def handle_http_error(error: HTTPException) -> Response:
    status = error.code or 500
    code = HTTP_ERROR_CODES.get(status, "http_error")
    response = handle_api_error(ApiError(status, code, error.description or error.name))
    response.headers.extend(header for header in error.get_headers() if header[0] != "Content-Type")
    return response


def handle_integrity_error(error: IntegrityError) -> Response:
    # PostgreSQL's message quotes the conflicting values, which can include a device id.
    current_app.logger.warning("Write rejected by a constraint: %s", type(error.orig).__name__)
    detail = "The id is already in use, or a referenced record no longer exists."
    return handle_api_error(ApiError(409, "conflict", detail))


def handle_database_failure(error: Exception) -> Response:
    current_app.logger.error("Database unavailable: %s", getattr(error, "orig", error))
    detail = "The database is unavailable. Retry the request."
    response = handle_api_error(ApiError(503, "database_unavailable", detail))
    response.headers["Retry-After"] = "5"
    return response


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, handle_api_error)
    app.register_error_handler(HTTPException, handle_http_error)
    app.register_error_handler(IntegrityError, handle_integrity_error)
    for error_type in (OperationalError, InterfaceError, PoolTimeoutError):
        app.register_error_handler(error_type, handle_database_failure)
