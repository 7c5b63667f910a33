"""Sends one-time codes by mail and SMS."""

from datetime import timedelta

from django.conf import settings
from django.views.decorators.debug import sensitive_variables

from curlew.gateways.mail import send_email
from curlew.gateways.sms import send_sms
from curlew.outbox.services import enqueue_expiring_call
from curlew.users.models import CodePurpose, OneTimeCode

ACTION_TEXTS: dict[str, str] = {
    CodePurpose.SIGN_UP: "create your account",
    CodePurpose.SIGN_IN: "sign in on a new device",
    CodePurpose.PASSWORD_RESET: "reset your password",
    CodePurpose.EMAIL_CHANGE: "confirm your new email address",
    CodePurpose.MOBILE_CONFIRMATION: "confirm your mobile number",
}

DECOY_TEXTS: dict[str, str] = {
    CodePurpose.SIGN_UP: (
        "Someone tried to create a Curlew account with this address, but it already has one. "
        "If that was you, sign in instead. You can reset your password from the sign-in screen."
    ),
    CodePurpose.PASSWORD_RESET: (
        "Someone asked to reset a Curlew password for this address, but no open account uses "
        "it. If that was you, try another address that you might have signed up with."
    ),
    CodePurpose.EMAIL_CHANGE: (
        "Someone tried to move another Curlew account to this address. It already has an "
        "account, so nothing has changed."
    ),
}


def _find_current_code(code_id: str, code_hash: str) -> OneTimeCode | None:
    """Return None if the code was replaced, used or revoked while its message was queued."""
    return OneTimeCode.objects.filter(id=code_id, code_hash=code_hash).first()


@sensitive_variables()
def send_code_email(*, code_id: str, code_hash: str, subject: str, text: str) -> None:
    if one_time_code := _find_current_code(code_id, code_hash):
        send_email(email=one_time_code.email, subject=subject, text=text)


@sensitive_variables()
def send_code_sms(*, code_id: str, code_hash: str, text: str) -> None:
    if one_time_code := _find_current_code(code_id, code_hash):
        send_sms(mobile=one_time_code.mobile, text=text)


@sensitive_variables()
def send_code_messages(*, one_time_code: OneTimeCode, code: str, lifetime: timedelta) -> None:
    text = (
        f"{code} is your Curlew code to {ACTION_TEXTS[one_time_code.purpose]}. "
        f"It works for {lifetime // timedelta(minutes=1)} minutes. "
        "Never share it, even with us."
    )
    code_id, code_hash = str(one_time_code.id), one_time_code.code_hash
    if one_time_code.email:
        subject = f"{code} is your Curlew code"
        enqueue_expiring_call(
            lifetime,
            send_code_email,
            code_id=code_id,
            code_hash=code_hash,
            subject=subject,
            text=text,
        )
    if one_time_code.mobile:
        enqueue_expiring_call(
            lifetime, send_code_sms, code_id=code_id, code_hash=code_hash, text=text
        )


def send_decoy_message(*, one_time_code: OneTimeCode, lifetime: timedelta) -> None:
    enqueue_expiring_call(
        lifetime,
        send_code_email,
        code_id=str(one_time_code.id),
        code_hash=one_time_code.code_hash,
        subject="About your Curlew request",
        text=f"{DECOY_TEXTS[one_time_code.purpose]}\n\nFor help, email {settings.SUPPORT_EMAIL}.",
    )
