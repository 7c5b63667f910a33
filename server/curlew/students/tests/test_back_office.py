import pytest

from curlew.students.models import StudentId
from curlew.students.tests.helpers import (
    create_approved_id,
    create_pending_id,
    get_program,
    get_status,
)
from curlew.users.models import User
from dev.testing.operators import fetch_listed_records, run_operator_action
from dev.testing.uploads import create_upload

QUEUE_URL = "/admin/students/studentid/"


def test_queue_lists_pending_applications_first(api, other_api):
    approved_id = create_approved_id(other_api)
    pending_id = create_pending_id(api)

    assert fetch_listed_records(StudentId) == [pending_id, approved_id]


@pytest.mark.parametrize("field_name", ["photo", "document"])
def test_application_page_shows_the_file(operator_client, api, field_name):
    student_id = create_pending_id(api, document=create_upload("PNG"))

    response = operator_client.get(f"{QUEUE_URL}{student_id.id}/change/")

    assert f'<img src="{QUEUE_URL}{student_id.id}/{field_name}/"' in response.text


def test_markup_in_an_application_stays_text(operator_client, api):
    student_id = create_pending_id(api, institution="<b>x</b>")

    response = operator_client.get(f"{QUEUE_URL}{student_id.id}/change/")

    assert "&lt;b&gt;x&lt;/b&gt;" in response.text
    assert "<b>x</b>" not in response.text


def test_operator_opens_the_document(operator_client, api):
    response = operator_client.get(f"{QUEUE_URL}{create_pending_id(api).id}/document/")

    assert response.getvalue().startswith(b"%PDF-")


def test_pdf_is_downloaded_instead_of_displayed(operator_client, api):
    response = operator_client.get(f"{QUEUE_URL}{create_pending_id(api).id}/document/")

    assert response["Content-Disposition"].startswith("attachment;")


def test_staff_without_the_permission_cannot_open_the_document(operator_client, api):
    User.objects.filter(is_staff=True).update(is_superuser=False)

    response = operator_client.get(f"{QUEUE_URL}{create_pending_id(api).id}/document/")

    assert response.status_code == 403


def test_user_session_cannot_open_the_document(client, api, other_user):
    client.force_login(other_user)

    response = client.get(f"{QUEUE_URL}{create_pending_id(api).id}/document/")

    assert response.url.startswith("/admin/login/")


def test_operator_approves_an_application(api):
    student_id = create_pending_id(api)

    run_operator_action(student_id, "approve", "Enrolled")

    assert get_status(api)["current"]["state"] == "approved"


def test_applicant_sees_the_reason_for_a_rejection(api):
    student_id = create_pending_id(api)

    run_operator_action(student_id, "reject", "Blurred")

    current = get_status(api)["current"]
    assert (current["state"], current["rejectionReason"]) == ("rejected", "Blurred")


@pytest.fixture
def revoked_id(api):
    run_operator_action(create_approved_id(api), "revoke", "Your enrolment has ended.")
    return get_status(api)["current"]


def test_revoked_id_has_no_qr_code(revoked_id):
    assert (revoked_id["state"], revoked_id["qrCodeValue"]) == ("revoked", None)


def test_revocation_ends_the_student_program(api, revoked_id):
    assert get_program(api) == "standard"


def test_user_is_told_the_reason_for_a_revocation(user, revoked_id):
    assert user.notifications.filter(body="Your enrolment has ended.").exists()


def test_user_can_apply_again_after_a_revocation(api, revoked_id):
    create_approved_id(api)

    assert get_program(api) == "student"
