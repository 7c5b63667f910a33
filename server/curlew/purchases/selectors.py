from decimal import Decimal
from uuid import UUID

from django.db.models import F, QuerySet
from django.shortcuts import get_object_or_404

from curlew.cards.models import Card
from curlew.core.dates import get_start_of_today
from curlew.core.money import ZERO
from curlew.purchases.models import EventType, IssuerEvent, Purchase
from curlew.users.models import User


def list_approved_events(*, purchase: Purchase) -> list[IssuerEvent]:
    return list(
        IssuerEvent.objects.filter(
            user_id=purchase.user_id,
            authorization_ref=purchase.authorization_ref,
            decline_reason="",
        )
    )


def list_open_holds(*, user: User, wallet_id: UUID | None = None) -> QuerySet[Purchase]:
    """Return the user's purchases that hold money, the next to be released first."""
    purchases = user.purchases.filter(hold_release_at__isnull=False)
    if wallet_id is not None:
        wallet = get_object_or_404(user.wallets, id=wallet_id)
        purchases = purchases.filter(transaction__wallet=wallet)
    return purchases.select_related("transaction").order_by("hold_release_at", "id")


def compute_daily_spend_aud(*, card: Card) -> Decimal:
    """Return what counts toward the card's daily limit today.

    That is what today's purchases hold or have captured, plus today's increments of older
    purchases. A reversal frees the limit; a refund does not.
    """
    start_of_today = get_start_of_today()
    purchases = card.purchases.filter(created_at__gte=start_of_today, is_declined=False)
    increments = IssuerEvent.objects.filter(
        card=card, type=EventType.INCREMENT, created_at__gte=start_of_today, decline_reason=""
    ).exclude(authorization_ref__in=purchases.values("authorization_ref"))

    charges_aud = purchases.values_list(F("held_amount_aud") + F("captured_amount_aud"), flat=True)
    increments_aud = increments.values_list("billing_amount", flat=True)
    return sum(charges_aud.union(increments_aud, all=True), ZERO)
