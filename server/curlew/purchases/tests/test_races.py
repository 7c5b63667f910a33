from datetime import timedelta
from functools import partial

import pytest
from django.utils import timezone

from curlew.purchases.tests.helpers import APPROVAL, get_balance_and_hold
from dev.card_events import CARD_EVENTS_PATH, deliver_issuer_webhook
from dev.testing.concurrency import run_concurrently
from dev.testing.purchases import PARIS_RESTAURANT, PurchaseSimulator, create_card
from dev.testing.records import update_record

pytestmark = pytest.mark.django_db(transaction=True)


def count_concurrent_approvals(cards, amount):
    purchases = [PurchaseSimulator(card, merchant=PARIS_RESTAURANT) for card in cards]
    requests = [partial(purchase.send_event, "authorization", amount) for purchase in purchases]
    return run_concurrently(requests).count(APPROVAL)


def test_concurrent_authorizations_on_two_cards_never_overdraw(card, user):
    cards = [card, create_card(user, type="physical")] * 4

    assert count_concurrent_approvals(cards, "50") == 4
    assert get_balance_and_hold(user) == (0, 200)


def test_daily_limit_holds_under_concurrent_authorizations(card):
    update_record(card, daily_limit_aud=30)

    assert count_concurrent_approvals([card] * 8, "10") == 3


def test_allow_once_approves_one_of_concurrent_dcc_purchases(card):
    update_record(
        card, is_dcc_blocked=True, dcc_allowed_until=timezone.now() + timedelta(minutes=5)
    )

    assert count_concurrent_approvals([card] * 8, "10") == 1


def test_concurrent_deliveries_of_the_same_events_debit_once(purchase, user):
    events = [purchase.build_event("authorization", "50"), purchase.build_event("capture", "45")]

    responses = run_concurrently(
        [partial(deliver_issuer_webhook, CARD_EVENTS_PATH, event) for event in events * 4]
    )

    assert [response.data for response in responses] == [APPROVAL] * 8
    assert get_balance_and_hold(user) == (155, 0)
