from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from django.db.models import F, Q, QuerySet
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.core.money import ZERO
from curlew.disputes.models import Chargeback, ChargebackState, Dispute, DisputeState
from curlew.ledger.models import TransactionState
from curlew.purchases.amounts import CardAmount, sum_amounts
from curlew.purchases.events import MATCHED_TYPES, list_effective_events
from curlew.purchases.models import EventType, IssuerEvent, Purchase
from curlew.purchases.replay import convert_event_amount
from curlew.purchases.selectors import compute_dispute_credit, list_issuer_events
from curlew.support.models import Attachment
from curlew.users.models import User

# The issuer accepts no dispute of an older capture.
FILING_PERIOD = timedelta(days=110)


def get_dispute(*, user: User, dispute_id: UUID) -> Dispute:
    disputes = user.disputes.select_related("case", "purchase__transaction")
    return get_object_or_404(disputes, id=dispute_id)


def list_case_disputes(*, user: User, case_id: UUID) -> QuerySet[Dispute]:
    case = get_object_or_404(user.support_cases, id=case_id)
    return case.disputes.select_related("purchase__transaction").order_by("-purchase__created_at")


def list_disputable_purchases(*, user: User) -> QuerySet[Purchase]:
    """Return the purchases that pass `is_disputable`."""
    is_uncredited = Q(
        transaction__local_amount__gt=F("credited_local_amount") + F("rejected_local_amount")
    )
    charged_states = [TransactionState.PENDING, TransactionState.SETTLED]
    purchases = user.purchases.filter(is_uncredited, transaction__state__in=charged_states)
    return purchases.exclude(dispute_state=DisputeState.OPEN).exclude(net_spent_aud=0)


def list_attachments(dispute: Dispute) -> QuerySet[Attachment]:
    return Attachment.objects.filter(message__case_id=dispute.case_id)


def list_evidence_requests(dispute: Dispute) -> QuerySet[Chargeback]:
    return dispute.chargebacks.filter(state=ChargebackState.EVIDENCE_REQUIRED)


def list_purchase_events(dispute: Dispute) -> list[IssuerEvent]:
    authorization_ref = dispute.purchase.authorization_ref
    return list_issuer_events(user_id=dispute.user_id, authorization_ref=authorization_ref)


def list_related_refunds(dispute: Dispute) -> QuerySet[IssuerEvent]:
    """Return what the merchant has sent the user since the purchase, under any reference."""
    return IssuerEvent.objects.filter(
        user_id=dispute.user_id,
        merchant_key__in={event.merchant_key for event in list_purchase_events(dispute)},
        type__in=MATCHED_TYPES,
        occurred_at__gte=dispute.purchase.created_at,
    ).order_by("occurred_at")


def _sum_chargebacks(chargebacks: QuerySet[Chargeback]) -> Decimal:
    return sum((chargeback.local_amount for chargeback in chargebacks), ZERO)


def _list_unreversed_captures(events: list[IssuerEvent]) -> list[IssuerEvent]:
    """Return the captures in `events` that no later event reverses in full, the latest first."""
    captures: list[IssuerEvent] = []
    for event in events:
        if event.type in (EventType.CAPTURE, EventType.PURCHASE):
            captures.insert(0, event)
        elif event.type == EventType.CAPTURE_REVERSAL:
            matches = [item for item in captures if item.local_amount == event.local_amount]
            if matches:
                captures.remove(matches[0])
    return captures


def list_unfiled_captures(dispute: Dispute) -> dict[IssuerEvent, CardAmount]:
    """Return what `dispute` can still be filed against in each capture, the latest first."""
    events, now = list_effective_events(list_purchase_events(dispute)), timezone.now()
    amounts = {
        event: convert_event_amount(event, events, dispute.local_currency)
        for event in _list_unreversed_captures(events)
        if event.occurred_at >= now - FILING_PERIOD
        and event.created_at <= (dispute.resolved_at or now)
    }
    return {
        capture: amount.prorate_amount(amount.local - _sum_chargebacks(capture.chargebacks.all()))
        for capture, amount in amounts.items()
    }


def compute_fileable_amount(dispute: Dispute) -> Decimal:
    """Return the local amount that the user claims or Curlew has lost, and that is not filed."""
    loss = min(dispute.credited_amount, compute_dispute_credit(purchase=dispute.purchase))
    claim = loss + (dispute.charged_amount if dispute.is_open else ZERO)
    unfiled_amount = max(claim - _sum_chargebacks(dispute.chargebacks.all()), ZERO)
    return min(unfiled_amount, sum_amounts(list_unfiled_captures(dispute).values()).local)
