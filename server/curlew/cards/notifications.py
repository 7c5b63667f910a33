from datetime import timedelta

from django.views.decorators.debug import sensitive_variables

from curlew.cards.models import Card, CardToken, TokenRequest, TokenState
from curlew.gateways.mail import send_email
from curlew.gateways.sms import send_sms
from curlew.notifications.models import NotificationCategory, NotificationKind, SubjectType
from curlew.notifications.services import notify_user
from curlew.outbox.services import enqueue_expiring_call
from curlew.users.models import DeviceLogin
from curlew.users.security_alerts import send_security_alert

TOKEN_CODE_DELIVERY_TIMEOUT = timedelta(minutes=10)


def _notify_cardholder(
    card: Card,
    kind: NotificationKind,
    category: NotificationCategory,
    title: str,
    body: str,
    login: DeviceLogin | None = None,
    *,
    subject_type: SubjectType = SubjectType.CARD,
    is_mailed: bool = False,
) -> None:
    notify_user(
        user_id=card.user_id,
        category=category,
        kind=kind,
        title=title,
        body=body,
        subject_type=subject_type,
        subject_id=card.id,
        origin_login=login,
        is_mailed=is_mailed,
    )


def notify_card_ordered(card: Card, address: dict[str, str], login: DeviceLogin) -> None:
    destination = f"{address['street']}, {address['suburb']}"
    body = f"We'll post it to {destination}. Expect it by {card.expected_on:%-d %B}."
    _notify_cardholder(
        card,
        NotificationKind.CARD_DELIVERY,
        NotificationCategory.SECURITY,
        "Physical card ordered",
        body,
        login,
    )


def notify_card_shipped(card: Card) -> None:
    body = "Activate it in the app when it arrives."
    _notify_cardholder(
        card,
        NotificationKind.CARD_DELIVERY,
        NotificationCategory.ACCOUNT,
        "Your card is on its way",
        body,
    )


def notify_card_delivered(card: Card) -> None:
    body = "Activate it and choose a PIN to start using it."
    _notify_cardholder(
        card,
        NotificationKind.CARD_DELIVERY,
        NotificationCategory.ACCOUNT,
        "Your card has arrived",
        body,
    )


def notify_card_returned(card: Card) -> None:
    body = "It came back to us, so we've cancelled it. Check your address and order another."
    _notify_cardholder(
        card,
        NotificationKind.CARD_CANCELLED,
        NotificationCategory.ACCOUNT,
        "We couldn't deliver your card",
        body,
        subject_type=SubjectType.CANCELLED_CARD,
    )


def notify_card_activated(card: Card, login: DeviceLogin) -> None:
    body = f"Your physical card ending in {card.last4} is ready to use."
    _notify_cardholder(
        card,
        NotificationKind.CARD_READY,
        NotificationCategory.SECURITY,
        "Card activated",
        body,
        login,
    )


def notify_pin_changed(card: Card, login: DeviceLogin) -> None:
    body = f"Your card ending in {card.last4} has a new PIN. If this wasn't you, freeze it now."
    _notify_cardholder(
        card,
        NotificationKind.PIN_CHANGED,
        NotificationCategory.SECURITY,
        "PIN changed",
        body,
        login,
    )


def notify_card_cancelled(card: Card, login: DeviceLogin) -> None:
    body = f"Your old {card.type} card can't be used any more. Your money stays in your wallets."
    _notify_cardholder(
        card,
        NotificationKind.CARD_CANCELLED,
        NotificationCategory.SECURITY,
        "Card cancelled",
        body,
        login,
        subject_type=SubjectType.CANCELLED_CARD,
    )


def notify_replacement_ready(card: Card, login: DeviceLogin | None) -> None:
    state_text = "frozen until you unfreeze it" if card.starts_frozen else "ready to use"
    body = f"Your new virtual card ending in {card.last4} is {state_text}."
    _notify_cardholder(
        card, NotificationKind.CARD_READY, NotificationCategory.ACCOUNT, "Card ready", body, login
    )


def _describe_card(card: Card) -> str:
    return f"card ending in {card.visible_last4}" if card.visible_last4 else f"{card.type} card"


def _describe_wallet(token: CardToken) -> str:
    wallet_name = token.get_wallet_display()
    return f'{wallet_name} on "{token.device_name}"' if token.device_name else wallet_name


def notify_token_added(token: CardToken) -> None:
    title = f"Card added to {token.get_wallet_display()}"
    body = f"Your {_describe_card(token.card)} was added to {_describe_wallet(token)}."
    if token.requested_state == TokenState.SUSPENDED:
        body += " It's suspended there, because the card was frozen."
    body += " If this wasn't you, secure your card now."
    _notify_cardholder(
        token.card,
        NotificationKind.PHONE_WALLET,
        NotificationCategory.SECURITY,
        title,
        body,
        is_mailed=True,
        subject_type=SubjectType.PHONE_WALLETS,
    )
    send_security_alert(email=token.card.user.email, subject=title, description=body)


def notify_token_suspended(token: CardToken) -> None:
    body = (
        f"Your {_describe_card(token.card)} can't pay from {_describe_wallet(token)}. "
        "If you still have that device, resume it in Phone wallets."
    )
    _notify_cardholder(
        token.card,
        NotificationKind.PHONE_WALLET,
        NotificationCategory.SECURITY,
        "Phone wallet suspended",
        body,
        subject_type=SubjectType.PHONE_WALLETS,
    )


def notify_token_declined(request: TokenRequest, blocker_text: str) -> None:
    body = (
        f"Your {_describe_card(request.card)} wasn't added to {request.get_wallet_display()}, "
        f"because {blocker_text}. If you didn't try to add it, secure your card now."
    )
    _notify_cardholder(
        request.card,
        NotificationKind.PHONE_WALLET,
        NotificationCategory.SECURITY,
        "Card not added",
        body,
    )


@sensitive_variables()
def send_token_code(request: TokenRequest, code: str, *, prefers_sms: bool) -> None:
    """Send `code` by SMS if that is preferred and the mobile is confirmed, else by mail."""
    user = request.card.user
    text = (
        f"{code} is your Curlew code to add your {_describe_card(request.card)} to "
        f"{request.get_wallet_display()}. Anyone who has it can spend your money, so never share "
        "it, even with us."
    )
    timeout = TOKEN_CODE_DELIVERY_TIMEOUT
    if prefers_sms and user.is_mobile_confirmed:
        enqueue_expiring_call(timeout, send_sms, mobile=user.mobile, text=text)
    else:
        subject = "Your code to add your card to a wallet"
        enqueue_expiring_call(timeout, send_email, email=user.email, subject=subject, text=text)
