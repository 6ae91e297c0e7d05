from datetime import datetime, time
from decimal import Decimal
from zoneinfo import ZoneInfo

import pytest
from hypothesis import HealthCheck, given, settings
from hypothesis import strategies as st

from tagdrop.modules.deals.models import DealStatus
from tests.support.client import post_deal
from tests.support.database import run_sql
from tests.support.factories import (
    DealFactory,
    ObservationFactory,
    WarehouseFactory,
    get_past_time,
)
from tests.support.tracking import (
    build_line,
    get_local_date,
    get_only_line,
    hide_deal,
    list_alerts,
    post_receipt,
    run_alert_task,
    run_daily_job,
)

CENTS = st.integers(1, 999_999)


def format_cents(cents):
    return f"{cents // 100}.{cents % 100:02}"


def assert_no_refund(client):
    run_alert_task()
    run_daily_job()
    for receipt in client.get("/receipts").json["items"]:
        for line in receipt["lines"]:
            assert (line["refundAmount"], line["evidence"]) == (None, None)
            assert line["lowestSeenPrice"] == line["paidPrice"]
    assert list_alerts(client) == []


def test_lower_deal_drops_the_line(client, warehouse, post_price):
    post_receipt(client, warehouse, build_line(itemNumber="555", paidPrice="20.00"))

    post_price("16.97", itemNumber="0555")

    line = get_only_line(client)
    assert line["status"] == "dropped"
    assert (line["lowestSeenPrice"], line["refundAmount"]) == ("16.97", "3.03")


def test_refund_covers_every_unit(client, warehouse, post_price):
    post_receipt(client, warehouse, build_line(paidPrice="9.99", quantity=6))

    post_price("7.97")

    assert get_only_line(client)["refundAmount"] == "12.12"


@settings(max_examples=25, suppress_health_check=[HealthCheck.function_scoped_fixture])
@given(paid=CENTS, seen=st.lists(CENTS, min_size=1, max_size=3), quantity=st.integers(1, 999))
def test_refund_is_exact_in_cents(client, other_client, paid, seen, quantity):
    warehouse = WarehouseFactory()
    lines = [build_line(paidPrice=format_cents(cents)) for cents in seen]
    post_receipt(other_client, warehouse, *lines)

    line = build_line(paidPrice=format_cents(paid), quantity=quantity)
    receipt = post_receipt(client, warehouse, line).json

    expected = format_cents((paid - min(seen)) * quantity) if min(seen) < paid else None
    assert receipt["lines"][0]["refundAmount"] == expected


def test_higher_price_only_dates_the_line(client, warehouse, post_price):
    post_receipt(client, warehouse)

    deal = post_price("24.97")

    last_seen_at = datetime.fromisoformat(get_only_line(client)["lastSeenAt"])
    assert last_seen_at == datetime.fromisoformat(deal["postedAt"])
    assert_no_refund(client)


@pytest.mark.parametrize("price", ["20.00", "0.00"])
def test_equal_or_zero_price_is_no_refund(client, warehouse, post_price, price):
    post_receipt(client, warehouse, build_line(paidPrice="20.00"))

    post_price(price)

    assert_no_refund(client)


def test_price_before_the_purchase_date_is_no_refund(client, warehouse, post_price):
    post_receipt(client, warehouse, days_ago=5)

    post_price("16.97", capturedAt=get_past_time(days=7).isoformat())

    assert_no_refund(client)


@pytest.mark.parametrize(
    ("local_time", "days_ago", "expected_status"),
    [
        (time(23, 59), 6, "tracking"),
        (time(0, 0), 5, "dropped"),
    ],
)
def test_purchase_date_starts_at_local_midnight(
    client, warehouse, post_price, local_time, days_ago, expected_status
):
    post_receipt(client, warehouse, days_ago=5)
    captured_at = datetime.combine(
        get_local_date(warehouse, days_ago), local_time, ZoneInfo(warehouse.time_zone)
    )

    post_price("16.97", capturedAt=captured_at.isoformat())

    assert get_only_line(client)["status"] == expected_status


def test_price_after_the_window_is_no_refund(client, warehouse, post_price):
    post_receipt(client, warehouse, days_ago=31)

    post_price("16.97")

    assert_no_refund(client)


def test_price_at_another_warehouse_is_no_refund(client, other_client, warehouse):
    post_receipt(client, warehouse)

    post_deal(other_client, WarehouseFactory())

    assert_no_refund(client)


def test_hidden_deal_is_no_refund(client, other_client, warehouse):
    post_receipt(client, warehouse)

    hide_deal(post_deal(other_client, warehouse).json["id"])

    assert_no_refund(client)


def test_hiding_a_deal_withdraws_its_refund(client, warehouse, post_price):
    receipt = post_receipt(client, warehouse).json

    hide_deal(post_price("1.97")["id"])

    assert get_only_line(client) == receipt["lines"][0]


def test_line_net_of_instant_savings_raises_no_alert(client, other_client, warehouse):
    line = build_line(itemNumber="662821", paidPrice="18.99")
    post_receipt(other_client, warehouse, line)

    post_receipt(client, warehouse, line)

    assert_no_refund(client)
    assert_no_refund(other_client)


def test_own_receipts_are_no_refund(client, warehouse):
    post_receipt(client, warehouse, build_line(paidPrice="20.00"), days_ago=5)

    post_receipt(client, warehouse, build_line(paidPrice="15.99"), days_ago=1)

    assert_no_refund(client)


def test_own_tag_scan_is_a_refund(client, warehouse):
    post_receipt(client, warehouse)

    post_deal(client, warehouse, price="16.97")

    assert get_only_line(client)["refundAmount"] == "3.03"


def test_deal_is_the_evidence_with_its_photo(client, warehouse, post_price):
    post_receipt(client, warehouse)

    deal = post_price("16.97")

    assert get_only_line(client)["evidence"] == {
        "source": "deal",
        "observedOn": get_local_date(warehouse).isoformat(),
        "dealId": deal["id"],
        "photoUrl": deal["photoUrl"],
        "thumbnailUrl": deal["thumbnailUrl"],
        "dealStatus": "active",
    }


def test_evidence_says_that_the_deal_sold_out(client, warehouse, post_price):
    post_receipt(client, warehouse)
    post_price("16.97")

    run_sql("UPDATE deals SET status = 'sold_out'")

    line = get_only_line(client)
    assert (line["refundAmount"], line["evidence"]["dealStatus"]) == ("3.03", DealStatus.SOLD_OUT)


def test_evidence_from_a_receipt_reveals_only_its_date(client, other_client, warehouse):
    post_receipt(client, warehouse, days_ago=5)

    post_receipt(other_client, warehouse, build_line(paidPrice="15.99"), days_ago=2)

    evidence = get_only_line(client)["evidence"]
    assert {name: value for name, value in evidence.items() if value} == {
        "source": "receipt",
        "observedOn": get_local_date(warehouse, days_ago=2).isoformat(),
    }


def test_tag_is_preferred_to_a_receipt_at_the_same_price(client, other_client, warehouse):
    post_receipt(client, warehouse)
    deal = DealFactory(warehouse=warehouse, item_number="123456", price=Decimal("16.97"))
    ObservationFactory(warehouse=warehouse, deal=deal, price=deal.price, days_ago=3)

    post_receipt(other_client, warehouse, build_line(paidPrice="16.97"), days_ago=0)

    assert get_only_line(client)["evidence"]["dealId"] == str(deal.id)
