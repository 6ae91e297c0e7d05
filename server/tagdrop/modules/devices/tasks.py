from celery import shared_task

from tagdrop.modules.devices import idempotency
from tagdrop.shared.database import db


@shared_task(name="devices.delete_old_keys")
def delete_old_keys() -> None:
    idempotency.delete_old_keys()
    db.session.commit()
