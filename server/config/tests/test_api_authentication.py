"""Every operation in openapi.yaml needs a valid token, unless it is listed here."""

import re
import uuid

import pytest
import yaml
from django.conf import settings

PUBLIC_OPERATION_IDS = {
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

SCHEMA = yaml.safe_load((settings.BASE_DIR / "openapi.yaml").read_text())
OPERATIONS = [
    (method, path, operation)
    for path, operations_by_method in SCHEMA["paths"].items()
    for method, operation in operations_by_method.items()
]
PROTECTED_OPERATIONS = [
    pytest.param(method, path, id=operation["operationId"])
    for method, path, operation in OPERATIONS
    if operation["operationId"] not in PUBLIC_OPERATION_IDS
]


def call_operation(client, method, path):
    concrete_path = re.sub(r"\{\w+\}", str(uuid.uuid4()), path)
    return client.generic(method.upper(), f"/api/v1{concrete_path}")


def test_only_the_listed_operations_are_documented_as_public():
    public_operations = [operation for _, _, operation in OPERATIONS if "security" not in operation]

    assert {operation["operationId"] for operation in public_operations} == PUBLIC_OPERATION_IDS


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_missing_token_is_refused(anonymous_api, method, path):
    assert call_operation(anonymous_api, method, path).status_code == 401


@pytest.mark.parametrize(("method", "path"), PROTECTED_OPERATIONS)
def test_revoked_token_is_refused(api, method, path):
    api.post("/api/v1/auth/signout")

    assert call_operation(api, method, path).status_code == 401
