"""Deletes everything that identifies a device. Its deals stay, without a poster."""

from uuid import UUID

from sqlalchemy import delete, select, update

from tagdrop.modules.alerts.models import Alert, PendingPush
from tagdrop.modules.devices.models import Device
from tagdrop.modules.media.models import Photo, PhotoPurpose
from tagdrop.modules.media.service import delete_photos
from tagdrop.modules.receipts.models import Receipt
from tagdrop.shared.database import execute


def delete_device(device_id: UUID) -> None:
    # The lock waits for the device's writes in progress, so that none of their rows is missed.
    execute(select(Device.id).where(Device.id == device_id).with_for_update())

    # Receipts refer to photos, so they go first. Their lines and observations cascade.
    execute(delete(Receipt).where(Receipt.device_id == device_id))
    is_own_photo = Photo.device_id == device_id
    delete_photos(is_own_photo, Photo.purpose.is_distinct_from(PhotoPurpose.DEAL))
    execute(update(Photo).where(is_own_photo).values(idempotency_key=None))

    alert_ids = select(Alert.id).where(Alert.device_id == device_id)
    execute(delete(PendingPush).where(PendingPush.alert_id.in_(alert_ids)))

    # Foreign keys delete the remaining personal rows, and anonymize deals, their photos and their
    # observations.
    execute(delete(Device).where(Device.id == device_id))
