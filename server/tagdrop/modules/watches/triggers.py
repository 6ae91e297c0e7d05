"""`markdown` and `clearance` alerts.

An observation is compared with those that arrived before it, so the alerts do not depend on how
observations are batched, or on which worker evaluates them.
"""

from collections.abc import Sequence

from sqlalchemy import ARRAY, BigInteger, ColumnElement, Insert, any_, bindparam, case, func

from tagdrop.modules.alerts.creation import (
    build_alert_insert,
    format_dollars,
    format_text,
    select_alerts,
)
from tagdrop.modules.alerts.models import AlertRefType, AlertType
from tagdrop.modules.deals.pricing import build_clearance_condition
from tagdrop.modules.observations.models import PriceObservation
from tagdrop.modules.observations.service import is_visible
from tagdrop.modules.warehouses.models import Warehouse
from tagdrop.modules.watches.models import Watch, WatchKind
from tagdrop.modules.watches.queries import (
    HISTORY,
    IS_SINCE_CREATION,
    has_kind,
    select_history,
    select_lowest_price,
)
from tagdrop.shared.database import build_literal, execute

ARRIVED_EARLIER = HISTORY.id < PriceObservation.id
PREVIOUS_LOW = select_lowest_price(ARRIVED_EARLIER)
IS_CLEARANCE = build_clearance_condition(PriceObservation.price)
# With no price to compare, a clearance price is a markdown by definition.
IS_NEW_LOW = func.coalesce(PriceObservation.price < PREVIOUS_LOW, IS_CLEARANCE)
WAS_ON_CLEARANCE = select_history(
    HISTORY.id, IS_SINCE_CREATION, ARRIVED_EARLIER, build_clearance_condition(HISTORY.price)
).exists()


def build_watch_insert(
    alert_type: AlertType, title_template: str, is_triggered: ColumnElement[bool]
) -> Insert:
    previous_price = case(
        (PriceObservation.price < PREVIOUS_LOW, ", down from " + format_dollars(PREVIOUS_LOW))
    )
    price = format_dollars(PriceObservation.price)
    return build_alert_insert(
        select_alerts(
            alert_type=alert_type,
            device_id=Watch.device_id,
            ref_type=case(
                (PriceObservation.deal_id.is_(None), build_literal(AlertRefType.WATCH)),
                else_=build_literal(AlertRefType.DEAL),
            ),
            ref_id=func.coalesce(PriceObservation.deal_id, Watch.id),
            title=format_text(title_template, Warehouse.name),
            body=format_text("%s is now %s%s.", Watch.description, price, previous_price),
            deal_id=PriceObservation.deal_id,
            event_id=PriceObservation.id,
        )
        .join_from(
            PriceObservation,
            Watch,
            (Watch.warehouse_id == PriceObservation.warehouse_id)
            & (Watch.item_number == PriceObservation.item_number),
        )
        .join(Warehouse, Warehouse.id == Watch.warehouse_id)
        .where(
            PriceObservation.id == any_(bindparam("observation_ids", type_=ARRAY(BigInteger))),
            PriceObservation.observed_at > Watch.created_at,
            is_visible(),
            ~Watch.is_expired,
            is_triggered,
        )
    )


INSERT_MARKDOWN_ALERTS = build_watch_insert(
    AlertType.MARKDOWN, "Marked down at %s", has_kind(WatchKind.MARKDOWN) & IS_NEW_LOW
)
INSERT_CLEARANCE_ALERTS = build_watch_insert(
    AlertType.CLEARANCE,
    "On clearance at %s",
    has_kind(WatchKind.FUTURE_CLEARANCE) & IS_CLEARANCE & ~WAS_ON_CLEARANCE,
)


def trigger_watches(observation_ids: Sequence[int]) -> None:
    execute(INSERT_MARKDOWN_ALERTS, {"observation_ids": observation_ids})
    execute(INSERT_CLEARANCE_ALERTS, {"observation_ids": observation_ids})
