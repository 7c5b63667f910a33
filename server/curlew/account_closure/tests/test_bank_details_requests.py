import re

import pytest

from curlew.account_closure.bank_details_requests import DOCUMENT_ATTEMPT_LIMIT, LINK_LIFETIME
from curlew.account_closure.models import AccountClosure, ClosedAccountBalance
from curlew.account_closure.tasks import request_missing_bank_details
from curlew.account_closure.tests.helpers import CLOSURE_PATH, close_account
from curlew.sends.payouts import return_payout
from dev.testing.factories import fund_wallet
from dev.testing.one_time_codes import list_email_subjects, list_emails
from dev.testing.operators import run_approved_action, run_operator_action
from dev.testing.purchases import PurchaseSimulator
from dev.testing.request_bodies import STEP_UP

BANK_ACCOUNT = {"account_name": "Mia Tran", "bsb": "733-000", "account_number": "8765 4321"}
FORM = BANK_ACCOUNT | {"document_number": "pa 1234567"}


def collect_links(user):
    """Run the periodic task, and return the path in each link that `user` has been mailed."""
    request_missing_bank_details()
    text = " ".join(message.body for message in list_emails(user.email))
    return re.findall(r"/bank-details/\S+", text)


def return_latest_payout(user):
    return_payout(payout_id=user.bank_payouts.latest("created_at").id, reason="No such account")


def get_stored_account_number():
    return AccountClosure.objects.get().account_number


@pytest.fixture
def link(api, user):
    """The link that was mailed after the bank returned a closure payout of AUD 100."""
    fund_wallet(user, "100")
    close_account(api)
    return_latest_payout(user)
    [link] = collect_links(user)
    return link


def test_returned_payout_mails_a_link_to_the_form(client, link):
    assert "Where should we send your money?" in client.get(link).text


def test_money_with_no_bank_account_mails_a_link(api, user, card):
    api.post_money_action(CLOSURE_PATH, STEP_UP)

    PurchaseSimulator(card).send_event("refund", "30")

    assert len(collect_links(user)) == 1


def test_money_with_a_bank_account_mails_no_link(api, user, card):
    close_account(api)

    PurchaseSimulator(card).send_event("refund", "30")

    assert collect_links(user) == []


def test_empty_account_mails_no_link(api, user):
    api.post_money_action(CLOSURE_PATH, STEP_UP)

    assert collect_links(user) == []


def test_valid_link_is_not_mailed_again(user, link):
    assert collect_links(user) == [link]


def test_expired_link_is_replaced(client, user, link, clock):
    clock.shift(LINK_LIFETIME)

    assert [client.get(path).status_code for path in collect_links(user)] == [404, 200]


def test_balance_is_paid_to_the_submitted_account(client, user, link):
    client.post(link, FORM)

    run_operator_action(ClosedAccountBalance.objects.get(), "pay-out")

    payout = user.bank_payouts.latest("created_at")
    assert (payout.amount, payout.bsb, payout.account_number) == (100, "733000", "87654321")


def test_submission_is_confirmed_by_email(client, user, link):
    client.post(link, FORM)

    assert list_email_subjects(user.email)[-1] == "We've changed your bank details"


def test_confirming_the_same_account_mails_no_new_link(client, user, link):
    client.post(link, FORM | {"bsb": "062000", "account_number": "12345678"})

    assert collect_links(user) == [link]


def test_second_return_mails_a_new_link(client, user, link):
    run_operator_action(ClosedAccountBalance.objects.get(), "pay-out")

    return_latest_payout(user)

    assert [client.get(path).status_code for path in collect_links(user)] == [404, 200]


def test_link_is_not_leaked(client, link):
    response = client.get(link)

    assert (response["Referrer-Policy"], response["X-Robots-Tag"]) == ("no-referrer", "noindex")


def test_link_works_once(client, link):
    client.post(link, FORM)

    client.post(link, FORM | {"account_number": "11112222"})

    assert get_stored_account_number() == "87654321"


def test_change_by_operators_invalidates_the_link(client, link):
    run_approved_action(ClosedAccountBalance.objects.get(), "change-bank-account", **BANK_ACCOUNT)

    assert client.get(link).status_code == 404


def test_altered_link_is_rejected(client, link):
    assert client.post(f"{link}x", FORM).status_code == 404


def test_wrong_document_number_changes_nothing(client, link):
    response = client.post(link, FORM | {"document_number": "PA7654321"})

    assert "document_number" in response.context["form"].errors
    assert get_stored_account_number() == "12345678"


def test_document_number_attempts_are_limited(client, link):
    for _ in range(DOCUMENT_ATTEMPT_LIMIT.max_attempts):
        client.post(link, FORM | {"document_number": "PA7654321"})

    assert client.post(link, FORM).status_code == 429


def test_invalid_bsb_gets_the_message_of_the_api(client, link):
    assert "Enter a 6-digit BSB." in client.post(link, FORM | {"bsb": "733"}).text
