from rest_framework import serializers

from curlew.core.serializer_fields import MoneyField
from curlew.core.serializers import CamelCaseSerializer


class FeesSerializer(CamelCaseSerializer):
    """Curlew's own fees. An ATM's operator can add theirs."""

    account_aud = MoneyField()
    load_aud = MoneyField()
    swap_aud = MoneyField()
    send_aud = MoneyField()
    foreign_purchase_aud = MoneyField()
    atm_withdrawal_aud = MoneyField()
    physical_card_aud = MoneyField()
    account_closure_aud = MoneyField()


class AccountLimitsSerializer(CamelCaseSerializer):
    min_load_aud = MoneyField()
    max_load_aud = MoneyField()
    daily_load_cap_aud = MoneyField()
    daily_send_cap_aud = MoneyField()
    daily_swap_cap_aud = MoneyField()
    max_split_participant_count = serializers.IntegerField()
    quote_lifetime_seconds = serializers.IntegerField()


class PricingSerializer(CamelCaseSerializer):
    fees = FeesSerializer()
    limits = AccountLimitsSerializer()
