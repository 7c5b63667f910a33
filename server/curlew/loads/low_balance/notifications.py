from decimal import Decimal
from functools import partial
from uuid import UUID

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import format_app_money, format_money
from curlew.loads.errors import CardDeclinedError
from curlew.loads.low_balance.selectors import find_rule
from curlew.loads.models import AbandonReason, Load, LowBalanceRule, PauseReason, TopUpConsent
from curlew.notifications.models import NotificationCategory, NotificationKind, SubjectType
from curlew.notifications.services import notify_user
from curlew.users.security_alerts import send_security_alert

# Each says why top-ups are paused, and what to do before resuming them.
PAUSE_MESSAGES: dict[str, str] = {
    PauseReason.DECLINED: (
        "Your bank declined the last top-up. Check that account or choose another card, "
        "then resume."
    ),
    PauseReason.CHALLENGED: (
        "Your bank wanted to check that it was you, which it can't do for an auto top-up. "
        "Load money yourself or choose another card, then resume."
    ),
    PauseReason.CARD_RENEWED: "You saved new details for its card. Resume to use them.",
    PauseReason.CHARGEBACK: (
        "One of your loads was disputed with your bank. Resume once that's sorted out."
    ),
    PauseReason.EMERGENCY_FREEZE: (
        "Your emergency code was used. Resume once your cards and phone are safe."
    ),
    PauseReason.FRAUD_REPORT: (
        "You reported that someone else may be using your card. Resume once it's secure."
    ),
    PauseReason.PASSWORD_RESET: "Your password was reset. If that was you, you can resume now.",
    PauseReason.SUSPENSION: "Your account was suspended. Resume once it's active again.",
    PauseReason.WITHDRAWAL: (
        "You withdrew your money, so we won't add it back. Resume when you want to spend again."
    ),
}

_format_aud = partial(format_app_money, currency=HOME_CURRENCY)


def _notify_about_rule(user_id: UUID, *, kind: NotificationKind, title: str, body: str) -> None:
    notify_user(
        user_id=user_id,
        category=NotificationCategory.PAYMENTS,
        kind=kind,
        title=title,
        body=body,
        subject_type=SubjectType.LOW_BALANCE_RULE,
    )


def send_consent_email(consent: TopUpConsent) -> None:
    format_amount = partial(format_money, currency=HOME_CURRENCY)
    send_security_alert(
        email=consent.user.email,
        subject="Auto top-up is on",
        description=(
            f"When your AUD balance falls below {format_amount(consent.threshold)}, we'll add "
            f"{format_amount(consent.amount)} from {consent.funding_card}, up to "
            f"{format_amount(consent.daily_max)} a day. There's no fee. You can turn it off at any "
            "time in Profile, under Auto top-up."
        ),
    )


def notify_about_pause(rule: LowBalanceRule) -> None:
    body = PAUSE_MESSAGES[rule.pause_reason]
    _notify_about_rule(
        rule.user_id, kind=NotificationKind.AUTO_TOP_UP, title="Auto top-up is paused", body=body
    )


def notify_about_card_removal(rule: LowBalanceRule) -> None:
    body = (
        "You removed the card that it used. We'll alert you instead when your AUD balance falls "
        f"below {_format_aud(rule.threshold)}."
    )
    _notify_about_rule(
        rule.user_id, kind=NotificationKind.AUTO_TOP_UP, title="Auto top-up is off", body=body
    )


def notify_about_cap(consent: TopUpConsent, cap_name: str) -> None:
    body = (
        f"Your AUD balance is low, but {_format_aud(consent.amount)} more would be over "
        f"{cap_name}. We'll try again after midnight, Sydney time."
    )
    _notify_about_rule(
        consent.user_id,
        kind=NotificationKind.AUTO_TOP_UP,
        title="Auto top-up reached a limit",
        body=body,
    )


def notify_about_declined_top_up(load: Load) -> None:
    if load.decline_reason == AbandonReason.CHALLENGE_UNSUPPORTED:
        body = "Your bank wants to check that it's you, so load money yourself this time."
    else:
        body = CardDeclinedError(load.decline_reason).message
    rule = find_rule(user_id=load.user_id)
    if rule is not None and rule.is_paused:
        body += " Auto top-up is paused until you resume it."
    _notify_about_rule(
        load.user_id,
        kind=NotificationKind.PAYMENT_FAILED,
        title="Your auto top-up didn't go through",
        body=body,
    )


def notify_about_low_balance(rule: LowBalanceRule, balance: Decimal) -> None:
    title = f"Your AUD balance is below {_format_aud(rule.threshold)}"
    balance_text = f"It's now {_format_aud(balance)}."
    if rule.consent is None:
        notify_user(
            user_id=rule.user_id,
            category=NotificationCategory.PAYMENTS,
            kind=NotificationKind.LOW_BALANCE,
            title=title,
            body=f"{balance_text} Load money before your next payment.",
            subject_type=SubjectType.LOAD,
        )
    elif rule.is_paused:
        body = f"{balance_text} Auto top-up is paused, so resume it or load money yourself."
        _notify_about_rule(rule.user_id, kind=NotificationKind.LOW_BALANCE, title=title, body=body)
    else:
        body = (
            f"{balance_text} We don't top up after a transfer to a bank. Auto top-up is still on "
            "for your next payment, so turn it off if you've finished spending."
        )
        _notify_about_rule(rule.user_id, kind=NotificationKind.LOW_BALANCE, title=title, body=body)
