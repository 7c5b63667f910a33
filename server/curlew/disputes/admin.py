from datetime import date, datetime, timedelta
from decimal import Decimal

from django.contrib import admin
from django.db.models import Exists, OuterRef, Q, QuerySet
from django.http import HttpRequest
from django.urls import reverse
from django.utils import timezone
from django.utils.html import format_html_join

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import format_money
from curlew.core.operator_admin import UserRecordAdmin, build_queue_ordering
from curlew.disputes.models import Chargeback, ChargebackState, Dispute, DisputeState
from curlew.disputes.operator_actions import DISPUTE_ACTIONS
from curlew.disputes.selectors import (
    FILING_PERIOD,
    list_attachments,
    list_purchase_events,
    list_related_refunds,
    list_unfiled_captures,
)
from curlew.purchases.admin import render_issuer_events
from curlew.purchases.selectors import compute_dispute_credit

UPDATE_LEAD_TIME = timedelta(days=2)


def _format_date(instant: datetime) -> str:
    return f"{timezone.localtime(instant):%Y-%m-%d}"


def _describe_chargeback(chargeback: Chargeback) -> str:
    parts = [
        f"{format_money(chargeback.amount_aud, HOME_CURRENCY)} "
        f"of the capture on {_format_date(chargeback.capture.occurred_at)}",
        chargeback.issuer_ref or "no reference yet",
    ]
    if recovered_aud := chargeback.recovered_amount_aud:
        parts.append(f"{format_money(recovered_aud, HOME_CURRENCY)} recovered")
    return ", ".join(parts)


@admin.register(Dispute)
class DisputeAdmin(UserRecordAdmin):
    list_display = [
        "__str__",
        "user",
        "format_reported_amount",
        "reason",
        "state",
        "get_next_update_date",
    ]
    list_filter = ["state", "reason"]
    list_select_related = ["user", "case", "purchase__transaction"]
    search_fields = ["user__email", "case__number__exact"]
    ordering = build_queue_ordering(DisputeState.OPEN)
    fields = readonly_fields = (
        "state",
        "user",
        "get_legal_name",
        "describe_merchant",
        "reason",
        "note",
        "render_attachments",
        "render_amounts",
        "render_related_refunds",
        "render_events",
        "render_chargebacks",
        "get_filing_deadline",
        "case",
        "get_next_update_date",
        "created_at",
        "resolution_note",
        "resolved_at",
    )
    operator_actions = DISPUTE_ACTIONS

    def get_queryset(self, request: HttpRequest) -> QuerySet[Dispute]:
        chargebacks = Chargeback.objects.filter(
            dispute=OuterRef("id"), state=ChargebackState.EVIDENCE_REQUIRED
        )
        due_date = timezone.localdate() + UPDATE_LEAD_TIME
        disputes: QuerySet[Dispute] = super().get_queryset(request)
        return disputes.alias(
            requires_evidence=Exists(chargebacks),
            is_update_due=Q(state=DisputeState.OPEN, case__next_update_on__lte=due_date),
        )

    @admin.display(description="Reported")
    def format_reported_amount(self, dispute: Dispute) -> str:
        return format_money(dispute.amount, dispute.currency)

    @admin.display(description="Next update by", ordering="case__next_update_on")
    def get_next_update_date(self, dispute: Dispute) -> date | None:
        return dispute.case.next_update_on

    @admin.display(description="Merchant")
    def describe_merchant(self, dispute: Dispute) -> str:
        row = dispute.purchase.transaction
        name = ", ".join(filter(None, [row.merchant_name, row.merchant_city, row.merchant_country]))
        return f"{name} ({dispute.purchase.get_payment_channel_display()})"

    @admin.display(description="Evidence")
    def render_attachments(self, dispute: Dispute) -> str:
        rows = [
            (reverse("admin:support_attachment", args=[attachment.id]), attachment)
            for attachment in list_attachments(dispute)
        ]
        return format_html_join("", '<div><a href="{}">{}</a></div>', rows) or "None"

    @admin.display(description="Amounts")
    def render_amounts(self, dispute: Dispute) -> str:
        purchase = dispute.purchase
        dispute_credit = compute_dispute_credit(purchase=purchase)
        amounts: dict[str, Decimal] = {
            "Captured": purchase.captured_local_amount,
            "On hold": purchase.charged_amount.local - purchase.captured_local_amount,
            "Refunded by the merchant": purchase.credited_local_amount - dispute_credit,
            "Credited by Curlew": dispute_credit,
        }
        if dispute.is_open:
            amounts["Can be upheld now"] = dispute.charged_amount
        rows = [("Reported", self.format_reported_amount(dispute))]
        rows += [(name, format_money(amounts[name], dispute.local_currency)) for name in amounts]
        return format_html_join("", "<div>{}: <strong>{}</strong></div>", rows)

    @admin.display(description="Refunds from this merchant")
    def render_related_refunds(self, dispute: Dispute) -> str:
        return render_issuer_events(list_related_refunds(dispute)) or "None since this purchase"

    @admin.display(description="Events of this purchase")
    def render_events(self, dispute: Dispute) -> str:
        return render_issuer_events(list_purchase_events(dispute))

    @admin.display(description="With the issuer")
    def render_chargebacks(self, dispute: Dispute) -> str:
        chargebacks = dispute.chargebacks.select_related("capture").order_by("created_at")
        rows = [(item.get_state_display(), _describe_chargeback(item)) for item in chargebacks]
        return format_html_join("", "<div><strong>{}</strong>: {}</div>", rows) or "Not filed"

    @admin.display(description="File by")
    def get_filing_deadline(self, dispute: Dispute) -> str:
        captures = list_unfiled_captures(dispute)
        deadlines = [event.occurred_at + FILING_PERIOD for event in captures if captures[event]]
        return _format_date(min(deadlines)) if deadlines else "No capture can be filed"
