import pytest

from tagdrop.modules.deals import tasks
from tagdrop.modules.deals.models import DealStatus, OperatorNotice
from tagdrop.shared.mail import mail
from tests.support.client import DeviceClient, list_feed_values
from tests.support.database import count_rows
from tests.support.factories import DealFactory, DeviceFactory


@pytest.fixture
def deal(warehouse):
    return DealFactory(warehouse=warehouse)


@pytest.fixture
def mail_app(build_app):
    app = build_app(MAIL_SERVER="localhost", OPERATOR_EMAIL="operator@example.com")
    app.config["MAIL_SUPPRESS_SEND"] = True
    mail.init_app(app)
    return app


def vote_from_new_devices(app, deal, action, device_count=3):
    clients = [DeviceClient(app, DeviceFactory().id) for _ in range(device_count)]
    return [client.post(f"/deals/{deal.id}/{action}").json["status"] for client in clients]


def send_notices(app):
    with app.app_context(), mail.record_messages() as messages:
        tasks.notify_operator.run()
    return messages


@pytest.mark.parametrize(("action", "status"), [("report", "hidden"), ("sold-out", "sold_out")])
def test_third_device_changes_the_status(app, client, warehouse, deal, action, status):
    statuses = vote_from_new_devices(app, deal, action)

    assert statuses == ["active", "active", status]
    assert list_feed_values(client, warehouse) == []


@pytest.mark.parametrize("action", ["report", "sold-out"])
def test_repeated_votes_of_one_device_count_once(client, deal, action):
    statuses = {client.post(f"/deals/{deal.id}/{action}").json["status"] for _ in range(3)}

    assert statuses == {"active"}


def test_reports_and_sold_out_votes_count_separately(app, deal):
    vote_from_new_devices(app, deal, "report", 2)

    assert vote_from_new_devices(app, deal, "sold-out", 2) == ["active", "active"]


@pytest.mark.parametrize("action", ["report", "sold-out", "confirm"])
def test_vote_on_a_hidden_deal_reveals_nothing(client, action):
    deal = DealFactory(status=DealStatus.HIDDEN)

    response = client.post(f"/deals/{deal.id}/{action}")

    assert (response.status_code, response.json["code"]) == (404, "deal_removed")


def test_poster_removes_own_deal(client, warehouse):
    deal = DealFactory(warehouse=warehouse, posted_by=client.device_id)

    response = client.delete(f"/deals/{deal.id}")

    assert response.status_code == 204
    assert client.get(f"/deals/{deal.id}").json["code"] == "deal_removed"


def test_another_device_cannot_remove_a_deal(client, warehouse, deal):
    response = client.delete(f"/deals/{deal.id}")

    assert response.status_code == 404
    assert list_feed_values(client, warehouse) == [str(deal.id)]


def test_operator_gets_one_message_for_a_hidden_deal(mail_app, deal):
    vote_from_new_devices(mail_app, deal, "report")

    (message,) = send_notices(mail_app) + send_notices(mail_app)

    assert message.recipients == ["operator@example.com"]
    assert str(deal.id) in message.body


def test_notice_stays_queued_when_sending_fails(mail_app, deal, monkeypatch):
    def refuse_connection(message):
        raise ConnectionRefusedError

    vote_from_new_devices(mail_app, deal, "report")
    monkeypatch.setattr(mail, "send", refuse_connection)

    with pytest.raises(ConnectionRefusedError):
        send_notices(mail_app)

    assert count_rows(OperatorNotice) == 1


def test_no_notice_is_queued_without_mail_settings(app, deal):
    vote_from_new_devices(app, deal, "report")

    assert count_rows(OperatorNotice) == 0
