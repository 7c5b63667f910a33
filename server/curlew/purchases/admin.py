from collections.abc import Iterable

from django.contrib import admin
from django.utils.html import format_html_join

from curlew.core.money import format_money
from curlew.core.operator_admin import (
    OperatorAction,
    OperatorAdmin,
    build_queue_ordering,
    format_timestamp,
)
from curlew.purchases.messages import describe_purchase
from curlew.purchases.models import (
    ExcessRefund,
    ExcessRefundState,
    IssuerEvent,
    Purchase,
    PurchaseCredit,
)
from curlew.purchases.selectors import list_issuer_events
from curlew.purchases.services import decide_excess_refund


def render_issuer_events(events: Iterable[IssuerEvent]) -> str:
    rows = [
        (
            format_timestamp(event.occurred_at),
            event.get_type_display(),
            format_money(event.local_amount, event.local_currency),
            event.billing_amount,
            event.get_decline_reason_display() or event.get_no_effect_reason_display(),
        )
        for event in events
    ]
    return format_html_join("", "<div>{}: {} {}, billed as AUD {} <em>{}</em></div>", rows)


class IssuerEventsAdmin(OperatorAdmin):
    @admin.display(description="Issuer events")
    def render_events(self, record: Purchase | ExcessRefund) -> str:
        return render_issuer_events(
            list_issuer_events(user_id=record.user_id, authorization_ref=record.authorization_ref)
        )


@admin.register(Purchase)
class PurchaseAdmin(IssuerEventsAdmin):
    list_display = ["created_at", "user", "get_summary", "transaction__state"]
    list_select_related = ["user", "transaction"]
    search_fields = ["user__email__exact", "authorization_ref__exact"]
    ordering = ["-created_at"]
    show_full_result_count = False
    readonly_fields = ["get_summary", "render_events"]

    @admin.display(description="Purchase")
    def get_summary(self, purchase: Purchase) -> str:
        return describe_purchase(purchase)


def _is_open(excess_refund: ExcessRefund) -> bool:
    return excess_refund.state == ExcessRefundState.OPEN


@admin.register(ExcessRefund)
class ExcessRefundAdmin(IssuerEventsAdmin):
    list_display = ["created_at", "user", "amount_aud", "state"]
    list_filter = ["state"]
    list_select_related = ["user"]
    readonly_fields = ["get_merchant_name", "render_events"]
    ordering = build_queue_ordering(ExcessRefundState.OPEN)
    operator_actions = [
        OperatorAction(
            name="credit",
            label="Credit to the customer",
            perform=lambda record, reason: decide_excess_refund(
                excess_refund=record, state=ExcessRefundState.CREDITED
            ),
            is_available=_is_open,
            get_credit_aud=lambda excess_refund: excess_refund.amount_aud,
        ),
        OperatorAction(
            name="mark-returned",
            label="Mark as returned to the merchant",
            perform=lambda record, reason: decide_excess_refund(
                excess_refund=record, state=ExcessRefundState.RETURNED
            ),
            is_available=_is_open,
        ),
    ]

    @admin.display(description="Merchant")
    def get_merchant_name(self, excess_refund: ExcessRefund) -> str | None:
        credits = PurchaseCredit.objects.filter(
            user_id=excess_refund.user_id, authorization_ref=excess_refund.authorization_ref
        )
        return credits.values_list("transaction__merchant_name", flat=True).first()
