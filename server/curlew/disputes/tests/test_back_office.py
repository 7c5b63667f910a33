from datetime import timedelta

import pytest

from curlew.disputes.decisions import reject_dispute
from curlew.disputes.models import Dispute
from curlew.support.attachments import build_attachments
from dev.testing.disputes import create_dispute
from dev.testing.factories import fund_wallet
from dev.testing.operators import (
    approve_pending_request,
    build_action_url,
    fetch_listed_records,
    fetch_record_page,
    run_approved_action,
    run_operator_action,
)
from dev.testing.purchases import PurchaseSimulator, start_paris_purchase
from dev.testing.records import get_nonzero_balances
from dev.testing.uploads import create_upload


@pytest.fixture
def large_purchase(card, user):
    """A settled purchase of EUR 400 from the EUR wallet, which is worth AUD 660."""
    fund_wallet(user, "400", "EUR")
    purchase = start_paris_purchase(card)
    purchase.settle_amount("400")
    return purchase


def test_queue_lists_open_disputes_first(dispute, hold):
    reject_dispute(dispute=dispute, resolution_note="The receipt matches.")
    later_dispute = create_dispute(hold)

    assert fetch_listed_records(Dispute) == [later_dispute, dispute]


def test_dispute_is_found_by_its_number(dispute):
    assert fetch_listed_records(Dispute, q=str(dispute.case.number)) == [dispute]


def test_page_shows_the_note_as_text(purchase):
    assert "&lt;b&gt;x&lt;/b&gt;" in fetch_record_page(create_dispute(purchase, note="<b>x</b>"))


def test_page_shows_the_user_and_the_merchant(dispute, user):
    page = fetch_record_page(dispute)

    assert all(text in page for text in [user.email, user.legal_name, "Chez Margot, Paris, FR"])


def test_page_shows_what_can_be_upheld_after_a_refund(dispute, purchase):
    purchase.send_event("refund", "15")

    assert "Can be upheld now: <strong>EUR 25.00" in fetch_record_page(dispute)


def test_page_shows_a_refund_of_the_merchant_that_matched_no_purchase(dispute, purchase):
    purchase.send_unlinked_event("refund", "55")

    assert "Refund EUR 55.00" in fetch_record_page(dispute)


def test_operator_upholds_a_part(dispute, user):
    run_operator_action(dispute, "uphold", amount="10")

    assert get_nonzero_balances(user) == {"AUD": "150.5"}


@pytest.mark.parametrize("amount", ["", "0", "-1", "40.01", "1.005"])
def test_invalid_amount_decides_nothing(dispute, user, amount):
    run_operator_action(dispute, "uphold", amount=amount)

    assert user.disputes.get().state == "open"


def test_refunded_dispute_is_closed_with_no_credit(dispute, purchase, user):
    purchase.send_event("refund", "40")

    run_operator_action(dispute, "close")

    assert (user.disputes.get().state, get_nonzero_balances(user)) == ("upheld", {"AUD": "200"})


def test_credit_of_aud_500_needs_one_operator(card, user):
    purchase = PurchaseSimulator(card)
    purchase.send_event("capture", "500")

    run_operator_action(create_dispute(purchase), "uphold", amount="500")

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_credit_above_aud_500_waits_for_a_second_operator(large_purchase, user):
    run_operator_action(create_dispute(large_purchase), "uphold", amount="400")

    assert get_nonzero_balances(user) == {"AUD": "200"}


def test_second_operator_releases_the_credit(large_purchase, user):
    run_approved_action(
        create_dispute(large_purchase), "uphold", amount="400", reviewed_amount="400"
    )

    assert get_nonzero_balances(user) == {"AUD": "200", "EUR": "400"}


def test_approval_does_not_reject_a_capture_that_followed_the_request(
    large_purchase, operator_client, user
):
    dispute = create_dispute(large_purchase)
    form = operator_client.get(build_action_url(dispute, "uphold")).context["form"]
    run_operator_action(
        dispute, "uphold", amount="400", reviewed_amount=form["reviewed_amount"].value()
    )
    large_purchase.send_event("capture", "50")

    approve_pending_request(dispute)

    assert user.disputes.get().state == "open"


def test_credits_of_one_purchase_count_together_toward_the_limit(large_purchase, user):
    for _ in range(2):
        run_operator_action(create_dispute(large_purchase, "200"), "uphold", amount="200")

    assert get_nonzero_balances(user) == {"AUD": "200", "EUR": "200"}


@pytest.mark.parametrize(("day_count", "expected_count"), [(18, 0), (19, 1)])
def test_dispute_is_queued_two_days_before_its_update(dispute, clock, day_count, expected_count):
    clock.shift(timedelta(days=day_count))

    assert len(fetch_listed_records(Dispute, is_update_due="True")) == expected_count


def test_operator_promises_a_later_update(dispute, user):
    run_operator_action(dispute, "postpone", "They haven't replied.", next_update_on="2027-02-10")

    assert str(user.support_cases.get().next_update_on) == "2027-02-10"


def test_user_is_told_of_a_later_update(dispute, user):
    run_operator_action(dispute, "postpone", next_update_on="2027-02-10")

    assert "by 10 February" in user.notifications.latest("created_at").body


def test_page_links_to_the_evidence(purchase):
    [attachment] = build_attachments([create_upload("PDF")])

    page = fetch_record_page(create_dispute(purchase, attachments=[attachment]))

    assert f"/attachments/{attachment.id}/" in page
