"""Nearest-first search. Cartesian positions are continuous at the date line and the poles."""

import math
from typing import NamedTuple

from django.contrib.postgres.fields import ArrayField
from django.db.models import BooleanField, Field, FloatField, Func, QuerySet, Value

from curlew.offers.models import POSITION_CUBE, Offer

EARTH_RADIUS_METRES = 6_371_000
NEAR_RADIUS_METRES = 50_000


class Coordinates(NamedTuple):
    latitude: float
    longitude: float


def convert_to_position(coordinates: Coordinates) -> list[float]:
    latitude, longitude = map(math.radians, coordinates)
    return [
        EARTH_RADIUS_METRES * math.cos(latitude) * math.cos(longitude),
        EARTH_RADIUS_METRES * math.cos(latitude) * math.sin(longitude),
        EARTH_RADIUS_METRES * math.sin(latitude),
    ]


def filter_by_proximity(offers: QuerySet[Offer], coordinates: Coordinates) -> QuerySet[Offer]:
    """Keep the `offers` within NEAR_RADIUS_METRES, and annotate their `distance_metres`."""
    position = Value(convert_to_position(coordinates), ArrayField(FloatField()))
    origin = Func(position, function="cube", output_field=Field())
    bounding_box = Func(
        origin, NEAR_RADIUS_METRES, 3, function="cube_enlarge", output_field=Field()
    )
    is_in_bounding_box = Func(
        POSITION_CUBE, bounding_box, function="", arg_joiner=" <@ ", output_field=BooleanField()
    )
    distance = Func(
        POSITION_CUBE, origin, function="", arg_joiner=" <-> ", output_field=FloatField()
    )
    # The index selects by `bounding_box`, and `distance_metres` then applies the exact radius.
    return offers.annotate(distance_metres=distance).filter(
        is_in_bounding_box, distance_metres__lte=NEAR_RADIUS_METRES
    )
