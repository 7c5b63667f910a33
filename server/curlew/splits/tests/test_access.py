from curlew.splits.tests.helpers import (
    add_participant,
    cancel_share,
    cancel_split,
    decline_share,
    get_split,
    list_share_values,
)


def test_cancelled_participant_cannot_read_the_split(api, other_api, split, share):
    cancel_share(api, share)

    assert get_split(other_api, split)["code"] == "not_found"


def test_cancelled_request_is_not_listed(api, other_api, share):
    cancel_share(api, share)

    assert other_api.get("/api/v1/split-shares").json()["results"] == []


def test_inbox_of_a_cancelled_participant_loses_the_title(api, other_api, split, share):
    cancel_share(api, share)

    assert split["title"] not in other_api.get("/api/v1/notifications").text


def test_inbox_loses_the_title_of_a_split_that_had_changed(api, other_api, split, share):
    add_participant(api, split, "+61491570313")

    cancel_share(api, share)

    assert split["title"] not in other_api.get("/api/v1/notifications").text


def test_owner_can_end_the_access_of_a_participant_who_declined(api, other_api, split, share):
    decline_share(other_api, share)

    cancel_share(api, share)

    assert get_split(other_api, split)["code"] == "not_found"


def test_participant_who_paid_can_read_a_cancelled_split(api, other_api, split, paid_share):
    cancel_split(api, split)

    assert get_split(other_api, split)["state"] == "cancelled"


def test_other_participants_do_not_see_a_cancelled_share(api, other_api, split, invited_share):
    cancel_share(api, invited_share)

    assert list_share_values(get_split(other_api, split), "name") == ["Mia T.", "Jack O."]
