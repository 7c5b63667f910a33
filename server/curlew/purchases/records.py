"""Loads and builds the rows of one purchase."""

from collections.abc import Iterable
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from curlew.core.currencies import WALLET_CURRENCIES
from curlew.core.money import get_wallet_currency
from curlew.ledger.journal import lock_wallets
from curlew.ledger.models import Transaction, TransactionKind, Wallet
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
    # All of the user's wallets by currency, with the balances from before `update_purchase`.
    wallets: dict[str, Wallet]

    @property
    def lookups(self) -> dict[str, Any]:
        """The field values that every row under this reference has."""
        return {"user_id": self.user_id, "authorization_ref": self.authorization_ref}


def load_records(
    user_id: UUID, authorization_ref: str, wallets: Iterable[Wallet]
) -> PurchaseRecords:
    lookups: dict[str, Any] = {"user_id": user_id, "authorization_ref": authorization_ref}
    purchases = Purchase.objects.filter(**lookups, is_declined=False)
    return PurchaseRecords(
        **lookups,
        events=list(IssuerEvent.objects.filter(**lookups)),
        purchase=purchases.select_related("transaction__wallet").first(),
        wallets={wallet.currency: wallet for wallet in wallets},
    )


def lock_records(user_id: UUID, authorization_ref: str) -> PurchaseRecords:
    """Lock the user's wallets and load the records. The caller holds the user's lock."""
    wallets = lock_wallets(user_ids=[user_id], currencies=WALLET_CURRENCIES)
    return load_records(user_id, authorization_ref, wallets)


def get_merchant_details(source: IssuerEvent | Transaction) -> dict[str, Any]:
    """Return the Transaction fields that describe the card and the merchant of `source`."""
    return {
        "card_id": source.card_id,
        "merchant_name": source.merchant_name,
        "merchant_category": source.merchant_category,
        "merchant_city": source.merchant_city,
        "merchant_country": source.merchant_country,
    }


def build_purchase(event: IssuerEvent, records: PurchaseRecords) -> Purchase:
    """Return an unsaved purchase and its unsaved transaction, so that each is written once."""
    wallet = records.wallets[get_wallet_currency(event.local_currency)]
    transaction = Transaction(
        created_at=event.listed_at,
        user_id=event.user_id,
        wallet=wallet,
        currency=wallet.currency,
        kind=TransactionKind.CARD_PURCHASE,
        amount=-event.amount.get_wallet_amount(wallet.currency),
        local_amount=event.local_amount,
        local_currency=event.local_currency,
        rate=event.amount.compute_rate(event.local_currency),
        is_cash_withdrawal=event.is_cash,
        **get_merchant_details(event),
    )
    return Purchase(
        transaction=transaction,
        created_at=transaction.created_at,
        user_id=event.user_id,
        card_id=event.card_id,
        authorization_ref=event.authorization_ref,
        payment_channel=event.payment_channel,
        mcc=event.mcc,
        is_cash=event.is_cash,
        is_dcc=event.is_dcc,
    )
