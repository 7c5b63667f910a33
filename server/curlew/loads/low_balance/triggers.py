"""Marks a user's rule as due, in the transaction of a debit. A worker does everything else."""

from decimal import Decimal
from uuid import UUID

from django.db.models import Exists, OuterRef, Q
from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY
from curlew.ledger.models import Wallet
from curlew.loads.models import LowBalanceRule


def flag_low_balance(
    *,
    user_id: UUID,
    previous_balance: Decimal,
    allows_top_up: bool = True,
    lacks_funds: bool = False,
) -> None:
    """Mark the rule as due if AUD fell from `previous_balance` and is below the threshold.

    With `lacks_funds`, a purchase was declined, and the balance need not have fallen. The caller
    locks the user. This is one statement, because it is on the path of a card authorization.
    """
    low_wallets = Wallet.objects.filter(
        user_id=user_id, currency=HOME_CURRENCY, balance__lt=OuterRef("threshold")
    )
    if not lacks_funds:
        low_wallets = low_wallets.filter(balance__lt=previous_balance)
    LowBalanceRule.objects.filter(Exists(low_wallets), user_id=user_id).update(
        due_at=timezone.now(),
        allows_top_up=allows_top_up,
        has_crossed=Q(has_crossed=True) | Q(threshold__lte=previous_balance),
    )
