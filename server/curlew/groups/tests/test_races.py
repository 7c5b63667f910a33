import uuid
from functools import partial

import pytest

from curlew.groups.tests.helpers import (
    JACK,
    MIA,
    SAM,
    edit_expense,
    get_balances,
    get_group,
    post_expense,
    record_payment,
    send_payment,
    share_latest_purchase,
)
from dev.testing.api import create_api_client
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import fund_wallet, get_balance
from dev.testing.purchases import PurchaseSimulator

pytestmark = pytest.mark.django_db(transaction=True)


def list_status_codes(responses):
    return sorted(response.status_code for response in responses)


def test_concurrent_expenses_all_count(api, user, other_user, group):
    clients = [create_api_client(author) for author in [user, other_user] * 3]

    run_concurrently([partial(post_expense, client, group) for client in clients])

    assert get_balances(api, group) == {MIA: "90.00", JACK: "90.00", SAM: "-180.00"}


def test_concurrent_requests_with_one_id_add_one_expense(api, user, group):
    send_request = partial(post_expense, group=group, id=str(uuid.uuid4()))

    responses = run_concurrently([partial(send_request, create_api_client(user)) for _ in range(3)])

    assert list_status_codes(responses) == [201, 201, 201]
    assert get_group(api, group)["expenseCount"] == 1


def test_one_of_two_concurrent_edits_gets_a_conflict(api, other_api, expense):
    responses = run_concurrently(
        [
            partial(edit_expense, api, expense, amount="30"),
            partial(edit_expense, other_api, expense, amount="60"),
        ]
    )

    assert list_status_codes(responses) == [200, 409]


def test_debt_that_two_phones_send_at_once_is_paid_once(user, other_user, group, expense):
    fund_wallet(other_user, "100")
    clients = [create_api_client(other_user) for _ in range(2)]

    run_concurrently([partial(send_payment, client, group, MIA, "30") for client in clients])

    assert get_balance(user) == 30


def test_debt_that_is_sent_and_recorded_at_once_is_settled_once(
    api, other_api, other_user, group, expense
):
    fund_wallet(other_user, "100")

    responses = run_concurrently(
        [
            partial(send_payment, other_api, group, MIA, "30"),
            partial(record_payment, api, group, JACK, MIA, "30"),
        ]
    )

    assert list_status_codes(responses) == [201, 409]


def test_refund_and_send_at_once_both_count(api, other_api, user, other_user, card, group):
    fund_wallet(user, "90")
    fund_wallet(other_user, "10")
    purchase = PurchaseSimulator(card)
    purchase.settle_amount("90")
    share_latest_purchase(api, group)

    run_concurrently(
        [
            partial(purchase.send_event, "refund", "30"),
            partial(send_payment, other_api, group, MIA, "10"),
        ]
    )

    assert get_balances(api, group) == {MIA: "30.00", JACK: "-10.00", SAM: "-20.00"}
