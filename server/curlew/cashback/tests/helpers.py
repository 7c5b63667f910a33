from decimal import Decimal

from django.db.transaction import atomic

from curlew.cashback.services import set_purchase_cashback
from curlew.ledger.journal import lock_wallets
from curlew.ledger.models import TransactionKind
from curlew.ledger.selectors import get_wallet
from curlew.ledger.services import create_transaction
from curlew.users.guards import lock_user


@atomic
def set_eligible_amount(purchase, amount):
    lock_user(purchase.user_id)
    lock_wallets(user_ids=[purchase.user_id], currencies=["AUD"])
    set_purchase_cashback(transaction=purchase, eligible_amount_aud=Decimal(amount))


def settle_purchase(user, billing_amount, country="FR", category="food"):
    """Record a purchase and its cash back. The purchase itself debits no wallet."""
    purchase = create_transaction(
        wallet=get_wallet(user_id=user.id, currency="AUD"),
        kind=TransactionKind.CARD_PURCHASE,
        amount=-Decimal(billing_amount),
        merchant_name="Chez Margot",
        merchant_category=category,
        merchant_country=country,
    )
    set_eligible_amount(purchase, billing_amount)
    return purchase


def fetch_cashback(api, **query):
    return api.get("/api/v1/cashback", query).json()


def list_amounts_and_states(api, **query):
    entries = fetch_cashback(api, **query)["results"]
    return [(entry["amountAUD"], entry["state"]) for entry in entries]
