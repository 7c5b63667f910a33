from datetime import timedelta
from itertools import permutations

import pytest
from django.utils import timezone

from curlew.cards.tests.helpers import cancel_card, count_notifications, post_card_action
from curlew.cards.tests.token_helpers import (
    list_statuses,
    list_tokens,
    read_issuer_state,
    suspend_token,
)
from curlew.core.errors import ApiError
from dev.card_tokens import TokenSimulator
from dev.testing.one_time_codes import list_email_subjects
from dev.testing.purchases import create_card

DELIVERY_ORDERS = list(permutations(range(3)))


@pytest.fixture
def token(card):
    return TokenSimulator(card.issuer_ref)


def report_states(token, states, order):
    """Report `states`, which occurred a minute apart, in the `order` of their indexes."""
    start_time = timezone.now() - timedelta(hours=1)
    for index in order:
        occurred_at = start_time + timedelta(minutes=index)
        token.report_state(states[index], occurredAt=occurred_at.isoformat())


def test_reported_token_is_listed(api, card, token):
    token.report_state("active", occurredAt="2027-01-04T00:00:00Z")

    [listed_token] = list_tokens(api, card)
    assert listed_token == {
        "id": listed_token["id"],
        "wallet": "apple",
        "deviceName": "iPhone 16",
        "deviceType": "phone",
        "status": "active",
        "createdAt": listed_token["createdAt"],
    }


def test_repeated_report_alerts_the_user_once(user, token):
    report_states(token, ["active"], order=[0, 0])

    assert count_notifications("Card added to Apple Wallet") == 1
    assert list_email_subjects(user.email) == ["Card added to Apple Wallet"]


def test_token_that_is_deleted_before_its_activation_is_not_announced(token):
    token.send_request("manual")

    token.report_state("deleted")

    assert count_notifications("Card added to Apple Wallet") == 0


@pytest.mark.parametrize("order", DELIVERY_ORDERS)
def test_latest_state_stands_in_any_order(api, card, token, order):
    report_states(token, ["active", "active", "suspended"], order)

    assert list_statuses(api, card) == ["blocked"]


@pytest.mark.parametrize("order", DELIVERY_ORDERS)
def test_deletion_is_final_in_any_order(api, card, token, order):
    report_states(token, ["active", "deleted", "active"], order)

    assert list_tokens(api, card) == []


def test_report_from_the_future_does_not_outrank_later_ones(api, card, token):
    token.report_state("active", occurredAt="2099-01-01T00:00:00Z")

    token.report_state("suspended")

    assert list_statuses(api, card) == ["blocked"]


def test_untidy_device_is_still_listed(api, card, token):
    token.report_state("active", wallet="garmin", deviceType=None, deviceName="Mia’s\n" + "x" * 500)

    [listed_token] = list_tokens(api, card)
    assert (listed_token["wallet"], listed_token["deviceType"]) == ("other", "other")
    assert listed_token["deviceName"] == "Mia’s " + "x" * 54


def test_issuer_cannot_resume_a_token_that_the_user_suspended(api, card, token):
    token.report_state("active")
    suspend_token(api, card.tokens.get())

    token.report_state("active")

    assert list_statuses(api, card) == ["suspended"]


def test_late_token_of_a_frozen_card_is_suspended(api, card, token):
    post_card_action(api, card, "freeze")

    token.report_state("active")

    assert read_issuer_state(token.token_ref) == "suspended"


def test_late_token_of_a_cancelled_card_is_deleted(api, card, token):
    cancel_card(api, card)

    token.report_state("active")

    assert read_issuer_state(token.token_ref) == "deleted"


def test_token_that_moved_to_the_replacement_is_deleted_again(api, user, card, token):
    token.report_state("active")
    cancel_card(api, card)

    token.report_state("active", cardRef=user.cards.get(state="active").issuer_ref)

    assert read_issuer_state(token.token_ref) == "deleted"


def test_token_of_a_declined_request_is_deleted(api, card, token):
    post_card_action(api, card, "freeze")
    token.send_request("manual")
    post_card_action(api, card, "unfreeze")

    token.report_state("active")

    assert read_issuer_state(token.token_ref) == "deleted"


def test_report_with_the_card_of_another_user_is_rejected(other_user, token):
    token.report_state("active")

    with pytest.raises(ApiError, match="find"):
        token.report_state("deleted", cardRef=create_card(other_user).issuer_ref)
