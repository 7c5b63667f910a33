from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from curlew.gateways.bank_payouts import BankDetails
from curlew.ledger.models import Account
from curlew.loads.models import Load
from curlew.loads.tests.helpers import create_funding_card, create_load, send_processor_event
from curlew.reconciliation.ledger_events import find_ledger_events, iterate_ledger_events
from curlew.reconciliation.models import Partner
from curlew.sends.payouts import create_bank_payout, return_payout, settle_payout
from dev.testing.disputes import create_chargeback, create_dispute, send_chargeback_event
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator
from dev.testing.records import sum_account


def list_due_events(partner):
    period = timezone.now() - timedelta(days=1), timezone.now()
    return [event for events in iterate_ledger_events(partner, *period) for event in events]


def list_due_amounts(partner):
    return sorted(event.amount for event in list_due_events(partner))


@pytest.fixture
def payout(user, funded_aud_wallet):
    bank_details = BankDetails("Mia Tran", "062000", "12345678")
    return create_bank_payout(user=user, amount=Decimal(30), bank_details=bank_details)


CARD_SEQUENCES = [
    ([("authorization", "40")], []),
    ([("authorization", "40"), ("reversal", "40")], []),
    ([("authorization", "40"), ("capture", "44")], [-44]),
    ([("capture", "40"), ("authorization", "40")], [-40]),
    ([("purchase", "40"), ("capture_reversal", "10")], [-40, 10]),
    ([("purchase", "40"), ("reversal", "10")], [-40, 10]),
    ([("purchase", "4000")], []),
    ([("capture", "40"), ("refund_authorization", "15"), ("refund", "15")], [-40, 15]),
    ([("capture", "40"), ("refund", "15"), ("refund_reversal", "15")], [-40, -15, 15]),
    ([("capture", "40"), ("refund", "90")], [-40, 90]),
    ([("refund", "25")], [25]),
]


@pytest.mark.parametrize(("events", "expected_amounts"), CARD_SEQUENCES)
def test_card_events_equal_the_settlement_account(user, card, events, expected_amounts):
    fund_wallet(user, "500")
    purchase = PurchaseSimulator(card)
    for event_type, amount in events:
        purchase.send_event(event_type, amount)

    assert list_due_amounts(Partner.CARD_ISSUER) == expected_amounts
    assert sum_account(Account.CARD_SETTLEMENT) == -sum(expected_amounts)


def test_purchase_from_a_foreign_wallet_settles_at_its_billing_amount(user, purchase):
    fund_wallet(user, "100", "EUR")

    purchase.settle_amount("40")

    assert list_due_amounts(Partner.CARD_ISSUER) == [-66]


def test_lost_dispute_takes_back_what_an_earlier_win_recovered(purchase, capture_id):
    chargeback = create_chargeback(create_dispute(purchase))

    send_chargeback_event(chargeback, "won", recoveredAmount="50")
    send_chargeback_event(chargeback, "lost")

    assert list_due_amounts(Partner.CARD_ISSUER) == [-66, -50, 50]


def test_processor_events_equal_the_funding_account(api):
    create_load(api, create_funding_card(api), "100")
    charge_ref = Load.objects.get().charge_ref

    send_processor_event("charge_succeeded", charge_ref, "100")
    send_processor_event("chargeback_debited", charge_ref, "60")
    send_processor_event("chargeback_reversed", charge_ref, "25")
    send_processor_event("chargeback_debited", "charge_unknown", "7")

    assert list_due_amounts(Partner.FUNDING_PROCESSOR) == [-60, -7, 25, 100]
    assert sum_account(Account.FUNDING) == -58


def test_charge_that_two_loads_were_credited_for_is_unequal(reports, api):
    card = create_funding_card(api)
    create_load(api, card, "100")
    create_load(api, card, "100")
    Load.objects.update(charge_ref="charge_1")
    reports.partner = Partner.FUNDING_PROCESSOR
    reports.add_line("100", "charge_1")

    assert reports.reconcile() == [("unequal", 100, 200)]


def test_pending_payout_is_not_yet_due(payout):
    assert list_due_amounts(Partner.BANK_PAYOUTS) == []


def test_pending_payout_matches_its_line(reports, payout):
    reports.partner = Partner.BANK_PAYOUTS
    reports.add_line("-30", payout.id)

    assert reports.reconcile() == []


def test_payout_returned_after_settlement_has_two_events(payout):
    settle_payout(payout_id=payout.id)
    return_payout(payout_id=payout.id, reason="Account closed")

    events = {event.id: event.amount for event in list_due_events(Partner.BANK_PAYOUTS)}

    assert events == {str(payout.id): -30, f"{payout.id}:return": 30}


def test_payment_of_a_payout_that_was_credited_back_is_extra(reports, payout):
    return_payout(payout_id=payout.id, reason="Not paid")
    reports.partner = Partner.BANK_PAYOUTS
    reports.add_line("-30", payout.id)

    assert reports.reconcile() == [("extra", -30, None), ("missing", None, 30)]


@pytest.mark.parametrize("return_day", [0, 2])
def test_payout_paid_and_returned_between_polls_matches_both_lines(reports, payout, return_day):
    return_payout(payout_id=payout.id, reason="Account closed")
    reports.partner = Partner.BANK_PAYOUTS
    reports.add_line("-30", payout.id)
    reports.add_line("30", f"{payout.id}:return", day=return_day)

    assert reports.reconcile() == []


def test_return_is_due_for_a_payment_that_matched_while_pending(reports, payout):
    reports.partner = Partner.BANK_PAYOUTS
    reports.add_line("-30", payout.id)
    reports.reconcile(last_day=0)
    return_payout(payout_id=payout.id, reason="Account closed")

    assert reports.reconcile() == [("missing", None, 30)]


def test_return_of_a_payout_that_was_never_paid_is_extra(reports, payout):
    return_payout(payout_id=payout.id, reason="Not paid")
    reports.partner = Partner.BANK_PAYOUTS
    reports.add_line("30", f"{payout.id}:return")

    assert reports.reconcile() == [("extra", 30, None)]


def test_payout_that_was_never_paid_has_no_event(payout):
    return_payout(payout_id=payout.id, reason="Not paid")

    assert list_due_amounts(Partner.BANK_PAYOUTS) == []


def test_payout_id_that_is_no_uuid_names_no_event(payout):
    assert find_ledger_events(Partner.BANK_PAYOUTS, ["manual-transfer-7"]) == {}
