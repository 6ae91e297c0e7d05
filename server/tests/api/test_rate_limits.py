from itertools import count
from uuid import uuid4

import pytest
from redis import Redis

from tests.support.api_server import HttpDevice

DEVICE_VOTE_LIMIT = 20
ADDRESS_VOTE_LIMIT = 100

address_numbers = count(1)


@pytest.fixture
def create_device(cluster_url):
    """Return a function that creates devices behind an address that no other test uses."""
    headers = {"X-Forwarded-For": f"203.0.113.{next(address_numbers)}"}
    return lambda: HttpDevice(cluster_url, headers)


def send_votes(device, vote_count, action="report"):
    return [device.send("POST", f"/deals/{uuid4()}/{action}") for _ in range(vote_count)]


def test_vote_above_the_device_limit_is_refused_with_retry_after(create_device):
    *allowed, refused = send_votes(create_device(), DEVICE_VOTE_LIMIT + 1)

    assert {response.status_code for response in allowed} == {404}
    assert (refused.status_code, refused.json()["code"]) == (429, "rate_limited")
    assert 3000 < int(refused.headers["Retry-After"]) <= 3601


def test_reports_and_sold_out_votes_share_a_limit(create_device):
    device = create_device()
    send_votes(device, DEVICE_VOTE_LIMIT)

    assert send_votes(device, 1, "sold-out")[0].status_code == 429


def test_limited_device_can_still_read(create_device):
    device = create_device()
    send_votes(device, DEVICE_VOTE_LIMIT + 1)

    assert device.send("GET", "/warehouses").status_code == 200


def test_refused_votes_do_not_use_up_the_shared_address_limit(create_device):
    send_votes(create_device(), ADDRESS_VOTE_LIMIT + 1)

    assert send_votes(create_device(), 1)[0].status_code == 404


def test_new_device_ids_do_not_evade_the_address_limit(create_device):
    statuses = [
        send_votes(create_device(), 1)[0].status_code for _ in range(ADDRESS_VOTE_LIMIT + 1)
    ]

    assert statuses == [404] * ADDRESS_VOTE_LIMIT + [429]


def test_counters_are_in_redis_without_the_device_id(app, create_device):
    device = create_device()
    send_votes(device, 1)

    with Redis.from_url(app.config["REDIS_URL"], decode_responses=True) as redis:
        keys = " ".join(redis.scan_iter(f"*{app.config['REDIS_KEY_PREFIX']}*votes*", count=1000))

    assert device.headers["X-Forwarded-For"] in keys
    assert str(device.device_id) not in keys
