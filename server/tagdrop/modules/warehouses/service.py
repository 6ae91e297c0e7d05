from collections.abc import Collection
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import Float, Numeric, bindparam, cast, null, select

from tagdrop.modules.warehouses.geography import (
    MILES_PER_LATITUDE_DEGREE,
    Coordinates,
    build_distance_expression,
)
from tagdrop.modules.warehouses.models import Warehouse
from tagdrop.modules.warehouses.schemas import WarehouseSchema
from tagdrop.shared.database import Row, fetch_row, fetch_rows
from tagdrop.shared.errors import InvalidFieldsError
from tagdrop.shared.serialization import select_fields

NEAREST_WAREHOUSE_COUNT = 20
UNKNOWN_WAREHOUSE_MESSAGE = "Choose a warehouse from the list."

ORIGIN_LAT = bindparam("lat", type_=Float)
ORIGIN_LNG = bindparam("lng", type_=Float)
RADIUS = bindparam("radius", type_=Float)
DISTANCE = build_distance_expression(Warehouse.lat, Warehouse.lng, ORIGIN_LAT, ORIGIN_LNG)
ROUNDED_DISTANCE = cast(cast(DISTANCE, Numeric(7, 2)), Float)
LATITUDE_MARGIN = RADIUS * (1 / MILES_PER_LATITUDE_DEGREE)

SELECT_WAREHOUSES = select(
    *select_fields(WarehouseSchema, Warehouse, distance_miles=null())
).order_by(Warehouse.region, Warehouse.name)
SELECT_BY_DISTANCE = select(
    *select_fields(WarehouseSchema, Warehouse, distance_miles=ROUNDED_DISTANCE)
).order_by(DISTANCE, Warehouse.number)
SELECT_NEAREST = SELECT_BY_DISTANCE.limit(NEAREST_WAREHOUSE_COUNT)
SELECT_WITHIN_RADIUS = SELECT_BY_DISTANCE.where(
    Warehouse.lat.between(ORIGIN_LAT - LATITUDE_MARGIN, ORIGIN_LAT + LATITUDE_MARGIN),
    DISTANCE <= RADIUS,
)
SELECT_TIME_ZONE = select(Warehouse.time_zone).where(Warehouse.id == bindparam("warehouse_id"))


def list_all_warehouses() -> list[Row]:
    return fetch_rows(SELECT_WAREHOUSES)


def list_nearby_warehouses(origin: Coordinates, radius: float | None = None) -> list[Row]:
    """Return the warehouses within `radius` miles, or else the nearest ones, nearest first."""
    if radius is None:
        return fetch_rows(SELECT_NEAREST, origin._asdict())
    return fetch_rows(SELECT_WITHIN_RADIUS, {**origin._asdict(), "radius": radius})


def get_time_zone(warehouse_id: UUID) -> ZoneInfo:
    """Return the warehouse's time zone. An unknown id is a 422 on `warehouseId`."""
    warehouse = fetch_row(SELECT_TIME_ZONE, {"warehouse_id": warehouse_id})
    if warehouse is None:
        raise InvalidFieldsError({"warehouseId": [UNKNOWN_WAREHOUSE_MESSAGE]})
    return ZoneInfo(warehouse["time_zone"])


def find_unknown_ids(warehouse_ids: Collection[UUID]) -> set[UUID]:
    rows = fetch_rows(select(Warehouse.id).where(Warehouse.id.in_(warehouse_ids)))
    return set(warehouse_ids) - {row["id"] for row in rows}
