from typing import Any

from rest_framework import serializers

from curlew.core.errors import InvalidFieldError
from curlew.core.serializer_fields import (
    AmountField,
    MobileField,
    MoneyField,
    OptionalTextField,
    SingleLineField,
    WalletCurrencyField,
    validate_wallet_precision,
)
from curlew.core.serializers import CamelCaseSerializer, require_fields
from curlew.ledger.models import TransactionState
from curlew.sends.models import MAX_ACCOUNT_NAME_LENGTH, MAX_REFERENCE_LENGTH, Payee, PayeeKind
from curlew.sends.serializer_fields import AccountNumberField, BsbField
from curlew.swaps.serializers import SwapSerializer
from curlew.users.serializers import StepUpSerializer

# The fields that each kind of payee requires, with the message for a missing one.
REQUIRED_PAYEE_FIELDS = {
    PayeeKind.APP_USER: {"mobile": "Enter their mobile number."},
    PayeeKind.BANK: {
        "name": "Enter the name on the account.",
        "bsb": "Enter the BSB.",
        "account_number": "Enter the account number.",
    },
}


class BankDetailsSerializer(CamelCaseSerializer):
    """An Australian bank account. Spaces and hyphens in a request's numbers are ignored."""

    account_name = SingleLineField(max_length=MAX_ACCOUNT_NAME_LENGTH)
    bsb = BsbField()
    account_number = AccountNumberField()


class LookUpRecipientSerializer(CamelCaseSerializer):
    mobile = MobileField()


class CreatePayeeSerializer(CamelCaseSerializer):
    """An `app_user` takes `mobile`. A `bank` payee takes `name`, `bsb` and `accountNumber`."""

    kind = serializers.ChoiceField(PayeeKind.choices)
    mobile = MobileField(required=False)
    name = SingleLineField(required=False, max_length=MAX_ACCOUNT_NAME_LENGTH)
    bsb = BsbField(required=False)
    account_number = AccountNumberField(required=False)
    allows_rename = serializers.BooleanField(
        required=False,
        help_text="Without it, a bank account that is saved under another name gets a 409.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        require_fields(attrs, REQUIRED_PAYEE_FIELDS[attrs["kind"]])
        return attrs


class PayeeSerializer(CamelCaseSerializer):
    """`isNew` is true until the first payment, which takes step-up proof."""

    id = serializers.UUIDField()
    kind = serializers.ChoiceField(PayeeKind.choices)
    name = serializers.CharField(source="account_name")
    mobile = serializers.SerializerMethodField()
    bsb = OptionalTextField()
    account_number = OptionalTextField()
    is_saved = serializers.BooleanField()
    is_own_account = serializers.BooleanField(help_text="Whether withdrawals go to it.")
    is_new = serializers.BooleanField()
    is_closed = serializers.BooleanField(help_text="Whether their Curlew account has closed.")
    last_paid_at = serializers.DateTimeField(allow_null=True)

    def get_mobile(self, payee: Payee) -> str | None:
        """The number that the user found this account by, while the account still owns it."""
        recipient = payee.recipient
        if recipient is None or not recipient.is_mobile_confirmed:
            return None
        return payee.mobile if payee.mobile == recipient.mobile else None


class SetOwnAccountSerializer(CamelCaseSerializer):
    """An Australian bank account, which is paid in the user's legal name."""

    bsb = BsbField()
    account_number = AccountNumberField()


class OwnAccountSerializer(CamelCaseSerializer):
    payee = PayeeSerializer(allow_null=True, help_text="Null until the user has set one.")


class SendLimitsSerializer(CamelCaseSerializer):
    daily_cap_aud = MoneyField()
    remaining_today_aud = MoneyField()
    resets_at = serializers.DateTimeField()
    is_aud_negative = serializers.BooleanField()
    shortfall_aud = MoneyField()
    review_threshold_aud = MoneyField(
        allow_null=True, help_text="A larger bank payout waits for an operator. Null if none does."
    )
    review_reason = serializers.CharField()
    max_reference_length = serializers.IntegerField()
    max_bank_reference_length = serializers.IntegerField()
    bank_reference_characters = serializers.CharField()


class FundedPaymentSerializer(StepUpSerializer):
    quote_id = serializers.UUIDField(
        required=False,
        help_text="To pay from another wallet: a quote whose `buyAmount` is what the wallet in "
        "the payment's currency lacks, or the whole payment.",
    )


class CreateSendSerializer(FundedPaymentSerializer):
    """Takes exactly one of `mobile` and `payeeId`."""

    mobile = MobileField(required=False)
    payee_id = serializers.UUIDField(required=False)
    currency = WalletCurrencyField()
    amount = AmountField()
    reference = SingleLineField(required=False, allow_blank=True, max_length=MAX_REFERENCE_LENGTH)

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if ("mobile" in attrs) == ("payee_id" in attrs):
            raise InvalidFieldError("mobile", "Choose one person or bank account to pay.")
        validate_wallet_precision("amount", attrs["amount"], attrs["currency"])
        return attrs


class PaymentSerializer(CamelCaseSerializer):
    """A receipt. `state` is `pending` for a bank payee, and `settled` otherwise."""

    transaction_id = serializers.UUIDField(source="debit.id")
    receipt_number = serializers.CharField(source="debit.receipt_number")
    state = serializers.ChoiceField(
        [TransactionState.PENDING.value, TransactionState.SETTLED.value], source="debit.state"
    )
    payee = PayeeSerializer()
    currency = WalletCurrencyField(source="debit.currency")
    amount = MoneyField("debit.currency")
    fee = MoneyField("debit.currency")
    new_balance = MoneyField("debit.currency")
    swap = SwapSerializer(allow_null=True)
    reference = serializers.CharField(source="debit.reference")
    review_reason = OptionalTextField()
    created_at = serializers.DateTimeField(source="debit.created_at")
