from django.urls import path

from dev.console import (
    card_event_forms,
    forms,
    load_forms,
    reconciliation_forms,
    token_forms,
    views,
)

ACTION_FORMS = {
    "payments": card_event_forms.PaymentForm,
    "purchase-events": card_event_forms.PurchaseEventForm,
    "chargeback-events": forms.ChargebackEventForm,
    "payout-outcomes": forms.PayoutOutcomeForm,
    "deliveries": forms.DeliveryForm,
    "challenges": forms.ChallengeForm,
    "load-challenges": load_forms.LoadChallengeForm,
    "load-chargebacks": load_forms.LoadChargebackForm,
    "token-requests": token_forms.TokenRequestForm,
    "token-states": token_forms.TokenStateForm,
    "low-balances": load_forms.LowBalanceForm,
    "identity-outcomes": forms.IdentityOutcomeForm,
    "identity-decisions": forms.IdentityDecisionForm,
    "reconciliations": reconciliation_forms.ReconciliationForm,
}

app_name = "console"
urlpatterns = [
    path("", views.show_console, name="page"),
    path("console/polled-fragments", views.show_polled_fragments, name="polled-fragments"),
    *(
        path(f"console/{name}", views.submit_action, {"form_class": form_class}, name=name)
        for name, form_class in ACTION_FORMS.items()
    ),
]
