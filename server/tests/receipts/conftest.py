import pytest

from tagdrop.shared import clock
from tests.support.client import post_deal
from tests.support.tracking import run_alert_task


@pytest.fixture
def post_price(create_client, warehouse):
    """Return a function that posts a deal from another device and runs the alert task."""
    poster = create_client()

    def post(price, **fields):
        deal = post_deal(poster, warehouse, price=price, **fields).json
        run_alert_task()
        return deal

    return post


@pytest.fixture
def set_time(monkeypatch):
    return lambda time: monkeypatch.setattr(clock, "get_current_time", lambda: time)
