from curlew.core.pagination import DEFAULT_PAGE_SIZE
from curlew.groups.tests.helpers import (
    SAM,
    edit_expense,
    get_group,
    get_overview,
    post_expense,
    post_group,
)
from curlew.splits.tests.helpers import create_equal_split
from dev.testing.records import count_queries


def list_titles(page):
    return [expense["title"] for expense in page["results"]]


def test_net_amount_covers_groups_and_splits_in_any_currency(api, other_api, user, expense):
    post_expense(api, post_group(api, [{"name": SAM}]).json(), payer=SAM, amount="10")
    create_equal_split(other_api, "9000", [user.mobile], currency="JPY")
    create_equal_split(api, "12", [other_api.device_login.user.mobile], currency="EUR")

    overview = get_overview(api)

    assert (overview["owedToMeAUD"], overview["owedByMeAUD"]) == ("70.00", "50.00")
    assert overview["netAUD"] == "20.00"


def test_net_amount_omits_an_open_invitation(api, other_api, other_user):
    post_expense(api, post_group(api, [{"name": "Jack", "mobile": other_user.mobile}]).json())

    assert get_overview(other_api)["netAUD"] == "0.00"


def test_most_recently_changed_group_is_first(api, group):
    post_group(api, [{"name": SAM}], name="Flat")

    post_expense(api, group)

    assert [item["name"] for item in get_overview(api)["groups"]] == ["Japan crew", "Flat"]


def test_expenses_are_ordered_by_date_and_then_by_creation(api, group):
    for title, date in [("Second", "2027-01-05"), ("First", "2027-01-04"), ("Third", "2027-01-05")]:
        post_expense(api, group, title=title, date=date)

    assert list_titles(get_group(api, group)["expenses"]) == ["Third", "Second", "First"]


def test_edited_date_moves_an_expense(api, group, expense):
    post_expense(api, group, title="Taxi")

    edit_expense(api, expense, date="2027-01-06")

    assert list_titles(get_group(api, group)["expenses"]) == ["Dinner", "Taxi"]


def test_day_total_includes_expenses_on_later_pages(api, group):
    for _ in range(3):
        post_expense(api, group)

    page = api.get("/api/v1/expenses", {"groupId": group["id"], "limit": 2}).json()

    assert page["days"] == [{"date": "2027-01-05", "totalAUD": "270.00"}]


def test_next_page_repeats_nothing_after_an_expense_is_added(api, group):
    for index in range(DEFAULT_PAGE_SIZE + 1):
        post_expense(api, group, title=f"Expense {index}")
    cursor = get_group(api, group)["expenses"]["nextCursor"]
    post_expense(api, group)

    page = api.get("/api/v1/expenses", {"groupId": group["id"], "cursor": cursor}).json()

    assert list_titles(page) == ["Expense 0"]


def test_query_count_of_a_group_does_not_grow_with_its_expenses(api, group, expense):
    expected_count = count_queries(get_group, api=api, group=group)
    for _ in range(5):
        post_expense(api, group)

    assert count_queries(get_group, api=api, group=group) == expected_count


def test_query_count_of_the_overview_does_not_grow_with_its_groups(api, other_user, group):
    expected_count = count_queries(get_overview, api=api)
    for _ in range(3):
        post_group(api, [{"name": "Jack", "mobile": other_user.mobile}])

    assert count_queries(get_overview, api=api) == expected_count
