import pytest

from curlew.account_closure.tests.helpers import close_account, get_preview
from curlew.groups.removals import PAYMENT_REVIEW_PERIOD
from curlew.groups.tests.helpers import (
    JACK,
    MIA,
    SAM,
    accept_invitation,
    add_member,
    build_equal_shares,
    delete_expense,
    edit_expense,
    get_balances,
    get_group,
    get_latest_notification,
    get_member,
    get_member_path,
    get_overview,
    open_guest_link,
    post_expense,
    post_group,
    record_payment,
    reject_payment,
    remind_member,
)
from curlew.splits.models import REMINDER_INTERVAL


@pytest.fixture
def settled_group(other_api, group, expense):
    """Jack has recorded that he and Sam repaid Mia."""
    for name in [JACK, SAM]:
        record_payment(other_api, group, name, MIA, "30")
    return group


def test_new_member_has_no_share_in_earlier_expenses(api, group, expense):
    add_member(api, group, name="Priya")

    edit_expense(api, expense, amount="120")

    assert get_balances(api, group)["Priya"] == "0.00"


def test_21st_member_is_rejected(api):
    group = post_group(api, [{"name": f"Guest {index}"} for index in range(19)]).json()

    assert add_member(api, group, name="Priya").json()["code"] == "too_many_members"


def test_removing_a_member_who_owes_is_rejected_with_the_amount(api, group, expense):
    response = api.delete(get_member_path(group, SAM))

    assert response.json()["message"] == "Sam owes $30.00. Settle up before you remove them."


def test_leaving_with_a_balance_is_rejected_with_the_amount(api, group, expense):
    response = api.delete(get_member_path(group, MIA))

    assert response.json()["message"].startswith("You're owed $60.00 in Japan crew.")


def test_removed_member_cannot_read_the_group(api, other_api, group):
    api.delete(get_member_path(group, JACK))

    assert get_group(other_api, group)["code"] == "not_found"


def test_member_who_left_no_longer_lists_the_group(other_api, group):
    other_api.delete(get_member_path(group, JACK))

    assert get_overview(other_api)["groups"] == []


def test_removed_member_cannot_be_in_a_new_expense(api, group):
    api.delete(get_member_path(group, SAM))

    response = post_expense(api, group, shares=build_equal_shares(group, MIA, SAM))

    assert response.json()["message"] == "Sam is no longer in this group."


def test_removed_member_is_still_named_for_earlier_expenses(api, group):
    api.delete(get_member_path(group, SAM))

    expected_member = {"id": get_member(group, SAM)["id"], "name": SAM}
    assert get_group(api, group)["removedMembers"] == [expected_member]


def test_removed_member_returns_when_their_balance_changes(api, group, expense):
    record_payment(api, group, SAM, MIA, "30")
    api.delete(get_member_path(group, SAM))

    delete_expense(api, expense)

    assert get_balances(api, group) == {MIA: "-30.00", JACK: "0.00", SAM: "30.00"}


def test_leaving_after_a_false_payment_does_not_clear_the_debt(api, other_api, group, expense):
    payment = record_payment(other_api, group, JACK, MIA, "30").json()
    other_api.delete(get_member_path(group, JACK))

    reject_payment(api, payment)

    assert get_overview(other_api)["invitations"][0]["balanceAUD"] == "-30.00"


def test_recipient_of_a_recorded_payment_cannot_be_removed_at_once(other_api, settled_group):
    response = other_api.delete(get_member_path(settled_group, MIA))

    assert response.json()["message"].startswith("Mia T. has 7 days to check a payment")


def test_recipient_can_be_removed_after_the_review_period(other_api, settled_group, clock):
    clock.shift(PAYMENT_REVIEW_PERIOD)

    assert other_api.delete(get_member_path(settled_group, MIA)).status_code == 204


def test_recipient_of_a_recorded_payment_can_leave_at_once(api, settled_group):
    assert api.delete(get_member_path(settled_group, MIA)).status_code == 204


def test_user_who_is_added_again_is_the_same_member(api, other_api, other_user, group):
    other_api.delete(get_member_path(group, JACK))
    add_member(api, group, name="Jack", mobile=other_user.mobile)

    response = accept_invitation(other_api, group)

    assert response.json()["myMemberId"] == get_member(group, JACK)["id"]


def test_guest_links_end_when_the_last_user_leaves(api):
    group = post_group(api, [{"name": SAM}]).json()

    api.delete(get_member_path(group, MIA))

    assert open_guest_link(get_member(group, SAM)).status_code == 404


def test_closure_preview_points_out_a_group_balance(other_api, group, expense):
    assert get_preview(other_api)["groupBalances"] == [
        {"groupId": group["id"], "groupName": "Japan crew", "balanceAUD": "-30.00"}
    ]


def test_closure_preview_omits_a_settled_group(api, group):
    assert get_preview(api)["groupBalances"] == []


def test_closed_account_stays_as_a_guest_with_its_balance(api, other_api, group, expense):
    close_account(other_api)

    member = get_member(get_group(api, group), JACK)
    assert (member["state"], member["balanceAUD"]) == ("guest", "-30.00")


def test_reminder_names_the_debt(api, other_user, group, expense):
    remind_member(api, group, JACK)

    assert get_latest_notification(other_user) == (
        "Reminder from Mia T.",
        "You owe $30.00 in Japan crew.",
    )


def test_second_reminder_within_the_interval_is_rejected(api, group, expense):
    remind_member(api, group, JACK)

    assert remind_member(api, group, JACK).json()["code"] == "reminder_too_soon"


def test_reminder_is_allowed_again_after_the_interval(api, group, expense, clock):
    remind_member(api, group, JACK)
    clock.shift(REMINDER_INTERVAL)

    assert remind_member(api, group, JACK).status_code == 200


def test_member_who_owes_nothing_is_not_reminded(api, group):
    assert remind_member(api, group, JACK).json()["code"] == "invalid_state"


def test_guest_is_not_reminded(api, group, expense):
    assert remind_member(api, group, SAM).json()["code"] == "member_not_active"
