from functools import partial

import pytest

from tagdrop.modules.alerts.new_deals import announce_deals
from tests.support.client import post_deal, run_concurrently
from tests.support.database import run_sql
from tests.support.factories import SubscriptionFactory, WarehouseFactory, get_past_time
from tests.support.tracking import (
    hide_deal,
    list_alerts,
    post_receipt,
    post_watch,
    run_alert_task,
    subscribe,
)


@pytest.fixture
def subscriber(create_client, warehouse):
    subscriber = create_client()
    subscribe(subscriber, warehouse)
    return subscriber


def test_subscriber_is_alerted_to_a_new_deal(client, subscriber, warehouse):
    deal = post_deal(client, warehouse, price="14.97", wasPrice="24.99").json

    run_alert_task()

    (alert,) = list_alerts(subscriber)
    assert (alert["type"], alert["refType"], alert["refId"]) == ("new_deal", "deal", deal["id"])
    assert alert["title"] == "New deal at Seattle"
    assert alert["body"] == "Cordless vacuum for $14.97, 40% off."


def test_description_stays_text_in_the_alert(client, subscriber, warehouse):
    post_deal(client, warehouse, description="100%s 'cotton' %I", price="1299.00")

    run_alert_task()

    assert list_alerts(subscriber, "body") == ["100%s 'cotton' %I for $1,299.00."]


def test_free_item_is_announced(client, subscriber, warehouse):
    post_deal(client, warehouse, price="0.00")

    run_alert_task()

    assert list_alerts(subscriber, "body") == ["Cordless vacuum for $0.00."]


def test_poster_is_not_alerted(subscriber, warehouse):
    post_deal(subscriber, warehouse)

    run_alert_task()

    assert list_alerts(subscriber) == []


def test_deal_at_another_warehouse_does_not_alert(client, subscriber):
    post_deal(client, WarehouseFactory())

    run_alert_task()

    assert list_alerts(subscriber) == []


def test_duplicate_and_confirmation_do_not_alert_again(client, other_client, subscriber, warehouse):
    deal = post_deal(client, warehouse).json
    run_alert_task()

    post_deal(other_client, warehouse)
    other_client.post(f"/deals/{deal['id']}/confirm")
    run_alert_task()

    assert len(list_alerts(subscriber)) == 1


def test_late_upload_of_an_expired_deal_does_not_alert(client, subscriber, warehouse):
    post_deal(client, warehouse, capturedAt=get_past_time(days=15).isoformat())

    run_alert_task()

    assert list_alerts(subscriber) == []


def test_deal_hidden_before_the_task_does_not_alert(client, subscriber, warehouse):
    hide_deal(post_deal(client, warehouse).json["id"])

    run_alert_task()

    assert list_alerts(subscriber) == []


@pytest.mark.parametrize(
    ("track_item", "expected_type"), [(post_watch, "markdown"), (post_receipt, "price_drop")]
)
def test_specific_alert_replaces_new_deal(client, subscriber, warehouse, track_item, expected_type):
    track_item(subscriber, warehouse)
    post_deal(client, warehouse)

    run_alert_task()

    assert list_alerts(subscriber, "type") == [expected_type]


def test_announcement_waits_for_the_deals_observation(client, subscriber, warehouse):
    post_deal(client, warehouse)

    assert announce_deals() == 0


def test_repeated_evaluation_adds_no_alert(client, create_client, subscriber, warehouse):
    watcher, buyer = create_client(), create_client()
    post_watch(watcher, warehouse)
    post_receipt(buyer, warehouse)
    post_deal(client, warehouse)
    run_alert_task()

    run_sql("UPDATE price_observations SET is_pending = true")
    run_sql("INSERT INTO deal_announcements SELECT id FROM deals")
    run_alert_task()

    assert [len(list_alerts(device)) for device in (subscriber, watcher, buyer)] == [1, 1, 1]


def test_concurrent_tasks_alert_and_push_once(app, client, subscriber, warehouse, gateway):
    for index in range(5):
        post_deal(client, warehouse, itemNumber=f"1000{index}")

    run_concurrently([partial(run_alert_task, app)] * 4)

    assert (len(list_alerts(subscriber)), len(gateway.pushes)) == (5, 5)


def test_query_count_does_not_depend_on_subscribers(client, warehouse, record_queries):
    def count_queries(item_number, new_subscriber_count):
        SubscriptionFactory.create_batch(new_subscriber_count, warehouse=warehouse)
        with record_queries() as queries:
            post_deal(client, warehouse, itemNumber=item_number)
            run_alert_task()
        return len(queries)

    assert count_queries("1111", 1) == count_queries("2222", 20)
