"""Offers from before countries and ranked search are found and counted."""

import pytest

from curlew.offers.tests.helpers import create_offer, list_titles
from dev.testing.migrations import reapply_migrations

pytestmark = pytest.mark.django_db(transaction=True)


def test_stored_offers_are_found_by_country(student_api):
    create_offer(title="Ski pass", city="Hakuba", latitude=36.7, longitude=137.86)
    create_offer(title="Capsule", city="Tokyo")
    create_offer(title="Online")

    reapply_migrations("offers", "0001_initial")

    assert sorted(list_titles(student_api, search="hotels in japan")) == ["Capsule", "Ski pass"]


def test_stored_student_fare_is_first(student_api):
    for _ in range(10):
        create_offer(category="flights")
    create_offer(
        title="Fare", category="flights", is_flight=True, audience="student", discount_pct=15
    )

    reapply_migrations("offers", "0001_initial")

    assert list_titles(student_api, category="flights")[0] == "Fare"


def test_stored_offers_are_summarized(student_api):
    create_offer(city="Tokyo")

    reapply_migrations("offers", "0001_initial")

    assert student_api.get("/api/v1/offers/counts").json()["studentCount"] == 1
    assert student_api.get("/api/v1/offers/cities").json()[0]["countryName"] == "Japan"
