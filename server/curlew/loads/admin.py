from decimal import Decimal

from django.contrib import admin
from django.utils.html import format_html_join

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.operator_admin import (
    OperatorAction,
    OperatorAdmin,
    build_queue_ordering,
    format_timestamp,
)
from curlew.gateways.funding_processor import Decline
from curlew.ledger.selectors import get_wallet
from curlew.loads.chargebacks import close_chargeback
from curlew.loads.models import (
    OPEN_LOAD_STATES,
    AbandonReason,
    Load,
    LoadChargeback,
    LoadChargebackState,
    LoadState,
    ProcessorEvent,
)
from curlew.loads.outcomes import resolve_load
from curlew.loads.processor_events import mark_event_reviewed
from curlew.loads.services import record_confirmed_charge


def _record_charge(load: Load, charge_ref: str) -> None:
    record_confirmed_charge(load=load, charge_ref=charge_ref)


def _release_load(load: Load, reason: str) -> None:
    record_confirmed_charge(load=load, charge_ref=load.charge_ref)


def _record_no_charge(load: Load, reason: str) -> None:
    resolve_load(load=load, outcome=Decline(reason=AbandonReason.NOT_CHARGED))


@admin.register(Load)
class LoadAdmin(OperatorAdmin):
    """An operator decides a pending load once its retries have ended, and credits one in review."""

    ordering = build_queue_ordering(*OPEN_LOAD_STATES)
    list_display = ["created_at", "user", "amount", "funding_card", "state", "describe_next_step"]
    list_filter = ["state"]
    list_select_related = ["user", "funding_card"]
    search_fields = ["=user__email", "charge_ref__exact"]
    fields = [
        "user",
        "amount",
        "funding_card",
        "state",
        "describe_next_step",
        "processor_key",
        "charge_ref",
        "decline_reason",
        "transaction",
        "created_at",
    ]
    readonly_fields = ["describe_next_step", "processor_key"]
    operator_actions = [
        OperatorAction(
            name="record-charge",
            label="Record charge and credit wallet",
            perform=_record_charge,
            is_available=lambda load: load.needs_operator or load.is_abandoned,
            reason_help_text="Enter the charge's reference from the processor's records.",
            get_credit_aud=lambda load: load.amount,
        ),
        OperatorAction(
            name="record-no-charge",
            label="Record as not charged",
            perform=_record_no_charge,
            is_available=lambda load: load.needs_operator,
        ),
        OperatorAction(
            name="release",
            label="Credit wallet",
            perform=_release_load,
            is_available=lambda load: load.state == LoadState.IN_REVIEW,
            reason_help_text="If this looks deliberate, suspend the account first.",
            get_credit_aud=lambda load: load.amount,
        ),
    ]

    @admin.display(description="Next step")
    def describe_next_step(self, load: Load) -> str | None:
        if load.needs_operator:
            return "Look up the processor key in the processor's records"
        if load.state == LoadState.IN_REVIEW:
            return "Check the customer's other loads, then credit the wallet"
        if load.has_open_challenge:
            return "Wait for the customer to pass 3-D Secure"
        return "Wait for the retry period to end" if load.state == LoadState.PENDING else None


@admin.register(LoadChargeback)
class LoadChargebackAdmin(OperatorAdmin):
    ordering = build_queue_ordering(LoadChargebackState.OPEN)
    list_display = ["created_at", "user", "charge_ref", "amount", "debited_amount", "state"]
    list_filter = ["state"]
    list_select_related = ["user"]
    search_fields = ["=user__email", "charge_ref__exact"]
    fields = [
        "user",
        "load",
        "charge_ref",
        "amount",
        "debited_amount",
        "written_off_amount",
        "get_unallocated_amount",
        "get_balance",
        "render_events",
        "state",
    ]
    readonly_fields = ["get_unallocated_amount", "get_balance", "render_events"]
    operator_actions = [
        OperatorAction(
            name="close",
            label="Close review",
            perform=lambda chargeback, reason: close_chargeback(chargeback=chargeback),
            is_available=lambda chargeback: chargeback.state == LoadChargebackState.OPEN,
            reason_help_text="Any amount in suspense is written off. The wallet does not change.",
        )
    ]

    @admin.display(description="In suspense (AUD)")
    def get_unallocated_amount(self, chargeback: LoadChargeback) -> Decimal:
        return chargeback.unallocated_amount

    @admin.display(description="Wallet balance (AUD)")
    def get_balance(self, chargeback: LoadChargeback) -> Decimal | None:
        if chargeback.user_id is None:
            return None
        return get_wallet(user_id=chargeback.user_id, currency=HOME_CURRENCY).balance

    @admin.display(description="Processor events")
    def render_events(self, chargeback: LoadChargeback) -> str:
        events = ProcessorEvent.objects.filter(charge_ref=chargeback.charge_ref)
        rows = [
            (format_timestamp(event.occurred_at), event.get_type_display(), abs(event.amount))
            for event in events.order_by("occurred_at")
        ]
        return format_html_join("", "<div>{}: {}, AUD {}</div>", rows)


@admin.register(ProcessorEvent)
class ProcessorEventAdmin(OperatorAdmin):
    ordering = ["-occurred_at"]
    list_display = ["occurred_at", "type", "charge_ref", "amount", "requires_review"]
    list_filter = ["requires_review", "type"]
    search_fields = ["charge_ref__exact", "event_ref__exact"]
    show_full_result_count = False
    operator_actions = [
        OperatorAction(
            name="mark-reviewed",
            label="Mark as reviewed",
            perform=lambda event, reason: mark_event_reviewed(event=event),
            is_available=lambda event: event.requires_review,
            reason_help_text="First record the charge on its load, or refund it at the processor.",
        )
    ]
