from decimal import Decimal

from django.utils import timezone

from curlew.account_closure.tests.helpers import close_account, get_preview
from curlew.gateways.bank_payouts import BankDetails
from curlew.idempotency.models import IdempotencyRecord
from curlew.loads.models import FundingCard, Load
from curlew.sends.payouts import create_bank_payout
from dev.testing.disputes import create_dispute
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator


def assert_blocked_by(api, expected_code):
    [blocker] = get_preview(api)["blockers"]
    assert blocker["code"] == expected_code
    assert close_account(api).json() == {"code": "closure_blocked", "message": blocker["message"]}


def test_open_hold_blocks_closure(api, user, card):
    fund_wallet(user, "100")
    PurchaseSimulator(card).send_event("authorization", "40")

    assert_blocked_by(api, "open_holds")


def test_open_dispute_blocks_closure(api, user, card):
    fund_wallet(user, "100")
    purchase = PurchaseSimulator(card)
    purchase.send_event("capture", "40")
    create_dispute(purchase)

    assert_blocked_by(api, "open_disputes")


def test_pending_load_blocks_closure(api, user):
    Load.objects.create(
        user=user,
        amount=100,
        funding_card=FundingCard.objects.create(user=user),
        idempotency_record=IdempotencyRecord.objects.create(user=user, key="load"),
    )

    assert_blocked_by(api, "pending_loads")


def test_pending_payout_blocks_closure(api, user):
    fund_wallet(user, "100")
    bank_details = BankDetails("Mia Tran", "062000", "12345678")
    create_bank_payout(user=user, amount=Decimal(40), bank_details=bank_details)

    assert_blocked_by(api, "pending_payouts")


def test_negative_balance_blocks_closure(api, card):
    PurchaseSimulator(card).send_event("capture", "40")

    assert_blocked_by(api, "negative_balance")


def test_recent_password_reset_blocks_closure(api, user):
    user.password_reset_at = timezone.now()
    user.save()

    assert_blocked_by(api, "recent_password_reset")


def test_preview_runs_a_fixed_number_of_queries(api, user, card, django_assert_num_queries):
    for currency in ["EUR", "JPY", "USD"]:
        fund_wallet(user, "100", currency)
        PurchaseSimulator(card, currency).send_event("authorization", "40")

    with django_assert_num_queries(11):
        get_preview(api)
