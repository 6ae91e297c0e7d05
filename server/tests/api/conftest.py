import pytest

from tests.support.api_server import run_api_server


@pytest.fixture(scope="package")
def cluster_url(app, environment):
    """The URL of two API processes, with rate limits, that trust loopback as their proxy."""
    settings = {**environment, "RATELIMIT_ENABLED": "true", "TRUSTED_PROXIES": "127.0.0.1"}
    with run_api_server(settings, worker_count=2) as url:
        yield url
