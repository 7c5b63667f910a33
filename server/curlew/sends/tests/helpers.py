from decimal import Decimal

from curlew.ledger.journal import build_system_posting, build_wallet_posting, post_entry
from curlew.ledger.models import Account
from curlew.ledger.selectors import get_wallet
from curlew.sends.payees import RECIPIENT_LOOKUP_LIMIT
from dev.testing.rate_limits import consume_attempts
from dev.testing.request_bodies import STEP_UP_PROOF

UNREGISTERED_MOBILE = "+61491570158"
OWN_ACCOUNT = {"bsb": "062000", "accountNumber": "87654321"}


def post_send(api, amount, *, key=None, proof=STEP_UP_PROOF, **fields):
    body = {"currency": "AUD", "amount": amount, **fields}
    if proof is not None:
        body["stepUpProof"] = proof
    return api.post_money_action("/api/v1/sends", body, key)


def look_up_recipient(api, mobile):
    return api.post("/api/v1/recipient-lookups", {"mobile": mobile})


def add_app_payee(api, mobile):
    return api.post("/api/v1/payees", {"kind": "app_user", "mobile": mobile})


def add_bank_payee(api, **overrides):
    body = {"kind": "bank", "name": "Lan Tran", "bsb": "062000", "accountNumber": "12345678"}
    return api.post("/api/v1/payees", body | overrides)


def post_bank_send(api, amount, **options):
    return post_send(api, amount, payeeId=add_bank_payee(api).json()["id"], **options)


def put_own_account(api, **overrides):
    return api.put("/api/v1/payees/own", OWN_ACCOUNT | overrides)


def request_withdrawal_quote(api, currencies, **fields):
    return api.post("/api/v1/withdrawal-quotes", {"currencies": currencies, **fields})


def build_withdrawal(api, currencies, **fields):
    """Set the own account and get a quote, and return the body that confirms both."""
    payee = put_own_account(api).json()["payee"]
    quote = request_withdrawal_quote(api, currencies, **fields).json()
    terms = {"amount": quote["amount"], "quoteIds": quote["quoteIds"]}
    return terms | {"payeeId": payee["id"], "stepUpProof": STEP_UP_PROOF}


def post_withdrawal(api, body, key=None):
    return api.post_money_action("/api/v1/withdrawals", body, key)


def withdraw_wallets(api, *currencies, **fields):
    return post_withdrawal(api, build_withdrawal(api, currencies, **fields))


def get_remaining_cap(api):
    return api.get("/api/v1/sends/limits").json()["remainingTodayAUD"]


def consume_lookups(user, remaining_count=0):
    consume_attempts(RECIPIENT_LOOKUP_LIMIT, user.id, remaining_count)


def overdraw_aud_wallet(user, shortfall):
    """Take the AUD wallet to minus `shortfall`, as a card capture can."""
    wallet = get_wallet(user_id=user.id, currency="AUD")
    debit = wallet.balance + Decimal(shortfall)
    postings = [
        build_wallet_posting(wallet, -debit, None),
        build_system_posting(Account.CARD_SETTLEMENT, debit, "AUD"),
    ]
    post_entry(postings, allow_overdraft=True)
