import pytest

from curlew.students.tests.helpers import get_date_after, get_status
from curlew.users.models import User
from dev.seeds.student import STUDENT_EMAIL, seed_student


@pytest.fixture
def student_id_url(user):
    return f"/dev/users/{user.id}/student-id"


def test_seeding_twice_gives_one_approved_id(rates):
    seed_student()
    seed_student()

    assert User.objects.get(email=STUDENT_EMAIL).student_ids.get().state == "approved"


def test_user_is_given_an_approved_id(anonymous_api, api, student_id_url):
    anonymous_api.post(student_id_url, {"idNumber": "Z123"})

    assert get_status(api)["current"]["qrCodeValue"] == "Z123"


@pytest.mark.parametrize(
    ("action", "expected_state"), [("approve", "approved"), ("reject", "rejected")]
)
def test_pending_id_is_reviewed(anonymous_api, api, student_id_url, action, expected_state):
    anonymous_api.post(student_id_url, {"isApproved": False})

    anonymous_api.post(f"{student_id_url}/{action}")

    assert get_status(api)["current"]["state"] == expected_state


def test_valid_until_of_yesterday_expires_the_id(anonymous_api, api, student_id_url):
    anonymous_api.post(student_id_url)

    anonymous_api.patch(student_id_url, {"validUntil": get_date_after(-1)})

    assert get_status(api)["current"]["state"] == "expired"
