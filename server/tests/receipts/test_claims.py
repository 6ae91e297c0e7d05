from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest

from tests.support.factories import get_past_time
from tests.support.tracking import (
    build_line,
    get_only_line,
    hide_deal,
    list_alerts,
    patch_line,
    post_receipt,
    run_daily_job,
)

PACIFIC = ZoneInfo("America/Los_Angeles")


@pytest.fixture
def receipt(client, warehouse, post_price):
    """A receipt of two units at 20.00, which have dropped to 16.97."""
    receipt = post_receipt(client, warehouse, build_line(quantity=2)).json
    post_price("16.97")
    return receipt


def get_day(receipt, day, local_time=time(12)):
    """Return the instant at `local_time`, `day` days after the purchase."""
    local_date = date.fromisoformat(receipt["purchaseDate"]) + timedelta(days=day)
    return datetime.combine(local_date, local_time, PACIFIC).astimezone(UTC)


def list_reminders(client):
    return [alert for alert in list_alerts(client) if alert["type"] == "claim_reminder"]


@pytest.mark.parametrize(
    ("day", "local_time", "expected_status", "expected_refund"),
    [
        (30, time(18), "dropped", "6.06"),
        (30, time(23, 59, 59), "dropped", "6.06"),
        (31, time(0), "expired", None),
    ],
)
def test_day_30_is_claimable_until_local_midnight(
    client, receipt, set_time, day, local_time, expected_status, expected_refund
):
    set_time(get_day(receipt, day, local_time))

    line = get_only_line(client)

    assert (line["status"], line["refundAmount"]) == (expected_status, expected_refund)


def test_drop_on_the_evening_of_day_30_alerts(client, warehouse, post_price, set_time):
    receipt = post_receipt(client, warehouse, days_ago=30).json
    set_time(get_day(receipt, 30, time(18)))

    post_price("16.97")

    assert list_alerts(client, "type") == ["price_drop"]


def test_31_day_old_receipt_expires_without_an_alert(client, warehouse, post_price):
    post_price("16.97", capturedAt=get_past_time(days=10).isoformat())
    post_receipt(client, warehouse, days_ago=31)

    run_daily_job()

    assert (get_only_line(client)["status"], list_alerts(client)) == ("expired", [])


def test_claim_records_the_amount(client, receipt):
    line = patch_line(client, receipt, claimedPrice="16.97").json

    assert (line["status"], line["claimedAmount"], line["refundAmount"]) == (
        "claimed",
        "6.06",
        None,
    )


def test_repeated_claim_changes_nothing(client, receipt):
    lines = [patch_line(client, receipt, claimedPrice="16.97").json for _ in range(2)]

    assert lines[0] == lines[1]


def test_undoing_a_claim_restores_the_refund_without_an_alert(client, receipt):
    patch_line(client, receipt, claimedPrice="16.97")

    line = patch_line(client, receipt, claimedPrice=None).json

    assert (line["status"], line["refundAmount"], len(list_alerts(client))) == (
        "dropped",
        "6.06",
        1,
    )


def test_claimed_line_does_not_expire(client, receipt, set_time):
    patch_line(client, receipt, claimedPrice="16.97")

    set_time(get_day(receipt, 45))

    assert get_only_line(client)["status"] == "claimed"


def test_claim_outlives_its_hidden_deal(client, receipt):
    line = patch_line(client, receipt, claimedPrice="16.97").json

    hide_deal(line["evidence"]["dealId"])

    assert get_only_line(client)["claimedAmount"] == "6.06"


def test_lower_price_reopens_a_claim_for_the_difference(client, receipt, post_price):
    patch_line(client, receipt, claimedPrice="16.97")

    post_price("12.97")

    line = get_only_line(client)
    assert (line["status"], line["refundAmount"]) == ("dropped", "8.00")
    assert "from $16.97 to $12.97. You may get back $8.00" in list_alerts(client, "body")[-1]


def test_late_claim_at_an_earlier_price_leaves_the_difference(client, receipt, post_price):
    post_price("12.97")

    line = patch_line(client, receipt, claimedPrice="16.97").json

    assert (line["claimedAmount"], line["refundAmount"]) == ("6.06", "8.00")


@pytest.mark.parametrize("changes", [{"claimedPrice": "20.00"}, {"paidPrice": "16.97"}])
def test_claimed_price_must_stay_below_the_paid_price(client, receipt, changes):
    patch_line(client, receipt, claimedPrice="16.97")

    response = patch_line(client, receipt, **changes)

    assert (response.status_code, list(response.json["errors"])) == (422, list(changes))


@pytest.mark.parametrize(("day", "expected_count"), [(26, 0), (27, 1), (30, 1), (31, 0)])
def test_reminder_is_due_3_days_before_the_window_closes(
    client, receipt, set_time, day, expected_count
):
    set_time(get_day(receipt, day))

    run_daily_job()

    assert len(list_reminders(client)) == expected_count


def test_reminder_states_the_receipts_total_once(client, warehouse, post_price, set_time):
    lines = [build_line(), build_line(paidPrice="18.99"), build_line(itemNumber="7")]
    receipt = post_receipt(client, warehouse, *lines).json
    post_price("16.97")

    for day in (27, 28):
        set_time(get_day(receipt, day))
        run_daily_job()

    (reminder,) = list_reminders(client)
    assert reminder["refId"] == receipt["id"]
    assert reminder["body"].startswith("You may get back $5.05 at Seattle through")


def test_claimed_receipt_gets_no_reminder(client, receipt, set_time):
    patch_line(client, receipt, claimedPrice="16.97")
    set_time(get_day(receipt, 27))

    run_daily_job()

    assert list_reminders(client) == []


def test_receipt_without_a_drop_gets_no_reminder(client, warehouse):
    post_receipt(client, warehouse, days_ago=27)

    run_daily_job()

    assert list_alerts(client) == []
