from datetime import timedelta

import pytest
from django.utils import timezone

from curlew.disputes.tests.helpers import post_dispute
from curlew.transaction_history.tests.helpers import get_latest_detail
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator, create_card
from dev.testing.records import update_record


def test_purchase_shows_its_aud_worth_and_rate(api, purchase, user):
    fund_wallet(user, "40", "EUR")
    purchase.settle_amount("40")

    detail = get_latest_detail(api)

    assert (detail["purchase"]["worthAUD"], detail["rate"]) == ("66.00", "1.65")


def test_purchase_shows_its_card(api, purchase, card):
    purchase.settle_amount("40")

    expected_card = {"id": str(card.id), "type": "virtual", "last4": "4821"}
    assert get_latest_detail(api)["card"] == expected_card


def test_decline_does_not_reveal_the_digits_that_activate_a_card(api, user):
    card = create_card(user, type="physical", state="shipped")
    PurchaseSimulator(card).send_event("authorization", "10")

    assert get_latest_detail(api)["card"]["last4"] is None


def test_cashback_is_payable_30_days_after_settlement(api, purchase):
    purchase.settle_amount("40")

    expected_date = timezone.localdate() + timedelta(days=30)
    assert get_latest_detail(api)["cashback"]["payableOn"] == expected_date.isoformat()


def test_purchase_shows_each_wallet_that_paid(api, purchase, user):
    fund_wallet(user, "40", "EUR")
    purchase.send_event("authorization", "40")
    purchase.send_event("capture", "50")

    payments = get_latest_detail(api)["purchase"]["paidFrom"]

    amounts = [(payment["currency"], payment["amount"]) for payment in payments]
    assert amounts == [("EUR", "-40.00"), ("AUD", "-16.50")]


def test_pending_purchase_shows_its_hold(api, purchase):
    purchase.send_event("authorization", "40")

    detail = get_latest_detail(api)["purchase"]

    assert detail["heldAmount"] == "66.00"
    assert detail["holdReleaseAt"] is not None


def test_decline_shows_the_shortfall_and_no_paying_wallet(api, purchase):
    purchase.send_event("authorization", "130")

    detail = get_latest_detail(api)["purchase"]

    assert (detail["declineShortfallAUD"], detail["paidFrom"]) == ("14.50", [])


def test_purchase_shows_the_refunded_local_amount(api, purchase):
    purchase.settle_amount("40")
    purchase.send_event("refund", "10")

    assert get_latest_detail(api, kind="card_purchase")["purchase"]["refundedAmount"] == "10.00"


def test_purchase_shows_its_funding_swap(api, purchase, card, user):
    update_record(card, uses_other_wallets=True)
    fund_wallet(user, "100", "EUR")
    purchase.send_event("authorization", "130")

    [swap] = get_latest_detail(api)["purchase"]["fundingSwaps"]

    assert (swap["fromCurrency"], swap["sellAmount"]) == ("AUD", "50.00")
    assert (swap["toCurrency"], swap["buyAmount"]) == ("EUR", "30.00")


@pytest.mark.parametrize("kind", ["refund", "swap"])
def test_related_row_links_to_its_purchase(api, purchase, card, user, kind):
    update_record(card, uses_other_wallets=True)
    fund_wallet(user, "100", "EUR")
    purchase.settle_amount("130")
    purchase.send_event("refund", "10")

    detail = get_latest_detail(api, kind=kind)

    assert detail["purchaseTransactionId"] == str(purchase.get_record().transaction_id)


def test_settled_purchase_can_be_disputed(api, purchase):
    purchase.settle_amount("40")

    assert get_latest_detail(api)["purchase"]["canDispute"] is True


def test_reported_purchase_shows_its_dispute(api, purchase):
    purchase.settle_amount("40")
    transaction_id = purchase.get_record().transaction_id
    post_dispute(api, transaction_id)

    detail = get_latest_detail(api)

    assert detail["disputeState"] == detail["purchase"]["dispute"]["state"] == "open"


def test_reported_purchase_cannot_be_disputed_again(api, purchase):
    purchase.settle_amount("40")
    transaction_id = purchase.get_record().transaction_id
    post_dispute(api, transaction_id)

    assert get_latest_detail(api)["purchase"]["canDispute"] is False


def test_receipt_number_starts_with_the_prefix_of_its_kind(api, card):
    assert get_latest_detail(api)["receiptNumber"].startswith("LD-")


def test_load_has_no_purchase_or_card(api, card):
    detail = get_latest_detail(api)

    assert (detail["purchase"], detail["card"]) == (None, None)


def test_detail_runs_a_fixed_number_of_queries(api, user, card, django_assert_num_queries):
    update_record(card, uses_other_wallets=True)
    for currency, amount in {"EUR": "6", "JPY": "1000", "USD": "7"}.items():
        fund_wallet(user, amount, currency)
    purchase = PurchaseSimulator(card)
    purchase.settle_amount("229")
    transaction_id = purchase.get_record().transaction_id

    with django_assert_num_queries(7):
        api.get(f"/api/v1/transactions/{transaction_id}")
