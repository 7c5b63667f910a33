from datetime import timedelta
from functools import partial

import pytest
from django.db.models import Sum
from django.utils import timezone

from curlew.disputes.decisions import reject_dispute
from curlew.disputes.models import Dispute
from curlew.ledger.models import Account, Posting
from dev.card_events import DISPUTES_PATH
from dev.testing.concurrency import run_concurrently
from dev.testing.disputes import (
    create_chargeback,
    create_dispute,
    send_chargeback_event,
    uphold_amount,
)
from dev.testing.operators import fetch_listed_records
from dev.testing.records import get_nonzero_balances


@pytest.fixture
def send_event(dispute):
    """Sends an event about a chargeback of the whole purchase, which is AUD 66."""
    return partial(send_chargeback_event, create_chargeback(dispute))


def sum_disputes_account():
    postings = Posting.objects.filter(account=Account.DISPUTES)
    return postings.aggregate(total=Sum("amount", default=0))["total"]


def get_outcome(user):
    return user.disputes.get().state, get_nonzero_balances(user)["AUD"]


def test_unsigned_event_is_rejected(anonymous_api):
    assert anonymous_api.post(DISPUTES_PATH, {"type": "won"}).status_code == 401


def test_unknown_dispute_is_not_found(send_event):
    assert send_event("lost", disputeRef="dp_unknown").status_code == 404


@pytest.mark.parametrize("amount", [None, "0", "1.005"])
def test_win_needs_a_recovered_amount_in_cents(send_event, amount):
    assert send_event("won", recoveredAmount=amount).status_code == 400


def test_win_upholds_an_open_dispute(send_event, user):
    send_event("won", recoveredAmount="66")

    assert (get_outcome(user), sum_disputes_account()) == (("upheld", "200"), 0)


def test_partial_win_credits_that_part_and_leaves_the_rest_open(send_event, user):
    send_event("won", recoveredAmount="33")

    assert get_outcome(user) == ("open", "167")


def test_rejecting_the_rest_of_a_partial_win_keeps_its_credit(send_event, dispute, user):
    send_event("won", recoveredAmount="33")

    reject_dispute(dispute=dispute, resolution_note="You had half of the order.")

    assert get_outcome(user) == ("upheld", "167")


def test_win_after_a_credit_only_repays_the_disputes_account(send_event, dispute, user):
    uphold_amount(dispute)

    send_event("won", recoveredAmount="60")

    assert (get_outcome(user), sum_disputes_account()) == (("upheld", "200"), -6)


def test_win_after_a_rejection_reaches_the_user(send_event, dispute, user):
    reject_dispute(dispute=dispute, resolution_note="The receipt matches.")

    send_event("won", recoveredAmount="66")

    assert get_outcome(user) == ("upheld", "200")


def test_win_after_a_rejection_leaves_a_later_capture_reportable(send_event, dispute, purchase):
    reject_dispute(dispute=dispute, resolution_note="The receipt matches.")
    purchase.send_event("capture", "25")

    send_event("won", recoveredAmount="66")

    assert create_dispute(purchase).amount == 25


def test_win_after_a_rejection_leaves_the_claim_of_a_later_dispute(
    send_event, dispute, purchase, user
):
    reject_dispute(dispute=dispute, resolution_note="The receipt matches.")
    purchase.send_event("capture", "25")
    create_dispute(purchase)

    send_event("won", recoveredAmount="66")

    assert user.disputes.get(state="open").charged_amount == 25


def test_win_after_a_rejection_and_a_refund_leaves_no_claim_above_the_price(
    send_event, dispute, purchase, user
):
    reject_dispute(dispute=dispute, resolution_note="The receipt matches.")
    purchase.send_event("refund", "30")
    purchase.send_event("capture", "25")
    later_dispute = create_dispute(purchase, "20")

    send_event("won", recoveredAmount="66")

    assert Dispute.objects.get(id=later_dispute.id).charged_amount == 0


def test_win_after_a_refund_credits_only_the_rest(send_event, purchase, user):
    purchase.send_event("refund", "30")

    send_event("won", recoveredAmount="66")

    assert get_outcome(user) == ("upheld", "200")


@pytest.mark.parametrize("second_event_id", ["evt_1", "evt_2"])
def test_repeated_win_is_posted_once(send_event, user, second_event_id):
    for event_id in ["evt_1", second_event_id]:
        send_event("won", id=event_id, recoveredAmount="33")

    assert (get_outcome(user), sum_disputes_account()) == (("open", "167"), 0)


@pytest.mark.django_db(transaction=True)
def test_concurrent_wins_credit_once(send_event, user):
    run_concurrently([partial(send_event, "won", id="evt_1", recoveredAmount="33")] * 3)

    assert (get_outcome(user), sum_disputes_account()) == (("open", "167"), 0)


def test_loss_leaves_the_decision_to_an_operator(send_event, user):
    send_event("lost")

    assert get_outcome(user) == ("open", "134")
    assert "sided with the merchant" in user.notifications.latest("created_at").body


def test_loss_after_a_win_reverses_the_recovery_and_not_the_credit(send_event, user):
    send_event("won", recoveredAmount="66")

    send_event("lost")

    assert (get_outcome(user), sum_disputes_account()) == (("upheld", "200"), -66)


@pytest.mark.parametrize("event_type", ["evidence_required", "lost"])
def test_earlier_event_that_arrives_after_a_win_changes_nothing(send_event, dispute, event_type):
    send_event("won", recoveredAmount="66")

    send_event(event_type, occurredAt=(timezone.now() - timedelta(hours=1)).isoformat())

    assert (dispute.chargebacks.get().state, sum_disputes_account()) == ("won", 0)


def test_user_is_asked_for_evidence_once(send_event, user):
    send_event("evidence_required")
    send_event("evidence_required")

    assert user.notifications.filter(body__contains="needs more evidence").count() == 1


def test_request_for_evidence_is_queued_for_an_operator(send_event, dispute):
    send_event("evidence_required")

    assert fetch_listed_records(Dispute, requires_evidence="True") == [dispute]


def test_timeline_lists_the_steps_at_the_issuer(api, send_event, dispute):
    send_event("evidence_required")
    send_event("won", recoveredAmount="66")

    timeline = api.get(f"/api/v1/disputes/{dispute.id}").json()["timeline"]

    expected_types = ["reported", "filed", "evidence_required", "won", "upheld"]
    assert [step["type"] for step in timeline] == expected_types
