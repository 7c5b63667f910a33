from datetime import date, timedelta
from functools import partial

import pytest

from curlew.offers.models import Offer, OfferUse, SavedOffer
from curlew.offers.selectors import MAX_LISTED_USED_OFFER_COUNT, MAX_SAVED_OFFER_COUNT
from curlew.offers.tests.helpers import create_offer
from dev.testing.concurrency import run_concurrently


def save_offer(api, offer):
    return api.post(f"/api/v1/offers/{offer.id}/save")


def list_my_codes(api, list_name):
    return [offer["code"] for offer in api.get("/api/v1/offers/mine").json()[list_name]]


def create_marked_offers(model, api, offer_count):
    offers = [create_offer() for _ in range(offer_count)]
    model.objects.bulk_create(
        model(user_id=api.device_login.user_id, offer=offer) for offer in offers
    )
    return offers


@pytest.mark.parametrize(("action", "list_name"), [("save", "saved"), ("use", "used")])
def test_list_has_codes_latest_first(student_api, clock, action, list_name):
    create_offer(code="OTHER")
    for code in ("FIRST", "SECOND"):
        student_api.post(f"/api/v1/offers/{create_offer(code=code).id}/{action}")
        clock.shift(timedelta(seconds=1))

    assert list_my_codes(student_api, list_name) == ["SECOND", "FIRST"]


def test_removing_a_saved_offer_affects_only_that_user(student_api, youth_api):
    offer = create_offer(code="DORM20")
    save_offer(student_api, offer)
    save_offer(youth_api, offer)

    student_api.delete(f"/api/v1/offers/{offer.id}/save")

    assert list_my_codes(student_api, "saved") == []
    assert list_my_codes(youth_api, "saved") == ["DORM20"]


def test_saving_above_the_limit_is_rejected(student_api):
    create_marked_offers(SavedOffer, student_api, MAX_SAVED_OFFER_COUNT)

    assert save_offer(student_api, create_offer()).json()["code"] == "saved_offer_limit"


def test_saving_an_offer_again_at_the_limit_succeeds(student_api):
    offers = create_marked_offers(SavedOffer, student_api, MAX_SAVED_OFFER_COUNT)

    assert save_offer(student_api, offers[0]).status_code == 200


def test_expired_offers_do_not_count_towards_the_limit(student_api):
    create_marked_offers(SavedOffer, student_api, MAX_SAVED_OFFER_COUNT)
    Offer.objects.update(expires_at=date(2020, 1, 1))

    save_offer(student_api, create_offer(code="NEW"))

    assert list_my_codes(student_api, "saved") == ["NEW"]


@pytest.mark.django_db(transaction=True)
def test_concurrent_saves_stop_at_the_limit(student_api):
    create_marked_offers(SavedOffer, student_api, MAX_SAVED_OFFER_COUNT - 1)

    run_concurrently([partial(save_offer, student_api, create_offer()) for _ in range(4)])

    assert SavedOffer.objects.count() == MAX_SAVED_OFFER_COUNT


def test_used_list_is_bounded(student_api):
    create_marked_offers(OfferUse, student_api, MAX_LISTED_USED_OFFER_COUNT + 1)

    assert len(list_my_codes(student_api, "used")) == MAX_LISTED_USED_OFFER_COUNT
