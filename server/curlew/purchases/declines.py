"""Lists declined attempts, and says what would block a retry now."""

from copy import copy
from dataclasses import dataclass
from decimal import Decimal

from curlew.cards.models import Card
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, round_half_up
from curlew.ledger.models import TransactionState
from curlew.purchases.authorizations import Approval, Decline, decide_request
from curlew.purchases.events import CardEvent
from curlew.purchases.merchants import Merchant
from curlew.purchases.messages import describe_decline
from curlew.purchases.models import (
    CHARGE_TYPES,
    ISSUER_DECLINE_REASONS,
    DeclineReason,
    EventType,
    IssuerEvent,
    NoEffectReason,
    Purchase,
)
from curlew.purchases.notifications import send_messages
from curlew.purchases.records import PurchaseRecords, build_purchase, load_records
from curlew.purchases.replay import list_effective_events


@dataclass(frozen=True)
class RetryOutlook:
    # None if the same payment would be approved now.
    blocker: str | None
    shortfall_aud: Decimal | None = None
    debt_aud: Decimal | None = None
    can_use_other_wallets: bool = False


def _mark_declined(purchase: Purchase, decline: Decline) -> None:
    purchase.transaction.state = TransactionState.DECLINED
    purchase.transaction.decline_reason = decline.reason
    purchase.transaction.save()
    purchase.is_declined = True
    purchase.decline_shortfall_aud = decline.shortfall_aud
    purchase.save()
    send_messages(purchase.user_id, [describe_decline(purchase)])


def record_decline(
    event: CardEvent, card: Card, records: PurchaseRecords, decline: Decline
) -> None:
    _mark_declined(build_purchase(event, card, records), decline)


def _is_already_listed(decline_event: IssuerEvent, events: list[IssuerEvent]) -> bool:
    """Return whether Curlew or an earlier `decline` has declined the same request."""
    other_events = [event for event in events if event != decline_event]
    declined_refs = {event.issuer_ref for event in other_events if not event.is_approved}
    declined_refs |= {event.request_ref for event in other_events if event.request_ref}
    return decline_event.request_ref in declined_refs


def record_issuer_decline(
    event: CardEvent, issuer_event: IssuerEvent, records: PurchaseRecords
) -> None:
    """List a `decline` event, in the row of its purchase if it voided the only charge."""
    if _is_already_listed(issuer_event, records.events):
        issuer_event.no_effect_reason = NoEffectReason.ALREADY_DECLINED
        return
    issuer_event.no_effect_reason = ""
    decline = Decline(DeclineReason(event.decline_reason))
    effective_events = list_effective_events(records.events)
    has_charges = any(other.type in CHARGE_TYPES and other.amount for other in effective_events)
    if records.purchase is None or has_charges or records.purchase.charged_amount_aud:
        record_decline(event, issuer_event.card, records, decline)
    else:
        _mark_declined(records.purchase, decline)


def _build_retry_event(purchase: Purchase) -> CardEvent:
    transaction = purchase.transaction
    local_amount = transaction.local_amount or ZERO
    rate = Decimal(1) if transaction.rate is None else transaction.rate
    return CardEvent(
        id=f"retry:{purchase.id}",
        # An increment needs its whole amount, whether or not the reference has an open hold.
        type=EventType.INCREMENT,
        card_ref=purchase.card.issuer_ref,
        authorization_ref=purchase.authorization_ref,
        local_amount=local_amount,
        local_currency=transaction.local_currency,
        billing_amount=round_half_up(local_amount * rate, HOME_CURRENCY),
        payment_channel=purchase.payment_channel,
        merchant=Merchant(
            name=transaction.merchant_name,
            city=transaction.merchant_city,
            country=transaction.merchant_country,
            mcc=purchase.mcc,
        ),
    )


def predict_retry(*, purchase: Purchase) -> RetryOutlook:
    """Decide the declined `purchase` again, with the current card and balances."""
    event, card = _build_retry_event(purchase), purchase.card
    wallets = list(purchase.user.wallets.all())
    records = load_records(purchase.user_id, purchase.authorization_ref, wallets)
    decision = decide_request(event, card, records)
    if isinstance(decision, Approval):
        reason = purchase.transaction.decline_reason
        return RetryOutlook(reason if reason in ISSUER_DECLINE_REASONS else None)
    if decision.reason != DeclineReason.INSUFFICIENT_FUNDS:
        return RetryOutlook(decision.reason)

    balance_aud = records.wallets[HOME_CURRENCY].balance
    swapping_card = copy(card)
    swapping_card.uses_other_wallets = True
    return RetryOutlook(
        decision.reason,
        shortfall_aud=decision.shortfall_aud,
        debt_aud=-balance_aud if balance_aud < 0 else None,
        can_use_other_wallets=isinstance(decide_request(event, swapping_card, records), Approval),
    )
