from datetime import date, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import InvalidFieldError
from curlew.core.pagination import PageSerializer
from curlew.core.serializer_fields import (
    AmountField,
    MoneyField,
    SingleLineField,
    WalletCurrencyField,
    validate_wallet_precision,
)
from curlew.core.serializers import CamelCaseSerializer
from curlew.groups.serializers.groups import GroupBalanceSerializer
from curlew.ledger.serializers import WalletSerializer
from curlew.purchases.serializers import HoldSerializer
from curlew.rates.currency_locales import COUNTRY_NAMES
from curlew.rates.serializers import RateFreshnessSerializer
from curlew.trips.destinations import TIME_ZONE_NAMES
from curlew.trips.models import MAX_NAME_LENGTH, TripState
from curlew.trips.spending import SPENDING_CATEGORIES

MAX_COUNTRY_COUNT = 30
MAX_DAY_COUNT = 366
MAX_YEARS_FROM_TODAY = 7


class SaveTripSerializer(CamelCaseSerializer):
    """The whole trip. An update resets each optional field that it omits."""

    countries = serializers.ListField(
        child=serializers.CharField(),
        min_length=1,
        max_length=MAX_COUNTRY_COUNT,
        help_text="ISO 3166 codes, in the order of travel.",
        error_messages={
            "min_length": "Choose at least one country.",
            "max_length": f"Choose up to {MAX_COUNTRY_COUNT} countries.",
        },
    )
    start_date = serializers.DateField()
    end_date = serializers.DateField()
    custom_name = SingleLineField(required=False, allow_blank=True, max_length=MAX_NAME_LENGTH)
    budget_aud = AmountField(required=False, allow_null=True)
    time_zone = serializers.CharField(
        required=False, help_text="An IANA name. Defaults to that of the first country."
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if not COUNTRY_NAMES.keys() >= set(attrs["countries"]):
            raise InvalidFieldError("countries", "Choose countries from the list.")
        if "time_zone" in attrs and attrs["time_zone"] not in TIME_ZONE_NAMES:
            raise InvalidFieldError("timeZone", "Choose a time zone from the list.")
        if attrs.get("budget_aud") is not None:
            validate_wallet_precision("budgetAUD", attrs["budget_aud"], HOME_CURRENCY)
        self._validate_dates(attrs["start_date"], attrs["end_date"])
        unique_countries = list(dict.fromkeys(attrs["countries"]))
        return attrs | {"countries": unique_countries}

    def _validate_dates(self, start_date: date, end_date: date) -> None:
        if abs(start_date.year - timezone.localdate().year) > MAX_YEARS_FROM_TODAY:
            message = f"Choose a date within {MAX_YEARS_FROM_TODAY} years of today."
            raise InvalidFieldError("startDate", message)
        if end_date < start_date:
            raise InvalidFieldError("endDate", "A trip can't end before it starts.")
        if end_date - start_date >= timedelta(days=MAX_DAY_COUNT):
            raise InvalidFieldError("endDate", f"A trip can last up to {MAX_DAY_COUNT} days.")


class DestinationSerializer(CamelCaseSerializer):
    country = serializers.CharField()
    name = serializers.CharField()
    currency = serializers.CharField(allow_null=True)
    time_zones = serializers.ListField(child=serializers.CharField())
    default_time_zone = serializers.CharField()


class TripOptionsSerializer(CamelCaseSerializer):
    """The choices and limits of the trip form."""

    destinations = DestinationSerializer(many=True)
    max_country_count = serializers.IntegerField()
    max_day_count = serializers.IntegerField()
    max_name_length = serializers.IntegerField()


class TripSerializer(CamelCaseSerializer):
    id = serializers.UUIDField(source="trip.id")
    name = serializers.CharField(source="trip.name", help_text="`customName`, or the countries.")
    custom_name = serializers.CharField(source="trip.custom_name")
    destinations = DestinationSerializer(source="trip.destinations", many=True)
    start_date = serializers.DateField(source="trip.start_date")
    end_date = serializers.DateField(source="trip.end_date")
    time_zone = serializers.CharField(source="trip.time_zone")
    state = serializers.ChoiceField(TripState.choices, source="trip.state")
    day_number = serializers.IntegerField(source="trip.day_number", allow_null=True)
    day_count = serializers.IntegerField(source="trip.day_count")
    budget_aud = MoneyField(source="trip.budget_aud", allow_null=True)
    spent_aud = MoneyField(help_text="Includes holds, and is net of refunds.")
    remaining_aud = MoneyField(allow_null=True, help_text="Negative when over budget.")


class TripPageSerializer(PageSerializer):
    results = TripSerializer(many=True)


class DailyAllowanceSerializer(CamelCaseSerializer):
    """What is left to spend on each remaining day, today included."""

    amount_aud = MoneyField()
    local_amount = MoneyField("local_currency")
    local_currency = serializers.CharField()
    rate_freshness = RateFreshnessSerializer(allow_null=True)


class DaySpendingSerializer(CamelCaseSerializer):
    date = serializers.DateField()
    spent_aud = MoneyField()


class CategorySpendingSerializer(CamelCaseSerializer):
    category = serializers.ChoiceField(SPENDING_CATEGORIES)
    spent_aud = MoneyField()
    purchase_count = serializers.IntegerField()
    percent = serializers.IntegerField()


class TripDetailSerializer(TripSerializer):
    daily_allowance = DailyAllowanceSerializer(
        allow_null=True, help_text="Null with no budget, and after the trip."
    )
    cashback_aud = MoneyField()
    days = DaySpendingSerializer(many=True)
    spent_outside_dates_aud = MoneyField(
        help_text="Purchases that were moved in from other dates. `days` omits them."
    )
    categories = CategorySpendingSerializer(many=True)


class CurrentTripSerializer(CamelCaseSerializer):
    """The active trip, else one that has just ended and is due its wrap-up."""

    trip = TripDetailSerializer(allow_null=True)


class AssignTripSerializer(CamelCaseSerializer):
    trip_id = serializers.UUIDField(allow_null=True, help_text="Null removes it from every trip.")


class TripReferenceSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    countries = serializers.ListField(child=serializers.CharField())


class TransactionTripSerializer(CamelCaseSerializer):
    trip = TripReferenceSerializer(allow_null=True)
    is_assignable = serializers.BooleanField(
        help_text="True for an approved purchase or its refund, which move together."
    )


class GroupTripSerializer(CamelCaseSerializer):
    trip = TripReferenceSerializer(allow_null=True)


class UnsettledSplitSerializer(CamelCaseSerializer):
    split_id = serializers.UUIDField()
    title = serializers.CharField()
    currency = WalletCurrencyField()
    amount = MoneyField("currency")


class TripWrapUpSerializer(CamelCaseSerializer):
    open_holds = HoldSerializer(many=True)
    splits_to_collect = UnsettledSplitSerializer(many=True)
    splits_to_pay = UnsettledSplitSerializer(many=True)
    group_balances = GroupBalanceSerializer(many=True)
    leftover_wallets = WalletSerializer(many=True)
    leftover_aud = MoneyField()
