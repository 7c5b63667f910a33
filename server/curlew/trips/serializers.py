from datetime import date, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from curlew.core.currencies import HOME_CURRENCY, ISO_DECIMAL_PLACES
from curlew.core.dates import TIME_ZONE_NAMES
from curlew.core.errors import InvalidFieldError
from curlew.core.pagination import PageSerializer
from curlew.core.serializer_fields import (
    AmountField,
    MoneyField,
    SingleLineField,
    validate_price_precision,
    validate_wallet_precision,
)
from curlew.core.serializers import CamelCaseSerializer
from curlew.ledger.models import MerchantCategory
from curlew.rates.currency_locales import COUNTRY_NAMES
from curlew.trips.costs.items import SPENDING_CATEGORIES, CostSource
from curlew.trips.models import MAX_NAME_LENGTH, TripState
from curlew.trips.progress_serializers import ConvertedAmountSerializer, TripPaceSerializer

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
    phone_time_zone = serializers.CharField(
        source="trip.phone_time_zone",
        allow_null=True,
        help_text="The last zone of `setPhoneTimeZone`. It takes the place of `timeZone`.",
    )
    state = serializers.ChoiceField(TripState.choices, source="trip.state")
    day_number = serializers.IntegerField(source="trip.day_number", allow_null=True)
    day_count = serializers.IntegerField(source="trip.day_count")
    budget_aud = MoneyField(source="trip.budget_aud", allow_null=True)
    spent_aud = MoneyField(help_text="The sum of `costAUD` in `listTripCosts`.")
    remaining_aud = MoneyField(allow_null=True, help_text="Negative when over budget.")


class TripPageSerializer(PageSerializer):
    results = TripSerializer(many=True)


class DaySpendingSerializer(CamelCaseSerializer):
    date = serializers.DateField()
    spent_aud = MoneyField()


class CategorySpendingSerializer(CamelCaseSerializer):
    category = serializers.ChoiceField(SPENDING_CATEGORIES)
    spent_aud = MoneyField()
    purchase_count = serializers.IntegerField()
    percent = serializers.IntegerField()


class CashBalanceSerializer(CamelCaseSerializer):
    currency = serializers.CharField()
    amount = MoneyField("currency", help_text="What the user should have left.")
    decimal_places = serializers.IntegerField(help_text="The most that a count can have.")


class TripDetailSerializer(TripSerializer):
    deposit_aud = MoneyField(help_text="On hold for stays and vehicles. `spentAUD` omits it.")
    cash_balances = CashBalanceSerializer(
        many=True,
        help_text="One for each currency that was withdrawn or counted, "
        "and for the local one during the trip.",
    )
    daily_allowance = ConvertedAmountSerializer(
        allow_null=True,
        help_text="For each remaining day, today included, and at most `affordableDailyAUD`. "
        "Null with no budget, and after the trip.",
    )
    pace = TripPaceSerializer(allow_null=True, help_text="Null unless the trip is active.")
    daily_budget_aud = MoneyField(
        allow_null=True, help_text="The budget less `spentOutsideDatesAUD`, for each of `days`."
    )
    cost_per_day_aud = MoneyField(allow_null=True, help_text="Null until the trip has ended.")
    cashback_aud = MoneyField()
    days = DaySpendingSerializer(many=True)
    spent_outside_dates_aud = MoneyField(
        help_text="Costs of other dates, such as bookings. `days` omits them."
    )
    categories = CategorySpendingSerializer(many=True)


class CurrentTripSerializer(CamelCaseSerializer):
    """The active trip, else one that has just ended and is due its wrap-up."""

    trip = TripDetailSerializer(allow_null=True)


class CostSerializer(CamelCaseSerializer):
    """What a purchase, split, expense or cash count cost the user."""

    id = serializers.UUIDField(help_text="That of the transaction, split, expense or count.")
    source = serializers.ChoiceField(CostSource.choices)  # type: ignore[assignment]
    expense_id = serializers.UUIDField(allow_null=True, help_text="Null unless it can be read.")
    date = serializers.DateField(source="local_date")
    title = serializers.CharField()
    category = serializers.ChoiceField(SPENDING_CATEGORIES)
    local_amount = MoneyField("currency", help_text="The whole bill, net of refunds.")
    currency = serializers.CharField()
    price_aud = MoneyField(help_text="The value of `localAmount`.")
    cost_aud = MoneyField(help_text="The user's part. For a withdrawal, what is not yet spent.")
    deposit_aud = MoneyField(help_text="The user's part that is only a deposit on hold.")
    is_shared = serializers.BooleanField()
    is_flight = serializers.BooleanField()


class CostPageSerializer(PageSerializer):
    results = CostSerializer(many=True)


class DismissBookingSerializer(CamelCaseSerializer):
    cost_id = serializers.UUIDField()


class CountCashSerializer(CamelCaseSerializer):
    currency = serializers.CharField()
    amount = AmountField(allow_zero=True, help_text="The cash that the user has now.")
    category = serializers.ChoiceField(
        MerchantCategory.choices,
        allow_null=True,
        default=MerchantCategory.OTHER.value,
        help_text="Of any missing cash. Null takes it out of the total, as for a repaid debt.",
    )

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        if attrs["currency"] not in ISO_DECIMAL_PLACES:
            raise InvalidFieldError("currency", "Choose a currency from the list.")
        validate_price_precision("amount", attrs["amount"], attrs["currency"])
        return attrs


class PhoneTimeZoneSerializer(CamelCaseSerializer):
    time_zone = serializers.CharField(
        max_length=64, help_text="An IANA name. One outside the trip's countries has no effect."
    )


class AssignTripSerializer(CamelCaseSerializer):
    trip_id = serializers.UUIDField(allow_null=True, help_text="Null removes it from every trip.")


class TripReferenceSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    name = serializers.CharField()
    countries = serializers.ListField(child=serializers.CharField())


class TransactionTripSerializer(CamelCaseSerializer):
    trip = TripReferenceSerializer(allow_null=True)
    is_assignable = serializers.BooleanField(
        help_text="True if it is a cost of the user's. A refund moves with its purchase."
    )


class GroupTripSerializer(CamelCaseSerializer):
    trip = TripReferenceSerializer(allow_null=True)
