from collections.abc import Callable
from functools import wraps
from typing import Any

from flask import Response

from tagdrop.modules.devices.idempotency import run_once
from tagdrop.shared.authentication import get_device_id
from tagdrop.shared.database import db


def idempotent_write(view: Callable[..., Response]) -> Callable[..., Response]:
    """Run `view` in one transaction with the device's row and the request's idempotency key.

    Apply it as the innermost decorator, so that it receives the parsed arguments. An exception
    rolls everything back, which leaves the key free for a retry.
    """

    @wraps(view)
    def run_view(*args: Any, **kwargs: Any) -> Response:
        response = run_once(get_device_id(), [args, kwargs], lambda: view(*args, **kwargs))
        db.session.commit()
        return response

    vars(run_view)["is_idempotent"] = True
    return run_view
