from typing import Any

from django import forms

from curlew.core.operator_admin import ReasonForm
from curlew.core.serializers import convert_to_camel_case
from curlew.gateways.bank_payouts import BankDetails
from curlew.sends.serializers import BankDetailsSerializer

BANK_FIELD_NAMES = ["account_name", "bsb", "account_number"]


class ChangeBankAccountForm(ReasonForm):
    """Cleans to `reason` and `bank_details`, by the rules that the API applies."""

    account_name = forms.CharField()
    bsb = forms.CharField(label="BSB")
    account_number = forms.CharField()

    def clean(self) -> dict[str, Any]:
        if self.errors:
            return self.cleaned_data
        serializer = BankDetailsSerializer(
            data={convert_to_camel_case(name): self.cleaned_data[name] for name in BANK_FIELD_NAMES}
        )
        if not serializer.is_valid():
            raise forms.ValidationError(list(serializer.errors.values()))
        bank_details = BankDetails(**serializer.validated_data)
        return {"reason": self.cleaned_data["reason"], "bank_details": bank_details}
