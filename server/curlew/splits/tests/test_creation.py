import pytest

from curlew.sends.tests.helpers import consume_lookups
from curlew.splits.creation import SPLIT_CREATION_LIMIT
from curlew.splits.models import BillSplit
from curlew.splits.tests.helpers import (
    build_unregistered_mobiles,
    create_custom_split,
    create_equal_split,
    list_share_values,
)
from dev.testing.rate_limits import consume_attempts

MOBILES = build_unregistered_mobiles(2)


def test_share_of_the_owner_starts_as_paid(split):
    assert list_share_values(split, "state") == ["paid", "requested", "requested"]


def test_owner_has_the_share_of_their_own_number(api, user):
    participants = [{"mobile": mobile} for mobile in [*MOBILES, user.mobile]]

    split = create_equal_split(api, "90", [], participants=participants).json()

    assert list_share_values(split, "isOwner") == [False, False, True]


def test_equal_split_gives_an_unlisted_owner_no_share(api):
    participants = [{"mobile": mobile} for mobile in build_unregistered_mobiles(3)]

    split = create_equal_split(api, "90", [], participants=participants).json()

    assert [(share["amount"], share["isOwner"]) for share in split["shares"]] == [
        ("30.00", False)
    ] * 3


def test_number_in_three_notations_is_one_participant(api):
    notations = ["0491 570 006", "+61 491 570 006", "(04) 9157-0006"]

    split = create_equal_split(api, "90", notations).json()

    assert list_share_values(split, "amount") == ["45.00", "45.00"]


@pytest.mark.parametrize(
    ("other_participant_count", "expected_status_code"), [(0, 400), (1, 201), (19, 201), (20, 400)]
)
def test_split_has_2_to_20_participants(api, other_participant_count, expected_status_code):
    response = create_equal_split(api, "90", build_unregistered_mobiles(other_participant_count))

    assert response.status_code == expected_status_code


def test_total_too_small_for_every_share_is_rejected(api):
    assert list(create_equal_split(api, "0.02", MOBILES).json()["fieldErrors"]) == ["total"]


@pytest.mark.parametrize("total", ["-5", "0", "NaN", "1" * 30, "90.001"])
def test_invalid_total_is_rejected(api, total):
    assert list(create_equal_split(api, total, MOBILES).json()["fieldErrors"]) == ["total"]


def test_invalid_mobile_is_reported_by_index(api):
    response = create_equal_split(api, "90", ["123", MOBILES[0]])

    assert list(response.json()["fieldErrors"]) == ["participants.1.mobile"]


@pytest.mark.parametrize(
    "participants", [None, MOBILES[0], MOBILES, [None], [{}], [{"mobile": MOBILES[0]}] * 101]
)
def test_malformed_participant_list_is_rejected(api, participants):
    response = create_equal_split(api, "90", [], participants=participants)

    assert response.json()["code"] == "validation_failed"


def test_equal_split_with_amounts_is_rejected(api):
    participants = [{"mobile": MOBILES[0], "amount": "60"}]

    assert create_equal_split(api, "90", [], participants=participants).status_code == 400


def test_custom_split_keeps_its_amounts(api, user):
    split = create_custom_split(api, "90", [(user.mobile, "10"), (MOBILES[0], "80")]).json()

    assert list_share_values(split, "amount") == ["10.00", "80.00"]


def test_custom_split_gives_an_unlisted_owner_no_share(api):
    split = create_custom_split(api, "90", [(MOBILES[0], "10"), (MOBILES[1], "80")]).json()

    assert list_share_values(split, "participantMobile") == MOBILES


def test_custom_shares_must_equal_the_total(api, user):
    shares = [(user.mobile, "30"), (MOBILES[0], "30"), (MOBILES[1], "20")]

    assert create_custom_split(api, "90", shares).json()["message"] == "Shares must equal total"


@pytest.mark.parametrize(("first_amount", "second_amount"), [("0", "90"), ("0.005", "89.995")])
def test_invalid_custom_share_is_rejected(api, first_amount, second_amount):
    shares = [(MOBILES[0], first_amount), (MOBILES[1], second_amount)]

    response = create_custom_split(api, "90", shares)

    assert list(response.json()["fieldErrors"]) == ["participants.0.amount"]


def test_custom_share_without_an_amount_is_rejected(api):
    response = create_equal_split(api, "90", MOBILES, mode="custom")

    assert list(response.json()["fieldErrors"]) == ["participants.0.amount"]


def test_repeated_number_in_a_custom_split_is_rejected(api):
    response = create_custom_split(api, "90", [("0491 570 006", "45"), ("+61491570006", "45")])

    assert list(response.json()["fieldErrors"]) == ["participants.1.mobile"]


def test_participant_is_notified(split, other_user):
    notification = other_user.notifications.get()

    assert notification.body == "Your share of Dinner is $30.00."
    assert str(notification.subject_id) == split["id"]


def test_retry_with_the_same_key_creates_one_split(api):
    create_equal_split(api, "90", MOBILES, key="key-1")
    create_equal_split(api, "90", MOBILES, key="key-1")

    assert BillSplit.objects.count() == 1


def test_each_new_number_counts_toward_the_lookup_limit(api, user):
    consume_lookups(user, remaining_count=1)

    assert create_equal_split(api, "90", MOBILES).status_code == 429


def test_number_with_an_open_invite_is_exempt_from_the_lookup_limit(api, user):
    consume_lookups(user, remaining_count=2)
    create_equal_split(api, "90", MOBILES)

    assert create_equal_split(api, "60", MOBILES).status_code == 201


@pytest.mark.parametrize("title", ["Dinner\u202e", "\x1bDinner\r\n", "Dinner\x00"])
def test_title_cannot_reorder_or_break_the_request(api, other_user, title):
    create_equal_split(api, "90", [other_user.mobile], title=title)

    assert other_user.notifications.get().body == "Your share of Dinner is $45.00."


def test_title_of_only_unprintable_characters_is_rejected(api):
    response = create_equal_split(api, "90", MOBILES, title="\u202e\x07")

    assert list(response.json()["fieldErrors"]) == ["title"]


def test_splits_are_throttled(api, user):
    consume_attempts(SPLIT_CREATION_LIMIT, user.id, remaining_count=1)

    responses = [create_equal_split(api, "90", MOBILES) for _ in range(2)]

    assert [response.status_code for response in responses] == [201, 429]
