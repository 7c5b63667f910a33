from dataclasses import asdict
from decimal import Decimal

from django.db.transaction import atomic
from django.utils import timezone

from curlew.account_closure.conversion import convert_balances_to_aud
from curlew.account_closure.emails import (
    send_bank_account_change_email,
    send_closure_email,
    send_debt_cleared_email,
    send_payout_email,
)
from curlew.account_closure.errors import ClosureBlockedError
from curlew.account_closure.models import AccountClosure, ClosureState
from curlew.account_closure.selectors import is_approval_required, preview_closure
from curlew.annotations.services import erase_annotations
from curlew.cards.services import cancel_all_cards
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import InvalidFieldError, InvalidStateError
from curlew.gateways.bank_payouts import BankDetails
from curlew.groups.removals import withdraw_from_groups
from curlew.ledger.models import Account, TransactionKind
from curlew.ledger.selectors import get_wallet
from curlew.ledger.services import create_transaction, post_transaction
from curlew.loads.funding_cards import remove_funding_card
from curlew.loads.low_balance.services import delete_low_balance_rule
from curlew.loads.selectors import list_funding_cards
from curlew.sends.models import BankPayout
from curlew.sends.payees import publish_payee_closure
from curlew.sends.payouts import create_bank_payout
from curlew.sends.review_rules import get_review_reason
from curlew.splits.services import withdraw_from_open_splits
from curlew.users.devices import revoke_devices
from curlew.users.errors import StepUpRequiredError
from curlew.users.guards import lock_signed_in_user, lock_user
from curlew.users.models import DeviceLogin, User

PAYOUT_REFERENCE = "Curlew closure"
BANK_DETAILS_REQUIRED_MESSAGE = "Add a bank account for the money that's left."


def _require_closable(user: User, bank_details: BankDetails | None) -> None:
    preview = preview_closure(user=user)
    if preview.blockers:
        raise ClosureBlockedError(str(preview.blockers[0].label))
    if preview.requires_bank_details and bank_details is None:
        raise InvalidFieldError("bankDetails", BANK_DETAILS_REQUIRED_MESSAGE)


def _create_payout(closure: AccountClosure, amount: Decimal) -> BankPayout:
    if closure.bank_details is None:
        raise InvalidFieldError("bankDetails", BANK_DETAILS_REQUIRED_MESSAGE)
    return create_bank_payout(
        user=closure.user,
        amount=amount,
        bank_details=closure.bank_details,
        reference=PAYOUT_REFERENCE,
    )


@atomic
def close_account(
    *, login: DeviceLogin, bank_details: BankDetails | None, is_stepped_up: bool
) -> AccountClosure:
    """Close the account of `login` and pay out its money. Ledger and identity records stay.

    Payments and card events take the user's lock too, so each runs wholly before or after this.
    """
    user = lock_signed_in_user(login)
    _require_closable(user, bank_details)
    if not is_stepped_up:
        raise StepUpRequiredError

    cancel_all_cards(user=user)
    delete_low_balance_rule(user=user)
    for funding_card in list_funding_cards(user=user):
        remove_funding_card(user=user, funding_card_id=funding_card.id)
    withdraw_from_open_splits(user=user)
    withdraw_from_groups(user=user)
    erase_annotations(user=user)
    publish_payee_closure(recipient=user)
    revoke_devices(user.devices.all())

    balance_aud = convert_balances_to_aud(user_id=user.id)
    review_reason = get_review_reason(user=user, amount=balance_aud, balance_aud=balance_aud)
    requires_approval = is_approval_required(
        user=user, payout_aud=balance_aud, review_reason=review_reason
    )
    closure = AccountClosure.objects.create(
        user=user,
        state=ClosureState.AWAITING_APPROVAL if requires_approval else ClosureState.COMPLETED,
        closing_balance_aud=balance_aud,
        review_reason=review_reason,
        **(asdict(bank_details) if bank_details else {}),
    )
    if balance_aud > 0 and not requires_approval:
        _create_payout(closure, balance_aud)

    user.closed_at = closure.created_at
    user.save(update_fields=["closed_at"])
    send_closure_email(closure)
    return closure


def _lock_closure(closure: AccountClosure) -> AccountClosure:
    """Take the lock of the closure's user, and return the current row."""
    lock_user(closure.user_id)
    return AccountClosure.objects.select_related("user").get(id=closure.id)


def _pay_out_balance(closure: AccountClosure) -> None:
    balance_aud = convert_balances_to_aud(user_id=closure.user_id)
    if balance_aud > 0:
        send_payout_email(_create_payout(closure, balance_aud))
        closure.bank_details_requested_at = None
        closure.save(update_fields=["bank_details_requested_at"])


@atomic
def approve_closure_payout(*, closure: AccountClosure) -> None:
    """Pay the current balance, which includes whatever has posted since the account closed."""
    closure = _lock_closure(closure)
    if closure.state != ClosureState.AWAITING_APPROVAL:
        raise InvalidStateError("This payout has already been approved.")
    closure.state = ClosureState.COMPLETED
    closure.save(update_fields=["state"])
    _pay_out_balance(closure)


@atomic
def pay_out_remaining_balance(*, closure: AccountClosure) -> None:
    """Pay out the net balance that has posted since the closure completed."""
    _pay_out_balance(_lock_closure(closure))


@atomic
def change_payout_account(*, closure: AccountClosure, bank_details: BankDetails) -> None:
    closure = _lock_closure(closure)
    closure.account_name = bank_details.account_name
    closure.bsb = bank_details.bsb
    closure.account_number = bank_details.account_number
    closure.bank_details_changed_at = timezone.now()
    closure.bank_details_requested_at = None
    closure.save()
    send_bank_account_change_email(closure)


def _clear_debt(closure: AccountClosure, source: Account, reference: str) -> None:
    debt_aud = -convert_balances_to_aud(user_id=closure.user_id)
    if debt_aud <= 0:
        raise InvalidStateError("This account doesn't owe anything.")
    wallet = get_wallet(user_id=closure.user_id, currency=HOME_CURRENCY)
    transaction = create_transaction(
        wallet=wallet,
        kind=TransactionKind.RECEIVE,
        amount=debt_aud,
        counterparty_name="Curlew",
        reference=reference,
    )
    post_transaction(transaction, counter_account=source)
    send_debt_cleared_email(closure, debt_aud)


@atomic
def record_debt_repayment(*, closure: AccountClosure) -> None:
    _clear_debt(_lock_closure(closure), Account.FUNDING, "Debt repaid")


@atomic
def write_off_debt(*, closure: AccountClosure) -> None:
    _clear_debt(_lock_closure(closure), Account.WRITE_OFFS, "Debt written off")
