"""Turns pending observations and new deals into alerts, and delivers what is queued.

Any number of workers can run this at once. All state is in PostgreSQL, so a run that dies leaves
its work to the next one.
"""

from sqlalchemy import select, update

from tagdrop.modules.alerts.delivery import deliver_alerts, deliver_feed_changes
from tagdrop.modules.alerts.new_deals import announce_deals
from tagdrop.modules.observations.models import PriceObservation
from tagdrop.modules.receipts.tracking import track_observed_items
from tagdrop.modules.watches.triggers import trigger_watches
from tagdrop.shared.database import build_literal, execute
from tagdrop.shared.transactions import run_transaction

BATCH_SIZE = 200

PENDING_OBSERVATIONS = (
    select(PriceObservation.id)
    .where(PriceObservation.is_pending)
    .order_by(PriceObservation.id)
    .limit(build_literal(BATCH_SIZE))
    .with_for_update(skip_locked=True)
    .cte("pending_observations")
)
DEQUEUE_OBSERVATIONS = (
    update(PriceObservation)
    .where(PriceObservation.id == PENDING_OBSERVATIONS.c.id)
    .values(is_pending=False)
    .returning(PriceObservation.id)
)


def process_observations() -> None:
    """Work through the queues in batches, until all of them are empty."""
    steps = (deliver_feed_changes, create_alerts, deliver_alerts)
    while sum(run_transaction(step) for step in steps):
        pass


def create_alerts() -> int:
    """Insert the alerts of one batch, and return its number of observations and new deals."""
    observation_ids = execute(DEQUEUE_OBSERVATIONS).scalars().all()
    if observation_ids:
        track_observed_items(observation_ids)
        trigger_watches(observation_ids)
    return len(observation_ids) + announce_deals()
