from rest_framework.test import APIClient

from dev.testing.factories import PASSWORD
from dev.testing.one_time_codes import read_email_code
from dev.testing.sign_in import HARDWARE_ID

EMERGENCY_CODE_PATH = "/api/v1/me/emergency-code"
NEW_PASSWORD = "banksia-ferry-77"


def post_reset_request(email):
    return APIClient().post("/api/v1/auth/password-reset", {"email": email})


def request_reset_code(email):
    return post_reset_request(email).json()["codeId"], read_email_code(email)


def post_reset(code_id, code, **overrides):
    body = {
        "codeId": code_id,
        "code": code,
        "newPassword": NEW_PASSWORD,
        "documentNumber": "PA1234567",
    }
    return APIClient().post("/api/v1/auth/password-reset/confirm", body | overrides)


def reset_password(user, **overrides):
    return post_reset(*request_reset_code(user.email), **overrides)


def enrol_key(client, public_key, password=PASSWORD):
    return client.put("/api/v1/me/biometric-key", {"publicKey": public_key, "password": password})


def build_device_credentials(login):
    return {"hardwareId": HARDWARE_ID, "deviceSecret": login["deviceSecret"]}


def post_sign_in_challenge(login):
    return APIClient().post("/api/v1/auth/biometric/challenge", build_device_credentials(login))
