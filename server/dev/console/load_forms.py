"""The console's actions as the funding processor."""

from decimal import Decimal

from django import forms
from rest_framework.status import is_success

from curlew.cards.models import Card
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import ApiError
from curlew.core.money import format_money, round_down
from curlew.ledger.selectors import get_wallet
from curlew.loads.models import CHARGEBACK_EVENT_TYPES, Load, ProcessorEventType
from curlew.loads.tasks import process_low_balances
from dev.card_payments import CardPayment
from dev.console.forms import ActionForm, build_amount_field
from dev.fakes.funding_processor import decide_challenge
from dev.merchants import Merchant
from dev.processor_events import build_processor_event, deliver_processor_webhook

AUD_MERCHANT = Merchant("HARBOUR GROCER", "Sydney", "AU", "5411", HOME_CURRENCY)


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


class LowBalanceForm(ActionForm):
    """Pays an amount that leaves the AUD balance below the user's threshold, and runs the rule."""

    card = forms.ModelChoiceField(Card.objects.filter(user__low_balance_rule__isnull=False))

    def perform_action(self) -> str:
        card = self.cleaned_data["card"]
        balance = get_wallet(user_id=card.user_id, currency=HOME_CURRENCY).balance
        amount = max(balance - card.user.low_balance_rule.threshold, Decimal(0)) + 1
        CardPayment(card, AUD_MERCHANT).authorize_and_capture(round_down(amount, HOME_CURRENCY))
        process_low_balances()
        return f"Paid {format_money(amount, HOME_CURRENCY)} at {AUD_MERCHANT.display_name}."
