import time

import pytest
from sqlalchemy import text

from tagdrop.shared.database import db
from tagdrop.shared.jobs import PROCESS_OBSERVATIONS_TASK
from tests.support.api_server import run_api_server
from tests.support.database import run_sql
from tests.support.proxy import OutageProxy
from tests.support.worker import run_worker, wait_until

# Only some disconnects coincide with the acknowledgement of a task.
DISCONNECT_COUNT = 40


@pytest.fixture(scope="module")
def redis_proxy(app):
    with OutageProxy(app.config["REDIS_URL"], 6379) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def database_proxy(environment):
    with OutageProxy(environment["DATABASE_URL"], 5432) as proxy:
        yield proxy


@pytest.fixture(scope="module")
def settings(environment, redis_proxy, database_proxy):
    return {**environment, "REDIS_URL": redis_proxy.url, "DATABASE_URL": database_proxy.url}


@pytest.fixture(scope="module")
def server_url(settings):
    with run_api_server(settings) as url:
        yield url


def is_waiting_for_lock():
    return run_sql(
        "SELECT 1 FROM pg_stat_activity"
        " WHERE datname = current_database() AND wait_event_type = 'Lock'"
    )


def list_alerted_ids(device):
    return [alert["refId"] for alert in device.send("GET", "/alerts").json()["items"]]


def assert_alerted_once(device, socket, *deals):
    wait_until(lambda: len(socket.alerts) >= len(deals))
    inbox = device.send("GET", "/alerts").json()["items"]
    assert [alert["refId"] for alert in reversed(inbox)] == [deal["id"] for deal in deals]
    assert {alert["id"] for alert in socket.alerts} == {alert["id"] for alert in inbox}


def test_scheduler_finishes_the_work_of_a_killed_worker(
    settings, warehouse, connect_subscriber, publish_deal
):
    device, socket = connect_subscriber(warehouse)
    with run_worker(settings) as kill_worker, db.engine.connect() as connection:
        # The task blocks after it has taken the observation and before it inserts the alert.
        connection.execute(text("LOCK TABLE alerts"))
        deal = publish_deal(warehouse)
        wait_until(is_waiting_for_lock)
        kill_worker()

    with run_worker(settings, has_scheduler=True):
        assert_alerted_once(device, socket, deal)


def test_post_made_while_redis_is_down_reaches_the_open_socket(
    settings, redis_proxy, warehouse, connect_subscriber, publish_deal
):
    device, socket = connect_subscriber(warehouse)
    with run_worker(settings, has_scheduler=True):
        first_deal = publish_deal(warehouse, itemNumber="1111")
        wait_until(lambda: socket.alerts)

        redis_proxy.drop()
        second_deal = publish_deal(warehouse, itemNumber="2222")
        redis_proxy.restore()

        assert_alerted_once(device, socket, first_deal, second_deal)


def test_busy_worker_continues_after_redis_disconnects(
    app, settings, redis_proxy, warehouse, connect_subscriber, publish_deal
):
    device, _ = connect_subscriber(warehouse)
    celery = app.extensions["celery"]
    with run_worker(settings, has_scheduler=True):
        first_deal = publish_deal(warehouse, itemNumber="1111")
        wait_until(lambda: list_alerted_ids(device))

        for _ in range(DISCONNECT_COUNT):
            for _ in range(30):
                celery.send_task(PROCESS_OBSERVATIONS_TASK, ignore_result=True)
                time.sleep(0.005)
            redis_proxy.drop()
            redis_proxy.restore()
        second_deal = publish_deal(warehouse, itemNumber="2222")

        wait_until(lambda: len(list_alerted_ids(device)) == 2)
    assert list_alerted_ids(device) == [second_deal["id"], first_deal["id"]]


def test_worker_continues_after_a_database_restart(
    settings, database_proxy, warehouse, connect_subscriber, publish_deal
):
    device, socket = connect_subscriber(warehouse)
    with run_worker(settings, has_scheduler=True):
        first_deal = publish_deal(warehouse, itemNumber="1111")
        wait_until(lambda: socket.alerts)

        database_proxy.drop()
        database_proxy.restore()
        second_deal = publish_deal(warehouse, itemNumber="2222")

        assert_alerted_once(device, socket, first_deal, second_deal)
