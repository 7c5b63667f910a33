from collections.abc import Sequence
from uuid import UUID

from curlew.ledger.notifications import append_overdraft_advice, notify_about_transaction
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.purchases.messages import Message


def send_messages(user_id: UUID, messages: Sequence[Message]) -> None:
    """Notify the user of each of `messages`. With none, only make their devices refetch."""
    for message in messages:
        body = message.body
        if message.is_aud_debit:
            body = append_overdraft_advice(body, user_id=user_id)
        notify_about_transaction(
            message.transaction, kind=message.kind, title=message.title, body=body
        )
    if not messages:
        publish_account_change(user_id=user_id, resources=[Resource.LEDGER])
