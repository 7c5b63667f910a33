from datetime import timedelta

import pytest
from django.utils import timezone

from curlew.groups.tests.helpers import (
    JACK,
    MIA,
    create_joined_group,
    delete_expense,
    get_member_path,
    post_expense,
)
from dev.testing.factories import fund_wallet
from dev.testing.records import count_queries


@pytest.fixture
def group(api, other_api):
    return create_joined_group(api, other_api)


def add_expense(api, group=None, *, age_days=0, **fields):
    date = timezone.localdate() - timedelta(days=age_days)
    response = post_expense(api, group, date=date.isoformat(), **fields)
    assert response.status_code == 201
    return response.json()


def list_recent_expenses(api):
    return api.get("/api/v1/home?sections=recentExpenses").json()["recentExpenses"]


def test_personal_cash_expense_is_listed(api):
    expense = add_expense(api)

    assert list_recent_expenses(api) == [expense]


def test_personal_expense_of_another_user_is_omitted(api, other_api):
    add_expense(other_api)

    assert list_recent_expenses(api) == []


def test_group_expense_is_listed_for_its_payer_and_not_its_author(api, other_api, group):
    add_expense(api, group, payer=JACK)

    assert (len(list_recent_expenses(api)), len(list_recent_expenses(other_api))) == (0, 1)


def test_expense_of_a_former_group_is_omitted(api, group):
    add_expense(api, group, shares=[{"memberId": group["myMemberId"]}])

    api.delete(get_member_path(group, MIA))

    assert list_recent_expenses(api) == []


@pytest.mark.parametrize("fields", [{"paymentMethod": "card"}, {"age_days": -2}])
def test_card_or_future_expense_is_omitted(api, fields):
    add_expense(api, **fields)

    assert list_recent_expenses(api) == []


def test_deleted_expense_is_omitted(api):
    delete_expense(api, add_expense(api))

    assert list_recent_expenses(api) == []


def test_list_has_the_five_latest_by_date(api, group):
    expenses = [add_expense(api, group if age % 2 else None, age_days=age) for age in range(7)]

    assert list_recent_expenses(api) == expenses[:5]


@pytest.mark.parametrize(("transaction_count", "expected_count"), [(4, 1), (5, 0)])
def test_expense_older_than_five_transactions_is_omitted(
    api, user, transaction_count, expected_count
):
    add_expense(api, age_days=2)
    for _ in range(transaction_count):
        fund_wallet(user, "1")

    assert len(list_recent_expenses(api)) == expected_count


def test_query_count_does_not_grow_with_groups_or_expenses(api, other_api, group):
    add_expense(api, group)
    expected_count = count_queries(list_recent_expenses, api=api)

    for _ in range(3):
        add_expense(api, create_joined_group(api, other_api))

    assert count_queries(list_recent_expenses, api=api) == expected_count
