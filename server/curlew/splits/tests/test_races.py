import time
from collections import Counter
from functools import partial
from threading import Event

import pytest
from django.db.transaction import atomic
from django.utils import timezone

from curlew.sends.tests.helpers import add_bank_payee, post_send
from curlew.splits import creation, payments
from curlew.splits.services import attach_invited_shares
from curlew.splits.tests.helpers import (
    build_unregistered_mobiles,
    cancel_share,
    create_equal_split,
    get_split,
    pay_share,
    remind_participants,
    repay_share,
    split_purchase,
)
from dev.testing.api import create_api_client
from dev.testing.concurrency import START_TIMEOUT_SECONDS, run_concurrently
from dev.testing.factories import create_user, fund_wallet, get_balance
from dev.testing.records import update_record

pytestmark = pytest.mark.django_db(transaction=True)

ROUND_COUNT = 10
INTERLEAVING_DELAY_SECONDS = 0.3


def run_interleaved(monkeypatch, delayed_function, *, first, second):
    """Start `second` while `first` is delayed at `delayed_function`, a (module, name) pair."""
    original_function = getattr(*delayed_function)
    delay_started = Event()

    def call_after_delay(*args, **kwargs):
        delay_started.set()
        time.sleep(INTERLEAVING_DELAY_SECONDS)
        return original_function(*args, **kwargs)

    def run_second():
        assert delay_started.wait(START_TIMEOUT_SECONDS)
        return second()

    monkeypatch.setattr(*delayed_function, call_after_delay)
    return run_concurrently([first, run_second])


def test_pay_and_cancel_on_one_share_give_exactly_one_outcome(api, other_api, other_user):
    for _ in range(ROUND_COUNT):
        fund_wallet(other_user, "30")
        initial_balance = get_balance(other_user)
        split = create_equal_split(api, "60", [other_user.mobile]).json()
        share = split["shares"][1]

        payment, cancellation = run_concurrently(
            [partial(pay_share, other_api, share), partial(cancel_share, api, share)]
        )

        state = get_split(api, split)["shares"][1]["state"]
        debited_amount = initial_balance - get_balance(other_user)
        outcome = (payment.status_code, cancellation.status_code, state, debited_amount)
        assert outcome in [(201, 409, "paid", 30), (409, 200, "cancelled", 0)]


def test_cancellation_waits_for_a_payment_in_progress(
    api, other_api, other_user, share, monkeypatch
):
    fund_wallet(other_user, "30")

    payment, cancellation = run_interleaved(
        monkeypatch,
        (payments, "pay_user"),
        first=partial(pay_share, other_api, share),
        second=partial(cancel_share, api, share),
    )

    assert (payment.status_code, cancellation.status_code) == (201, 409)


def test_concurrent_payments_of_one_share_debit_once(other_api, other_user, share):
    fund_wallet(other_user, "300")

    run_concurrently([partial(pay_share, other_api, share)] * 5)

    assert get_balance(other_user) == 270


def test_concurrent_splits_of_one_purchase_create_one(api, other_user, purchase):
    responses = run_concurrently(
        [partial(split_purchase, api, purchase, "90", [other_user.mobile])] * 4
    )

    assert Counter(response.status_code for response in responses) == {201: 1, 409: 3}


def test_refund_during_a_payment_makes_the_payment_due_back(
    api, other_api, other_user, purchase, monkeypatch
):
    fund_wallet(other_user, "45")
    split = split_purchase(api, purchase, "90", [other_user.mobile]).json()

    run_interleaved(
        monkeypatch,
        (payments, "pay_user"),
        first=partial(pay_share, other_api, split["shares"][1]),
        second=partial(purchase.send_event, "reversal", "90"),
    )

    assert get_split(api, split)["repaymentDue"] == "45.00"


def test_concurrent_repayments_of_one_share_pay_once(api, other_api, other_user, purchase):
    fund_wallet(other_user, "45")
    share = split_purchase(api, purchase, "90", [other_user.mobile]).json()["shares"][1]
    pay_share(other_api, share)
    purchase.send_event("reversal", "90")

    run_concurrently([partial(repay_share, api, share)] * 4)

    assert get_balance(other_user) == 45


def test_cap_is_enforced_under_concurrent_sends_and_share_payments(api, user):
    fund_wallet(user, "20000")
    bank_payee = add_bank_payee(api).json()
    # Five first payments of 200 complete step-up, and leave 4,000 of the cap.
    post_send(api, "200", payeeId=bank_payee["id"])
    requests = []
    for _ in range(4):
        owner = create_user()
        post_send(api, "200", mobile=owner.mobile)
        split = create_equal_split(create_api_client(owner), "2000", [user.mobile]).json()
        requests += [
            partial(pay_share, api, split["shares"][1], proof=None),
            partial(post_send, api, "1000", mobile=owner.mobile, proof=None),
            partial(post_send, api, "1000", payeeId=bank_payee["id"], proof=None),
        ]

    responses = run_concurrently(requests)

    outcomes = Counter(response.json().get("code", "paid") for response in responses)
    assert outcomes == {"paid": 4, "cap_exceeded": 8}
    assert get_balance(user) == 15_000


def test_concurrent_reminders_remind_once(api, split):
    responses = run_concurrently([partial(remind_participants, api, split)] * 4)

    assert Counter(response.status_code for response in responses) == {200: 1, 429: 3}


def test_owners_inviting_the_same_numbers_in_opposite_order_do_not_deadlock(api, other_api):
    mobiles = build_unregistered_mobiles(10)

    responses = run_concurrently(
        [
            partial(create_equal_split, api, "110", mobiles),
            partial(create_equal_split, other_api, "110", mobiles[::-1]),
        ]
    )

    assert [response.status_code for response in responses] == [201, 201]


def test_share_attaches_when_its_number_is_confirmed_during_creation(api, monkeypatch):
    invitee = create_user(mobile_confirmed_at=None)

    @atomic
    def confirm_mobile():
        update_record(invitee, mobile_confirmed_at=timezone.now())
        attach_invited_shares(user=invitee)

    run_interleaved(
        monkeypatch,
        (creation, "send_invites"),
        first=partial(create_equal_split, api, "60", [invitee.mobile]),
        second=confirm_mobile,
    )

    assert invitee.split_shares.count() == 1
