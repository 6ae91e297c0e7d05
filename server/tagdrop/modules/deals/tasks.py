from celery import shared_task

from tagdrop.modules.deals import moderation, service
from tagdrop.shared.database import db
from tagdrop.shared.mail import is_mail_configured


@shared_task(name="deals.expire")
def expire_deals() -> None:
    service.expire_deals()
    db.session.commit()


# Flask-Mail has no timeout of its own, and a stalled SMTP server must not occupy a worker.
@shared_task(name=moderation.NOTIFY_OPERATOR_TASK, soft_time_limit=20)
def notify_operator() -> None:
    while is_mail_configured() and moderation.send_next_notice():
        db.session.commit()
