"""Charges that succeed after their load was abandoned and freed the caps."""

from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from curlew.loads.models import Load
from curlew.loads.tests.helpers import (
    cancel_load,
    create_funding_card,
    create_load,
    get_load,
    send_processor_event,
)
from dev.fakes.funding_processor import SampleCard
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import get_balance
from dev.testing.operators import fetch_listed_records, run_operator_action
from dev.testing.records import update_record


def abandon_loads(api, amount, load_count):
    card = create_funding_card(api, SampleCard.CHALLENGED)
    loads = []
    for _ in range(load_count):
        response = create_load(api, card, amount, supportsChallenge=True)
        loads.append(Load.objects.get(id=response.json()["id"]))
        cancel_load(api, loads[-1])
    return loads


def approve_charges(*loads):
    for load in loads:
        send_processor_event("charge_succeeded", load.charge_ref, str(load.amount))


@pytest.fixture
def load_in_review(api):
    """A late charge of 100, after the user has loaded the daily cap of 10,000."""
    [load] = abandon_loads(api, "100", 1)
    create_load(api, create_funding_card(api), "10000")
    approve_charges(load)
    return load


@pytest.mark.parametrize("delay", [timedelta(), timedelta(days=1)])
def test_late_charges_are_credited_up_to_the_daily_cap(api, user, clock, delay):
    loads = abandon_loads(api, "5000", 3)
    clock.shift(delay)

    approve_charges(*loads)

    assert get_balance(user) == 10_000


def test_late_charges_are_credited_up_to_the_cap_after_a_password_reset(api, user):
    update_record(user, password_reset_at=timezone.now())

    approve_charges(*abandon_loads(api, "500", 2))

    assert get_balance(user) == 500


@pytest.mark.django_db(transaction=True)
def test_concurrent_late_charges_share_one_cap(api, user):
    run_concurrently([partial(approve_charges, load) for load in abandon_loads(api, "10000", 3)])

    assert get_balance(user) == 10_000


def test_late_charge_above_the_cap_goes_to_an_operator(load_in_review):
    assert fetch_listed_records(Load, state__exact="in_review") == [load_in_review]


def test_user_is_told_about_the_review(user, load_in_review):
    assert user.notifications.get().title == "We're checking your $100.00 load"


def test_load_in_review_has_its_own_status(api, load_in_review):
    assert get_load(api, load_in_review)["status"] == "in_review"


def test_load_in_review_is_listed_as_pending(api, load_in_review):
    assert api.get("/api/v1/loads/limits").json()["pendingAmount"] == "100.00"


@pytest.mark.parametrize("event_type", ["charge_succeeded", "charge_failed"])
def test_further_webhook_does_not_end_the_review(load_in_review, event_type):
    send_processor_event(event_type, load_in_review.charge_ref)

    assert Load.objects.get(id=load_in_review.id).state == "in_review"


def test_operator_credits_a_load_in_review(user, load_in_review):
    run_operator_action(load_in_review, "release")

    assert get_balance(user) == 10_100


def test_chargeback_during_the_review_is_debited_with_the_credit(user, load_in_review):
    send_processor_event("chargeback_debited", load_in_review.charge_ref)

    run_operator_action(load_in_review, "release")

    assert get_balance(user) == 10_000
