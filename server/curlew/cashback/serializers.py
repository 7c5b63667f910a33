from rest_framework import serializers

from curlew.cashback.models import CashbackEntry, CashbackState
from curlew.core.pagination import PageQuerySerializer, PageSerializer
from curlew.core.serializer_fields import MoneyField, RateField
from curlew.core.serializers import CamelCaseSerializer, OutputSerializer
from curlew.ledger.models import MerchantCategory


class ListCashbackSerializer(PageQuerySerializer):
    state = serializers.ChoiceField(CashbackState.choices, required=False)


class CashbackEntrySerializer(OutputSerializer):
    txn_id = serializers.UUIDField(source="transaction_id")
    merchant_name = serializers.CharField(source="transaction.merchant_name")
    merchant_display_name = serializers.CharField(source="transaction.merchant_display_name")
    merchant_category = serializers.ChoiceField(
        MerchantCategory.choices, source="transaction.merchant_category"
    )
    amount_aud = MoneyField()

    class Meta:
        model = CashbackEntry
        fields = [
            "id",
            "txn_id",
            "merchant_name",
            "merchant_display_name",
            "merchant_category",
            "amount_aud",
            "state",
            "payable_on",
            "paid_at",
            "created_at",
        ]


class CashbackSummarySerializer(CamelCaseSerializer):
    """The totals are net of refunds."""

    lifetime_aud = MoneyField()
    pending_aud = MoneyField()
    paid_aud = MoneyField()
    this_month_aud = MoneyField()
    rate = RateField(help_text='A fraction of the AUD billing amount, such as "0.02".')
    pending_days = serializers.IntegerField()
    eligible_categories = serializers.ListField(
        child=serializers.ChoiceField(MerchantCategory.choices)
    )


class CashbackPageSerializer(PageSerializer, CashbackSummarySerializer):
    """The totals ignore the page and the `state` filter."""

    results = CashbackEntrySerializer(many=True)
