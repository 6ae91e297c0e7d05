from datetime import date, datetime
from decimal import Decimal
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, Computed, ForeignKey, Index, false, func, text, true
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from tagdrop.shared.database import Base

IS_LISTED = text("is_listed")
DESCRIPTION_WORDS = "regexp_replace(description, '[^[:alnum:]]', ' ', 'g')"
# No word of a description or a query contains this character.
WAREHOUSE_LEXEME_PREFIX = "@"


class Category(StrEnum):
    GROCERY = "grocery"
    HOME = "home"
    ELECTRONICS = "electronics"
    APPAREL = "apparel"
    SEASONAL = "seasonal"
    OTHER = "other"


class DealStatus(StrEnum):
    ACTIVE = "active"
    SOLD_OUT = "sold_out"
    HIDDEN = "hidden"


class VoteKind(StrEnum):
    REPORT = "report"
    SOLD_OUT = "sold_out"


class Deal(Base):
    __tablename__ = "deals"
    __table_args__ = (
        CheckConstraint("price >= 0 AND mod(price, 1) IN (0.00, 0.97)", name="clearance_price"),
        CheckConstraint("item_number ~ '^(0|[1-9][0-9]{0,7})$'", name="item_number"),
        # The feed's sort orders.
        Index("ix_deals_newest", "warehouse_id", "posted_at", "id", postgresql_where=IS_LISTED),
        Index("ix_deals_price", "warehouse_id", "price", "id", postgresql_where=IS_LISTED),
        Index(
            "ix_deals_discount", "warehouse_id", "discount_rank", "id", postgresql_where=IS_LISTED
        ),
        # Search.
        Index(
            "ix_deals_words",
            "search_vector",
            postgresql_using="gin",
            postgresql_where=IS_LISTED,
            postgresql_with={"fastupdate": "off"},
        ),
        # An item's deals: duplicates, the current deal and form prefill.
        Index("ix_deals_item", "item_number", "warehouse_id", "last_confirmed_at"),
        # The expiry job.
        Index("ix_deals_expiry", "last_confirmed_at", postgresql_where=text("status = 'active'")),
        # The visibility of observations.
        Index("ix_deals_hidden", "id", postgresql_where=text("status = 'hidden'")),
        # The visibility of photos, and the deletion of a device.
        Index(None, "photo_id"),
        Index(None, "posted_by"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    warehouse_id: Mapped[UUID] = mapped_column(ForeignKey("warehouses.id"))
    item_number: Mapped[str]
    description: Mapped[str]
    price: Mapped[Decimal]
    was_price: Mapped[Decimal | None]
    category: Mapped[Category] = mapped_column(server_default=Category.OTHER)
    has_asterisk: Mapped[bool] = mapped_column(server_default=false())
    photo_id: Mapped[UUID] = mapped_column(ForeignKey("photos.id"))
    # A copy of the photo's immutable BlurHash, which saves the feed a join.
    blur_hash: Mapped[str]
    posted_by: Mapped[UUID | None] = mapped_column(ForeignKey("devices.id", ondelete="SET NULL"))
    posted_at: Mapped[datetime]
    last_confirmed_at: Mapped[datetime]
    status: Mapped[DealStatus] = mapped_column(server_default=DealStatus.ACTIVE)
    is_removed_by_poster: Mapped[bool] = mapped_column(server_default=false())

    # Whether this is the item's non-hidden deal with the latest last_confirmed_at at its warehouse.
    # Triggers maintain it, so it stays right when an operator changes `status` in SQL.
    is_current: Mapped[bool] = mapped_column(server_default=true())
    # Whether the deal appears in the feed, in search and in counts.
    is_listed: Mapped[bool] = mapped_column(
        Computed("is_current AND status = 'active'", persisted=True)
    )
    # The discount percentage, or -1 when it is unknown, which sorts last.
    discount_rank: Mapped[int] = mapped_column(
        Computed(
            "CASE WHEN was_price > price THEN round((was_price - price) * 100 / was_price)"
            " ELSE -1 END",
            persisted=True,
        )
    )
    # The item number and the description's words, both as written and stemmed. A lexeme for the
    # warehouse lets one index scan match both the words and the area.
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR,
        Computed(
            f"strip(to_tsvector('simple', item_number || ' ' || {DESCRIPTION_WORDS})"
            f" || to_tsvector('english', {DESCRIPTION_WORDS}))"
            f" || array_to_tsvector(ARRAY['{WAREHOUSE_LEXEME_PREFIX}' || warehouse_id::text])",
            persisted=True,
        ),
        deferred=True,
    )


class DealVote(Base):
    __tablename__ = "deal_votes"
    # Serves the deletion of a device.
    __table_args__ = (Index(None, "device_id"),)

    deal_id: Mapped[UUID] = mapped_column(
        ForeignKey("deals.id", ondelete="CASCADE"), primary_key=True
    )
    kind: Mapped[VoteKind] = mapped_column(primary_key=True)
    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
    )
    # A resolved vote has changed the deal's status once, and does not count after a restore.
    is_resolved: Mapped[bool] = mapped_column(server_default=false())
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())


class DealConfirmation(Base):
    __tablename__ = "deal_confirmations"
    # Serves the deletion of a device.
    __table_args__ = (Index(None, "device_id"),)

    deal_id: Mapped[UUID] = mapped_column(
        ForeignKey("deals.id", ondelete="CASCADE"), primary_key=True
    )
    device_id: Mapped[UUID] = mapped_column(
        ForeignKey("devices.id", ondelete="CASCADE"), primary_key=True
    )
    # The calendar date in the warehouse's time zone.
    confirmed_on: Mapped[date] = mapped_column(primary_key=True)


class OperatorNotice(Base):
    """An unsent message about a deal that reports have hidden."""

    __tablename__ = "operator_notices"

    deal_id: Mapped[UUID] = mapped_column(
        ForeignKey("deals.id", ondelete="CASCADE"), primary_key=True
    )


class DealAnnouncement(Base):
    """A new deal whose subscribers have not been alerted yet."""

    __tablename__ = "deal_announcements"

    deal_id: Mapped[UUID] = mapped_column(
        ForeignKey("deals.id", ondelete="CASCADE"), primary_key=True
    )
