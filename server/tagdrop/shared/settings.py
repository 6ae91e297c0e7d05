"""Flask configuration, read from the environment variables that `.env.example` lists."""

import os
from collections.abc import Mapping
from ipaddress import IPv4Network, IPv6Network, ip_network
from pathlib import Path
from typing import Any

from sqlalchemy import make_url

from tagdrop.shared.limits import MAX_JSON_BYTES

DEFAULTS = {
    "DATABASE_URL": "postgresql://localhost/tagdrop",
    "DATABASE_POOL_SIZE": "5",
    "REDIS_URL": "redis://localhost:6379/0",
    "REDIS_KEY_PREFIX": "tagdrop",
    "MEDIA_DIRECTORY": str(Path(__file__).parents[3] / ".data" / "media"),
    "CLAIM_WINDOW_DAYS": "30",
    "RATELIMIT_ENABLED": "true",
    "TRUSTED_PROXIES": "",
    "CORS_ORIGINS": "",
    "OPERATOR_EMAIL": "",
    "MAIL_SERVER": "",
    "MAIL_PORT": "587",
    "MAIL_USE_TLS": "true",
    "MAIL_USERNAME": "",
    "MAIL_PASSWORD": "",
    "MAIL_DEFAULT_SENDER": "",
}

# A request waits at most this long for each Redis operation.
REDIS_SOCKET_OPTIONS: dict[str, Any] = {"socket_timeout": 0.5, "socket_connect_timeout": 0.5}


def load_settings(overrides: Mapping[str, str]) -> dict[str, Any]:
    """Return the configuration. An empty variable takes its default."""
    environment = {**os.environ, **overrides}
    values = {name: environment.get(name, "").strip() or DEFAULTS[name] for name in DEFAULTS}
    return {
        **values,
        "DATABASE_URL": make_url(values["DATABASE_URL"]).set(drivername="postgresql+psycopg"),
        "DATABASE_POOL_SIZE": parse_positive_integer(values, "DATABASE_POOL_SIZE"),
        "MEDIA_DIRECTORY": Path(values["MEDIA_DIRECTORY"]).resolve(),
        "CLAIM_WINDOW_DAYS": parse_positive_integer(values, "CLAIM_WINDOW_DAYS"),
        "RATELIMIT_ENABLED": parse_boolean(values, "RATELIMIT_ENABLED"),
        "TRUSTED_PROXIES": parse_networks(values, "TRUSTED_PROXIES"),
        "CORS_ORIGINS": parse_list(values, "CORS_ORIGINS"),
        "MAIL_PORT": parse_positive_integer(values, "MAIL_PORT"),
        "MAIL_USE_TLS": parse_boolean(values, "MAIL_USE_TLS"),
        "MAIL_DEFAULT_SENDER": values["MAIL_DEFAULT_SENDER"] or values["OPERATOR_EMAIL"],
        "MAX_CONTENT_LENGTH": MAX_JSON_BYTES,
    }


def parse_positive_integer(values: Mapping[str, str], name: str) -> int:
    if not values[name].isdecimal() or int(values[name]) == 0:
        raise ValueError(f"{name} must be a positive integer, got {values[name]!r}")
    return int(values[name])


def parse_boolean(values: Mapping[str, str], name: str) -> bool:
    value = values[name].lower()
    if value not in {"true", "1", "false", "0"}:
        raise ValueError(f"{name} must be true or false, got {values[name]!r}")
    return value in {"true", "1"}


def parse_list(values: Mapping[str, str], name: str) -> list[str]:
    return values[name].replace(",", " ").split()


def parse_networks(values: Mapping[str, str], name: str) -> list[IPv4Network | IPv6Network]:
    try:
        return [ip_network(network) for network in parse_list(values, name)]
    except ValueError as error:
        raise ValueError(f"{name} must list IP addresses or networks: {error}") from None
