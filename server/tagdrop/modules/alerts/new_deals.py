"""`new_deal` alerts for a warehouse's subscribers."""

from sqlalchemy import ARRAY, Insert, Uuid, any_, bindparam, case, delete, exists, select, tuple_
from sqlalchemy.orm import aliased

from tagdrop.modules.alerts.creation import (
    build_alert_insert,
    format_dollars,
    format_text,
    select_alerts,
)
from tagdrop.modules.alerts.models import Alert, AlertRefType, AlertType
from tagdrop.modules.deals.models import Deal, DealAnnouncement
from tagdrop.modules.devices.models import Subscription
from tagdrop.modules.observations.models import PriceObservation
from tagdrop.modules.warehouses.models import Warehouse
from tagdrop.shared.database import build_literal, execute

BATCH_SIZE = 20
DEAL_IDS = bindparam("deal_ids", type_=ARRAY(Uuid))

# A deal waits for its observations, whose alerts take the place of a subscriber's new_deal alert.
READY_DEAL_IDS = (
    select(DealAnnouncement.deal_id)
    .where(
        ~exists().where(
            PriceObservation.deal_id == DealAnnouncement.deal_id, PriceObservation.is_pending
        )
    )
    .limit(build_literal(BATCH_SIZE))
    .with_for_update(skip_locked=True)
    .cte("ready_deals")
)
DEQUEUE_ANNOUNCEMENTS = (
    delete(DealAnnouncement)
    .where(DealAnnouncement.deal_id == READY_DEAL_IDS.c.deal_id)
    .returning(DealAnnouncement.deal_id)
)


def build_new_deal_insert() -> Insert:
    discount = case((Deal.discount_rank > 0, format_text(", %s%% off", Deal.discount_rank)))
    # Materializing formats the text once per deal instead of once per subscriber.
    deals = (
        select(
            Deal.id,
            Deal.warehouse_id,
            Deal.posted_by,
            format_text("New deal at %s", Warehouse.name).label("title"),
            format_text(
                "%s for %s%s.", Deal.description, format_dollars(Deal.price), discount
            ).label("body"),
        )
        .join(Warehouse, Warehouse.id == Deal.warehouse_id)
        .where(Deal.id == any_(DEAL_IDS), Deal.is_listed)
        .cte("new_deals")
        .prefix_with("MATERIALIZED")
    )
    # NOT IN hashes these few rows once. NOT EXISTS could search each subscriber's inbox.
    earlier_alert = aliased(Alert)
    already_alerted = select(earlier_alert.deal_id, earlier_alert.device_id).where(
        earlier_alert.deal_id == any_(DEAL_IDS),
        earlier_alert.type != build_literal(AlertType.NEW_DEAL),
    )
    return build_alert_insert(
        select_alerts(
            alert_type=AlertType.NEW_DEAL,
            device_id=Subscription.device_id,
            ref_type=AlertRefType.DEAL,
            ref_id=deals.c.id,
            title=deals.c.title,
            body=deals.c.body,
            deal_id=deals.c.id,
            event_id=deals.c.id,
        )
        .join_from(deals, Subscription, Subscription.warehouse_id == deals.c.warehouse_id)
        .where(
            Subscription.device_id.is_distinct_from(deals.c.posted_by),
            tuple_(deals.c.id, Subscription.device_id).not_in(already_alerted),
        )
    )


INSERT_NEW_DEAL_ALERTS = build_new_deal_insert()


def announce_deals() -> int:
    """Alert the subscribers of one batch of new deals, and return the batch's size."""
    deal_ids = execute(DEQUEUE_ANNOUNCEMENTS).scalars().all()
    if deal_ids:
        execute(INSERT_NEW_DEAL_ALERTS, {"deal_ids": deal_ids})
    return len(deal_ids)
