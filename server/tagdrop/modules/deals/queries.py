"""SQL expressions about deals that several modules' queries share."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Label, bindparam, case, exists, func, select

from tagdrop.modules.deals.models import Deal, DealStatus
from tagdrop.modules.deals.schemas import DealSchema
from tagdrop.modules.media.models import Photo
from tagdrop.modules.media.storage import THUMBNAIL_SUFFIX, build_url_expression
from tagdrop.shared.database import build_literal, fetch_row
from tagdrop.shared.serialization import select_fields

DEVICE_ID = bindparam("device_id", type_=Deal.posted_by.type)


def has_status(status: DealStatus, deal: Any = Deal) -> ColumnElement[bool]:
    condition: ColumnElement[bool] = deal.status == build_literal(status)
    return condition


def build_shelf_status() -> ColumnElement[str]:
    """Return the status of a deal that is not hidden. A superseded deal counts as sold out."""
    return case(
        (Deal.is_listed, build_literal(DealStatus.ACTIVE)),
        (~Deal.is_listed, build_literal(DealStatus.SOLD_OUT)),
    )


def select_deal_fields(deal: Any = Deal) -> list[Label[Any]]:
    """Return the columns of a Deal payload. The statement needs a `device_id` parameter."""
    return select_fields(
        DealSchema,
        deal,
        discount_pct=func.nullif(deal.discount_rank, build_literal(-1)),
        photo_url=build_url_expression(deal.photo_id),
        thumbnail_url=build_url_expression(deal.photo_id, THUMBNAIL_SUFFIX),
        is_owned_by_device=deal.posted_by.is_not_distinct_from(DEVICE_ID),
    )


SELECT_READABLE_PHOTO = select(Photo.id).where(
    Photo.id == bindparam("photo_id"),
    (Photo.device_id == DEVICE_ID)
    | exists().where(Deal.photo_id == Photo.id, ~has_status(DealStatus.HIDDEN)),
)


def is_photo_readable(photo_id: UUID, device_id: UUID | None) -> bool:
    """Return whether the device uploaded the photo, or a visible deal uses it."""
    parameters = {"photo_id": photo_id, "device_id": device_id}
    return fetch_row(SELECT_READABLE_PHOTO, parameters) is not None
