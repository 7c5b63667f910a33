from rest_framework.test import APIClient

from dev.testing.factories import PASSWORD
from dev.testing.one_time_codes import read_email_code
from dev.testing.request_bodies import ADDRESS
from dev.testing.sign_in import create_token_client, post_code

EMAIL = "mia@example.com"


def post_sign_up(**overrides):
    body = {"email": EMAIL, "mobile": "0491 570 006", "password": PASSWORD}
    return APIClient().post("/api/v1/auth/signup", body | overrides)


def request_sign_up_code(**overrides):
    return post_sign_up(**overrides).json()["codeId"], read_email_code(EMAIL)


def create_applicant_client():
    """Return a client for a user who has finished the first two steps."""
    return create_token_client(post_code(*request_sign_up_code()).json())


def put_personal_details(client, **overrides):
    body = {"legalName": "Mia Tran", "dob": "2000-03-01", "address": ADDRESS}
    return client.put("/api/v1/me/personal-details", body | overrides)


def post_identity_document(client, **overrides):
    body = {"documentType": "passport", "documentNumber": "PA1234567"}
    return client.post("/api/v1/me/identity-document", body | overrides)


def fetch_user(client):
    return client.get("/api/v1/me").json()
