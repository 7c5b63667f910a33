"""Serves HTTP in production: `gunicorn --config python:config.gunicorn`.

Sync workers need a proxy in front that buffers slow clients.
"""

import gc
import os
from importlib import import_module

from django.conf import settings

wsgi_app = "config.wsgi:application"
bind = os.environ.get("BIND_ADDRESS", "127.0.0.1:8000")

# Each worker keeps one PostgreSQL connection.
worker_class = "sync"
workers = int(os.environ.get("WEB_CONCURRENCY", 2 * (os.cpu_count() or 1) + 1))

# A missing setting stops the master process, and workers share the imported code.
preload_app = True

# Both exceed the partner timeout, so that a restart lets a money action finish.
timeout = 30
graceful_timeout = 30

# The process manager controls gunicorn through signals.
control_socket_disable = True


def when_ready(server: object) -> None:
    """Finish loading in the master process, before it forks the workers."""
    # Django would otherwise import every view during each worker's first request.
    import_module(settings.ROOT_URLCONF)
    # A full collection of the imported objects would stall a request for about 90 ms.
    gc.freeze()
