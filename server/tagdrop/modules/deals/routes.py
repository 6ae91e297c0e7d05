from typing import Any
from uuid import UUID

from flask import Response

from tagdrop.modules.deals import feed, moderation, service
from tagdrop.modules.deals.models import VoteKind
from tagdrop.modules.deals.schemas import (
    DealConfirmationSchema,
    DealCreateSchema,
    DealPageSchema,
    DealSchema,
    FeedQuerySchema,
)
from tagdrop.modules.devices.writes import idempotent_write
from tagdrop.modules.observations.deal_detail import get_deal_detail
from tagdrop.modules.observations.schemas import DealDetailSchema
from tagdrop.shared.authentication import get_device_id
from tagdrop.shared.blueprint import Blueprint
from tagdrop.shared.rate_limits import CONFIRMATION_LIMIT, POST_LIMIT, VOTE_LIMIT, limit_rate
from tagdrop.shared.serialization import build_empty_response, build_response
from tagdrop.workflows import publish_deal

blueprint = Blueprint("deals", __name__)


@blueprint.get("/deals")
@blueprint.arguments(FeedQuerySchema, location="query")
@blueprint.response(200, DealPageSchema)
def list_deals(query: dict[str, Any]) -> Response:
    """List a warehouse's active deals, one per item."""
    return build_response(feed.list_deals(get_device_id(), query))


@blueprint.post("/deals")
@limit_rate(POST_LIMIT)
@blueprint.arguments(DealCreateSchema)
@blueprint.response(201, DealSchema)
@blueprint.alt_response(200, schema=DealSchema, description="An existing deal", success=True)
@idempotent_write
def create_deal(post: dict[str, Any]) -> Response:
    """Publish a deal, or confirm the active deal that it duplicates."""
    deal, is_new = publish_deal.publish_deal(get_device_id(), post)
    return build_response(deal, 201 if is_new else 200)


@blueprint.get("/deals/<uuid:id>")
@blueprint.response(200, DealDetailSchema)
def get_deal(id: UUID) -> Response:
    """Return a deal with its price history. A hidden deal is 404 with the code `deal_removed`."""
    return build_response(get_deal_detail(id, get_device_id()))


@blueprint.delete("/deals/<uuid:id>")
@blueprint.response(204)
@idempotent_write
def delete_deal(id: UUID) -> Response:
    """Hide a deal that this device posted."""
    service.remove_own_deal(id, get_device_id())
    return build_empty_response()


@blueprint.post("/deals/<uuid:id>/report")
@limit_rate(VOTE_LIMIT)
@blueprint.response(200, DealSchema)
@idempotent_write
def report_deal(id: UUID) -> Response:
    """Report a deal. Reports from three devices hide it."""
    moderation.cast_vote(id, get_device_id(), VoteKind.REPORT)
    return build_response(service.get_deal(id, get_device_id()))


@blueprint.post("/deals/<uuid:id>/sold-out")
@limit_rate(VOTE_LIMIT)
@blueprint.response(200, DealSchema)
@idempotent_write
def mark_deal_sold_out(id: UUID) -> Response:
    """Vote that a deal has sold out. Votes from three devices end it."""
    moderation.cast_vote(id, get_device_id(), VoteKind.SOLD_OUT)
    return build_response(service.get_deal(id, get_device_id()))


@blueprint.post("/deals/<uuid:id>/confirm")
@limit_rate(CONFIRMATION_LIMIT)
@blueprint.arguments(DealConfirmationSchema, required=False)
@blueprint.response(200, DealSchema)
@idempotent_write
def confirm_deal(confirmation: dict[str, Any], id: UUID) -> Response:
    """Confirm that an active deal is still on the shelf. It counts once per device and day."""
    publish_deal.confirm_deal(id, get_device_id(), confirmation.get("captured_at"))
    return build_response(service.get_deal(id, get_device_id()))
