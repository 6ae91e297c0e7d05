from collections.abc import Callable
from typing import TypeVar

import gevent

ArgumentT = TypeVar("ArgumentT")
ResultT = TypeVar("ResultT")


def run_in_thread(function: Callable[[ArgumentT], ResultT], argument: ArgumentT) -> ResultT:
    """Call a blocking `function` without stalling the gevent worker's other requests."""

    # gevent logs every exception that escapes a pool thread, including expected ones.
    def call_function() -> ResultT | Exception:
        try:
            return function(argument)
        except Exception as error:
            return error

    result = gevent.get_hub().threadpool.apply(call_function)
    if isinstance(result, Exception):
        raise result
    return result
