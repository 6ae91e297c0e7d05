from decimal import Decimal

import pytest

from tagdrop.modules.deals.models import Category, DealStatus
from tagdrop.shared.pagination import encode_cursor
from tests.support.client import get_feed, list_feed_values
from tests.support.factories import DealFactory, PhotoFactory, get_past_time

DEAL_ID = "00000000-0000-4000-8000-000000000000"


@pytest.fixture
def _varied_deals(warehouse):
    for description, price, was_price, category in [
        ("ten", "18.00", "20.00", Category.HOME),
        ("forty", "6.00", "10.00", Category.GROCERY),
        ("unknown", "9.97", None, Category.APPAREL),
    ]:
        DealFactory(
            warehouse=warehouse,
            description=description,
            price=Decimal(price),
            was_price=was_price and Decimal(was_price),
            category=category,
        )


def test_empty_feed(client, warehouse):
    assert get_feed(client, warehouse).json == {"items": [], "nextCursor": None}


def test_feed_lists_only_active_deals_of_the_warehouse(client, warehouse):
    deal = DealFactory(warehouse=warehouse)
    DealFactory(warehouse=warehouse, status=DealStatus.SOLD_OUT)
    DealFactory(warehouse=warehouse, status=DealStatus.HIDDEN)
    DealFactory()

    assert list_feed_values(client, warehouse) == [str(deal.id)]


def test_feed_marks_only_the_requesting_device_as_owner(client, other_client, warehouse):
    for device_id in (None, other_client.device_id, client.device_id):
        DealFactory(warehouse=warehouse, posted_by=device_id)

    assert list_feed_values(client, warehouse, "isOwnedByDevice") == [True, False, False]


@pytest.mark.usefixtures("_varied_deals")
@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ({}, ["unknown", "forty", "ten"]),
        ({"sort": "discount"}, ["forty", "ten", "unknown"]),
        ({"sort": "price_asc"}, ["forty", "unknown", "ten"]),
        ({"sort": "price_desc"}, ["ten", "unknown", "forty"]),
        ({"category": ["home", "apparel"]}, ["unknown", "ten"]),
        ({"minPct": 40}, ["forty"]),
        ({"minPct": 0}, ["unknown", "forty", "ten"]),
        ({"minPrice": "9.97"}, ["unknown", "ten"]),
        ({"maxPrice": "9.97"}, ["unknown", "forty"]),
        ({"minPct": 5, "maxPrice": "10", "category": "grocery"}, ["forty"]),
    ],
)
def test_sort_and_filter(client, warehouse, query, expected):
    assert list_feed_values(client, warehouse, "description", **query) == expected


@pytest.mark.parametrize("sort", ["newest", "discount", "price_asc", "price_desc"])
def test_pages_cover_tied_deals_exactly_once(client, warehouse, sort):
    deals = DealFactory.create_batch(
        41, warehouse=warehouse, photo=PhotoFactory(), posted_at=get_past_time(hours=1)
    )

    pages = [get_feed(client, warehouse, sort=sort).json]
    while cursor := pages[-1]["nextCursor"]:
        pages.append(get_feed(client, warehouse, sort=sort, cursor=cursor).json)

    assert [len(page["items"]) for page in pages] == [20, 20, 1]
    assert {deal["id"] for page in pages for deal in page["items"]} == {
        str(deal.id) for deal in deals
    }


def test_new_deal_does_not_shift_the_next_page(client, warehouse):
    oldest_deal, *_ = DealFactory.create_batch(21, warehouse=warehouse, photo=PhotoFactory())
    cursor = get_feed(client, warehouse).json["nextCursor"]

    DealFactory(warehouse=warehouse)

    assert list_feed_values(client, warehouse, cursor=cursor) == [str(oldest_deal.id)]


@pytest.mark.parametrize(
    ("sort", "cursor"),
    [
        ("newest", "not base64 é"),
        ("newest", encode_cursor([])),
        ("newest", encode_cursor(["14.97", DEAL_ID])),
        ("newest", encode_cursor(["2026-01-01T00:00:00+23:59", "\x00"])),
        ("newest", encode_cursor(["2026-01-01T00:00:00+00:00", {}])),
        ("discount", encode_cursor([10**18, DEAL_ID])),
        ("price_asc", encode_cursor(["NaN", DEAL_ID])),
        ("price_asc", encode_cursor(5)),
    ],
)
def test_damaged_cursor_is_rejected(client, warehouse, sort, cursor):
    response = get_feed(client, warehouse, sort=sort, cursor=cursor)

    assert (response.status_code, response.json["code"]) == (422, "invalid_cursor")


@pytest.mark.parametrize("time", ["2026-01-01T00:00:00+23:59", "0001-01-01T00:00:00+14:00"])
def test_cursor_with_an_extreme_time_returns_an_empty_page(client, warehouse, time):
    assert list_feed_values(client, warehouse, cursor=encode_cursor([time, DEAL_ID])) == []


@pytest.mark.usefixtures("_varied_deals")
def test_feed_takes_one_query(client, warehouse, record_queries):
    with record_queries() as statements:
        get_feed(client, warehouse)

    assert len(statements) == 1
