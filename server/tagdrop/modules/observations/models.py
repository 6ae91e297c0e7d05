from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text, true
from sqlalchemy.orm import Mapped, mapped_column

from tagdrop.shared.database import Base


class ObservationSource(StrEnum):
    DEAL = "deal"
    RECEIPT = "receipt"


class PriceObservation(Base):
    __tablename__ = "price_observations"
    __table_args__ = (
        CheckConstraint("price > 0", name="positive_price"),
        CheckConstraint("(source = 'deal') = (deal_id IS NOT NULL)", name="source"),
        # An item's history at a warehouse.
        Index("ix_price_observations_item", "warehouse_id", "item_number", "observed_at"),
        # A receipt line's lowest price.
        Index("ix_price_observations_lowest", "warehouse_id", "item_number", "price", "deal_id"),
        # An item's latest regular price at any warehouse.
        Index(
            "ix_price_observations_regular_price",
            "item_number",
            "observed_at",
            postgresql_where=text("mod(price, 1) NOT IN (0.00, 0.97)"),
        ),
        # The queue of the alert task.
        Index("ix_price_observations_pending", "id", postgresql_where=text("is_pending")),
        # Deletions of the referenced rows.
        Index(None, "device_id"),
        Index(None, "deal_id", postgresql_where=text("deal_id IS NOT NULL")),
        Index(None, "receipt_line_id", postgresql_where=text("receipt_line_id IS NOT NULL")),
    )

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    warehouse_id: Mapped[UUID] = mapped_column(ForeignKey("warehouses.id"))
    item_number: Mapped[str]
    price: Mapped[Decimal]
    source: Mapped[ObservationSource]
    # The capture time, or local midnight of the purchase date: an upload can be days late.
    observed_at: Mapped[datetime]
    # The calendar date of observed_at in the warehouse's time zone.
    observed_on: Mapped[date]
    device_id: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id", ondelete="SET NULL"))
    deal_id: Mapped[UUID | None] = mapped_column(ForeignKey("deals.id", ondelete="CASCADE"))
    receipt_line_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("receipt_lines.id", ondelete="CASCADE")
    )
    # Whether the alert task has yet to evaluate this observation.
    is_pending: Mapped[bool] = mapped_column(server_default=true())
