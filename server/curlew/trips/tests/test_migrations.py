import pytest

from curlew.trips.tests.helpers import (
    assign_trip,
    create_trip,
    get_total,
    get_trip,
    settle_tokyo_purchase,
)
from dev.testing.migrations import reapply_migrations

pytestmark = pytest.mark.django_db(transaction=True)


def test_purchase_keeps_the_trip_that_it_was_moved_to(api, card, trip):
    korea_trip = create_trip(api, countries=["KR"])
    assign_trip(api, settle_tokyo_purchase(card, "1000"), korea_trip)
    assign_trip(api, settle_tokyo_purchase(card, "2000"), None)

    reapply_migrations("trips", "0002_group_assignment")

    assert (get_total(api, trip), get_total(api, korea_trip)) == ("0.00", "10.00")


def test_only_the_old_default_time_zone_is_replaced(api):
    trips = [
        create_trip(api, countries=["CA"], timeZone="America/St_Johns"),
        create_trip(api, countries=["XK"], timeZone="UTC"),
        create_trip(api, countries=["US"], timeZone="America/Chicago"),
    ]

    reapply_migrations("trips", "0002_group_assignment")

    assert [get_trip(api, trip)["timeZone"] for trip in trips] == [
        "America/Vancouver",
        "Europe/Belgrade",
        "America/Chicago",
    ]
