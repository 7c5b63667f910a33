import pytest

from curlew.core.operator_admin import build_list_url
from curlew.rates.models import ExchangeRate
from curlew.reconciliation.balance_sheet import compute_balance_sheet
from curlew.reconciliation.models import LedgerBalance
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator, start_paris_purchase

PAGE_URL = build_list_url(LedgerBalance)


@pytest.fixture(autouse=True)
def _fund_wallets(user, other_user, card):
    """`user` owes AUD 20 and has EUR 90, of which 30 is held. `other_user` has AUD 100."""
    fund_wallet(other_user, "100")
    fund_wallet(user, "120", "EUR")
    start_paris_purchase(card).send_event("authorization", "30")
    start_paris_purchase(card).settle_amount("30")
    PurchaseSimulator(card).send_event("capture", "20")


def test_debts_do_not_offset_what_other_users_are_owed():
    balances = compute_balance_sheet().balances

    assert [(row.currency, row.owed_amount, row.debt_amount) for row in balances] == [
        ("AUD", 100, -20),
        ("EUR", 90, 0),
    ]


def test_each_currency_sums_to_zero():
    balances = compute_balance_sheet().balances

    assert [sum(row.system_amounts, row.owed_amount + row.debt_amount) for row in balances] == [
        0,
        0,
    ]


def test_open_position_is_the_unspent_foreign_money():
    sheet = compute_balance_sheet()

    assert [(item.currency, item.short_amount) for item in sheet.positions] == [("EUR", 90)]
    assert sheet.position_value_aud == 150


def test_position_with_no_rate_has_no_total():
    ExchangeRate.objects.filter(currency="EUR").delete()

    assert compute_balance_sheet().position_value_aud is None


def test_page_shows_the_amounts(operator_client):
    page = operator_client.get(PAGE_URL).text

    assert "EUR 90.00" in page
    assert "AUD 150.00" in page


def test_page_needs_the_permission(operator_client, django_user_model):
    django_user_model.objects.update(is_superuser=False)

    assert operator_client.get(PAGE_URL).status_code == 403
