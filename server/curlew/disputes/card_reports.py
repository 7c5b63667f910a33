"""Secures a card: cancels it, orders its replacement and disputes payments, in one transaction."""

from collections.abc import Sequence
from uuid import UUID

from django.db.transaction import atomic
from django.views.decorators.debug import sensitive_variables

from curlew.cards.models import CancellationReason, Card
from curlew.cards.orders import authorize_physical_order, place_physical_order
from curlew.cards.selectors import list_history_card_ids
from curlew.cards.services import record_cancellation, try_issue_replacement
from curlew.core.errors import NotFoundError
from curlew.disputes.amounts import is_disputable
from curlew.disputes.services import open_fraud_case
from curlew.support.models import SupportCase
from curlew.support.services import add_system_message
from curlew.users.models import DeviceLogin
from curlew.users.step_up import StepUpProof


def _require_card_transactions(card: Card, transaction_ids: Sequence[UUID]) -> None:
    transactions = card.user.transactions.filter(card_id__in=list_history_card_ids(card=card))
    if transactions.filter(id__in=transaction_ids).count() != len(set(transaction_ids)):
        raise NotFoundError


def _report_payments(
    card: Card, reason: str, transaction_ids: Sequence[UUID]
) -> SupportCase | None:
    """Open a case, or if no payment is left to dispute, return the latest case of any of them."""
    user = card.user
    purchases = user.purchases.filter(transaction_id__in=transaction_ids)
    disputable_purchases = list(filter(is_disputable, purchases.select_related("transaction")))
    if not disputable_purchases:
        cases = user.support_cases.filter(disputes__purchase__in=purchases)
        return cases.order_by("created_at").last()

    case = open_fraud_case(
        user=user, subject=f"Fraud on your {card.type} card", purchases=disputable_purchases
    )
    payment_count = len(disputable_purchases)
    payments_text = "payment" if payment_count == 1 else f"{payment_count} payments"
    text = (
        f"We've cancelled your {card.type} card. Reason: {CancellationReason(reason).label}.\n\n"
        f"We're looking into the {payments_text} you reported, and will update you by "
        f"{case.next_update_on:%-d %B}. If you have a police report, attach it here."
    )
    add_system_message(case=case, text=text)
    return case


@sensitive_variables()
def report_card(
    *,
    login: DeviceLogin,
    card: Card,
    reason: str,
    transaction_ids: Sequence[UUID] = (),
    address: dict[str, str] | None = None,
    step_up_proof: StepUpProof | None = None,
) -> SupportCase | None:
    """Return the case of the reported payments. A repeated call changes nothing.

    A virtual card is always replaced. `address` orders a physical card.
    """
    _require_card_transactions(card, transaction_ids)
    if address is not None:
        authorize_physical_order(
            login=login, address=address, step_up_proof=step_up_proof, replaced_card_id=card.id
        )

    with atomic():
        virtual_replacement = record_cancellation(login=login, card=card, reason=reason)
        if address is not None:
            place_physical_order(login=login, address=address)
        case = _report_payments(card, reason, transaction_ids)

    if virtual_replacement is not None:
        try_issue_replacement(login=login, card=virtual_replacement)
    return case
