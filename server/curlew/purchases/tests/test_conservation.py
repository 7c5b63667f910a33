"""With scarce funds and events in any order, the history still explains every balance."""

from random import Random

import pytest
from django.db.models import Sum

from curlew.back_office.ledger_verification import find_ledger_violations
from curlew.purchases.models import EventType
from curlew.purchases.services import credit_disputed_purchase
from dev.testing.factories import fund_wallet
from dev.testing.purchases import start_paris_purchase
from dev.testing.records import update_record

EVENT_TYPES = EventType.values + ["authorization", "increment", "capture", "refund"] * 2
EVENT_COUNT = 15


def send_random_event(random, purchase):
    currency = random.choices(["EUR", "AUD"], weights=[9, 1])[0]
    purchase.send_event(
        random.choice(EVENT_TYPES),
        f"{random.randint(0, 60)}.{random.randint(0, 999):03}",
        local_currency=currency,
        rate="1" if currency == "AUD" else f"1.{random.randint(60, 70)}",
        is_final=random.random() < 0.3,
    )


def sum_field(queryset, field_name):
    return queryset.aggregate(total=Sum(field_name, default=0))["total"]


@pytest.mark.parametrize("seed", range(30))
def test_wallet_amounts_equal_the_sums_of_their_rows(card, user, seed):
    random = Random(seed)
    fund_wallet(user, str(random.randint(1, 120)), "EUR")
    fund_wallet(user, "5000", "JPY")
    update_record(card, uses_other_wallets=random.random() < 0.5)
    purchases = [start_paris_purchase(card) for _ in range(3)]

    for _ in range(EVENT_COUNT):
        send_random_event(random, random.choice(purchases))
    for purchase in user.purchases.filter(captured_local_amount__gt=0):
        credit_disputed_purchase(purchase=purchase)

    assert find_ledger_violations() == []
    for wallet in user.wallets.filter(currency__in=["AUD", "EUR", "JPY"]):
        transactions = wallet.transactions.filter(state__in=["pending", "settled"])
        posted_transactions = transactions.exclude(kind="refund", state="pending")
        assert wallet.balance == sum_field(posted_transactions, "amount")
