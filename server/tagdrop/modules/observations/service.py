from typing import Any

from sqlalchemy import ColumnElement, Date, bindparam, cast, exists, func, insert, select
from sqlalchemy.orm import aliased

from tagdrop.modules.deals.models import Deal, DealStatus
from tagdrop.modules.deals.queries import DEVICE_ID, has_status
from tagdrop.modules.observations.models import ObservationSource, PriceObservation
from tagdrop.modules.warehouses.models import Warehouse
from tagdrop.shared.database import build_literal

OBSERVED_AT = bindparam("captured_at", type_=PriceObservation.observed_at.type)
SELECT_DEAL_OBSERVATION = (
    select(
        cast(build_literal(ObservationSource.DEAL), PriceObservation.source.type).label("source"),
        Deal.id.label("deal_id"),
        Deal.warehouse_id,
        Deal.item_number,
        Deal.price,
        DEVICE_ID.label("device_id"),
        OBSERVED_AT.label("observed_at"),
        cast(func.timezone(Warehouse.time_zone, OBSERVED_AT), Date).label("observed_on"),
    )
    .join_from(Deal, Warehouse)
    # A price of 0.00 would turn every receipt line of the item into a full refund.
    .where(Deal.id == bindparam("deal_id"), Deal.price > build_literal(0))
)
# Records a device's sighting of a deal. Run it as a CTE, with deal_id, device_id and captured_at.
INSERT_DEAL_OBSERVATION = (
    insert(PriceObservation)
    .from_select(SELECT_DEAL_OBSERVATION.selected_columns.keys(), SELECT_DEAL_OBSERVATION)
    .cte("new_observation")
)


def is_visible(observation: Any = PriceObservation) -> ColumnElement[bool]:
    """Return the condition that `observation` (the model or an alias) has no hidden deal."""
    deal = aliased(Deal)
    return ~exists().where(
        deal.id == observation.deal_id, has_status(DealStatus.HIDDEN, deal)
    ).correlate_except(deal)
