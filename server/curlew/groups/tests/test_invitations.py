import pytest

from curlew.groups.tests.helpers import (
    JACK,
    MIA,
    SAM,
    accept_invitation,
    decline_invitation,
    get_balances,
    get_group,
    get_member,
    get_member_path,
    get_overview,
    open_guest_link,
    post_expense,
    post_group,
    remind_member,
)
from curlew.sends.tests.helpers import UNREGISTERED_MOBILE
from dev.testing.api import create_api_client
from dev.testing.factories import create_user
from dev.testing.one_time_codes import list_sms_texts, read_sms_code
from dev.testing.records import list_notification_titles
from dev.testing.request_bodies import STEP_UP


@pytest.fixture
def invited_group(api, other_user):
    """Mia, and Jack, who is invited as "Jacko" and owes her AUD 45."""
    group = post_group(api, [{"name": "Jacko", "mobile": other_user.mobile}]).json()
    post_expense(api, group)
    return group


@pytest.fixture
def guest_group(api):
    """Mia, and the guest Sam, who has a number and owes her AUD 45."""
    group = post_group(api, [{"name": SAM, "mobile": UNREGISTERED_MOBILE}]).json()
    post_expense(api, group)
    return group


def confirm_mobile(api, mobile):
    code_id = api.post("/api/v1/me/mobile/change", {"mobile": mobile, **STEP_UP}).json()["codeId"]
    api.post("/api/v1/me/mobile/confirm", {"codeId": code_id, "code": read_sms_code(mobile)})


def test_invitee_is_notified_of_the_invitation_but_not_of_expenses(invited_group, other_user):
    assert list_notification_titles(other_user) == ["Mia T. invited you to Japan crew"]


def test_invitation_shows_the_balance_that_accepting_takes_on(invited_group, other_api):
    assert get_overview(other_api)["invitations"] == [
        {
            "groupId": invited_group["id"],
            "groupName": "Japan crew",
            "balanceAUD": "-45.00",
            "inviterName": MIA,
            "memberCount": 2,
        }
    ]


def test_members_see_whose_account_was_invited(invited_group):
    assert get_member(invited_group, "Jacko")["invitedAccountName"] == JACK


@pytest.mark.parametrize(
    "path",
    [
        "groups/{id}",
        "groups/{id}/changes",
        "groups/{id}/export",
        "groups/{id}/payments",
        "expenses?groupId={id}",
    ],
)
def test_invitee_cannot_read_the_group(invited_group, other_api, path):
    assert other_api.get(f"/api/v1/{path.format_map(invited_group)}").status_code == 404


def test_accepting_keeps_the_balance_under_the_verified_name(invited_group, other_api):
    accept_invitation(other_api, invited_group)

    assert get_balances(other_api, invited_group) == {MIA: "45.00", JACK: "-45.00"}


def test_accepting_twice_notifies_once(invited_group, user, other_api):
    for _ in range(2):
        assert accept_invitation(other_api, invited_group).status_code == 200

    assert list_notification_titles(user) == ["Jack O. joined Japan crew"]


def test_user_with_a_full_group_list_cannot_accept(invited_group, other_api, monkeypatch):
    monkeypatch.setattr("curlew.groups.invitations.MAX_GROUP_COUNT", 1)
    post_group(other_api, [{"name": SAM}])

    assert accept_invitation(other_api, invited_group).json()["code"] == "too_many_groups"


def test_declining_leaves_a_guest_with_the_balance(invited_group, api, other_api):
    decline_invitation(other_api, invited_group)

    member = get_member(get_group(api, invited_group), "Jacko")
    assert (member["state"], member["balanceAUD"]) == ("guest", "-45.00")


def test_declined_invitation_cannot_be_accepted(invited_group, other_api):
    decline_invitation(other_api, invited_group)

    assert accept_invitation(other_api, invited_group).status_code == 404


@pytest.mark.parametrize("mobile", [UNREGISTERED_MOBILE, None])
def test_correcting_a_number_ends_its_invitation(invited_group, api, other_api, mobile):
    api.patch(get_member_path(invited_group, "Jacko"), {"mobile": mobile})

    assert accept_invitation(other_api, invited_group).status_code == 404


def test_correcting_a_number_removes_the_group_from_its_inbox(invited_group, api, other_api):
    remind_member(api, invited_group, "Jacko")

    api.patch(get_member_path(invited_group, "Jacko"), {"mobile": UNREGISTERED_MOBILE})

    assert invited_group["name"] not in other_api.get("/api/v1/notifications").text


def test_sms_invite_has_the_guest_link_but_not_the_group_name(guest_group):
    link_url = get_member(guest_group, SAM)["linkUrl"]

    assert list_sms_texts(UNREGISTERED_MOBILE) == [
        f"Mia T. added you to a group on Curlew. See your balance, no account needed: {link_url}"
    ]


def test_correcting_a_number_revokes_the_link_that_was_sent_to_it(guest_group, api):
    api.patch(get_member_path(guest_group, SAM), {"mobile": "+64 21 123 4567"})

    assert open_guest_link(get_member(guest_group, SAM)).status_code == 404


def test_guest_who_confirms_their_number_takes_over_their_history(guest_group, other_api):
    confirm_mobile(other_api, UNREGISTERED_MOBILE)

    group = accept_invitation(other_api, guest_group).json()

    assert group["myMemberId"] == get_member(guest_group, SAM)["id"]
    assert group["myBalanceAUD"] == "-45.00"


def test_unconfirmed_number_cannot_take_over_a_guest(guest_group):
    claimant = create_user(mobile=UNREGISTERED_MOBILE, mobile_confirmed_at=None)

    assert accept_invitation(create_api_client(claimant), guest_group).status_code == 404


def test_member_who_confirms_a_guests_number_does_not_take_over(guest_group, api):
    confirm_mobile(api, UNREGISTERED_MOBILE)

    assert get_member(get_group(api, guest_group), SAM)["state"] == "guest"


def test_guest_with_no_number_joins_once_a_member_adds_it(api, group, expense):
    sam = create_user(legal_name="Sam Kerr")
    api.patch(get_member_path(group, SAM), {"mobile": sam.mobile})

    response = accept_invitation(create_api_client(sam), group)

    assert response.json()["myBalanceAUD"] == "-30.00"


def test_guest_cannot_be_given_the_number_of_a_member(api, group, other_user):
    response = api.patch(get_member_path(group, SAM), {"mobile": other_user.mobile})

    assert response.json()["message"] == "This person is already in the group."


def test_joined_member_cannot_be_replaced(api, group):
    response = api.patch(get_member_path(group, JACK), {"mobile": UNREGISTERED_MOBILE})

    assert response.status_code == 409


def test_joining_revokes_the_guest_link(guest_group, other_api):
    confirm_mobile(other_api, UNREGISTERED_MOBILE)

    accept_invitation(other_api, guest_group)

    assert open_guest_link(get_member(guest_group, SAM)).status_code == 404
