"""Password changes and resets."""

from datetime import timedelta
from uuid import UUID

from django.contrib.auth.hashers import make_password
from django.db.transaction import atomic
from django.utils import timezone
from django.utils.crypto import constant_time_compare
from django.views.decorators.debug import sensitive_variables

from curlew.account_security.models import DocumentCheckWaiver
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import InvalidFieldError, ThrottledError
from curlew.core.money import format_app_money, format_money
from curlew.loads.low_balance.pauses import pause_top_ups
from curlew.loads.models import PauseReason
from curlew.notifications.alerts import alert_user
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.users.devices import end_all_logins
from curlew.users.errors import CodeRequestEndedError, StepUpFailedError
from curlew.users.fallback_codes import issue_fallback_reset_code, verify_fallback_reset_code
from curlew.users.guards import (
    RESTRICTION_CAP_AUD,
    get_reset_restriction_start,
    lock_open_user,
    lock_signed_in_user,
    lock_user,
)
from curlew.users.lockouts import clear_lockout
from curlew.users.logins import end_logins
from curlew.users.models import CodePurpose, DeviceLogin, OneTimeCode, User
from curlew.users.one_time_codes import consume_code, issue_code, revoke_codes, verify_code
from curlew.users.passwords import reject_email_as_password
from curlew.users.security_alerts import send_security_alert
from curlew.users.selectors import find_user_by_email
from curlew.users.step_up import verify_password

WAIVER_LIFETIME_HOURS = 24


@sensitive_variables()
def change_password(*, login: DeviceLogin, current_password: str, new_password: str) -> None:
    """Set the password, and end every login except `login`."""
    try:
        verify_password(user=login.user, password=current_password)
    except StepUpFailedError as error:
        raise InvalidFieldError("currentPassword", error.message) from error
    if new_password == current_password:
        raise InvalidFieldError("newPassword", "Choose a password that's different from this one.")
    reject_email_as_password(
        field_name="newPassword", password=new_password, email=login.user.email
    )
    password_hash = make_password(new_password)

    with atomic():
        user = lock_signed_in_user(login)
        user.password = password_hash
        user.save(update_fields=["password"])
        end_logins(user.logins.exclude(id=login.id))
        # A key enrolled with the old password would still authenticate its device.
        user.devices.exclude(id=login.device_id).update(biometric_public_key="")
        revoke_codes(user=user)
        publish_account_change(user_id=user.id, resources=[Resource.SECURITY])
        send_security_alert(
            email=user.email,
            subject="Your password was changed",
            description="Your Curlew password was changed, and your other devices were signed out.",
        )


def request_password_reset(*, email: str, is_within_request_limit: bool) -> OneTimeCode:
    """Mail a code to `email`. Its timing does not reveal whether an account exists."""
    if not is_within_request_limit:
        return issue_fallback_reset_code(email=email)
    is_unknown_email = find_user_by_email(email) is None
    try:
        return issue_code(
            purpose=CodePurpose.PASSWORD_RESET, email=email, is_decoy=is_unknown_email
        )
    except ThrottledError:
        return issue_fallback_reset_code(email=email)


def _find_waiver(user: User) -> DocumentCheckWaiver | None:
    return DocumentCheckWaiver.objects.filter(user=user, expires_at__gt=timezone.now()).first()


@sensitive_variables()
def _is_document_match(user: User, document_number: str) -> bool:
    return not user.document_number or constant_time_compare(document_number, user.document_number)


@sensitive_variables()
def _is_waiver_match(user: User, document_number: str) -> bool:
    waiver = _find_waiver(user)
    return waiver is not None and constant_time_compare(document_number, waiver.temporary_number)


@sensitive_variables()
def _verify_reset_code(code_id: UUID, code: str, document_number: str) -> OneTimeCode:
    candidates = OneTimeCode.objects.filter(purpose=CodePurpose.PASSWORD_RESET)
    fallback_code = candidates.filter(id=code_id, is_fallback=True).first()
    if fallback_code is None:
        return verify_code(candidates=candidates, code_id=code_id, code=code)
    user = find_user_by_email(fallback_code.email)
    is_document_match = user is not None and (
        _is_waiver_match(user, document_number) or _is_document_match(user, document_number)
    )
    verify_fallback_reset_code(
        one_time_code=fallback_code, code=code, is_document_match=is_document_match
    )
    return fallback_code


@sensitive_variables()
def _verify_document_number(user: User, document_number: str) -> None:
    if _find_waiver(user) is None and not _is_document_match(user, document_number):
        raise InvalidFieldError(
            "documentNumber",
            "Enter the number of the ID you signed up with. If you don't have it, contact support.",
        )


def _send_reset_alert(user: User) -> None:
    template = (
        "Your Curlew password was reset, and every device was signed out. For 24 hours loads and "
        "online spending are each limited to {cap}, and you can't pay someone new, use a new phone "
        "wallet, change your PIN or contact details, post a card to a new address or close your "
        "account."
    )
    alert_user(
        user,
        "Your password was reset",
        template.format(cap=format_app_money(RESTRICTION_CAP_AUD, HOME_CURRENCY)),
        mail_body=template.format(cap=format_money(RESTRICTION_CAP_AUD, HOME_CURRENCY)),
    )


@sensitive_variables()
def reset_password(
    *, code_id: UUID, code: str, new_password: str, document_number: str = ""
) -> None:
    """Set the password and revoke every device. A wrong `document_number` uses a code attempt."""
    verified_code = _verify_reset_code(code_id, code, document_number)
    user = find_user_by_email(verified_code.email)
    if user is None:
        raise CodeRequestEndedError
    reject_email_as_password(field_name="newPassword", password=new_password, email=user.email)
    password_hash = make_password(new_password)

    with atomic():
        user = lock_user(user.id)
        _verify_document_number(user, document_number)
        consume_code(verified_code)
        user.password = password_hash
        # Otherwise each repeated reset would renew the caps.
        user.restriction_started_at = get_reset_restriction_start(user)
        user.password_reset_at = timezone.now()
        user.save(update_fields=["password", "restriction_started_at", "password_reset_at"])
        DocumentCheckWaiver.objects.filter(user=user).delete()
        pause_top_ups(user_id=user.id, reason=PauseReason.PASSWORD_RESET)
        end_all_logins(user=user)
        # Whoever reset the password can read the mailbox, so this alert needs the SMS fallback.
        _send_reset_alert(user)
    # Outside the transaction, because `issue_code` locks these counters before a code's row.
    clear_lockout(user=user)


@atomic
def lift_reset_restriction(*, user: User) -> None:
    """End the restriction that the last password reset of `user` started."""
    user = lock_user(user.id)
    user.password_reset_at = None
    user.save(update_fields=["password_reset_at"])
    publish_account_change(user_id=user.id, resources=[Resource.ACCOUNT, Resource.LEDGER])


@atomic
def waive_reset_document_check(*, user: User) -> None:
    """Let `user` reset their password once, within WAIVER_LIFETIME_HOURS, without their ID."""
    user = lock_open_user(user.id)
    expires_at = timezone.now() + timedelta(hours=WAIVER_LIFETIME_HOURS)
    waiver, _ = DocumentCheckWaiver.objects.update_or_create(
        user=user, defaults={"expires_at": expires_at}
    )
    send_security_alert(
        email=user.email,
        subject="You can reset your password without your ID",
        description=(
            f"For the next {WAIVER_LIFETIME_HOURS} hours, you can reset your Curlew password "
            "without your ID number. Start from the sign-in screen, and enter "
            f"{waiver.temporary_number} instead of that number."
        ),
    )
