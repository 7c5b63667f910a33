import pytest

from curlew.account_closure.tests.helpers import close_account, get_preview, list_payout_amounts
from curlew.loads.tests.helpers import create_funding_card, create_load
from curlew.sends.review_rules import REVIEW_REASON
from curlew.sends.tests.helpers import post_bank_send
from dev.testing.one_time_codes import list_emails


@pytest.fixture(autouse=True)
def _load_from_new_card(api):
    create_load(api, create_funding_card(api), "1500")


def test_preview_gives_the_reason(api):
    preview = get_preview(api)

    assert (preview["requiresApproval"], preview["reviewReason"]) == (True, REVIEW_REASON)


def test_closing_balance_waits_for_an_operator(api, user):
    closure = close_account(api).json()

    assert (closure["state"], closure["reviewReason"]) == ("awaiting_approval", REVIEW_REASON)
    assert list_payout_amounts(user) == []


def test_closure_email_gives_the_reason(api, user):
    close_account(api)

    assert REVIEW_REASON in list_emails(user.email)[-1].body


def test_earlier_payouts_are_added_to_the_closing_balance(api, user):
    post_bank_send(api, "900")
    user.bank_payouts.update(state="settled")

    assert close_account(api).json()["state"] == "awaiting_approval"


def test_payout_in_review_blocks_closure(api):
    post_bank_send(api, "1500")

    assert [blocker["code"] for blocker in get_preview(api)["blockers"]] == ["pending_payouts"]
