from celery import shared_task

from tagdrop.modules.media import service
from tagdrop.shared.database import db


@shared_task(name="media.delete_unused")
def delete_unused_photos() -> None:
    service.delete_unused_photos()
    db.session.commit()
    service.delete_orphan_files()
