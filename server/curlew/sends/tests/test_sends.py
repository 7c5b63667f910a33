from datetime import timedelta

import pytest
from django.utils import timezone

from curlew.ledger.models import Transaction
from curlew.sends.tests.helpers import add_app_payee, add_bank_payee, post_bank_send, post_send
from dev.testing.factories import create_user, fund_wallet, get_balance
from dev.testing.records import update_record

pytestmark = pytest.mark.usefixtures("funded_aud_wallet")


def test_send_moves_the_amount_in_its_currency(api, user, other_user):
    fund_wallet(user, "5000", "JPY")

    post_send(api, "1200", currency="JPY", mobile=other_user.mobile)

    assert (get_balance(user, "JPY"), get_balance(other_user, "JPY")) == (3800, 1200)


def test_response_is_a_receipt(api, user, other_user):
    receipt = post_send(api, "12.5", mobile=other_user.mobile, reference="Taxi").json()

    debit = user.transactions.get(kind="send")
    assert receipt.pop("payee")["name"] == "Jack O."
    assert receipt == {
        "transactionId": str(debit.id),
        "receiptNumber": debit.receipt_number,
        "state": "settled",
        "currency": "AUD",
        "amount": "12.50",
        "fee": "0.00",
        "newBalance": "87.50",
        "swap": None,
        "reviewReason": None,
        "reference": "Taxi",
        "createdAt": timezone.localtime(debit.created_at).isoformat(),
    }


def test_history_of_the_recipient_names_the_sender(api, other_user):
    post_send(api, "10", mobile=other_user.mobile, reference="Taxi")

    credit = other_user.transactions.get()
    assert (credit.kind, credit.counterparty_name, credit.reference) == (
        "receive",
        "Mia T.",
        "Taxi",
    )


def test_notification_opens_the_transaction_of_the_recipient(api, other_user):
    post_send(api, "10", mobile=other_user.mobile)

    notification = other_user.notifications.get()
    assert notification.title == "Mia T. sent you $10.00"
    assert notification.subject_id == other_user.transactions.get().id


def test_send_above_the_balance_changes_nothing(api, user, other_user):
    response = post_send(api, "100.01", mobile=other_user.mobile)

    assert response.json()["code"] == "insufficient_funds"
    assert (get_balance(user), get_balance(other_user)) == (100, 0)


@pytest.mark.parametrize("amount", ["-5", "0", "NaN", "1" * 30, "1.001", "12,50", 10.5])
def test_invalid_amount_is_rejected_and_stores_nothing(api, other_user, amount):
    response = post_send(api, amount, mobile=other_user.mobile)

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["amount"])
    assert not Transaction.objects.filter(kind="send").exists()


def test_send_without_a_recipient_is_rejected(api):
    assert post_send(api, "10").status_code == 400


def test_send_with_a_mobile_and_a_payee_is_rejected(api, other_user):
    payee = add_bank_payee(api).json()

    assert post_send(api, "10", mobile=other_user.mobile, payeeId=payee["id"]).status_code == 400


def test_payee_whose_account_closed_is_rejected(api, other_user):
    payee = add_app_payee(api, other_user.mobile).json()
    update_record(other_user, closed_at=timezone.now())

    assert post_send(api, "10", payeeId=payee["id"]).json()["code"] == "recipient_unavailable"


def test_first_send_to_a_recipient_requires_step_up(api, user, other_user):
    response = post_send(api, "10", mobile=other_user.mobile, proof=None)

    assert (response.json()["code"], get_balance(user)) == ("step_up_required", 100)


def test_first_send_to_a_saved_bank_payee_requires_step_up(api):
    response = post_bank_send(api, "10", proof=None)

    assert response.json()["code"] == "step_up_required"


def test_wrong_password_is_rejected(api, other_user):
    response = post_send(api, "10", mobile=other_user.mobile, proof={"password": "wrong"})

    assert response.json()["code"] == "step_up_failed"


def test_second_send_to_a_recipient_requires_no_step_up(api, other_user):
    post_send(api, "10", mobile=other_user.mobile)

    assert post_send(api, "10", mobile=other_user.mobile, proof=None).status_code == 201


def test_new_owner_of_a_paid_number_requires_step_up(api, other_user):
    post_send(api, "10", mobile=other_user.mobile)
    update_record(other_user, mobile_confirmed_at=None)
    create_user(mobile=other_user.mobile)

    response = post_send(api, "10", mobile=other_user.mobile, proof=None)

    assert response.json()["code"] == "step_up_required"


def test_insufficient_funds_is_reported_before_step_up(api, other_user):
    response = post_send(api, "101", mobile=other_user.mobile, proof=None)

    assert response.json()["code"] == "insufficient_funds"


def test_new_recipient_is_rejected_after_a_password_reset(api, user, other_user):
    update_record(user, password_reset_at=timezone.now() - timedelta(hours=23))

    assert post_send(api, "10", mobile=other_user.mobile).json()["code"] == "recent_password_reset"


def test_new_recipient_is_allowed_24_hours_after_a_password_reset(api, user, other_user):
    update_record(user, password_reset_at=timezone.now() - timedelta(hours=24))

    assert post_send(api, "10", mobile=other_user.mobile).status_code == 201


def test_recipient_paid_before_is_allowed_after_a_password_reset(api, user, other_user):
    post_send(api, "10", mobile=other_user.mobile)
    update_record(user, password_reset_at=timezone.now())

    assert post_send(api, "10", mobile=other_user.mobile).status_code == 201


def test_retry_without_proof_replays_the_receipt_and_debits_once(api, user, other_user):
    receipt = post_send(api, "10", mobile=other_user.mobile, key="key-1").json()

    response = post_send(api, "10", mobile=other_user.mobile, key="key-1", proof=None)

    assert (response.json(), get_balance(user)) == (receipt, 90)


def test_retry_replays_the_receipt_after_the_recipient_closes(api, other_user):
    receipt = post_send(api, "10", mobile=other_user.mobile, key="key-1").json()
    update_record(other_user, closed_at=timezone.now())

    assert post_send(api, "10", mobile=other_user.mobile, key="key-1").json() == receipt


def test_key_with_a_different_amount_is_rejected(api, other_user):
    post_send(api, "10", mobile=other_user.mobile, key="key-1")

    response = post_send(api, "20", mobile=other_user.mobile, key="key-1")

    assert response.json()["code"] == "idempotency_key_reused"
