from enum import StrEnum

from flask import Response, current_app
from marshmallow import fields
from redis import Redis, RedisError
from sqlalchemy import select

from tagdrop.shared.authentication import allow_anonymous
from tagdrop.shared.blueprint import Blueprint
from tagdrop.shared.database import fetch_rows
from tagdrop.shared.rate_limits import limiter
from tagdrop.shared.schemas import ResponseSchema
from tagdrop.shared.serialization import build_response
from tagdrop.shared.settings import REDIS_SOCKET_OPTIONS

blueprint = Blueprint("health", __name__)
limiter.exempt(blueprint)


class HealthStatus(StrEnum):
    OK = "ok"
    DEGRADED = "degraded"


class HealthSchema(ResponseSchema):
    status = fields.Enum(HealthStatus, by_value=True)
    redis = fields.Enum(HealthStatus, by_value=True)


def check_redis() -> HealthStatus:
    try:
        with Redis.from_url(current_app.config["REDIS_URL"], **REDIS_SOCKET_OPTIONS) as client:
            client.ping()
    except RedisError:
        return HealthStatus.DEGRADED
    return HealthStatus.OK


@blueprint.get("/health")
@allow_anonymous
@blueprint.response(200, HealthSchema)
def get_health() -> Response:
    """Report service health: degraded without Redis, 503 without PostgreSQL."""
    fetch_rows(select(1))
    redis_status = check_redis()
    return build_response({"status": redis_status, "redis": redis_status})
