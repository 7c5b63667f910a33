import pytest
from django.utils import timezone

from curlew.sends.payees import RECIPIENT_LOOKUP_LIMIT
from curlew.sends.tests.helpers import (
    UNREGISTERED_MOBILE,
    add_app_payee,
    consume_lookups,
    look_up_recipient,
    post_send,
)
from dev.testing.factories import create_user


def test_lookup_shows_the_first_name_and_last_initial(api, other_user):
    assert look_up_recipient(api, other_user.mobile).json()["name"] == "Jack O."


@pytest.mark.parametrize("notation", ["0491 570 006", "+61 491 570 006", "(04) 9157-0006"])
def test_lookup_accepts_any_notation(api, notation):
    create_user(mobile="+61491570006")

    assert look_up_recipient(api, notation).json()["mobile"] == "+61491570006"


@pytest.mark.parametrize(
    "fields",
    [{"mobile_confirmed_at": None}, {"kyc_state": "pending"}, {"closed_at": timezone.now()}],
    ids=["unconfirmed", "unverified", "closed"],
)
def test_account_that_cannot_receive_is_not_found(api, fields):
    recipient = create_user(**fields)

    assert look_up_recipient(api, recipient.mobile).json()["code"] == "recipient_not_found"


def test_own_number_is_rejected(api, user):
    assert look_up_recipient(api, user.mobile).json()["code"] == "recipient_is_self"


def test_lookup_does_not_save_a_payee(api, other_user):
    look_up_recipient(api, other_user.mobile)

    assert api.get("/api/v1/payees").json() == []


def test_lookup_of_an_unregistered_number_counts_toward_the_limit(api, user, other_user):
    consume_lookups(user, remaining_count=1)
    look_up_recipient(api, UNREGISTERED_MOBILE)

    assert look_up_recipient(api, other_user.mobile).status_code == 429


def test_limit_ends_with_its_window(api, user, other_user, clock):
    consume_lookups(user)
    clock.shift(RECIPIENT_LOOKUP_LIMIT.window)

    assert look_up_recipient(api, other_user.mobile).status_code == 200


def test_recipient_found_before_is_exempt_from_the_limit(api, user, other_user):
    consume_lookups(user, remaining_count=1)
    look_up_recipient(api, other_user.mobile)

    assert look_up_recipient(api, other_user.mobile).status_code == 200


def test_send_by_mobile_is_throttled(api, user, other_user):
    consume_lookups(user)

    assert post_send(api, "10", mobile=other_user.mobile).status_code == 429


def test_send_to_an_unregistered_number_counts_toward_the_limit(api, user, other_user):
    consume_lookups(user, remaining_count=1)
    post_send(api, "10", mobile=UNREGISTERED_MOBILE)

    assert look_up_recipient(api, other_user.mobile).status_code == 429


def test_send_rejected_for_insufficient_funds_counts_toward_the_limit(api, user, other_user):
    consume_lookups(user, remaining_count=1)
    post_send(api, "10", mobile=other_user.mobile)

    assert look_up_recipient(api, UNREGISTERED_MOBILE).status_code == 429


def test_adding_a_payee_counts_toward_the_limit(api, user, other_user):
    consume_lookups(user, remaining_count=1)
    add_app_payee(api, UNREGISTERED_MOBILE)

    assert add_app_payee(api, other_user.mobile).status_code == 429
