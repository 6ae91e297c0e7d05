"""Requests, factories and jobs for the tests of alerts, watches, receipts and shopping items."""

from datetime import datetime, timedelta
from uuid import uuid4
from zoneinfo import ZoneInfo

from factory import LazyFunction, SelfAttribute, Sequence, SubFactory
from flask import current_app

from tagdrop.modules.alerts.models import Alert, AlertRefType, AlertType
from tagdrop.modules.receipts.tasks import track_receipts
from tagdrop.modules.watches.models import Watch, WatchKind
from tagdrop.workflows.process_observations import process_observations
from tests.support.client import build_key_header
from tests.support.database import run_sql
from tests.support.factories import BaseFactory, WarehouseFactory


class AlertFactory(BaseFactory):
    class Meta:
        model = Alert

    type = AlertType.NEW_DEAL
    ref_id = LazyFunction(uuid4)
    ref_type = AlertRefType.DEAL
    title = "New deal at Seattle"
    body = "Cordless vacuum for $14.97."
    event_key = Sequence(str)


class WatchFactory(BaseFactory):
    class Meta:
        model = Watch

    class Params:
        warehouse = SubFactory(WarehouseFactory)

    warehouse_id = SelfAttribute("warehouse.id")
    item_number = "123456"
    description = "Cordless vacuum"
    kind = WatchKind.MARKDOWN


class RecordingGateway:
    def __init__(self):
        self.pushes = []
        self.feed_changes = []

    def send_alerts(self, pushes):
        self.pushes.extend(pushes)

    def send_feed_changes(self, changes):
        self.feed_changes.extend(changes)


def run_alert_task(app=current_app):
    with app.app_context():
        process_observations()


def run_daily_job(app=current_app):
    with app.app_context():
        track_receipts.run()


def get_local_date(warehouse, days_ago=0):
    return datetime.now(ZoneInfo(warehouse.time_zone)).date() - timedelta(days=days_ago)


def hide_deal(deal_id):
    run_sql("UPDATE deals SET status = 'hidden' WHERE id = :id", id=deal_id)


def subscribe(client, warehouse):
    client.put("/me", json={"subscribedWarehouseIds": [str(warehouse.id)]})


def list_alerts(client, field=None):
    """Return the first page of the inbox, oldest first, or only each alert's `field`."""
    alerts = client.get("/alerts").json["items"][::-1]
    return [alert[field] for alert in alerts] if field else alerts


def post_watch(client, warehouse, **fields):
    body = {
        "warehouseId": str(warehouse.id),
        "itemNumber": "123456",
        "description": "Cordless vacuum",
        "kind": "markdown",
        "lastPrice": "29.99",
        **fields,
    }
    return client.post("/watch", json=body, headers=build_key_header())


def get_only_watch(client):
    (watch,) = client.get("/watch").json["items"]
    return watch


def build_line(**fields):
    return {"itemNumber": "123456", "description": "Batteries", "paidPrice": "20.00", **fields}


def post_receipt(client, warehouse, *lines, days_ago=5, **fields):
    body = {
        "warehouseId": str(warehouse.id),
        "purchaseDate": get_local_date(warehouse, days_ago).isoformat(),
        "lines": list(lines) or [build_line()],
        **fields,
    }
    return client.post("/receipts", json=body, headers=build_key_header())


def get_only_line(client):
    (receipt,) = client.get("/receipts").json["items"]
    (line,) = receipt["lines"]
    return line


def patch_line(client, receipt, **changes):
    """Change the first line of the `receipt` payload."""
    url = f"/receipts/{receipt['id']}/lines/{receipt['lines'][0]['id']}"
    return client.patch(url, json=changes, headers=build_key_header())
