import pytest

from curlew.core.errors import NotFoundError
from curlew.disputes.amounts import is_disputable
from curlew.disputes.card_reports import report_card
from curlew.disputes.decisions import reject_dispute
from curlew.disputes.selectors import list_disputable_purchases
from curlew.support.services import add_user_message
from dev.testing.disputes import create_dispute, uphold_amount
from dev.testing.factories import create_login
from dev.testing.operators import fetch_record_page
from dev.testing.purchases import create_card, start_paris_purchase


def report_payments(user, *purchases):
    return report_card(
        login=create_login(user),
        card=user.cards.get(),
        reason="fraud",
        transaction_ids=[purchase.get_record().transaction_id for purchase in purchases],
    )


def test_one_case_has_settled_and_pending_payments(api, user, purchase, hold):
    case = report_payments(user, purchase, hold, hold)

    disputes = api.get("/api/v1/disputes", {"caseId": case.id}).json()

    amounts = [(dispute["chargedAmount"], dispute["heldAmount"]) for dispute in disputes]
    assert amounts == [("0.00", "40.00"), ("40.00", "0.00")]


def test_case_page_links_to_each_dispute(user, purchase, hold):
    page = fetch_record_page(report_payments(user, purchase, hold))

    assert [f"/{dispute.id}/change/" in page for dispute in user.disputes.all()] == [True, True]


def test_payment_that_was_released_meanwhile_is_skipped(user, purchase, hold):
    hold.send_event("reversal", "40")

    assert report_payments(user, purchase, hold).disputes.get().purchase == purchase.get_record()


def test_payment_of_another_user_is_not_found(other_user, purchase):
    create_card(other_user)

    with pytest.raises(NotFoundError):
        report_payments(other_user, purchase)


@pytest.mark.parametrize(("decided_count", "expected_state"), [(1, "open"), (2, "closed")])
def test_case_closes_with_its_last_dispute(user, purchase, hold, decided_count, expected_state):
    for dispute in report_payments(user, purchase, hold).disputes.all()[:decided_count]:
        reject_dispute(dispute=dispute, resolution_note="You approved it in the app.")

    assert user.support_cases.get().state == expected_state


def test_decision_leaves_a_message_with_no_response_in_the_queue(user, purchase):
    dispute = create_dispute(purchase)
    add_user_message(case=dispute.case, text="Is my card safe?")

    uphold_amount(dispute)

    case = user.support_cases.get()
    assert (case.state, case.next_update_on) == ("awaiting_response", None)


def test_decision_is_added_to_the_thread(purchase):
    dispute = create_dispute(purchase)

    uphold_amount(dispute, "10")

    assert dispute.case.messages.get().text == (
        "Chez Margot: We upheld part of it. We've added $16.50 to your AUD wallet. Checked."
    )


def test_list_of_disputable_purchases_agrees_with_each_purchase(card, user):
    purchases = [start_paris_purchase(card) for _ in range(7)]
    for purchase in purchases:
        purchase.send_event("authorization", "10")
    for purchase in purchases[2:]:
        purchase.send_event("capture", "10")
    purchases[1].send_event("reversal", "10")
    purchases[2].send_event("refund", "10")
    create_dispute(purchases[3])
    uphold_amount(create_dispute(purchases[4]), "4")
    uphold_amount(create_dispute(purchases[5], "4"))

    expected = {purchases[index].get_record() for index in (0, 5, 6)}
    assert set(list_disputable_purchases(user=user)) == expected
    assert set(filter(is_disputable, user.purchases.all())) == expected
