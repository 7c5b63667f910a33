import uuid

import pytest
from django.core.management import CommandError, call_command
from django.db import transaction
from django.utils import timezone

from curlew.back_office.ledger_verification import find_ledger_violations
from curlew.back_office.tasks import verify_ledger
from curlew.ledger.models import Account, Posting
from curlew.outbox.tasks import deliver_overdue_messages
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator


@pytest.fixture(autouse=True)
def _hold_40_of_100(user, card):
    fund_wallet(user, "100")
    PurchaseSimulator(card).send_event("authorization", "40")


def corrupt_wallet(user, **amounts):
    user.wallets.filter(currency="AUD").update(**amounts)


def list_violations():
    return [(item.invariant, item.expected, item.actual) for item in find_ledger_violations()]


def test_consistent_ledger_has_no_violation():
    assert list_violations() == []


def test_balance_that_differs_from_its_postings_is_found(user):
    corrupt_wallet(user, balance=61)

    assert list_violations() == [("balance_equals_postings", 60, 61)]


def test_balance_with_no_postings_is_found(user):
    user.wallets.filter(currency="EUR").update(balance=5)

    assert list_violations() == [("balance_equals_postings", 0, 5)]


def test_held_amount_that_differs_from_its_postings_is_found(user):
    corrupt_wallet(user, held_amount=41)

    assert ("held_amount_equals_postings", 40, 41) in list_violations()


def test_held_amount_with_no_open_authorization_is_found(user):
    user.purchases.update(hold_release_at=None)

    assert list_violations() == [("held_amount_equals_open_authorizations", 0, 40)]


def test_currency_that_does_not_sum_to_zero_is_found():
    # Rolled back, because the database rejects this posting at commit.
    with transaction.atomic():
        Posting.objects.create(
            entry_id=uuid.uuid4(),
            account=Account.FUNDING,
            currency="EUR",
            amount=1,
            created_at=timezone.now(),
        )
        violations = list_violations()
        transaction.set_rollback(True)

    assert violations == [("currency_sums_to_zero", 0, 1)]


@pytest.mark.django_db(transaction=True)
def test_concurrent_postings_cause_no_false_violation(card):
    def authorize_purchases():
        for _ in range(20):
            PurchaseSimulator(card).send_event("authorization", "1")

    def verify_repeatedly():
        return [violation for _ in range(20) for violation in list_violations()]

    _, violations = run_concurrently([authorize_purchases, verify_repeatedly])

    assert violations == []


def test_command_fails_on_a_violation(user):
    corrupt_wallet(user, balance=61)

    with pytest.raises(CommandError, match="Violations found: 1"):
        call_command("verify_ledger")


def test_nightly_task_emails_support_about_a_violation(user, mailoutbox, settings):
    corrupt_wallet(user, balance=61)

    verify_ledger()
    deliver_overdue_messages()

    assert [email.to for email in mailoutbox] == [[settings.SUPPORT_EMAIL]]
