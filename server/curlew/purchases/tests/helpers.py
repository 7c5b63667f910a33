from curlew.cashback.models import CashbackEntry
from curlew.ledger.selectors import get_wallet

APPROVAL = {"approved": True, "declineReason": None}


def build_decline(reason):
    return {"approved": False, "declineReason": reason}


def get_balance_and_hold(user, currency="AUD"):
    wallet = get_wallet(user_id=user.id, currency=currency)
    return wallet.balance, wallet.held_amount


def list_cashback(user):
    entries = CashbackEntry.objects.filter(user=user)
    return [(str(entry.amount_aud), entry.state) for entry in entries]
