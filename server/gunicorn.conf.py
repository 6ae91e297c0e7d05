"""Settings for `gunicorn 'tagdrop:create_app()'`. Command-line options override them."""

import gc
import os

bind = f"{os.environ.get('HOST') or '127.0.0.1'}:{os.environ.get('PORT') or '8000'}"
workers = int(os.environ.get("WEB_CONCURRENCY") or 2)

# One gevent worker holds thousands of idle WebSockets, which would exhaust a thread pool.
worker_class = "gevent"
worker_connections = 4000
keepalive = 75
# Open WebSockets never finish, so a shutdown waits for all of this.
graceful_timeout = 5
# psycopg yields to other greenlets only if gevent patches the process before its import.
preload_app = False


def post_worker_init(worker: object) -> None:
    # A full collection would otherwise rescan the application's objects, pausing every request.
    gc.freeze()
