from datetime import date, datetime, timedelta

import pytest

from curlew.core.errors import InvalidStateError
from curlew.students.services import approve_student_id
from curlew.students.tasks import expire_eligibility
from curlew.students.tests.helpers import (
    create_approved_id,
    create_pending_id,
    get_program,
    get_status,
    post_student_id,
    set_age,
)
from dev.testing.factories import create_user
from dev.testing.records import list_notification_titles

VALID_UNTIL = "2027-03-31"
# The midnight that ends VALID_UNTIL in Sydney.
EXPIRY_INSTANT = datetime.fromisoformat("2027-03-31T13:00:00Z")


@pytest.fixture(autouse=True)
def _start_before_expiry(clock, db):
    clock.move_to(EXPIRY_INSTANT - timedelta(minutes=5))


def test_id_is_valid_until_midnight_in_sydney(api):
    create_approved_id(api, validUntil=VALID_UNTIL)

    student_id = get_status(api)["current"]

    assert student_id["state"] == "approved"
    assert datetime.fromisoformat(student_id["expiresAt"]) == EXPIRY_INSTANT


def test_id_reads_as_expired_before_the_task_runs(api, clock):
    create_approved_id(api, validUntil=VALID_UNTIL)
    clock.move_to(EXPIRY_INSTANT)

    student_id = get_status(api)["current"]

    assert (student_id["state"], student_id["qrCodeValue"]) == ("expired", None)


@pytest.mark.parametrize(("age", "expected_program"), [(22, "youth"), (40, "standard")])
def test_program_changes_before_the_task_runs(api, user, clock, age, expected_program):
    set_age(user, age)
    create_approved_id(api, validUntil=VALID_UNTIL)
    clock.move_to(EXPIRY_INSTANT)

    assert get_program(api) == expected_program


def test_profile_shows_the_new_program_before_the_task_runs(api, clock):
    create_approved_id(api, validUntil=VALID_UNTIL)
    clock.move_to(EXPIRY_INSTANT)

    assert api.get("/api/v1/me").json()["cardProgram"] == "standard"


@pytest.mark.parametrize(("age", "expected_program"), [(22, "youth"), (40, "standard")])
def test_task_stores_the_next_program_of_a_student(api, user, clock, age, expected_program):
    set_age(user, age)
    create_approved_id(api, validUntil=VALID_UNTIL)
    clock.move_to(EXPIRY_INSTANT)

    expire_eligibility()

    user.refresh_from_db()
    assert user.card_program == expected_program


def test_task_notifies_once_when_it_runs_twice(api, user, clock):
    create_approved_id(api, validUntil=VALID_UNTIL)
    clock.move_to(EXPIRY_INSTANT)

    expire_eligibility()
    expire_eligibility()

    assert list_notification_titles(user) == [
        "Student ID approved",
        "Your student ID has expired",
        "You're now on the standard card",
    ]


def test_task_leaves_a_student_who_has_renewed(api, clock):
    create_approved_id(api, validUntil=VALID_UNTIL)
    create_approved_id(api, validUntil="2028-03-31")
    clock.move_to(EXPIRY_INSTANT)

    expire_eligibility()

    assert get_program(api) == "student"


@pytest.mark.parametrize(
    ("dob", "expected_program"), [(date(1996, 3, 31), "standard"), (date(1996, 4, 1), "youth")]
)
def test_task_ends_the_youth_card_on_the_31st_birthday(dob, expected_program):
    user = create_user(dob=dob, card_program="youth")

    expire_eligibility()

    user.refresh_from_db()
    assert user.card_program == expected_program


@pytest.mark.parametrize("create_student_id", [create_pending_id, create_approved_id])
def test_new_upload_follows_an_expired_id(api, clock, create_student_id):
    create_student_id(api, validUntil=VALID_UNTIL)
    clock.move_to(EXPIRY_INSTANT)

    post_student_id(api)

    assert get_status(api)["current"]["state"] == "pending"


def test_application_that_expired_in_the_queue_cannot_be_approved(api, clock):
    student_id = create_pending_id(api, validUntil=VALID_UNTIL)
    clock.move_to(EXPIRY_INSTANT)

    with pytest.raises(InvalidStateError):
        approve_student_id(student_id=student_id)
