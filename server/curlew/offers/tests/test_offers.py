from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from curlew.offers.models import Offer
from curlew.offers.tasks import delete_expired_offers
from curlew.offers.tests.helpers import (
    create_offer,
    list_ids_of_all_pages,
    list_offers,
    list_titles,
)
from dev.testing.concurrency import run_concurrently


def create_flight_offer(**overrides):
    return create_offer(
        **{"is_flight": True, "audience": "student", "discount_pct": 15} | overrides
    )


def get_banner_offer(api):
    return api.get("/api/v1/offers/flight-banner").json()["offer"]


def mark_used(api, offer):
    return api.post(f"/api/v1/offers/{offer.id}/use").json()


def test_category_filters_the_list(student_api):
    create_offer(title="Dorm", category="stays")
    create_offer(title="Coffee", category="food")

    assert list_titles(student_api, category="food") == ["Coffee"]


def test_unfiltered_list_includes_exclusives(student_api):
    create_offer(title="Lounge", is_exclusive=True)

    assert list_titles(student_api) == ["Lounge"]


def test_exclusives_can_be_listed_alone(student_api):
    create_offer(title="Dorm")
    create_offer(title="Lounge", is_exclusive=True)

    assert list_titles(student_api, isExclusive="true") == ["Lounge"]


def test_category_combines_with_exclusives(student_api):
    create_offer(title="Dorm")
    create_offer(title="Tapas", category="food", is_exclusive=True)
    create_offer(title="Suite", is_exclusive=True)

    assert list_titles(student_api, category="stays", isExclusive="true") == ["Suite"]


def test_pages_contain_each_offer_once(student_api):
    offer_ids = [create_offer().id for _ in range(5)]

    assert list_ids_of_all_pages(student_api) == sorted(offer_ids)


def test_list_runs_one_query_after_authentication(student_api, django_assert_num_queries):
    for _ in range(5):
        mark_used(student_api, create_offer())

    with django_assert_num_queries(2):
        list_offers(student_api)


def test_detail_has_null_for_a_missing_link(student_api):
    offer = create_offer(code="DORM20")

    detail = student_api.get(f"/api/v1/offers/{offer.id}").json()

    assert (detail["code"], detail["url"]) == ("DORM20", None)


def test_banner_has_the_student_flight_discount(student_api):
    offer = create_flight_offer()

    assert get_banner_offer(student_api)["id"] == str(offer.id)


@pytest.mark.parametrize(
    "overrides", [{"is_flight": False}, {"discount_pct": 10}, {"expires_at": "2020-01-01"}]
)
def test_other_offers_do_not_fill_the_banner(student_api, overrides):
    create_flight_offer(**overrides)

    assert get_banner_offer(student_api) is None


def test_youth_cardholder_has_no_banner(youth_api):
    create_flight_offer()

    assert get_banner_offer(youth_api) is None


def test_list_shows_when_an_offer_was_used(student_api):
    mark_used(student_api, create_offer())

    assert list_offers(student_api)[0]["usedAt"] is not None


def test_mark_is_hidden_from_other_users(student_api, youth_api):
    mark_used(student_api, create_offer())

    assert list_offers(youth_api)[0]["usedAt"] is None


def test_undoing_a_mark_affects_only_that_user(student_api, youth_api):
    offer = create_offer()
    mark_used(student_api, offer)
    mark_used(youth_api, offer)

    student_api.delete(f"/api/v1/offers/{offer.id}/use")

    assert list_offers(student_api)[0]["usedAt"] is None
    assert list_offers(youth_api)[0]["usedAt"] is not None


@pytest.mark.django_db(transaction=True)
def test_concurrent_marks_record_one_use(student_api):
    details = run_concurrently([partial(mark_used, student_api, create_offer())] * 4)

    assert len({detail["usedAt"] for detail in details}) == 1


def test_task_deletes_offers_30_days_after_they_expire(db):
    recent_offer = create_offer(expires_at=timezone.localdate() - timedelta(days=30))
    create_offer(expires_at=timezone.localdate() - timedelta(days=31))

    delete_expired_offers()

    assert Offer.objects.get() == recent_offer
