from datetime import date, datetime
from decimal import Decimal
from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, exists, insert
from sqlalchemy.orm import aliased

from tagdrop.modules.deals.models import Deal, DealStatus
from tagdrop.modules.deals.queries import has_status
from tagdrop.modules.observations.models import ObservationSource, PriceObservation
from tagdrop.shared.database import execute

INSERT_OBSERVATION = insert(PriceObservation).inline()


def is_visible(observation: Any = PriceObservation) -> ColumnElement[bool]:
    """Return the condition that `observation` (the model or an alias) has no hidden deal."""
    deal = aliased(Deal)
    return ~exists().where(
        deal.id == observation.deal_id, has_status(DealStatus.HIDDEN, deal)
    ).correlate_except(deal)


def record_deal_observation(
    *,
    deal_id: UUID,
    device_id: UUID,
    warehouse_id: UUID,
    item_number: str,
    price: Decimal,
    observed_at: datetime,
    observed_on: date,
) -> None:
    # A price of 0.00 would turn every receipt line of the item into a full refund.
    if price == 0:
        return
    execute(
        INSERT_OBSERVATION,
        {
            "source": ObservationSource.DEAL,
            "deal_id": deal_id,
            "device_id": device_id,
            "warehouse_id": warehouse_id,
            "item_number": item_number,
            "price": price,
            "observed_at": observed_at,
            "observed_on": observed_on,
        },
    )
