import pytest

from tests.support.client import post_deal
from tests.support.factories import ObservationFactory, WarehouseFactory, get_past_time
from tests.support.tracking import (
    get_only_watch,
    hide_deal,
    list_alerts,
    post_watch,
    run_alert_task,
)


@pytest.fixture
def post_price(other_client, warehouse):
    """Return a function that posts a deal from another device and runs the alert task."""

    def post(price, **fields):
        deal = post_deal(other_client, warehouse, price=price, **fields).json
        run_alert_task()
        return deal

    return post


def test_markdown_alerts_and_keeps_watching(client, warehouse, post_price):
    post_watch(client, warehouse, lastPrice="24.97")

    deal = post_price("19.97")

    (alert,) = list_alerts(client)
    watch = get_only_watch(client)
    assert (alert["type"], alert["refType"], alert["refId"]) == ("markdown", "deal", deal["id"])
    assert alert["body"] == "Cordless vacuum is now $19.97, down from $24.97."
    assert (watch["lastPrice"], watch["status"]) == ("19.97", "watching")


@pytest.mark.parametrize(
    ("prices", "expected_count"),
    [
        (["24.97"], 0),
        (["29.97"], 0),
        (["19.97", "19.97"], 1),
        (["19.97", "14.97"], 2),
        (["14.97", "19.97"], 1),
        (["14.97", "29.97", "19.97", "9.97"], 2),
    ],
)
@pytest.mark.parametrize("is_one_batch", [False, True])
def test_markdown_alerts_once_per_new_low(
    client, other_client, warehouse, prices, expected_count, is_one_batch
):
    post_watch(client, warehouse, lastPrice="24.97")

    for price in prices:
        post_deal(other_client, warehouse, price=price)
        if not is_one_batch:
            run_alert_task()
    run_alert_task()

    assert list_alerts(client, "type") == ["markdown"] * expected_count


def test_watch_without_a_price_compares_with_the_latest_observation(client, warehouse, post_price):
    post_price("19.97")
    post_watch(client, warehouse, lastPrice=None)

    post_price("19.97")
    post_price("14.97")

    assert list_alerts(client, "body") == ["Cordless vacuum is now $14.97, down from $19.97."]


@pytest.mark.parametrize(("price", "expected_count"), [("19.99", 0), ("19.97", 1)])
def test_first_known_price_alerts_only_if_it_is_clearance(client, warehouse, price, expected_count):
    post_watch(client, warehouse, lastPrice=None)

    ObservationFactory(warehouse=warehouse, price=price)
    run_alert_task()

    assert len(list_alerts(client)) == expected_count


@pytest.mark.parametrize("kind", ["markdown", "future_clearance"])
def test_price_captured_before_the_watch_is_ignored(client, warehouse, post_price, kind):
    watch = post_watch(client, warehouse, kind=kind).json

    post_price("14.97", capturedAt=get_past_time(hours=1).isoformat())

    assert list_alerts(client) == []
    assert get_only_watch(client) | {"dealId": None} == watch


@pytest.mark.parametrize("kind", ["markdown", "future_clearance"])
def test_price_at_another_warehouse_is_ignored(client, other_client, warehouse, kind):
    post_watch(client, warehouse, kind=kind)

    post_deal(other_client, WarehouseFactory())
    run_alert_task()

    assert list_alerts(client) == []


@pytest.mark.parametrize("kind", ["markdown", "future_clearance"])
def test_hiding_a_post_restores_the_watch(client, warehouse, post_price, kind):
    watch = post_watch(client, warehouse, kind=kind).json

    hide_deal(post_price("1.97")["id"])

    assert get_only_watch(client) == watch


@pytest.mark.parametrize("kind", ["markdown", "future_clearance"])
def test_true_price_alerts_after_a_hidden_post(client, warehouse, post_price, kind):
    post_watch(client, warehouse, kind=kind)
    hide_deal(post_price("1.97")["id"])

    deal = post_price("19.97")

    assert list_alerts(client, "refId")[1:] == [deal["id"]]


def test_alert_from_a_receipt_refers_to_the_watch(client, warehouse):
    watch = post_watch(client, warehouse).json

    ObservationFactory(warehouse=warehouse, price="19.99")
    run_alert_task()

    (alert,) = list_alerts(client)
    assert (alert["refType"], alert["refId"]) == ("watch", watch["id"])


def test_clearance_price_triggers_a_future_clearance_watch(client, warehouse, post_price):
    post_watch(client, warehouse, kind="future_clearance", lastPrice="29.99")

    post_price("24.97")

    watch = get_only_watch(client)
    assert (watch["status"], watch["lastPrice"]) == ("triggered", "24.97")
    assert list_alerts(client, "type") == ["clearance"]


def test_triggered_watch_does_not_alert_again(client, warehouse, post_price):
    post_watch(client, warehouse, kind="future_clearance")

    post_price("24.97")
    post_price("19.97")

    assert len(list_alerts(client)) == 1


def test_lower_regular_price_does_not_trigger_a_future_clearance_watch(client, warehouse):
    post_watch(client, warehouse, kind="future_clearance", lastPrice="29.99")

    ObservationFactory(warehouse=warehouse, price="24.99")
    run_alert_task()

    watch = get_only_watch(client)
    assert (watch["status"], watch["lastPrice"], list_alerts(client)) == ("watching", "24.99", [])
