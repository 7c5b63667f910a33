from datetime import datetime, timedelta

import pytest

from curlew.students.services import revoke_student_id
from curlew.students.tasks import expire_eligibility
from curlew.students.tests.helpers import create_approved_id, create_pending_id, get_status, set_age
from dev.testing.records import list_notification_titles

VALID_UNTIL = "2027-03-31"
LOS_ANGELES = "America/Los_Angeles"
WESTERNMOST_TIME_ZONE = "Etc/GMT+12"
# The midnight that ends VALID_UNTIL.
EXPIRY_INSTANTS = {
    "Pacific/Kiritimati": datetime.fromisoformat("2027-03-31T10:00:00Z"),
    "Pacific/Auckland": datetime.fromisoformat("2027-03-31T11:00:00Z"),
    "Australia/Sydney": datetime.fromisoformat("2027-03-31T13:00:00Z"),
    LOS_ANGELES: datetime.fromisoformat("2027-04-01T07:00:00Z"),
}

parametrize_time_zones = pytest.mark.parametrize("time_zone", EXPIRY_INSTANTS)


@pytest.fixture(autouse=True)
def _start_before_expiry(clock, db):
    clock.move_to("2027-03-30T00:00:00Z")


def put_time_zone(api, time_zone):
    return api.put("/api/v1/student-id/time-zone", {"timeZone": time_zone})


def get_access(api):
    """Return whether the user has a QR code, and whether they can list offers."""
    has_qr_code = get_status(api)["current"]["qrCodeValue"] is not None
    return has_qr_code, api.get("/api/v1/offers").status_code == 200


def expire_in_sydney(clock):
    clock.move_to(EXPIRY_INSTANTS["Australia/Sydney"])
    expire_eligibility()


@parametrize_time_zones
def test_id_is_valid_in_the_last_minute_of_its_last_day(api, clock, time_zone):
    create_approved_id(api, validUntil=VALID_UNTIL)
    put_time_zone(api, time_zone)
    clock.move_to(EXPIRY_INSTANTS[time_zone] - timedelta(minutes=1))

    expire_eligibility()

    assert get_access(api) == (True, True)


@parametrize_time_zones
def test_id_ends_at_local_midnight(api, clock, time_zone):
    create_approved_id(api, validUntil=VALID_UNTIL)
    put_time_zone(api, time_zone)

    clock.move_to(EXPIRY_INSTANTS[time_zone])

    assert get_access(api) == (False, False)


@parametrize_time_zones
def test_task_notifies_after_local_midnight(api, user, clock, time_zone):
    create_approved_id(api, validUntil=VALID_UNTIL)
    put_time_zone(api, time_zone)
    clock.move_to(EXPIRY_INSTANTS[time_zone])

    expire_eligibility()

    assert "Your student ID has expired" in list_notification_titles(user)


def test_response_gives_the_local_expiry_instant(api):
    create_approved_id(api, validUntil=VALID_UNTIL)

    put_time_zone(api, LOS_ANGELES)

    expires_at = get_status(api)["current"]["expiresAt"]
    assert datetime.fromisoformat(expires_at) == EXPIRY_INSTANTS[LOS_ANGELES]


def test_id_that_expired_in_sydney_is_valid_again_on_its_last_day_further_west(api, clock):
    create_approved_id(api, idNumber="OLD", validUntil="2028-03-31")
    create_approved_id(api, idNumber="NEW", validUntil=VALID_UNTIL)
    expire_in_sydney(clock)

    put_time_zone(api, LOS_ANGELES)
    expire_eligibility()

    assert get_access(api) == (True, True)
    assert get_status(api)["current"]["qrCodeValue"] == "NEW"


def test_id_is_valid_further_west_after_its_holder_chose_the_youth_card(api, user, clock):
    set_age(user, 22)
    create_approved_id(api, validUntil=VALID_UNTIL)
    clock.move_to(EXPIRY_INSTANTS["Australia/Sydney"])
    api.post("/api/v1/card-program/youth")

    response = put_time_zone(api, LOS_ANGELES)

    assert (response.status_code, get_access(api)) == (204, (True, True))


def test_no_time_zone_extends_an_id_once_its_last_day_has_ended_everywhere(api, clock):
    create_approved_id(api, validUntil=VALID_UNTIL)
    expire_in_sydney(clock)
    put_time_zone(api, LOS_ANGELES)
    clock.move_to("2027-04-01T12:00:00Z")
    expire_eligibility()

    put_time_zone(api, WESTERNMOST_TIME_ZONE)

    assert get_access(api) == (False, False)


def test_time_zone_does_not_restore_a_revoked_id(api):
    revoke_student_id(student_id=create_approved_id(api), reason="Your enrolment has ended.")

    put_time_zone(api, LOS_ANGELES)

    assert get_access(api) == (False, False)


def test_time_zone_does_not_approve_an_application_that_expired_in_the_queue(api, clock):
    create_pending_id(api, validUntil=VALID_UNTIL)
    expire_in_sydney(clock)

    put_time_zone(api, LOS_ANGELES)

    assert get_access(api) == (False, False)


def test_unknown_time_zone_is_rejected(api):
    assert list(put_time_zone(api, "Mars/Olympus").json()["fieldErrors"]) == ["timeZone"]
