from datetime import datetime
from decimal import Decimal

from tagdrop.modules.deals.models import DealAnnouncement, DealStatus
from tagdrop.modules.observations.models import PriceObservation
from tests.support.client import get_deal_count, list_feed_values, post_deal
from tests.support.database import count_rows, run_sql
from tests.support.factories import DealFactory, get_past_time


def create_deal(warehouse, **values):
    return DealFactory(warehouse=warehouse, item_number="123456", **values)


def test_repost_within_duplicate_window_returns_existing_deal(client, warehouse):
    deal = create_deal(warehouse, confirmed_days_ago=6)

    response = post_deal(client, warehouse)

    assert (response.status_code, response.json["id"]) == (200, str(deal.id))
    assert datetime.fromisoformat(response.json["lastConfirmedAt"]) > deal.last_confirmed_at


def test_duplicate_window_counts_from_the_last_confirmation(client, warehouse):
    create_deal(warehouse, posted_at=get_past_time(days=12), confirmed_days_ago=6)

    assert post_deal(client, warehouse).status_code == 200


def test_duplicate_writes_an_observation_and_no_announcement(client, warehouse):
    create_deal(warehouse)

    post_deal(client, warehouse)

    assert (count_rows(PriceObservation), count_rows(DealAnnouncement)) == (1, 0)


def test_late_duplicate_keeps_the_later_confirmation_time(client, warehouse):
    deal = create_deal(warehouse)

    response = post_deal(client, warehouse, capturedAt=get_past_time(days=3).isoformat())

    assert datetime.fromisoformat(response.json["lastConfirmedAt"]) == deal.last_confirmed_at


def test_duplicate_still_needs_a_photo(client, warehouse):
    create_deal(warehouse)

    assert post_deal(client, warehouse, photoUrl="none").json["code"] == "photo_not_found"


def test_repost_after_duplicate_window_replaces_the_card(client, warehouse):
    create_deal(warehouse, confirmed_days_ago=8)

    response = post_deal(client, warehouse)

    assert response.status_code == 201
    assert list_feed_values(client, warehouse) == [response.json["id"]]


def test_repost_of_sold_out_deal_creates_a_deal(client, warehouse):
    create_deal(warehouse, status=DealStatus.SOLD_OUT)

    assert post_deal(client, warehouse).status_code == 201


def test_same_tag_at_another_warehouse_creates_a_deal(client, warehouse):
    DealFactory(item_number="123456")

    assert post_deal(client, warehouse).status_code == 201


def test_markdown_replaces_the_card(client, warehouse):
    create_deal(warehouse, price=Decimal("19.97"))

    post_deal(client, warehouse, price="9.97")

    assert list_feed_values(client, warehouse, "price") == ["9.97"]
    assert get_deal_count(client, warehouse) == 1


def test_late_upload_of_an_older_price_is_neither_listed_nor_announced(client, warehouse):
    create_deal(warehouse, price=Decimal("9.97"))

    post_deal(client, warehouse, price="19.97", capturedAt=get_past_time(days=2).isoformat())

    assert list_feed_values(client, warehouse, "price") == ["9.97"]
    assert count_rows(DealAnnouncement) == 0


def test_repost_of_a_superseded_price_makes_it_current_again(client, warehouse):
    deal = create_deal(warehouse, confirmed_days_ago=2)
    create_deal(warehouse, price=Decimal("4.97"), confirmed_days_ago=1)

    post_deal(client, warehouse)

    assert list_feed_values(client, warehouse) == [str(deal.id)]


def test_sold_out_current_deal_does_not_reveal_the_previous_deal(client, warehouse):
    create_deal(warehouse, price=Decimal("19.97"), confirmed_days_ago=2)
    create_deal(warehouse, status=DealStatus.SOLD_OUT)

    assert list_feed_values(client, warehouse) == []


def test_hiding_the_current_deal_reveals_the_previous_deal(client, warehouse):
    previous_deal = create_deal(warehouse, price=Decimal("19.97"), confirmed_days_ago=2)
    mistyped_deal = create_deal(warehouse, price=Decimal("1.97"))

    run_sql("UPDATE deals SET status = 'hidden' WHERE id = :id", id=mistyped_deal.id)

    assert list_feed_values(client, warehouse) == [str(previous_deal.id)]
    assert get_deal_count(client, warehouse) == 1
