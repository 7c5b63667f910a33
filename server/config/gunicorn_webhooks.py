"""Serves the partners' webhooks: `gunicorn --config python:config.gunicorn_webhooks`.

No webhook calls a partner, so these workers stay free while the API's wait for one.
"""

import os

from config.gunicorn import *  # noqa: F403

bind = os.environ.get("WEBHOOK_BIND_ADDRESS", "127.0.0.1:8002")
workers = int(os.environ.get("WEBHOOK_CONCURRENCY", (os.cpu_count() or 1) + 1))
