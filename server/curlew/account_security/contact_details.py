"""Changes of address, e-mail and mobile, and confirmation of a mobile number."""

from uuid import UUID

from django.db import IntegrityError
from django.db.transaction import atomic
from django.utils import timezone
from django.views.decorators.debug import sensitive_variables

from curlew.core.errors import InvalidFieldError, InvalidStateError
from curlew.core.mobile_numbers import get_last_digits
from curlew.groups.invitations import invite_to_guest_groups
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.splits.services import attach_invited_shares
from curlew.users.errors import CodeRequestEndedError
from curlew.users.guards import (
    lock_signed_in_user,
    lock_users,
    lock_verified_user,
    require_no_recent_password_reset,
    require_verified_account,
)
from curlew.users.models import CodePurpose, DeviceLogin, OneTimeCode, User
from curlew.users.one_time_codes import consume_code, issue_code, revoke_codes, verify_code
from curlew.users.security_alerts import send_security_alert
from curlew.users.selectors import find_mobile_owner, is_email_taken
from curlew.users.step_up import StepUpProof, require_step_up


@sensitive_variables()
def _authorize_change(login: DeviceLogin, step_up_proof: StepUpProof | None) -> None:
    require_verified_account(login.user)
    require_no_recent_password_reset(login.user)
    require_step_up(login=login, proof=step_up_proof)


@sensitive_variables()
def change_address(
    *, login: DeviceLogin, address: dict[str, str], step_up_proof: StepUpProof | None = None
) -> User:
    _authorize_change(login, step_up_proof)
    with atomic():
        user = lock_signed_in_user(login)
        user.address = address
        user.save(update_fields=["address"])
        send_security_alert(
            email=user.email,
            subject="Your home address was changed",
            description="The home address on your Curlew account was changed.",
        )
        publish_account_change(user_id=user.id, resources=[Resource.ACCOUNT])
    return user


@sensitive_variables()
def request_email_change(
    *, login: DeviceLogin, email: str, step_up_proof: StepUpProof | None = None
) -> OneTimeCode:
    if email == login.user.email:
        raise InvalidFieldError("email", "That's already your email address.")
    _authorize_change(login, step_up_proof)
    with atomic():
        user = lock_signed_in_user(login)
        return issue_code(
            purpose=CodePurpose.EMAIL_CHANGE, user=user, email=email, is_decoy=is_email_taken(email)
        )


@sensitive_variables()
def confirm_email_change(*, user: User, code_id: UUID, code: str) -> User:
    candidates = user.one_time_codes.filter(purpose=CodePurpose.EMAIL_CHANGE)
    verified_code = verify_code(candidates=candidates, code_id=code_id, code=code)
    with atomic():
        user = lock_verified_user(user.id)
        consume_code(verified_code)
        revoke_codes(user=user)
        previous_email = user.email
        user.email = verified_code.email
        try:
            user.save(update_fields=["email"])
        except IntegrityError as error:
            # Another account registered this e-mail address after the code was sent.
            raise CodeRequestEndedError from error
        send_security_alert(
            email=previous_email,
            subject="Your email address was changed",
            description=f"Your Curlew account now uses {user.email} instead of this address.",
        )
        publish_account_change(user_id=user.id, resources=[Resource.ACCOUNT])
    return user


def request_mobile_confirmation(*, user: User) -> OneTimeCode:
    """Send an SMS-only code to the number that is already on the account."""
    require_verified_account(user)
    if user.is_mobile_confirmed:
        raise InvalidStateError("Your mobile number is already confirmed.")
    return issue_code(purpose=CodePurpose.MOBILE_CONFIRMATION, user=user, mobile=user.mobile)


@sensitive_variables()
def request_mobile_change(
    *, login: DeviceLogin, mobile: str, step_up_proof: StepUpProof | None = None
) -> OneTimeCode:
    """Send an SMS-only code to `mobile`. The account keeps its number until `confirm_mobile`."""
    if mobile == login.user.mobile and login.user.is_mobile_confirmed:
        raise InvalidFieldError("mobile", "That's already your mobile number.")
    _authorize_change(login, step_up_proof)
    with atomic():
        user = lock_signed_in_user(login)
        return issue_code(purpose=CodePurpose.MOBILE_CONFIRMATION, user=user, mobile=mobile)


def _release_mobile(former_owner: User) -> None:
    former_owner.mobile_confirmed_at = None
    former_owner.save(update_fields=["mobile_confirmed_at"])
    if not former_owner.is_active:
        return
    send_security_alert(
        email=former_owner.email,
        subject="Your mobile number moved to another account",
        description=(
            "Another Curlew account confirmed the number ending in "
            f"{get_last_digits(former_owner.mobile)}, "
            "so money sent to that number no longer reaches you. Your balances and cards haven't "
            "changed. You can confirm your current number in the app."
        ),
    )
    publish_account_change(user_id=former_owner.id, resources=[Resource.ACCOUNT])


def _assign_mobile(user: User, mobile: str) -> None:
    if mobile != user.mobile:
        revoke_codes(user=user)
        send_security_alert(
            email=user.email,
            subject="Your mobile number was changed",
            description=(
                f"Your Curlew account now uses the number ending in {get_last_digits(mobile)}."
            ),
        )
    user.mobile = mobile
    user.mobile_confirmed_at = timezone.now()
    try:
        user.save(update_fields=["mobile", "mobile_confirmed_at"])
    except IntegrityError as error:
        # Another account confirmed `mobile` concurrently. The rollback keeps the code for a retry.
        raise InvalidStateError("We couldn't confirm that number. Try the code again.") from error
    publish_account_change(user_id=user.id, resources=[Resource.ACCOUNT])


@sensitive_variables()
def confirm_mobile(*, user: User, code_id: UUID, code: str) -> User:
    """Confirm the code's mobile number for `user`, and unconfirm it for its former owner."""
    candidates = user.one_time_codes.filter(purpose=CodePurpose.MOBILE_CONFIRMATION)
    verified_code = verify_code(candidates=candidates, code_id=code_id, code=code)
    mobile = verified_code.mobile
    expected_owner = find_mobile_owner(mobile) or user

    with atomic():
        lock_users(user.id, expected_owner.id)
        user = lock_verified_user(user.id)
        consume_code(verified_code)
        owner = find_mobile_owner(mobile)
        if owner == expected_owner and owner != user:
            _release_mobile(owner)
        _assign_mobile(user, mobile)
        attach_invited_shares(user=user)
        invite_to_guest_groups(user=user)
    return user
