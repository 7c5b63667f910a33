"""Lists declined attempts, and says what would block a retry now."""

from copy import copy
from dataclasses import dataclass
from decimal import Decimal

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, round_half_up
from curlew.ledger.models import TransactionState
from curlew.purchases.authorizations import Approval, Decline, decide_request
from curlew.purchases.decline_reasons import ISSUER_DECLINE_REASONS, DeclineReason
from curlew.purchases.events import list_charges, list_effective_events
from curlew.purchases.messages import describe_decline
from curlew.purchases.models import EventType, IssuerEvent, NoEffectReason, Purchase
from curlew.purchases.notifications import send_messages
from curlew.purchases.records import build_purchase, load_records, lock_records


@dataclass(frozen=True)
class RetryPrediction:
    # None if the same payment would be approved now.
    blocker: str | None
    shortfall_aud: Decimal | None = None
    debt_aud: Decimal | None = None
    can_use_other_wallets: bool = False


def record_decline(purchase: Purchase, decline: Decline) -> None:
    purchase.transaction.state = TransactionState.DECLINED
    purchase.transaction.decline_reason = decline.reason
    purchase.transaction.save()
    purchase.is_declined = True
    purchase.decline_shortfall_aud = decline.shortfall_aud
    purchase.save()
    send_messages(purchase.user_id, [describe_decline(purchase)])


def _is_already_listed(decline_event: IssuerEvent, events: list[IssuerEvent]) -> bool:
    """Return whether Curlew or an earlier `decline` has declined the same request."""
    other_events = [event for event in events if event != decline_event]
    declined_refs = {event.issuer_ref for event in other_events if not event.is_approved}
    declined_refs |= {event.request_ref for event in other_events if event.request_ref}
    return decline_event.request_ref in declined_refs


def record_issuer_decline(event: IssuerEvent) -> None:
    """List the `decline` `event`, in the row of its purchase if it voided the only charge."""
    # The reloaded events must include the decline.
    event.save()
    records = lock_records(event.user_id, event.authorization_ref)
    if _is_already_listed(event, records.events):
        event.no_effect_reason = NoEffectReason.ALREADY_DECLINED
        return
    event.no_effect_reason = ""
    purchase, has_charges = records.purchase, list_charges(list_effective_events(records.events))
    if purchase is None or has_charges or purchase.charged_amount_aud:
        purchase = build_purchase(event, records)
    record_decline(purchase, Decline(DeclineReason(event.issuer_decline_reason)))


def _build_retry_event(purchase: Purchase, events: list[IssuerEvent]) -> IssuerEvent:
    transaction = purchase.transaction
    local_amount = transaction.local_amount or ZERO
    rate = Decimal(1) if transaction.rate is None else transaction.rate
    return IssuerEvent(
        issuer_ref=f"retry:{purchase.id}",
        card=copy(purchase.card),
        # An increment needs its whole amount, whether or not the reference has an open hold.
        type=EventType.INCREMENT,
        local_amount=local_amount,
        local_currency=transaction.local_currency,
        billing_amount=round_half_up(local_amount * rate, HOME_CURRENCY),
        payment_channel=purchase.payment_channel,
        merchant_country=transaction.merchant_country,
        mcc=purchase.mcc,
        token_ref=next((event.token_ref for event in events if event.token_ref), ""),
    )


def predict_retry(*, purchase: Purchase) -> RetryPrediction:
    """Decide the declined `purchase` again, with the current card and balances."""
    wallets = purchase.user.wallets.all()
    records = load_records(purchase.user_id, purchase.authorization_ref, wallets)
    event = _build_retry_event(purchase, records.events)
    decision = decide_request(event, records)
    if isinstance(decision, Approval):
        reason = purchase.transaction.decline_reason
        return RetryPrediction(reason if reason in ISSUER_DECLINE_REASONS else None)
    if decision.reason != DeclineReason.INSUFFICIENT_FUNDS:
        return RetryPrediction(decision.reason)

    balance_aud = records.wallets[HOME_CURRENCY].balance
    event.card.uses_other_wallets = True
    return RetryPrediction(
        decision.reason,
        shortfall_aud=decision.shortfall_aud,
        debt_aud=-balance_aud if balance_aud < 0 else None,
        can_use_other_wallets=isinstance(decide_request(event, records), Approval),
    )
