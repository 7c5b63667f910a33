import pytest

from curlew.sends.tests.helpers import UNREGISTERED_MOBILE
from curlew.splits.tests.helpers import (
    cancel_split,
    create_equal_split,
    decline_share,
    get_split,
    list_share_values,
)
from dev.testing.records import update_record


def list_ids(api, path, **query):
    return [result["id"] for result in api.get(path, query).json()["results"]]


def test_owner_sees_full_numbers(user, other_user, split):
    expected_mobiles = [user.mobile, other_user.mobile, UNREGISTERED_MOBILE]

    assert list_share_values(split, "participantMobile") == expected_mobiles


def test_participant_sees_only_the_last_digits_of_numbers(other_api, split):
    split = get_split(other_api, split)

    assert list_share_values(split, "participantMobile") == [None, None, None]
    assert split["shares"][2]["mobileLastDigits"] == "158"


def test_detail_marks_the_share_of_the_reader(other_api, split):
    assert list_share_values(get_split(other_api, split), "isMine") == [False, True, False]


def test_split_is_listed_for_its_owner_only(api, other_api, split):
    assert list_ids(api, "/api/v1/splits") == [split["id"]]
    assert list_ids(other_api, "/api/v1/splits") == []


def test_splits_are_filtered_by_state(api, split):
    cancel_split(api, create_equal_split(api, "10", [UNREGISTERED_MOBILE]).json())

    assert list_ids(api, "/api/v1/splits", state="open") == [split["id"]]


def test_share_requests_omit_the_share_of_the_owner(api, other_api, share):
    assert list_ids(other_api, "/api/v1/split-shares") == [share["id"]]
    assert list_ids(api, "/api/v1/split-shares") == []


def test_share_requests_are_filtered_by_state(other_api, share):
    decline_share(other_api, share)

    assert list_ids(other_api, "/api/v1/split-shares", state="requested") == []


def test_next_page_has_the_older_split(api, split):
    create_equal_split(api, "10", [UNREGISTERED_MOBILE])

    cursor = api.get("/api/v1/splits", {"limit": 1}).json()["nextCursor"]

    assert list_ids(api, "/api/v1/splits", cursor=cursor) == [split["id"]]


def test_summary_counts_all_open_requests_and_lists_the_newest(api, other_api, other_user):
    for title in ["Bus", "Lunch", "Museum", "Taxi"]:
        create_equal_split(api, "10", [other_user.mobile], title=title)

    summary = other_api.get("/api/v1/splits/summary").json()

    assert summary["openRequestCount"] == 4
    assert [request["title"] for request in summary["openRequests"]] == ["Taxi", "Museum", "Lunch"]


def test_summary_totals_what_the_user_is_owed_by_currency(api, other_user, split):
    create_equal_split(api, "1000", [other_user.mobile], currency="JPY")

    assert api.get("/api/v1/splits/summary").json()["owedToMe"] == [
        {"currency": "AUD", "amount": "60.00"},
        {"currency": "JPY", "amount": "500"},
    ]


def test_summary_totals_what_the_user_owes(other_api, split):
    summary = other_api.get("/api/v1/splits/summary").json()

    assert summary["owedByMe"] == [{"currency": "AUD", "amount": "30.00"}]


def test_recent_participants_appear_once_with_the_latest_first(api, other_user, split):
    create_equal_split(api, "10", [UNREGISTERED_MOBILE])

    assert api.get("/api/v1/splits/recent-participants").json() == [
        {"mobile": UNREGISTERED_MOBILE, "name": None},
        {"mobile": other_user.mobile, "name": "Jack O."},
    ]


def test_recent_participants_omit_a_number_that_its_account_lost(api, other_user, split):
    update_record(other_user, mobile_confirmed_at=None)

    participants = api.get("/api/v1/splits/recent-participants").json()

    assert [participant["mobile"] for participant in participants] == [UNREGISTERED_MOBILE]


def test_limits_are_reported(api):
    assert api.get("/api/v1/splits/limits").json() == {
        "minParticipantCount": 2,
        "maxParticipantCount": 20,
        "maxTitleLength": 80,
        "maxNameLength": 60,
    }


@pytest.mark.parametrize(
    ("path", "query_count"),
    [("splits", 3), ("split-shares", 2), ("splits/summary", 5), ("splits/recent-participants", 2)],
)
def test_list_runs_a_fixed_number_of_queries(
    api, user, other_api, other_user, path, query_count, django_assert_num_queries
):
    for _ in range(3):
        create_equal_split(api, "90", [other_user.mobile, UNREGISTERED_MOBILE])
        create_equal_split(other_api, "90", [user.mobile])

    with django_assert_num_queries(query_count):
        api.get(f"/api/v1/{path}")


def test_detail_runs_a_fixed_number_of_queries(api, split, django_assert_num_queries):
    with django_assert_num_queries(3):
        get_split(api, split)
