from curlew.ledger.models import Transaction, TransactionKind
from curlew.notifications.models import NotificationCategory, SubjectType
from curlew.notifications.services import notify_user

CARD_KINDS = (TransactionKind.CARD_PURCHASE, TransactionKind.REFUND)


def notify_about_transaction(transaction: Transaction, *, title: str, body: str) -> None:
    """Send the user of `transaction` a notification that opens it."""
    is_card_activity = transaction.kind in CARD_KINDS
    category = NotificationCategory.PURCHASES if is_card_activity else NotificationCategory.PAYMENTS
    notify_user(
        user_id=transaction.user_id,
        category=category,
        title=title,
        body=body,
        subject_type=SubjectType.TRANSACTION,
        subject_id=transaction.id,
    )
