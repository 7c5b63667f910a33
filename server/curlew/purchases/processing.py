"""Applies one event from the issuer, under its user's lock."""

from dataclasses import replace

from django.db.models import Q
from django.db.transaction import atomic
from django.utils import timezone

from curlew.cards.models import Card
from curlew.core.money import ZERO
from curlew.purchases.authorizations import Decline, compute_available_amount, decide_request
from curlew.purchases.controls import add_daily_spend, consume_dcc_allowance
from curlew.purchases.declines import record_decline, record_issuer_decline
from curlew.purchases.errors import UnknownCardError
from curlew.purchases.events import CardEvent, build_issuer_event
from curlew.purchases.funds import Funding
from curlew.purchases.matching import (
    apply_prior_refunds,
    find_matching_ref,
    is_within_daily_allowance,
    restore_named_refunds,
)
from curlew.purchases.merchants import get_hold_lifetime
from curlew.purchases.models import (
    CHARGE_TYPES,
    HOLD_TYPES,
    MATCHED_TYPES,
    REQUEST_TYPES,
    EventType,
    FundingSwap,
    IssuerEvent,
    NoEffectReason,
    Purchase,
)
from curlew.purchases.records import (
    PurchaseRecords,
    build_merchant_details,
    build_purchase,
    lock_records,
)
from curlew.purchases.replay import compute_totals, convert_event_amount, list_effective_events
from curlew.purchases.updates import update_purchase
from curlew.swaps.services import Swap, post_swap


def _lock_card(card_ref: str) -> Card:
    """Lock the card's user and then the card, in one statement."""
    cards = Card.objects.select_related("user").select_for_update(of=("user", "self"), no_key=True)
    try:
        return cards.get(issuer_ref=card_ref)
    except Card.DoesNotExist as error:
        raise UnknownCardError from error


def _resolve_authorization_ref(event: CardEvent, card: Card) -> str:
    """Return the reference of the purchase that `event` belongs to."""
    sent_ref = event.authorization_ref
    refs = IssuerEvent.objects.filter(user_id=card.user_id).values_list(
        "authorization_ref", flat=True
    )
    if event.type == EventType.DECLINE:
        return refs.filter(issuer_ref=event.request_id).first() or sent_ref
    if event.type in MATCHED_TYPES:
        known_ref = refs.filter(Q(authorization_ref=sent_ref) | Q(original_ref=sent_ref)).first()
        return known_ref or find_matching_ref(card.user_id, event) or sent_ref
    return sent_ref


def _post_funding_swaps(records: PurchaseRecords, funding: Funding) -> list[Swap]:
    swaps = [post_swap(user_id=records.user_id, terms=terms) for terms in funding.swaps]
    if swaps:
        records.wallets[funding.wallet_currency].refresh_from_db()
    return swaps


def _update_dates(purchase: Purchase, event: CardEvent) -> None:
    """Date `purchase` by its earliest charge, and restart its hold's lifetime."""
    if event.type in CHARGE_TYPES:
        started_at = min(purchase.created_at, event.listed_at)
        purchase.created_at = purchase.transaction.created_at = started_at
    if event.type in HOLD_TYPES:
        purchase.hold_release_at = timezone.now() + get_hold_lifetime(purchase.mcc)


def _link_refunds(
    event: CardEvent, issuer_event: IssuerEvent, records: PurchaseRecords
) -> set[str]:
    """Decide which refunds belong to `records`, and return the references that lost one."""
    if event.type == EventType.REFUND and records.purchase is None:
        issuer_event.is_within_allowance = is_within_daily_allowance(
            records.user_id, event.billing_amount
        )
    if event.type not in CHARGE_TYPES or not event.amount:
        return set()
    vacated_refs = restore_named_refunds(records)
    apply_prior_refunds(records, event)
    return vacated_refs


def _apply_event(
    event: CardEvent, card: Card, records: PurchaseRecords, funding: Funding | None = None
) -> IssuerEvent:
    """Add the accepted `event` to its purchase. `funding` is that of an approved request."""
    issuer_event = build_issuer_event(event, card, records.events)
    records.events.append(issuer_event)
    vacated_refs = _link_refunds(event, issuer_event, records)

    events = list_effective_events(records.events)
    totals = compute_totals(events)
    previous_aud = records.purchase.charged_amount_aud if records.purchase else ZERO
    change_aud = totals.charged.aud - previous_aud
    issuer_event.daily_spend_change_aud = add_daily_spend(card, records.events, change_aud)
    swaps = _post_funding_swaps(records, funding) if funding and change_aud > 0 else []

    if records.purchase is None and (totals.authorized or totals.captures or totals.charged):
        records.purchase = build_purchase(event, card, records)
    if purchase := records.purchase:
        _update_dates(purchase, event)
        for swap in swaps:
            FundingSwap.objects.create(purchase=purchase, transaction=swap.transaction)

    has_effect = update_purchase(
        records,
        approved_currency=funding.wallet_currency if funding else None,
        event_amount=convert_event_amount(issuer_event, events, totals.local_currency),
        row_details={**build_merchant_details(event, card), "created_at": event.listed_at},
    )
    if not has_effect:
        issuer_event.no_effect_reason = (
            NoEffectReason.TOTALS_UNCHANGED if purchase else NoEffectReason.NO_PURCHASE
        )
    for ref in vacated_refs:
        update_purchase(lock_records(card.user_id, ref))
    return issuer_event


def _handle_request(event: CardEvent, card: Card, records: PurchaseRecords) -> IssuerEvent:
    issuer_event = build_issuer_event(event, card, records.events)
    issuer_declines = IssuerEvent.objects.filter(user_id=card.user_id, request_ref=event.id)
    if issuer_decline := issuer_declines.first():
        issuer_event.decline_reason = issuer_decline.issuer_decline_reason
        return issuer_event

    decision = decide_request(event, card, records)
    if isinstance(decision, Decline):
        issuer_event.decline_reason = decision.reason
        record_decline(event, card, records, decision)
    elif event.amount:
        consume_dcc_allowance(event, card, records.purchase)
        issuer_event = _apply_event(decision.event, card, records, decision.funding)
        issuer_event.is_partial_approval = decision.event != event
    else:
        issuer_event.no_effect_reason = NoEffectReason.CARD_CHECK
        if event.type == EventType.BALANCE_INQUIRY:
            currency = issuer_event.wallet_currency
            issuer_event.available_amount = compute_available_amount(card, records, currency)
    return issuer_event


@atomic
def process_card_event(*, event: CardEvent) -> IssuerEvent:
    """Apply `event` and return its record. A repeated `event.id` returns the first record."""
    card = _lock_card(event.card_ref)
    if first_record := IssuerEvent.objects.filter(issuer_ref=event.id).first():
        return first_record

    sent_ref = event.authorization_ref
    event = replace(event, authorization_ref=_resolve_authorization_ref(event, card))
    records = lock_records(card.user_id, event.authorization_ref)
    if event.type in REQUEST_TYPES:
        issuer_event = _handle_request(event, card, records)
    else:
        issuer_event = _apply_event(event, card, records)
    if event.type == EventType.DECLINE:
        record_issuer_decline(event, issuer_event, records)

    if sent_ref != event.authorization_ref and event.type in MATCHED_TYPES:
        issuer_event.original_ref = sent_ref
    issuer_event.save()
    return issuer_event
