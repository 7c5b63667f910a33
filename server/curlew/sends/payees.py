"""Finds, saves and removes the people and bank accounts that a user pays."""

from datetime import timedelta
from uuid import UUID

from django.db.transaction import atomic

from curlew.core.rate_limits import RateLimit
from curlew.gateways.bank_payouts import BankDetails
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.sends.errors import (
    PayeeNameConflictError,
    RecipientIsSelfError,
    RecipientNotFoundError,
    TooManyPayeesError,
)
from curlew.sends.models import Payee, PayeeKind
from curlew.sends.selectors import get_payee
from curlew.users.guards import lock_user, lock_verified_user, require_no_recent_password_reset
from curlew.users.models import User
from curlew.users.selectors import find_recipient_by_mobile

RECIPIENT_LOOKUP_LIMIT = RateLimit("recipient_lookup", 30, timedelta(hours=1))
MAX_SAVED_PAYEE_COUNT = 100


def get_or_create_app_payee(*, user: User, recipient: User) -> Payee:
    payee, _ = user.payees.get_or_create(
        recipient=recipient, defaults={"kind": PayeeKind.APP_USER, "name": recipient.public_name}
    )
    return payee


@atomic
def resolve_mobile(*, user: User, mobile: str) -> Payee | None:
    """Return the payee for the account that owns `mobile`, or None if no account does.

    Every request that reveals a number's owner goes through here. It counts toward
    RECIPIENT_LOOKUP_LIMIT, unless `user` has already found that account by that number.
    """
    lock_verified_user(user.id)
    recipient = find_recipient_by_mobile(mobile)
    if recipient == user:
        raise RecipientIsSelfError
    if recipient is None:
        RECIPIENT_LOOKUP_LIMIT.record_attempt(user.id)
        return None

    payee = get_or_create_app_payee(user=user, recipient=recipient)
    if payee.mobile != mobile:
        RECIPIENT_LOOKUP_LIMIT.record_attempt(user.id)
        payee.mobile = mobile
        payee.save(update_fields=["mobile"])
    return payee


def look_up_recipient(*, user: User, mobile: str) -> Payee:
    """Return the payee for `mobile`. Call it outside a transaction, so that a failure counts."""
    payee = resolve_mobile(user=user, mobile=mobile)
    if payee is None:
        raise RecipientNotFoundError
    return payee


def _save_payee(user: User, payee: Payee) -> Payee:
    if payee.is_new:
        require_no_recent_password_reset(user)
    if user.payees.filter(is_saved=True).exclude(id=payee.id).count() >= MAX_SAVED_PAYEE_COUNT:
        raise TooManyPayeesError
    payee.is_saved = True
    payee.save(update_fields=["is_saved"])
    publish_account_change(user_id=user.id, resources=[Resource.PAYEES])
    return payee


def add_app_payee(*, user: User, mobile: str) -> Payee:
    payee_id = look_up_recipient(user=user, mobile=mobile).id
    with atomic():
        user = lock_verified_user(user.id)
        return _save_payee(user, get_payee(user=user, payee_id=payee_id))


@atomic
def add_bank_payee(*, user: User, bank_details: BankDetails, allows_rename: bool = False) -> Payee:
    """Save a bank account as a payee. Changing the name of a saved one takes `allows_rename`."""
    user = lock_verified_user(user.id)
    payee, _ = user.payees.get_or_create(
        kind=PayeeKind.BANK,
        bsb=bank_details.bsb,
        account_number=bank_details.account_number,
        defaults={"name": bank_details.account_name},
    )
    if payee.name != bank_details.account_name:
        if not allows_rename:
            raise PayeeNameConflictError(payee.name)
        payee.name = bank_details.account_name
        payee.save(update_fields=["name"])
    return _save_payee(user, payee)


@atomic
def set_own_account(*, user: User, bsb: str, account_number: str) -> Payee:
    """Make a bank account the payee of withdrawals. The previous one is deleted unless saved."""
    user = lock_verified_user(user.id)
    payee, _ = user.payees.get_or_create(
        kind=PayeeKind.BANK,
        bsb=bsb,
        account_number=account_number,
        defaults={"name": user.legal_name},
    )
    if payee.is_new:
        require_no_recent_password_reset(user)
    previous_payees = user.payees.filter(is_own_account=True).exclude(id=payee.id)
    previous_payees.filter(is_saved=False).delete()
    previous_payees.update(is_own_account=False)
    payee.is_own_account = True
    payee.save(update_fields=["is_own_account"])
    publish_account_change(user_id=user.id, resources=[Resource.PAYEES])
    return payee


@atomic
def remove_payee(*, user: User, payee_id: UUID) -> None:
    """Delete a saved or recent payee. The next payment to them counts as a first payment."""
    lock_user(user.id)
    get_payee(user=user, payee_id=payee_id).delete()
    publish_account_change(user_id=user.id, resources=[Resource.PAYEES])


def publish_payee_closure(*, recipient: User) -> None:
    """Tell the devices of each user who lists `recipient` that the payee has closed."""
    payees = Payee.objects.filter(recipient=recipient).exclude(is_saved=False, last_paid_at=None)
    for user_id in payees.values_list("user_id", flat=True):
        publish_account_change(user_id=user_id, resources=[Resource.PAYEES])
