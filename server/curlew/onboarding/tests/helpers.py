from rest_framework.test import APIClient

from curlew.onboarding.models import IdentityCheck
from curlew.outbox.tasks import deliver_overdue_messages
from dev.fakes.identity_verifier import set_identity_outcome
from dev.testing.factories import PASSWORD
from dev.testing.one_time_codes import read_email_code
from dev.testing.operators import run_operator_action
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


def fetch_kyc_status(client):
    user = fetch_user(client)
    return user["kycState"], user["kycReviewReason"]


def submit_details(client, outcome="approve", **document_fields):
    """Send the last two steps, run the check with `outcome`, and return the last response."""
    set_identity_outcome(EMAIL, outcome)
    put_personal_details(client)
    response = post_identity_document(client, **document_fields)
    deliver_overdue_messages()
    return response


def complete_sign_up(outcome="approve", **document_fields):
    client = create_applicant_client()
    submit_details(client, outcome, **document_fields)
    return client


def decide_check(action_name):
    run_operator_action(IdentityCheck.objects.get(), action_name, "Sighted the passport")
    deliver_overdue_messages()
