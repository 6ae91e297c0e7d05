"""The Celery application. Declare a task with `@shared_task(name=...)` in a module's `tasks.py`."""

from functools import partial
from logging import Logger
from threading import Timer
from typing import Any

from celery import Celery, Task
from flask import Flask, current_app
from kombu.exceptions import OperationalError
from redis import RedisError

from tagdrop.shared.database import run_after_commit
from tagdrop.shared.settings import REDIS_SOCKET_OPTIONS

PROCESS_OBSERVATIONS_TASK = "observations.process"
PUBLISH_DELAY_SECONDS = 0.1


class TaskPublisher:
    """Publishes tasks in the background, so that no request waits for Redis.

    A task processes all pending work, so one message covers every write of the last delay.
    """

    def __init__(self, celery: "Celery[Any]", logger: Logger) -> None:
        self.celery = celery
        self.logger = logger
        self.waiting_task_names: set[str] = set()

    def enqueue(self, task_name: str) -> None:
        if task_name not in self.waiting_task_names:
            self.waiting_task_names.add(task_name)
            Timer(PUBLISH_DELAY_SECONDS, self.publish, [task_name]).start()

    def publish(self, task_name: str) -> None:
        self.waiting_task_names.discard(task_name)
        try:
            self.celery.send_task(task_name, ignore_result=True)
        except (OperationalError, RedisError) as error:
            self.logger.warning("Could not enqueue %s: %s", task_name, error)


def init_celery(app: Flask) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=app.config["REDIS_URL"],
        broker_transport_options={
            **REDIS_SOCKET_OPTIONS,
            "global_keyprefix": f"{app.config['REDIS_KEY_PREFIX']}:",
            # Together with task_publish_retry, this bounds a publication's wait when Redis hangs.
            "max_retries": 0,
            # An acknowledgement that is pending when Redis disconnects crashes the worker. None is
            # needed, because the next scheduled run does the work of a lost message.
            "ack_emulation": False,
        },
        task_publish_retry=False,
        broker_connection_retry_on_startup=True,
        broker_connection_max_retries=None,
        task_ignore_result=True,
        task_time_limit=15 * 60,
        worker_prefetch_multiplier=1,
    )
    celery.set_default()
    app.extensions["celery"] = celery
    app.extensions["task_publisher"] = TaskPublisher(celery, app.logger)


def enqueue_after_commit(task_name: str) -> None:
    """Start a scheduled task early. If Redis is down, its next scheduled run does the work."""
    run_after_commit(partial(current_app.extensions["task_publisher"].enqueue, task_name))
