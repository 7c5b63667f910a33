from collections import Counter
from functools import partial
from itertools import chain

import pytest

from curlew.sends.tests.helpers import post_send
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import fund_wallet, get_balance

pytestmark = pytest.mark.django_db(transaction=True)


@pytest.fixture(autouse=True)
def _prepare_known_recipients(api, user, other_api, other_user):
    """Leave each user with AUD 1,000 and with no need of step-up to pay the other."""
    fund_wallet(user, "1000")
    fund_wallet(other_user, "1000")
    post_send(api, "1", mobile=other_user.mobile)
    post_send(other_api, "1", mobile=user.mobile)


def send_without_proof(api, recipient, amount, key=None):
    return post_send(api, amount, mobile=recipient.mobile, key=key, proof=None)


def send_20_times(api, recipient, amount):
    return [send_without_proof(api, recipient, amount).status_code for _ in range(20)]


def test_200_sends_between_two_users_keep_their_total(api, user, other_api, other_user):
    directions = [
        partial(send_20_times, api, other_user, "3"),
        partial(send_20_times, other_api, user, "1"),
    ]

    status_codes_by_thread = run_concurrently(directions * 5)

    assert Counter(chain(*status_codes_by_thread)) == {201: 200}
    assert (get_balance(user), get_balance(other_user)) == (800, 1200)


def test_concurrent_sends_cannot_overdraw(api, user, other_user):
    run_concurrently([partial(send_without_proof, api, other_user, "300")] * 6)

    assert (get_balance(user), get_balance(other_user)) == (100, 1900)


def test_concurrent_sends_with_one_key_debit_once(api, user, other_user):
    responses = run_concurrently(
        [partial(send_without_proof, api, other_user, "300", key="key-1")] * 6
    )

    assert {response.status_code for response in responses} == {201}
    assert get_balance(user) == 700
