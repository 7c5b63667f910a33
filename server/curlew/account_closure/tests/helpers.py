from dev.testing.request_bodies import STEP_UP

CLOSURE_PATH = "/api/v1/account-closure"
BANK_DETAILS = {"accountName": "Mia Tran", "bsb": "062000", "accountNumber": "12345678"}


def get_preview(api):
    return api.get(f"{CLOSURE_PATH}/preview").json()


def close_account(api, key=None):
    return api.post_money_action(CLOSURE_PATH, {"bankDetails": BANK_DETAILS, **STEP_UP}, key)


def list_payout_amounts(user):
    return list(user.bank_payouts.order_by("created_at").values_list("amount", flat=True))
