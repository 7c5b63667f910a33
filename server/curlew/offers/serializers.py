import re
from typing import Any

from drf_spectacular.types import OpenApiTypes
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from curlew.core.errors import InvalidFieldError
from curlew.core.pagination import INVALID_CURSOR_MESSAGE, PageQuerySerializer, PageSerializer
from curlew.core.serializer_fields import OptionalTextField
from curlew.core.serializers import CamelCaseSerializer
from curlew.offers.listing import Cursor
from curlew.offers.models import Audience, OfferCategory, OfferCity
from curlew.offers.proximity import NEAR_RADIUS_METRES, Coordinates
from curlew.rates.currency_locales import COUNTRY_NAMES

CURSOR_PATTERN = re.compile(r"([0-9])\.([0-9a-f-]+)")


@extend_schema_field(OpenApiTypes.STR)
class CoordinatesField(serializers.Field):
    default_error_messages = {"invalid": "We couldn't read your location. Try again."}

    def to_internal_value(self, data: Any) -> Coordinates:
        try:
            latitude, longitude = map(float, str(data).split(","))
        except ValueError:
            self.fail("invalid")
        if not (abs(latitude) <= 90 and abs(longitude) <= 180):
            self.fail("invalid")
        return Coordinates(latitude, longitude)


class ListOffersSerializer(PageQuerySerializer):
    search = serializers.CharField(required=False, allow_blank=True, max_length=100)
    category = serializers.ChoiceField(OfferCategory.choices, required=False)
    is_exclusive = serializers.BooleanField(required=False, allow_null=True)
    near = CoordinatesField(required=False, help_text="`latitude,longitude`. Sorts nearest first.")
    countries = serializers.RegexField(
        r"^[A-Z]{2}(,[A-Z]{2})*$",
        required=False,
        max_length=200,
        help_text="ISO 3166 codes with commas between. Lists their offers first.",
    )
    city = serializers.CharField(
        required=False,
        max_length=80,
        help_text="Lists its offers first. With `countries`, it must be in one of them.",
    )


def parse_cursor(text: str | None) -> Cursor:
    if text is None:
        return Cursor()
    match = CURSOR_PATTERN.fullmatch(text)
    if match is None:
        raise InvalidFieldError("cursor", INVALID_CURSOR_MESSAGE)
    return Cursor(int(match[1]), match[2])


class ListOfferCitiesSerializer(CamelCaseSerializer):
    search = serializers.CharField(required=False, allow_blank=True, max_length=100)


class OfferSerializer(CamelCaseSerializer):
    id = serializers.UUIDField()
    partner = serializers.CharField()
    title = serializers.CharField()
    category = serializers.ChoiceField(OfferCategory.choices)
    audience = serializers.ChoiceField(Audience.choices)
    image_url = OptionalTextField()
    expires_at = serializers.DateField(help_text="The last valid day in Sydney.")
    discount_pct = serializers.FloatField(allow_null=True)
    is_flight = serializers.BooleanField()
    is_exclusive = serializers.BooleanField(help_text="From a card-network partner.")
    city = OptionalTextField()
    distance_metres = serializers.IntegerField(allow_null=True, help_text="Null without `near`.")
    used_at = serializers.DateTimeField(allow_null=True)


class OfferDetailSerializer(OfferSerializer):
    """Has a `code`, an https `url`, or both."""

    description = OptionalTextField()
    code = OptionalTextField()
    url = OptionalTextField()


class OfferPageSerializer(PageSerializer):
    results = OfferSerializer(many=True)
    near_radius_metres = serializers.SerializerMethodField()

    def get_near_radius_metres(self, page: object) -> int:
        return NEAR_RADIUS_METRES


class FlightBannerSerializer(CamelCaseSerializer):
    offer = OfferSerializer(allow_null=True)


class MyOffersSerializer(CamelCaseSerializer):
    """Each list is latest first, and omits offers that are no longer available."""

    saved = OfferDetailSerializer(many=True)
    used = OfferDetailSerializer(many=True)


class OfferCountsSerializer(CamelCaseSerializer):
    """The number of offers that the user would see today with each card."""

    student_count = serializers.IntegerField()
    youth_count = serializers.IntegerField()


class OfferCitySerializer(CamelCaseSerializer):
    name = serializers.CharField()
    country = OptionalTextField()
    country_name = serializers.SerializerMethodField()

    def get_country_name(self, city: OfferCity) -> str | None:
        return COUNTRY_NAMES.get(city.country)
