from uuid import UUID

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import format_app_money
from curlew.ledger.models import Transaction, TransactionKind
from curlew.ledger.selectors import get_wallet
from curlew.notifications.models import NotificationCategory, NotificationKind, SubjectType
from curlew.notifications.services import notify_user

NOTIFICATION_CATEGORIES: dict[str, NotificationCategory] = {
    TransactionKind.LOAD: NotificationCategory.PAYMENTS,
    TransactionKind.SWAP: NotificationCategory.PAYMENTS,
    TransactionKind.SEND: NotificationCategory.PAYMENTS,
    TransactionKind.RECEIVE: NotificationCategory.PAYMENTS,
    TransactionKind.CARD_PURCHASE: NotificationCategory.PURCHASES,
    TransactionKind.REFUND: NotificationCategory.PURCHASES,
    TransactionKind.DISPUTE_CREDIT: NotificationCategory.PURCHASES,
    TransactionKind.CASHBACK: NotificationCategory.PAYMENTS,
    TransactionKind.SPLIT_PAYMENT: NotificationCategory.PAYMENTS,
}


def notify_about_transaction(
    transaction: Transaction, *, kind: NotificationKind, title: str, body: str
) -> None:
    """Send the user of `transaction` a notification that opens it."""
    notify_user(
        user_id=transaction.user_id,
        category=NOTIFICATION_CATEGORIES[transaction.kind],
        kind=kind,
        title=title,
        body=body,
        subject_type=SubjectType.TRANSACTION,
        subject_id=transaction.id,
    )


def append_overdraft_advice(body: str, *, user_id: UUID) -> str:
    """Return the notification text `body`, followed by what to load if AUD is negative."""
    balance_aud = get_wallet(user_id=user_id, currency=HOME_CURRENCY).balance
    if balance_aud >= 0:
        return body
    overdraft = format_app_money(-balance_aud, HOME_CURRENCY)
    return f"{body} Your AUD wallet is now below zero. Load {overdraft} to fix it."
