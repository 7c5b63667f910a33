from decimal import Decimal
from typing import Any, cast

from django import forms
from django.core.validators import MinValueValidator
from django.utils import timezone

from curlew.core.errors import InvalidFieldError
from curlew.core.money import format_money, serialize_amount
from curlew.core.operator_admin import ReasonForm
from curlew.disputes.amounts import validate_partial_amount
from curlew.disputes.models import Dispute
from curlew.disputes.selectors import compute_fileable_amount, list_attachments
from curlew.support.models import Attachment


class AmountForm(ReasonForm):
    """Asks for a local amount, which starts at its maximum."""

    record: Dispute
    amount = forms.DecimalField(min_value=Decimal("0.001"), max_digits=15, decimal_places=3)

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        currency, field = self.record.local_currency, self.fields["amount"]
        field.label = f"Amount ({currency})"
        field.initial = serialize_amount(self.get_max_amount(), currency)
        field.help_text = f"Up to {field.initial}."

    def get_max_amount(self) -> Decimal:
        return self.record.charged_amount

    def clean_amount(self) -> Decimal:
        amount: Decimal = self.cleaned_data["amount"]
        try:
            validate_partial_amount(amount, self.get_max_amount(), self.record.local_currency)
        except InvalidFieldError as error:
            raise forms.ValidationError(error.message) from error
        return amount

    def format_audit_note(self) -> str:
        amount = format_money(self.cleaned_data["amount"], self.record.local_currency)
        return f"{amount}. {super().format_audit_note()}"


class UpholdForm(AmountForm):
    """Upholding rejects the rest of the claim, so the operator must have seen all of it."""

    reviewed_amount = forms.DecimalField(label="", required=False, widget=forms.HiddenInput)

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.fields["reviewed_amount"].initial = self.get_max_amount()
        self.fields["amount"].help_text += " The rest is rejected, and can't be reported again."

    def clean(self) -> None:
        reviewed_amount = self.cleaned_data.pop("reviewed_amount", None)
        if reviewed_amount is not None and reviewed_amount < self.get_max_amount():
            raise forms.ValidationError("The claim has grown since. Review the dispute again.")


class EvidenceForm(ReasonForm):
    attachments = forms.ModelMultipleChoiceField(
        Attachment.objects.none(),
        label="Evidence to send",
        required=False,
        widget=forms.CheckboxSelectMultiple,
    )

    def __init__(self, *args: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        field = cast(forms.ModelMultipleChoiceField, self.fields["attachments"])
        field.queryset = field.initial = list_attachments(self.record)
        field.help_text = "" if field.initial else "The case has no attachments."


class FilingForm(EvidenceForm, AmountForm):
    def get_max_amount(self) -> Decimal:
        return compute_fileable_amount(self.record)


class PostponementForm(ReasonForm):
    next_update_on = forms.DateField(
        label="Next update by",
        validators=[MinValueValidator(timezone.localdate)],
        widget=forms.DateInput(attrs={"type": "date"}),
    )
