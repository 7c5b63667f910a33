"""With ample funds, neither the order nor the repeats of a purchase's dated events matter."""

from datetime import timedelta
from decimal import Decimal
from random import Random

import pytest
from django.utils import timezone

from curlew.purchases.tests.helpers import APPROVAL
from dev.card_events import CARD_EVENTS_PATH, deliver_issuer_webhook
from dev.testing.factories import create_user, fund_wallet
from dev.testing.purchases import PARIS_HOTEL, PurchaseSimulator, create_card

FUNDED_CURRENCIES = ["AUD", "EUR", "IDR"]
DECIMAL_PLACES_BY_CURRENCY = {"AUD": 2, "EUR": 2, "IDR": 2, "USD": 2, "KWD": 3}
MAX_COUNTS_BY_EVENT_TYPE = {
    "increment": 2,
    "advice": 1,
    "reversal": 2,
    "capture": 2,
    "expiry": 1,
    "authorization": 1,
    "capture_reversal": 1,
    "refund": 2,
    "refund_reversal": 1,
}


def generate_event_options(random, currency):
    """Return the `build_event` arguments of one purchase, in their natural order."""
    event_types = ["authorization"]
    for event_type, max_count in MAX_COUNTS_BY_EVENT_TYPE.items():
        event_types += [event_type] * random.randint(0, max_count)

    def generate_amount(event_type):
        minor_units = random.randint(1, 90_000 if event_type == "authorization" else 30_000)
        return str(Decimal(minor_units).scaleb(-DECIMAL_PLACES_BY_CURRENCY[currency]))

    return [
        {
            "event_type": event_type,
            "amount": generate_amount(event_type),
            "local_currency": currency,
            "rate": "1" if currency == "AUD" else f"1.{random.randint(6000, 7000)}",
            "is_final": random.random() < 0.3,
            "occurred_at": timezone.now() - timedelta(minutes=len(event_types) - index),
        }
        for index, event_type in enumerate(event_types)
    ]


def build_events(user, event_options):
    purchase = PurchaseSimulator(create_card(user), merchant=PARIS_HOTEL)
    return [purchase.build_event(**options) for options in event_options]


def repeat_and_shuffle_events(random, events):
    repeated_events = [event for event in events for _ in range(random.randint(1, 2))]
    random.shuffle(repeated_events)
    return repeated_events


def compute_outcome(user, events):
    for currency in FUNDED_CURRENCIES:
        fund_wallet(user, "100000", currency)
    for event in events:
        assert deliver_issuer_webhook(CARD_EVENTS_PATH, event).data == APPROVAL
    purchase = user.purchases.get()
    return {
        "wallets": set(user.wallets.values_list("currency", "balance", "held_amount")),
        "cashback": sum(user.cashback_entries.values_list("amount_aud", flat=True)),
        "purchase": (purchase.transaction.state, purchase.transaction.amount),
        "net_spent_aud": purchase.net_spent_aud,
    }


@pytest.mark.parametrize("seed", range(40))
def test_shuffled_and_repeated_events_end_like_ordered_ones(user, seed):
    random = Random(seed)
    event_options = generate_event_options(random, random.choice(list(DECIMAL_PLACES_BY_CURRENCY)))
    reference_user = create_user()
    expected_outcome = compute_outcome(reference_user, build_events(reference_user, event_options))

    shuffled_events = repeat_and_shuffle_events(random, build_events(user, event_options))

    assert compute_outcome(user, shuffled_events) == expected_outcome
