from collections import Counter
from datetime import timedelta

import pytest

from dev.testing.api import create_api_client
from dev.testing.biometrics import BiometricKey
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import PASSWORD
from dev.testing.request_bodies import ADDRESS


@pytest.fixture
def key(api):
    key = BiometricKey()
    api.put("/api/v1/me/biometric-key", {"publicKey": key.public_key, "password": PASSWORD})
    return key


def create_challenge(api):
    return api.post("/api/v1/step-up-challenges").json()


def send_proof(api, proof):
    return api.put("/api/v1/me/address", {"address": ADDRESS, "stepUpProof": proof})


def test_password_is_proof(api):
    assert send_proof(api, {"password": PASSWORD}).status_code == 200


def test_incorrect_password_is_rejected(api):
    assert send_proof(api, {"password": "incorrect"}).json()["code"] == "step_up_failed"


def test_password_is_throttled_after_five_failures(api):
    for _ in range(5):
        send_proof(api, {"password": "incorrect"})

    assert send_proof(api, {"password": PASSWORD}).json()["code"] == "throttled"


def test_correct_password_resets_the_failure_count(api):
    for password in ["incorrect"] * 4 + [PASSWORD]:
        send_proof(api, {"password": password})

    assert send_proof(api, {"password": PASSWORD}).status_code == 200


def test_signature_is_proof(api, key):
    assert send_proof(api, key.sign_challenge(create_challenge(api))).status_code == 200


def test_signature_by_another_key_is_rejected(api, key):
    proof = BiometricKey().sign_challenge(create_challenge(api))

    assert send_proof(api, proof).json()["code"] == "step_up_failed"


def test_signature_is_rejected_on_a_device_with_no_key(api):
    proof = BiometricKey().sign_challenge(create_challenge(api))

    assert send_proof(api, proof).json()["code"] == "step_up_failed"


@pytest.mark.parametrize("signature", ["abc", "é", "AAAA"])
def test_malformed_signature_is_rejected(api, key, signature):
    proof = {"challengeId": create_challenge(api)["id"], "signature": signature}

    assert send_proof(api, proof).json()["code"] == "step_up_failed"


def test_challenge_works_once(api, key):
    proof = key.sign_challenge(create_challenge(api))
    send_proof(api, proof)

    assert send_proof(api, proof).json()["code"] == "step_up_failed"


def test_challenge_expires(api, key, clock):
    proof = key.sign_challenge(create_challenge(api))
    clock.shift(timedelta(minutes=2))

    assert send_proof(api, proof).json()["code"] == "step_up_failed"


def test_challenge_of_another_device_is_rejected(api, key, user):
    proof = key.sign_challenge(create_challenge(create_api_client(user)))

    assert send_proof(api, proof).json()["code"] == "step_up_failed"


@pytest.mark.parametrize("proof", [{}, {"signature": "AAAA"}])
def test_incomplete_proof_is_invalid(api, proof):
    assert send_proof(api, proof).json()["code"] == "validation_failed"


@pytest.mark.django_db(transaction=True)
def test_concurrent_uses_of_a_challenge_succeed_once(api, key):
    proof = key.sign_challenge(create_challenge(api))

    responses = run_concurrently([lambda: send_proof(api, proof)] * 4)

    assert Counter(response.status_code for response in responses) == {200: 1, 403: 3}
