from operator import attrgetter

from django.contrib import admin
from django.utils import timezone
from django.utils.html import format_html_join

from curlew.core.money import format_money
from curlew.core.operator_admin import OperatorAction, OperatorAdmin, build_queue_ordering
from curlew.purchases.excess_refunds import credit_excess_refund, mark_excess_refund_returned
from curlew.purchases.models import ExcessRefund, ExcessRefundState, Purchase
from curlew.purchases.notifications import describe_purchase
from curlew.purchases.selectors import list_approved_events


@admin.register(Purchase)
class PurchaseAdmin(OperatorAdmin):
    list_display = ["created_at", "user", "get_summary", "transaction__state"]
    list_select_related = ["user", "transaction"]
    search_fields = ["user__email__exact", "authorization_ref__exact"]
    ordering = ["-created_at"]
    show_full_result_count = False
    readonly_fields = ["get_summary", "render_events"]

    @admin.display(description="Purchase")
    def get_summary(self, purchase: Purchase) -> str:
        return describe_purchase(purchase)

    @admin.display(description="Issuer events")
    def render_events(self, purchase: Purchase) -> str:
        events = sorted(list_approved_events(purchase=purchase), key=attrgetter("created_at"))
        rows = [
            (
                f"{timezone.localtime(event.created_at):%Y-%m-%d %H:%M}",
                event.get_type_display(),
                format_money(event.local_amount, event.local_currency),
                event.billing_amount,
            )
            for event in events
        ]
        return format_html_join("", "<div>{}: {} {}, billed as AUD {}</div>", rows)


def _is_open(excess_refund: ExcessRefund) -> bool:
    return excess_refund.state == ExcessRefundState.OPEN


@admin.register(ExcessRefund)
class ExcessRefundAdmin(OperatorAdmin):
    list_display = ["created_at", "purchase__user", "amount_aud", "state"]
    list_filter = ["state"]
    list_select_related = ["purchase__user"]
    ordering = build_queue_ordering(ExcessRefundState.OPEN)
    operator_actions = [
        OperatorAction(
            name="credit",
            label="Credit to the customer",
            perform=lambda record, reason: credit_excess_refund(excess_refund=record),
            is_available=_is_open,
        ),
        OperatorAction(
            name="mark-returned",
            label="Mark as returned to the merchant",
            perform=lambda record, reason: mark_excess_refund_returned(excess_refund=record),
            is_available=_is_open,
        ),
    ]
