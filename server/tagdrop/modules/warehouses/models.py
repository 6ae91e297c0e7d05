from uuid import UUID

from sqlalchemy import CheckConstraint, Index, func
from sqlalchemy.orm import Mapped, mapped_column

from tagdrop.shared.database import Base


class Warehouse(Base):
    __tablename__ = "warehouses"
    __table_args__ = (
        CheckConstraint("lat BETWEEN -90 AND 90 AND lng BETWEEN -180 AND 180", name="coordinates"),
        # Serves radius queries, which first narrow to a band of latitudes.
        Index(None, "lat"),
    )

    id: Mapped[UUID] = mapped_column(primary_key=True, server_default=func.gen_random_uuid())
    number: Mapped[int] = mapped_column(unique=True)
    name: Mapped[str]
    street: Mapped[str | None]
    city: Mapped[str]
    region: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    time_zone: Mapped[str]
    # The number of listed deals. Triggers on `deals` maintain it; never write it.
    active_deal_count: Mapped[int] = mapped_column(server_default="0")


class ZipCode(Base):
    __tablename__ = "zip_codes"

    code: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]


class City(Base):
    """A postal city, located at the median of its ZIP codes."""

    __tablename__ = "cities"

    # The name in the spelling of `normalize_city_name`.
    search_name: Mapped[str] = mapped_column(primary_key=True)
    region: Mapped[str] = mapped_column(primary_key=True)
    lat: Mapped[float]
    lng: Mapped[float]
    # Ranks cities of the same name by size.
    zip_code_count: Mapped[int]
