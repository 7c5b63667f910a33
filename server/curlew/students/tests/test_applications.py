from functools import partial

import pytest

from curlew.core.errors import InvalidStateError
from curlew.students.models import StudentId
from curlew.students.services import approve_student_id, reject_student_id
from curlew.students.tests.helpers import (
    create_approved_id,
    create_pending_id,
    get_date_after,
    get_program,
    get_status,
    post_student_id,
)
from dev.testing.api import create_api_client
from dev.testing.concurrency import run_concurrently
from dev.testing.records import list_notification_titles


def test_user_who_has_not_applied_has_no_id(api, other_api):
    create_approved_id(other_api)

    assert get_status(api)["current"] is None


def test_new_application_is_pending_with_no_qr_code(api):
    student_id = post_student_id(api).json()

    assert (student_id["state"], student_id["qrCodeValue"]) == ("pending", None)


def test_pending_application_does_not_change_the_program(api):
    post_student_id(api)

    assert get_program(api) == "standard"


def test_approved_id_has_its_number_as_the_qr_code(api):
    create_approved_id(api, idNumber="0042-X")

    assert get_status(api)["current"]["qrCodeValue"] == "0042-X"


def test_approval_gives_the_student_card(api):
    create_approved_id(api)

    assert get_program(api) == "student"


def test_approval_notifies_the_applicant(api, user):
    create_approved_id(api)

    assert list_notification_titles(user) == ["Student ID approved"]


def test_rejection_notifies_the_applicant_of_the_reason(api, user):
    reject_student_id(student_id=create_pending_id(api), reason="The photo is blurred.")

    assert user.notifications.get().body == "The photo is blurred."


def test_rejected_applicant_can_apply_again(api):
    reject_student_id(student_id=create_pending_id(api), reason="The photo is blurred.")

    post_student_id(api)

    assert get_status(api)["current"]["state"] == "pending"


def test_pending_renewal_keeps_the_valid_id(api):
    create_approved_id(api)

    post_student_id(api)

    status = get_status(api)
    assert (status["current"]["state"], status["renewal"]["state"]) == ("approved", "pending")


def test_rejected_renewal_keeps_the_valid_id(api):
    create_approved_id(api)

    reject_student_id(student_id=create_pending_id(api), reason="The photo is blurred.")

    status = get_status(api)
    assert (status["current"]["state"], status["renewal"]["state"]) == ("approved", "rejected")


def test_approved_renewal_replaces_the_id(api):
    create_approved_id(api, idNumber="OLD")

    create_approved_id(api, idNumber="NEW")

    status = get_status(api)
    assert (status["current"]["idNumber"], status["renewal"]) == ("NEW", None)


@pytest.mark.parametrize("day_count", [-1, 9 * 365])
def test_past_or_distant_valid_until_is_rejected(api, day_count):
    response = post_student_id(api, validUntil=get_date_after(day_count))

    assert list(response.json()["fieldErrors"]) == ["validUntil"]


def test_application_that_another_operator_rejected_cannot_be_approved(api):
    stale_student_id = create_pending_id(api)
    reject_student_id(student_id=StudentId.objects.get(), reason="The photo is blurred.")

    with pytest.raises(InvalidStateError):
        approve_student_id(student_id=stale_student_id)


@pytest.mark.django_db(transaction=True)
def test_one_of_three_concurrent_applications_is_accepted(user):
    clients = [create_api_client(user) for _ in range(3)]

    responses = run_concurrently([partial(post_student_id, client) for client in clients])

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
