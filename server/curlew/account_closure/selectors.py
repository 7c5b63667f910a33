from dataclasses import dataclass
from decimal import Decimal

from django.db import models

from curlew.account_closure.outcomes import create_outcome_token
from curlew.cashback.selectors import compute_cashback_totals
from curlew.core.money import ZERO
from curlew.disputes.models import DisputeState
from curlew.groups.models import GroupMember
from curlew.groups.selectors import list_unsettled_memberships
from curlew.ledger.selectors import ValuedWallet, list_valued_wallets
from curlew.loads.selectors import list_pending_loads
from curlew.sends.limits import compute_remaining_cap
from curlew.sends.review_rules import get_review_reason
from curlew.sends.selectors import has_pending_payouts
from curlew.users.errors import AccountSuspendedError, RecentPasswordResetError
from curlew.users.guards import get_reset_restriction_end
from curlew.users.models import KycState, User


class ClosureBlocker(models.TextChoices):
    """A reason that an account cannot close yet. Its label is the message for the user."""

    OPEN_HOLDS = (
        "open_holds",
        "A card payment is still pending. Wait for it to settle or be released.",
    )
    OPEN_DISPUTES = (
        "open_disputes",
        "We're still looking into a problem you reported. Wait for our decision.",
    )
    PENDING_LOADS = "pending_loads", "We're still confirming a load. Try again once it's done."
    PENDING_PAYOUTS = (
        "pending_payouts",
        "A bank transfer is still on its way. Try again once it arrives.",
    )
    NEGATIVE_BALANCE = (
        "negative_balance",
        "Your AUD wallet is below zero. Load or swap money into it first.",
    )
    RECENT_PASSWORD_RESET = RecentPasswordResetError.code, RecentPasswordResetError.message
    ACCOUNT_SUSPENDED = AccountSuspendedError.code, AccountSuspendedError.message


@dataclass(frozen=True)
class ClosurePreview:
    blockers: list[ClosureBlocker]
    wallets: list[ValuedWallet]
    payout_aud: Decimal
    requires_approval: bool
    review_reason: str
    pending_cashback_aud: Decimal
    # Not a blocker, because any member of a group could then prevent the closure.
    group_balances: list[GroupMember]
    outcome_token: str

    @property
    def requires_bank_details(self) -> bool:
        return self.payout_aud > 0 or self.pending_cashback_aud > 0


def _list_blockers(user: User, wallets: list[ValuedWallet]) -> list[ClosureBlocker]:
    conditions = {
        ClosureBlocker.ACCOUNT_SUSPENDED: user.is_suspended,
        ClosureBlocker.OPEN_HOLDS: any(wallet.held_amount > 0 for wallet in wallets),
        ClosureBlocker.OPEN_DISPUTES: user.disputes.filter(state=DisputeState.OPEN).exists(),
        ClosureBlocker.PENDING_LOADS: list_pending_loads(user=user).exists(),
        ClosureBlocker.PENDING_PAYOUTS: has_pending_payouts(user=user),
        ClosureBlocker.NEGATIVE_BALANCE: any(wallet.balance < 0 for wallet in wallets),
        ClosureBlocker.RECENT_PASSWORD_RESET: get_reset_restriction_end(user) is not None,
    }
    return [blocker for blocker, is_blocking in conditions.items() if is_blocking]


def is_approval_required(*, user: User, payout_aud: Decimal, review_reason: str) -> bool:
    cap_aud = compute_remaining_cap(user) if user.kyc_state == KycState.VERIFIED else ZERO
    return payout_aud > cap_aud or bool(review_reason)


def preview_closure(*, user: User) -> ClosurePreview:
    wallets = list_valued_wallets(user=user)
    payout_aud = max(sum((wallet.balance_aud for wallet in wallets), ZERO), ZERO)
    review_reason = get_review_reason(user=user, amount=payout_aud, balance_aud=payout_aud)
    return ClosurePreview(
        blockers=_list_blockers(user, wallets),
        wallets=[wallet for wallet in wallets if wallet.balance or wallet.held_amount],
        payout_aud=payout_aud,
        requires_approval=is_approval_required(
            user=user, payout_aud=payout_aud, review_reason=review_reason
        ),
        review_reason=review_reason,
        pending_cashback_aud=compute_cashback_totals(user=user).pending_aud,
        group_balances=list(list_unsettled_memberships(user=user)),
        outcome_token=create_outcome_token(user=user),
    )
