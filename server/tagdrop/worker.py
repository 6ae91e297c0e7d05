"""Entry point of `celery -A tagdrop.worker worker` and `celery -A tagdrop.worker beat`."""

from celery import Celery
from celery.schedules import crontab

from tagdrop import create_app
from tagdrop.shared.jobs import PROCESS_OBSERVATIONS_TASK

flask_app = create_app()
app: Celery = flask_app.extensions["celery"]

app.conf.imports = [
    "tagdrop.modules.devices.tasks",
    "tagdrop.modules.media.tasks",
    "tagdrop.modules.deals.tasks",
    "tagdrop.modules.alerts.tasks",
    "tagdrop.modules.watches.tasks",
    "tagdrop.modules.receipts.tasks",
]

# Every task finds its work in PostgreSQL, so the next run makes up for a lost or failed one.
app.conf.beat_schedule = {
    "process-observations": {"task": PROCESS_OBSERVATIONS_TASK, "schedule": 15},
    # 17:00 UTC is during the day in every time zone of the United States.
    "track-receipts": {"task": "receipts.track", "schedule": crontab(0, 17)},
    "expire-watches": {"task": "watches.expire", "schedule": crontab(30, 9)},
    "delete-old-alerts": {"task": "alerts.delete_old", "schedule": crontab(40, 9)},
    "expire-deals": {"task": "deals.expire", "schedule": 60},
    "notify-operator": {"task": "deals.notify_operator", "schedule": 60},
    "delete-unused-photos": {"task": "media.delete_unused", "schedule": crontab(10, 9)},
    "delete-old-idempotency-keys": {"task": "devices.delete_old_keys", "schedule": crontab(20, 9)},
}
