from curlew.cards.models import Card
from curlew.notifications.models import NotificationCategory, SubjectType
from curlew.notifications.services import notify_user
from curlew.users.models import DeviceLogin


def _notify_cardholder(
    card: Card,
    category: NotificationCategory,
    title: str,
    body: str,
    login: DeviceLogin | None = None,
) -> None:
    notify_user(
        user_id=card.user_id,
        category=category,
        title=title,
        body=body,
        subject_type=SubjectType.CARD,
        subject_id=card.id,
        origin_login=login,
    )


def notify_card_ordered(card: Card, address: dict[str, str], login: DeviceLogin) -> None:
    destination = f"{address['street']}, {address['suburb']}"
    body = f"We'll post it to {destination}. Expect it by {card.expected_on:%-d %B}."
    _notify_cardholder(card, NotificationCategory.SECURITY, "Physical card ordered", body, login)


def notify_card_shipped(card: Card) -> None:
    body = "Activate it in the app when it arrives."
    _notify_cardholder(card, NotificationCategory.ACCOUNT, "Your card is on its way", body)


def notify_card_delivered(card: Card) -> None:
    body = "Activate it and choose a PIN to start using it."
    _notify_cardholder(card, NotificationCategory.ACCOUNT, "Your card has arrived", body)


def notify_card_returned(card: Card) -> None:
    body = "It came back to us, so we've cancelled it. Check your address and order another."
    _notify_cardholder(card, NotificationCategory.ACCOUNT, "We couldn't deliver your card", body)


def notify_card_activated(card: Card, login: DeviceLogin) -> None:
    body = f"Your physical card ending in {card.last4} is ready to use."
    _notify_cardholder(card, NotificationCategory.SECURITY, "Card activated", body, login)


def notify_pin_changed(card: Card, login: DeviceLogin) -> None:
    body = f"Your card ending in {card.last4} has a new PIN. If this wasn't you, freeze it now."
    _notify_cardholder(card, NotificationCategory.SECURITY, "PIN changed", body, login)


def notify_card_cancelled(card: Card, login: DeviceLogin) -> None:
    body = f"Your old {card.type} card can't be used any more. Your money stays in your wallets."
    _notify_cardholder(card, NotificationCategory.SECURITY, "Card cancelled", body, login)


def notify_replacement_ready(card: Card, login: DeviceLogin | None) -> None:
    state_text = "frozen until you unfreeze it" if card.starts_frozen else "ready to use"
    body = f"Your new virtual card ending in {card.last4} is {state_text}."
    _notify_cardholder(card, NotificationCategory.ACCOUNT, "Card ready", body, login)
