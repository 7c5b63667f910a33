"""A change made through the card API applies to the next authorization."""

import pytest

from curlew.cards.models import Card
from curlew.cards.tests.helpers import activate_card, cancel_card, post_card_action, update_controls
from curlew.cards.tests.issuer_outage import simulate_issuer_outage
from dev.testing.purchases import PARIS_RESTAURANT, is_purchase_approved

pytestmark = pytest.mark.usefixtures("funded_aud_wallet")


def test_frozen_card_is_declined(api, virtual_card):
    post_card_action(api, virtual_card, "freeze")

    assert not is_purchase_approved(virtual_card)


def test_card_cancelled_during_an_issuer_outage_is_declined(api, virtual_card):
    with simulate_issuer_outage():
        cancel_card(api, virtual_card)

    assert not is_purchase_approved(virtual_card)


def test_replacement_card_is_approved_at_once(api, virtual_card):
    [replacement] = cancel_card(api, virtual_card).json()

    assert is_purchase_approved(Card.objects.get(id=replacement["id"]))


def test_physical_card_is_declined_before_activation(ordered_card):
    assert not is_purchase_approved(ordered_card)


def test_physical_card_is_approved_after_activation(api, ordered_card):
    activate_card(api, ordered_card)

    assert is_purchase_approved(ordered_card)


def test_allow_dcc_once_approves_one_purchase(api, virtual_card):
    update_controls(api, virtual_card, isDccBlocked=True)

    post_card_action(api, virtual_card, "allow-dcc-once")

    approvals = [is_purchase_approved(virtual_card, merchant=PARIS_RESTAURANT) for _ in range(2)]

    assert approvals == [True, False]
