from typing import Any
from uuid import UUID

import click
from flask import Response

from tagdrop.modules.devices.writes import idempotent_write
from tagdrop.modules.receipts import queries, service, tracking
from tagdrop.modules.receipts.schemas import (
    ReceiptCreateSchema,
    ReceiptLineSchema,
    ReceiptLineUpdateSchema,
    ReceiptPageSchema,
    ReceiptSchema,
)
from tagdrop.shared.authentication import get_device_id
from tagdrop.shared.blueprint import Blueprint
from tagdrop.shared.pagination import build_single_page
from tagdrop.shared.rate_limits import RECEIPT_LIMIT, limit_rate
from tagdrop.shared.serialization import build_empty_response, build_response
from tagdrop.shared.transactions import run_transaction

blueprint = Blueprint("receipts", __name__)


@blueprint.get("/receipts")
@blueprint.response(200, ReceiptPageSchema)
def list_receipts() -> Response:
    """List the device's receipts with their lines, latest purchase first."""
    return build_response(build_single_page(queries.list_receipts(get_device_id())))


@blueprint.post("/receipts")
@limit_rate(RECEIPT_LIMIT)
@blueprint.arguments(ReceiptCreateSchema)
@blueprint.response(201, ReceiptSchema)
@blueprint.alt_response(200, schema=ReceiptSchema, description="Existing receipt", success=True)
@idempotent_write
def create_receipt(values: dict[str, Any]) -> Response:
    """Save a receipt and start tracking its lines."""
    receipt, is_new = service.create_receipt(get_device_id(), values)
    return build_response(receipt, 201 if is_new else 200)


@blueprint.get("/receipts/<uuid:id>")
@blueprint.response(200, ReceiptSchema)
def get_receipt(id: UUID) -> Response:
    """Return a receipt with each line's lowest price, refund and evidence."""
    return build_response(queries.get_receipt(id, get_device_id()))


@blueprint.delete("/receipts/<uuid:id>")
@blueprint.response(204)
@idempotent_write
def delete_receipt(id: UUID) -> Response:
    """Delete a receipt with its photos and observations. Deleting it again succeeds."""
    service.delete_receipt(id, get_device_id())
    return build_empty_response()


@blueprint.patch("/receipts/<uuid:id>/lines/<uuid:lineId>")
@blueprint.arguments(ReceiptLineUpdateSchema)
@blueprint.response(200, ReceiptLineSchema)
@idempotent_write
def update_receipt_line(values: dict[str, Any], **path: UUID) -> Response:
    """Correct a line, claim its refund at `claimedPrice`, or undo the claim with null."""
    return build_response(service.update_line(path["lineId"], path["id"], get_device_id(), values))


@blueprint.cli.command("track")
def track_receipts() -> None:
    """Run the daily receipt job now."""
    run_transaction(tracking.track_all_receipts)
    click.echo("Evaluated the receipts whose claim window is open.")
