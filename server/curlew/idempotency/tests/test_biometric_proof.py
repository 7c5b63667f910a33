from functools import partial
from unittest.mock import patch

import pytest
from django.db import OperationalError

from curlew.sends.tests.helpers import post_send
from dev.testing.biometrics import BiometricKey
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import PASSWORD, fund_wallet, get_balance


@pytest.fixture
def send_with_proof(api, user, other_user):
    """A function that pays a new recipient, always with the same signed challenge."""
    fund_wallet(user, "100")
    key = BiometricKey()
    api.put("/api/v1/me/biometric-key", {"publicKey": key.public_key, "password": PASSWORD})
    proof = key.sign_challenge(api.post("/api/v1/step-up-challenges").json())
    return partial(post_send, api, mobile=other_user.mobile, proof=proof)


@pytest.mark.django_db(transaction=True)
def test_repeat_during_the_first_request_gets_its_response(user, send_with_proof):
    responses = run_concurrently([partial(send_with_proof, "10", key="key-1")] * 6)

    assert {response.status_code for response in responses} == {201}
    assert get_balance(user) == 90


def test_retry_after_a_crash_needs_no_new_proof(send_with_proof):
    crash = patch("curlew.sends.views.send_money", side_effect=OperationalError)
    with crash, pytest.raises(OperationalError):
        send_with_proof("10", key="key-1")

    assert send_with_proof("10", key="key-1").status_code == 201


def test_used_proof_is_rejected_under_another_key(send_with_proof):
    send_with_proof("10", key="key-1")

    assert send_with_proof("10", key="key-2").json()["code"] == "step_up_failed"


def test_proof_of_a_rejected_request_is_rejected_for_another_amount(send_with_proof):
    send_with_proof("101", key="key-1")

    assert send_with_proof("10", key="key-1").json()["code"] == "step_up_failed"
