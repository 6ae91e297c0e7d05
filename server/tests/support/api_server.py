"""The API as it is deployed: gunicorn with gevent workers, on a loopback port."""

import os
import signal
import socket
import subprocess
import sys
from contextlib import contextmanager
from uuid import uuid4

import requests

from tests.support.client import encode_image
from tests.support.database import SERVER_DIRECTORY

# The app gives up on a request after this many seconds.
APP_TIMEOUT = 15
STARTUP_TIMEOUT = 60


@contextmanager
def run_api_server(environment, worker_count=1, log_file=None, factory="tagdrop:create_app()"):
    """Yield the server's URL."""
    with socket.create_server(("127.0.0.1", 0)) as listener:
        options = ["--bind", f"fd://{listener.fileno()}", "--workers", str(worker_count)]
        process = subprocess.Popen(
            [sys.executable, "-m", "gunicorn", *options, factory],
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            pass_fds=[listener.fileno()],
            stderr=log_file,
        )
        url = f"http://127.0.0.1:{listener.getsockname()[1]}"
    try:
        # The socket is already listening, so this request waits for a worker to start.
        requests.get(f"{url}/health", timeout=STARTUP_TIMEOUT)
        yield url
    finally:
        # Unlike SIGTERM, this does not wait for idle connections.
        process.send_signal(signal.SIGINT)
        process.wait()


class HttpDevice:
    """A new device that calls a running server."""

    def __init__(self, server_url, headers=None):
        self.server_url = server_url
        self.device_id = uuid4()
        self.headers = {"X-Device-Id": str(self.device_id), **(headers or {})}

    def send(self, method, path, headers=None, **options):
        return requests.request(
            method,
            self.server_url + path,
            headers={**self.headers, **(headers or {})},
            timeout=APP_TIMEOUT,
            **options,
        )

    def upload_photo(self, **options):
        return self.send("POST", "/media", files={"file": encode_image()}, **options)

    def build_post(self, warehouse, **fields):
        return {
            "warehouseId": str(warehouse.id),
            "itemNumber": "123456",
            "description": "Cordless vacuum",
            "price": "14.97",
            "photoUrl": self.upload_photo().json()["url"],
            **fields,
        }
