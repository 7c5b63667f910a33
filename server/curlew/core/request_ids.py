"""One id for the log records of a request and of the tasks that it publishes."""

from collections.abc import Iterator
from contextlib import contextmanager
from contextvars import ContextVar

from celery import current_task

TASK_HEADER_NAME = "request_id"

_request_id: ContextVar[str | None] = ContextVar("request_id", default=None)


@contextmanager
def bind_request_id(request_id: str) -> Iterator[None]:
    token = _request_id.set(request_id)
    try:
        yield
    finally:
        _request_id.reset(token)


def get_request_id() -> str | None:
    """Return the current request's id. A task that no request published uses its task id."""
    if not current_task or current_task.request.called_directly:
        return _request_id.get()
    headers = current_task.request.headers or {}
    return headers.get(TASK_HEADER_NAME) or current_task.request.id
