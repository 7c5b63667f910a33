"""The console's actions as the funding processor."""

from decimal import Decimal

from django import forms
from rest_framework.status import is_success

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import ApiError
from curlew.core.money import format_money
from curlew.loads.models import CHARGEBACK_EVENT_TYPES, Load, ProcessorEventType
from dev.console.forms import ActionForm, build_amount_field
from dev.fakes.funding_processor import decide_challenge
from dev.processor_events import build_processor_event, deliver_processor_webhook


def _send_event(event_type: str, load: Load, amount: Decimal) -> str:
    event = build_processor_event(event_type, load.charge_ref, f"{amount:f}")
    response = deliver_processor_webhook(event)
    if not is_success(response.status_code):
        raise ApiError(response.data["message"])
    return f"{ProcessorEventType(event_type).label}: {format_money(amount, HOME_CURRENCY)}."


class LoadChallengeForm(ActionForm):
    load = forms.ModelChoiceField(Load.objects.exclude(next_poll_at=None))
    is_approved = forms.BooleanField(required=False)

    def perform_action(self) -> str:
        load = self.cleaned_data["load"]
        if decide_challenge(load.charge_ref, is_approved=self.cleaned_data["is_approved"]):
            return _send_event(ProcessorEventType.CHARGE_SUCCEEDED, load, load.amount)
        return _send_event(ProcessorEventType.CHARGE_FAILED, load, load.amount)


class LoadChargebackForm(ActionForm):
    load = forms.ModelChoiceField(Load.objects.exclude(charge_ref=""))
    type = forms.ChoiceField(choices=[(value, value.label) for value in CHARGEBACK_EVENT_TYPES])
    amount = build_amount_field()

    def perform_action(self) -> str:
        fields = self.cleaned_data
        return _send_event(fields["type"], fields["load"], fields["amount"])
