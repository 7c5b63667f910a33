from django.contrib import admin

from curlew.core.operator_admin import OperatorAction, OperatorAdmin, build_queue_ordering
from curlew.gateways.funding_processor import Charge, Decline
from curlew.loads.errors import NOT_CHARGED_REASON
from curlew.loads.models import Load, LoadState
from curlew.loads.services import resolve_load


def _record_charge(load: Load, charge_ref: str) -> None:
    resolve_load(load=load, outcome=Charge(charge_ref=charge_ref))


def _record_no_charge(load: Load, reason: str) -> None:
    resolve_load(load=load, outcome=Decline(reason=NOT_CHARGED_REASON))


@admin.register(Load)
class LoadAdmin(OperatorAdmin):
    """An operator decides a pending load once its retries have ended."""

    ordering = build_queue_ordering(LoadState.PENDING)
    list_display = ["created_at", "user", "amount", "funding_card", "state", "describe_next_step"]
    list_filter = ["state"]
    list_select_related = ["user", "funding_card"]
    search_fields = ["=user__email"]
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
            is_available=lambda load: load.needs_operator,
            reason_help_text="Enter the charge's reference from the processor's records.",
            get_credit_aud=lambda load: load.amount,
        ),
        OperatorAction(
            name="record-no-charge",
            label="Record as not charged",
            perform=_record_no_charge,
            is_available=lambda load: load.needs_operator,
        ),
    ]

    @admin.display(description="Next step")
    def describe_next_step(self, load: Load) -> str | None:
        if load.needs_operator:
            return "Look up the processor key in the processor's records"
        return "Wait for automatic retries" if load.state == LoadState.PENDING else None
