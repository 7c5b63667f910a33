"""Applies one event from the issuer, under its user's lock."""

from datetime import datetime, timedelta
from typing import Any

from django.db.models import Q
from django.db.transaction import atomic

from curlew.cards.models import Card
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO
from curlew.ledger.models import Transaction
from curlew.loads.low_balance.triggers import flag_low_balance
from curlew.purchases.authorizations import Decline, compute_available_amount, decide_request
from curlew.purchases.controls import add_daily_spend, consume_dcc_allowance
from curlew.purchases.decline_reasons import DeclineReason
from curlew.purchases.declines import record_decline, record_issuer_decline
from curlew.purchases.errors import UnknownCardError
from curlew.purchases.events import MATCHED_TYPES, REQUEST_TYPES, infer_occurred_at
from curlew.purchases.funds import Funding
from curlew.purchases.matching import filter_dependent_events, match_refunds
from curlew.purchases.merchants import build_merchant_key
from curlew.purchases.models import EventType, FundingSwap, IssuerEvent, NoEffectReason
from curlew.purchases.records import PurchaseRecords, build_purchase, load_records, lock_records
from curlew.purchases.replay import compute_totals
from curlew.purchases.updates import update_purchase, update_references
from curlew.swaps.services import post_swap


def _lock_card(card_ref: str) -> Card:
    """Lock the card's user and then the card, in one statement."""
    cards = Card.objects.select_related("user__low_balance_rule")
    try:
        return cards.select_for_update(of=("user", "self"), no_key=True).get(issuer_ref=card_ref)
    except Card.DoesNotExist as error:
        raise UnknownCardError from error


def _find_voided_ref(event: IssuerEvent) -> str | None:
    """Return the `authorization_ref` of the request that `event` voids, if that has arrived."""
    if not event.request_ref:
        return None
    requests = IssuerEvent.objects.filter(user_id=event.user_id, issuer_ref=event.request_ref)
    return requests.values_list("authorization_ref", flat=True).first()


def _post_funding_swaps(event: IssuerEvent, records: PurchaseRecords, funding: Funding) -> None:
    records.purchase = records.purchase or build_purchase(event, records)
    for terms in funding.swaps:
        transaction = post_swap(user_id=records.user_id, terms=terms).transaction
        FundingSwap.objects.create(purchase=records.purchase, transaction=transaction)
        swap_rows = Transaction.objects.filter(Q(id=transaction.id) | Q(parent=transaction))
        swap_rows.update(created_at=event.listed_at - timedelta.resolution)
    records.wallets[funding.wallet_currency].refresh_from_db()


def _rematch_refunds(event: IssuerEvent, records: PurchaseRecords) -> set[str]:
    if event.type not in MATCHED_TYPES and not filter_dependent_events(records).exists():
        return set()
    event.save()
    return match_refunds(records)


def _apply_event(event: IssuerEvent, records: PurchaseRecords, funding: Funding | None) -> None:
    """Add the accepted `event` to its purchase. `funding` is that of an approved request."""
    records.events.append(event)
    if rematched_refs := _rematch_refunds(event, records):
        event.refresh_from_db(fields=["authorization_ref", "is_within_allowance"])
        records = load_records(event.user_id, event.authorization_ref, records.wallets.values())

    previous_aud = records.purchase.charged_amount_aud if records.purchase else ZERO
    change_aud = compute_totals(records.events).charged.aud - previous_aud
    event.daily_spend_change_aud = add_daily_spend(event.card, records.events, change_aud)
    if funding and funding.swaps and change_aud > 0:
        _post_funding_swaps(event, records, funding)

    approved_currency = funding.wallet_currency if funding else None
    if not update_purchase(records, cause=event, approved_currency=approved_currency):
        event.no_effect_reason = (
            NoEffectReason.TOTALS_UNCHANGED if records.purchase else NoEffectReason.NO_PURCHASE
        )
    update_references(event.user_id, rematched_refs - {event.authorization_ref})


def _handle_request(event: IssuerEvent, records: PurchaseRecords) -> None:
    issuer_declines = IssuerEvent.objects.filter(
        user_id=event.user_id, type=EventType.DECLINE, request_ref=event.issuer_ref
    )
    if reason := issuer_declines.values_list("issuer_decline_reason", flat=True).first():
        event.decline_reason = reason
        return

    decision = decide_request(event, records)
    if isinstance(decision, Decline):
        event.decline_reason = decision.reason
        record_decline(build_purchase(event, records), decision)
    elif event.amount:
        consume_dcc_allowance(event, records.purchase)
        event.is_partial_approval = decision.amount != event.amount
        event.local_amount, event.billing_amount = decision.amount.local, decision.amount.aud
        _apply_event(event, records, decision.funding)
    else:
        event.no_effect_reason = NoEffectReason.CARD_CHECK
        if event.type == EventType.BALANCE_INQUIRY:
            event.available_amount = compute_available_amount(event, records)


@atomic
def process_card_event(
    *, card_ref: str, occurred_at: datetime | None = None, **fields: Any
) -> IssuerEvent:
    """Apply and return the IssuerEvent with `fields`. A repeated `issuer_ref` returns the first."""
    card = _lock_card(card_ref)
    event = IssuerEvent(user_id=card.user_id, card=card, **fields)
    if first_event := IssuerEvent.objects.filter(issuer_ref=event.issuer_ref).first():
        return first_event

    event.merchant_key = build_merchant_key(event.merchant_name)
    event.authorization_ref = _find_voided_ref(event) or event.sent_ref
    records = lock_records(card.user_id, event.authorization_ref)
    event.occurred_at = occurred_at or infer_occurred_at(event.type, records.events)
    previous_balance_aud = records.wallets[HOME_CURRENCY].balance

    if event.type in REQUEST_TYPES:
        _handle_request(event, records)
    else:
        _apply_event(event, records, funding=None)
    if event.type == EventType.DECLINE:
        record_issuer_decline(event)
    event.save()
    # `_lock_card` has loaded the rule, so a user with none costs no statement.
    if hasattr(card.user, "low_balance_rule"):
        flag_low_balance(
            user_id=card.user_id,
            previous_balance=previous_balance_aud,
            lacks_funds=event.decline_reason == DeclineReason.INSUFFICIENT_FUNDS,
        )
    return event
