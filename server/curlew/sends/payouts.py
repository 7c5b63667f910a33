"""Bank payouts: pending, then settled or returned. A settled payout can still be returned."""

import logging
from contextlib import suppress
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from django.db.transaction import atomic
from django.utils import timezone

from curlew.core.batches import isolate_failure
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import InvalidStateError
from curlew.gateways.bank_payouts import BankDetails, PayoutStatus, get_bank_payouts
from curlew.gateways.http_client import PartnerUnavailableError
from curlew.ledger.journal import build_system_posting, build_wallet_posting, post_entry
from curlew.ledger.models import Account, TransactionKind, TransactionState
from curlew.ledger.selectors import get_wallet
from curlew.ledger.services import create_transaction, post_transaction
from curlew.outbox.services import enqueue_call
from curlew.sends.errors import PayoutNotCancelledError
from curlew.sends.models import BankPayout, PayoutState
from curlew.sends.notifications import (
    notify_payout_released,
    notify_payout_returned,
    notify_payout_settled,
)
from curlew.users.guards import lock_user
from curlew.users.models import User

logger = logging.getLogger(__name__)

# Each poll fetches the returns of this period, so an outage shorter than it misses none.
RETURN_LOOKBACK_PERIOD = timedelta(days=14)
# Lists, search and statements show a row's counterparty as its title, in every app version.
WITHDRAWAL_TITLE = "Withdrawal to my bank"


@atomic(savepoint=False)
def create_bank_payout(
    *,
    user: User,
    amount: Decimal,
    bank_details: BankDetails,
    reference: str = "",
    review_reason: str = "",
    is_withdrawal: bool = False,
) -> BankPayout:
    """Debit `amount` from the AUD wallet, and submit the payout to the partner after commit.

    A payout with a `review_reason` waits for `release_payout` instead. The caller locks `user`
    and applies any cap or step-up rule.
    """
    wallet = get_wallet(user_id=user.id, currency=HOME_CURRENCY)
    transaction = create_transaction(
        wallet=wallet,
        kind=TransactionKind.SEND,
        amount=-amount,
        state=TransactionState.PENDING,
        counterparty_name=WITHDRAWAL_TITLE if is_withdrawal else bank_details.account_name,
        reference=reference,
    )
    post_transaction(transaction, counter_account=Account.BANK_PAYOUTS)
    payout = BankPayout.objects.create(
        user=user,
        transaction=transaction,
        amount=amount,
        account_name=bank_details.account_name,
        bsb=bank_details.bsb,
        account_number=bank_details.account_number,
        reference=reference,
        is_withdrawal=is_withdrawal,
        state=PayoutState.IN_REVIEW if review_reason else PayoutState.PENDING,
        review_reason=review_reason,
    )
    if payout.state == PayoutState.PENDING:
        enqueue_call(try_sync_payout, payout_id=str(payout.id))
    return payout


def _lock_payout(payout_id: UUID) -> BankPayout:
    payout = BankPayout.objects.get(id=payout_id)
    lock_user(payout.user_id)
    payout.refresh_from_db(from_queryset=BankPayout.objects.select_for_update())
    return payout


@atomic
def settle_payout(*, payout_id: UUID) -> None:
    payout = _lock_payout(payout_id)
    if payout.state == PayoutState.RETURNED:
        logger.error("Payout %s was reported as settled after its return", payout_id)
    if payout.state != PayoutState.PENDING:
        return
    payout.state = PayoutState.SETTLED
    payout.settled_at = timezone.now()
    payout.save(update_fields=["state", "settled_at"])
    payout.transaction.state = TransactionState.SETTLED
    payout.transaction.save(update_fields=["state"])
    notify_payout_settled(payout)


@atomic
def return_payout(*, payout_id: UUID, reason: str) -> None:
    """Credit a payout back to its wallet, at most once."""
    payout = _lock_payout(payout_id)
    if payout.state == PayoutState.RETURNED:
        return
    payout.state = PayoutState.RETURNED
    payout.returned_at = timezone.now()
    payout.return_reason = reason
    payout.save(update_fields=["state", "returned_at", "return_reason"])

    transaction = payout.transaction
    transaction.state = TransactionState.REVERSED
    transaction.save(update_fields=["state"])
    post_entry(
        [
            build_system_posting(Account.BANK_PAYOUTS, -payout.amount, HOME_CURRENCY),
            build_wallet_posting(transaction.wallet, payout.amount, transaction),
        ]
    )
    notify_payout_returned(payout)


def _lock_payout_in_review(payout_id: UUID) -> BankPayout:
    payout = _lock_payout(payout_id)
    if payout.state != PayoutState.IN_REVIEW:
        raise InvalidStateError("Another operator has already reviewed this payout.")
    return payout


@atomic
def release_payout(*, payout_id: UUID) -> None:
    payout = _lock_payout_in_review(payout_id)
    if not payout.user.can_move_money:
        raise InvalidStateError("This account is suspended. Restore it, or return the payout.")
    payout.state = PayoutState.PENDING
    payout.review_reason = ""
    payout.released_at = timezone.now()
    payout.save(update_fields=["state", "review_reason", "released_at"])
    enqueue_call(try_sync_payout, payout_id=str(payout.id))
    notify_payout_released(payout)


@atomic
def reject_payout(*, payout_id: UUID) -> None:
    _lock_payout_in_review(payout_id)
    return_payout(payout_id=payout_id, reason="Not released after review")


def _request_status(payout: BankPayout) -> PayoutStatus:
    partner = get_bank_payouts()
    if payout.acknowledged_at is not None:
        return partner.fetch_payout_status(payout_id=str(payout.id))
    return partner.submit_payout(
        payout_id=str(payout.id),
        amount=payout.amount,
        bank_details=payout.bank_details,
        reference=payout.reference,
    )


def sync_payout(*, payout_id: UUID) -> None:
    """Submit a pending payout, or fetch its status once acknowledged, and apply the response."""
    payout = BankPayout.objects.get(id=payout_id)
    if payout.state != PayoutState.PENDING:
        return
    payout.last_checked_at = timezone.now()
    payout.save(update_fields=["last_checked_at"])

    status = _request_status(payout)
    if payout.acknowledged_at is None:
        payout.acknowledged_at = timezone.now()
        payout.save(update_fields=["acknowledged_at"])
    if status.state == "settled":
        settle_payout(payout_id=payout.id)
    elif status.state == "returned":
        return_payout(payout_id=payout.id, reason=status.return_reason)


def try_sync_payout(*, payout_id: str) -> None:
    """Run `sync_payout`. With no response, the payout stays pending for the periodic task."""
    try:
        sync_payout(payout_id=UUID(payout_id))
    except PartnerUnavailableError:
        logger.warning("Partner gave no status for payout %s", payout_id, exc_info=True)


def cancel_payout(*, payout_id: UUID) -> None:
    """Credit the payout back only if the partner confirms that it will never pay it."""
    status = get_bank_payouts().cancel_payout(payout_id=str(payout_id))
    if status.state != "returned":
        raise PayoutNotCancelledError
    return_payout(payout_id=payout_id, reason="Not paid")


def sync_returned_payouts() -> None:
    """Apply the partner's recent returns, including those of payouts that had settled."""
    statuses = get_bank_payouts().fetch_returned_payouts(
        returned_since=timezone.now() - RETURN_LOOKBACK_PERIOD
    )
    reasons_by_id = {}
    for status in statuses:
        # The partner also lists payouts made outside Curlew, whose ids need not be UUIDs.
        with suppress(ValueError):
            reasons_by_id[UUID(status.payout_id)] = status.return_reason
    payouts = BankPayout.objects.filter(id__in=reasons_by_id).exclude(state=PayoutState.RETURNED)
    for payout in payouts:
        with isolate_failure(payout.id):
            return_payout(payout_id=payout.id, reason=reasons_by_id[payout.id])
