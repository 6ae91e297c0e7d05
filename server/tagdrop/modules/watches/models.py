from datetime import datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index, UniqueConstraint, false, func
from sqlalchemy.orm import Mapped, mapped_column

from tagdrop.shared.database import Base


class WatchKind(StrEnum):
    MARKDOWN = "markdown"
    FUTURE_CLEARANCE = "future_clearance"


class WatchStatus(StrEnum):
    WATCHING = "watching"
    TRIGGERED = "triggered"
    EXPIRED = "expired"


class Watch(Base):
    """The last price and the triggered status are derived from visible observations."""

    __tablename__ = "watches"
    __table_args__ = (
        # Also serves the watches of an observation.
        UniqueConstraint("warehouse_id", "item_number", "kind", "device_id"),
        # A device's list.
        Index(None, "device_id"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"))
    warehouse_id: Mapped[UUID] = mapped_column(ForeignKey("warehouses.id"))
    item_number: Mapped[str]
    description: Mapped[str]
    kind: Mapped[WatchKind]
    # The price that the shopper saw when creating the watch, if any.
    initial_price: Mapped[Decimal | None]
    is_expired: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
