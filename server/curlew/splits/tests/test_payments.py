import pytest
from django.utils import timezone

from curlew.sends.tests.helpers import get_remaining_cap, overdraw_aud_wallet, post_send
from curlew.splits.tests.helpers import cancel_share, create_equal_split, get_split, pay_share
from curlew.swaps.tests.helpers import confirm_swap, request_quote
from dev.testing.factories import fund_wallet, get_balance
from dev.testing.records import list_notification_titles, update_record


@pytest.fixture(autouse=True)
def _fund_participant(other_user):
    fund_wallet(other_user, "100")
    fund_wallet(other_user, "100", "EUR")


def create_buy_quote(api, buy_amount="30", from_currency="EUR", to_currency="AUD"):
    return request_quote(api, from_currency, to_currency, buyAmount=buy_amount).json()


def test_payment_moves_the_share_to_the_owner(user, other_api, other_user, share):
    pay_share(other_api, share)

    assert (get_balance(user), get_balance(other_user)) == (30, 70)


def test_payment_updates_the_totals_of_the_split(api, other_api, split, share):
    pay_share(other_api, share)

    split = get_split(api, split)
    assert (split["paidAmount"], split["outstandingAmount"]) == ("60.00", "30.00")


def test_owner_is_notified(user, other_api, share):
    pay_share(other_api, share)

    assert list_notification_titles(user) == ["Jack O. paid their share"]


def test_receipt_names_the_owner_without_their_number(other_api, share):
    payee = pay_share(other_api, share).json()["payment"]["payee"]

    assert (payee["name"], payee["mobile"]) == ("Mia T.", None)


def test_paid_share_links_each_side_to_its_own_transaction(api, user, other_api, split, share):
    debit_id = pay_share(other_api, share).json()["payment"]["transactionId"]

    credit_id = str(user.transactions.get(kind="split_payment").id)
    assert get_split(api, split)["shares"][1]["paidTxnId"] == credit_id
    assert get_split(other_api, split)["shares"][1]["paidTxnId"] == debit_id


def test_share_cannot_be_paid_twice(other_api, share):
    pay_share(other_api, share)

    assert pay_share(other_api, share).json() == {
        "code": "share_not_open",
        "message": "That share has already been paid.",
    }


def test_owner_cannot_pay_their_own_share(api, split):
    assert pay_share(api, split["shares"][0]).json()["code"] == "share_not_open"


def test_cancelled_share_cannot_be_paid(api, other_api, share):
    cancel_share(api, share)

    assert pay_share(other_api, share).json()["code"] == "share_not_open"


def test_share_of_another_participant_is_not_found(other_api, invited_share):
    assert pay_share(other_api, invited_share).status_code == 404


def test_payment_counts_toward_the_send_cap(other_api, share):
    pay_share(other_api, share)

    assert get_remaining_cap(other_api) == "4970.00"


def test_first_payment_to_the_owner_requires_step_up(other_api, share):
    assert pay_share(other_api, share, proof=None).json()["code"] == "step_up_required"


def test_payment_requires_no_step_up_after_a_send_to_the_owner(user, other_api, share):
    post_send(other_api, "1", mobile=user.mobile)

    assert pay_share(other_api, share, proof=None).status_code == 201


def test_split_says_whether_the_reader_has_paid_the_owner(user, other_api, split):
    assert not get_split(other_api, split)["hasPaidOwner"]

    post_send(other_api, "1", mobile=user.mobile)

    assert get_split(other_api, split)["hasPaidOwner"]


def test_first_payment_is_rejected_after_a_password_reset(other_api, other_user, share):
    update_record(other_user, password_reset_at=timezone.now())

    assert pay_share(other_api, share).json()["code"] == "recent_password_reset"


def test_payment_through_a_quote_debits_only_the_other_wallet(user, other_api, other_user, share):
    pay_share(other_api, share, quoteId=create_buy_quote(other_api)["id"])

    assert (get_balance(other_user, "EUR"), get_balance(other_user, "AUD")) == (82, 100)
    assert get_balance(user) == 30


def test_only_the_shortfall_is_swapped(api, other_api, other_user):
    fund_wallet(other_user, "4000", "JPY")
    share = create_equal_split(api, "9000", [other_user.mobile], currency="JPY").json()["shares"][1]

    pay_share(other_api, share, quoteId=create_buy_quote(other_api, "500", "AUD", "JPY")["id"])

    assert (get_balance(other_user, "JPY"), get_balance(other_user)) == (0, 95)


def test_receipt_includes_the_swap(other_api, share):
    swap = pay_share(other_api, share, quoteId=create_buy_quote(other_api)["id"]).json()["swap"]

    assert (swap["fromCurrency"], swap["sellAmount"]) == ("EUR", "18.00")


def test_rejected_payment_rolls_back_its_swap(other_api, other_user, share):
    pay_share(other_api, share, quoteId=create_buy_quote(other_api)["id"], proof=None)

    assert (get_balance(other_user, "EUR"), get_balance(other_user, "AUD")) == (100, 100)


def test_quote_can_be_resent_with_step_up_proof(other_api, share):
    quote = create_buy_quote(other_api)
    pay_share(other_api, share, quoteId=quote["id"], key="key-1", proof=None)

    assert pay_share(other_api, share, quoteId=quote["id"], key="key-1").status_code == 201


@pytest.mark.parametrize("terms", [{"buy_amount": "29.99"}, {"to_currency": "USD"}])
def test_quote_must_buy_the_shortfall_or_the_whole_share(other_api, share, terms):
    response = pay_share(other_api, share, quoteId=create_buy_quote(other_api, **terms)["id"])

    assert list(response.json()["fieldErrors"]) == ["quoteId"]


def test_quote_from_an_empty_wallet_is_rejected(other_api, share):
    quote = create_buy_quote(other_api, from_currency="USD")

    assert pay_share(other_api, share, quoteId=quote["id"]).json()["code"] == "insufficient_funds"


def test_expired_quote_is_rejected(other_api, share, clock):
    quote = create_buy_quote(other_api)
    clock.shift(31)

    assert pay_share(other_api, share, quoteId=quote["id"]).json()["code"] == "quote_expired"


def test_retry_replays_the_receipt_after_the_quote_expires(other_api, share, clock):
    quote = create_buy_quote(other_api)
    receipt = pay_share(other_api, share, quoteId=quote["id"], key="key-1").json()
    clock.shift(60)

    assert pay_share(other_api, share, quoteId=quote["id"], key="key-1").json() == receipt


def test_negative_aud_wallet_blocks_a_payment_from_another_wallet(other_api, other_user, share):
    overdraw_aud_wallet(other_user, "5")

    response = pay_share(other_api, share, quoteId=create_buy_quote(other_api)["id"])

    assert response.json()["code"] == "negative_aud_balance"


def test_payment_through_a_quote_expires_the_other_quotes(other_api, share):
    other_quote = create_buy_quote(other_api)

    pay_share(other_api, share, quoteId=create_buy_quote(other_api)["id"])

    assert confirm_swap(other_api, other_quote).json()["code"] == "quote_expired"
