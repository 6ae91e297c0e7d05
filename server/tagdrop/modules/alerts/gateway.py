"""The interface through which alerts and feed changes reach devices."""

from collections.abc import Sequence
from typing import NamedTuple, Protocol
from uuid import UUID

from flask import Flask, current_app

from tagdrop.shared.database import Row

EXTENSION_NAME = "push_gateway"


class Push(NamedTuple):
    device_id: UUID
    # An Alert payload, with only JSON types.
    alert: Row


class FeedChange(NamedTuple):
    warehouse_id: UUID
    deal_id: UUID


class PushGateway(Protocol):
    """A method that raises is called again with the same messages, so devices can get repeats."""

    def send_alerts(self, pushes: Sequence[Push]) -> None: ...

    def send_feed_changes(self, changes: Sequence[FeedChange]) -> None: ...


def set_push_gateway(app: Flask, gateway: PushGateway) -> None:
    app.extensions[EXTENSION_NAME] = gateway


def get_push_gateway() -> PushGateway:
    gateway: PushGateway = current_app.extensions[EXTENSION_NAME]
    return gateway
