"""One record of every kind, created through the API where a route creates it."""

from tagdrop.modules.alerts.models import Alert, AlertRefType, AlertType
from tagdrop.modules.media.storage import parse_photo_url
from tagdrop.shared.database import db
from tests.support.client import post_deal, upload_photo
from tests.support.factories import get_past_time


def create_records(client, warehouse):
    """Return each record's id by the first segment of its routes' paths, and the line's id."""
    warehouse_id = str(warehouse.id)
    client.put("/me", json={"homeWarehouseId": warehouse_id})
    deal = post_deal(client, warehouse).json
    item = {"itemNumber": deal["itemNumber"], "description": "Private note"}
    photo_url = upload_photo(client).json["url"]
    receipt = client.post(
        "/receipts",
        json={
            "warehouseId": warehouse_id,
            "purchaseDate": get_past_time(days=3).date().isoformat(),
            "imageUrl": photo_url,
            "lines": [{**item, "paidPrice": "19.99"}],
        },
    ).json
    watch = client.post("/watch", json={**item, "warehouseId": warehouse_id, "kind": "markdown"})
    shopping_item = client.post("/shopping", json={"title": "Private note", "dealId": deal["id"]})
    alert = Alert(
        device_id=client.device_id,
        type=AlertType.PRICE_DROP,
        ref_id=receipt["id"],
        ref_type=AlertRefType.RECEIPT,
        title="Private note",
        body="Private note",
        event_key="test",
    )
    db.session.add(alert)
    db.session.commit()
    return {
        "alerts": str(alert.id),
        "deals": deal["id"],
        "lineId": receipt["lines"][0]["id"],
        "media": str(parse_photo_url(photo_url)),
        "receipts": receipt["id"],
        "shopping": shopping_item.json["id"],
        "watch": watch.json["id"],
    }


def get_path_parameters(path, record_ids):
    """Return the values that make `path`, an OpenAPI path template, refer to an existing record."""
    values = {
        "id": record_ids.get(path.split("/")[1]),
        "lineId": record_ids["lineId"],
        "itemNumber": "123456",
    }
    return {name: value for name, value in values.items() if f"{{{name}}}" in path}
