import re
import uuid

import pytest
from PIL import Image

from curlew.core.errors import RecordRevisedError
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.students.models import StudentId
from curlew.students.services import approve_student_id, reject_student_id
from curlew.students.tests.helpers import (
    build_details,
    create_approved_id,
    create_pending_id,
    get_status,
    post_correction,
)
from dev.testing.operators import fetch_record_page, get_flash_message
from dev.testing.uploads import create_upload, encode_image


def list_stored_paths(settings):
    files = (path for path in settings.MEDIA_ROOT.rglob("*") if path.is_file())
    return {str(path.relative_to(settings.MEDIA_ROOT)) for path in files}


def fetch_action_url(student_id, action_name):
    return re.search(f'href="([^"]*/actions/{action_name}/[^"]*)"', fetch_record_page(student_id))[
        1
    ]


def test_correction_changes_the_details_of_the_pending_application(api):
    create_pending_id(api)

    post_correction(api, idNumber="S99")

    current = get_status(api)["current"]
    assert (current["state"], current["idNumber"]) == ("pending", "S99")


def test_omitted_files_are_kept(api, settings):
    original_paths = create_pending_id(api).file_paths

    post_correction(api, idNumber="S99")
    deliver_overdue_messages()

    assert list_stored_paths(settings) == StudentId.objects.get().file_paths == original_paths


@pytest.mark.parametrize("field_name", ["photo", "document"])
def test_only_the_replaced_file_is_deleted(api, settings, field_name):
    original = create_pending_id(api)

    post_correction(api, **{field_name: create_upload("PNG")})
    deliver_overdue_messages()

    stored_paths = list_stored_paths(settings)
    assert stored_paths == StudentId.objects.get().file_paths
    assert original.file_paths - stored_paths == {str(getattr(original, field_name))}


def test_new_photo_replaces_the_portrait(api):
    create_pending_id(api)
    original_portrait = get_status(api)["current"]["portraitDataUri"]

    response = post_correction(api, photo=encode_image(Image.new("RGB", (60, 80), "red"), "PNG"))

    assert response.json()["portraitDataUri"] != original_portrait


def test_unreadable_file_rejects_the_whole_correction(api):
    create_pending_id(api, idNumber="S1")

    post_correction(api, idNumber="S99", photo=create_upload("GIF"))

    assert get_status(api)["current"]["idNumber"] == "S1"


def test_retry_after_a_lost_response_makes_no_second_correction(api):
    create_pending_id(api)
    headers = {"Idempotency-Key": str(uuid.uuid4())}

    for _ in range(2):
        body = build_details() | {"photo": create_upload("PNG")}
        response = api.post(
            "/api/v1/student-id/correction", body, format="multipart", headers=headers
        )

    assert (response.status_code, StudentId.objects.get().correction_count) == (200, 1)


def test_correction_of_a_renewal_leaves_the_valid_id(api):
    create_approved_id(api, idNumber="OLD")
    create_pending_id(api)

    post_correction(api, idNumber="NEW")

    status = get_status(api)
    assert (status["current"]["idNumber"], status["renewal"]["idNumber"]) == ("OLD", "NEW")


def test_approved_id_cannot_be_corrected(api):
    create_approved_id(api)

    assert post_correction(api).json()["code"] == "student_id_not_pending"


def test_rejected_application_cannot_be_corrected(api):
    reject_student_id(student_id=create_pending_id(api), reason="The photo is blurred.")

    assert post_correction(api).json()["code"] == "student_id_not_pending"


def test_application_of_another_user_is_not_corrected(api, other_api):
    create_pending_id(other_api)

    assert post_correction(api).json()["code"] == "student_id_not_pending"


@pytest.mark.parametrize("action_name", ["approve", "reject"])
def test_decision_from_a_page_opened_before_a_correction_is_rejected(
    api, operator_client, action_name
):
    action_url = fetch_action_url(create_pending_id(api), action_name)
    post_correction(api, idNumber="S99")

    response = operator_client.post(action_url, {"reason": "Checked"})

    assert get_flash_message(response) == RecordRevisedError.message
    assert get_status(api)["current"]["state"] == "pending"


def test_corrected_application_is_approved_from_its_current_page(api, operator_client):
    student_id = create_pending_id(api)
    post_correction(api, idNumber="S99")

    operator_client.post(fetch_action_url(student_id, "approve"), {"reason": "Checked"})

    assert get_status(api)["current"]["qrCodeValue"] == "S99"


def test_correction_that_commits_during_an_approval_stops_it(api):
    reviewed_application = create_pending_id(api)
    post_correction(api, idNumber="S99")

    with pytest.raises(RecordRevisedError):
        approve_student_id(student_id=reviewed_application)
