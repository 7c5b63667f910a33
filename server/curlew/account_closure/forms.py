from django import forms

from curlew.core.form_fields import ApiRuleField
from curlew.core.operator_admin import ReasonForm
from curlew.core.serializer_fields import SingleLineField
from curlew.sends.models import MAX_ACCOUNT_NAME_LENGTH
from curlew.sends.serializer_fields import AccountNumberField, BsbField
from curlew.users.serializers import DocumentNumberField

DIGITS_INPUT = forms.TextInput(attrs={"inputmode": "numeric", "autocomplete": "off"})


class BankAccountForm(forms.Form):
    account_name = ApiRuleField(SingleLineField(max_length=MAX_ACCOUNT_NAME_LENGTH))
    bsb = ApiRuleField(BsbField(), label="BSB", widget=DIGITS_INPUT)
    account_number = ApiRuleField(AccountNumberField(), widget=DIGITS_INPUT)


class ChangeBankAccountForm(BankAccountForm, ReasonForm):
    """An operator's form."""


class SubmitBankAccountForm(BankAccountForm):
    """The form that the user of a closed account opens from an e-mail."""

    document_number = ApiRuleField(
        DocumentNumberField(),
        label="Passport or licence number",
        help_text="The ID you signed up with, so we know it's you.",
        widget=forms.TextInput(attrs={"autocomplete": "off", "autocapitalize": "characters"}),
    )
