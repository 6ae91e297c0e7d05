"""Fills an empty database through the API. Reads the JSON of dev/samples/manifest.ts on stdin."""

import csv
import json
import sys
from datetime import UTC, datetime, timedelta
from pathlib import Path
from tempfile import TemporaryDirectory
from zoneinfo import ZoneInfo

from flask import Flask
from sqlalchemy import text

from dev.device_client import DeviceClient, Json
from tagdrop import create_app
from tagdrop.modules.warehouses.importer import import_warehouses
from tagdrop.shared.database import db
from tagdrop.workflows.process_observations import process_observations

# The sample device subscribes before this many deals are posted, which bounds its alerts.
SUBSCRIBED_DEAL_COUNT = 6
UNREAD_ALERT_COUNT = 3
WATCH_AGE = timedelta(days=10)


class SampleLoader:
    def __init__(self, app: Flask, manifest: Json) -> None:
        self.app = app
        self.manifest = manifest
        self.records = manifest["device"]
        self.device = DeviceClient(app, self.records["id"])
        self.contributors = [DeviceClient(app, id_) for id_ in manifest["contributorIds"]]
        self.warehouse_ids: dict[int, str] = {}
        self.home_deal_ids: dict[str, str] = {}

    def load_samples(self) -> None:
        """Replay the events in the order in which they would have happened."""
        self.import_warehouses()
        for receipt in self.manifest["historyReceipts"]:
            self.save_receipt(self.contributors[0], receipt)
        self.process_observations()

        self.update_device(homeWarehouseId=self.warehouse_ids[self.records["homeWarehouseNumber"]])
        self.create_watches()
        for receipt in self.records["receipts"]:
            self.save_receipt(self.device, receipt)

        deals = sorted(self.manifest["deals"], key=lambda deal: -deal["minutesAgo"])
        self.post_deals(deals[:-SUBSCRIBED_DEAL_COUNT])
        numbers = self.records["subscribedWarehouseNumbers"]
        self.update_device(subscribedWarehouseIds=[self.warehouse_ids[n] for n in numbers])
        self.post_deals(deals[-SUBSCRIBED_DEAL_COUNT:])

        self.create_shopping_items()
        self.mark_deal_sold_out()
        self.claim_refund()
        self.backdate_alerts()

    def import_warehouses(self) -> None:
        rows = self.manifest["warehouses"]
        with TemporaryDirectory() as directory, self.app.app_context():
            csv_path = Path(directory) / "warehouses.csv"
            with csv_path.open("w", newline="") as csv_file:
                writer = csv.DictWriter(csv_file, rows[0].keys())
                writer.writeheader()
                writer.writerows(rows)
            import_warehouses(csv_path)
            db.session.commit()
        warehouses = self.device.send_request("GET", "/warehouses")["items"]
        self.warehouse_ids = {warehouse["number"]: warehouse["id"] for warehouse in warehouses}

    def update_device(self, **fields: object) -> None:
        self.device.send_request("PUT", "/me", json=fields)

    def save_receipt(self, device: DeviceClient, receipt: Json) -> None:
        today = datetime.now(ZoneInfo(self.manifest["timeZone"])).date()
        body = {
            "warehouseId": self.warehouse_ids[receipt["warehouseNumber"]],
            "purchaseDate": (today - timedelta(days=receipt["daysAgo"])).isoformat(),
            "lines": receipt["lines"],
        }
        if "photoPath" in receipt:
            body["imageUrl"] = device.upload_photo(Path(receipt["photoPath"]))
        device.send_request("POST", "/receipts", json=body)

    def create_watches(self) -> None:
        for watch in self.records["watches"]:
            warehouse_id = self.warehouse_ids[watch["warehouseNumber"]]
            body = {**watch["fields"], "warehouseId": warehouse_id}
            self.device.send_request("POST", "/watch", json=body)
        # A watch reacts only to prices seen after created_at, and the deals are backdated.
        self.run_sql("UPDATE watches SET created_at = created_at - :age", age=WATCH_AGE)

    def post_deals(self, deals: list[Json]) -> None:
        for index, deal in enumerate(deals):
            item_number = deal["fields"]["itemNumber"]
            is_at_home = deal["warehouseNumber"] == self.records["homeWarehouseNumber"]
            poster = self.contributors[index % len(self.contributors)]
            if is_at_home and item_number == self.records["postedItemNumber"]:
                poster = self.device
            captured_at = datetime.now(UTC) - timedelta(minutes=deal["minutesAgo"])
            body = {
                **deal["fields"],
                "warehouseId": self.warehouse_ids[deal["warehouseNumber"]],
                "photoUrl": poster.upload_photo(Path(deal["photoPath"])),
                "capturedAt": captured_at.isoformat(),
            }
            deal_id = poster.send_request("POST", "/deals", json=body)["id"]
            if is_at_home:
                self.home_deal_ids[item_number] = deal_id
        self.process_observations()

    def create_shopping_items(self) -> None:
        for item in self.records["shoppingItems"]:
            body = {
                "title": item["title"],
                "checked": item.get("checked", False),
                "dealId": self.home_deal_ids.get(item.get("itemNumber")),
            }
            self.device.send_request("POST", "/shopping", json=body)

    def mark_deal_sold_out(self) -> None:
        deal_id = self.home_deal_ids[self.records["soldOutItemNumber"]]
        for contributor in self.contributors:
            contributor.send_request("POST", f"/deals/{deal_id}/sold-out")

    def claim_refund(self) -> None:
        for receipt in self.device.send_request("GET", "/receipts")["items"]:
            for line in receipt["lines"]:
                if line["itemNumber"] == self.records["claimedItemNumber"]:
                    path = f"/receipts/{receipt['id']}/lines/{line['id']}"
                    body = {"claimedPrice": line["lowestSeenPrice"]}
                    self.device.send_request("PATCH", path, json=body)

    def backdate_alerts(self) -> None:
        """Date each alert like the deal that caused it, and leave only the newest unread."""
        self.run_sql(
            "UPDATE alerts SET created_at = deals.last_confirmed_at"
            " FROM deals WHERE deals.id = alerts.deal_id"
        )
        alerts = self.device.send_request("GET", "/alerts")["items"]
        until = alerts[UNREAD_ALERT_COUNT]["createdAt"]
        self.device.send_request("POST", "/alerts/mark-read", json={"until": until})

    def process_observations(self) -> None:
        with self.app.app_context():
            process_observations()

    def run_sql(self, statement: str, **parameters: object) -> None:
        with self.app.app_context():
            db.session.execute(text(statement), parameters)
            db.session.commit()


def load_samples(manifest: Json) -> None:
    loader = SampleLoader(create_app({"RATELIMIT_ENABLED": "false"}), manifest)
    if loader.device.send_request("GET", "/warehouses")["items"]:
        sys.exit("The database already has warehouses, so no sample data was loaded.")
    try:
        loader.load_samples()
    except BaseException:
        # A database with warehouses counts as loaded, so a partial load must not remain.
        loader.run_sql("TRUNCATE warehouses, devices CASCADE")
        raise


if __name__ == "__main__":
    load_samples(json.load(sys.stdin))
