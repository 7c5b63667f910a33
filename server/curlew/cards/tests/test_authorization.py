"""A change made through the card API applies to the next authorization."""

import pytest

from curlew.cards.models import Card
from curlew.cards.tests.helpers import activate_card, cancel_card, post_card_action, update_controls
from curlew.cards.tests.issuer_outage import simulate_issuer_outage
from dev.card_events import CARD_EVENTS_PATH, build_card_event, deliver_issuer_webhook
from dev.testing.factories import fund_wallet

PARIS_MERCHANT = {"name": "Chez Margot", "city": "Paris", "country": "FR", "mcc": "5812"}


@pytest.fixture(autouse=True)
def _fund_aud_wallet(user):
    fund_wallet(user, "100")


def authorize_purchase(card, merchant=None):
    """Return whether an in-store authorization of AUD 10 is approved."""
    event = build_card_event(card_ref=card.issuer_ref, local_amount="10", merchant=merchant)
    return deliver_issuer_webhook(CARD_EVENTS_PATH, event).data["approved"]


def test_frozen_card_is_declined(api, virtual_card):
    post_card_action(api, virtual_card, "freeze")

    assert not authorize_purchase(virtual_card)


def test_card_cancelled_during_an_issuer_outage_is_declined(api, virtual_card):
    with simulate_issuer_outage():
        cancel_card(api, virtual_card)

    assert not authorize_purchase(virtual_card)


def test_replacement_card_is_approved_at_once(api, virtual_card):
    [replacement] = cancel_card(api, virtual_card).json()

    assert authorize_purchase(Card.objects.get(id=replacement["id"]))


def test_physical_card_is_declined_before_activation(ordered_card):
    assert not authorize_purchase(ordered_card)


def test_physical_card_is_approved_after_activation(api, ordered_card):
    activate_card(api, ordered_card)

    assert authorize_purchase(ordered_card)


def test_allow_dcc_once_approves_one_purchase(api, virtual_card):
    update_controls(api, virtual_card, isDccBlocked=True)

    post_card_action(api, virtual_card, "allow-dcc-once")

    assert [authorize_purchase(virtual_card, PARIS_MERCHANT) for _ in range(2)] == [True, False]
