import pytest

from curlew.groups.services import MEMBER_CHANGE_LIMIT
from curlew.groups.tests.helpers import MIA, SAM, get_group, list_changes, post_group
from curlew.sends.tests.helpers import UNREGISTERED_MOBILE, consume_lookups
from dev.testing.rate_limits import consume_attempts


def build_guests(count):
    return [{"name": f"Guest {index}"} for index in range(count)]


DESCENDING_MEMBERS = [
    {"name": SAM, "mobile": "+61491570737"},
    {"name": "Priya", "mobile": "+61491570313"},
]


def test_caller_is_the_first_member(api):
    group = post_group(api, [{"name": SAM}]).json()

    assert [(member["name"], member["state"]) for member in group["members"]] == [
        (MIA, "active"),
        (SAM, "guest"),
    ]


@pytest.mark.parametrize(("guest_count", "status_code"), [(0, 400), (1, 201), (19, 201), (20, 400)])
def test_group_has_2_to_20_members(api, guest_count, status_code):
    assert post_group(api, build_guests(guest_count)).status_code == status_code


def test_notations_of_one_number_are_one_member(api):
    mobiles = ["0491 570 006", "+61 491 570 006", "(04) 9157-0006"]

    group = post_group(api, [{"name": SAM, "mobile": mobile} for mobile in mobiles]).json()

    assert len(group["members"]) == 2


def test_listed_caller_is_not_added_twice(api, user):
    group = post_group(api, [{"name": "Me", "mobile": user.mobile}, {"name": SAM}]).json()

    assert [member["name"] for member in group["members"]] == [MIA, SAM]


def test_members_keep_the_order_of_the_request(api):
    members = post_group(api, DESCENDING_MEMBERS).json()["members"]

    assert [member["name"] for member in members[1:]] == [SAM, "Priya"]


def test_sms_invites_take_their_rate_limit_locks_in_order_of_number(api, monkeypatch):
    mobiles = []
    monkeypatch.setattr(
        "curlew.groups.invitations.try_send_invite_sms", lambda mobile, **_: mobiles.append(mobile)
    )

    post_group(api, DESCENDING_MEMBERS)

    assert mobiles == ["+61491570313", "+61491570737"]


def test_two_guests_need_different_names(api):
    response = post_group(api, [{"name": "Sam"}, {"name": "sam"}])

    assert list(response.json()["fieldErrors"]) == ["members"]


def test_numbers_count_toward_the_lookup_limit(api, user):
    consume_lookups(user)

    assert post_group(api, [{"name": SAM, "mobile": UNREGISTERED_MOBILE}]).status_code == 429


def test_added_members_are_rate_limited(api, user):
    consume_attempts(MEMBER_CHANGE_LIMIT, user.id)

    assert post_group(api, [{"name": SAM}]).status_code == 429


def test_any_member_renames_the_group(api, other_api, group):
    other_api.put(f"/api/v1/groups/{group['id']}", {"name": "Korea crew"})

    assert get_group(api, group)["name"] == "Korea crew"


def test_rename_is_listed_with_both_names(api, group):
    api.put(f"/api/v1/groups/{group['id']}", {"name": "Korea crew"})

    assert list_changes(api, group)[0]["fieldChanges"] == [
        {"field": "name", "before": "Japan crew", "after": "Korea crew"}
    ]


def test_operator_sees_the_balances(operator_client, group, expense):
    response = operator_client.get(f"/admin/groups/group/{group['id']}/change/")

    assert "Jack O.: -30.00" in response.text
