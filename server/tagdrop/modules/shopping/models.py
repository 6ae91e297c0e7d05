from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey, Index, false, func
from sqlalchemy.orm import Mapped, mapped_column

from tagdrop.shared.database import Base


class ShoppingItem(Base):
    __tablename__ = "shopping_items"
    # A device's list.
    __table_args__ = (Index(None, "device_id"),)

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"))
    deal_id: Mapped[UUID | None] = mapped_column(ForeignKey("deals.id", ondelete="SET NULL"))
    title: Mapped[str]
    checked: Mapped[bool] = mapped_column(server_default=false())
    added_at: Mapped[datetime] = mapped_column(server_default=func.now())
