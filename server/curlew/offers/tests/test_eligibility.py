from datetime import date, timedelta

import pytest

from curlew.offers.tests.helpers import create_offer, list_titles
from dev.testing.api import create_api_client
from dev.testing.factories import create_user

OFFER_CALLS = [
    ("get", "/{id}"),
    ("post", "/{id}/use"),
    ("delete", "/{id}/use"),
    ("post", "/{id}/save"),
    ("delete", "/{id}/save"),
]
ALL_CALLS = [("get", ""), ("get", "/flight-banner"), ("get", "/mine"), *OFFER_CALLS]


def send_request(api, method, path, offer):
    return getattr(api, method)(f"/api/v1/offers{path.format(id=offer.id)}")


@pytest.mark.parametrize(("method", "path"), ALL_CALLS)
def test_standard_cardholder_is_asked_to_upgrade(api, method, path):
    response = send_request(api, method, path, create_offer())

    assert (response.status_code, response.json()["code"]) == (403, "upgrade_required")


@pytest.mark.parametrize(("method", "path"), OFFER_CALLS)
def test_offer_for_another_audience_is_not_found(youth_api, method, path):
    offer = create_offer(audience="student")

    assert send_request(youth_api, method, path, offer).status_code == 404


@pytest.mark.parametrize(("method", "path"), OFFER_CALLS)
def test_expired_offer_is_not_found(student_api, method, path):
    offer = create_offer(expires_at=date(2020, 1, 1))

    assert send_request(student_api, method, path, offer).status_code == 404


def test_each_program_lists_its_own_and_common_offers(student_api, youth_api):
    for audience in ("student", "youth", "all"):
        create_offer(title=audience, audience=audience)

    assert sorted(list_titles(student_api)) == ["all", "student"]
    assert sorted(list_titles(youth_api)) == ["all", "youth"]


@pytest.mark.parametrize("query", [{}, {"search": "harbour"}, {"countries": "JP"}])
@pytest.mark.parametrize(
    ("now", "expected"),
    [
        ("2027-02-28T12:59:00Z", ["all", "student", "youth"]),
        ("2027-02-28T13:00:00Z", ["all", "student"]),
    ],
)
def test_student_has_youth_offers_until_turning_31(db, clock, query, now, expected):
    user = create_user(card_program="student", student_until=date.max, dob=date(1996, 3, 1))
    api = create_api_client(user)
    for audience in ("student", "youth", "all"):
        create_offer(title=audience, audience=audience)
    clock.move_to(now)

    assert sorted(list_titles(api, **query)) == expected


def test_expired_student_id_ends_access_before_the_nightly_task(student_api, clock):
    clock.shift(timedelta(days=102))

    assert student_api.get("/api/v1/offers").json()["code"] == "upgrade_required"


def test_turning_31_ends_access_before_the_nightly_task(youth_api, clock):
    clock.shift(timedelta(days=9 * 366))

    assert youth_api.get("/api/v1/offers").json()["code"] == "upgrade_required"


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2027-01-31T12:59:00Z", 1), ("2027-01-31T13:00:00Z", 0)]
)
def test_offer_is_listed_until_midnight_in_sydney(db, clock, now, expected_count):
    api = create_api_client(create_user(card_program="youth", dob=date(2005, 1, 1)))
    create_offer(expires_at=date(2027, 1, 31))
    clock.move_to(now)

    assert len(list_titles(api)) == expected_count
