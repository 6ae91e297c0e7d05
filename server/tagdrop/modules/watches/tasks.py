from celery import shared_task

from tagdrop.modules.watches import service
from tagdrop.shared.transactions import run_transaction


@shared_task(name="watches.expire")
def expire_watches() -> None:
    run_transaction(service.expire_watches)
