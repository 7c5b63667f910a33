from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from curlew.core.currencies import ISO_DECIMAL_PLACES
from curlew.core.dates import compute_seconds_until
from curlew.core.serializer_fields import AmountField, MoneyField
from curlew.core.serializers import CamelCaseSerializer, OutputSerializer
from curlew.payment_approvals.models import ApprovalState, DeliveryState, PaymentApproval
from curlew.payment_approvals.selectors import predict_decline_reason
from curlew.purchases.decline_reasons import DeclineReason
from curlew.purchases.serializers import MerchantField
from curlew.users.serializers import StepUpSerializer


class PaymentApprovalSerializer(OutputSerializer):
    """`state` is the user's decision, and `deliveryState` says whether the issuer has it.

    `declineReason` names the card control that would decline a pending payment even if approved.
    """

    state = serializers.ChoiceField(ApprovalState.choices)
    delivery_state = serializers.ChoiceField(DeliveryState.choices, allow_null=True)
    decline_reason = serializers.SerializerMethodField()
    card_id = serializers.UUIDField()
    card_last4 = serializers.CharField(source="card.visible_last4", allow_null=True)
    local_amount = MoneyField("local_currency")
    billing_amount_aud = MoneyField()
    seconds_remaining = serializers.SerializerMethodField()

    class Meta:
        model = PaymentApproval
        fields = [
            "id",
            "state",
            "delivery_state",
            "decline_reason",
            "card_id",
            "card_last4",
            "merchant_name",
            "merchant_display_name",
            "local_amount",
            "local_currency",
            "billing_amount_aud",
            "seconds_remaining",
            "expires_at",
            "created_at",
        ]

    @extend_schema_field(serializers.ChoiceField(DeclineReason.choices, allow_null=True))
    def get_decline_reason(self, approval: PaymentApproval) -> DeclineReason | None:
        return predict_decline_reason(approval)

    def get_seconds_remaining(self, approval: PaymentApproval) -> int:
        """0 once the issuer has the decision, or the approval has expired."""
        return 0 if approval.delivered_at else compute_seconds_until(approval.expires_at)


class ApprovePaymentSerializer(StepUpSerializer):
    pass


class RecordPaymentChallengeSerializer(CamelCaseSerializer):
    challenge_ref = serializers.CharField(max_length=100)
    card_ref = serializers.CharField(max_length=100)
    merchant = MerchantField(source="merchant_name")
    # A merchant that only saves the card sends zero amounts.
    local_amount = AmountField(allow_zero=True)
    local_currency = serializers.ChoiceField(sorted(ISO_DECIMAL_PLACES))
    billing_amount = AmountField(allow_zero=True)

    def validate_merchant(self, merchant_fields: dict[str, str]) -> str:
        return merchant_fields["merchant_name"]
