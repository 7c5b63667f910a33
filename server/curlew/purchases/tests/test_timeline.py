from datetime import date

import pytest

from curlew.purchases.selectors import list_timeline_steps
from curlew.purchases.tasks import release_expired_holds


@pytest.fixture
def fetch_detail(api, purchase):
    return lambda: api.get(f"/api/v1/transactions/{purchase.get_record().transaction_id}").json()


def list_steps(detail):
    return [(step["type"], step["amount"]) for step in detail["purchase"]["timeline"]]


def test_timeline_follows_a_hold_to_its_final_charge(purchase, fetch_detail):
    purchase.send_event("authorization", "100")
    purchase.send_event("increment", "50")
    purchase.send_event("capture", "60", is_final=False)
    purchase.send_event("capture", "70")

    assert list_steps(fetch_detail()) == [
        ("held", "100.00"),
        ("raised", "50.00"),
        ("charged", "60.00"),
        ("charged", "70.00"),
        ("released", "20.00"),
    ]


def test_timeline_lists_what_happened_after_the_charge(purchase, fetch_detail):
    purchase.send_event("purchase", "100")

    for event_type in ["capture_reversal", "refund_authorization", "refund", "refund_reversal"]:
        purchase.send_event(event_type, "10")

    assert list_steps(fetch_detail())[1:] == [
        ("charge_reversed", "10.00"),
        ("refund_announced", "10.00"),
        ("refunded", "10.00"),
        ("refund_reversed", "10.00"),
    ]


def test_timeline_shows_that_an_announced_refund_was_cancelled(purchase, fetch_detail):
    purchase.send_event("purchase", "100")
    purchase.send_event("refund_authorization", "40")

    purchase.send_event("refund_authorization", "0")

    assert list_steps(fetch_detail())[-1] == ("refund_cancelled", "40.00")


def test_timeout_is_dated_by_the_release_of_its_hold(purchase, clock):
    purchase.send_event("authorization", "100")
    clock.move_to("2027-01-16T12:00Z")

    release_expired_holds()

    _, release_step = list_timeline_steps(purchase=purchase.get_record())
    assert release_step.occurred_at.date() == date(2027, 1, 16)


def test_timeline_omits_repeated_and_declined_requests(purchase, fetch_detail):
    purchase.send_event("authorization", "100")

    purchase.send_event("authorization", "100")
    purchase.send_event("increment", "500")

    assert list_steps(fetch_detail()) == [("held", "100.00")]


def test_withdrawal_shows_the_fee_of_the_atm_owner(purchase, fetch_detail):
    purchase.send_event("purchase", "103", payment_channel="atm", operator_fee="3")

    assert fetch_detail()["purchase"]["operatorFee"] == "3.00"


@pytest.mark.parametrize(("event_type", "expected"), [("authorization", False), ("capture", True)])
def test_reversed_row_says_whether_it_had_been_charged(
    purchase, fetch_detail, event_type, expected
):
    purchase.send_event(event_type, "50")

    purchase.send_event("reversal", "50")

    assert fetch_detail()["isChargeReversed"] is expected


def test_charge_that_is_presented_again_is_not_reversed(purchase, fetch_detail):
    for event_type in ["capture", "capture_reversal", "capture"]:
        purchase.send_event(event_type, "40")

    assert fetch_detail()["isChargeReversed"] is False


def test_capture_reversal_of_zero_does_not_mark_the_charge_as_reversed(purchase, fetch_detail):
    purchase.send_event("capture", "40")

    purchase.send_event("capture_reversal", "0")

    assert fetch_detail()["isChargeReversed"] is False
