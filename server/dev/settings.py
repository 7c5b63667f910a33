"""Development settings: local services, public secrets and partner fakes."""

import environ

from config.settings.base import *  # noqa: F403
from config.settings.base import (
    BASE_DIR,
    CELERY_BROKER_TRANSPORT_OPTIONS,
    DATABASE_OPTIONS,
    INSTALLED_APPS,
    MIDDLEWARE,
)

env = environ.Env()
env.read_env(BASE_DIR.parent / ".env.local")

DEBUG = True
INSTALLED_APPS += ["dev"]
MIDDLEWARE += ["dev.middleware.restrict_dev_urls_to_loopback"]
ROOT_URLCONF = "dev.urls"

SECRET_KEY = "development-only-secret-key-0123456789abcdef"
FIELD_ENCRYPTION_KEYS = ["ZGV2ZWxvcG1lbnQtb25seS1lbmNyeXB0aW9uLWtleSE="]
ISSUER_WEBHOOK_SECRET = "whsec_ZGV2ZWxvcG1lbnQtb25seS13ZWJob29rLWtleQ=="
FUNDING_PROCESSOR_WEBHOOK_SECRET = "whsec_ZGV2ZWxvcG1lbnQtb25seS1wcm9jZXNzb3Ita2V5"

PUBLIC_URL = f"http://localhost:{env.int('API_PORT', default=8000)}"
ALLOWED_HOSTS = ["localhost", "127.0.0.1", "[::1]"]
# All local clients have the same IP address.
ANONYMOUS_REQUESTS_PER_HOUR = 100_000

SUPPORT_EMAIL = "help@curlew.example"
SUPPORT_PHONE = "+61255501234"
APP_DOWNLOAD_URL = "https://curlew.example/app"

DATABASES = {"default": env.db_url("DATABASE_URL", default="postgres://localhost:5432/curlew")}
# The dev server runs under ASGI, where persistent connections exhaust PostgreSQL.
DATABASES["default"]["OPTIONS"] = {
    **DATABASE_OPTIONS,
    "pool": {"min_size": 1, "max_size": 25, "max_idle": 30},
}
DATABASE_NAME = DATABASES["default"]["NAME"]

# Redis keys and uploads are namespaced by database, so test runs leave the dev server alone.
REDIS_URL = env.str("REDIS_URL", default="redis://localhost:6379/0")
CELERY_BROKER_URL = REDIS_URL
CELERY_BROKER_TRANSPORT_OPTIONS["global_keyprefix"] = f"{DATABASE_NAME}:"
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL], "prefix": DATABASE_NAME},
    },
}
MEDIA_ROOT = BASE_DIR / ".local" / "media" / DATABASE_NAME

EMAIL_HOST = "127.0.0.1"
EMAIL_PORT = env.int("SMTP_PORT", default=1025)
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = "Curlew <no-reply@curlew.example>"

PARTNER_BACKENDS = {
    "bank_payouts": "dev.fakes.bank_payouts.FakeBankPayouts",
    "card_issuer": "dev.fakes.card_issuer.FakeCardIssuer",
    "funding_processor": "dev.fakes.funding_processor.FakeFundingProcessor",
    "identity_verifier": "dev.fakes.identity_verifier.FakeIdentityVerifier",
    "push_gateway": "dev.fakes.push.FakePushGateway",
    "rate_feed": "dev.fakes.rate_feed.FakeRateFeed",
    "settlement_reports": "dev.fakes.settlement_reports.FakeSettlementReports",
    "sms_gateway": "dev.fakes.sms.FakeSmsGateway",
}
PARTNER_ENDPOINTS: dict[str, dict[str, str]] = {}
APNS_URL = APNS_TOPIC = APNS_TEAM_ID = APNS_KEY_ID = APNS_PRIVATE_KEY = ""

# WhiteNoise serves static files from the apps, with no `collectstatic`.
WHITENOISE_AUTOREFRESH = True
WHITENOISE_USE_FINDERS = True
