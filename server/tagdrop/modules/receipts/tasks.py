from celery import shared_task

from tagdrop.modules.receipts import tracking
from tagdrop.shared.transactions import run_transaction


@shared_task(name="receipts.track")
def track_receipts() -> None:
    run_transaction(tracking.track_all_receipts)
