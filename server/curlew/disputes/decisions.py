"""Decides disputes, and tells their users."""

from datetime import date
from decimal import Decimal

from django.db.transaction import atomic
from django.utils import timezone

from curlew.core.errors import InvalidStateError
from curlew.core.money import ZERO
from curlew.disputes.amounts import validate_partial_amount
from curlew.disputes.errors import NoHoldError
from curlew.disputes.models import Dispute, DisputeReason, DisputeState
from curlew.notifications.models import NotificationKind, Resource
from curlew.notifications.services import publish_account_change
from curlew.purchases.messages import describe_credits
from curlew.purchases.models import Purchase
from curlew.purchases.services import (
    add_rejected_amount,
    credit_disputed_purchase,
    lock_purchase,
    record_dispute_state,
    release_hold,
)
from curlew.support.models import CaseState
from curlew.support.notifications import notify_about_case
from curlew.support.services import add_system_message, close_case, set_next_update


def lock_dispute(dispute: Dispute) -> Dispute:
    """Lock the user and the purchase of `dispute`, and return its current row."""
    purchase = lock_purchase(dispute.purchase)
    return purchase.disputes.select_related("case").get(id=dispute.id)


def _lock_open_dispute(dispute: Dispute) -> Dispute:
    dispute = lock_dispute(dispute)
    if not dispute.is_open:
        raise InvalidStateError
    return dispute


def send_update(dispute: Dispute, text: str) -> None:
    """Add `text` to the case of `dispute`, and notify its user."""
    merchant_name = dispute.purchase.transaction.merchant_display_name
    add_system_message(case=dispute.case, text=f"{merchant_name}: {text}")
    notify_about_case(
        dispute.case,
        kind=NotificationKind.DISPUTE,
        title=f"Your report about {merchant_name}",
        body=text,
    )
    publish_account_change(user_id=dispute.user_id, resources=[Resource.LEDGER])


def _resolve_dispute(dispute: Dispute, state: DisputeState, outcome: str, note: str = "") -> None:
    dispute.state, dispute.resolution_note, dispute.resolved_at = state, note, timezone.now()
    dispute.save(update_fields=["state", "resolution_note", "resolved_at"])
    send_update(dispute, f"{outcome} {note}".strip())
    purchase, case = dispute.purchase, dispute.case
    record_dispute_state(purchase=purchase, state=purchase.disputes.latest().state)

    if case.disputes.filter(state=DisputeState.OPEN).exists():
        return
    if case.state == CaseState.AWAITING_RESPONSE:
        set_next_update(case=case, next_update_on=None)
    else:
        close_case(case=case)


def _credit_dispute(dispute: Dispute, amount: Decimal) -> str:
    """Credit the local `amount`, and return a sentence that says where it went."""
    transactions = credit_disputed_purchase(purchase=dispute.purchase, local_amount=amount)
    dispute.credited_amount += amount
    dispute.save(update_fields=["credited_amount"])
    return describe_credits(transactions) if transactions else "It comes to less than a cent."


def _reject_remaining_amount(dispute: Dispute) -> None:
    # A request to release a hold says nothing about the capture that followed it.
    if dispute.reason != DisputeReason.HOLD_NOT_RELEASED:
        add_rejected_amount(purchase=dispute.purchase, local_amount=dispute.charged_amount)


@atomic
def uphold_dispute(
    *, dispute: Dispute, resolution_note: str, amount: Decimal | None = None
) -> None:
    """Credit the local `amount`, by default all of `dispute.charged_amount`. Reject the rest.

    A dispute of a whole purchase that is upheld in full stays open while a hold remains.
    """
    dispute = _lock_open_dispute(dispute)
    max_amount = dispute.charged_amount
    if max_amount == 0:
        raise InvalidStateError("Nothing is captured and uncredited, so nothing can be upheld.")
    amount = amount or max_amount
    validate_partial_amount(amount, max_amount, dispute.local_currency)

    finding = "We found in your favour." if amount == max_amount else "We upheld part of it."
    outcome = f"{finding} {_credit_dispute(dispute, amount)}"
    if amount == max_amount and dispute.undisputed_amount == 0 and dispute.held_amount > 0:
        outcome += " Your report stays open for the part that's still on hold."
        send_update(dispute, f"{outcome} {resolution_note}")
    else:
        _reject_remaining_amount(dispute)
        _resolve_dispute(dispute, DisputeState.UPHELD, outcome, resolution_note)


@atomic
def close_repaid_dispute(*, dispute: Dispute, resolution_note: str) -> None:
    """End a dispute whose whole claim has been refunded, reversed or released."""
    dispute = _lock_open_dispute(dispute)
    if dispute.claimed_amount > 0:
        raise InvalidStateError
    outcome = "The money has already come back to you."
    _resolve_dispute(dispute, DisputeState.UPHELD, outcome, resolution_note)


@atomic
def reject_dispute(*, dispute: Dispute, resolution_note: str) -> None:
    """Credit nothing more. A dispute that the issuer has partly won ends as upheld."""
    dispute = _lock_open_dispute(dispute)
    _reject_remaining_amount(dispute)
    if dispute.credited_amount:
        state, outcome = DisputeState.UPHELD, "We can't return the rest."
    else:
        state, outcome = DisputeState.REJECTED, "We looked into it and can't uphold it."
    _resolve_dispute(dispute, state, outcome, resolution_note)


@atomic
def release_disputed_hold(*, dispute: Dispute, resolution_note: str) -> None:
    """End a request for the release. Any other dispute stays open, as a capture can follow."""
    dispute = _lock_open_dispute(dispute)
    if dispute.held_amount == 0:
        raise NoHoldError
    release_hold(purchase=dispute.purchase)
    outcome = "We've released the hold, so you can spend that money again."
    if dispute.reason == DisputeReason.HOLD_NOT_RELEASED:
        _resolve_dispute(dispute, DisputeState.UPHELD, outcome, resolution_note)
    else:
        send_update(dispute, f"{outcome} {resolution_note}")


@atomic
def postpone_decision(*, dispute: Dispute, note: str, next_update_on: date) -> None:
    dispute = _lock_open_dispute(dispute)
    set_next_update(case=dispute.case, next_update_on=next_update_on)
    send_update(dispute, f"We'll update you again by {next_update_on:%-d %B}. {note}")


def _overturn_rejection(purchase: Purchase, amount: Decimal) -> None:
    add_rejected_amount(purchase=purchase, local_amount=-amount)
    # A later dispute counts `amount` as undisputed, so crediting it must not lower that claim.
    if later_dispute := purchase.disputes.filter(state=DisputeState.OPEN).first():
        later_dispute.lower_undisputed_amount(amount)
        later_dispute.save(update_fields=["undisputed_amount", "undisputed_amount_aud"])


def credit_recovery(dispute: Dispute, recovered_amount: Decimal) -> None:
    """Raise the locked dispute's credits to the local amount that the issuer has recovered."""
    amount = max(min(recovered_amount - dispute.credited_amount, dispute.charged_amount), ZERO)
    if amount == 0:
        return
    if not dispute.is_open:
        _overturn_rejection(dispute.purchase, amount)
    outcome = f"The card network found in your favour. {_credit_dispute(dispute, amount)}"
    if dispute.is_open and dispute.claimed_amount > 0:
        send_update(dispute, f"{outcome} We're still looking into the rest.")
    else:
        _resolve_dispute(dispute, DisputeState.UPHELD, outcome)
