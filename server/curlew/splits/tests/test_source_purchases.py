import pytest

from curlew.ledger.models import Transaction
from curlew.sends.tests.helpers import UNREGISTERED_MOBILE, post_send
from curlew.splits.tests.helpers import (
    add_participant,
    cancel_split,
    create_equal_split,
    get_split,
    split_purchase,
)
from dev.testing.purchases import PurchaseSimulator, start_paris_purchase

MOBILES = [UNREGISTERED_MOBILE]


@pytest.fixture
def split(api, other_user, purchase):
    return split_purchase(api, purchase, "90", [other_user.mobile, UNREGISTERED_MOBILE]).json()


def list_invalid_fields(response):
    return list(response.json()["fieldErrors"])


def test_source_purchase_is_shown_to_the_owner_only(other_api, purchase, split):
    assert split["sourceTransactionId"] == str(purchase.get_record().transaction_id)
    assert get_split(other_api, split)["sourceTransactionId"] is None


def test_send_cannot_be_split(api, other_user, funded_aud_wallet):
    transaction_id = post_send(api, "90", mobile=other_user.mobile).json()["transactionId"]

    response = create_equal_split(api, "90", MOBILES, sourceTransactionId=transaction_id)

    assert list_invalid_fields(response) == ["sourceTransactionId"]


def test_declined_purchase_cannot_be_split(api, card):
    PurchaseSimulator(card).send_event("authorization", "90")
    transaction = Transaction.objects.get(state="declined")

    response = create_equal_split(api, "90", MOBILES, sourceTransactionId=transaction.id)

    assert list_invalid_fields(response) == ["sourceTransactionId"]


def test_total_cannot_exceed_the_unrefunded_price(api, purchase):
    purchase.send_event("capture", "90")
    purchase.send_event("refund", "30")

    assert list_invalid_fields(split_purchase(api, purchase, "60.01", MOBILES)) == ["total"]


@pytest.mark.parametrize(
    ("currency", "total", "expected_status_code"),
    [
        ("EUR", "40", 201),
        ("EUR", "40.01", 400),
        ("AUD", "66", 201),
        ("AUD", "66.01", 400),
        ("USD", "1", 400),
    ],
)
def test_foreign_purchase_is_split_in_its_currency_or_in_aud(
    api, card, funded_aud_wallet, currency, total, expected_status_code
):
    purchase = start_paris_purchase(card)
    purchase.settle_amount("40")

    response = split_purchase(api, purchase, total, MOBILES, currency=currency)

    assert response.status_code == expected_status_code


def test_purchase_cannot_be_split_twice(api, purchase, split):
    assert split_purchase(api, purchase, "90", MOBILES).json()["code"] == "purchase_already_split"


def test_cancelled_split_with_a_paid_share_prevents_another(api, purchase, split, paid_share):
    cancel_split(api, split)

    assert split_purchase(api, purchase, "90", MOBILES).json()["code"] == "purchase_already_split"


def test_purchase_links_to_a_cancelled_split_with_a_paid_share(api, split, paid_share):
    cancel_split(api, split)

    detail = api.get(f"/api/v1/transactions/{split['sourceTransactionId']}").json()

    assert detail["splitId"] == split["id"]


def test_purchase_can_be_split_again_if_no_one_paid(api, purchase, split):
    cancel_split(api, split)

    assert split_purchase(api, purchase, "90", MOBILES).status_code == 201


def test_cancelled_split_cannot_reopen_beside_a_newer_one(api, purchase, split):
    cancel_split(api, split)
    split_purchase(api, purchase, "90", MOBILES)

    response = add_participant(api, split, UNREGISTERED_MOBILE)

    assert response.json()["code"] == "purchase_already_split"
