import pytest

from curlew.sends.tests.helpers import UNREGISTERED_MOBILE
from curlew.splits.creation import SPLIT_CREATION_LIMIT
from curlew.splits.tests.helpers import (
    add_participant,
    build_unregistered_mobiles,
    cancel_split,
    create_custom_split,
    create_equal_split,
    decline_share,
    get_split,
    list_share_values,
    mark_share_paid,
    pay_share,
    replace_participant,
)
from dev.testing.one_time_codes import list_sms_texts
from dev.testing.rate_limits import consume_attempts
from dev.testing.records import list_notification_titles

NEW_MOBILE = "+61491570313"


@pytest.fixture
def custom_split(api, user):
    return create_custom_split(api, "90", [(user.mobile, "40"), (UNREGISTERED_MOBILE, "50")]).json()


def test_adding_a_person_divides_an_equal_split_again(api, split):
    split = add_participant(api, split, NEW_MOBILE).json()

    assert list_share_values(split, "amount") == ["22.50"] * 4


def test_added_person_is_invited(api, split):
    add_participant(api, split, NEW_MOBILE)

    assert "AUD 22.50" in list_sms_texts(NEW_MOBILE)[0]


def test_participant_is_told_that_their_share_fell(api, other_user, split):
    add_participant(api, split, NEW_MOBILE)

    assert other_user.notifications.latest("created_at").body == "Your share is now $22.50."


def test_participant_who_paid_before_an_addition_is_owed_the_difference(api, split, paid_share):
    assert add_participant(api, split, NEW_MOBILE).json()["shares"][1]["repaymentDue"] == "7.50"


def test_added_person_takes_over_one_cancelled_share(api, split):
    cancel_split(api, split)

    split = add_participant(api, split, NEW_MOBILE).json()

    assert (split["outstandingAmount"], split["unassignedAmount"]) == ("30.00", "30.00")


def test_adding_a_person_reopens_a_cancelled_split(api, split):
    cancel_split(api, split)

    assert add_participant(api, split, NEW_MOBILE).json()["state"] == "open"


def test_custom_amount_comes_out_of_the_share_of_the_owner(api, custom_split):
    split = add_participant(api, custom_split, NEW_MOBILE, amount="15").json()

    assert list_share_values(split, "amount") == ["25.00", "50.00", "15.00"]


def test_custom_amount_uses_the_unassigned_amount_first(api, custom_split):
    cancel_split(api, custom_split)

    split = add_participant(api, custom_split, NEW_MOBILE, amount="60").json()

    assert split["shares"][0]["amount"] == "30.00"


@pytest.mark.parametrize("body", [{}, {"amount": "40.01"}, {"amount": "1.005"}])
def test_missing_or_invalid_custom_amount_is_rejected(api, custom_split, body):
    response = add_participant(api, custom_split, NEW_MOBILE, **body)

    assert list(response.json()["fieldErrors"]) == ["amount"]


def test_person_who_paid_cannot_be_added_again(api, other_user, split, paid_share):
    response = add_participant(api, split, other_user.mobile)

    assert response.json()["message"] == "This person is already in the split."


def test_full_split_takes_no_one_else(api):
    split = create_equal_split(api, "90", build_unregistered_mobiles(19)).json()

    assert add_participant(api, split, NEW_MOBILE).status_code == 400


def test_additions_count_toward_the_creation_limit(api, user, split):
    consume_attempts(SPLIT_CREATION_LIMIT, user.id, remaining_count=1)

    assert add_participant(api, split, NEW_MOBILE).status_code == 429


def test_replacement_moves_the_request_to_the_new_person(api, share):
    shares = replace_participant(api, share, NEW_MOBILE, name="Priya").json()["shares"]

    assert [(share["name"], share["amount"], share["state"]) for share in shares[1::2]] == [
        ("Jack O.", "30.00", "cancelled"),
        ("Priya", "30.00", "requested"),
    ]


def test_rejected_replacement_keeps_the_request(api, split, share):
    replace_participant(api, share, UNREGISTERED_MOBILE)

    assert get_split(api, split)["shares"][1]["state"] == "requested"


def test_paid_share_cannot_be_replaced(api, paid_share):
    assert replace_participant(api, paid_share, NEW_MOBILE).json()["code"] == "share_not_open"


def test_share_paid_in_cash_counts_as_paid(api, share):
    split = mark_share_paid(api, share).json()

    assert (split["paidAmount"], split["shares"][1]["isPaidInCash"]) == ("60.00", True)


def test_share_paid_in_cash_cannot_be_paid_again(api, other_api, share):
    mark_share_paid(api, share)

    assert pay_share(other_api, share).json()["code"] == "share_not_open"


def test_participant_is_told_that_their_share_was_marked_paid(api, other_user, share):
    mark_share_paid(api, share)

    assert list_notification_titles(other_user)[-1] == "Mia T. marked your share as paid"


def test_participant_cannot_mark_their_own_share_paid(other_api, share):
    assert mark_share_paid(other_api, share).status_code == 404


def test_declined_share_can_be_marked_paid(api, other_api, share):
    decline_share(other_api, share)

    assert mark_share_paid(api, share).json()["paidAmount"] == "60.00"


def test_declined_share_that_was_taken_over_cannot_be_marked_paid(api, other_api, split, share):
    decline_share(other_api, share)
    add_participant(api, split, NEW_MOBILE)

    assert mark_share_paid(api, share).json()["code"] == "no_amount_left"
