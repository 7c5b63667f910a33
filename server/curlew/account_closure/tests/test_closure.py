from curlew.account_closure.tests.helpers import (
    CLOSURE_PATH,
    close_account,
    get_preview,
    list_payout_amounts,
)
from curlew.back_office.ledger_verification import find_ledger_violations
from curlew.ledger.models import Account, Posting
from curlew.loads.models import FundingCard
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.rates.rate_table import MAX_RATE_AGE
from curlew.sends.tests.helpers import post_send
from curlew.splits.models import ShareState
from curlew.splits.tests.helpers import create_equal_split
from curlew.users.models import KycState
from curlew.users.tokens import issue_tokens
from dev.testing.api import create_api_client
from dev.testing.factories import create_login, create_user, fund_wallet, set_rates
from dev.testing.purchases import PARIS_RESTAURANT, PurchaseSimulator
from dev.testing.records import get_nonzero_balances
from dev.testing.request_bodies import STEP_UP
from dev.testing.sign_in import post_sign_in


def list_rounding_postings():
    return list(Posting.objects.filter(account=Account.ROUNDING).values_list("currency", "amount"))


def test_preview_values_each_balance_in_aud(api, user):
    fund_wallet(user, "100")
    fund_wallet(user, "30", "EUR")

    preview = get_preview(api)

    wallets = [
        (item["currency"], item["balance"], item["balanceAUD"]) for item in preview["wallets"]
    ]
    assert wallets == [("AUD", "100.00", "100.00"), ("EUR", "30.00", "50.00")]
    assert preview["payoutAUD"] == "150.00"


def test_pending_cashback_needs_bank_details(api, user, card):
    fund_wallet(user, "50")
    PurchaseSimulator(card, merchant=PARIS_RESTAURANT).settle_amount("50")

    preview = get_preview(api)

    assert (preview["payoutAUD"], preview["pendingCashbackAUD"]) == ("0.00", "1.00")
    assert preview["requiresBankDetails"]


def test_every_balance_is_paid_out_in_aud(api, user):
    fund_wallet(user, "100")
    fund_wallet(user, "30", "EUR")
    fund_wallet(user, "1000", "JPY")

    closure = close_account(api).json()

    assert (closure["state"], closure["payoutAUD"]) == ("completed", "160.00")
    assert list_payout_amounts(user) == [160]
    assert get_nonzero_balances(user) == {}


def test_remainder_below_one_cent_goes_to_the_rounding_account(api, user):
    set_rates(IDR="12500")
    fund_wallet(user, "12600", "IDR")

    close_account(api)

    assert list_payout_amounts(user) == [1]
    assert list_rounding_postings() == [("IDR", 100)]


def test_wallet_worth_less_than_one_cent_is_emptied(api, user):
    fund_wallet(user, "50", "IDR")

    close_account(api)

    assert get_nonzero_balances(user) == {}
    assert list_rounding_postings() == [("IDR", 50)]


def test_ledger_stays_consistent(api, user):
    fund_wallet(user, "33.33", "EUR")

    close_account(api)

    assert find_ledger_violations() == []


def test_earlier_postings_are_kept(api, user):
    fund_wallet(user, "33.33", "EUR")
    earlier_postings = set(Posting.objects.all())

    close_account(api)

    assert earlier_postings < set(Posting.objects.all())


def test_identity_record_stays(api, user):
    close_account(api)

    user.refresh_from_db()
    assert user.closed_at is not None
    assert (user.legal_name, user.document_number) == ("Mia Tran", "PA1234567")


def test_card_stops_working(api, card):
    close_account(api)

    decision = PurchaseSimulator(card).send_event("authorization", "0")

    assert decision["declineReason"] == "card_cancelled"


def test_funding_cards_are_removed(api, user):
    FundingCard.objects.create(user=user)

    close_account(api)

    assert user.funding_cards.get().removed_at is not None


def test_password_stops_working(api, user):
    close_account(api)

    assert post_sign_in(user.email).json()["code"] == "invalid_credentials"


def test_every_login_ends(api, user, anonymous_api):
    body = {"refreshToken": issue_tokens(create_login(user)).refresh_token}

    close_account(api)

    assert api.get("/api/v1/me").status_code == 401
    assert anonymous_api.post("/api/v1/auth/refresh", body).status_code == 401


def test_closed_account_cannot_receive_money(api, user, other_api, other_user):
    fund_wallet(other_user, "20")
    close_account(api)

    assert post_send(other_api, "20", mobile=user.mobile).json()["code"] == "recipient_not_found"


def test_requested_share_is_declined(api, user, other_api, other_user):
    create_equal_split(other_api, "60", [user.mobile])

    close_account(api)

    assert user.split_shares.get().state == ShareState.DECLINED


def test_confirmation_email_states_the_payout(api, user, mailoutbox):
    fund_wallet(user, "100")

    close_account(api)
    deliver_overdue_messages()

    [email] = mailoutbox
    assert "AUD 100.00 to the bank account ending in 678" in email.body


def test_closure_needs_an_idempotency_key(api):
    assert api.post(CLOSURE_PATH, STEP_UP).status_code == 400


def test_missing_bank_details_are_rejected_before_proof_is_requested(api, user):
    fund_wallet(user, "0.01")

    response = api.post_money_action(CLOSURE_PATH, {})

    assert set(response.json()["fieldErrors"]) == {"bankDetails"}


def test_empty_account_closes_without_bank_details(api):
    assert api.post_money_action(CLOSURE_PATH, STEP_UP).status_code == 201


def test_unverified_account_can_close(rates):
    api = create_api_client(create_user(kyc_state=KycState.REJECTED))

    assert api.post_money_action(CLOSURE_PATH, STEP_UP).json()["state"] == "completed"


def test_stale_rates_leave_the_account_open(api, user, clock):
    fund_wallet(user, "30", "EUR")
    clock.shift(MAX_RATE_AGE * 2)

    assert close_account(api).json()["code"] == "rates_unavailable"
    assert api.get("/api/v1/me").status_code == 200


def test_payout_at_the_daily_send_cap_needs_no_approval(api, user):
    fund_wallet(user, "5000")

    assert close_account(api).json()["state"] == "completed"


def test_payout_above_the_daily_send_cap_waits_for_approval(api, user):
    fund_wallet(user, "5000.01")

    assert close_account(api).json()["state"] == "awaiting_approval"
    assert get_nonzero_balances(user) == {"AUD": "5000.01"}


def test_sends_of_the_same_day_count_toward_approval(api, user, other_user):
    fund_wallet(user, "6000")
    post_send(api, "3000", mobile=other_user.mobile)

    assert get_preview(api)["requiresApproval"]
