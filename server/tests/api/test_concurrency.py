from collections import Counter
from functools import partial

import pytest

from tagdrop.modules.deals.models import Deal, DealAnnouncement, DealVote
from tagdrop.modules.devices.models import Device
from tagdrop.modules.media.models import Photo
from tagdrop.modules.observations.models import PriceObservation
from tests.support.api_server import HttpDevice
from tests.support.client import build_key_header, get_deal_count, run_concurrently
from tests.support.database import count_rows
from tests.support.factories import DealFactory

REQUEST_COUNT = 20


@pytest.fixture
def device(cluster_url):
    return HttpDevice(cluster_url)


@pytest.fixture
def devices(cluster_url):
    return [HttpDevice(cluster_url) for _ in range(REQUEST_COUNT)]


def count_statuses(responses):
    return Counter(response.status_code for response in responses)


def test_simultaneous_posts_with_one_key_get_one_response(device, warehouse):
    request = {"json": device.build_post(warehouse), "headers": build_key_header()}

    responses = run_concurrently(
        [partial(device.send, "POST", "/deals", **request)] * REQUEST_COUNT
    )

    assert count_statuses(responses) == {201: REQUEST_COUNT}
    assert len({response.content for response in responses}) == 1
    assert (count_rows(Deal), count_rows(PriceObservation)) == (1, 1)


def test_simultaneous_posts_from_different_devices_yield_one_deal(devices, warehouse):
    posts = [
        partial(item.send, "POST", "/deals", json=item.build_post(warehouse)) for item in devices
    ]

    responses = run_concurrently(posts)

    assert count_statuses(responses) == {201: 1, 200: REQUEST_COUNT - 1}
    assert (count_rows(Deal), count_rows(DealAnnouncement)) == (1, 1)


def test_simultaneous_prices_leave_one_card_per_item(client, devices, warehouse):
    posts = [
        item.build_post(warehouse, itemNumber=f"100{index % 4}", price=f"{index}.97")
        for index, item in enumerate(devices)
    ]

    responses = run_concurrently(
        [
            partial(item.send, "POST", "/deals", json=post)
            for item, post in zip(devices, posts, strict=True)
        ]
    )

    assert count_statuses(responses) == {201: REQUEST_COUNT}
    assert count_rows(Deal, Deal.is_listed) == get_deal_count(client, warehouse) == 4


def test_simultaneous_uploads_with_one_key_store_one_photo(app, device):
    run_concurrently([partial(device.upload_photo, headers=build_key_header())] * REQUEST_COUNT)

    assert count_rows(Photo) == 1
    assert len(list(app.config["MEDIA_DIRECTORY"].rglob("*.thumbnail.jpg"))) == 1


def test_simultaneous_first_requests_create_one_device(device):
    requests = [partial(device.send, "GET", "/me"), partial(device.send, "PUT", "/me", json={})]

    responses = run_concurrently(requests * (REQUEST_COUNT // 2))

    assert count_statuses(responses) == {200: REQUEST_COUNT}
    assert count_rows(Device) == 1


def test_simultaneous_votes_count_once_per_device(devices):
    path = f"/deals/{DealFactory().id}/sold-out"

    responses = run_concurrently([partial(item.send, "POST", path) for item in devices[:2]] * 10)

    assert {response.json()["status"] for response in responses} == {"active"}
    assert count_rows(DealVote) == 2


def test_three_simultaneous_reports_hide_the_deal(client, devices):
    path = f"/deals/{DealFactory().id}"

    run_concurrently([partial(item.send, "POST", f"{path}/report") for item in devices[:3]])

    assert client.get(path).json["code"] == "deal_removed"
