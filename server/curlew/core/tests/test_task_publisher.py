import threading
from queue import Empty, Queue

import pytest

from curlew.core.task_publisher import MIN_INTERVAL_SECONDS, CoalescingPublisher

TIMEOUT_SECONDS = 10


class BlockingTask:
    """A task whose broker does not response until `broker_response_event` is set."""

    name = "blocking_task"

    def __init__(self):
        self.publish_attempts = Queue()
        self.broker_response_event = threading.Event()
        self.broker_error = None

    def delay(self):
        self.publish_attempts.put(threading.current_thread())
        self.broker_response_event.wait(TIMEOUT_SECONDS)
        if self.broker_error:
            raise self.broker_error

    def wait_for_publish(self, timeout=TIMEOUT_SECONDS):
        """Return the thread of the next publish attempt, or None after `timeout` seconds."""
        try:
            return self.publish_attempts.get(timeout=timeout)
        except Empty:
            return None


@pytest.fixture
def task():
    task = BlockingTask()
    yield task
    task.broker_response_event.set()


@pytest.fixture
def blocked_publisher(task):
    """A publisher whose first message is waiting for the broker."""
    publisher = CoalescingPublisher(task)
    publisher.request_run()
    task.wait_for_publish()
    return publisher


def test_task_is_published_outside_the_calling_thread(task):
    CoalescingPublisher(task).request_run()

    assert task.wait_for_publish() not in (None, threading.current_thread())


def test_request_during_a_publish_is_not_lost(task, blocked_publisher):
    blocked_publisher.request_run()

    task.broker_response_event.set()

    assert task.wait_for_publish() is not None


def test_requests_during_a_publish_share_one_message(task, blocked_publisher):
    for _ in range(50):
        blocked_publisher.request_run()

    task.broker_response_event.set()

    task.wait_for_publish()
    assert task.wait_for_publish(timeout=3 * MIN_INTERVAL_SECONDS) is None


def test_broker_failure_is_logged(task, blocked_publisher, caplog):
    task.broker_error = ConnectionError()
    blocked_publisher.request_run()

    task.broker_response_event.set()

    task.wait_for_publish()
    assert "Publishing task blocking_task failed" in caplog.messages
