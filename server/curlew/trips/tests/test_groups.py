from unittest.mock import ANY

import pytest

from curlew.groups.tests.helpers import create_joined_group, get_group, post_expense
from curlew.trips.tests.helpers import add_yen_expense, create_trip


@pytest.fixture
def linked_trip(api, group):
    trip = create_trip(api)
    api.put(f"/api/v1/groups/{group['id']}/trip", {"tripId": trip["id"]})
    return trip


def get_group_trip(api, group):
    return api.get(f"/api/v1/groups/{group['id']}/trip").json()["trip"]


def test_member_links_a_group_to_their_trip(api, group, linked_trip):
    assert get_group_trip(api, group)["id"] == linked_trip["id"]


def test_link_is_hidden_from_other_members(other_api, group, linked_trip):
    assert get_group_trip(other_api, group) is None


def test_null_removes_the_link(api, group, linked_trip):
    api.put(f"/api/v1/groups/{group['id']}/trip", {"tripId": None})

    assert get_group_trip(api, group) is None


def test_deleting_the_trip_keeps_the_group(api, group, linked_trip):
    api.delete(f"/api/v1/trips/{linked_trip['id']}")

    assert get_group_trip(api, group) is None
    assert get_group(api, group) == group


def test_trip_lists_only_its_linked_groups_even_if_settled(api, group, linked_trip):
    create_joined_group(api)

    assert api.get(f"/api/v1/trips/{linked_trip['id']}/groups").json() == [
        {"groupId": group["id"], "groupName": "Japan crew", "balanceAUD": "0.00"}
    ]


def test_wrap_up_lists_a_linked_group_and_not_one_with_bills_from_home(api, group, linked_trip):
    post_expense(api, group)
    post_expense(api, create_joined_group(api))

    wrap_up = api.get(f"/api/v1/trips/{linked_trip['id']}/wrap-up").json()

    assert wrap_up["groupBalances"] == [
        {"groupId": group["id"], "groupName": "Japan crew", "balanceAUD": "60.00", "names": ANY}
    ]


def test_wrap_up_lists_an_unlinked_group_whose_expense_counts_in_the_trip(api, group, trip):
    add_yen_expense(api, "9000", group)

    [balance] = api.get(f"/api/v1/trips/{trip['id']}/wrap-up").json()["groupBalances"]

    assert balance["groupId"] == group["id"]


def test_wrap_up_names_whom_the_user_should_pay(api, other_api, group, linked_trip):
    post_expense(other_api, group)

    [balance] = api.get(f"/api/v1/trips/{linked_trip['id']}/wrap-up").json()["groupBalances"]

    assert balance["names"] == [group["members"][1]["name"]]
