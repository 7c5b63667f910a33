from curlew.splits.services import withdraw_from_open_splits
from curlew.splits.tests.helpers import (
    cancel_share,
    cancel_split,
    decline_share,
    get_split,
    list_share_values,
)
from dev.testing.records import list_notification_titles


def test_participant_can_decline_their_share(other_api, share):
    split = decline_share(other_api, share).json()

    assert list_share_values(split, "state") == ["paid", "declined", "requested"]


def test_owner_is_notified_of_a_decline(user, other_api, share):
    decline_share(other_api, share)

    assert list_notification_titles(user) == ["Jack O. declined your request"]


def test_only_its_participant_can_decline_a_share(api, share):
    assert decline_share(api, share).status_code == 404


def test_paid_share_cannot_be_declined(other_api, paid_share):
    assert decline_share(other_api, paid_share).json()["code"] == "share_not_open"


def test_owner_can_cancel_one_share(api, share):
    split = cancel_share(api, share).json()

    assert list_share_values(split, "state") == ["paid", "cancelled", "requested"]


def test_participant_is_notified_of_a_cancelled_share(api, other_user, share):
    cancel_share(api, share)

    assert list_notification_titles(other_user)[-1] == "Mia T. cancelled a request"


def test_only_the_owner_can_cancel_a_share(other_api, share):
    assert cancel_share(other_api, share).status_code == 404


def test_paid_share_cannot_be_cancelled(api, paid_share):
    assert cancel_share(api, paid_share).json()["code"] == "share_not_open"


def test_split_stays_open_while_a_share_is_requested(api, split, paid_share):
    assert get_split(api, split)["state"] == "open"


def test_split_completes_when_its_last_share_is_resolved(api, paid_share, invited_share):
    assert cancel_share(api, invited_share).json()["state"] == "completed"


def test_cancelled_split_keeps_its_paid_shares(api, split, paid_share):
    split = cancel_split(api, split).json()

    assert split["state"] == "cancelled"
    assert list_share_values(split, "state") == ["paid", "paid", "cancelled"]


def test_participant_is_notified_of_a_cancelled_split(api, other_user, split):
    cancel_split(api, split)

    assert list_notification_titles(other_user)[-1] == "Mia T. cancelled a request"


def test_only_the_owner_can_cancel_a_split(other_api, split):
    assert cancel_split(other_api, split).status_code == 404


def test_withdrawal_cancels_the_open_splits_of_the_user(api, user, split):
    withdraw_from_open_splits(user=user)

    assert get_split(api, split)["state"] == "cancelled"


def test_withdrawal_declines_the_requested_shares_of_the_user(api, other_user, split):
    withdraw_from_open_splits(user=other_user)

    assert list_share_values(get_split(api, split), "state") == ["paid", "declined", "requested"]
