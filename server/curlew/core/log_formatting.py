"""JSON log records that contain no secret, personal data or query string."""

import logging
import traceback
from datetime import UTC, datetime
from typing import Any

from celery import current_task
from pythonjsonlogger.json import JsonFormatter

from curlew.core.request_ids import get_request_id

# Every other `extra` is dropped: Django attaches the request, and Celery the task's arguments.
ALLOWED_EXTRA_FIELDS = ("method", "route", "status_code", "duration_ms", "error_report")


def has_exception(record: logging.LogRecord) -> bool:
    return bool(record.exc_info)


def _format_exception_chain(error: BaseException) -> str:
    """Format types and frames only. Database, SMTP and HTTP error messages quote their input."""
    chain = [error]
    while (cause := chain[-1].__cause__ or chain[-1].__context__) and cause not in chain:
        chain.append(cause)
    return "Caused by ".join(
        f"{type(item).__name__}\n{''.join(traceback.format_tb(item.__traceback__))}"
        for item in chain
    )


class RedactingJsonFormatter(JsonFormatter):
    def add_fields(
        self, log_data: dict[str, Any], record: logging.LogRecord, message_dict: dict[str, Any]
    ) -> None:
        log_data.update(
            timestamp=datetime.fromtimestamp(record.created, UTC),
            level=record.levelname,
            logger=record.name,
            message=record.getMessage(),
            request_id=get_request_id(),
        )
        for field_name in ALLOWED_EXTRA_FIELDS:
            if hasattr(record, field_name):
                log_data[field_name] = getattr(record, field_name)
        if current_task:
            log_data["task"] = current_task.name

        if record.exc_info and (error := record.exc_info[1]):
            log_data["exception"] = _format_exception_chain(error)
            if not record.name.startswith("curlew."):
                # A library's message can quote the exception or the request's path.
                log_data["message"] = type(error).__name__
