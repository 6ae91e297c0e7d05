"""Each test run has its own PostgreSQL database, media directory and Redis key prefix."""

import shutil
import threading
from contextlib import contextmanager
from uuid import uuid4

import pytest
from hypothesis import settings
from redis import Redis
from sqlalchemy import Engine, event

from tagdrop import create_app
from tagdrop.modules.alerts.gateway import set_push_gateway
from tagdrop.modules.warehouses.postal_data import store_postal_data
from tagdrop.shared.database import db
from tests.support import database
from tests.support.client import DeviceClient
from tests.support.factories import DeviceFactory, WarehouseFactory
from tests.support.tracking import RecordingGateway

settings.register_profile("default", derandomize=True, deadline=None, database=None)
settings.load_profile("default")


@pytest.fixture(scope="session")
def environment(tmp_path_factory):
    """The environment variables of the application under test."""
    run_name = f"tagdrop_test_{uuid4().hex[:12]}"
    with database.create_temporary_database(run_name) as database_url:
        yield {
            "DATABASE_URL": database_url,
            "REDIS_KEY_PREFIX": run_name,
            "MEDIA_DIRECTORY": str(tmp_path_factory.mktemp("media")),
            "CLAIM_WINDOW_DAYS": "30",
            "RATELIMIT_ENABLED": "false",
            "TRUSTED_PROXIES": "",
            "CORS_ORIGINS": "",
            "MAIL_SERVER": "",
        }


@pytest.fixture(scope="session")
def app(environment):
    app = create_app(environment)
    database.migrate(app)
    yield app
    for thread in threading.enumerate():
        if isinstance(thread, threading.Timer):
            thread.join()
    with Redis.from_url(app.config["REDIS_URL"]) as redis:
        for key in redis.scan_iter(f"*{environment['REDIS_KEY_PREFIX']}*", count=1000):
            redis.delete(key)


@pytest.fixture(autouse=True)
def reset_state(app):
    """Run the test in an application context, then delete its rows and files."""
    with app.app_context():
        yield
        db.session.rollback()
        database.delete_all_rows()
    shutil.rmtree(app.config["MEDIA_DIRECTORY"], ignore_errors=True)


@pytest.fixture(autouse=True)
def gateway(app):
    """Record what the application hands to the push gateway."""
    gateway = RecordingGateway()
    set_push_gateway(app, gateway)
    return gateway


@pytest.fixture
def build_app(environment):
    """Return a function that builds another application with some settings changed."""
    apps = []

    def build(**overrides):
        apps.append(create_app({**environment, **overrides}))
        return apps[-1]

    yield build
    for app in apps:
        with app.app_context():
            for engine in db.engines.values():
                engine.dispose()


@pytest.fixture
def create_client(app):
    """Return a function that creates a device and returns a client that sends its id."""
    return lambda: DeviceClient(app, device_id=DeviceFactory().id)


@pytest.fixture
def client(create_client):
    return create_client()


@pytest.fixture
def other_client(create_client):
    return create_client()


@pytest.fixture
def warehouse():
    return WarehouseFactory()


@pytest.fixture(scope="session")
def postal_data(app):
    with app.app_context():
        store_postal_data()
        db.session.commit()


@pytest.fixture
def record_queries():
    """Return a context manager that yields the list of SQL statements run inside it."""

    @contextmanager
    def record():
        statements = []

        def append_statement(connection, cursor, statement, *args):
            statements.append(statement)

        event.listen(Engine, "before_cursor_execute", append_statement)
        try:
            yield statements
        finally:
            event.remove(Engine, "before_cursor_execute", append_statement)

    return record
