"""Production settings. A missing secret or address raises ImproperlyConfigured at start-up."""

import environ

from config.settings.base import *  # noqa: F403
from config.settings.base import BASE_DIR, REST_FRAMEWORK

env = environ.Env()

SECRET_KEY = env.str("SECRET_KEY")
FIELD_ENCRYPTION_KEYS = env.list("FIELD_ENCRYPTION_KEYS")
ISSUER_WEBHOOK_SECRET = env.str("ISSUER_WEBHOOK_SECRET")

PUBLIC_URL = env.str("PUBLIC_URL")
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS")
CORS_ALLOWED_ORIGINS = env.list("CORS_ALLOWED_ORIGINS", default=[])
REST_FRAMEWORK["NUM_PROXIES"] = env.int("PROXY_COUNT", default=1)

SUPPORT_EMAIL = env.str("SUPPORT_EMAIL")
SUPPORT_PHONE = env.str("SUPPORT_PHONE")

DATABASES = {"default": env.db_url("DATABASE_URL")}

REDIS_URL = env.str("REDIS_URL")
CELERY_BROKER_URL = REDIS_URL
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {"hosts": [REDIS_URL]},
    },
}

vars().update(env.email_url("EMAIL_URL"))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = env.str("FROM_EMAIL")

MEDIA_ROOT = env.str("MEDIA_ROOT")
STATIC_ROOT = BASE_DIR / "staticfiles"

PARTNER_BACKENDS = {
    "bank_payouts": "curlew.gateways.bank_payouts.HttpBankPayouts",
    "card_issuer": "curlew.gateways.card_issuer.HttpCardIssuer",
    "funding_processor": "curlew.gateways.funding_processor.HttpFundingProcessor",
    "identity_verifier": "curlew.gateways.identity_verifier.HttpIdentityVerifier",
    "rate_feed": "curlew.gateways.rate_feed.HttpRateFeed",
    "sms_gateway": "curlew.gateways.sms.HttpSmsGateway",
}
PARTNER_ENDPOINTS = {
    partner_name: {
        "url": env.str(f"{partner_name.upper()}_URL"),
        "secret": env.str(f"{partner_name.upper()}_SECRET"),
    }
    for partner_name in PARTNER_BACKENDS
}

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
