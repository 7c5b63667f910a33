from decimal import Decimal

import pytest

from curlew.ledger.models import Transaction
from curlew.sends.models import SendCapEntry
from curlew.splits.tests.helpers import pay_share, split_purchase
from dev.testing.factories import fund_wallet
from dev.testing.migrations import reapply_migrations
from dev.testing.purchases import PARIS_RESTAURANT, start_paris_purchase

DERIVED_FIELD_NAMES = [
    "is_cash_withdrawal",
    "merchant_category",
    "merchant_display_name",
    "search_keys",
    "search_text",
    "value_aud",
]


def list_derived_values():
    # Nothing recorded the AUD value of an earlier payment from another user.
    rows = Transaction.objects.filter(received_share=None)
    return list(rows.order_by("id").values(*DERIVED_FIELD_NAMES))


@pytest.mark.usefixtures("transactional_db")
def test_existing_rows_get_the_derived_values_of_new_rows(api, user, card, other_api, other_user):
    fund_wallet(user, "100", "EUR")
    purchase = start_paris_purchase(card, merchant=PARIS_RESTAURANT | {"name": "SQ *SALTIE"})
    purchase.settle_amount("49.90")
    purchase.send_event("refund", "10")
    fund_wallet(other_user, "20", "EUR")
    split = split_purchase(api, purchase, "39.90", [other_user.mobile], currency="EUR").json()
    pay_share(other_api, split["shares"][1])
    # The capture is above the EUR balance, so that the withdrawal has an AUD row too.
    withdrawal = start_paris_purchase(card, payment_channel="atm")
    withdrawal.send_event("authorization", "50")
    withdrawal.send_event("capture", "90")
    send = Transaction.objects.create(
        user=user,
        wallet=user.wallets.get(currency="EUR"),
        kind="send",
        amount=Decimal(-30),
        currency="EUR",
        value_aud=Decimal(50),
    )
    SendCapEntry.objects.create(user=user, transaction=send, amount_aud=Decimal(50))
    expected_rows = list_derived_values()
    Transaction.objects.filter(kind="split_payment").update(merchant_category="")
    Transaction.objects.update(search_text="")

    reapply_migrations("ledger", "0008_transaction_annotations")

    assert list_derived_values() == expected_rows
