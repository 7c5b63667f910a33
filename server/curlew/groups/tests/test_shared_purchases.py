from decimal import Decimal

import pytest

from curlew.groups.shared_purchases import SHAREABLE_PURCHASE_PERIOD
from curlew.groups.tests.helpers import (
    JACK,
    MIA,
    SAM,
    build_shares,
    delete_expense,
    edit_expense,
    get_balances,
    get_expense,
    get_group,
    get_latest_notification,
    list_share_amounts,
    post_expense,
    post_group,
    share_latest_purchase,
)
from curlew.purchases.services import credit_disputed_purchase
from curlew.splits.tests.helpers import create_equal_split
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator, start_paris_purchase


@pytest.fixture(autouse=True)
def _fund_card(user):
    fund_wallet(user, "1000")


@pytest.fixture
def purchase(card):
    """EUR 60, billed as AUD 99. The day's rate would make it AUD 100."""
    purchase = start_paris_purchase(card)
    purchase.settle_amount("60")
    return purchase


@pytest.fixture
def purchase_fields(purchase):
    return {"currency": "EUR", "sourceTransactionId": purchase.get_record().transaction_id}


@pytest.fixture
def shared_expense(api, group, purchase):
    return share_latest_purchase(api, group).json()


def list_offered_titles(api, group):
    return [purchase["title"] for purchase in get_group(api, group)["shareablePurchases"]]


def test_member_is_offered_only_their_own_purchases(api, other_api, group, purchase):
    assert list_offered_titles(api, group) == ["Chez Margot"]
    assert list_offered_titles(other_api, group) == []


def test_old_purchase_is_not_offered(api, group, purchase, clock):
    clock.shift(SHAREABLE_PURCHASE_PERIOD)

    assert list_offered_titles(api, group) == []


def test_declined_purchase_is_not_offered(api, group, card):
    start_paris_purchase(card).send_event("authorization", "5000")

    assert list_offered_titles(api, group) == []


def test_cash_withdrawal_is_not_offered(api, group, card):
    start_paris_purchase(card, payment_channel="atm").settle_amount("60")

    assert list_offered_titles(api, group) == []


def test_shared_purchase_is_not_offered(api, group, shared_expense):
    assert list_offered_titles(api, group) == []


def test_split_purchase_is_not_offered(api, other_user, group, purchase_fields):
    create_equal_split(api, "60", [other_user.mobile], **purchase_fields)

    assert list_offered_titles(api, group) == []


def test_expense_has_the_billing_amount(shared_expense):
    assert (shared_expense["amountAUD"], shared_expense["rateSource"]) == ("99.00", "purchase")


def test_purchase_in_a_currency_with_no_wallet_keeps_its_price(api, group, card):
    PurchaseSimulator(card, "KWD", "5").settle_amount("12.345")

    expense = share_latest_purchase(api, group).json()

    assert (expense["currency"], expense["amount"]) == ("KWD", "12.345")


def test_price_with_extra_decimals_is_rounded_to_its_currency(api, group, card):
    start_paris_purchase(card).settle_amount("72.735")

    expense = share_latest_purchase(api, group).json()

    assert list_share_amounts(expense) == ["24.25", "24.25", "24.24"]


def test_purchase_billed_as_zero_is_rejected(api, user, group, card):
    fund_wallet(user, "30", "IDR")
    purchase = PurchaseSimulator(card, "IDR", "0.00008")
    purchase.settle_amount("30")
    fields = {"sourceTransactionId": purchase.get_record().transaction_id, "currency": "IDR"}

    response = post_expense(api, group, amount="30", **fields)

    assert response.json()["message"] == "This purchase is too small to share."


def test_other_members_do_not_see_the_transaction(other_api, shared_expense):
    assert get_expense(other_api, shared_expense)["sourceTransactionId"] is None


def test_transaction_links_to_its_expense(api, shared_expense):
    transaction = api.get(f"/api/v1/transactions/{shared_expense['sourceTransactionId']}").json()

    assert transaction["expenseId"] == shared_expense["id"]


def test_purchase_cannot_be_shared_above_its_price(api, group, purchase):
    response = share_latest_purchase(api, group, amount="61")

    assert list(response.json()["fieldErrors"]) == ["amount"]


def test_purchase_cannot_be_in_two_groups(api, shared_expense, purchase_fields):
    second_group = post_group(api, [{"name": "Priya"}]).json()

    response = post_expense(api, second_group, amount="60", **purchase_fields)

    assert response.json()["code"] == "purchase_already_split"


def test_shared_purchase_cannot_be_split(api, other_user, shared_expense, purchase_fields):
    response = create_equal_split(api, "60", [other_user.mobile], **purchase_fields)

    assert response.json()["code"] == "purchase_already_split"


def test_split_purchase_cannot_be_shared(api, other_user, group, purchase_fields):
    create_equal_split(api, "60", [other_user.mobile], **purchase_fields)

    response = post_expense(api, group, amount="60", **purchase_fields)

    assert response.json()["code"] == "purchase_already_split"


def test_purchase_can_be_shared_again_after_a_deletion(api, group, shared_expense):
    delete_expense(api, shared_expense)

    assert share_latest_purchase(api, group).status_code == 201


@pytest.mark.parametrize("fields", [{"amount": "70"}, {"currency": "USD"}, {"unitsPerAUD": "0.5"}])
def test_price_of_a_shared_purchase_cannot_be_edited(api, shared_expense, fields):
    assert list(edit_expense(api, shared_expense, **fields).json()["fieldErrors"]) == list(fields)


def test_refund_lowers_the_balances(api, group, purchase, shared_expense):
    purchase.send_event("refund", "20")

    assert get_balances(api, group) == {MIA: "44.00", JACK: "-22.00", SAM: "-22.00"}


def test_refund_is_notified(other_user, purchase, shared_expense):
    purchase.send_event("refund", "20")

    assert get_latest_notification(other_user)[0] == "Chez Margot now costs $66.00"


def test_refund_keeps_the_proportions_of_entered_amounts(api, group, purchase):
    shares = build_shares(group, "amount", ["40", "20"])
    expense = share_latest_purchase(api, group, shares=shares).json()

    purchase.send_event("refund", "30")

    assert list_share_amounts(get_expense(api, expense)) == ["20.00", "10.00"]


def test_whole_refund_clears_the_balances(api, group, purchase, shared_expense):
    purchase.send_event("refund", "60")

    assert set(get_balances(api, group).values()) == {"0.00"}


def test_reversed_refund_restores_the_shares(api, purchase, shared_expense):
    purchase.send_event("refund", "60")

    purchase.send_event("refund_reversal", "60")

    assert get_expense(api, shared_expense)["shares"] == shared_expense["shares"]


def test_refund_does_not_change_a_deleted_expense(api, group, purchase, shared_expense):
    delete_expense(api, shared_expense)

    purchase.send_event("refund", "20")

    assert set(get_balances(api, group).values()) == {"0.00"}


@pytest.mark.parametrize(
    ("event_type", "amount", "expected_aud"),
    [("capture", "66", "108.90"), ("capture", "40", "66.00"), ("reversal", "60", "0.00")],
)
def test_shared_hold_follows_its_outcome(api, group, card, event_type, amount, expected_aud):
    purchase = start_paris_purchase(card)
    purchase.send_event("authorization", "60")
    share_latest_purchase(api, group)

    purchase.send_event(event_type, amount)

    assert get_group(api, group)["totalAUD"] == expected_aud


def test_dispute_credit_lowers_the_balances(api, group, purchase, shared_expense):
    credit_disputed_purchase(purchase=purchase.get_record(), local_amount=Decimal(20))

    assert get_balances(api, group) == {MIA: "44.00", JACK: "-22.00", SAM: "-22.00"}
