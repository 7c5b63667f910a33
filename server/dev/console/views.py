from typing import Any

from django.contrib import messages
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.urls import reverse
from django.views.decorators.http import require_GET, require_POST

from curlew.cards.models import PhoneWallet, TokenDeviceType
from curlew.core.errors import ApiError
from curlew.purchases.decline_reasons import ISSUER_DECLINE_REASONS
from curlew.purchases.models import EventType
from curlew.reconciliation.models import Partner
from dev.console.card_event_forms import PURCHASE_EVENT_CHOICES
from dev.console.forms import CHALLENGE_MERCHANT, IDENTITY_OUTCOME_LABELS, ActionForm
from dev.console.reconciliation_forms import PLANTED_KIND_CHOICES
from dev.console.sample_values import SAMPLE_VALUES
from dev.console.selectors import (
    get_cardholder_context,
    list_cardholders,
    list_inbox_items,
    list_unapproved_identity_checks,
)
from dev.merchants import SAMPLE_PURCHASES
from dev.seeds.operator import generate_operator_code

SUGGESTED_EMAIL_COUNT = 50


def _get_polled_context() -> dict[str, Any]:
    return {"inbox_items": list_inbox_items(), "operator_code": generate_operator_code()}


@require_GET
def show_console(request: HttpRequest) -> HttpResponse:
    cardholders = list_cardholders()
    context = {
        **SAMPLE_VALUES,
        **_get_polled_context(),
        "suggested_emails": cardholders.values_list("email", flat=True)[:SUGGESTED_EMAIL_COUNT],
        "sample_purchases": SAMPLE_PURCHASES,
        "event_types": EventType.choices,
        "purchase_events": PURCHASE_EVENT_CHOICES,
        "issuer_decline_reasons": ISSUER_DECLINE_REASONS,
        "challenge_merchant": CHALLENGE_MERCHANT,
        "phone_wallets": PhoneWallet.choices,
        "device_types": TokenDeviceType.choices,
        "identity_outcomes": IDENTITY_OUTCOME_LABELS.items(),
        "identity_checks": list_unapproved_identity_checks(),
        "partners": Partner.choices,
        "planted_kinds": PLANTED_KIND_CHOICES,
    }
    if email := request.GET.get("email"):
        cardholders = cardholders.filter(email=email.lower())
    if cardholder := cardholders.first():
        context |= get_cardholder_context(user=cardholder, card_id=request.GET.get("card"))
    return render(request, "console/page.html", context)


@require_GET
def show_polled_fragments(request: HttpRequest) -> HttpResponse:
    return render(request, "console/polled_fragments.html", _get_polled_context())


@require_POST
def submit_action(request: HttpRequest, form_class: type[ActionForm]) -> HttpResponse:
    """Perform the form's action, then return to the console with the same query string."""
    form = form_class(request.POST)
    if form.is_valid():
        try:
            messages.success(request, form.perform_action())
        except ApiError as error:
            messages.error(request, error.message)
    else:
        field_name, field_errors = next(iter(form.errors.items()))
        messages.error(request, f"{form[field_name].label}: {field_errors[0]}")
    return redirect(reverse("console:page", query=request.GET))
