from functools import partial

import pytest

from tests.support.client import post_deal, run_concurrently
from tests.support.tracking import (
    build_line,
    get_local_date,
    hide_deal,
    list_alerts,
    patch_line,
    post_receipt,
    run_alert_task,
    run_daily_job,
)


def test_alert_states_the_refund(client, warehouse, post_price):
    receipt = post_receipt(client, warehouse, build_line(paidPrice="9.99", quantity=6)).json

    post_price("7.97")

    (alert,) = list_alerts(client)
    last_date = get_local_date(warehouse, days_ago=-25)
    assert (alert["type"], alert["refType"]) == ("price_drop", "receipt")
    assert alert["refId"] == receipt["id"]
    assert alert["body"] == (
        "Batteries dropped from $9.99 to $7.97."
        f" You may get back $12.12 through {last_date:%b} {last_date.day}."
    )


def test_line_without_a_description_is_named_by_its_number(client, warehouse, post_price):
    post_receipt(client, warehouse, build_line(description=""))

    post_price("16.97")

    assert list_alerts(client, "body")[0].startswith("Item 123456 dropped")


def test_command_runs_the_daily_job(app, client, other_client, warehouse):
    post_receipt(client, warehouse)
    post_deal(other_client, warehouse, price="16.97")

    result = app.test_cli_runner().invoke(args=["receipts", "track"])

    assert (result.exit_code, list_alerts(client, "type")) == (0, ["price_drop"])


def test_saving_a_receipt_alerts_to_an_existing_lower_price(client, warehouse, post_price):
    post_price("16.97")

    post_receipt(client, warehouse)

    assert list_alerts(client, "type") == ["price_drop"]


def test_another_shoppers_receipt_alerts(client, other_client, warehouse):
    post_receipt(client, warehouse, days_ago=5)

    post_receipt(other_client, warehouse, build_line(paidPrice="15.99"), days_ago=1)
    run_alert_task()

    assert (list_alerts(client, "type"), list_alerts(other_client)) == (["price_drop"], [])


@pytest.mark.parametrize(
    ("prices", "expected_count"),
    [(["16.97", "16.97"], 1), (["16.97", "12.97"], 2), (["12.97", "16.97"], 1)],
)
def test_each_new_low_alerts_once(client, warehouse, post_price, prices, expected_count):
    post_receipt(client, warehouse)

    for price in prices:
        post_price(price)
        run_daily_job()

    assert len(list_alerts(client)) == expected_count


def test_job_run_twice_alerts_once(client, other_client, warehouse):
    post_receipt(client, warehouse)
    post_deal(other_client, warehouse)

    run_daily_job()
    run_daily_job()

    assert len(list_alerts(client)) == 1


def test_job_concurrent_with_the_alert_task_alerts_once(app, client, other_client, warehouse):
    item_numbers = [f"1000{index}" for index in range(5)]
    post_receipt(client, warehouse, *(build_line(itemNumber=number) for number in item_numbers))

    for item_number in item_numbers:
        post_deal(other_client, warehouse, itemNumber=item_number)
        run_concurrently([partial(run_daily_job, app), partial(run_alert_task, app)] * 2)

    assert len(list_alerts(client)) == len(item_numbers)


def test_deleted_alert_does_not_return(client, warehouse, post_price):
    post_receipt(client, warehouse)
    post_price("16.97")

    client.delete(f"/alerts/{list_alerts(client, 'id')[0]}")
    run_daily_job()

    assert list_alerts(client) == []


@pytest.mark.parametrize("hidden_price", ["1.97", "16.97"])
def test_true_price_alerts_after_a_hidden_post(client, warehouse, post_price, hidden_price):
    post_receipt(client, warehouse)
    hide_deal(post_price(hidden_price)["id"])

    post_price("16.97")

    (_, body) = list_alerts(client, "body")
    assert "$3.03" in body


def test_hiding_a_lower_post_does_not_repeat_the_earlier_alert(client, warehouse, post_price):
    post_receipt(client, warehouse)
    post_price("16.97")
    hide_deal(post_price("1.97")["id"])

    run_daily_job()

    assert len(list_alerts(client)) == 2


def test_corrected_item_number_is_evaluated_at_once(client, warehouse, post_price):
    post_price("16.97", itemNumber="7777")
    receipt = post_receipt(client, warehouse, build_line(itemNumber="7771")).json

    line = patch_line(client, receipt, itemNumber="7777").json

    assert (line["refundAmount"], len(list_alerts(client))) == ("3.03", 1)
