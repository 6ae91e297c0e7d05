from uuid import UUID

import pytest

from tagdrop.modules.alerts import delivery
from tagdrop.modules.deals.models import DealStatus
from tagdrop.modules.deals.tasks import expire_deals
from tests.support.client import post_deal
from tests.support.factories import DealFactory, SubscriptionFactory
from tests.support.tracking import hide_deal, list_alerts, run_alert_task, subscribe


def fail_delivery(pushes):
    raise ConnectionError


def test_gateway_receives_the_inbox_payload(client, other_client, warehouse, gateway):
    subscribe(other_client, warehouse)
    post_deal(client, warehouse)

    run_alert_task()

    assert gateway.pushes == [(other_client.device_id, list_alerts(other_client)[0])]


def test_disabled_push_keeps_the_inbox_row(client, other_client, warehouse, gateway):
    subscribe(other_client, warehouse)
    other_client.put("/me", json={"pushEnabled": False})
    post_deal(client, warehouse)

    run_alert_task()

    assert (gateway.pushes, len(list_alerts(other_client))) == ([], 1)


def test_failed_delivery_is_repeated(client, other_client, warehouse, gateway, monkeypatch):
    subscribe(other_client, warehouse)
    post_deal(client, warehouse)
    with monkeypatch.context() as patch:
        patch.setattr(gateway, "send_alerts", fail_delivery)
        with pytest.raises(ConnectionError):
            run_alert_task()

    run_alert_task()

    assert (len(gateway.pushes), len(list_alerts(other_client))) == (1, 1)


def test_delivery_continues_past_one_batch(client, warehouse, gateway):
    SubscriptionFactory.create_batch(delivery.BATCH_SIZE + 1, warehouse=warehouse)
    post_deal(client, warehouse)

    run_alert_task()

    assert len({push.device_id for push in gateway.pushes}) == delivery.BATCH_SIZE + 1


def test_new_deal_changes_the_feed(client, warehouse, gateway):
    deal = post_deal(client, warehouse).json

    run_alert_task()

    assert gateway.feed_changes == [(warehouse.id, UUID(deal["id"]))]


def test_superseded_deal_changes_the_feed(warehouse, gateway):
    old_deal = DealFactory(warehouse=warehouse, item_number="555", confirmed_days_ago=2)
    run_alert_task()
    gateway.feed_changes.clear()

    new_deal = DealFactory(warehouse=warehouse, item_number="555", price="9.97")
    run_alert_task()

    assert {change.deal_id for change in gateway.feed_changes} == {old_deal.id, new_deal.id}


@pytest.mark.parametrize("remove_deal", [hide_deal, lambda deal_id: expire_deals.run()])
def test_deal_that_leaves_changes_the_feed(warehouse, gateway, remove_deal):
    deal = DealFactory(warehouse=warehouse, confirmed_days_ago=15)
    run_alert_task()
    gateway.feed_changes.clear()

    remove_deal(deal.id)
    run_alert_task()

    assert gateway.feed_changes == [(warehouse.id, deal.id)]


def test_deal_that_never_enters_leaves_the_feed_unchanged(gateway):
    DealFactory(status=DealStatus.SOLD_OUT)

    run_alert_task()

    assert gateway.feed_changes == []
