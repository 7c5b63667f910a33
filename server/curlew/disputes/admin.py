from django.contrib import admin

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, format_money
from curlew.core.operator_admin import OperatorAction, OperatorAdmin, build_queue_ordering
from curlew.disputes.models import Dispute, DisputeState
from curlew.disputes.services import reject_dispute, uphold_dispute
from curlew.purchases.messages import describe_purchase

RESOLUTION_HELP_TEXT = "The customer reads this. It is also kept in the history with your name."


def _is_open(dispute: Dispute) -> bool:
    return dispute.state == DisputeState.OPEN


@admin.register(Dispute)
class DisputeAdmin(OperatorAdmin):
    list_display = ["created_at", "user", "get_summary", "reason", "state"]
    list_filter = ["state", "reason"]
    list_select_related = ["user", "purchase__transaction"]
    search_fields = ["user__email"]
    ordering = build_queue_ordering(DisputeState.OPEN)
    fields = [
        "state",
        "user",
        "get_summary",
        "get_unrefunded_amount",
        "purchase",
        "reason",
        "note",
        "created_at",
        "resolution_note",
        "resolved_at",
    ]
    operator_actions = [
        OperatorAction(
            name="uphold",
            label="Uphold and credit",
            perform=lambda dispute, reason: uphold_dispute(dispute=dispute, resolution_note=reason),
            is_available=_is_open,
            reason_help_text=RESOLUTION_HELP_TEXT,
        ),
        OperatorAction(
            name="reject",
            label="Reject",
            perform=lambda dispute, reason: reject_dispute(dispute=dispute, resolution_note=reason),
            is_available=_is_open,
            reason_help_text=RESOLUTION_HELP_TEXT,
        ),
    ]

    @admin.display(description="Payment")
    def get_summary(self, dispute: Dispute) -> str:
        return describe_purchase(dispute.purchase)

    @admin.display(description="Captured and not refunded")
    def get_unrefunded_amount(self, dispute: Dispute) -> str:
        purchase = dispute.purchase
        unrefunded_aud = max(purchase.net_spent_aud - purchase.held_amount_aud, ZERO)
        return format_money(unrefunded_aud, HOME_CURRENCY)
