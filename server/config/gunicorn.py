"""Serves HTTP in production: `gunicorn --config python:config.gunicorn`.

Sync workers need a proxy in front that buffers slow clients.
"""

import gc
import os
import resource
import sys
from importlib import import_module

from django.conf import settings

MAX_WORKER_MEMORY_BYTES = 600 * 1024 * 1024

wsgi_app = "config.wsgi:application"
bind = os.environ.get("BIND_ADDRESS", "127.0.0.1:8000")

# Each worker keeps one PostgreSQL connection.
worker_class = "sync"
workers = int(os.environ.get("WEB_CONCURRENCY", 2 * (os.cpu_count() or 1) + 1))
# Only half of the workers may wait for one partner, so that the others serve the app.
os.environ.setdefault("PARTNER_CONCURRENCY", str((workers + 1) // 2))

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


def post_fork(server: object, worker: object) -> None:
    """Limit the memory of a worker and of each of its children, whatever a file's header says."""
    # Only Linux counts mapped memory toward RLIMIT_DATA.
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_WORKER_MEMORY_BYTES, MAX_WORKER_MEMORY_BYTES))
