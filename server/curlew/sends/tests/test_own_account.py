import pytest
from django.utils import timezone

from curlew.sends.models import BankPayout
from curlew.sends.tests.helpers import (
    OWN_ACCOUNT,
    add_bank_payee,
    post_send,
    put_own_account,
    withdraw_wallets,
)
from dev.testing.records import update_record

pytestmark = pytest.mark.usefixtures("funded_aud_wallet")


def fetch_own_account(api):
    return api.get("/api/v1/payees/own").json()["payee"]


def test_user_starts_with_no_own_account(api):
    assert fetch_own_account(api) is None


def test_own_account_is_remembered_in_the_legal_name(api):
    put_own_account(api, bsb="062-000", accountName="Someone Else")

    payee = fetch_own_account(api)

    assert (payee["name"], payee["bsb"]) == ("Mia Tran", "062000")


def test_payout_follows_a_corrected_legal_name(api, user):
    put_own_account(api)
    update_record(user, legal_name="Mia Nguyen")

    withdraw_wallets(api, "AUD")

    assert BankPayout.objects.get().account_name == "Mia Nguyen"


def test_changed_account_needs_step_up_again(api):
    withdraw_wallets(api, "AUD")

    assert put_own_account(api, accountNumber="11112222").json()["payee"]["isNew"]


def test_replaced_account_is_no_longer_a_recent_payee(api):
    withdraw_wallets(api, "AUD")

    put_own_account(api, accountNumber="11112222")

    assert api.get("/api/v1/payees/recent").json() == []


def test_replaced_account_that_was_saved_keeps_its_saved_name(api):
    add_bank_payee(api, name="Joint savings", **OWN_ACCOUNT)
    put_own_account(api)

    put_own_account(api, accountNumber="11112222")

    assert [payee["name"] for payee in api.get("/api/v1/payees").json()] == ["Joint savings"]


def test_new_account_is_rejected_after_a_password_reset(api, user):
    update_record(user, password_reset_at=timezone.now())

    assert put_own_account(api).json()["code"] == "recent_password_reset"


def test_foreign_account_number_is_rejected(api):
    response = put_own_account(api, accountNumber="GB29NWBK60161331926819")

    assert "accountNumber" in response.json()["fieldErrors"]


def test_send_to_the_own_account_is_a_withdrawal(api):
    post_send(api, "10", payeeId=put_own_account(api).json()["payee"]["id"])

    assert BankPayout.objects.get().is_withdrawal
