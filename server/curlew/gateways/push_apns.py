"""The Apple Push Notification service: HTTP/2 requests authorized by a provider token."""

import logging
from datetime import timedelta
from functools import cache
from http import HTTPStatus

import httpx
import jwt
from django.conf import settings
from django.utils import timezone

from curlew.gateways.http_client import TIMEOUT_SECONDS, PartnerUnavailableError
from curlew.gateways.push import InvalidPushTokenError, PushConfigurationError, PushMessage

# APNs rejects a token older than 60 minutes, and renewals less than 20 minutes apart.
PROVIDER_TOKEN_LIFETIME = timedelta(minutes=40)
# APNs treats frequent reconnection as a denial-of-service attack.
CONNECTION_IDLE_TIMEOUT_SECONDS = 3600
# These include DeviceTokenNotForTopic and BadDeviceToken, which every valid token gets if
# APNS_TOPIC is wrong or APNS_URL names the other environment.
CONFIGURATION_ERROR_STATUSES = {HTTPStatus.BAD_REQUEST, HTTPStatus.FORBIDDEN}

logger = logging.getLogger(__name__)


class ProviderToken:
    """A signed JWT that is reused for PROVIDER_TOKEN_LIFETIME."""

    def __init__(self, key_id: str) -> None:
        self._key_id = key_id
        self._sign_jwt()

    def get_jwt(self) -> str:
        if timezone.now() >= self._issued_at + PROVIDER_TOKEN_LIFETIME:
            self._sign_jwt()
        return self._jwt

    def _sign_jwt(self) -> None:
        self._issued_at = timezone.now()
        self._jwt = jwt.encode(
            {"iss": settings.APNS_TEAM_ID, "iat": self._issued_at},
            jwt.Key.load(settings.APNS_PRIVATE_KEY, "ES256"),
            algorithm="ES256",
            headers={"kid": self._key_id},
        )


@cache
def _get_provider_token(key_id: str) -> ProviderToken:
    return ProviderToken(key_id)


@cache
def _get_client() -> httpx.Client:
    limits = httpx.Limits(keepalive_expiry=CONNECTION_IDLE_TIMEOUT_SECONDS)
    return httpx.Client(http1=False, http2=True, timeout=TIMEOUT_SECONDS, limits=limits)


def _post_message(push_token: str, message: PushMessage) -> httpx.Response:
    headers = {
        "authorization": f"bearer {_get_provider_token(settings.APNS_KEY_ID).get_jwt()}",
        "apns-topic": settings.APNS_TOPIC,
        "apns-push-type": "alert",
        "apns-collapse-id": str(message.id),
        "apns-expiration": str(int(message.expires_at.timestamp())),
    }
    aps = {
        "alert": {"title": message.title, "body": message.body},
        "sound": "default",
        "thread-id": message.thread_name,
    }
    if message.is_time_sensitive:
        aps["interruption-level"] = "time-sensitive"
    url = f"{settings.APNS_URL}/3/device/{push_token}"
    return _get_client().post(url, headers=headers, json={"aps": aps, **message.app_data})


class ApnsPushGateway:
    def send_message(self, *, push_token: str, message: PushMessage) -> None:
        try:
            response = _post_message(push_token, message)
            if response.status_code == HTTPStatus.OK:
                return
            reason = response.json().get("reason")
        except (httpx.HTTPError, ValueError) as error:
            raise PartnerUnavailableError from error
        if response.status_code == HTTPStatus.GONE:
            raise InvalidPushTokenError(reason)
        if response.status_code in CONFIGURATION_ERROR_STATUSES:
            logger.error("APNs rejected a message with %s; check the APNS_* settings", reason)
            raise PushConfigurationError(reason)
        raise PartnerUnavailableError(f"APNs returned {response.status_code} with reason {reason}")
