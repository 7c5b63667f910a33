import uuid
from dataclasses import replace
from datetime import UTC, datetime
from unittest.mock import ANY

import jwt
import pytest
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

from curlew.gateways.http_client import PartnerUnavailableError
from curlew.gateways.push import InvalidPushTokenError, PushConfigurationError, PushMessage
from curlew.gateways.push_apns import PROVIDER_TOKEN_LIFETIME, ApnsPushGateway
from dev.testing.apns_server import MockApnsServer
from dev.testing.threaded_server import serve_in_thread

SIGNING_KEY = ec.generate_private_key(ec.SECP256R1())
MESSAGE = PushMessage(
    id=uuid.uuid4(),
    title="EUR 40.00 at Chez Margot",
    body="Paid from your EUR wallet.",
    thread_name="purchases",
    expires_at=datetime.fromtimestamp(1_900_000_000, UTC),
    app_data={"notification": {"subjectType": "transaction"}},
)


@pytest.fixture
def apns_server(settings):
    pem = SIGNING_KEY.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
    with serve_in_thread(MockApnsServer()) as server:
        settings.APNS_URL = server.url
        settings.APNS_TOPIC = "au.curlew.wallet"
        settings.APNS_TEAM_ID = "TEAM123456"
        # Provider tokens are cached by key id, so a new id isolates each test.
        settings.APNS_KEY_ID = uuid.uuid4().hex
        settings.APNS_PRIVATE_KEY = pem.decode()
        yield server


def send_message():
    ApnsPushGateway().send_message(push_token="ab12", message=MESSAGE)


def list_provider_tokens(server):
    return [request.headers["authorization"].removeprefix("bearer ") for request in server.requests]


def test_message_is_addressed_to_the_device_and_app(apns_server):
    send_message()

    expected_headers = {
        ":method": "POST",
        ":path": "/3/device/ab12",
        "apns-topic": "au.curlew.wallet",
        "apns-push-type": "alert",
        "apns-collapse-id": str(MESSAGE.id),
        "apns-expiration": "1900000000",
    }
    assert expected_headers.items() <= apns_server.requests[0].headers.items()


def test_payload_contains_the_alert_and_the_app_data(apns_server):
    send_message()

    assert apns_server.requests[0].body == {
        "aps": {
            "alert": {"title": MESSAGE.title, "body": MESSAGE.body},
            "sound": "default",
            "thread-id": "purchases",
        },
        "notification": {"subjectType": "transaction"},
    }


def test_time_sensitive_message_sets_its_interruption_level(apns_server):
    message = replace(MESSAGE, is_time_sensitive=True)

    ApnsPushGateway().send_message(push_token="ab12", message=message)

    assert apns_server.requests[0].body["aps"]["interruption-level"] == "time-sensitive"


def test_provider_token_is_signed_with_the_team_key(apns_server, settings):
    send_message()

    [token] = list_provider_tokens(apns_server)
    claims = jwt.decode(token, SIGNING_KEY.public_key(), algorithms=["ES256"])
    assert claims == {"iss": "TEAM123456", "iat": ANY}
    assert jwt.get_unverified_header(token)["kid"] == settings.APNS_KEY_ID


def test_provider_token_is_reused(apns_server):
    send_message()
    send_message()

    assert len(set(list_provider_tokens(apns_server))) == 1


def test_connection_is_reused(apns_server):
    send_message()
    send_message()

    assert apns_server.connection_count == 1


def test_provider_token_is_renewed_after_its_lifetime(apns_server, clock):
    send_message()
    clock.shift(PROVIDER_TOKEN_LIFETIME)
    send_message()

    assert len(set(list_provider_tokens(apns_server))) == 2


@pytest.mark.parametrize(
    ("status_code", "reason", "expected_error"),
    [
        (410, "Unregistered", InvalidPushTokenError),
        (400, "BadDeviceToken", PushConfigurationError),
        (400, "DeviceTokenNotForTopic", PushConfigurationError),
        (403, "InvalidProviderToken", PushConfigurationError),
        (429, "TooManyRequests", PartnerUnavailableError),
        (503, None, PartnerUnavailableError),
    ],
)
def test_error_is_classified_by_its_reason(apns_server, status_code, reason, expected_error):
    apns_server.status_code, apns_server.reason = status_code, reason

    with pytest.raises(expected_error):
        send_message()


def test_configuration_error_is_logged_with_its_reason(apns_server, caplog):
    apns_server.status_code, apns_server.reason = 400, "TopicDisallowed"

    with pytest.raises(PushConfigurationError):
        send_message()

    assert "TopicDisallowed; check the APNS_* settings" in caplog.text
