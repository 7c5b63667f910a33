from datetime import timedelta
from typing import Any

from django.contrib import admin
from django.utils import timezone
from django.utils.html import format_html_join

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import format_money
from curlew.core.operator_admin import (
    OperatorAction,
    UserRecordAdmin,
    build_queue_ordering,
    format_timestamp,
)
from curlew.sends.models import BankPayout, PayoutState
from curlew.sends.payouts import (
    cancel_payout,
    reject_payout,
    release_payout,
    settle_payout,
    sync_payout,
)
from curlew.sends.review_rules import list_new_card_credits

# The minimum age of a payout before an operator can resolve it.
MANUAL_RESOLUTION_DELAY = timedelta(hours=1)


def _is_in_review(payout: BankPayout) -> bool:
    return payout.state == PayoutState.IN_REVIEW


def _is_pending(payout: BankPayout) -> bool:
    return payout.state == PayoutState.PENDING


def _is_overdue(payout: BankPayout) -> bool:
    pending_since = payout.released_at or payout.created_at
    return _is_pending(payout) and timezone.now() >= pending_since + MANUAL_RESOLUTION_DELAY


class PayoutReviewAdmin(UserRecordAdmin):
    """The admin of a record that pays a user's money to a bank account."""

    @admin.display(description="Money from new cards")
    def render_new_card_credits(self, record: Any) -> str:
        rows = [
            (
                format_timestamp(credit.created_at),
                format_money(credit.amount_aud, HOME_CURRENCY),
                credit.source,
            )
            for credit in list_new_card_credits(user=record.user, as_of=record.created_at)
        ]
        return format_html_join("", "<div>{}: {} from {}</div>", rows) or "None"


@admin.register(BankPayout)
class BankPayoutAdmin(PayoutReviewAdmin):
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
    ordering = build_queue_ordering(PayoutState.IN_REVIEW, PayoutState.PENDING)
    fields = readonly_fields = (
        "state",
        "user",
        "get_legal_name",
        "amount",
        "account_name",
        "bsb",
        "account_number",
        "reference",
        "is_withdrawal",
        "render_new_card_credits",
        "transaction",
        "id",
        "created_at",
        "released_at",
        "acknowledged_at",
        "last_checked_at",
        "settled_at",
        "returned_at",
        "return_reason",
    )
    operator_actions = [
        OperatorAction(
            name="release",
            label="Release to the bank",
            perform=lambda payout, reason: release_payout(payout_id=payout.id),
            is_available=_is_in_review,
            reason_help_text="Say how you confirmed that the card is the customer's own.",
        ),
        OperatorAction(
            name="return",
            label="Return to the wallet",
            perform=lambda payout, reason: reject_payout(payout_id=payout.id),
            is_available=_is_in_review,
            reason_help_text="If you suspect fraud, suspend the account first.",
        ),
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
