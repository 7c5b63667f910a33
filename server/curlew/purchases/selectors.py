from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from curlew.core.money import ZERO
from curlew.ledger.models import Wallet
from curlew.purchases.allocation import get_allocation
from curlew.purchases.credit_limits import sum_local_amounts
from curlew.purchases.events import list_effective_events
from curlew.purchases.models import IssuerEvent, Purchase
from curlew.purchases.recoveries import sum_unrecovered_credits
from curlew.purchases.timeline import TimelineStep, build_timeline
from curlew.users.models import User


@dataclass(frozen=True)
class Hold:
    """What a purchase holds in one wallet."""

    purchase: Purchase
    wallet: Wallet
    amount: Decimal


def list_issuer_events(*, user_id: UUID, authorization_ref: str) -> list[IssuerEvent]:
    events = IssuerEvent.objects.filter(user_id=user_id, authorization_ref=authorization_ref)
    return list(events.order_by("occurred_at"))


def list_timeline_steps(*, purchase: Purchase) -> list[TimelineStep]:
    if purchase.is_declined:
        return []
    events = list_issuer_events(
        user_id=purchase.user_id, authorization_ref=purchase.authorization_ref
    )
    return build_timeline(list_effective_events(events))


def compute_dispute_credit(*, purchase: Purchase) -> Decimal:
    """Return the part of `purchase.credited_local_amount` that the merchant has not paid."""
    if not purchase.dispute_state:
        return ZERO
    credits = list(purchase.credits.select_related("transaction").order_by("created_at"))
    return min(sum_local_amounts(sum_unrecovered_credits(credits)), purchase.credited_local_amount)


def list_holds(*, user: User, purchases: QuerySet[Purchase]) -> list[Hold]:
    """Return the open holds among the user's `purchases`, the next to be released first."""
    wallets = {wallet.currency: wallet for wallet in user.wallets.all()}
    held_purchases = purchases.filter(hold_release_at__isnull=False).select_related("transaction")
    return [
        Hold(purchase, wallets[currency], amount)
        for purchase in held_purchases.order_by("hold_release_at", "id")
        for currency, amount in get_allocation(purchase).held_by_currency.items()
    ]


def list_open_holds(*, user: User, wallet_id: UUID | None = None) -> list[Hold]:
    holds = list_holds(user=user, purchases=user.purchases.all())
    if wallet_id is None:
        return holds
    wallet = get_object_or_404(user.wallets, id=wallet_id)
    return [hold for hold in holds if hold.wallet == wallet]
