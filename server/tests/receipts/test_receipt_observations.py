from datetime import datetime, time
from zoneinfo import ZoneInfo

import pytest
from sqlalchemy import select

from tagdrop.modules.observations.models import PriceObservation
from tagdrop.shared.database import db
from tests.support.database import count_rows
from tests.support.tracking import (
    build_line,
    get_local_date,
    get_only_line,
    get_only_watch,
    list_alerts,
    patch_line,
    post_receipt,
    post_watch,
    run_alert_task,
    run_daily_job,
)


def test_observation_is_dated_at_local_midnight_of_the_purchase(client, warehouse):
    post_receipt(client, warehouse, days_ago=5)

    observation = db.session.scalars(select(PriceObservation)).one()
    purchase_date = get_local_date(warehouse, days_ago=5)
    midnight = datetime.combine(purchase_date, time(), ZoneInfo(warehouse.time_zone))
    assert (observation.observed_on, observation.observed_at) == (purchase_date, midnight)


def test_old_receipt_lowers_no_current_price(client, other_client, warehouse):
    post_receipt(client, warehouse, days_ago=5)
    post_watch(client, warehouse, lastPrice="20.00")

    post_receipt(other_client, warehouse, build_line(paidPrice="12.99"), days_ago=20)
    run_alert_task()

    assert get_only_line(client)["lowestSeenPrice"] == "20.00"
    assert get_only_watch(client)["lastPrice"] == "20.00"
    assert list_alerts(client) == []


@pytest.mark.parametrize(
    ("line", "fields"),
    [
        (build_line(), {"hasSubtotalMismatch": True}),
        (build_line(isSoldByWeight=True), {}),
        (build_line(paidPrice="0.00"), {}),
    ],
)
def test_unreliable_price_writes_no_observation(client, warehouse, line, fields):
    receipt = post_receipt(client, warehouse, line, **fields).json

    patch_line(client, receipt, itemNumber="777")

    assert count_rows(PriceObservation) == 0


def test_receipt_with_a_subtotal_mismatch_is_tracked(client, warehouse, post_price):
    post_receipt(client, warehouse, hasSubtotalMismatch=True)

    post_price("16.97")

    assert get_only_line(client)["refundAmount"] == "3.03"


@pytest.mark.parametrize(
    "correction", [{"paidPrice": "21.99"}, {"itemNumber": "777"}, {"isSoldByWeight": True}]
)
def test_correcting_a_line_withdraws_the_refund_it_caused(
    client, other_client, warehouse, correction
):
    post_receipt(client, warehouse, build_line(paidPrice="20.00"))
    misread = post_receipt(other_client, warehouse, build_line(paidPrice="1.99")).json
    assert get_only_line(client)["status"] == "dropped"

    patch_line(other_client, misread, **correction)

    assert get_only_line(client)["status"] == "tracking"


def test_editing_a_description_keeps_the_observation(client, warehouse):
    receipt = post_receipt(client, warehouse).json
    run_alert_task()

    patch_line(client, receipt, description="AA batteries", paidPrice="20.00")

    assert count_rows(PriceObservation, ~PriceObservation.is_pending) == 1


def test_packages_sold_by_weight_do_not_drop(client, other_client, warehouse):
    post_receipt(client, warehouse, build_line(paidPrice="24.45", isSoldByWeight=True))

    post_receipt(other_client, warehouse, build_line(paidPrice="18.47", isSoldByWeight=True))
    run_alert_task()

    assert (get_only_line(client)["status"], list_alerts(client)) == ("tracking", [])


def test_line_sold_by_weight_ignores_a_tag_price(client, warehouse, post_price):
    post_receipt(client, warehouse, build_line(paidPrice="24.45", isSoldByWeight=True))

    post_price("4.97")

    assert (get_only_line(client)["status"], list_alerts(client)) == ("tracking", [])


def mark_by_weight(client, warehouse):
    post_receipt(client, warehouse, build_line(paidPrice="21.13", isSoldByWeight=True))


def test_item_marked_by_two_devices_never_drops(
    client, other_client, create_client, warehouse, post_price
):
    mark_by_weight(create_client(), warehouse)
    mark_by_weight(create_client(), warehouse)
    post_receipt(client, warehouse, build_line(paidPrice="24.49"))

    post_receipt(other_client, warehouse, build_line(paidPrice="18.97"))
    post_price("4.97")
    run_daily_job()

    line = get_only_line(client)
    assert (line["status"], line["isSoldByWeight"], list_alerts(client)) == ("tracking", True, [])


def test_second_mark_withdraws_earlier_package_prices(
    client, other_client, create_client, warehouse
):
    post_receipt(client, warehouse, build_line(paidPrice="24.49"))
    post_receipt(other_client, warehouse, build_line(paidPrice="18.97"))

    mark_by_weight(create_client(), warehouse)
    mark_by_weight(create_client(), warehouse)

    assert (get_only_line(client)["status"], count_rows(PriceObservation)) == ("tracking", 0)


def test_marks_from_one_device_affect_no_other(client, other_client, warehouse, post_price):
    mark_by_weight(other_client, warehouse)
    mark_by_weight(other_client, warehouse)
    post_receipt(client, warehouse)

    post_price("16.97")

    assert get_only_line(client)["status"] == "dropped"
