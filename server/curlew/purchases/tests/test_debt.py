import pytest

from curlew.back_office.models import OverdrawnWallet
from curlew.purchases.tests.helpers import build_decline
from dev.testing.factories import fund_wallet
from dev.testing.operators import fetch_listed_records, fetch_record_page
from dev.testing.purchases import start_paris_purchase


@pytest.fixture(autouse=True)
def _create_debt(purchase, user):
    """AUD -1,999 and EUR 3,000, which is worth AUD 5,000."""
    purchase.send_event("capture", "2199")
    fund_wallet(user, "3000", "EUR")


def withdraw_euros(card, amount):
    return start_paris_purchase(card, payment_channel="atm").send_event("purchase", amount)


@pytest.mark.parametrize(
    ("amount", "is_approved"), [("1800.60", True), ("1800.61", False), ("3000", False)]
)
def test_foreign_wallet_pays_only_while_it_still_covers_the_debt(card, amount, is_approved):
    assert withdraw_euros(card, amount)["approved"] is is_approved


def test_debt_stays_covered_at_stale_rates(card, clock):
    clock.shift(3600)

    assert withdraw_euros(card, "3000") == build_decline("insufficient_funds")


def test_decline_asks_for_the_load_that_covers_the_debt(card, user):
    withdraw_euros(card, "2400")

    assert user.purchases.get(is_declined=True).decline_shortfall_aud == 999


def test_account_in_debt_is_queued_for_an_operator(user, other_user):
    assert [wallet.user for wallet in fetch_listed_records(OverdrawnWallet)] == [user]


def test_operator_sees_what_covers_the_debt():
    assert "AUD 5,000.00" in fetch_record_page(OverdrawnWallet.objects.get(balance__lt=0))


def test_repaid_account_leaves_the_queue(user):
    fund_wallet(user, "1999")

    assert fetch_listed_records(OverdrawnWallet) == []
