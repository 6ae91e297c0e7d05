"""Factories that insert and commit rows. `warehouse` and `deal` parameters take model instances."""

from datetime import UTC, datetime, timedelta
from decimal import Decimal
from uuid import uuid4
from zoneinfo import ZoneInfo

import factory
from factory import LazyAttribute, LazyFunction, SelfAttribute, Sequence, SubFactory

from tagdrop.modules.deals.models import Deal
from tagdrop.modules.devices.models import Device, Subscription
from tagdrop.modules.media.models import Photo, PhotoPurpose
from tagdrop.modules.observations.models import ObservationSource, PriceObservation
from tagdrop.modules.warehouses.models import Warehouse
from tagdrop.shared.database import db


def get_past_time(**duration):
    return datetime.now(UTC) - timedelta(**duration)


class BaseFactory(factory.alchemy.SQLAlchemyModelFactory):
    class Meta:
        abstract = True
        sqlalchemy_session = db.session
        sqlalchemy_session_persistence = "commit"


class WarehouseFactory(BaseFactory):
    class Meta:
        model = Warehouse

    number = Sequence(lambda index: index + 1)
    name = SelfAttribute("city")
    street = "100 Main St"
    city = "Seattle"
    region = "WA"
    lat = 47.6
    lng = -122.33
    time_zone = "America/Los_Angeles"


class DeviceFactory(BaseFactory):
    class Meta:
        model = Device

    id = LazyFunction(uuid4)


class SubscriptionFactory(BaseFactory):
    class Meta:
        model = Subscription

    class Params:
        warehouse = SubFactory(WarehouseFactory)

    warehouse_id = SelfAttribute("warehouse.id")
    device_id = LazyFunction(lambda: DeviceFactory().id)


class PhotoFactory(BaseFactory):
    """A photo's row, without files."""

    class Meta:
        model = Photo

    blur_hash = "L6PZfSi_.AyE_3t7t7R**0o#DgR4"


class DealFactory(BaseFactory):
    """A deal, without an observation."""

    class Meta:
        model = Deal

    class Params:
        warehouse = SubFactory(WarehouseFactory)
        photo = SubFactory(PhotoFactory, purpose=PhotoPurpose.DEAL)
        confirmed_days_ago = 0

    warehouse_id = SelfAttribute("warehouse.id")
    item_number = Sequence(lambda index: str(700_000 + index))
    description = "Cordless vacuum"
    price = Decimal("14.97")
    photo_id = SelfAttribute("photo.id")
    blur_hash = SelfAttribute("photo.blur_hash")
    last_confirmed_at = LazyAttribute(lambda deal: get_past_time(days=deal.confirmed_days_ago))
    posted_at = SelfAttribute("last_confirmed_at")


class ObservationFactory(BaseFactory):
    """An observation from a receipt, or from `deal` when one is given."""

    class Meta:
        model = PriceObservation

    class Params:
        warehouse = SubFactory(WarehouseFactory)
        deal = None
        days_ago = 0

    warehouse_id = SelfAttribute("warehouse.id")
    item_number = "123456"
    price = Decimal("19.99")
    deal_id = LazyAttribute(lambda row: row.deal and row.deal.id)
    source = LazyAttribute(
        lambda row: ObservationSource.DEAL if row.deal else ObservationSource.RECEIPT
    )
    observed_at = LazyAttribute(lambda row: get_past_time(days=row.days_ago))
    observed_on = LazyAttribute(
        lambda row: row.observed_at.astimezone(ZoneInfo(row.warehouse.time_zone)).date()
    )
