"""The Celery worker as it is deployed."""

import os
import signal
import subprocess
import sys
import time
from contextlib import contextmanager, suppress
from pathlib import Path
from tempfile import TemporaryDirectory

from tests.support.database import SERVER_DIRECTORY

# Covers the worker's startup and one period of the scheduler.
DELIVERY_TIMEOUT = 60


@contextmanager
def run_worker(environment, has_scheduler=False, log_file=None):
    """Yield a function that kills the worker and its child processes."""
    with TemporaryDirectory() as directory:
        command = [sys.executable, "-m", "celery", "-A", "tagdrop.worker", "worker"]
        command += ["--concurrency=2", "--without-mingle", "--without-gossip"]
        if has_scheduler:
            command += ["--beat", f"--schedule={Path(directory) / 'schedule'}"]
        process = subprocess.Popen(
            command,
            cwd=SERVER_DIRECTORY,
            env={**os.environ, **environment},
            stdout=subprocess.DEVNULL,
            stderr=log_file,
            start_new_session=True,
        )

        def kill_worker():
            if process.returncode is None:
                with suppress(ProcessLookupError):
                    os.killpg(process.pid, signal.SIGKILL)
                process.wait()

        try:
            yield kill_worker
        finally:
            kill_worker()


def wait_until(condition, timeout=DELIVERY_TIMEOUT):
    deadline = time.monotonic() + timeout
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError(f"The condition was still false after {timeout} seconds")
        time.sleep(0.02)
