from typing import Any

from rest_framework import serializers

from curlew.core.currencies import HOME_CURRENCY, WALLET_CURRENCIES
from curlew.core.errors import InvalidFieldError
from curlew.core.serializer_fields import (
    AmountField,
    MoneyField,
    OptionalTextField,
    RateField,
    WalletCurrencyField,
    validate_wallet_precision,
)
from curlew.core.serializers import CamelCaseSerializer
from curlew.sends.serializers import BankDetailsSerializer
from curlew.sends.withdrawal_quotes import RemainderReason
from curlew.swaps.serializers import SwapSerializer
from curlew.users.serializers import StepUpSerializer


class CreateWithdrawalQuoteSerializer(CamelCaseSerializer):
    currencies = serializers.ListField(
        child=WalletCurrencyField(), min_length=1, max_length=len(WALLET_CURRENCIES)
    )
    aud_amount = AmountField(
        required=False, help_text="What to take from the AUD wallet, instead of its balance."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if "aud_amount" in attrs:
            if HOME_CURRENCY not in attrs["currencies"]:
                raise InvalidFieldError("audAmount", "Choose your AUD wallet to withdraw from it.")
            validate_wallet_precision("audAmount", attrs["aud_amount"], HOME_CURRENCY)
        return attrs


class WithdrawalLineSerializer(CamelCaseSerializer):
    currency = WalletCurrencyField(source="wallet.currency")
    amount = MoneyField("wallet.currency", help_text="What leaves the wallet. It can be zero.")
    amount_aud = MoneyField()
    rate = RateField(source="terms.rate", allow_null=True, help_text="Null if nothing is swapped.")
    remainder = MoneyField("wallet.currency", help_text="What was chosen, and cannot go today.")
    remainder_reason = serializers.ChoiceField(RemainderReason.choices, allow_null=True)
    held_amount = MoneyField("wallet.currency", source="wallet.held_amount")


class WithdrawalQuoteSerializer(CamelCaseSerializer):
    amount = MoneyField(help_text="The payout in AUD. Zero if nothing can go today.")
    lines = WithdrawalLineSerializer(many=True)
    debt_aud = MoneyField(help_text="The negative AUD balance, which the lines repay first.")
    quote_ids = serializers.ListField(child=serializers.UUIDField())
    lifetime_seconds = serializers.IntegerField(allow_null=True, help_text="Null with no swap.")
    review_reason = OptionalTextField()
    arrives_on = serializers.DateField(allow_null=True, help_text="Null if it needs a review.")
    daily_cap_aud = MoneyField()
    cap_resets_at = serializers.DateTimeField()


class CreateWithdrawalSerializer(StepUpSerializer):
    """`amount` and `quoteIds` are those of a withdrawal quote."""

    payee_id = serializers.UUIDField(help_text="The own bank account that the user reviewed.")
    amount = AmountField()
    quote_ids = serializers.ListField(
        child=serializers.UUIDField(), max_length=len(WALLET_CURRENCIES)
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_wallet_precision("amount", attrs["amount"], HOME_CURRENCY)
        return attrs


class WithdrawalSerializer(CamelCaseSerializer):
    transaction_id = serializers.UUIDField(source="payout.transaction_id")
    receipt_number = serializers.CharField(source="payout.transaction.receipt_number")
    amount = MoneyField(source="payout.amount")
    bank_details = BankDetailsSerializer(source="payout.bank_details")
    swaps = SwapSerializer(many=True)
    review_reason = OptionalTextField(source="payout.review_reason")
    arrives_on = serializers.DateField(source="payout.arrives_on", allow_null=True)
    created_at = serializers.DateTimeField(source="payout.transaction.created_at")
