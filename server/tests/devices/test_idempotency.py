from uuid import uuid4

from tagdrop.modules.deals.models import Deal
from tagdrop.modules.devices import tasks
from tagdrop.modules.media.models import Photo
from tagdrop.modules.observations.models import PriceObservation
from tests.support.client import build_key_header, build_post, encode_image, upload_photo
from tests.support.database import count_rows, run_sql
from tests.support.factories import DealFactory, get_past_time


def test_repeat_returns_the_first_status_and_body(client, warehouse):
    request = {"json": build_post(client, warehouse), "headers": build_key_header()}
    first = client.post("/deals", **request)

    repeat = client.post("/deals", **request)

    assert (repeat.status_code, repeat.json) == (201, first.json)
    assert count_rows(PriceObservation) == 1


def test_repeat_compares_parsed_content(client, warehouse):
    post, headers = build_post(client, warehouse, price="15.00"), build_key_header()
    client.post("/deals", json=post, headers=headers)

    repeat = client.post(
        "/deals", json={**post, "price": "15", "category": "other"}, headers=headers
    )

    assert repeat.status_code == 201


def test_key_with_different_content_is_rejected(client, warehouse):
    post, headers = build_post(client, warehouse), build_key_header()
    client.post("/deals", json=post, headers=headers)

    response = client.post("/deals", json={**post, "price": "9.97"}, headers=headers)

    assert (response.status_code, response.json["code"]) == (422, "idempotency_key_reused")
    assert count_rows(Deal) == 1


def test_key_of_another_route_is_rejected(client):
    deal, headers = DealFactory(), build_key_header()
    client.post(f"/deals/{deal.id}/report", headers=headers)

    response = client.post(f"/deals/{deal.id}/sold-out", headers=headers)

    assert response.json["code"] == "idempotency_key_reused"


def test_keys_are_scoped_to_the_device(client, other_client):
    headers = build_key_header()

    upload_photo(client, headers=headers)
    upload_photo(other_client, headers=headers)

    assert count_rows(Photo) == 2


def test_repeated_upload_returns_the_same_photo(client):
    headers = build_key_header()

    assert upload_photo(client, headers=headers).json == upload_photo(client, headers=headers).json


def test_key_with_a_different_file_is_rejected(client):
    headers = build_key_header()
    upload_photo(client, headers=headers)

    response = upload_photo(client, encode_image(image_format="PNG"), headers=headers)

    assert response.json["code"] == "idempotency_key_reused"


def test_refused_request_leaves_its_key_free(client, warehouse):
    post, headers = build_post(client, warehouse), build_key_header()
    client.post("/deals", json={**post, "warehouseId": str(uuid4())}, headers=headers)

    assert client.post("/deals", json=post, headers=headers).status_code == 201


def test_repeated_delete_returns_204(client):
    path, headers = f"/deals/{DealFactory(posted_by=client.device_id).id}", build_key_header()
    client.delete(path, headers=headers)

    assert client.delete(path, headers=headers).status_code == 204


def test_malformed_key_is_rejected(client):
    response = client.put("/me", json={}, headers={"Idempotency-Key": "1"})

    assert list(response.json["errors"]) == ["Idempotency-Key"]


def test_cleanup_keeps_keys_for_90_days(client):
    kept_key = uuid4()
    for key, age_days in [(kept_key, 89), (uuid4(), 91)]:
        client.put("/me", json={}, headers=build_key_header(key))
        run_sql(
            "UPDATE idempotency_keys SET created_at = :time WHERE key = :key",
            time=get_past_time(days=age_days),
            key=key,
        )

    tasks.delete_old_keys.run()

    assert run_sql("SELECT key FROM idempotency_keys") == [(kept_key,)]
