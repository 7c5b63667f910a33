from collections.abc import Iterable
from decimal import Decimal
from typing import Any

from django.contrib import admin
from django.core.exceptions import PermissionDenied
from django.http import HttpRequest, HttpResponse
from django.template.response import TemplateResponse
from django.utils.html import format_html, format_html_join

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, format_money
from curlew.core.operator_admin import (
    OperatorAction,
    OperatorAdmin,
    build_list_url,
    build_queue_ordering,
)
from curlew.reconciliation.balance_sheet import compute_balance_sheet
from curlew.reconciliation.models import (
    LedgerBalance,
    MismatchKind,
    MismatchState,
    ReportState,
    SettlementMismatch,
    SettlementReport,
)
from curlew.reconciliation.services import close_mismatch


def _describe_amount(amount: Decimal | None) -> str:
    if amount is None:
        return "No record"
    amount_text = format_money(abs(amount), HOME_CURRENCY)
    if amount == 0:
        return amount_text
    return f"{amount_text} {'to' if amount > 0 else 'from'} Curlew"


def _render_side(amount: Decimal | None, details: Iterable[str]) -> str:
    if amount is None:
        return _describe_amount(amount)
    detail_lines = format_html_join("", "<div>{}</div>", ([detail] for detail in details))
    return format_html("<strong>{}</strong>{}", _describe_amount(amount), detail_lines)


@admin.register(SettlementReport)
class SettlementReportAdmin(OperatorAdmin):
    list_display = [
        "date",
        "partner",
        "state",
        "line_count",
        "describe_net_amount",
        "describe_fee_amount",
    ]
    list_filter = ["partner", "state"]
    ordering = ["-date", "partner"]
    fields = readonly_fields = (
        "partner",
        "date",
        "state",
        "line_count",
        "describe_net_amount",
        "describe_fee_amount",
        "render_mismatch_link",
    )

    @admin.display(description="Net amount", ordering="net_amount")
    def describe_net_amount(self, report: SettlementReport) -> str:
        is_pending = report.state == ReportState.PENDING
        return "Not known yet" if is_pending else _describe_amount(report.net_amount)

    @admin.display(description="Of which fees", ordering="fee_amount")
    def describe_fee_amount(self, report: SettlementReport) -> str:
        is_pending = report.state == ReportState.PENDING
        return "Not known yet" if is_pending else _describe_amount(report.fee_amount)

    @admin.display(description="Mismatches")
    def render_mismatch_link(self, report: SettlementReport) -> str:
        url = build_list_url(SettlementMismatch, report=report.id)
        return format_html('<a href="{}">{}</a>', url, report.mismatches.count())


@admin.register(SettlementMismatch)
class SettlementMismatchAdmin(OperatorAdmin):
    list_display = [
        "report",
        "kind",
        "describe_reported_amount",
        "describe_expected_amount",
        "user",
        "state",
    ]
    list_filter = ["state", "kind", "report__partner"]
    list_select_related = ["report", "user"]
    ordering = build_queue_ordering(MismatchState.OPEN)
    search_fields = ["line__partner_ref__exact", "user__email__iexact"]
    search_help_text = "A line's id or the customer's email."
    fields = readonly_fields = (
        "report",
        "kind",
        "render_reported_side",
        "render_expected_side",
        "describe_difference",
        "user",
        "state",
        "created_at",
    )
    operator_actions = [
        OperatorAction(
            name="close",
            label="Close mismatch",
            perform=lambda mismatch, reason: close_mismatch(mismatch=mismatch),
            is_available=lambda mismatch: mismatch.state == MismatchState.OPEN,
            reason_help_text=(
                "Say what caused it and how it was settled. Closing moves no money: have the "
                "partner resend a lost event, or correct the balance on the customer's page."
            ),
        )
    ]

    @admin.display(description="The partner reports", ordering="reported_amount")
    def describe_reported_amount(self, mismatch: SettlementMismatch) -> str:
        return _describe_amount(mismatch.reported_amount)

    @admin.display(description="Curlew expects", ordering="expected_amount")
    def describe_expected_amount(self, mismatch: SettlementMismatch) -> str:
        return _describe_amount(mismatch.expected_amount)

    @admin.display(description="The partner reports")
    def render_reported_side(self, mismatch: SettlementMismatch) -> str:
        details = ["The report's net amount"]
        if line := mismatch.line:
            details = [f"Line {line.partner_ref} ({line.type})"]
            details += [f"Event {event_id}" for event_id in line.event_ids]
        return _render_side(mismatch.reported_amount, details)

    @admin.display(description="Curlew expects")
    def render_expected_side(self, mismatch: SettlementMismatch) -> str:
        details = ["The sum of the report's readable lines"]
        if mismatch.kind != MismatchKind.NET_AMOUNT:
            events = zip(mismatch.event_descriptions, mismatch.event_ids, strict=True)
            details = [f"{description} ({event_id})" for description, event_id in events]
        return _render_side(mismatch.expected_amount, details)

    @admin.display(description="Difference")
    def describe_difference(self, mismatch: SettlementMismatch) -> str:
        if mismatch.state == MismatchState.MATCHED:
            return "Resolved by a later line or event. The sides above are from before it."
        difference = (mismatch.reported_amount or ZERO) - (mismatch.expected_amount or ZERO)
        comparison = "more" if difference > 0 else "less"
        return (
            f"Curlew has {format_money(abs(difference), HOME_CURRENCY)} {comparison} than expected"
        )


@admin.register(LedgerBalance)
class LedgerBalanceAdmin(OperatorAdmin):
    list_title = "Balances by currency"

    def changelist_view(
        self, request: HttpRequest, extra_context: dict[str, Any] | None = None
    ) -> HttpResponse:
        if not self.has_view_permission(request):
            raise PermissionDenied
        context = {
            **self.admin_site.each_context(request),
            "title": self.list_title,
            "sheet": compute_balance_sheet(),
        }
        return TemplateResponse(request, "admin/balance_sheet.html", context)
