from uuid import uuid4

from tagdrop.modules.deals.models import DealStatus
from tagdrop.modules.shopping import service
from tests.support.client import build_key_header
from tests.support.factories import DealFactory, get_past_time
from tests.support.tracking import hide_deal


def add_item(client, **fields):
    return client.post("/shopping", json={"title": "Milk", **fields}, headers=build_key_header())


def list_items(client, field):
    return [item[field] for item in client.get("/shopping").json["items"]]


def test_free_text_item_has_no_deal(client):
    response = add_item(client, title="  Oat   milk ")

    assert response.status_code == 201
    assert response.json["title"] == "Oat milk"
    assert (response.json["checked"], response.json["dealId"], response.json["deal"]) == (
        False,
        None,
        None,
    )


def test_item_shows_its_deal(client):
    deal = DealFactory()

    item = add_item(client, dealId=str(deal.id)).json

    assert item["deal"] == {
        "warehouseId": str(deal.warehouse_id),
        "itemNumber": deal.item_number,
        "price": "14.97",
        "thumbnailUrl": f"/media/{deal.photo_id}.thumbnail.jpg",
        "blurHash": deal.blur_hash,
        "status": "active",
    }


def test_item_shows_that_its_deal_sold_out(client):
    deal = DealFactory(status=DealStatus.SOLD_OUT)

    assert add_item(client, dealId=str(deal.id)).json["deal"]["status"] == "sold_out"


def test_item_follows_a_further_markdown(client, warehouse):
    deal = DealFactory(warehouse=warehouse, item_number="555", confirmed_days_ago=2)
    add_item(client, dealId=str(deal.id))

    markdown = DealFactory(warehouse=warehouse, item_number="555", price="9.97")

    (item,) = client.get("/shopping").json["items"]
    assert item["dealId"] == str(markdown.id)
    assert (item["deal"]["price"], item["deal"]["status"]) == ("9.97", "active")


def test_item_is_sold_out_when_its_further_markdown_is(client, warehouse):
    deal = DealFactory(warehouse=warehouse, item_number="555", confirmed_days_ago=2)
    DealFactory(warehouse=warehouse, item_number="555", price="9.97", status=DealStatus.SOLD_OUT)

    assert add_item(client, dealId=str(deal.id)).json["deal"]["status"] == "sold_out"


def test_item_ignores_a_deal_at_another_warehouse(client):
    deal = DealFactory(item_number="555", status=DealStatus.SOLD_OUT)
    DealFactory(item_number="555")

    assert add_item(client, dealId=str(deal.id)).json["dealId"] == str(deal.id)


def test_item_outlives_its_hidden_deal(client):
    deal = DealFactory()
    add_item(client, dealId=str(deal.id))

    hide_deal(deal.id)

    assert list_items(client, "deal") == [None]


def test_unknown_deal_leaves_a_free_text_item(client):
    response = add_item(client, dealId=str(uuid4()))

    assert (response.status_code, response.json["dealId"]) == (201, None)


def test_deleting_checked_items_keeps_the_others(client):
    item_ids = [add_item(client, title=title).json["id"] for title in ("Milk", "Eggs", "Rice")]
    for item_id in item_ids[:2]:
        client.patch(f"/shopping/{item_id}", json={"checked": True})
    assert list_items(client, "checked") == [True, True, False]

    for item_id in item_ids[:2]:
        client.delete(f"/shopping/{item_id}")

    assert list_items(client, "title") == ["Rice"]


def test_recreated_item_returns_to_its_position(client):
    add_item(client, title="Eggs")

    add_item(client, title="Milk", checked=True, addedAt=get_past_time(days=1).isoformat())

    assert list_items(client, "title") == ["Milk", "Eggs"]
    assert list_items(client, "checked") == [True, False]


def test_create_with_a_stored_id_returns_the_stored_item(client):
    item = add_item(client, id=str(uuid4())).json

    response = add_item(client, id=item["id"])

    assert (response.status_code, response.json) == (200, item)


def test_create_with_the_id_of_another_device_is_a_conflict(client, other_client):
    item = add_item(other_client).json

    assert add_item(client, id=item["id"]).status_code == 409


def test_repeated_delete_succeeds(client):
    url = f"/shopping/{add_item(client).json['id']}"

    assert [client.delete(url).status_code for _ in range(2)] == [204, 204]


def test_another_device_cannot_change_or_delete_an_item(client, other_client):
    url = f"/shopping/{add_item(client).json['id']}"

    responses = [other_client.patch(url, json={"checked": True}), other_client.delete(url)]

    assert [response.status_code for response in responses] == [404, 404]
    assert list_items(client, "checked") == [False]


def test_full_list_refuses_another_item(client, monkeypatch):
    monkeypatch.setattr(service, "MAX_SHOPPING_ITEMS_PER_DEVICE", 1)
    add_item(client)

    assert add_item(client).json["code"] == "record_limit_reached"


def test_list_takes_one_query(client, record_queries):
    for deal in DealFactory.create_batch(3):
        add_item(client, dealId=str(deal.id))

    with record_queries() as queries:
        client.get("/shopping")

    assert len(queries) == 1
