from curlew.ledger.models import Wallet
from dev.testing.factories import PASSWORD

CLOSURE_PATH = "/api/v1/account-closure"
BANK_DETAILS = {"accountName": "Mia Tran", "bsb": "062000", "accountNumber": "12345678"}
STEP_UP = {"stepUpProof": {"password": PASSWORD}}


def get_preview(api):
    return api.get(f"{CLOSURE_PATH}/preview").json()


def close_account(api, key=None):
    return api.post_money_action(CLOSURE_PATH, {"bankDetails": BANK_DETAILS, **STEP_UP}, key)


def send_money(api, recipient, amount):
    body = {"mobile": recipient.mobile, "currency": "AUD", "amount": amount, **STEP_UP}
    return api.post_money_action("/api/v1/sends", body)


def get_nonzero_balances(user):
    wallets = Wallet.objects.filter(user=user).exclude(balance=0)
    return dict(wallets.values_list("currency", "balance"))


def list_payout_amounts(user):
    return list(user.bank_payouts.order_by("created_at").values_list("amount", flat=True))
