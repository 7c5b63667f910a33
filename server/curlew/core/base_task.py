from typing import Any

from celery import Task
from django.db import close_old_connections

from curlew.core.request_ids import TASK_HEADER_NAME, get_request_id


class BaseTask(Task):
    """The base of every Celery task."""

    def apply_async(self, *args: Any, **options: Any) -> Any:
        """Pass the publisher's request id to the worker."""
        options["headers"] = {TASK_HEADER_NAME: get_request_id(), **(options.get("headers") or {})}
        return super().apply_async(*args, **options)

    def before_start(self, *args: Any, **kwargs: Any) -> None:
        """Replace a broken or expired database connection, as Django does before a request."""
        if not self.request.is_eager:
            close_old_connections()
