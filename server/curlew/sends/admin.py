from datetime import timedelta

from django.contrib import admin
from django.utils import timezone

from curlew.core.operator_admin import OperatorAction, OperatorAdmin, build_queue_ordering
from curlew.sends.models import BankPayout, PayoutState
from curlew.sends.payouts import cancel_payout, settle_payout, sync_payout

# The minimum age of a payout before an operator can resolve it.
MANUAL_RESOLUTION_DELAY = timedelta(hours=1)


def _is_pending(payout: BankPayout) -> bool:
    return payout.state == PayoutState.PENDING


def _is_overdue(payout: BankPayout) -> bool:
    return _is_pending(payout) and timezone.now() >= payout.created_at + MANUAL_RESOLUTION_DELAY


@admin.register(BankPayout)
class BankPayoutAdmin(OperatorAdmin):
    list_display = [
        "transaction",
        "state",
        "user",
        "amount",
        "account_name",
        "created_at",
        "acknowledged_at",
        "last_checked_at",
    ]
    list_filter = ["state", ("acknowledged_at", admin.EmptyFieldListFilter)]
    list_select_related = ["transaction", "user"]
    search_fields = ["=id", "=user__email", "=account_number"]
    ordering = build_queue_ordering(PayoutState.PENDING)
    operator_actions = [
        OperatorAction(
            name="check",
            label="Check with the partner",
            perform=lambda payout, reason: sync_payout(payout_id=payout.id),
            is_available=_is_pending,
        ),
        OperatorAction(
            name="settle",
            label="Record as settled",
            perform=lambda payout, reason: settle_payout(payout_id=payout.id),
            is_available=_is_overdue,
            reason_help_text="Quote the partner's confirmation that it paid this payout.",
        ),
        OperatorAction(
            name="cancel",
            label="Cancel and return to the wallet",
            perform=lambda payout, reason: cancel_payout(payout_id=payout.id),
            is_available=_is_overdue,
            reason_help_text="The wallet is credited only if the partner can stop the payout.",
            get_credit_aud=lambda payout: payout.amount,
        ),
    ]
