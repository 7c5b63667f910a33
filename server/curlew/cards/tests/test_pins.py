from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from curlew.cards.tests.helpers import (
    PHYSICAL_LAST4,
    activate_card,
    cancel_card,
    change_pin,
    count_notifications,
    fetch_card,
    list_cards,
)
from curlew.cards.tests.issuer_outage import simulate_issuer_outage
from dev.testing.concurrency import run_concurrently

NEW_PIN = "6048"
INCORRECT_LAST4 = "9157"


def exhaust_activation_attempts(api, card):
    for _ in range(5):
        activate_card(api, card, last4=INCORRECT_LAST4)


def test_last4_is_hidden_before_activation(api, ordered_card):
    assert fetch_card(api, ordered_card)["last4"] is None


def test_activation_makes_the_card_active_and_shows_last4(api, ordered_card):
    card = activate_card(api, ordered_card).json()

    assert (card["state"], card["last4"]) == ("active", PHYSICAL_LAST4)


def test_wrong_last4_is_rejected(api, ordered_card):
    response = activate_card(api, ordered_card, last4=INCORRECT_LAST4)

    assert list(response.json()["fieldErrors"]) == ["last4"]


def test_pin_validation_does_not_disclose_last4(api, ordered_card):
    response = activate_card(api, ordered_card, last4=INCORRECT_LAST4, pin=PHYSICAL_LAST4)

    assert list(response.json()["fieldErrors"]) == ["last4"]


def test_correct_last4_is_throttled_after_five_wrong_attempts(api, ordered_card):
    exhaust_activation_attempts(api, ordered_card)

    assert activate_card(api, ordered_card).json()["code"] == "throttled"


def test_activation_attempts_reset_after_24_hours(api, ordered_card, clock):
    exhaust_activation_attempts(api, ordered_card)
    clock.shift(timedelta(hours=24))

    assert activate_card(api, ordered_card).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_attempt_limit_is_enforced_under_concurrent_requests(api, ordered_card):
    responses = run_concurrently([partial(activate_card, api, ordered_card, INCORRECT_LAST4)] * 8)

    assert Counter(response.status_code for response in responses) == {400: 5, 429: 3}


def test_issuer_outage_leaves_the_card_unactivated(api, ordered_card):
    with simulate_issuer_outage():
        activate_card(api, ordered_card)

    assert fetch_card(api, ordered_card)["state"] == "ordered"


def test_issuer_outage_consumes_no_activation_attempts(api, ordered_card):
    with simulate_issuer_outage():
        for _ in range(5):
            activate_card(api, ordered_card)

    assert activate_card(api, ordered_card).status_code == 200


def test_second_activation_cannot_replace_the_pin(api, physical_card):
    assert activate_card(api, physical_card, pin=NEW_PIN).json()["code"] == "card_already_activated"


def test_cancelled_card_cannot_be_activated(api, ordered_card):
    cancel_card(api, ordered_card)

    assert activate_card(api, ordered_card).json()["code"] == "card_cancelled"


@pytest.mark.django_db(transaction=True)
def test_concurrent_activation_and_cancellation_end_cancelled(api, ordered_card):
    run_concurrently(
        [partial(activate_card, api, ordered_card), partial(cancel_card, api, ordered_card)]
    )

    assert list_cards(api) == []


@pytest.mark.parametrize("pin", ["0000", "1212", "1234", "7890", "4321", "2580", PHYSICAL_LAST4])
def test_activation_rejects_a_trivial_pin(api, ordered_card, pin):
    assert list(activate_card(api, ordered_card, pin=pin).json()["fieldErrors"]) == ["pin"]


@pytest.mark.parametrize("pin", ["", "739", "73915", "73a1", "７３９１"])
def test_activation_rejects_a_malformed_pin(api, ordered_card, pin):
    response = activate_card(api, ordered_card, pin=pin)

    assert response.json()["fieldErrors"] == {"pin": ["Enter 4 digits."]}


def test_pin_change_reaches_the_issuer(api, physical_card, partner_server, settings):
    settings.PARTNER_BACKENDS = {"card_issuer": "curlew.gateways.card_issuer.HttpCardIssuer"}
    partner_server.queue_response({})

    change_pin(api, physical_card, NEW_PIN)

    assert [request.body for request in partner_server.requests] == [{"pin": NEW_PIN}]


def test_pin_change_notifies_the_user(api, physical_card):
    change_pin(api, physical_card, NEW_PIN)

    assert count_notifications("PIN changed") == 1


def test_pin_change_rejects_a_trivial_pin_before_step_up(api, physical_card):
    assert list(change_pin(api, physical_card, "1111", step_up={}).json()["fieldErrors"]) == ["pin"]


def test_pin_change_before_activation_does_not_disclose_last4(api, ordered_card):
    assert change_pin(api, ordered_card, PHYSICAL_LAST4).json()["code"] == "card_not_activated"


def test_virtual_card_has_no_pin(api, virtual_card):
    assert change_pin(api, virtual_card, NEW_PIN).json()["code"] == "physical_card_required"
