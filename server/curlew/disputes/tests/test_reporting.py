from functools import partial

import pytest

from dev.testing.concurrency import run_concurrently
from dev.testing.purchases import PurchaseSimulator


def post_dispute(api, transaction_id, **fields):
    body = {"reason": "wrong_amount"} | fields
    return api.post(f"/api/v1/transactions/{transaction_id}/dispute", body)


@pytest.fixture
def transaction_id(purchase):
    return purchase.get_record().transaction_id


def test_report_opens_a_dispute(api, transaction_id):
    dispute = post_dispute(api, transaction_id, note="The bill was EUR 14.").json()

    assert (dispute["state"], dispute["note"]) == ("open", "The bill was EUR 14.")


def test_second_report_is_rejected(api, transaction_id):
    post_dispute(api, transaction_id)

    assert post_dispute(api, transaction_id).json()["code"] == "already_disputed"


def test_reason_other_requires_a_note(api, transaction_id):
    response = post_dispute(api, transaction_id, reason="other", note=" ")

    assert response.json()["fieldErrors"] == {"note": ["Tell us what happened."]}


def test_hold_cannot_be_disputed(api, card):
    purchase = PurchaseSimulator(card)
    purchase.send_event("authorization", "10")

    response = post_dispute(api, purchase.get_record().transaction_id)

    assert response.json()["code"] == "not_disputable"


def test_fully_refunded_purchase_cannot_be_disputed(api, purchase, transaction_id):
    purchase.send_event("refund", "40")

    assert post_dispute(api, transaction_id).json()["code"] == "not_disputable"


def test_load_cannot_be_disputed(api, card, user):
    assert post_dispute(api, user.transactions.get().id).json()["code"] == "not_disputable"


@pytest.mark.django_db(transaction=True)
def test_concurrent_reports_open_one_dispute(api, transaction_id):
    responses = run_concurrently([partial(post_dispute, api, transaction_id)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
