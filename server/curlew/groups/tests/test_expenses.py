import json

import pytest

from curlew.groups.models import MAX_EXPENSE_COUNT, Expense, Group
from curlew.groups.tests.helpers import (
    JACK,
    MIA,
    SAM,
    build_equal_shares,
    delete_expense,
    edit_expense,
    get_balances,
    get_expense,
    get_group,
    get_latest_notification,
    list_changes,
    post_expense,
)
from curlew.ledger.models import Posting
from curlew.outbox.models import OutboxMessage
from dev.testing.records import list_notification_titles


def test_caller_pays_and_everyone_shares_by_default(api, group, expense):
    assert get_balances(api, group) == {MIA: "60.00", JACK: "-30.00", SAM: "-30.00"}


def test_guest_can_be_the_payer(api, group):
    post_expense(api, group, payer=SAM)

    assert get_balances(api, group) == {MIA: "-30.00", JACK: "-30.00", SAM: "60.00"}


def test_expense_moves_no_money(expense):
    assert not Posting.objects.exists()


def test_payment_method_is_stored(api, group):
    assert post_expense(api, group, paymentMethod="card").json()["paymentMethod"] == "card"


@pytest.mark.parametrize(
    "fields",
    [
        *({"amount": amount} for amount in ["-5", "0", "NaN", "1" * 30, "1.005", "1000000.01"]),
        {"amount": "10.5", "currency": "JPY"},
        {"currency": "ABC"},
        {"date": "0207-01-05"},
        {"title": " "},
    ],
)
def test_invalid_expense_is_not_stored(api, group, fields):
    response = post_expense(api, group, **fields)

    assert list(response.json()["fieldErrors"]) == list(fields)[:1]
    assert not Expense.objects.exists()


@pytest.mark.parametrize(
    ("fields", "expected_values"),
    [
        ({"mode": "custom"}, "equal, weights, amounts"),
        ({"category": "hotel"}, "food, drinks, transport, accommodation, other"),
    ],
)
def test_error_of_an_unknown_value_lists_the_valid_ones(api, group, fields, expected_values):
    response = post_expense(api, group, **fields)

    assert response.json()["message"] == f"Choose one of: {expected_values}."


def test_member_with_a_share_is_notified(other_user, expense):
    assert get_latest_notification(other_user) == (
        "Mia T. added Dinner ($90.00)",
        "You owe $30.00 in Japan crew.",
    )


def test_notification_opens_the_expense(other_user, expense):
    notification = other_user.notifications.latest("created_at")

    assert (notification.subject_type, str(notification.subject_id)) == ("expense", expense["id"])


def test_member_with_no_share_is_not_notified(api, other_user, group):
    post_expense(api, group, shares=build_equal_shares(group, MIA, SAM))

    assert list_notification_titles(other_user) == ["Mia T. invited you to Japan crew"]


def test_member_with_no_share_gets_a_live_event(api, other_user, group):
    OutboxMessage.objects.all().delete()

    post_expense(api, group, shares=build_equal_shares(group, MIA, SAM))

    events = [json.loads(row.arguments_json)["kwargs"] for row in OutboxMessage.objects.all()]
    assert {"user_id": str(other_user.id), "resources": ["groups"]} in events


def test_repeated_id_adds_one_expense(api, group, expense):
    response = post_expense(api, group, id=expense["id"])

    assert response.json() == expense
    assert get_group(api, group)["totalAUD"] == "90.00"


def test_repeated_id_keeps_a_later_edit(api, other_api, group, expense):
    edit_expense(other_api, expense, amount="120")

    assert post_expense(api, group, id=expense["id"]).json()["amount"] == "120.00"


def test_repeated_id_does_not_restore_a_deleted_expense(api, group, expense):
    delete_expense(api, expense)

    assert post_expense(api, group, id=expense["id"]).json()["isDeleted"]
    assert get_group(api, group)["expenseCount"] == 0


def test_id_of_another_author_is_rejected(other_api, group, expense):
    assert post_expense(other_api, group, id=expense["id"]).status_code == 404


def test_expense_past_the_limit_is_rejected(api, group):
    Group.objects.update(expense_count=MAX_EXPENSE_COUNT - 1)

    assert post_expense(api, group).status_code == 201
    assert post_expense(api, group).json()["code"] == "too_many_expenses"


def test_any_member_edits_an_expense(api, other_api, group, expense):
    edit_expense(other_api, expense, amount="30", payerMemberId=group["members"][1]["id"])

    assert get_balances(api, group) == {MIA: "-10.00", JACK: "20.00", SAM: "-10.00"}


def test_edit_is_listed_for_all_with_both_values(api, other_api, group, expense):
    edit_expense(other_api, expense, title="Lunch")

    change = list_changes(api, group)[0]
    assert (change["kind"], change["actor"]["name"]) == ("expense_edited", JACK)
    assert change["fieldChanges"] == [{"field": "title", "before": "Dinner", "after": "Lunch"}]


def test_edit_that_changes_nothing_keeps_the_version(api, expense):
    assert edit_expense(api, expense, amount="90.00").json() == expense


def test_edit_needs_a_version(api, expense):
    response = api.patch(f"/api/v1/expenses/{expense['id']}", {"title": "Lunch"})

    assert list(response.json()["fieldErrors"]) == ["version"]


def test_edit_from_a_stale_copy_gets_a_conflict(api, other_api, expense):
    edit_expense(api, expense, amount="120")

    response = edit_expense(other_api, expense, amount="60")

    assert (response.status_code, response.json()["code"]) == (409, "expense_changed")
    assert get_expense(api, expense)["amount"] == "120.00"


def test_deletion_from_a_stale_copy_gets_a_conflict(api, other_api, expense):
    edit_expense(api, expense, amount="120")

    assert delete_expense(other_api, expense).json()["code"] == "expense_changed"


def test_deleted_expense_cannot_be_edited(api, other_api, expense):
    delete_expense(api, expense)

    assert edit_expense(other_api, expense, amount="60").json()["code"] == "expense_deleted"


def test_deleting_twice_reverses_the_balances_once(api, other_api, group, expense):
    for member_api in [api, other_api]:
        assert delete_expense(member_api, expense).status_code == 204

    assert set(get_balances(api, group).values()) == {"0.00"}


def test_deleting_twice_is_listed_once(api, other_api, group, expense):
    for member_api in [api, other_api]:
        delete_expense(member_api, expense)

    changes = list_changes(other_api, group, expenseId=expense["id"])
    assert [change["kind"] for change in changes] == ["expense_deleted", "expense_added"]


def test_expense_with_no_group_is_listed_as_personal(api, expense):
    personal_expense = post_expense(api, title="Shrine entry").json()

    assert api.get("/api/v1/expenses").json()["results"] == [personal_expense]


def test_personal_expense_is_hidden_from_group_members(api, other_api, group):
    assert get_expense(other_api, post_expense(api).json())["code"] == "not_found"


def test_personal_expense_can_be_edited(api):
    assert edit_expense(api, post_expense(api).json(), amount="5").json()["amountAUD"] == "5.00"


def test_deleted_personal_expense_is_not_listed(api):
    delete_expense(api, post_expense(api).json())

    assert api.get("/api/v1/expenses").json()["results"] == []


def test_personal_expense_cannot_have_shares(api, group):
    response = post_expense(api, shares=build_equal_shares(group, MIA, SAM))

    assert response.json()["message"] == "Choose a group to share this expense."
