import pytest

from curlew.core.errors import InvalidStateError
from curlew.disputes.decisions import close_repaid_dispute, reject_dispute
from curlew.disputes.errors import AlreadyDisputedError
from dev.testing.disputes import create_dispute, uphold_amount
from dev.testing.factories import fund_wallet
from dev.testing.purchases import create_card, start_paris_purchase
from dev.testing.records import get_nonzero_balances


@pytest.fixture
def partial_capture(hold):
    """EUR 10 captured, and EUR 30 still held."""
    hold.send_event("capture", "10", is_final=False)
    return hold


def fetch_dispute(api, dispute):
    return api.get(f"/api/v1/disputes/{dispute.id}").json()


def test_hold_cannot_be_credited(hold):
    with pytest.raises(InvalidStateError):
        uphold_amount(create_dispute(hold))


def test_dispute_of_a_hold_covers_a_higher_capture(hold, user):
    dispute = create_dispute(hold)
    hold.send_event("capture", "50")

    uphold_amount(dispute)

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_dispute_shows_what_is_captured_and_what_is_held(api, partial_capture):
    body = fetch_dispute(api, create_dispute(partial_capture))

    assert (body["chargedAmount"], body["heldAmount"]) == ("10.00", "30.00")


@pytest.mark.parametrize("reported_amount", [None, "10"])
def test_open_dispute_covers_the_rest_of_a_partial_capture(partial_capture, user, reported_amount):
    dispute = create_dispute(partial_capture, reported_amount)
    partial_capture.send_event("capture", "30")

    uphold_amount(dispute)

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_released_hold_leaves_a_disputed_capture(api, partial_capture):
    dispute = create_dispute(partial_capture, "4")

    partial_capture.send_event("expiry", "0")

    assert fetch_dispute(api, dispute)["chargedAmount"] == "4.00"


def test_capture_of_the_undisputed_amount_leaves_no_claim(api, hold):
    dispute = create_dispute(hold, "10")

    hold.send_event("capture", "30")

    assert fetch_dispute(api, dispute)["chargedAmount"] == "0.00"


def test_dispute_follows_a_capture_in_another_currency(api, hold):
    dispute = create_dispute(hold, "10")

    hold.send_event("capture", "66", local_currency="AUD", rate="1")

    body = fetch_dispute(api, dispute)
    assert (body["chargedAmount"], body["localCurrency"]) == ("16.50", "AUD")


@pytest.mark.parametrize(
    ("reported_amount", "upheld_amount", "expected_state"),
    [(None, None, "open"), (None, "4", "upheld"), ("4", None, "upheld")],
)
def test_only_a_whole_purchase_upheld_in_full_stays_open_for_its_hold(
    partial_capture, user, reported_amount, upheld_amount, expected_state
):
    uphold_amount(create_dispute(partial_capture, reported_amount), upheld_amount)

    assert user.disputes.get().state == expected_state


def test_capture_after_a_credit_is_credited_at_its_own_rate(partial_capture, user):
    dispute = create_dispute(partial_capture)
    uphold_amount(dispute)
    partial_capture.send_event("capture", "30", rate="1.7")

    uphold_amount(dispute)

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_second_dispute_credits_the_wallet_that_paid_the_later_capture(card, user):
    fund_wallet(user, "40", "EUR")
    purchase = start_paris_purchase(card)
    purchase.settle_amount("40")
    uphold_amount(create_dispute(purchase))
    start_paris_purchase(card).settle_amount("40")
    purchase.send_event("capture", "30")

    uphold_amount(create_dispute(purchase))

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_only_the_capture_after_a_rejection_can_be_reported(partial_capture):
    reject_dispute(dispute=create_dispute(partial_capture), resolution_note="It matches.")
    partial_capture.send_event("capture", "30")

    assert create_dispute(partial_capture).amount == 30


@pytest.mark.parametrize("event_type", ["refund", "capture_reversal"])
def test_capture_that_replaces_a_rejected_one_can_be_reported(purchase, event_type):
    reject_dispute(dispute=create_dispute(purchase), resolution_note="It matches.")
    purchase.send_event(event_type, "40")
    purchase.send_event("capture", "25")

    assert create_dispute(purchase).amount == 25


def test_part_that_was_not_upheld_cannot_be_reported_again(purchase):
    uphold_amount(create_dispute(purchase), "10")

    with pytest.raises(AlreadyDisputedError):
        create_dispute(purchase)


def test_dispute_with_a_claim_cannot_be_closed_as_repaid(hold):
    with pytest.raises(InvalidStateError):
        close_repaid_dispute(dispute=create_dispute(hold), resolution_note="Released.")


def test_timeline_lists_what_followed_the_report(api, partial_capture):
    dispute = create_dispute(partial_capture)
    partial_capture.send_event("capture", "30")
    partial_capture.send_event("refund", "5")
    uphold_amount(dispute)

    steps = [(step["type"], step["amount"]) for step in fetch_dispute(api, dispute)["timeline"]]

    assert steps == [
        ("reported", "40.00"),
        ("charged", "30.00"),
        ("refunded", "5.00"),
        ("upheld", "35.00"),
    ]


@pytest.mark.parametrize(
    ("events", "expected_balances"),
    [
        ([("refund", "15"), ("capture", "20")], {"AUD": "91.75"}),
        ([("capture", "20"), ("refund", "15")], {"AUD": "91.75"}),
        ([("capture", "20"), ("refund", "25")], {"AUD": "100", "EUR": "5"}),
        ([("capture", "20"), ("refund", "60")], {"AUD": "100", "EUR": "40"}),
    ],
)
def test_refund_repays_a_dispute_credit_before_a_later_aud_fallback(
    other_user, events, expected_balances
):
    fund_wallet(other_user, "100")
    fund_wallet(other_user, "40", "EUR")
    purchase = start_paris_purchase(create_card(other_user))
    purchase.send_event("capture", "40")
    uphold_amount(create_dispute(purchase, "15"))

    for event_type, amount in events:
        purchase.send_event(event_type, amount)

    assert get_nonzero_balances(other_user) == expected_balances


@pytest.mark.parametrize("announced_amount", ["0", "40"])
def test_announcement_before_a_dispute_credit_does_not_change_which_wallet_is_refunded(
    other_user, announced_amount
):
    fund_wallet(other_user, "100")
    fund_wallet(other_user, "40", "EUR")
    purchase = start_paris_purchase(create_card(other_user))
    purchase.send_event("capture", "40")
    purchase.send_event("refund_authorization", announced_amount)
    uphold_amount(create_dispute(purchase, "15"))

    for event_type, amount in [("capture", "20"), ("refund", "60"), ("refund_reversal", "35")]:
        purchase.send_event(event_type, amount)

    assert get_nonzero_balances(other_user) == {"AUD": "100", "EUR": "5"}
