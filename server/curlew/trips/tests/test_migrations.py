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


def migrate_time_zones(api, time_zones_by_country):
    trips = [
        create_trip(api, countries=[country], timeZone=time_zone)
        for country, time_zone in time_zones_by_country.items()
    ]
    reapply_migrations("trips", "0002_group_assignment")
    return [get_trip(api, trip)["timeZone"] for trip in trips]


def test_old_default_time_zone_that_users_do_not_choose_is_replaced(api):
    time_zones = migrate_time_zones(api, {"CA": "America/St_Johns", "XK": "UTC"})

    assert time_zones == ["America/Vancouver", "Europe/Belgrade"]


def test_time_zone_that_a_user_may_have_chosen_is_kept(api):
    time_zones = {"US": "America/New_York", "ID": "Asia/Jakarta", "CA": "America/Toronto"}

    assert migrate_time_zones(api, time_zones) == list(time_zones.values())
