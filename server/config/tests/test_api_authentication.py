"""Every operation in openapi.yaml needs a valid token, unless it is listed here."""

import uuid

import pytest

from config.tests.api_operations import OPERATIONS
from curlew.users.tokens import issue_poll_token

PUBLIC_OPERATION_IDS = {
    "createErrorReport",
    "createSignInChallenge",
    "getClosureOutcome",
    "getSupportContact",
    "refreshTokens",
    "requestPasswordReset",
    "resendCode",
    "resetPassword",
    "signIn",
    "signInWithBiometrics",
    "signUp",
    "verifyCode",
}

PROTECTED_OPERATION_IDS = sorted(OPERATIONS.keys() - PUBLIC_OPERATION_IDS)


def call_operation(client, operation_id):
    operation = OPERATIONS[operation_id]
    path = operation.path.format(id=uuid.uuid4(), key="key-1")
    return client.generic(operation.method.upper(), path)


def test_only_the_listed_operations_are_documented_as_public():
    public_ids = {key for key, operation in OPERATIONS.items() if operation.is_public}

    assert public_ids == PUBLIC_OPERATION_IDS


@pytest.mark.parametrize("operation_id", PROTECTED_OPERATION_IDS)
def test_missing_token_is_rejected(anonymous_api, operation_id):
    assert call_operation(anonymous_api, operation_id).status_code == 401


@pytest.mark.parametrize("operation_id", PROTECTED_OPERATION_IDS)
def test_revoked_token_is_rejected(api, operation_id):
    api.post("/api/v1/auth/signout")

    assert call_operation(api, operation_id).status_code == 401


def test_poll_token_is_accepted_only_by_the_poll(api, anonymous_api):
    anonymous_api.credentials(HTTP_AUTHORIZATION=f"Bearer {issue_poll_token(api.device_login)}")

    accepting_ids = [
        operation_id
        for operation_id in PROTECTED_OPERATION_IDS
        if call_operation(anonymous_api, operation_id).status_code != 401
    ]

    assert accepting_ids == ["pollNotifications"]
