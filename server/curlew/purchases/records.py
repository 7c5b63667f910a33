"""Loads and builds the rows of one purchase."""

from dataclasses import dataclass
from typing import Any
from uuid import UUID

from curlew.cards.models import Card
from curlew.core.currencies import WALLET_CURRENCIES
from curlew.ledger.journal import lock_wallets
from curlew.ledger.models import Transaction, TransactionKind, Wallet
from curlew.purchases.amounts import get_wallet_currency
from curlew.purchases.events import CardEvent
from curlew.purchases.models import IssuerEvent, Purchase


@dataclass
class PurchaseRecords:
    """What is stored under one of a user's authorization references."""

    user_id: UUID
    authorization_ref: str
    # Declined requests included.
    events: list[IssuerEvent]
    # None until an event has held or debited money.
    purchase: Purchase | None
    # All of the user's wallets, by currency. Postings do not refresh their balances.
    wallets: dict[str, Wallet]

    @property
    def lookups(self) -> dict[str, Any]:
        """The field values that every row under this reference has."""
        return {"user_id": self.user_id, "authorization_ref": self.authorization_ref}


def load_records(user_id: UUID, authorization_ref: str, wallets: list[Wallet]) -> PurchaseRecords:
    lookups: dict[str, Any] = {"user_id": user_id, "authorization_ref": authorization_ref}
    events = list(IssuerEvent.objects.filter(**lookups))
    purchases = Purchase.objects.filter(**lookups, is_declined=False)
    purchase = purchases.select_related("transaction__wallet").first() if events else None
    wallets_by_currency = {wallet.currency: wallet for wallet in wallets}
    return PurchaseRecords(user_id, authorization_ref, events, purchase, wallets_by_currency)


def lock_records(user_id: UUID, authorization_ref: str) -> PurchaseRecords:
    """Lock the user's wallets and load the records. The caller holds the user's lock."""
    wallets = lock_wallets(user_ids=[user_id], currencies=WALLET_CURRENCIES)
    return load_records(user_id, authorization_ref, wallets)


def build_merchant_details(event: CardEvent, card: Card) -> dict[str, Any]:
    """Return the Transaction fields that describe the card and the merchant of `event`."""
    return {
        "card_id": card.id,
        "merchant_name": event.merchant.name,
        "merchant_category": event.merchant_category,
        "merchant_city": event.merchant.city,
        "merchant_country": event.merchant.country,
    }


def get_merchant_details(transaction: Transaction) -> dict[str, Any]:
    """Return the fields of `transaction` that the other rows of its purchase repeat."""
    return {
        "card_id": transaction.card_id,
        "merchant_name": transaction.merchant_name,
        "merchant_category": transaction.merchant_category,
        "merchant_city": transaction.merchant_city,
        "merchant_country": transaction.merchant_country,
    }


def build_purchase(event: CardEvent, card: Card, records: PurchaseRecords) -> Purchase:
    """Return an unsaved purchase and its unsaved transaction, so that each is written once."""
    wallet = records.wallets[get_wallet_currency(event.local_currency)]
    transaction = Transaction(
        created_at=event.listed_at,
        user_id=card.user_id,
        wallet=wallet,
        currency=wallet.currency,
        kind=TransactionKind.CARD_PURCHASE,
        amount=-event.amount.get_wallet_amount(wallet.currency),
        local_amount=event.local_amount,
        local_currency=event.local_currency,
        rate=event.amount.compute_rate(event.local_currency),
        **build_merchant_details(event, card),
    )
    return Purchase(
        transaction=transaction,
        created_at=transaction.created_at,
        user_id=card.user_id,
        card=card,
        authorization_ref=event.authorization_ref,
        payment_channel=event.payment_channel,
        mcc=event.merchant.mcc,
        is_cash=event.is_cash,
        is_dcc=event.is_dcc,
    )
