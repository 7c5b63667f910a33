"""Every change to a purchase starts here, and runs under its user's lock."""

from uuid import UUID

from django.db.models import Q
from django.db.transaction import atomic
from django.utils import timezone

from curlew.cards.models import Card
from curlew.core.currencies import HOME_CURRENCY, WALLET_CURRENCIES
from curlew.core.money import ZERO
from curlew.ledger.journal import lock_wallets
from curlew.ledger.models import Account, Transaction, Wallet
from curlew.purchases.authorizations import apply_hold_request
from curlew.purchases.captures import apply_capture
from curlew.purchases.errors import UnknownCardError
from curlew.purchases.events import CardEvent, EventContext
from curlew.purchases.holds import apply_release, release_hold
from curlew.purchases.models import HOLD_REQUEST_TYPES, EventType, IssuerEvent, Purchase
from curlew.purchases.records import compute_uncredited_amount
from curlew.purchases.refunds import apply_refund, credit_purchase
from curlew.purchases.selectors import list_approved_events
from curlew.purchases.totals import PurchaseTotals, compute_totals
from curlew.users.guards import lock_user

# What an event's handler reads. Other Card fields are deferred, and reading one runs a query.
CARD_FIELD_NAMES = [
    "state",
    "is_online_enabled",
    "is_in_store_enabled",
    "is_atm_enabled",
    "daily_limit_aud",
    "is_dcc_blocked",
    "dcc_allowed_until",
    "uses_other_wallets",
]


def _lock_card(card_ref: str) -> Card:
    """Lock the card's user and then the card, in one statement."""
    cards = Card.objects.select_related("user").select_for_update(of=("user", "self"), no_key=True)
    try:
        # The user is joined for its lock alone, so its other columns are not read.
        return cards.only(*CARD_FIELD_NAMES, "user__id").get(issuer_ref=card_ref)
    except Card.DoesNotExist as error:
        raise UnknownCardError from error


def _lock_wallets_by_currency(user_id: UUID, currencies: set[str]) -> dict[str, Wallet]:
    """Lock the AUD wallet and those in `currencies`."""
    wallets = lock_wallets(user_ids=[user_id], currencies={HOME_CURRENCY, *currencies})
    return {wallet.currency: wallet for wallet in wallets}


def _lock_purchase(purchase: Purchase) -> Purchase:
    """Take the lock of the purchase's user, and return the current row."""
    lock_user(purchase.user_id)
    return Purchase.objects.select_related("transaction__wallet").get(id=purchase.id)


def _load_totals(purchase: Purchase) -> PurchaseTotals:
    events = list_approved_events(purchase=purchase)
    return compute_totals(events, purchase.transaction.local_currency)


def _build_issuer_event(event: CardEvent, card: Card) -> IssuerEvent:
    return IssuerEvent(
        issuer_ref=event.id,
        user_id=card.user_id,
        card=card,
        authorization_ref=event.authorization_ref,
        type=event.type,
        local_amount=event.local_amount,
        local_currency=event.local_currency,
        billing_amount=event.billing_amount,
        is_final=event.is_final,
    )


def _load_context(event: CardEvent, card: Card, purchase_events: list[IssuerEvent]) -> EventContext:
    purchase = None
    # A purchase's first event finds none, so the commonest request skips this query.
    if len(purchase_events) > 1:
        purchase = (
            card.user.purchases.filter(authorization_ref=event.authorization_ref, is_declined=False)
            .select_related("transaction__wallet")
            .first()
        )

    currencies = {event.local_currency}
    if purchase is not None:
        currencies.add(purchase.transaction.currency)
    if card.uses_other_wallets and event.type in HOLD_REQUEST_TYPES:
        currencies.update(WALLET_CURRENCIES)
    wallets = _lock_wallets_by_currency(card.user_id, currencies)
    return EventContext(event, card, purchase, purchase_events, wallets)


@atomic
def process_card_event(*, event: CardEvent) -> IssuerEvent:
    """Apply `event` and return its record. A repeated `event.id` returns the first record."""
    card = _lock_card(event.card_ref)
    recorded_events = IssuerEvent.objects.filter(
        Q(issuer_ref=event.id) | Q(user_id=card.user_id, authorization_ref=event.authorization_ref)
    )
    for recorded_event in recorded_events:
        if recorded_event.issuer_ref == event.id:
            return recorded_event

    issuer_event = _build_issuer_event(event, card)
    approved_events = [recorded for recorded in recorded_events if recorded.is_approved]
    context = _load_context(event, card, [*approved_events, issuer_event])
    match event.type:
        case EventType.AUTHORIZATION | EventType.INCREMENT:
            issuer_event.decline_reason = apply_hold_request(context) or ""
        case EventType.REVERSAL | EventType.EXPIRY:
            apply_release(context)
        case EventType.CAPTURE:
            apply_capture(context)
        case EventType.REFUND:
            apply_refund(context)
    issuer_event.save()
    return issuer_event


@atomic
def release_expired_hold(*, purchase: Purchase) -> None:
    """Record the expiry that the issuer never sent, if the hold is still overdue."""
    purchase = _lock_purchase(purchase)
    if purchase.hold_release_at is None or purchase.hold_release_at > timezone.now():
        return
    IssuerEvent.objects.create(
        issuer_ref=f"hold-timeout:{purchase.id}",
        user_id=purchase.user_id,
        card_id=purchase.card_id,
        authorization_ref=purchase.authorization_ref,
        type=EventType.EXPIRY,
        local_amount=ZERO,
        local_currency=purchase.transaction.local_currency,
        billing_amount=ZERO,
    )
    release_hold(purchase, _load_totals(purchase))


@atomic
def credit_disputed_purchase(*, purchase: Purchase) -> list[Transaction]:
    """Credit what the merchant has not refunded, and return the new history rows."""
    purchase = _lock_purchase(purchase)
    wallets = _lock_wallets_by_currency(purchase.user_id, {purchase.transaction.currency})
    totals = _load_totals(purchase)
    return credit_purchase(
        purchase,
        totals,
        amount=compute_uncredited_amount(purchase, totals),
        source=Account.DISPUTES,
        aud_wallet=wallets[HOME_CURRENCY],
    )
