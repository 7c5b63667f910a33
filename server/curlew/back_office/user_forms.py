"""The forms of corrections. Each audit note keeps what the correction replaces."""

from typing import Any

from django import forms
from rest_framework import serializers

from curlew.back_office.user_services import EMAIL_TAKEN_MESSAGE
from curlew.core.currencies import WALLET_CURRENCIES
from curlew.core.form_fields import ApiRuleField
from curlew.core.money import format_money, has_wallet_precision
from curlew.core.operator_admin import ReasonForm
from curlew.core.serializer_fields import SingleLineField
from curlew.onboarding.serializers import LegalNameField, validate_dob
from curlew.sends.models import MAX_REFERENCE_LENGTH
from curlew.users.models import AustralianState, DocumentType
from curlew.users.selectors import is_email_taken
from curlew.users.serializers import DocumentNumberField, LowercaseEmailField

LICENCE_FIELD_NAMES = ("licence_state", "licence_card_number")


class CorrectEmailForm(ReasonForm):
    email = ApiRuleField(LowercaseEmailField(), label="New email", widget=forms.EmailInput)

    def clean_email(self) -> str:
        email: str = self.cleaned_data["email"]
        if is_email_taken(email):
            raise forms.ValidationError(EMAIL_TAKEN_MESSAGE)
        return email

    def format_audit_note(self) -> str:
        return f"{super().format_audit_note()} (was {self.record.email})"


class CorrectNameForm(ReasonForm):
    legal_name = ApiRuleField(
        LegalNameField(max_length=120), help_text="A card keeps its name until it is replaced."
    )

    def format_audit_note(self) -> str:
        return f"{super().format_audit_note()} (was {self.record.legal_name})"


class CorrectDobForm(ReasonForm):
    dob = ApiRuleField(
        serializers.DateField(validators=[validate_dob]),
        label="Date of birth",
        widget=forms.DateInput(attrs={"type": "date"}),
    )

    def format_audit_note(self) -> str:
        return f"{super().format_audit_note()} (was {self.record.dob})"


class CorrectDocumentForm(ReasonForm):
    """Its audit note has no number, because a number authorizes a password reset."""

    document_type = forms.ChoiceField(choices=DocumentType)
    document_number = ApiRuleField(DocumentNumberField())
    licence_state = forms.ChoiceField(choices=[("", ""), *AustralianState.choices], required=False)
    licence_card_number = ApiRuleField(DocumentNumberField(), required=False)

    def clean(self) -> dict[str, Any]:
        if self.cleaned_data.get("document_type") != DocumentType.DRIVER_LICENCE:
            return self.cleaned_data | dict.fromkeys(LICENCE_FIELD_NAMES, "")
        for field_name in LICENCE_FIELD_NAMES:
            if self.cleaned_data.get(field_name) == "":
                self.add_error(field_name, "A driver licence needs this.")
        return self.cleaned_data


class CorrectBalanceForm(ReasonForm):
    currency = forms.ChoiceField(choices=[(code, code) for code in WALLET_CURRENCIES])
    amount = forms.DecimalField(
        max_digits=14, decimal_places=2, help_text="A negative amount takes money from the wallet."
    )
    reference = ApiRuleField(
        SingleLineField(max_length=MAX_REFERENCE_LENGTH),
        help_text="The customer reads this in their history.",
    )

    def clean_amount(self) -> Any:
        amount, currency = self.cleaned_data["amount"], self.cleaned_data.get("currency", "")
        if amount == 0 or not has_wallet_precision(amount, currency):
            raise forms.ValidationError("Enter a non-zero amount with this currency's decimals.")
        return amount

    def format_audit_note(self) -> str:
        amount_text = format_money(self.cleaned_data["amount"], self.cleaned_data["currency"])
        return f"{super().format_audit_note()} ({amount_text})"
