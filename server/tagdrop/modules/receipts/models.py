from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, UniqueConstraint, false, func, text
from sqlalchemy.orm import Mapped, mapped_column

from tagdrop.shared.database import Base


class ReceiptLineStatus(StrEnum):
    TRACKING = "tracking"
    DROPPED = "dropped"
    EXPIRED = "expired"
    CLAIMED = "claimed"


class Receipt(Base):
    __tablename__ = "receipts"
    __table_args__ = (
        # A device's list.
        Index(None, "device_id"),
        # The daily job's open claim windows.
        Index(None, "claimable_until"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"))
    warehouse_id: Mapped[UUID] = mapped_column(ForeignKey("warehouses.id"))
    purchase_date: Mapped[date]
    # The last claimable date in the warehouse's time zone.
    claimable_until: Mapped[date]
    has_subtotal_mismatch: Mapped[bool] = mapped_column(server_default=false())
    is_reminder_sent: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class ReceiptPhoto(Base):
    __tablename__ = "receipt_photos"
    # The deletion of a photo.
    __table_args__ = (Index(None, "photo_id"),)

    receipt_id: Mapped[UUID] = mapped_column(
        ForeignKey("receipts.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    photo_id: Mapped[UUID] = mapped_column(ForeignKey("photos.id"))


class ReceiptLine(Base):
    """The lowest price, the refund and the status are derived from visible observations."""

    __tablename__ = "receipt_lines"
    __table_args__ = (
        CheckConstraint("paid_price >= 0", name="paid_price"),
        CheckConstraint("quantity > 0", name="quantity"),
        CheckConstraint("claimed_price < paid_price", name="claimed_price"),
        # Also serves a receipt's lines.
        UniqueConstraint("receipt_id", "position"),
        # The lines of an observation.
        Index(None, "item_number"),
        # The limit on a device's lines, and its deletion.
        Index(None, "device_id"),
        # The devices that marked an item as sold by weight.
        Index(
            "ix_receipt_lines_sold_by_weight",
            "item_number",
            "device_id",
            postgresql_where=text("is_sold_by_weight"),
        ),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    receipt_id: Mapped[UUID] = mapped_column(ForeignKey("receipts.id", ondelete="CASCADE"))
    # A copy of the receipt's, so that one index tells which devices marked an item.
    device_id: Mapped[UUID] = mapped_column(ForeignKey("devices.id", ondelete="CASCADE"))
    position: Mapped[int]
    item_number: Mapped[str]
    description: Mapped[str]
    # Per unit, net of instant savings.
    paid_price: Mapped[Decimal]
    quantity: Mapped[int] = mapped_column(server_default="1")
    is_sold_by_weight: Mapped[bool] = mapped_column(server_default=false())
    claimed_price: Mapped[Decimal | None]


class AlertedPrice(Base):
    """A low that a line has been alerted to. Unlike the alert, the shopper cannot delete it."""

    __tablename__ = "alerted_prices"

    line_id: Mapped[UUID] = mapped_column(
        ForeignKey("receipt_lines.id", ondelete="CASCADE"), primary_key=True
    )
    price: Mapped[Decimal] = mapped_column(primary_key=True)
    # The deal that showed the price, or null if a receipt did.
    deal_id: Mapped[UUID | None]
