from decimal import Decimal
from uuid import uuid4

import pytest

from tagdrop.modules.deals.models import DealStatus
from tests.support.factories import DealFactory, ObservationFactory


@pytest.fixture
def deal(warehouse):
    return DealFactory(warehouse=warehouse, item_number="123456", confirmed_days_ago=1)


def list_history_prices(client, deal):
    return [point["price"] for point in client.get(f"/deals/{deal.id}").json["priceHistory"]]


def test_history_point_has_price_date_and_source(client, warehouse, deal):
    observation = ObservationFactory(warehouse=warehouse, deal=deal, price=deal.price)

    assert client.get(f"/deals/{deal.id}").json["priceHistory"] == [
        {"price": "14.97", "observedOn": observation.observed_on.isoformat(), "source": "deal"}
    ]


def test_history_is_chronological_and_merges_consecutive_equal_prices(client, warehouse, deal):
    for price, days_ago in [("24.99", 2), ("24.99", 9), ("24.99", 8), ("19.99", 5)]:
        ObservationFactory(warehouse=warehouse, price=Decimal(price), days_ago=days_ago)

    assert list_history_prices(client, deal) == ["24.99", "19.99", "24.99"]


def test_history_excludes_other_items_warehouses_and_hidden_deals(client, warehouse, deal):
    hidden_deal = DealFactory(warehouse=warehouse, item_number="123456", status=DealStatus.HIDDEN)
    ObservationFactory(warehouse=warehouse, deal=hidden_deal)
    ObservationFactory(warehouse=warehouse, item_number="999")
    ObservationFactory()

    assert list_history_prices(client, deal) == []


def test_history_keeps_the_latest_30_changes(client, warehouse, deal):
    for days_ago in range(1, 33):
        ObservationFactory(warehouse=warehouse, price=Decimal(days_ago), days_ago=days_ago)

    assert list_history_prices(client, deal) == [f"{price}.00" for price in range(30, 0, -1)]


def test_only_a_superseded_deal_points_to_the_current_one(client, warehouse, deal):
    current_deal = DealFactory(warehouse=warehouse, item_number="123456", price=Decimal("9.97"))

    assert client.get(f"/deals/{deal.id}").json["currentDealId"] == str(current_deal.id)
    assert client.get(f"/deals/{current_deal.id}").json["currentDealId"] is None


@pytest.mark.parametrize(
    ("action", "flag"),
    [("report", "hasReported"), ("sold-out", "hasMarkedSoldOut"), ("confirm", "hasConfirmedToday")],
)
def test_detail_shows_only_the_requesting_device_votes(client, other_client, deal, action, flag):
    client.post(f"/deals/{deal.id}/{action}")

    assert client.get(f"/deals/{deal.id}").json[flag] is True
    assert other_client.get(f"/deals/{deal.id}").json[flag] is False


def test_unknown_deal_is_not_found(client):
    response = client.get(f"/deals/{uuid4()}")

    assert (response.status_code, response.json["code"]) == (404, "deal_not_found")


def test_detail_takes_one_query(client, warehouse, deal, record_queries):
    ObservationFactory.create_batch(3, warehouse=warehouse)

    with record_queries() as statements:
        client.get(f"/deals/{deal.id}")

    assert len(statements) == 1
