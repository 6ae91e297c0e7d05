import gevent
from flask import Flask, request
from flask.typing import ResponseReturnValue

from tagdrop.shared.errors import ApiError

# Below the app's 15-second timeout, so that it receives an answer.
REQUEST_TIMEOUT_SECONDS = 8


class TimeLimitedFlask(Flask):
    """Aborts a view that waits too long, such as on a database that has stopped answering.

    The limit applies under gunicorn's gevent worker. SQLAlchemy discards an interrupted connection.
    """

    def dispatch_request(self) -> ResponseReturnValue:
        # Receiving a photo over a weak signal does not count against the limit.
        request.get_data()
        with gevent.Timeout(REQUEST_TIMEOUT_SECONDS) as timeout:
            try:
                return super().dispatch_request()
            # An interrupted driver can replace the timeout with an error of its own.
            except (gevent.Timeout, Exception):
                if timeout.pending:
                    raise
        self.logger.error("%s timed out", request.endpoint)
        raise ApiError(503, "request_timeout", "The request timed out. Retry it.")
