import pytest

from tagdrop.modules.media.models import PhotoPurpose
from tagdrop.modules.media.storage import format_photo_url
from tests.support.client import DeviceClient, post_deal, upload_photo
from tests.support.database import run_sql
from tests.support.factories import PhotoFactory


@pytest.fixture
def anonymous_client(app):
    return DeviceClient(app, None)


def test_unused_photo_is_readable_only_by_its_uploader(client, other_client, anonymous_client):
    url = upload_photo(client).json["url"]

    statuses = [reader.get(url).status_code for reader in (client, other_client, anonymous_client)]

    assert statuses == [200, 404, 404]


@pytest.mark.parametrize("field", ["photoUrl", "thumbnailUrl"])
def test_deal_photo_loads_without_a_device_id(client, anonymous_client, warehouse, field):
    response = anonymous_client.get(post_deal(client, warehouse).json[field])

    assert response.status_code == 200
    assert response.headers["Cache-Control"] == "private, max-age=86400"


@pytest.mark.parametrize("field", ["photoUrl", "thumbnailUrl"])
def test_photo_of_a_hidden_deal_is_private_again(client, anonymous_client, warehouse, field):
    url = post_deal(client, warehouse).json[field]

    run_sql("UPDATE deals SET status = 'hidden', posted_by = NULL")
    run_sql("UPDATE photos SET device_id = NULL")

    assert anonymous_client.get(url).status_code == 404


def test_unchanged_photo_is_not_sent_again(client):
    url = upload_photo(client).json["url"]
    etag = client.get(url).headers["ETag"]

    assert client.get(url, headers={"If-None-Match": etag}).status_code == 304


def test_deal_cannot_use_another_device_photo(client, other_client, warehouse):
    url = upload_photo(other_client).json["url"]

    assert post_deal(client, warehouse, photoUrl=url).json["code"] == "photo_not_found"


def test_deal_cannot_use_a_receipt_photo(client, warehouse):
    photo = PhotoFactory(device_id=client.device_id, purpose=PhotoPurpose.RECEIPT)

    response = post_deal(client, warehouse, photoUrl=format_photo_url(photo.id))

    assert (response.status_code, response.json["code"]) == (422, "photo_not_found")
