from datetime import date

import pytest

from curlew.students.tests.helpers import create_approved_id, get_program, set_age
from dev.testing.api import create_api_client
from dev.testing.factories import create_user

pytestmark = pytest.mark.django_db


def choose_youth_card(api):
    return api.post("/api/v1/card-program/youth").json()


def test_young_user_stays_on_the_standard_card_until_they_choose(api, user):
    set_age(user, 22)

    assert get_program(api) == "standard"


@pytest.mark.parametrize("age", [16, 30])
def test_user_aged_16_to_30_gets_the_youth_card(api, user, age):
    set_age(user, age)

    choose_youth_card(api)

    assert get_program(api) == "youth"


@pytest.mark.parametrize("age", [15, 31])
def test_user_outside_the_age_range_is_rejected(api, user, age):
    set_age(user, age)

    assert choose_youth_card(api)["code"] == "youth_ineligible"


def test_student_cannot_change_to_the_youth_card(api, user):
    set_age(user, 22)
    create_approved_id(api)

    assert choose_youth_card(api)["code"] == "student_card_active"


@pytest.mark.parametrize(
    ("dob", "expected_end_date"),
    [
        (date(2000, 6, 15), "2031-06-14"),
        (date(2000, 2, 29), "2031-02-28"),
        (date(2001, 3, 1), "2032-02-29"),
    ],
)
def test_eligibility_ends_the_day_before_the_31st_birthday(clock, dob, expected_end_date):
    clock.move_to("2027-01-10T00:00:00Z")
    api = create_api_client(create_user(dob=dob))

    assert api.get("/api/v1/card-program").json()["youthUntil"] == expected_end_date
