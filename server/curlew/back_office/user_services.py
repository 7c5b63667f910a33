"""What an operator can do to a user's account. Each function tells the user."""

from datetime import date
from decimal import Decimal

from django.db import IntegrityError
from django.db.transaction import atomic
from django.utils import timezone
from django.views.decorators.debug import sensitive_variables

from curlew.account_security.passwords import lift_reset_restriction
from curlew.cards.services import freeze_all_cards
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import InvalidStateError
from curlew.core.money import format_app_money, format_money
from curlew.ledger.models import Account, TransactionKind
from curlew.ledger.notifications import append_overdraft_advice, notify_about_transaction
from curlew.ledger.selectors import get_wallet
from curlew.ledger.services import create_transaction, post_transaction
from curlew.loads.low_balance.pauses import pause_top_ups
from curlew.loads.models import PauseReason
from curlew.notifications.alerts import alert_user
from curlew.notifications.models import NotificationKind, Resource, SubjectType
from curlew.notifications.services import publish_account_change
from curlew.onboarding.identities import list_duplicate_accounts, lock_identity
from curlew.students.services import expire_user_eligibility
from curlew.users.devices import end_all_logins
from curlew.users.guards import lock_open_user, lock_user
from curlew.users.lockouts import clear_lockout
from curlew.users.models import User
from curlew.users.one_time_codes import revoke_codes
from curlew.users.security_alerts import send_security_alert

EMAIL_TAKEN_MESSAGE = "An open account already has this email address."


@sensitive_variables()
def _update_user(user: User, **changes: object) -> None:
    """Apply `changes` to the locked `user`."""
    for field_name, value in changes.items():
        setattr(user, field_name, value)
    user.save()
    # A name or a suspension shows in cards, limits, offers and more.
    publish_account_change(user_id=user.id, resources=list(Resource))


@sensitive_variables()
def _update_identity(user: User, **changes: object) -> None:
    """Apply `changes`, and raise if the locked `user` gets the identity of another open account."""
    known_duplicates = list_duplicate_accounts(user)
    _update_user(user, **changes)
    lock_identity(user)
    for duplicate in list_duplicate_accounts(user):
        if duplicate not in known_duplicates:
            raise InvalidStateError(
                f"The open account of {duplicate.email} has this ID number and date of birth."
            )


@atomic
def freeze_cards(*, user: User) -> None:
    freeze_all_cards(user=user)
    alert_user(
        user,
        "We've frozen your cards",
        "Our team froze your Curlew cards and suspended any phone wallets. You can undo that or "
        "replace the cards in the app.",
        kind=NotificationKind.CARD_FROZEN,
        subject_type=SubjectType.CARD,
    )


@atomic
def sign_out_user(*, user: User) -> None:
    end_all_logins(user=user)
    alert_user(
        user,
        "We've signed you out everywhere",
        "Our team signed out every device. To sign in again, use your password and a new code.",
        kind=NotificationKind.SIGN_IN,
    )


@atomic
def suspend_account(*, user: User) -> None:
    user = lock_open_user(user.id)
    if user.is_suspended:
        raise InvalidStateError("Another operator has already suspended this account.")
    _update_user(user, suspended_at=timezone.now())
    pause_top_ups(user_id=user.id, reason=PauseReason.SUSPENSION)
    alert_user(
        user,
        "Your account is suspended",
        "For now you can't use your cards or move money, and your balances stay in your wallets. "
        "Message us in the app and we'll sort it out with you.",
        subject_type=SubjectType.ACCOUNT,
    )


@atomic
def restore_account(*, user: User) -> None:
    user = lock_open_user(user.id)
    if not user.is_suspended:
        raise InvalidStateError("Another operator has already restored this account.")
    _update_user(user, suspended_at=None)
    alert_user(
        user,
        "Your account is active again",
        "We've lifted the suspension, so you can pay and move money as before.",
        subject_type=SubjectType.ACCOUNT,
    )


@atomic
def unlock_sign_in(*, user: User) -> None:
    clear_lockout(user=user)
    alert_user(
        user,
        "You can try signing in again",
        "There had been too many attempts on your Curlew account, and our team has cleared them.",
        kind=NotificationKind.SIGN_IN,
    )


@atomic
def lift_restriction(*, user: User) -> None:
    lift_reset_restriction(user=user)
    alert_user(
        user,
        "Your usual limits are back",
        "Our team lifted the limits that followed your password reset.",
    )


def _alert_about_details(user: User, title: str, body: str) -> None:
    alert_user(
        user,
        title,
        body,
        kind=NotificationKind.PERSONAL_DETAILS,
        subject_type=SubjectType.PERSONAL_DETAILS,
    )


@atomic
def correct_email(*, user: User, email: str) -> None:
    user = lock_open_user(user.id)
    previous_email = user.email
    revoke_codes(user=user)
    try:
        _update_user(user, email=email)
    except IntegrityError as error:
        raise InvalidStateError(EMAIL_TAKEN_MESSAGE) from error
    title = "We've changed your email address"
    # The previous mailbox can be a third party's, so its mail omits the new address.
    send_security_alert(
        email=previous_email,
        subject=title,
        description="Your Curlew account no longer uses this address.",
    )
    _alert_about_details(user, title, f"Sign in to Curlew with {email} from now on.")


@atomic
def correct_name(*, user: User, legal_name: str) -> None:
    user = lock_open_user(user.id)
    _update_user(user, legal_name=legal_name)
    _alert_about_details(
        user,
        "We've corrected your name",
        f"The name on your Curlew account is now {legal_name}.",
    )


@atomic
def correct_dob(*, user: User, dob: date) -> None:
    user = lock_open_user(user.id)
    _update_identity(user, dob=dob)
    _alert_about_details(
        user,
        "We've corrected your date of birth",
        "You can check it in the app, under Personal details.",
    )
    expire_user_eligibility(user_id=user.id)


@sensitive_variables()
@atomic
def correct_document(*, user: User, **document_fields: str) -> None:
    user = lock_open_user(user.id)
    _update_identity(user, **document_fields)
    _alert_about_details(
        user,
        "We've corrected your ID details",
        "If you ever reset your password, use the corrected ID number.",
    )


@atomic
def correct_balance(*, user: User, currency: str, amount: Decimal, reference: str) -> None:
    """Add the signed `amount` to a wallet, with a new journal entry. Only AUD can go below zero."""
    user = lock_user(user.id)
    transaction = create_transaction(
        wallet=get_wallet(user_id=user.id, currency=currency),
        kind=TransactionKind.RECEIVE if amount > 0 else TransactionKind.SEND,
        amount=amount,
        counterparty_name="Curlew",
        reference=reference,
    )
    post_transaction(
        transaction, counter_account=Account.CORRECTIONS, allow_overdraft=currency == HOME_CURRENCY
    )

    title = "We've corrected your balance"
    verb, preposition = ("added", "to") if amount > 0 else ("taken", "from")
    body, mail_body = (
        f"We've {verb} {format_amount(abs(amount), currency)} {preposition} your {currency} wallet "
        f"({reference})."
        for format_amount in (format_app_money, format_money)
    )
    send_security_alert(email=user.email, subject=title, description=mail_body)
    notify_about_transaction(
        transaction,
        kind=NotificationKind.BALANCE_CORRECTION,
        title=title,
        body=append_overdraft_advice(body, user_id=user.id),
    )
