from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from django.db.transaction import atomic
from django.utils import timezone

from curlew.cashback.models import CashbackEntry, CashbackState, MonthlyCashbackTotal
from curlew.cashback.rules import compute_cashback, find_merchant_exclusion
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, format_app_money
from curlew.ledger.models import Account, Transaction, TransactionKind
from curlew.ledger.notifications import append_overdraft_advice
from curlew.ledger.selectors import get_wallet
from curlew.ledger.services import create_transaction, post_transaction
from curlew.notifications.models import NotificationCategory, NotificationKind, SubjectType
from curlew.notifications.services import notify_user
from curlew.users.guards import lock_user

CASHBACK_PENDING_DAYS = 30


def _add_to_monthly_total(
    entry: CashbackEntry, *, earned_aud: Decimal = ZERO, paid_aud: Decimal = ZERO
) -> None:
    month = timezone.localdate(entry.created_at).replace(day=1)
    total, _ = MonthlyCashbackTotal.objects.get_or_create(user_id=entry.user_id, month=month)
    total.earned_aud += earned_aud
    total.paid_aud += paid_aud
    total.save(update_fields=["earned_aud", "paid_aud"])


def _post_cashback(entry: CashbackEntry, amount_aud: Decimal) -> None:
    """Add the signed `amount_aud` to the AUD wallet, as a transaction that names the merchant."""
    wallet = get_wallet(user_id=entry.user_id, currency=HOME_CURRENCY)
    transaction = create_transaction(
        wallet=wallet,
        kind=TransactionKind.CASHBACK,
        amount=amount_aud,
        merchant_name=entry.transaction.merchant_name,
        merchant_display_name=entry.transaction.merchant_display_name,
    )
    post_transaction(transaction, counter_account=Account.CASHBACK, allow_overdraft=True)
    _add_to_monthly_total(entry, paid_aud=amount_aud)


def _notify_about_cashback(user_id: UUID, *, kind: NotificationKind, title: str, body: str) -> None:
    notify_user(
        user_id=user_id,
        category=NotificationCategory.CASHBACK,
        kind=kind,
        title=title,
        body=body,
        subject_type=SubjectType.CASHBACK,
    )


def _notify_payment(user_id: UUID, amount_aud: Decimal) -> None:
    body = f"We've added {format_app_money(amount_aud, HOME_CURRENCY)} to your AUD wallet."
    _notify_about_cashback(
        user_id, kind=NotificationKind.CASHBACK, title="Cash back paid", body=body
    )


def _notify_adjustment(entry: CashbackEntry, difference_aud: Decimal) -> None:
    if difference_aud > 0:
        _notify_payment(entry.user_id, difference_aud)
        return
    body = (
        f"You got money back from {entry.transaction.merchant_display_name}, so we've taken "
        f"{format_app_money(-difference_aud, HOME_CURRENCY)} of cash back from your AUD wallet."
    )
    _notify_about_cashback(
        entry.user_id,
        kind=NotificationKind.MONEY_TAKEN,
        title="Cash back reversed",
        body=append_overdraft_advice(body, user_id=entry.user_id),
    )


def _get_or_build_entry(transaction: Transaction) -> CashbackEntry:
    """Return the entry of `transaction`, or an unsaved one for zero."""
    return CashbackEntry.objects.filter(transaction=transaction).first() or CashbackEntry(
        user_id=transaction.user_id,
        # Assigning the instance would cache the unsaved entry as its `cashback_entry`.
        transaction_id=transaction.id,
        amount_aud=ZERO,
        payable_on=timezone.localdate() + timedelta(days=CASHBACK_PENDING_DAYS),
    )


def _derive_state(entry: CashbackEntry) -> CashbackState:
    if entry.amount_aud == 0:
        return CashbackState.REVERSED
    return CashbackState.PENDING if entry.paid_at is None else CashbackState.PAID


@atomic(savepoint=False)
def set_purchase_cashback(*, transaction: Transaction, eligible_amount_aud: Decimal) -> None:
    """Make the cash back of the purchase `transaction` match `eligible_amount_aud`.

    `eligible_amount_aud` is the captured billing amount, net of refunds and upheld disputes. A
    repeated call, or an ineligible merchant, changes nothing. The caller locks the
    user and the AUD wallet.
    """
    if find_merchant_exclusion(transaction):
        return
    entry = _get_or_build_entry(transaction)
    difference_aud = compute_cashback(max(eligible_amount_aud, ZERO)) - entry.amount_aud
    if difference_aud == 0:
        return

    entry.amount_aud += difference_aud
    entry.state = _derive_state(entry)
    entry.save()
    _add_to_monthly_total(entry, earned_aud=difference_aud)
    if entry.paid_at is not None:
        _post_cashback(entry, difference_aud)
        _notify_adjustment(entry, difference_aud)


@atomic
def pay_user_cashback(*, user_id: UUID) -> None:
    """Pay each of the user's due entries to the AUD wallet, also if the account is closed."""
    lock_user(user_id)
    entries = list(
        CashbackEntry.objects.filter_due().filter(user_id=user_id).select_related("transaction")
    )
    if not entries:
        return

    for entry in entries:
        entry.state = CashbackState.PAID
        entry.paid_at = timezone.now()
        entry.save(update_fields=["state", "paid_at"])
        _post_cashback(entry, entry.amount_aud)

    _notify_payment(user_id, sum((entry.amount_aud for entry in entries), ZERO))
