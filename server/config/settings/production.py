"""Production settings. A missing secret or address raises ImproperlyConfigured at start-up."""

import os
import re

import environ
from django.conf import global_settings
from django.core.exceptions import ImproperlyConfigured

from config.settings.base import *  # noqa: F403
from config.settings.base import (
    BASE_DIR,
    DATABASE_OPTIONS,
    REDIS_TIMEOUT_SECONDS,
    REST_FRAMEWORK,
    SIMPLE_JWT,
)
from config.settings.logs import JSON_LOGGING

env = environ.Env()


def require_variable(name: str) -> str:
    value = os.environ.get(name)
    if not value:
        raise ImproperlyConfigured(f"The environment variable {name} is missing or empty.")
    return value


SECRET_KEY = require_variable("SECRET_KEY")
SECRET_KEY_FALLBACKS = env.list("SECRET_KEY_FALLBACKS", default=[])
# Tokens have their own key, so that a rotation of SECRET_KEY signs no user out.
SIMPLE_JWT = {**SIMPLE_JWT, "SIGNING_KEY": require_variable("TOKEN_SIGNING_KEY")}
FIELD_ENCRYPTION_KEYS = require_variable("FIELD_ENCRYPTION_KEYS").split(",")
ISSUER_WEBHOOK_SECRET = require_variable("ISSUER_WEBHOOK_SECRET")
# While this is empty, every webhook of the processor is rejected.
FUNDING_PROCESSOR_WEBHOOK_SECRET = env.str("FUNDING_PROCESSOR_WEBHOOK_SECRET", default="")

PUBLIC_URL = require_variable("PUBLIC_URL")
ALLOWED_HOSTS = require_variable("ALLOWED_HOSTS").split(",")
CORS_ALLOWED_ORIGINS = env.list("CORS_ALLOWED_ORIGINS", default=[])
REST_FRAMEWORK = {**REST_FRAMEWORK, "NUM_PROXIES": env.int("PROXY_COUNT", default=1)}

SUPPORT_EMAIL = require_variable("SUPPORT_EMAIL")
SUPPORT_PHONE = require_variable("SUPPORT_PHONE")
APP_DOWNLOAD_URL = env.str("APP_DOWNLOAD_URL", default="")

MINIMUM_APP_VERSION = env.str("MINIMUM_APP_VERSION", default="")
if not re.fullmatch(r"([0-9]{1,4}(\.[0-9]{1,4}){2})?", MINIMUM_APP_VERSION):
    raise ImproperlyConfigured("MINIMUM_APP_VERSION must have three numbers, such as 1.4.0.")
ANDROID_CERT_FINGERPRINTS = env.list("ANDROID_CERT_FINGERPRINTS", default=[])
if not all(
    re.fullmatch(r"[0-9A-F]{2}(:[0-9A-F]{2}){31}", fingerprint)
    for fingerprint in ANDROID_CERT_FINGERPRINTS
):
    raise ImproperlyConfigured("Each of ANDROID_CERT_FINGERPRINTS must be 32 bytes, as AB:CD:...")

database = env.db_url_config(require_variable("DATABASE_URL"))
database["OPTIONS"] = {**DATABASE_OPTIONS, **database.get("OPTIONS", {})}
database["CONN_HEALTH_CHECKS"] = True
# config/asgi.py sets a pool size: under ASGI, persistent connections exhaust PostgreSQL.
if pool_size := env.int("DATABASE_POOL_SIZE", default=0):
    database["OPTIONS"]["pool"] = {"min_size": 1, "max_size": pool_size, "timeout": 10}
else:
    database["CONN_MAX_AGE"] = 60 * 60
DATABASES = {"default": database}

REDIS_URL = require_variable("REDIS_URL")
CELERY_BROKER_URL = REDIS_URL
CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [
                {
                    "address": REDIS_URL,
                    "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
                    # A read timeout would end the subscription of an idle WebSocket.
                    "socket_timeout": None,
                }
            ]
        },
    },
}

vars().update(env.email_url_config(require_variable("EMAIL_URL")))
EMAIL_TIMEOUT = 10
DEFAULT_FROM_EMAIL = require_variable("FROM_EMAIL")

MEDIA_ROOT = require_variable("MEDIA_ROOT")
STATIC_ROOT = BASE_DIR / "staticfiles"
STORAGES = {
    **global_settings.STORAGES,
    "staticfiles": {"BACKEND": "whitenoise.storage.CompressedManifestStaticFilesStorage"},
}

LOGGING = JSON_LOGGING
CELERY_WORKER_HIJACK_ROOT_LOGGER = False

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
        "url": require_variable(f"{partner_name.upper()}_URL"),
        "secret": require_variable(f"{partner_name.upper()}_SECRET"),
    }
    for partner_name in PARTNER_BACKENDS
}

# config/gunicorn.py sets this for the API. A Celery worker is limited by its own pool.
PARTNER_CONCURRENCY = env.int("PARTNER_CONCURRENCY", default=0)

# It calls the endpoints of the issuer, the processor and the bank.
PARTNER_BACKENDS["settlement_reports"] = "curlew.gateways.settlement_reports.HttpSettlementReports"

PARTNER_BACKENDS["push_gateway"] = "curlew.gateways.push_apns.ApnsPushGateway"
APNS_URL = require_variable("APNS_URL")
APNS_TOPIC = env.str("APNS_TOPIC", default="au.curlew.wallet")
APNS_TEAM_ID = require_variable("APNS_TEAM_ID")
APNS_KEY_ID = require_variable("APNS_KEY_ID")
# The contents of the .p8 file. Line breaks can be written as \n.
APNS_PRIVATE_KEY = require_variable("APNS_PRIVATE_KEY").replace("\\n", "\n")

SECURE_PROXY_SSL_HEADER = ("HTTP_X_FORWARDED_PROTO", "https")
SECURE_SSL_REDIRECT = True
SECURE_HSTS_SECONDS = 365 * 24 * 60 * 60
SECURE_HSTS_INCLUDE_SUBDOMAINS = True
SECURE_HSTS_PRELOAD = True
SESSION_COOKIE_SECURE = True
CSRF_COOKIE_SECURE = True
