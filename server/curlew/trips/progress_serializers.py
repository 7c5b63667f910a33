"""The responses of a trip's phases: its checklist, its pace and its wrap-up."""

from rest_framework import serializers

from curlew.core.serializer_fields import MoneyField, WalletCurrencyField
from curlew.core.serializers import CamelCaseSerializer
from curlew.ledger.serializers import WalletSerializer
from curlew.purchases.serializers import HoldSerializer
from curlew.rates.serializers import RateFreshnessSerializer
from curlew.trips.checklist import CardReadiness


class PhysicalCardCheckSerializer(CamelCaseSerializer):
    readiness = serializers.ChoiceField(CardReadiness.choices)
    card_id = serializers.UUIDField(allow_null=True)
    expected_on = serializers.DateField(
        allow_null=True, help_text="With no card, that of an order to an Australian address today."
    )


class WalletCheckSerializer(CamelCaseSerializer):
    currency = WalletCurrencyField()
    balance = MoneyField("currency")


class AutoTopUpCheckSerializer(CamelCaseSerializer):
    threshold = MoneyField()
    amount = MoneyField(source="consent.amount")
    is_paused = serializers.BooleanField()


class TripChecklistSerializer(CamelCaseSerializer):
    has_emergency_code = serializers.BooleanField(help_text="False once the code is used.")
    physical_card = PhysicalCardCheckSerializer()
    has_phone_wallet = serializers.BooleanField()
    wallets = WalletCheckSerializer(
        many=True, help_text="The wallets that pay at the destinations, in the order of travel."
    )
    currencies_without_wallet = serializers.ListField(
        child=serializers.CharField(), help_text="The AUD wallet pays in these."
    )
    auto_top_up = AutoTopUpCheckSerializer(allow_null=True)


class ConvertedAmountSerializer(CamelCaseSerializer):
    """An amount in AUD, and in the currency of the country that the user is in."""

    amount_aud = MoneyField()
    local_amount = MoneyField("local_currency")
    local_currency = serializers.CharField()
    rate_freshness = RateFreshnessSerializer(allow_null=True)


class TodayBudgetSerializer(CamelCaseSerializer):
    allowance_aud = MoneyField(help_text="Today's part of the budget.")
    used_aud = MoneyField(help_text="Today's spending, less stays and withdrawals.")
    remaining = ConvertedAmountSerializer(
        help_text="Negative if overspent, and never above `availableAUD` and a day's top-ups."
    )
    later_allowance_aud = MoneyField(
        allow_null=True, help_text="For each later day, if nothing more is spent today."
    )
    is_affordable = serializers.BooleanField(
        help_text="Whether `availableAUD` and auto top-up cover the rest of the budget."
    )


class TripPaceSerializer(CamelCaseSerializer):
    seconds_until_day_ends = serializers.IntegerField(
        help_text="After this time, these figures and the trip's `dayNumber` are outdated."
    )
    spent_today = ConvertedAmountSerializer()
    today_budget = TodayBudgetSerializer(allow_null=True, help_text="Null with no budget.")
    daily_average_aud = MoneyField(help_text="Omits bookings and deposits.")
    available_aud = MoneyField(help_text="The total balance, plus `cashAUD`.")
    cash_aud = MoneyField(help_text="Cash that the user has counted, or adds cash expenses for.")
    affordable_daily_aud = MoneyField(
        help_text="`availableAUD` for each remaining day, plus a day's top-ups."
    )
    runs_out_on = serializers.DateField(
        allow_null=True,
        help_text="Null if `availableAUD` and auto top-up last the trip at `dailyAverageAUD`.",
    )


class UnsettledSplitSerializer(CamelCaseSerializer):
    split_id = serializers.UUIDField()
    title = serializers.CharField()
    currency = WalletCurrencyField()
    amount = MoneyField("currency")
    names = serializers.ListField(
        child=serializers.CharField(), help_text="Who owes `amount`, or whom it is owed to."
    )


class UnsettledGroupSerializer(CamelCaseSerializer):
    group_id = serializers.UUIDField(source="member.group_id")
    group_name = serializers.CharField(source="member.group.name")
    balance_aud = MoneyField(
        source="member.balance_aud", help_text="Positive if the reader is owed money."
    )
    names = serializers.ListField(
        child=serializers.CharField(), help_text="Who should pay the reader, or be paid by them."
    )


class TripWrapUpSerializer(CamelCaseSerializer):
    open_holds = HoldSerializer(many=True)
    splits_to_collect = UnsettledSplitSerializer(many=True)
    splits_to_pay = UnsettledSplitSerializer(many=True)
    group_balances = UnsettledGroupSerializer(many=True)
    leftover_wallets = WalletSerializer(many=True)
    leftover_aud = MoneyField()
