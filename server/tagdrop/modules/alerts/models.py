from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, ForeignKey, Identity, Index, false, func, text
from sqlalchemy.orm import Mapped, mapped_column

from tagdrop.shared.database import Base


class AlertType(StrEnum):
    NEW_DEAL = "new_deal"
    MARKDOWN = "markdown"
    CLEARANCE = "clearance"
    PRICE_DROP = "price_drop"
    CLAIM_REMINDER = "claim_reminder"


class AlertRefType(StrEnum):
    DEAL = "deal"
    RECEIPT = "receipt"
    WATCH = "watch"


class Alert(Base):
    __tablename__ = "alerts"
    __table_args__ = (
        # A repeated evaluation inserts nothing.
        Index(None, "event_key", "device_id", unique=True),
        # The inbox and its unread count.
        Index("ix_alerts_inbox", "device_id", "created_at", "id"),
        Index("ix_alerts_unread", "device_id", postgresql_where=text("NOT read")),
        # The devices that a watch or a receipt has already alerted to a deal.
        Index(None, "deal_id", "device_id", postgresql_where=text("type <> 'new_deal'")),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"))
    type: Mapped[AlertType]
    # The record that the alert opens. The alert outlives it, so there is no foreign key.
    ref_id: Mapped[UUID]
    ref_type: Mapped[AlertRefType]
    title: Mapped[str]
    body: Mapped[str]
    # The deal whose price caused the alert, if any.
    deal_id: Mapped[UUID | None]
    event_key: Mapped[str]
    read: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class PendingPush(Base):
    """An alert that the push gateway has yet to receive. It is inserted with the alert."""

    __tablename__ = "pending_pushes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    # Delivery skips a deleted alert, so a foreign key would only slow down the insert.
    alert_id: Mapped[UUID]


class PendingFeedChange(Base):
    """A deal that entered, left or changed in the feed.

    A trigger on `deals` inserts these rows, so an operator's SQL reaches open feeds too.
    """

    __tablename__ = "pending_feed_changes"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    warehouse_id: Mapped[UUID]
    deal_id: Mapped[UUID]
