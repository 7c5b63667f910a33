"""Settings shared by every environment. Secrets and addresses are in production.py."""

from datetime import timedelta
from pathlib import Path
from typing import Any

from corsheaders.defaults import default_headers

from config.settings.outbox_tasks import OUTBOX_TASK_OPTIONS as OUTBOX_TASK_OPTIONS
from config.settings.outbox_tasks import OUTBOX_TASKS as OUTBOX_TASKS
from config.settings.schedule import build_beat_schedule
from config.settings.task_queues import TaskQueue

BASE_DIR = Path(__file__).resolve().parents[2]

INSTALLED_APPS = [
    "curlew.account_closure",
    "curlew.account_security",
    "curlew.annotations",
    "curlew.back_office",
    "curlew.cards",
    "curlew.cashback",
    "curlew.core",
    "curlew.disputes",
    "curlew.groups",
    "curlew.home",
    "curlew.idempotency",
    "curlew.ledger",
    "curlew.loads",
    "curlew.notifications",
    "curlew.offers",
    "curlew.onboarding",
    "curlew.outbox",
    "curlew.payment_approvals",
    "curlew.pricing",
    "curlew.purchases",
    "curlew.rate_targets",
    "curlew.rates",
    "curlew.reconciliation",
    "curlew.sends",
    "curlew.splits",
    "curlew.statements",
    "curlew.students",
    "curlew.support",
    "curlew.swaps",
    "curlew.transaction_history",
    "curlew.trips",
    "curlew.users",
    "curlew.back_office.admin_config.BackOfficeAdminConfig",
    "django.contrib.auth",
    "django.contrib.contenttypes",
    "django.contrib.messages",
    "django.contrib.postgres",
    "django.contrib.sessions",
    "django.contrib.staticfiles",
    "corsheaders",
    "django_otp",
    "django_otp.plugins.otp_totp",
    "drf_spectacular",
    "rest_framework",
]

MIDDLEWARE = [
    "curlew.core.middleware.disable_caching_by_default",
    "curlew.core.health_checks.handle_health_checks",
    "curlew.core.middleware.log_requests",
    "django.middleware.security.SecurityMiddleware",
    "whitenoise.middleware.WhiteNoiseMiddleware",
    "django.middleware.gzip.GZipMiddleware",
    "corsheaders.middleware.CorsMiddleware",
    "curlew.core.app_versions.reject_outdated_apps",
    "django.contrib.sessions.middleware.SessionMiddleware",
    "django.middleware.common.CommonMiddleware",
    "django.middleware.csrf.CsrfViewMiddleware",
    "django.contrib.auth.middleware.AuthenticationMiddleware",
    "django_otp.middleware.OTPMiddleware",
    "curlew.core.middleware.reject_oversized_bodies",
    "django.contrib.messages.middleware.MessageMiddleware",
    "django.middleware.clickjacking.XFrameOptionsMiddleware",
    "curlew.home.middleware.include_balances",
    # Last, so that it stores a response as the view rendered it.
    "curlew.idempotency.middleware.replay_repeated_writes",
]

ROOT_URLCONF = "config.urls"
DEFAULT_AUTO_FIELD = "django.db.models.BigAutoField"
STATIC_URL = "static/"
CORS_ALLOW_HEADERS = [*default_headers, "app-version", "idempotency-key", "prefer"]

# The oldest app that the API serves, such as "1.4.0". An empty value sets no minimum.
MINIMUM_APP_VERSION = ""
# The SHA-256 fingerprints of the certificates that sign the Android app.
ANDROID_CERT_FINGERPRINTS: list[str] = []

MAX_BODY_BYTES = 256 * 1024
# Two files of 10 MiB, plus the multipart overhead.
MAX_UPLOAD_BODY_BYTES = 21 * 1024 * 1024

# Server-side binding keeps parameter values out of the statements that PostgreSQL logs.
DATABASE_OPTIONS = {"server_side_binding": True, "connect_timeout": 3}
REDIS_TIMEOUT_SECONDS = 0.5
# The number of concurrent calls to each partner from one host. 0 sets no limit.
PARTNER_CONCURRENCY = 0

TEMPLATES = [
    {
        "BACKEND": "django.template.backends.django.DjangoTemplates",
        "APP_DIRS": True,
        "OPTIONS": {
            "context_processors": [
                "django.template.context_processors.request",
                "django.contrib.auth.context_processors.auth",
                "django.contrib.messages.context_processors.messages",
            ],
        },
    },
]

# Caps, months and expiry dates follow this time zone.
TIME_ZONE = "Australia/Sydney"
LANGUAGE_CODE = "en-au"
USE_I18N = False

AUTH_USER_MODEL = "users.User"
# `email` is unique among open accounts, and `get_by_natural_key` reads only those.
SILENCED_SYSTEM_CHECKS = ["auth.E003"]
PASSWORD_HASHERS = ["django.contrib.auth.hashers.Argon2PasswordHasher"]
AUTH_PASSWORD_VALIDATORS = [
    {
        "NAME": "django.contrib.auth.password_validation.MinimumLengthValidator",
        "OPTIONS": {"min_length": 10},
    },
    {"NAME": "django.contrib.auth.password_validation.CommonPasswordValidator"},
    {"NAME": "django.contrib.auth.password_validation.NumericPasswordValidator"},
]

# In seconds. Only operators have sessions.
SESSION_COOKIE_AGE = 8 * 60 * 60
LOGIN_REDIRECT_URL = "admin:index"
OTP_TOTP_ISSUER = "Curlew back office"

SIMPLE_JWT: dict[str, Any] = {
    "ACCESS_TOKEN_LIFETIME": timedelta(minutes=15),
    "REFRESH_TOKEN_LIFETIME": timedelta(days=90),
}

# The hourly limit on sign-up, sign-in and recovery requests from one IP address.
ANONYMOUS_REQUESTS_PER_HOUR = 120

REST_FRAMEWORK: dict[str, Any] = {
    "DEFAULT_AUTHENTICATION_CLASSES": ["curlew.users.authentication.DeviceLoginAuthentication"],
    "DEFAULT_PERMISSION_CLASSES": ["rest_framework.permissions.IsAuthenticated"],
    "DEFAULT_PARSER_CLASSES": ["curlew.core.parsers.DepthLimitedJsonParser"],
    "DEFAULT_RENDERER_CLASSES": ["rest_framework.renderers.JSONRenderer"],
    "DEFAULT_SCHEMA_CLASS": "curlew.core.openapi.ApiSchema",
    "EXCEPTION_HANDLER": "curlew.core.error_responses.handle_api_exception",
    "NUM_PROXIES": 0,
    "TEST_REQUEST_DEFAULT_FORMAT": "json",
    # An error can quote its input, and UTF-8 cannot encode a lone surrogate.
    "UNICODE_JSON": False,
    "URL_FORMAT_OVERRIDE": None,
}

SPECTACULAR_SETTINGS = {
    "TITLE": "Curlew API",
    "VERSION": "1",
    "SERVERS": [{"url": "/api/v1"}],
    "SCHEMA_PATH_PREFIX": "/api/v1",
    "SCHEMA_PATH_PREFIX_TRIM": True,
    "COMPONENT_SPLIT_REQUEST": True,
    # The docstrings of shared base classes do not describe their subclasses.
    "GET_LIB_DOC_EXCLUDES": "curlew.core.openapi.list_undocumented_base_classes",
    "ENUM_GENERATE_CHOICE_DESCRIPTION": False,
    # Enums stay inline, because many models have a field named `state` or `kind`.
    "POSTPROCESSING_HOOKS": ["drf_spectacular.hooks.postprocess_schema_enum_id_removal"],
}

CELERY_TIMEZONE = TIME_ZONE
CELERY_TASK_IGNORE_RESULT = True
# The number of tasks per database connection. By default, Celery opens one for every task.
CELERY_DB_REUSE_MAX = 10_000
# The outbox redelivers a task that was not published, so a request does not retry it.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_BROKER_TRANSPORT_OPTIONS: dict[str, Any] = {
    # With emulation, a worker with prefetched tasks exits when Redis restarts. A lost task
    # needs no redelivery by Redis: the outbox or the next periodic run repeats it.
    "ack_emulation": False,
    "max_retries": 0,
    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
    "socket_timeout": REDIS_TIMEOUT_SECONDS,
}
# A worker reconnects for as long as Redis is down.
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
# A worker that is started without `--queues` reads all of these.
CELERY_TASK_QUEUES = {queue.value: {"routing_key": queue.value} for queue in TaskQueue}
CELERY_BEAT_SCHEDULE = build_beat_schedule()
