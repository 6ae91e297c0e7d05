from celery import shared_task

from tagdrop.modules.alerts import service
from tagdrop.shared.database import db
from tagdrop.shared.jobs import PROCESS_OBSERVATIONS_TASK
from tagdrop.workflows import process_observations as workflow


@shared_task(name=PROCESS_OBSERVATIONS_TASK)
def process_observations() -> None:
    workflow.process_observations()


@shared_task(name="alerts.delete_old")
def delete_old_alerts() -> None:
    service.delete_old_alerts()
    db.session.commit()
