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


def list_rows(user, kind):
    """Return the state, amount and currency of each row of `kind`, oldest first."""
    rows = user.transactions.filter(kind=kind).order_by("created_at", "amount")
    return list(rows.values_list("state", "amount", "currency"))


def list_open_excess_refunds(user):
    return list(user.excess_refunds.filter(state="open").values_list("amount_aud", flat=True))
