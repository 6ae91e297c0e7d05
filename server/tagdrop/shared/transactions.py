"""Transactions of background jobs."""

from collections.abc import Callable
from typing import TypeVar

from psycopg.errors import DeadlockDetected, ForeignKeyViolation
from sqlalchemy.exc import DBAPIError

from tagdrop.shared.database import db

MAX_ATTEMPTS = 3

ResultT = TypeVar("ResultT")


def run_transaction(work: Callable[[], ResultT]) -> ResultT:
    """Call `work` and commit. Repeat it if it collides with a request that deletes its rows."""
    for _ in range(MAX_ATTEMPTS):
        try:
            result = work()
            db.session.commit()
        except DBAPIError as error:
            if not isinstance(error.orig, DeadlockDetected | ForeignKeyViolation):
                raise
            db.session.rollback()
        else:
            return result
    # PostgreSQL's own message can quote a device id, so it is not chained.
    raise RuntimeError(f"{work.__name__} collided with other writes in {MAX_ATTEMPTS} attempts")
