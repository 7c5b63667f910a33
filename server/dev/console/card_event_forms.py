"""The console's actions that send an issuer event."""

from typing import Any

from django import forms
from django.db.models import QuerySet

from curlew.cards.models import Card
from curlew.core.money import format_money
from curlew.purchases.decline_reasons import ISSUER_DECLINE_REASONS
from curlew.purchases.events import REQUEST_TYPES
from curlew.purchases.models import EventType, IssuerEvent, Purchase
from dev.card_payments import CardPayment
from dev.console.forms import ActionForm, build_amount_field
from dev.merchants import SAMPLE_MERCHANTS_BY_NAME

PAY_MODE = "pay"
PARTIAL_CAPTURE = "partial_capture"
REPEAT = "repeat"
PURCHASE_EVENT_CHOICES = [
    *EventType.choices,
    (PARTIAL_CAPTURE, "Partial capture"),
    (REPEAT, "Repeat of last event"),
]


def _describe_response(response: dict[str, Any]) -> str:
    if "approvedAmount" in response:
        return f"approved for {response['approvedAmount']}"
    if "availableAmount" in response:
        return f"{response['availableCurrency']} {response['availableAmount']} available"
    return "accepted"


class CardEventForm(ActionForm):
    """An event's amount and its optional fields."""

    amount = build_amount_field()
    event_id = forms.CharField(required=False)
    occurred_at = forms.DateTimeField(required=False)
    operator_fee = forms.CharField(required=False, empty_value=None)
    allows_partial_approval = forms.BooleanField(required=False)
    token_ref = forms.CharField(required=False)
    request_id = forms.CharField(required=False)
    decline_reason = forms.ChoiceField(
        choices=[(reason, reason.label) for reason in ISSUER_DECLINE_REASONS], required=False
    )

    def send_event(self, payment: CardPayment, event_type: str, **overrides: Any) -> str:
        """Send the submitted fields, replaced by `overrides`, and describe the response."""
        fields = {name: self.cleaned_data[name] for name in CardEventForm.base_fields} | overrides
        outcome = _describe_response(payment.send_event(event_type, **fields))
        return f"{EventType(event_type).label} at {payment.merchant.display_name}: {outcome}."


class PaymentForm(CardEventForm):
    """Pays a merchant, or sends one event of type `mode` with no `authorizationRef`."""

    card = forms.ModelChoiceField(Card.objects.exclude(issuer_ref=""))
    merchant = forms.ChoiceField(choices=[(name, name) for name in SAMPLE_MERCHANTS_BY_NAME])
    mode = forms.ChoiceField(choices=[(PAY_MODE, "Pay"), *EventType.choices])

    def perform_action(self) -> str:
        card, mode, amount = (self.cleaned_data[name] for name in ("card", "mode", "amount"))
        merchant = SAMPLE_MERCHANTS_BY_NAME[self.cleaned_data["merchant"]]
        if mode != PAY_MODE:
            return self.send_event(CardPayment(card, merchant, authorization_ref=""), mode)
        CardPayment(card, merchant).authorize_and_capture(amount)
        return f"Paid {format_money(amount, merchant.currency)} at {merchant.display_name}."


class PurchaseEventForm(CardEventForm):
    """Sends an event with the `authorizationRef` of an existing purchase."""

    purchase = forms.ModelChoiceField(Purchase.objects.filter(is_declined=False))
    event = forms.ChoiceField(choices=PURCHASE_EVENT_CHOICES)

    def perform_action(self) -> str:
        event = self.cleaned_data["event"]
        payment = CardPayment.from_purchase(self.cleaned_data["purchase"])
        if event == REPEAT:
            last_event = self._list_sent_events()[0]
            return self.send_event(
                payment,
                last_event.type,
                amount=last_event.local_amount,
                is_final=last_event.is_final,
                event_id=last_event.issuer_ref,
            )
        if event == PARTIAL_CAPTURE:
            return self.send_event(payment, EventType.CAPTURE, is_final=False)
        if event == EventType.DECLINE and not self.cleaned_data["request_id"]:
            requests = self._list_sent_events().filter(type__in=REQUEST_TYPES)
            request_id = requests.values_list("issuer_ref", flat=True).first()
            return self.send_event(payment, event, request_id=request_id)
        return self.send_event(payment, event)

    def _list_sent_events(self) -> QuerySet[IssuerEvent]:
        """Return the purchase's events, newest first."""
        purchase = self.cleaned_data["purchase"]
        return IssuerEvent.objects.filter(
            user_id=purchase.user_id, authorization_ref=purchase.authorization_ref
        ).order_by("-created_at")
