"""The console's actions. Each form validates a submission and then performs it."""

import uuid

from django import forms
from django.utils import timezone
from django.utils.crypto import get_random_string

from curlew.cards.deliveries import DeliveryStatus
from curlew.cards.models import Card, CardType
from curlew.core.money import format_money
from curlew.disputes.models import Chargeback, ChargebackState
from curlew.gateways.identity_verifier import IdentityOutcome
from curlew.onboarding.models import IdentityCheck
from curlew.onboarding.services import approve_identity_check, reject_identity_check
from curlew.sends.models import BankPayout
from curlew.sends.payouts import sync_payout, sync_returned_payouts
from dev.card_events import CHALLENGES_PATH, DELIVERIES_PATH, DISPUTES_PATH
from dev.card_payments import call_issuer_webhook, compute_billing_amount
from dev.fakes.bank_payouts import set_payout_outcome
from dev.fakes.identity_verifier import set_identity_outcome
from dev.merchants import CONTINENTAL_RAIL

CHALLENGE_MERCHANT = CONTINENTAL_RAIL

IDENTITY_OUTCOME_LABELS = {
    IdentityOutcome.MANUAL_REVIEW: "Manual review",
    IdentityOutcome.REJECT: "Reject",
    IdentityOutcome.APPROVE: "Approve",
}


def build_amount_field() -> forms.DecimalField:
    return forms.DecimalField(min_value=0, max_digits=15, decimal_places=3)


class ActionForm(forms.Form):
    def perform_action(self) -> str:
        """Act on `cleaned_data` and return the message to show, or raise ApiError."""
        raise NotImplementedError


class DeliveryForm(ActionForm):
    card = forms.ModelChoiceField(Card.objects.filter(type=CardType.PHYSICAL))
    status = forms.ChoiceField(choices=DeliveryStatus.choices)

    def perform_action(self) -> str:
        card, status = self.cleaned_data["card"], self.cleaned_data["status"]
        body = {
            "cardRef": card.issuer_ref,
            "status": status,
            "occurredAt": timezone.now().isoformat(),
            "trackingNumber": card.tracking_number or f"CW{get_random_string(9, '0123456789')}AU",
        }
        call_issuer_webhook(DELIVERIES_PATH, body)
        return f"Card ending {card.last4} reported as {status}."


class ChargebackEventForm(ActionForm):
    chargeback = forms.ModelChoiceField(Chargeback.objects.all())
    type = forms.ChoiceField(choices=ChargebackState.choices)
    amount = build_amount_field()

    def perform_action(self) -> str:
        state = ChargebackState(self.cleaned_data["type"])
        body = {
            "id": f"evt_{uuid.uuid4().hex}",
            "disputeRef": self.cleaned_data["chargeback"].issuer_ref,
            "type": state,
            "recoveredAmount": f"{self.cleaned_data['amount']:f}",
        }
        call_issuer_webhook(DISPUTES_PATH, body)
        return f"Dispute reported as {state.label.lower()}."


class PayoutOutcomeForm(ActionForm):
    payout = forms.ModelChoiceField(BankPayout.objects.exclude(acknowledged_at=None))
    is_returned = forms.BooleanField(required=False)
    return_reason = forms.CharField()

    def perform_action(self) -> str:
        payout = self.cleaned_data["payout"]
        reason = self.cleaned_data["return_reason"] if self.cleaned_data["is_returned"] else ""
        set_payout_outcome(str(payout.id), return_reason=reason)
        sync_payout(payout_id=payout.id)
        sync_returned_payouts()
        payout.refresh_from_db()
        return f"Payout of {payout} is {payout.state}."


class ChallengeForm(ActionForm):
    card = forms.ModelChoiceField(Card.objects.exclude(issuer_ref=""))
    amount = build_amount_field()

    def perform_action(self) -> str:
        amount, currency = self.cleaned_data["amount"], CHALLENGE_MERCHANT.currency
        body = {
            "challengeRef": f"challenge_{uuid.uuid4().hex}",
            "cardRef": self.cleaned_data["card"].issuer_ref,
            "merchant": {"name": CHALLENGE_MERCHANT.name},
            "localAmount": f"{amount:f}",
            "localCurrency": currency,
            "billingAmount": str(compute_billing_amount(amount, currency)),
        }
        call_issuer_webhook(CHALLENGES_PATH, body)
        return f"Challenge sent for {format_money(amount, currency)}."


class IdentityOutcomeForm(ActionForm):
    email = forms.EmailField()
    outcome = forms.ChoiceField(choices=list(IDENTITY_OUTCOME_LABELS.items()))

    def perform_action(self) -> str:
        email, outcome = self.cleaned_data["email"], self.cleaned_data["outcome"]
        set_identity_outcome(email, outcome)
        return f"Outcome for {email}: {IDENTITY_OUTCOME_LABELS[outcome].lower()}."


class IdentityDecisionForm(ActionForm):
    check = forms.ModelChoiceField(IdentityCheck.objects.all())
    is_approved = forms.BooleanField(required=False)

    def perform_action(self) -> str:
        check = self.cleaned_data["check"]
        if self.cleaned_data["is_approved"]:
            approve_identity_check(check=check)
            return f"Approved {check.user.email}."
        reject_identity_check(check=check)
        return f"Rejected {check.user.email}."
