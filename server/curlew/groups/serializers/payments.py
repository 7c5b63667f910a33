from typing import Any
from uuid import UUID

from rest_framework import serializers

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.pagination import PageSerializer
from curlew.core.serializer_fields import AmountField, MoneyField, validate_wallet_precision
from curlew.core.serializers import CamelCaseSerializer
from curlew.groups.models import GroupPayment
from curlew.groups.serializers.groups import MemberReferenceSerializer
from curlew.sends.serializers import FundedPaymentSerializer


class PaymentFieldsSerializer(CamelCaseSerializer):
    to_member_id = serializers.UUIDField()
    amount_aud = AmountField()

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_wallet_precision("amountAUD", attrs["amount_aud"], HOME_CURRENCY)
        return attrs


class SendGroupPaymentSerializer(PaymentFieldsSerializer, FundedPaymentSerializer):
    """`amountAUD` is at most that of the suggested payment from the caller to `toMemberId`."""


class RecordGroupPaymentSerializer(PaymentFieldsSerializer):
    """`amountAUD` is at most what the sender owes, and at most what the recipient is owed."""

    from_member_id = serializers.UUIDField()


class GroupPaymentSerializer(CamelCaseSerializer):
    # Takes `context={"membership": member}`, the reader's.

    id = serializers.UUIDField()
    from_member = MemberReferenceSerializer()
    to_member = MemberReferenceSerializer()
    amount_aud = MoneyField()
    is_from_wallet = serializers.BooleanField()
    transaction_id = serializers.SerializerMethodField()
    can_reject = serializers.SerializerMethodField()
    rejected_at = serializers.DateTimeField(allow_null=True)
    created_at = serializers.DateTimeField()

    def get_transaction_id(self, payment: GroupPayment) -> UUID | None:
        """Null unless the reader sent the payment from a wallet."""
        return payment.transaction_id if payment.from_member == self.context["membership"] else None

    def get_can_reject(self, payment: GroupPayment) -> bool:
        return payment.is_rejectable_by(self.context["membership"])


class GroupPaymentPageSerializer(PageSerializer):
    results = GroupPaymentSerializer(many=True)
