"""Serves HTTP in production: `gunicorn --config python:config.gunicorn`.

Sync workers need a proxy in front that buffers slow clients.
"""

import os

wsgi_app = "config.wsgi:application"
bind = os.environ.get("BIND_ADDRESS", "127.0.0.1:8000")

# Each worker keeps one PostgreSQL connection, with its prepared statements.
worker_class = "sync"
workers = int(os.environ.get("WEB_CONCURRENCY", 2 * (os.cpu_count() or 1) + 1))

# A missing setting stops the master process, and workers share the imported code.
preload_app = True

# Both exceed the partner timeout, so that a restart lets a money action finish.
timeout = 30
graceful_timeout = 30

# The process manager controls gunicorn through signals.
control_socket_disable = True
