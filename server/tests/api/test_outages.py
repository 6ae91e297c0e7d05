from uuid import uuid4

import pytest

from tagdrop.modules.deals.models import Deal, DealAnnouncement
from tagdrop.modules.observations.models import PriceObservation
from tests.support.api_server import HttpDevice, run_api_server
from tests.support.client import build_key_header
from tests.support.database import count_rows
from tests.support.proxy import OutageProxy

OUTAGES = [OutageProxy.drop, OutageProxy.stall]


@pytest.fixture(scope="module")
def database_proxy(environment):
    with OutageProxy(environment["DATABASE_URL"], 5432) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def redis_proxy(app):
    with OutageProxy(app.config["REDIS_URL"], 6379) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def log_path(tmp_path_factory):
    return tmp_path_factory.mktemp("logs") / "api.log"


@pytest.fixture(scope="module")
def server_url(environment, database_proxy, redis_proxy, log_path):
    settings = {
        **environment,
        "DATABASE_URL": database_proxy.url,
        "REDIS_URL": redis_proxy.url,
        "RATELIMIT_ENABLED": "true",
    }
    with log_path.open("w") as log_file, run_api_server(settings, log_file=log_file) as url:
        yield url


@pytest.fixture
def device(server_url, database_proxy, redis_proxy):
    yield HttpDevice(server_url)
    database_proxy.restore()
    redis_proxy.restore()


def test_health_is_ok(device):
    assert device.send("GET", "/health").json() == {"status": "ok", "redis": "ok"}


@pytest.mark.parametrize("start_outage", OUTAGES)
def test_health_is_degraded_without_redis(device, redis_proxy, start_outage):
    start_outage(redis_proxy)

    response = device.send("GET", "/health")

    assert (response.status_code, response.json()["redis"]) == (200, "degraded")


@pytest.mark.parametrize("start_outage", OUTAGES)
def test_post_without_redis_is_stored_with_its_alerts_queued(
    device, redis_proxy, warehouse, start_outage
):
    post = device.build_post(warehouse)
    start_outage(redis_proxy)

    response = device.send("POST", "/deals", json=post)

    assert response.status_code == 201
    assert count_rows(PriceObservation, PriceObservation.is_pending) == 1
    assert count_rows(DealAnnouncement) == 1


@pytest.mark.parametrize("start_outage", OUTAGES)
def test_read_works_without_redis(device, redis_proxy, start_outage):
    start_outage(redis_proxy)

    assert device.send("GET", "/warehouses").status_code == 200


def test_votes_stay_limited_without_redis(device, redis_proxy):
    redis_proxy.drop()

    responses = [device.send("POST", f"/deals/{uuid4()}/report") for _ in range(21)]

    assert responses[-1].status_code == 429


@pytest.mark.parametrize("path", ["/health", "/warehouses"])
def test_read_is_503_without_postgresql(device, database_proxy, path):
    database_proxy.drop()

    response = device.send("GET", path)

    assert (response.status_code, response.json()["code"]) == (503, "database_unavailable")


@pytest.mark.parametrize("start_outage", OUTAGES)
def test_post_refused_during_a_database_outage_lands_once_on_retry(
    device, database_proxy, warehouse, start_outage
):
    request = {"json": device.build_post(warehouse), "headers": build_key_header()}
    start_outage(database_proxy)
    refusal = device.send("POST", "/deals", **request)
    database_proxy.restore()

    retry = device.send("POST", "/deals", **request)

    assert (refusal.status_code, retry.status_code) == (503, 201)
    assert count_rows(Deal) == 1


@pytest.mark.parametrize(("method", "body"), [("GET", None), ("PUT", {"pushEnabled": False})])
def test_first_request_after_a_database_restart_succeeds(device, database_proxy, method, body):
    device.send(method, "/me", json=body)
    database_proxy.drop()
    database_proxy.restore()

    assert device.send(method, "/me", json=body).status_code == 200


def test_failures_do_not_log_the_device_id(device, database_proxy, redis_proxy, log_path):
    device.send("GET", "/me")
    database_proxy.drop()
    redis_proxy.drop()

    device.send("PUT", "/me", json={"pushEnabled": False})

    assert "Database unavailable" in log_path.read_text()
    assert str(device.device_id) not in log_path.read_text()
