from datetime import datetime

from tagdrop.modules.deals import tasks
from tagdrop.modules.deals.models import DealAnnouncement, DealStatus
from tagdrop.modules.observations.models import PriceObservation
from tests.support.client import get_deal_count, list_feed_values
from tests.support.database import count_rows
from tests.support.factories import DealFactory, get_past_time


def confirm_deal(client, deal, captured_at=None):
    body = {"capturedAt": captured_at.isoformat()} if captured_at else None
    return client.post(f"/deals/{deal.id}/confirm", json=body)


def test_confirmation_advances_last_confirmed_at_to_its_capture_time(client):
    deal = DealFactory(confirmed_days_ago=5)
    captured_at = get_past_time(days=1)

    response = confirm_deal(client, deal, captured_at)

    assert datetime.fromisoformat(response.json["lastConfirmedAt"]) == captured_at


def test_confirmation_writes_an_observation_and_no_announcement(client):
    confirm_deal(client, DealFactory())

    assert (count_rows(PriceObservation), count_rows(DealAnnouncement)) == (1, 0)


def test_confirmation_counts_once_per_device_and_day(client, other_client):
    deal = DealFactory(confirmed_days_ago=5)
    captured_at = get_past_time(days=2)

    confirm_deal(client, deal, captured_at)
    confirm_deal(client, deal, captured_at)
    confirm_deal(client, deal)
    confirm_deal(other_client, deal)

    assert count_rows(PriceObservation) == 3


def test_confirmation_does_not_revive_a_sold_out_deal(client):
    response = confirm_deal(client, DealFactory(status=DealStatus.SOLD_OUT))

    assert response.json["status"] == "sold_out"
    assert count_rows(PriceObservation) == 0


def test_deal_expires_14_days_after_its_last_confirmation(client, warehouse):
    expired_deal = DealFactory(warehouse=warehouse, confirmed_days_ago=14)
    confirmed_deal = DealFactory(
        warehouse=warehouse, posted_at=get_past_time(days=30), confirmed_days_ago=13.9
    )

    tasks.expire_deals.run()

    assert client.get(f"/deals/{expired_deal.id}").json["status"] == "sold_out"
    assert list_feed_values(client, warehouse) == [str(confirmed_deal.id)]
    assert get_deal_count(client, warehouse) == 1


def test_expiry_keeps_a_hidden_deal_hidden(client):
    deal = DealFactory(status=DealStatus.HIDDEN, confirmed_days_ago=20)

    tasks.expire_deals.run()

    assert client.get(f"/deals/{deal.id}").status_code == 404
