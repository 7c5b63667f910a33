import pytest

from curlew.sends.limits import SEND_NOTIFICATION_LIMIT, SMALL_SEND_LIMIT
from curlew.sends.tests.helpers import post_send
from dev.testing.factories import create_user, fund_wallet, get_balance


@pytest.fixture(autouse=True)
def _fund_wallets(user):
    fund_wallet(user, "100")
    fund_wallet(user, "1000", "IDR")


@pytest.fixture
def exhausted_limit(api, other_user):
    for _ in range(SMALL_SEND_LIMIT.max_attempts):
        send_one_rupiah(api, other_user)


def send_one_rupiah(api, recipient, **fields):
    return post_send(api, "1", currency="IDR", mobile=recipient.mobile, **fields)


def test_small_sends_to_one_recipient_are_limited(api, other_user, exhausted_limit):
    assert send_one_rupiah(api, other_user).json()["code"] == "throttled"


def test_other_recipients_are_counted_separately(api, exhausted_limit):
    assert send_one_rupiah(api, create_user()).status_code == 201


def test_larger_send_is_accepted_past_the_limit(api, other_user, exhausted_limit):
    assert post_send(api, "1", mobile=other_user.mobile).status_code == 201


def test_rejected_sends_do_not_count(api, other_user):
    for _ in range(SMALL_SEND_LIMIT.max_attempts):
        send_one_rupiah(api, other_user, proof=None)

    assert send_one_rupiah(api, other_user).status_code == 201


def test_sends_past_the_notification_limit_arrive_silently(api, other_user):
    max_count = SEND_NOTIFICATION_LIMIT.max_attempts
    for _ in range(max_count + 1):
        post_send(api, "1", mobile=other_user.mobile)

    assert (get_balance(other_user), other_user.notifications.count()) == (max_count + 1, max_count)
