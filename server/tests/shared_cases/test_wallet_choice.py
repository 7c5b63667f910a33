from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from curlew.rates.models import ExchangeRate
from dev.testing.factories import fund_wallet, get_balance, set_rates
from dev.testing.purchases import PurchaseSimulator
from tests.shared_cases import load_case_table

TABLE = load_case_table("wallet_choice")
CASES = TABLE["cases"]
LOAD_CASES = {name: case for name, case in CASES.items() if "loadAUD" in case["expected"]}


@pytest.fixture
def purchase(case, api, card, user):
    """A purchase in the currency of `case`, with its rates, balances and card controls."""
    set_rates(**TABLE["unitsPerAUD"])
    stale_rate = ExchangeRate.objects.filter(currency=case.get("staleCurrency"))
    stale_rate.update(published_at=timezone.now() - timedelta(hours=1))
    if spent_amount := case.get("spentTodayAUD"):
        fund_wallet(user, spent_amount)
        PurchaseSimulator(card).settle_amount(spent_amount)
    for currency, balance in case["balances"].items():
        if balance.startswith("-"):
            PurchaseSimulator(card).send_event("capture", balance.removeprefix("-"))
        else:
            fund_wallet(user, balance, currency)
    api.patch(f"/api/v1/cards/{card.id}/controls", case.get("controls", {}))
    if case.get("isFrozen"):
        api.post(f"/api/v1/cards/{card.id}/freeze")

    currency = case["price"]["currency"]
    return PurchaseSimulator(card, currency, str(1 / Decimal(TABLE["unitsPerAUD"][currency])))


def format_amount(amount):
    return f"{Decimal(amount).normalize():f}"


def fetch_latest_outcome(api, user):
    """Describe the user's latest purchase in the format of a case's `expected`."""
    row = api.get("/api/v1/transactions", {"kind": "card_purchase"}).json()["results"][0]
    purchase = api.get(f"/api/v1/transactions/{row['id']}").json()["purchase"]
    if shortfall := purchase["declineShortfallAUD"]:
        return {"declineReason": row["declineReason"], "loadAUD": format_amount(shortfall)}
    if row["declineReason"]:
        return {"declineReason": row["declineReason"]}
    if sold_currencies := [swap["fromCurrency"] for swap in purchase["fundingSwaps"]]:
        return {"walletCurrency": row["currency"], "soldCurrencies": sold_currencies}
    balance = get_balance(user, row["currency"])
    return {"walletCurrency": row["currency"], "remainingBalance": format_amount(balance)}


@pytest.mark.parametrize("case", CASES.values(), ids=CASES)
def test_authorization_has_the_expected_outcome(case, purchase, api, user):
    purchase.send_event("authorization", case["price"]["amount"])

    assert fetch_latest_outcome(api, user) == case["expected"]


@pytest.mark.parametrize(("difference", "is_approved"), [("0", True), ("-0.01", False)])
@pytest.mark.parametrize("case", LOAD_CASES.values(), ids=LOAD_CASES)
def test_load_is_the_smallest_that_gets_an_approval(case, purchase, user, difference, is_approved):
    fund_wallet(user, str(Decimal(case["expected"]["loadAUD"]) + Decimal(difference)))

    response = purchase.send_event("authorization", case["price"]["amount"])

    assert response["approved"] is is_approved
