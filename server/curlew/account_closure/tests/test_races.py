import time

import pytest

from curlew.account_closure.tests.helpers import close_account, list_payout_amounts
from curlew.back_office.ledger_verification import find_ledger_violations
from curlew.sends.tests.helpers import post_send
from dev.testing.api import create_api_client
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import fund_wallet, get_balance
from dev.testing.purchases import PurchaseSimulator
from dev.testing.records import get_nonzero_balances

pytestmark = pytest.mark.django_db(transaction=True)

# Start the competing request before, during and after the closure's transaction.
with_start_delays = pytest.mark.parametrize("delay_seconds", [0, 0.03, 0.3])


@with_start_delays
def test_racing_payment_is_paid_out_or_stays_with_its_sender(
    api, user, other_api, other_user, delay_seconds
):
    fund_wallet(user, "100")
    fund_wallet(other_user, "20")

    def send_payment():
        time.sleep(delay_seconds)
        post_send(other_api, "20", mobile=user.mobile)

    run_concurrently([lambda: close_account(api), send_payment])

    assert get_nonzero_balances(user) == {}
    assert sum(list_payout_amounts(user)) + get_balance(other_user) == 120


@with_start_delays
def test_either_the_closure_or_a_racing_authorization_succeeds(api, user, card, delay_seconds):
    fund_wallet(user, "100")

    def request_authorization():
        time.sleep(delay_seconds)
        return PurchaseSimulator(card).send_event("authorization", "40")

    response, decision = run_concurrently([lambda: close_account(api), request_authorization])

    assert (response.status_code, decision["approved"]) in [(201, False), (409, True)]
    assert find_ledger_violations() == []


def test_closures_from_several_devices_pay_out_once(user):
    fund_wallet(user, "100")
    apis = [create_api_client(user) for _ in range(4)]

    responses = run_concurrently([lambda api=api: close_account(api) for api in apis])

    assert sorted(response.status_code for response in responses) == [201, 401, 401, 401]
    assert list_payout_amounts(user) == [100]
