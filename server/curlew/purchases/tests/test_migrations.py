"""Purchases that were open at migration 0001 finish correctly."""

import pytest
from django.db.models import Sum
from django.db.transaction import atomic

from curlew.back_office.ledger_verification import find_ledger_violations
from curlew.ledger.models import Posting
from curlew.purchases.models import ExcessRefund, PurchaseCredit
from curlew.purchases.services import credit_disputed_purchase, lock_purchase
from curlew.purchases.tests.helpers import (
    build_decline,
    get_balance_and_hold,
    list_open_excess_refunds,
)
from dev.testing.factories import fund_wallet
from dev.testing.migrations import migrate_from
from dev.testing.operators import run_operator_action
from dev.testing.records import get_nonzero_balances, update_record

pytestmark = pytest.mark.django_db(transaction=True)


def rerun_migrations(user, events_with_no_effect=()):
    """Reduce the database to what migration 0001 stored, and migrate it again.

    `events_with_no_effect` are `(type, AUD amount)` pairs that followed the user's last event.
    """
    PurchaseCredit.objects.filter(purchase=None).delete()
    PurchaseCredit.objects.filter(transaction__state="pending").delete()
    user.transactions.filter(kind="refund", state="pending").delete()
    user.cards.update(daily_spend_aud=0, daily_spend_date=None)
    with migrate_from("purchases", "0001_initial") as apps:
        events = apps.get_model("purchases", "IssuerEvent").objects
        fields = events.values("user_id", "card_id", "authorization_ref").latest("created_at")
        for event_type, amount in events_with_no_effect:
            events.create(
                **fields,
                issuer_ref=event_type,
                type=event_type,
                local_amount=amount,
                local_currency="AUD",
                billing_amount=amount,
            )
    assert find_ledger_violations() == []


@atomic
def credit_whole_purchase(purchase):
    record = lock_purchase(purchase.get_record())
    credit_disputed_purchase(purchase=record, local_amount=record.captured_local_amount)


def test_hold_keeps_a_reversal_that_arrived_before_it(purchase, user):
    purchase.send_event("reversal", "20")
    purchase.send_event("authorization", "50")
    rerun_migrations(user)

    purchase.send_event("increment", "10")

    assert get_balance_and_hold(user) == (160, 40)


def test_events_that_had_no_effect_gain_none(purchase, user):
    purchase.settle_amount("50")
    rerun_migrations(user, [("authorization", 50), ("increment", 30), ("reversal", 20)])

    purchase.send_event("refund", "10")

    assert get_balance_and_hold(user) == (160, 0)


def test_rest_of_a_refund_returns_what_each_wallet_paid(paris_purchase, user):
    fund_wallet(user, "40", "EUR")
    paris_purchase.send_event("authorization", "40")
    paris_purchase.send_event("capture", "50")
    paris_purchase.send_event("refund", "4")
    rerun_migrations(user)

    paris_purchase.send_event("refund", "46")

    assert get_nonzero_balances(user) == {"AUD": "200", "EUR": "40"}


def test_refund_that_preceded_its_purchase_is_not_credited_again(purchase, user):
    purchase.send_event("refund", "50")
    rerun_migrations(user)

    purchase.settle_amount("50")

    assert get_balance_and_hold(user) == (200, 0)


def test_dispute_does_not_credit_an_unmatched_refund_again(purchase, user):
    purchase.settle_amount("50")
    purchase.send_unlinked_event("refund", "50", merchant={"name": "Not matched yet"})
    user.transactions.filter(kind="refund").update(merchant_name="Brunswick Books")
    rerun_migrations(user)

    credit_whole_purchase(purchase)

    assert get_balance_and_hold(user) == (200, 0)


def test_refund_repays_the_rest_of_an_upheld_dispute(purchase, user):
    purchase.settle_amount("50")
    credit_whole_purchase(purchase)
    purchase.send_event("refund", "20")
    rerun_migrations(user)

    purchase.send_event("refund", "30")

    assert get_balance_and_hold(user) == (200, 0)
    assert Posting.objects.filter(account="disputes").aggregate(total=Sum("amount"))["total"] == 0


def test_operator_credits_an_open_excess_refund(paris_purchase, user):
    fund_wallet(user, "40", "EUR")
    paris_purchase.settle_amount("40")
    paris_purchase.send_event("refund", "50")
    rerun_migrations(user)

    run_operator_action(ExcessRefund.objects.get(), "credit")

    assert get_nonzero_balances(user) == {"AUD": "216.5", "EUR": "40"}
    assert list_open_excess_refunds(user) == []


def test_daily_limit_still_counts_the_purchases_of_today(purchase, card, user):
    update_record(card, daily_limit_aud=50)
    purchase.send_event("authorization", "50")
    rerun_migrations(user)

    assert purchase.send_event("increment", "1") == build_decline("daily_limit_exceeded")
