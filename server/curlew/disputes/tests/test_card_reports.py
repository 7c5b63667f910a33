from functools import partial
from unittest.mock import Mock

import pytest
from django.utils import timezone

from curlew.cards.tests.helpers import (
    HOTEL_ADDRESS,
    create_physical_card,
    list_cards,
    post_card_action,
)
from curlew.cards.tests.issuer_outage import simulate_issuer_outage
from curlew.support.tests.helpers import fetch_thread
from dev.testing.concurrency import run_concurrently
from dev.testing.purchases import PurchaseSimulator, create_card
from dev.testing.records import update_record
from dev.testing.request_bodies import ADDRESS, STEP_UP


@pytest.fixture
def physical_card(user):
    return create_card(user, type="physical")


@pytest.fixture
def transaction_ids(card, purchase):
    """A settled payment and a pending one."""
    pending_purchase = PurchaseSimulator(card)
    pending_purchase.send_event("authorization", "20")
    return [item.get_record().transaction_id for item in (purchase, pending_purchase)]


@pytest.fixture
def reached_order_cap(user):
    for _ in range(3):
        create_card(user, type="physical", state="cancelled")


def report_card(api, card, reason="skimmed", **fields):
    return post_card_action(api, card, "report", {"reason": reason, **STEP_UP, **fields})


def get_state(card):
    card.refresh_from_db()
    return card.state


def list_disputable_ids(api, card):
    page = api.get("/api/v1/transactions", {"cardId": card.id, "isDisputable": True}).json()
    return {row["id"] for row in page["results"]}


def test_settled_and_pending_payments_are_in_one_case(api, user, card, transaction_ids):
    report_card(api, card, transactionIds=transaction_ids)

    disputes = user.support_cases.get().disputes.all()
    assert {dispute.purchase.transaction_id for dispute in disputes} == set(transaction_ids)


def test_case_promises_the_previewed_date(api, card, transaction_ids):
    preview = api.get(f"/api/v1/cards/{card.id}/report").json()

    case = report_card(api, card, transactionIds=transaction_ids).json()["supportCase"]

    assert case["nextUpdateOn"] == preview["nextUpdateOn"] == "2027-01-26"


def test_thread_opens_with_a_summary_of_the_report(api, user, card, transaction_ids):
    report_card(api, card, transactionIds=transaction_ids)

    [message] = fetch_thread(api, user.support_cases.get())["results"]
    assert "Skimmed.\n\nWe're looking into the 2 payments" in message["text"]


def test_virtual_card_is_replaced_at_once(api, card):
    [replacement] = report_card(api, card).json()["cards"]

    assert (get_state(card), replacement["state"]) == ("cancelled", "active")


def test_report_succeeds_during_an_issuer_outage(api, user, card, transaction_ids):
    with simulate_issuer_outage():
        [replacement] = report_card(api, card, transactionIds=transaction_ids).json()["cards"]

    assert (replacement["state"], user.disputes.count()) == ("ordered", 2)


def test_report_of_no_payments_opens_no_case(api, card):
    assert report_card(api, card, "lost").json()["supportCase"] is None


@pytest.mark.parametrize("reason", ["skimmed", "kept_by_atm"])
def test_reason_is_recorded(api, physical_card, reason):
    report_card(api, physical_card, reason, address=ADDRESS)

    physical_card.refresh_from_db()
    assert physical_card.cancellation_reason == reason


def test_physical_card_is_replaced_at_the_confirmed_address(api, physical_card):
    [replacement] = report_card(api, physical_card, address=HOTEL_ADDRESS).json()["cards"]

    assert (replacement["state"], replacement["deliveryAddress"]) == ("ordered", HOTEL_ADDRESS)


def test_card_that_never_arrived_is_replaced_at_the_same_address(api):
    card = create_physical_card(api)

    [replacement] = report_card(api, card, "not_received", address=ADDRESS).json()["cards"]

    assert replacement["id"] != str(card.id)


def test_physical_card_is_not_cancelled_without_a_decision_on_its_address(api, physical_card):
    response = report_card(api, physical_card)

    assert (list(response.json()["fieldErrors"]), get_state(physical_card)) == (
        ["address"],
        "active",
    )


def test_wrong_password_cancels_nothing(api, physical_card):
    response = report_card(api, physical_card, address=ADDRESS, stepUpProof={"password": "wrong"})

    assert (response.json()["code"], get_state(physical_card)) == ("step_up_failed", "active")


def test_order_cap_cancels_nothing(api, physical_card, reached_order_cap):
    response = report_card(api, physical_card, address=ADDRESS)

    assert (response.json()["code"], get_state(physical_card)) == ("cap_exceeded", "active")


def test_user_at_the_order_cap_can_decline_a_replacement(api, physical_card, reached_order_cap):
    assert report_card(api, physical_card, address=None).json()["cards"] == []


def test_new_address_after_a_password_reset_cancels_nothing(api, user, physical_card):
    update_record(user, password_reset_at=timezone.now())

    response = report_card(api, physical_card, address=HOTEL_ADDRESS)

    assert (response.status_code, get_state(physical_card)) == (403, "active")


def test_home_address_works_after_a_password_reset(api, user, physical_card):
    update_record(user, password_reset_at=timezone.now())

    response = report_card(api, physical_card, address=user.address | {"country": "AU"})

    assert response.status_code == 200


def test_failure_while_disputing_cancels_nothing(api, card, transaction_ids, monkeypatch):
    monkeypatch.setattr(
        "curlew.disputes.card_reports.open_fraud_case", Mock(side_effect=RuntimeError)
    )

    with pytest.raises(RuntimeError):
        report_card(api, card, transactionIds=transaction_ids)

    assert [item["id"] for item in list_cards(api)] == [str(card.id)]


def test_payment_of_the_other_card_is_not_found(api, physical_card, transaction_ids):
    response = report_card(api, physical_card, address=ADDRESS, transactionIds=transaction_ids)

    assert response.status_code == 404


def test_payment_refunded_since_it_was_listed_is_skipped(
    api, user, card, purchase, transaction_ids
):
    purchase.send_event("refund", "40")

    report_card(api, card, transactionIds=transaction_ids)

    assert user.disputes.get().purchase.transaction_id == transaction_ids[1]


def test_repeated_report_orders_one_card(api, physical_card):
    first_response = report_card(api, physical_card, address=HOTEL_ADDRESS)

    assert report_card(api, physical_card, address=HOTEL_ADDRESS).json() == first_response.json()


@pytest.mark.django_db(transaction=True)
def test_concurrent_reports_return_one_case(api, user, card, transaction_ids):
    responses = run_concurrently(
        [partial(report_card, api, card, transactionIds=transaction_ids)] * 3
    )

    case_ids = {response.json()["supportCase"]["id"] for response in responses}
    assert (case_ids, user.cards.count()) == ({str(user.support_cases.get().id)}, 2)


def test_settled_and_pending_payments_are_offered_but_not_declined_ones(api, card, transaction_ids):
    PurchaseSimulator(card).send_event("authorization", "5000")

    assert list_disputable_ids(api, card) == set(map(str, transaction_ids))


def test_reported_payments_are_not_offered_again(api, card, transaction_ids):
    report_card(api, card, transactionIds=transaction_ids)

    assert list_disputable_ids(api, card) == set()
