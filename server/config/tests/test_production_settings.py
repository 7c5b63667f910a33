import runpy
import secrets
import subprocess
import sys

import pytest
from cryptography.fernet import Fernet
from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

PARTNER_NAMES = [
    "BANK_PAYOUTS",
    "CARD_ISSUER",
    "FUNDING_PROCESSOR",
    "IDENTITY_VERIFIER",
    "RATE_FEED",
    "SMS_GATEWAY",
]
# No test here opens a connection to these addresses.
REQUIRED_VARIABLES = {
    "SECRET_KEY": secrets.token_urlsafe(50),
    "TOKEN_SIGNING_KEY": secrets.token_urlsafe(50),
    "FIELD_ENCRYPTION_KEYS": Fernet.generate_key().decode(),
    "ISSUER_WEBHOOK_SECRET": f"whsec_{secrets.token_hex(16)}",
    "PUBLIC_URL": "https://api.curlew.example",
    "ALLOWED_HOSTS": "api.curlew.example",
    "SUPPORT_EMAIL": "help@curlew.example",
    "SUPPORT_PHONE": "+61255501234",
    "DATABASE_URL": "postgres://database.invalid/curlew?sslmode=require",
    "REDIS_URL": "redis://redis.invalid/0",
    "EMAIL_URL": "smtp+tls://mail.invalid:587",
    "FROM_EMAIL": "no-reply@curlew.example",
    "MEDIA_ROOT": "/var/lib/curlew/media",
    "APNS_URL": "https://apns.invalid",
    "APNS_TEAM_ID": "TEAM123456",
    "APNS_KEY_ID": "KEY1234567",
    "APNS_PRIVATE_KEY": "private-key",
    **{f"{name}_URL": "https://partner.invalid" for name in PARTNER_NAMES},
    **{f"{name}_SECRET": "partner-secret" for name in PARTNER_NAMES},
}


@pytest.fixture(autouse=True)
def _set_required_variables(monkeypatch):
    monkeypatch.delenv("DATABASE_POOL_SIZE", raising=False)
    for name, value in REQUIRED_VARIABLES.items():
        monkeypatch.setenv(name, value)


def load_production_settings():
    return runpy.run_module("config.settings.production")


@pytest.mark.parametrize("name", REQUIRED_VARIABLES)
def test_missing_variable_stops_start_up(monkeypatch, name):
    monkeypatch.delenv(name)

    with pytest.raises(ImproperlyConfigured, match=name):
        load_production_settings()


def test_empty_secret_stops_start_up(monkeypatch):
    monkeypatch.setenv("ISSUER_WEBHOOK_SECRET", "")

    with pytest.raises(ImproperlyConfigured, match="ISSUER_WEBHOOK_SECRET"):
        load_production_settings()


def test_processor_webhook_secret_is_optional(monkeypatch):
    monkeypatch.delenv("FUNDING_PROCESSOR_WEBHOOK_SECRET", raising=False)

    assert load_production_settings()["FUNDING_PROCESSOR_WEBHOOK_SECRET"] == ""


@pytest.mark.parametrize("name", ["ANDROID_CERT_FINGERPRINTS", "MINIMUM_APP_VERSION"])
def test_invalid_app_setting_stops_start_up(monkeypatch, name):
    monkeypatch.setenv(name, "1.4")

    with pytest.raises(ImproperlyConfigured, match=name):
        load_production_settings()


def test_deployment_check_is_clean(monkeypatch):
    monkeypatch.setenv("DJANGO_SETTINGS_MODULE", "config.settings.production")
    command = [sys.executable, "manage.py", "check", "--deploy", "--fail-level", "WARNING"]

    result = subprocess.run(command, cwd=settings.BASE_DIR, capture_output=True, text=True)

    assert result.returncode == 0, result.stderr


def test_connections_are_persistent_by_default():
    assert load_production_settings()["DATABASES"]["default"]["CONN_MAX_AGE"] > 0


def test_pool_replaces_persistent_connections(monkeypatch):
    monkeypatch.setenv("DATABASE_POOL_SIZE", "8")

    database = load_production_settings()["DATABASES"]["default"]

    assert database["OPTIONS"]["pool"]["max_size"] == 8
    assert "CONN_MAX_AGE" not in database


def test_options_in_the_database_url_are_kept():
    assert load_production_settings()["DATABASES"]["default"]["OPTIONS"]["sslmode"] == "require"


def test_former_secret_keys_are_fallbacks(monkeypatch):
    monkeypatch.setenv("SECRET_KEY_FALLBACKS", "former-key,older-key")

    assert load_production_settings()["SECRET_KEY_FALLBACKS"] == ["former-key", "older-key"]
