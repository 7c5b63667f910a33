"""Each write is sent twice with one key, as the app does when the first response is lost."""

import pytest
from django.test.client import encode_multipart

from curlew.account_security.tests.helpers import NEW_PASSWORD, request_reset_code
from curlew.cards.tests.helpers import PHYSICAL_LAST4, PIN, create_physical_card
from curlew.idempotency.tests.helpers import post_with_key
from curlew.onboarding.tests.helpers import request_sign_up_code
from curlew.students.tests.helpers import get_date_after
from curlew.support.models import SupportCase
from dev.testing.factories import PASSWORD
from dev.testing.one_time_codes import read_email_code
from dev.testing.purchases import PurchaseSimulator
from dev.testing.request_bodies import STEP_UP
from dev.testing.sign_in import create_token_client, is_signed_in
from dev.testing.uploads import create_upload

PASSWORD_CHANGE = {"currentPassword": PASSWORD, "newPassword": NEW_PASSWORD}


def post_twice(client, path, body):
    post_with_key(client, path, body)
    return post_with_key(client, path, body)


def post_application(api, id_number="S20418837", photo_size=(60, 80), **options):
    body = {
        "institution": "Southern Coast University",
        "idNumber": id_number,
        "validUntil": get_date_after(100),
        "photo": create_upload("JPEG", photo_size),
        "document": create_upload("JPEG"),
    }
    return post_with_key(api, "/student-id", body, format="multipart", **options)


def post_support_case(api, boundary):
    attachments = [create_upload("JPEG"), create_upload("PNG")]
    body = encode_multipart(boundary, {"topic": "other", "text": "Hi", "attachments": attachments})
    content_type = f"multipart/form-data; boundary={boundary}"
    return post_with_key(api, "/support-cases", body, content_type=content_type)


def test_retried_emergency_code_replacement_returns_a_working_code(api, client):
    api.post("/api/v1/me/emergency-code", STEP_UP)
    post_with_key(api, "/me/emergency-code", STEP_UP)

    code = post_with_key(api, "/me/emergency-code", {}).json()["code"]

    client.post("/freeze", {"code": code})
    assert not is_signed_in(api)


def test_retried_password_change_succeeds(api):
    assert post_twice(api, "/me/password", PASSWORD_CHANGE).status_code == 204


def test_retry_with_another_new_password_reports_the_first_change(api):
    post_with_key(api, "/me/password", PASSWORD_CHANGE)

    response = post_with_key(api, "/me/password", PASSWORD_CHANGE | {"newPassword": "gum-tree-412"})

    assert response.json()["message"].startswith("Your earlier attempt went through")


def test_retried_password_reset_succeeds(anonymous_api, user):
    code_id, code = request_reset_code(user.email)
    body = {"codeId": code_id, "code": code, "newPassword": NEW_PASSWORD}
    body["documentNumber"] = user.document_number

    assert post_twice(anonymous_api, "/auth/password-reset/confirm", body).status_code == 204


def test_retried_email_change_returns_the_new_address(api):
    email = "mia.new@example.com"
    code_id = api.post("/api/v1/me/email/change", {"email": email} | STEP_UP).json()["codeId"]
    body = {"codeId": code_id, "code": read_email_code(email)}

    assert post_twice(api, "/me/email/confirm", body).json()["email"] == email


def test_retried_sign_up_code_returns_working_tokens(anonymous_api):
    code_id, code = request_sign_up_code()
    body = {"codeId": code_id, "code": code, "hardwareId": "phone-1", "deviceName": "Phone"}

    login = post_twice(anonymous_api, "/auth/otp/verify", body).json()

    assert is_signed_in(create_token_client(login))


def test_retried_report_succeeds(api, card, funded_aud_wallet):
    purchase = PurchaseSimulator(card)
    purchase.settle_amount("40")
    path = f"/transactions/{purchase.get_record().transaction_id}/dispute"

    assert post_twice(api, path, {"reason": "not_received"}).status_code == 201


def test_retried_card_activation_returns_the_active_card(api):
    path = f"/cards/{create_physical_card(api).id}/activate"

    response = post_twice(api, path, {"last4": PHYSICAL_LAST4, "pin": PIN})

    assert response.json()["state"] == "active"


def test_retried_student_application_returns_the_pending_application(api):
    application = post_application(api).json()

    response = post_application(api)

    assert (response.status_code, response.json()) == (201, application)


@pytest.mark.parametrize("correction", [{"id_number": "S20418838"}, {"photo_size": (90, 120)}])
def test_corrected_student_application_is_reported_as_not_saved(api, correction):
    post_application(api)

    assert post_application(api, **correction).json()["code"] == "idempotency_key_reused"


def test_second_student_application_says_where_the_first_is(api):
    post_application(api)

    response = post_application(api, id_number="S20418838", key="key-2")

    assert "You'll find it under Student ID" in response.json()["message"]


def test_retried_upload_is_replayed_whatever_its_multipart_boundary(api, settings):
    # A photo from a camera is large enough for Django to store it in a temporary file.
    settings.FILE_UPLOAD_MAX_MEMORY_SIZE = 0
    post_support_case(api, boundary="first")

    response = post_support_case(api, boundary="second")

    assert response.json()["id"] == str(SupportCase.objects.get().id)
