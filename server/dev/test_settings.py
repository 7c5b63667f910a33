"""Settings for pytest, which creates its own `test_` database beside the dev database."""

from dev.settings import *  # noqa: F403
from dev.settings import DATABASES

del DATABASES["default"]["OPTIONS"]["pool"]
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

# No worker reads this broker. Tests call the periodic tasks that find the same work.
CELERY_BROKER_URL = "memory://"
CHANNEL_LAYERS = {"default": {"BACKEND": "channels.layers.InMemoryChannelLayer"}}
