"""Production logging: one JSON object per line on standard output."""

from curlew.core.log_formatting import RedactingJsonFormatter, has_exception

JSON_LOGGING = {
    "version": 1,
    "disable_existing_loggers": False,
    "formatters": {"json": {"()": RedactingJsonFormatter}},
    "filters": {
        "has_exception": {"()": "django.utils.log.CallbackFilter", "callback": has_exception},
    },
    "handlers": {
        "stdout": {
            "class": "logging.StreamHandler",
            "formatter": "json",
            "stream": "ext://sys.stdout",
        },
    },
    "root": {"handlers": ["stdout"], "level": "WARNING"},
    "loggers": {
        "curlew": {"level": "INFO"},
        "celery.app.trace": {"level": "INFO"},
        # The other records of these loggers quote paths, query strings or client addresses.
        "django.request": {"filters": ["has_exception"]},
        "httpx": {"level": "WARNING"},
        "uvicorn": {"handlers": [], "propagate": True},
        "uvicorn.access": {"level": "WARNING"},
        "uvicorn.error": {"level": "WARNING"},
    },
}
