"""Rate limits, per device and, more generously, per IP address, which many shoppers can share."""

import time
from collections.abc import Callable
from ipaddress import IPv6Address, ip_address, ip_network
from typing import Any, NamedTuple

from flask import Flask, Response, current_app, request
from flask_limiter import ApplicationLimit, Limiter, RateLimitExceeded

from tagdrop.shared.authentication import get_optional_device_id, hash_device_id
from tagdrop.shared.errors import ApiError, handle_api_error
from tagdrop.shared.settings import REDIS_SOCKET_OPTIONS

View = Callable[..., Any]


class RateLimit(NamedTuple):
    scope: str
    per_device: str
    per_address: str


REQUEST_LIMIT = RateLimit("requests", per_device="600/minute", per_address="12000/minute")
UPLOAD_LIMIT = RateLimit("uploads", per_device="200/hour", per_address="2000/hour")
POST_LIMIT = RateLimit("posts", per_device="120/hour", per_address="1200/hour")
RECEIPT_LIMIT = RateLimit("receipts", per_device="60/hour", per_address="600/hour")
CONFIRMATION_LIMIT = RateLimit("confirmations", per_device="60/hour", per_address="600/hour")
VOTE_LIMIT = RateLimit("votes", per_device="20/hour", per_address="100/hour")


def get_address_key() -> str:
    """Return the client's address. X-Forwarded-For counts only when a trusted proxy sent it."""
    trusted_networks = current_app.config["TRUSTED_PROXIES"]
    forwarded_addresses = request.headers.get("X-Forwarded-For", "").split(",")
    key = "unknown"
    for hop in [request.remote_addr or "", *reversed(forwarded_addresses)]:
        try:
            address = ip_address(hop.strip())
        except ValueError:
            break
        if isinstance(address, IPv6Address):
            address = address.ipv4_mapped or address
        # An IPv6 subscriber controls a whole /64 network.
        key = str(ip_network((address, 64), strict=False) if address.version == 6 else address)
        if not any(address in network for network in trusted_networks):
            break
    return key


def get_device_key() -> str:
    device_id = get_optional_device_id()
    return hash_device_id(device_id) if device_id else ""


def has_route_limit() -> bool:
    """Return whether the view has its own limit, which is stricter than `REQUEST_LIMIT`."""
    return hasattr(current_app.view_functions.get(request.endpoint or ""), "rate_limit")


limiter = Limiter(
    get_address_key,
    application_limits=[
        ApplicationLimit(
            REQUEST_LIMIT.per_device,
            key_function=get_device_key,
            exempt_when=lambda: get_optional_device_id() is None or has_route_limit(),
        ),
        ApplicationLimit(
            REQUEST_LIMIT.per_address, key_function=get_address_key, exempt_when=has_route_limit
        ),
    ],
    storage_options=REDIS_SOCKET_OPTIONS,
    # While Redis is down, each process enforces the limits from its own counters.
    in_memory_fallback_enabled=True,
    swallow_errors=True,
)


def handle_breach(error: RateLimitExceeded) -> Response:
    response = handle_api_error(ApiError(429, "rate_limited", f"The limit is {error.description}."))
    if limit := limiter.current_limit:
        response.headers["Retry-After"] = str(max(1, limit.reset_at - int(time.time())))
    return response


def init_rate_limits(app: Flask) -> None:
    app.config["RATELIMIT_STORAGE_URI"] = app.config["REDIS_URL"]
    app.config["RATELIMIT_KEY_PREFIX"] = app.config["REDIS_KEY_PREFIX"]
    limiter.init_app(app)
    app.register_error_handler(RateLimitExceeded, handle_breach)


def limit_rate(limit: RateLimit) -> Callable[[View], View]:
    """Apply `limit` to a view. Views with the same `limit` share its counters."""
    limit_device = limiter.shared_limit(limit.per_device, limit.scope, key_func=get_device_key)
    limit_address = limiter.shared_limit(limit.per_address, limit.scope)

    def decorate(view: View) -> View:
        vars(view)["rate_limit"] = limit
        # The inner limit is checked first, so a refused device does not use up its address's limit.
        return limit_address(limit_device(view))

    return decorate
