from decimal import Decimal

from curlew.ledger.services import create_transaction
from curlew.sends.services import PaymentOrder, pay_user
from curlew.transaction_history.tests.helpers import list_values
from dev.testing.factories import fund_wallet


def test_purchase_from_a_foreign_wallet_is_worth_its_billing_amount(api, user, purchase):
    fund_wallet(user, "100", "EUR")

    purchase.settle_amount("49.90")

    assert list_values(api, "valueAUD", kind="card_purchase") == ["82.34"]


def test_value_follows_the_capture(api, user, purchase):
    fund_wallet(user, "100", "EUR")
    purchase.send_event("authorization", "40")

    purchase.send_event("capture", "44", rate="1.70")

    assert list_values(api, "valueAUD", kind="card_purchase") == ["74.80"]


def test_refund_is_worth_its_own_billing_amount(api, user, purchase):
    fund_wallet(user, "100", "EUR")
    purchase.settle_amount("40")

    purchase.send_event("refund", "10", rate="1.60")

    assert list_values(api, "valueAUD", kind="refund") == ["16.00"]


def test_foreign_payment_between_users_has_the_value_of_its_day(other_api, user, other_user):
    fund_wallet(user, "100", "EUR")
    order = PaymentOrder(amount=Decimal(30), currency="EUR", reference="", is_stepped_up=True)

    pay_user(sender=user, recipient=other_user, order=order)

    assert list_values(other_api, "valueAUD", kind="receive") == ["50.00"]


def test_swap_between_foreign_wallets_has_no_value(api, user):
    create_transaction(
        wallet=user.wallets.get(currency="EUR"),
        kind="swap",
        amount=Decimal(-10),
        local_amount=Decimal(1650),
        local_currency="JPY",
        rate=Decimal(165),
    )

    assert list_values(api, "valueAUD") == [None]
