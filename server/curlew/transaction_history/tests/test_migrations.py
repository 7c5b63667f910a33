from decimal import Decimal

import pytest

from curlew.ledger.models import Transaction
from curlew.sends.models import SendCapEntry
from dev.testing.factories import fund_wallet
from dev.testing.migrations import reapply_migrations
from dev.testing.purchases import PARIS_RESTAURANT, PurchaseSimulator, start_paris_purchase

DERIVED_FIELD_NAMES = [
    "is_cash_withdrawal",
    "merchant_display_name",
    "search_keys",
    "search_text",
    "value_aud",
]


@pytest.mark.usefixtures("transactional_db")
def test_existing_rows_get_the_derived_values_of_new_rows(user, card):
    fund_wallet(user, "100", "EUR")
    purchase = start_paris_purchase(card, merchant=PARIS_RESTAURANT | {"name": "SQ *SALTIE"})
    purchase.settle_amount("49.90")
    purchase.send_event("refund", "10")
    PurchaseSimulator(card, payment_channel="atm").settle_amount("50")
    send = Transaction.objects.create(
        user=user,
        wallet=user.wallets.get(currency="EUR"),
        kind="send",
        amount=Decimal(-30),
        currency="EUR",
        value_aud=Decimal(50),
    )
    SendCapEntry.objects.create(user=user, transaction=send, amount_aud=Decimal(50))
    rows = Transaction.objects.order_by("id").values(*DERIVED_FIELD_NAMES)
    expected_rows = list(rows)
    Transaction.objects.update(search_text="")

    reapply_migrations("ledger", "0008_transaction_annotations")

    assert list(rows.all()) == expected_rows
