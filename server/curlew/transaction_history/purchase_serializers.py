"""The `purchase` field of a transaction's detail."""

from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from curlew.cashback.rules import NoCashbackReason
from curlew.core.money import serialize_amount
from curlew.core.serializer_fields import MoneyField, RateField, WalletCurrencyField
from curlew.core.serializers import CamelCaseSerializer
from curlew.disputes.amounts import compute_reportable_amount, is_disputable
from curlew.disputes.serializers import DisputeSerializer
from curlew.ledger.models import TransactionState
from curlew.purchases.cashback_reasons import find_no_cashback_reason
from curlew.purchases.decline_reasons import DeclineReason
from curlew.purchases.declines import predict_retry
from curlew.purchases.models import PaymentChannel, Purchase
from curlew.purchases.selectors import compute_dispute_credit, list_timeline_steps
from curlew.purchases.timeline import StepType


class WalletPaymentSerializer(CamelCaseSerializer):
    wallet_id = serializers.UUIDField()
    currency = WalletCurrencyField()
    amount = MoneyField("currency", help_text="Negative, like the transaction's amount.")


class FundingSwapSerializer(CamelCaseSerializer):
    transaction_id = serializers.UUIDField()
    from_currency = WalletCurrencyField(source="transaction.currency")
    to_currency = WalletCurrencyField(source="transaction.local_currency")
    sell_amount = MoneyField("transaction.currency")
    buy_amount = MoneyField("transaction.local_currency", source="transaction.local_amount")
    rate = RateField(source="transaction.rate")


class TimelineStepSerializer(CamelCaseSerializer):
    type = serializers.ChoiceField(StepType.choices)
    occurred_at = serializers.DateTimeField()
    amount = MoneyField("currency", help_text="The size of the change, in the local currency.")


class RetryPredictionSerializer(CamelCaseSerializer):
    blocker = serializers.ChoiceField(
        DeclineReason.choices,
        allow_null=True,
        help_text="Null if the payment would be approved now. The issuer's own reasons remain.",
    )
    shortfall_aud = MoneyField(allow_null=True, help_text="What to load, if funds block it.")
    debt_aud = MoneyField(allow_null=True, help_text="The AUD overdraft, if funds block it.")
    can_use_other_wallets = serializers.BooleanField(
        help_text="Whether turning on `usesOtherWallets` would get it approved."
    )


class PurchaseSerializer(CamelCaseSerializer):
    payment_channel = serializers.ChoiceField(PaymentChannel.choices)
    worth_aud = MoneyField(
        source="charged_amount_aud", help_text="Held plus captured; zero if declined or reversed."
    )
    paid_from = serializers.SerializerMethodField()
    held_amount = MoneyField("transaction.currency")
    fallback_held_amount_aud = MoneyField(help_text="Held in AUD beside a foreign `heldAmount`.")
    hold_release_at = serializers.DateTimeField(allow_null=True)
    captured_amount = MoneyField("transaction.local_currency", source="captured_local_amount")
    operator_fee = MoneyField("transaction.local_currency", help_text="Included in the price.")
    is_partially_approved = serializers.BooleanField(
        help_text="Whether a request was approved for less than its amount."
    )
    timeline = serializers.SerializerMethodField()
    refunded_amount = MoneyField(
        "transaction.local_currency",
        source="credited_local_amount",
        help_text="Refunds and dispute credits, in the local currency.",
    )
    decline_shortfall_aud = MoneyField(
        allow_null=True, help_text="What to load after a decline for insufficient funds."
    )
    retry = serializers.SerializerMethodField()
    funding_swaps = serializers.SerializerMethodField()
    dispute = serializers.SerializerMethodField()
    dispute_credit_amount = serializers.SerializerMethodField()
    can_dispute = serializers.SerializerMethodField()
    reportable_amount = serializers.SerializerMethodField()
    no_cashback_reason = serializers.SerializerMethodField()

    @extend_schema_field(WalletPaymentSerializer(many=True))
    def get_paid_from(self, purchase: Purchase) -> Any:
        transaction = purchase.transaction
        if transaction.state in (TransactionState.DECLINED, TransactionState.REVERSED):
            return []
        fallbacks = transaction.children.exclude(state=TransactionState.REVERSED)
        payments = [transaction, *fallbacks.order_by("created_at")]
        return WalletPaymentSerializer(payments, many=True).data

    @extend_schema_field(TimelineStepSerializer(many=True))
    def get_timeline(self, purchase: Purchase) -> Any:
        return TimelineStepSerializer(list_timeline_steps(purchase=purchase), many=True).data

    @extend_schema_field(RetryPredictionSerializer(allow_null=True))
    def get_retry(self, purchase: Purchase) -> Any:
        if not purchase.is_declined:
            return None
        return RetryPredictionSerializer(predict_retry(purchase=purchase)).data

    @extend_schema_field(FundingSwapSerializer(many=True))
    def get_funding_swaps(self, purchase: Purchase) -> Any:
        swaps = purchase.funding_swaps.select_related("transaction").order_by("created_at")
        return FundingSwapSerializer(swaps, many=True).data

    @extend_schema_field(DisputeSerializer(allow_null=True))
    def get_dispute(self, purchase: Purchase) -> Any:
        if not purchase.dispute_state:
            return None
        return DisputeSerializer(purchase.disputes.select_related("case").latest()).data

    def get_dispute_credit_amount(self, purchase: Purchase) -> str:
        """The part of `refundedAmount` that Curlew paid, not the merchant."""
        amount = compute_dispute_credit(purchase=purchase)
        return serialize_amount(amount, purchase.transaction.local_currency)

    @extend_schema_field(serializers.ChoiceField(NoCashbackReason.choices, allow_null=True))
    def get_no_cashback_reason(self, purchase: Purchase) -> str | None:
        return find_no_cashback_reason(purchase)

    def get_can_dispute(self, purchase: Purchase) -> bool:
        return is_disputable(purchase)

    def get_reportable_amount(self, purchase: Purchase) -> str:
        """The largest amount of a new dispute, in the local currency."""
        amount = compute_reportable_amount(purchase)
        return serialize_amount(amount, purchase.transaction.local_currency)
