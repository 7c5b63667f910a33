"""Signs in through the public API, as the app does."""

from typing import Any

from rest_framework.test import APIClient

from dev.testing.factories import PASSWORD
from dev.testing.one_time_codes import read_email_code

HARDWARE_ID = "hardware-1"
DEVICE_NAME = "Mia's iPhone"


def post_sign_in(email: str, **overrides: str) -> Any:
    body = {"email": email, "password": PASSWORD, "hardwareId": HARDWARE_ID}
    return APIClient().post("/api/v1/auth/signin", body | overrides)


def post_code(code_id: str, code: str | None) -> Any:
    body = {"codeId": code_id, "code": code, "hardwareId": HARDWARE_ID, "deviceName": DEVICE_NAME}
    return APIClient().post("/api/v1/auth/otp/verify", body)


def request_sign_in_code(email: str) -> tuple[str, str | None]:
    """Start a sign-in on a new device, and return the code's id and the code."""
    return post_sign_in(email).json()["codeId"], read_email_code(email)


def sign_in_on_new_device(email: str) -> Any:
    """Return the body of the response that starts the login."""
    return post_code(*request_sign_in_code(email)).json()


def create_token_client(login: dict[str, Any]) -> APIClient:
    return APIClient(headers={"Authorization": f"Bearer {login['accessToken']}"})


def is_signed_in(client: APIClient) -> bool:
    return client.get("/api/v1/me").status_code == 200
