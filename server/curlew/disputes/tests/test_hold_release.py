import pytest

from curlew.disputes.tests.helpers import post_dispute
from curlew.purchases.tests.helpers import get_balance_and_hold
from dev.testing.disputes import create_dispute
from dev.testing.operators import run_operator_action
from dev.testing.uploads import create_upload


def request_release(api, purchase, **fields):
    body = {"reason": "hold_not_released", "attachments": [create_upload("PDF")]} | fields
    return post_dispute(api, purchase.get_record().transaction_id, **body).json()


@pytest.fixture
def dispute(api, hold, user):
    request_release(api, hold)
    return user.disputes.get()


def test_request_needs_the_final_bill(api, hold):
    errors = request_release(api, hold, attachments=[])["fieldErrors"]

    assert errors == {"attachments": ["Add your final bill."]}


def test_request_needs_an_open_hold(api, purchase):
    assert request_release(api, purchase)["code"] == "no_hold"


def test_request_covers_only_the_held_amount(api, hold):
    hold.send_event("capture", "30", is_final=False)

    body = request_release(api, hold)

    assert (body["amount"], body["chargedAmount"], body["heldAmount"]) == ("10.00", "0.00", "10.00")


def test_request_is_promised_an_update_in_two_days(api, hold):
    assert request_release(api, hold)["nextUpdateOn"] == "2027-01-07"


def test_release_frees_the_money(dispute, user):
    run_operator_action(dispute, "release-hold")

    assert get_balance_and_hold(user) == (200, 0)


def test_release_ends_the_request(dispute, user):
    run_operator_action(dispute, "release-hold")

    assert (user.disputes.get().state, user.support_cases.get().state) == ("upheld", "closed")


def test_capture_after_the_release_is_debited(dispute, hold, user):
    run_operator_action(dispute, "release-hold")

    hold.send_event("capture", "40")

    assert get_balance_and_hold(user) == (134, 0)


def test_capture_can_be_reported_after_the_request_is_rejected(dispute, hold):
    hold.send_event("capture", "40")
    run_operator_action(dispute, "reject")

    assert create_dispute(hold).amount == 40


def test_fraud_dispute_stays_open_after_its_hold_is_released(hold, user):
    run_operator_action(create_dispute(hold, reason="unrecognized"), "release-hold")

    assert (user.disputes.get().state, get_balance_and_hold(user)) == ("open", (200, 0))
