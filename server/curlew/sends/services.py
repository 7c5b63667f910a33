"""Payments to a payee, and their cap, balance and step-up checks."""

from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.transaction import atomic

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import InvalidFieldError
from curlew.core.money import ZERO, get_minor_unit, round_half_up
from curlew.ledger.journal import (
    InsufficientFundsError,
    build_wallet_posting,
    lock_wallets,
    post_entry,
)
from curlew.ledger.models import Transaction, TransactionKind
from curlew.ledger.selectors import get_wallet
from curlew.ledger.services import create_transaction
from curlew.loads.low_balance.pauses import pause_after_withdrawal
from curlew.loads.low_balance.triggers import flag_low_balance
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.rates.rate_table import get_indicative_rates
from curlew.sends.errors import RecipientUnavailableError
from curlew.sends.limits import (
    SEND_NOTIFICATION_LIMIT,
    get_aud_balance,
    record_send_to_user,
    require_non_negative_aud,
    require_remaining_cap,
)
from curlew.sends.models import (
    BANK_REFERENCE_CHARACTERS,
    MAX_BANK_REFERENCE_LENGTH,
    Payee,
    SendCapEntry,
)
from curlew.sends.notifications import notify_money_received
from curlew.sends.payees import get_or_create_app_payee
from curlew.sends.payouts import create_bank_payout
from curlew.sends.review_rules import get_review_reason, record_new_card_payment
from curlew.sends.selectors import get_payee
from curlew.swaps.services import Swap, post_capped_swap, redeem_quote
from curlew.users.errors import StepUpRequiredError
from curlew.users.guards import (
    lock_users,
    lock_verified_user,
    require_no_recent_password_reset,
    require_verified_account,
)
from curlew.users.models import User


@dataclass(frozen=True)
class PaymentOrder:
    amount: Decimal
    currency: str
    reference: str
    # Whether the request carried valid step-up proof.
    is_stepped_up: bool
    # A quote that buys, from another wallet, what the `currency` wallet lacks or all of `amount`.
    quote_id: UUID | None = None


@dataclass(frozen=True)
class Payment:
    payee: Payee
    debit: Transaction
    # The recipient's row. None for a bank payout.
    credit: Transaction | None
    # The swap of the order's quote, if it had one.
    swap: Swap | None
    new_balance: Decimal
    fee: Decimal = ZERO

    @property
    def amount(self) -> Decimal:
        return -self.debit.amount

    @property
    def review_reason(self) -> str:
        return "" if self.credit else self.debit.bank_payout.review_reason


def lock_sender_and_recipient(*, sender_id: UUID, recipient_id: UUID) -> tuple[User, User]:
    """Lock both users, and raise unless the sender can send and the recipient can receive.

    The recipient's lock prevents a concurrent closure of their account.
    """
    users_by_id = lock_users(sender_id, recipient_id)
    sender, recipient = users_by_id[sender_id], users_by_id[recipient_id]
    require_verified_account(sender)
    require_non_negative_aud(sender)
    if not recipient.can_move_money:
        raise RecipientUnavailableError
    return sender, recipient


def _post_funding_swap(sender: User, payee: Payee, order: PaymentOrder) -> Swap | None:
    """Redeem the quote of `order`. A later rejection of the payment rolls the swap back."""
    if order.quote_id is None:
        return None
    terms = redeem_quote(user=sender, quote_id=order.quote_id)
    # The swap and the payment are two entries, so their wallets are locked together first.
    lock_wallets(
        user_ids=[sender.id, payee.recipient_id or sender.id],
        currencies=[terms.from_currency, order.currency],
    )
    shortfall = order.amount - get_wallet(user_id=sender.id, currency=order.currency).balance
    if terms.to_currency != order.currency or terms.buy_amount not in (shortfall, order.amount):
        raise InvalidFieldError("quoteId", "That rate no longer matches what you need to pay.")
    return post_capped_swap(user_id=sender.id, terms=terms, reference=order.reference)


def _compute_cap_amount(order: PaymentOrder) -> Decimal:
    # Nothing is exchanged at this rate, so a stale one is acceptable.
    amount_aud = get_indicative_rates([order.currency]).convert_to_aud(order.amount, order.currency)
    return max(amount_aud, get_minor_unit(HOME_CURRENCY))


def _compute_debit_value(order: PaymentOrder, swap: Swap | None, amount_aud: Decimal) -> Decimal:
    """Return the AUD that `swap` sold, plus the unswapped part of the indicative `amount_aud`."""
    if swap is None or swap.terms.from_currency != HOME_CURRENCY:
        return amount_aud
    unswapped_aud = amount_aud * (order.amount - swap.terms.buy_amount) / order.amount
    return swap.terms.sell_amount + round_half_up(unswapped_aud, HOME_CURRENCY)


def _authorize_payment(sender: User, payee: Payee, order: PaymentOrder) -> Decimal:
    """Raise unless the locked `sender` may pay `order`, and return its AUD value for the cap."""
    # `post_entry` enforces the balance. This earlier check precedes the step-up prompt.
    if get_wallet(user_id=sender.id, currency=order.currency).balance < order.amount:
        raise InsufficientFundsError(order.currency)
    amount_aud = _compute_cap_amount(order)
    require_remaining_cap(sender, amount_aud)
    if payee.is_new:
        require_no_recent_password_reset(sender)
        if not order.is_stepped_up:
            raise StepUpRequiredError
    return amount_aud


def _record_payment(
    payee: Payee,
    amount_aud: Decimal,
    swap: Swap | None,
    debit: Transaction,
    credit: Transaction | None = None,
) -> Payment:
    SendCapEntry.objects.create(user_id=debit.user_id, transaction=debit, amount_aud=amount_aud)
    payee.last_paid_at = debit.created_at
    payee.save(update_fields=["last_paid_at"])
    new_balance = get_wallet(user_id=debit.user_id, currency=debit.currency).balance
    return Payment(payee=payee, debit=debit, credit=credit, swap=swap, new_balance=new_balance)


@atomic(savepoint=False)
def pay_user(
    *,
    sender: User,
    recipient: User,
    order: PaymentOrder,
    debit_kind: TransactionKind = TransactionKind.SEND,
    credit_kind: TransactionKind = TransactionKind.RECEIVE,
) -> Payment:
    """Move money between the two users that `lock_sender_and_recipient` returned."""
    payee = get_or_create_app_payee(user=sender, recipient=recipient)
    previous_balance_aud = get_aud_balance(sender)
    swap = _post_funding_swap(sender, payee, order)
    amount_aud = _authorize_payment(sender, payee, order)

    from_wallet = get_wallet(user_id=sender.id, currency=order.currency)
    to_wallet = get_wallet(user_id=recipient.id, currency=order.currency)
    debit = create_transaction(
        wallet=from_wallet,
        kind=debit_kind,
        amount=-order.amount,
        value_aud=_compute_debit_value(order, swap, amount_aud),
        counterparty_name=recipient.public_name,
        reference=order.reference,
    )
    credit = create_transaction(
        wallet=to_wallet,
        kind=credit_kind,
        amount=order.amount,
        value_aud=amount_aud,
        counterparty_name=sender.public_name,
        reference=order.reference,
    )
    post_entry(
        [
            build_wallet_posting(from_wallet, -order.amount, debit),
            build_wallet_posting(to_wallet, order.amount, credit),
        ]
    )
    flag_low_balance(user_id=sender.id, previous_balance=previous_balance_aud)
    record_new_card_payment(sender=sender, credit=credit, amount_aud=amount_aud)
    return _record_payment(payee, amount_aud, swap, debit, credit)


def _send_to_user(sender_id: UUID, recipient_id: UUID, order: PaymentOrder) -> Payment:
    sender, recipient = lock_sender_and_recipient(sender_id=sender_id, recipient_id=recipient_id)
    record_send_to_user(sender, recipient, _compute_cap_amount(order))
    return pay_user(sender=sender, recipient=recipient, order=order)


def _send_to_bank(sender_id: UUID, payee_id: UUID, order: PaymentOrder) -> Payment:
    if order.currency != HOME_CURRENCY:
        raise InvalidFieldError("currency", "Bank accounts can only be paid in AUD.")
    if len(order.reference) > MAX_BANK_REFERENCE_LENGTH:
        raise InvalidFieldError(
            "reference", f"Banks allow up to {MAX_BANK_REFERENCE_LENGTH} characters."
        )
    if not set(order.reference).issubset(BANK_REFERENCE_CHARACTERS):
        raise InvalidFieldError(
            "reference", "Banks only allow English letters, numbers and simple punctuation."
        )

    sender = lock_verified_user(sender_id)
    require_non_negative_aud(sender)
    payee = get_payee(user=sender, payee_id=payee_id)
    swap = _post_funding_swap(sender, payee, order)
    amount_aud = _authorize_payment(sender, payee, order)
    balance_aud = get_aud_balance(sender)
    review_reason = get_review_reason(user=sender, amount=order.amount, balance_aud=balance_aud)
    payout = create_bank_payout(
        user=sender,
        amount=order.amount,
        bank_details=payee.bank_details,
        reference=order.reference,
        review_reason=review_reason,
        is_withdrawal=payee.is_own_account,
    )
    # Any payee can be the sender's own account, from which a top-up would take the money back.
    flag_low_balance(user_id=sender.id, previous_balance=balance_aud, allows_top_up=False)
    if payout.is_withdrawal:
        pause_after_withdrawal(user_id=sender.id)
    return _record_payment(payee, amount_aud, swap, payout.transaction)


def _notify_recipient(sender_id: UUID, credit: Transaction) -> None:
    if SEND_NOTIFICATION_LIMIT.try_attempt((sender_id, credit.user_id)):
        notify_money_received(credit)
    else:
        publish_account_change(user_id=credit.user_id, resources=[Resource.LEDGER])


def publish_payment(payment: Payment) -> None:
    """Update the sender's devices, and notify a recipient who has an account."""
    publish_account_change(
        user_id=payment.debit.user_id, resources=[Resource.LEDGER, Resource.PAYEES]
    )
    if payment.credit is not None:
        _notify_recipient(payment.debit.user_id, payment.credit)


@atomic
def send_money(*, payee: Payee, order: PaymentOrder) -> Payment:
    """Pay `payee` from a wallet of the user that `payee` belongs to."""
    if payee.recipient_id is None:
        payment = _send_to_bank(payee.user_id, payee.id, order)
    else:
        payment = _send_to_user(payee.user_id, payee.recipient_id, order)
    publish_payment(payment)
    return payment
