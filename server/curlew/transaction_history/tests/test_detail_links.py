import pytest

from curlew.sends.models import BankPayout
from curlew.sends.payouts import return_payout
from curlew.sends.tests.helpers import post_bank_send
from curlew.splits.tests.helpers import cancel_split, create_equal_split, pay_share
from curlew.transaction_history.tests.helpers import get_latest_detail
from dev.testing.factories import fund_wallet


@pytest.fixture
def split(api, purchase, other_user):
    purchase.settle_amount("40")
    transaction_id = str(purchase.get_record().transaction_id)
    response = create_equal_split(
        api, "66", [other_user.mobile], sourceTransactionId=transaction_id
    )
    return response.json()


@pytest.fixture
def payout(api, user):
    fund_wallet(user, "100")
    post_bank_send(api, "40")
    return BankPayout.objects.get()


def test_purchase_links_to_the_split_created_from_it(api, split):
    assert get_latest_detail(api)["splitId"] == split["id"]


def test_purchase_does_not_link_to_a_cancelled_split(api, split):
    cancel_split(api, split)

    assert get_latest_detail(api)["splitId"] is None


def test_both_sides_of_a_share_payment_link_to_the_split(api, other_api, other_user, split):
    fund_wallet(other_user, "33")
    pay_share(other_api, split["shares"][1])

    details = [get_latest_detail(client, kind="split_payment") for client in (api, other_api)]

    assert [detail["splitId"] for detail in details] == [split["id"], split["id"]]


def test_returned_payout_shows_its_reason(api, payout):
    return_payout(payout_id=payout.id, reason="Account closed")

    assert get_latest_detail(api, kind="send")["payoutReturnReason"] == "Account closed"


def test_pending_payout_has_no_return_reason(api, payout):
    assert get_latest_detail(api, kind="send")["payoutReturnReason"] is None


def test_payout_shows_its_bank_account(api, payout):
    assert get_latest_detail(api, kind="send")["bankDetails"] == {
        "accountName": "Lan Tran",
        "bsb": "062000",
        "accountNumber": "12345678",
    }
