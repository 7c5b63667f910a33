import hashlib
import json

import pytest
from cryptography.fernet import Fernet
from django.core.management import call_command

from curlew.idempotency.fingerprints import compute_fingerprint
from curlew.idempotency.models import IdempotencyRecord
from curlew.idempotency.responses import MONEY_ACTION_RETENTION, WRITE_RETENTION
from curlew.idempotency.tasks import delete_expired_responses
from curlew.idempotency.tests.helpers import post_cancellation, post_with_key, read_stored_text
from curlew.loads.tests.helpers import count_charges, create_funding_card, create_load
from curlew.swaps.tests.helpers import confirm_swap, create_quote
from dev.fakes.funding_processor import SampleCard
from dev.testing.migrations import migrate_from
from dev.testing.request_bodies import STEP_UP


@pytest.fixture
def send_load(api):
    card = create_funding_card(api)
    return lambda: create_load(api, card, "100", "key-1")


@pytest.fixture
def expired_load(send_load, clock):
    send_load()
    clock.shift(MONEY_ACTION_RETENTION)
    delete_expired_responses()


def test_response_is_encrypted(api):
    code = post_with_key(api, "/me/emergency-code", STEP_UP).json()["code"]

    assert IdempotencyRecord.objects.get().body["code"] == code
    assert code not in read_stored_text()


def test_fingerprint_depends_on_the_secret_key(settings):
    fingerprint = compute_fingerprint("/pin", {"pin": "7391"})
    settings.SECRET_KEY = "another-key"

    assert compute_fingerprint("/pin", {"pin": "7391"}) != fingerprint


def test_response_is_replayed_after_a_secret_key_rotation(send_load, settings):
    receipt = send_load().json()
    settings.SECRET_KEY_FALLBACKS = [settings.SECRET_KEY]
    settings.SECRET_KEY = "another-key"

    assert send_load().json() == receipt


def test_response_is_replayed_after_an_encryption_key_rotation(send_load, settings):
    receipt = send_load().json()
    new_key = Fernet.generate_key().decode()
    settings.FIELD_ENCRYPTION_KEYS = [new_key, *settings.FIELD_ENCRYPTION_KEYS]

    call_command("reencrypt_fields")
    settings.FIELD_ENCRYPTION_KEYS = [new_key]

    assert send_load().json() == receipt


def test_write_is_deleted_after_its_retention_period(api, clock):
    post_with_key(api, "/me/emergency-code", STEP_UP)
    clock.shift(WRITE_RETENTION)

    delete_expired_responses()

    assert not IdempotencyRecord.objects.exists()


def test_receipt_is_kept_during_its_retention_period(send_load, clock):
    receipt = send_load().json()
    clock.shift(MONEY_ACTION_RETENTION - WRITE_RETENTION)

    delete_expired_responses()

    assert send_load().json() == receipt


def test_money_action_does_not_run_again_after_its_receipt_is_deleted(send_load, expired_load):
    assert (send_load().json()["code"], count_charges()) == ("response_expired", 1)


def test_outcome_of_a_deleted_receipt_still_reports_success(api, expired_load):
    outcome = post_cancellation(api, "key-1").json()

    assert outcome == {"key": "key-1", "statusCode": 201, "body": None}


def test_decline_is_kept(api, clock):
    decline = create_load(api, create_funding_card(api, SampleCard.DECLINED), key="key-1").json()
    clock.shift(MONEY_ACTION_RETENTION)

    delete_expired_responses()

    assert post_cancellation(api, "key-1").json()["body"] == decline


@pytest.mark.django_db(transaction=True)
def test_migration_encrypts_a_receipt_that_is_still_replayed(api, user):
    quote = create_quote(api, "10")
    canonical_request = json.dumps(["/api/v1/swaps", {"quote_id": quote["id"]}])
    receipt = {"accountName": "Mia Tran"}
    with migrate_from("idempotency", "0001_initial") as apps:
        old_record = apps.get_model("idempotency", "IdempotencyRecord").objects.create(
            user_id=user.id,
            key="key-1",
            request_fingerprint=hashlib.sha256(canonical_request.encode()).hexdigest(),
            status_code=201,
            body=receipt,
        )

    assert "Mia Tran" not in read_stored_text()
    assert confirm_swap(api, quote, key="key-1").json() == receipt
    expected_expiry = old_record.created_at + MONEY_ACTION_RETENTION
    assert IdempotencyRecord.objects.get().expires_at == expected_expiry
