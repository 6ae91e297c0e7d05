import logging
from queue import Queue
from types import SimpleNamespace

from kombu.exceptions import OperationalError

from tagdrop.shared import jobs
from tagdrop.shared.database import db, run_after_commit
from tests.support.client import post_deal


def build_publisher(send_task):
    return jobs.TaskPublisher(SimpleNamespace(send_task=send_task), logging.getLogger("test"))


def test_post_publishes_the_alert_task(app, client, warehouse, monkeypatch):
    task_names = Queue()
    publisher = build_publisher(lambda name, **options: task_names.put(name))
    monkeypatch.setitem(app.extensions, "task_publisher", publisher)

    post_deal(client, warehouse)

    assert task_names.get(timeout=10) == jobs.PROCESS_OBSERVATIONS_TASK


def test_writes_before_a_publication_share_it_and_later_ones_do_not(monkeypatch):
    timers = []
    monkeypatch.setattr(
        jobs, "Timer", lambda *args: SimpleNamespace(start=lambda: timers.append(args))
    )
    publisher = build_publisher(lambda name, **options: None)

    publisher.enqueue("task")
    publisher.enqueue("task")
    publisher.publish("task")
    publisher.enqueue("task")

    assert len(timers) == 2


def test_failed_publication_is_logged(caplog):
    def refuse_task(name, **options):
        raise OperationalError("connection refused")

    build_publisher(refuse_task).publish("task")

    assert "Could not enqueue task" in caplog.text


def test_callback_of_a_rolled_back_transaction_never_runs():
    calls = []
    db.session.connection()
    run_after_commit(lambda: calls.append("called"))

    db.session.rollback()
    db.session.commit()

    assert calls == []
