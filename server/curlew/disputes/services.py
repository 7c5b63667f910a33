from uuid import UUID

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.core.errors import InvalidStateError
from curlew.disputes.errors import AlreadyDisputedError, NotDisputableError
from curlew.disputes.models import Dispute, DisputeState
from curlew.disputes.selectors import has_dispute, is_disputable
from curlew.ledger.notifications import notify_about_transaction
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.purchases.messages import describe_credits
from curlew.purchases.models import Purchase
from curlew.purchases.services import credit_disputed_purchase, mark_purchase_disputed
from curlew.users.guards import lock_user, lock_verified_user
from curlew.users.models import User


@atomic
def open_dispute(*, user: User, transaction_id: UUID, reason: str, note: str = "") -> Dispute:
    lock_verified_user(user.id)
    transaction = get_object_or_404(user.transactions, id=transaction_id)
    purchase = Purchase.objects.filter(transaction=transaction).first()
    if purchase is not None and has_dispute(purchase):
        raise AlreadyDisputedError
    if purchase is None or not is_disputable(purchase):
        raise NotDisputableError

    dispute = Dispute.objects.create(user=user, purchase=purchase, reason=reason, note=note)
    mark_purchase_disputed(purchase=purchase)
    publish_account_change(user_id=user.id, resources=[Resource.LEDGER])
    return dispute


def _resolve_dispute(dispute: Dispute, state: DisputeState, resolution_note: str) -> None:
    lock_user(dispute.user_id)
    row_count = Dispute.objects.filter(id=dispute.id, state=DisputeState.OPEN).update(
        state=state, resolution_note=resolution_note, resolved_at=timezone.now()
    )
    if row_count == 0:
        raise InvalidStateError


def _notify_resolution(dispute: Dispute, body: str) -> None:
    transaction = dispute.purchase.transaction
    title = f"Your report about {transaction.merchant_name}"
    notify_about_transaction(transaction, title=title, body=body)


@atomic
def uphold_dispute(*, dispute: Dispute, resolution_note: str) -> None:
    _resolve_dispute(dispute, DisputeState.UPHELD, resolution_note)
    transactions = credit_disputed_purchase(purchase=dispute.purchase)
    outcome = describe_credits(transactions) if transactions else "They've already refunded you."
    _notify_resolution(dispute, f"We found in your favour. {outcome}")


@atomic
def reject_dispute(*, dispute: Dispute, resolution_note: str) -> None:
    _resolve_dispute(dispute, DisputeState.REJECTED, resolution_note)
    _notify_resolution(dispute, f"We looked into it and can't refund it. {resolution_note}")
