from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from tagdrop.shared.database import Base


class PhotoPurpose(StrEnum):
    DEAL = "deal"
    RECEIPT = "receipt"


class Photo(Base):
    __tablename__ = "photos"
    # Serves the limit on unused photos and the deletion of a device.
    __table_args__ = (Index(None, "device_id", "purpose"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id", ondelete="SET NULL"))
    # Null until a deal or a receipt uses the photo. It never changes afterwards.
    purpose: Mapped[PhotoPurpose | None]
    blur_hash: Mapped[str]
    # The upload's key is deleted with the photo, so that a retry stores the photo again.
    idempotency_key: Mapped[UUID | None]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
