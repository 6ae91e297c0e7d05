"""Runs the SQL of the moderation section in docs/deployment.md."""

import re

import pytest

from tests.support.client import get_deal_count, list_feed_values, post_deal
from tests.support.database import SERVER_DIRECTORY, run_sql
from tests.support.factories import DealFactory

DOCUMENT = (SERVER_DIRECTORY.parent / "docs" / "deployment.md").read_text()


def run_documented_sql(heading, deal_id=None):
    script = re.search(rf"### {heading}\n.*?```sql\n(.*?);\n```", DOCUMENT, re.DOTALL)[1]
    for statement in script.replace(":'deal_id'", f"'{deal_id}'").split(";"):
        rows = run_sql(statement)
    return rows


@pytest.fixture
def deal_id(other_client, warehouse):
    return post_deal(other_client, warehouse).json["id"]


def report_deal(deal_id, clients):
    return [client.post(f"/deals/{deal_id}/report").json["status"] for client in clients]


def test_list_shows_reported_and_hidden_posts_only(client, deal_id):
    report_deal(deal_id, [client])
    hidden_deal = DealFactory(status="hidden")
    DealFactory(status="hidden", is_removed_by_poster=True)
    DealFactory()

    rows = run_documented_sql("List reported and hidden posts")

    assert [(str(row.id), row.report_count) for row in rows] == [
        (str(hidden_deal.id), 0),
        (deal_id, 1),
    ]


def test_hidden_post_leaves_every_response(client, warehouse, deal_id):
    photo_url = client.get(f"/deals/{deal_id}").json["photoUrl"]

    run_documented_sql("Hide a post", deal_id)

    assert list_feed_values(client, warehouse) == []
    assert get_deal_count(client, warehouse) == 0
    assert (
        client.get(f"/search?q=vacuum&lat={warehouse.lat}&lng={warehouse.lng}").json["items"] == []
    )
    assert client.get(f"/items/123456?warehouseId={warehouse.id}").json["lastPrice"] is None
    assert client.get(f"/deals/{deal_id}").json["code"] == "deal_removed"
    assert client.get(photo_url).status_code == 404


def test_restored_post_returns_to_the_feed(client, warehouse, deal_id):
    run_documented_sql("Hide a post", deal_id)

    run_documented_sql("Restore a post", deal_id)

    assert list_feed_values(client, warehouse) == [deal_id]
    assert get_deal_count(client, warehouse) == 1


def test_restored_post_is_hidden_again_only_by_three_other_devices(create_client, deal_id):
    first_reporters = [create_client() for _ in range(3)]
    report_deal(deal_id, first_reporters)
    run_documented_sql("Restore a post", deal_id)

    statuses = report_deal(deal_id, first_reporters + [create_client() for _ in range(3)])

    assert statuses == ["active"] * 5 + ["hidden"]


def test_restore_dismisses_reports_below_the_threshold(create_client, deal_id):
    report_deal(deal_id, [create_client(), create_client()])

    run_documented_sql("Restore a post", deal_id)

    assert report_deal(deal_id, [create_client()]) == ["active"]


def test_post_removed_by_its_poster_is_not_restored(other_client, warehouse, deal_id):
    other_client.delete(f"/deals/{deal_id}")

    run_documented_sql("Restore a post", deal_id)

    assert list_feed_values(other_client, warehouse) == []
