from decimal import Decimal

import pytest
from django.db import DatabaseError, IntegrityError

from curlew.ledger.journal import (
    InsufficientFundsError,
    build_hold_posting,
    build_system_posting,
    build_wallet_posting,
    post_entry,
)
from curlew.ledger.models import Account, Posting
from curlew.ledger.selectors import get_wallet
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import fund_wallet, get_balance

# The balance trigger is deferred, so these tests commit.
pytestmark = pytest.mark.django_db(transaction=True)


def debit_wallet(user, amount, currency="AUD", **options):
    wallet = get_wallet(user_id=user.id, currency=currency)
    postings = [
        build_wallet_posting(wallet, -Decimal(amount), None),
        build_system_posting(Account.CARD_SETTLEMENT, Decimal(amount), currency),
    ]
    post_entry(postings, **options)


def transfer_one_dollar(sender, recipient):
    post_entry(
        [
            build_wallet_posting(get_wallet(user_id=sender.id, currency="AUD"), Decimal(-1), None),
            build_wallet_posting(
                get_wallet(user_id=recipient.id, currency="AUD"), Decimal(1), None
            ),
        ]
    )


def test_debit_above_the_balance_is_rejected(user):
    fund_wallet(user, "10")

    with pytest.raises(InsufficientFundsError):
        debit_wallet(user, "10.01")


def test_rejected_entry_credits_nobody(user, other_user):
    with pytest.raises(InsufficientFundsError):
        transfer_one_dollar(user, other_user)

    assert get_balance(other_user) == 0


def test_aud_wallet_overdraws_when_allowed(user):
    debit_wallet(user, "20", allow_overdraft=True)

    assert get_balance(user) == -20


def test_foreign_wallet_never_overdraws(user):
    with pytest.raises(IntegrityError, match="wallet_only_aud_overdraws"):
        debit_wallet(user, "20", "EUR", allow_overdraft=True)


def test_hold_moves_money_from_balance_to_held_amount(user):
    fund_wallet(user, "200")
    wallet = get_wallet(user_id=user.id, currency="AUD")

    post_entry(
        [
            build_wallet_posting(wallet, Decimal(-50), None),
            build_hold_posting(wallet, Decimal(50), None),
        ]
    )

    wallet.refresh_from_db()
    assert (wallet.balance, wallet.held_amount) == (150, 50)


def test_amount_below_the_minor_unit_is_rejected(user):
    with pytest.raises(ValueError, match="too many decimals for JPY"):
        debit_wallet(user, "0.5", "JPY")


def test_database_rejects_an_entry_that_is_unbalanced_in_a_currency(user):
    postings = [
        build_wallet_posting(get_wallet(user_id=user.id, currency="AUD"), Decimal(5), None),
        build_system_posting(Account.EXCHANGE, Decimal(-5), "EUR"),
    ]

    with pytest.raises(DatabaseError, match="does not sum to zero"):
        post_entry(postings)

    assert get_balance(user) == 0


def test_database_rejects_an_update_of_a_posting(user):
    fund_wallet(user, "10")

    with pytest.raises(DatabaseError, match="append-only"):
        Posting.objects.update(amount=0)


def test_database_rejects_a_deletion_of_a_posting(user):
    fund_wallet(user, "10")

    with pytest.raises(DatabaseError, match="append-only"):
        Posting.objects.all().delete()


def test_opposite_transfers_do_not_deadlock(user, other_user):
    fund_wallet(user, "100")
    fund_wallet(other_user, "100")

    run_concurrently(
        [
            lambda: transfer_one_dollar(user, other_user),
            lambda: transfer_one_dollar(other_user, user),
        ]
        * 10
    )

    assert (get_balance(user), get_balance(other_user)) == (100, 100)
