"""An incoming issuer event, and the locked records that it applies to."""

from dataclasses import dataclass
from decimal import Decimal

from curlew.cards.models import Card
from curlew.core.currencies import HOME_COUNTRY, HOME_CURRENCY
from curlew.ledger.models import MerchantCategory, Wallet
from curlew.purchases.merchants import Merchant, get_merchant_category, is_cash_mcc
from curlew.purchases.models import IssuerEvent, PaymentChannel, Purchase
from curlew.purchases.totals import CardAmount


@dataclass(frozen=True)
class CardEvent:
    id: str
    type: str
    card_ref: str
    authorization_ref: str
    local_amount: Decimal
    local_currency: str
    billing_amount: Decimal
    payment_channel: str
    is_final: bool
    merchant: Merchant

    @property
    def amount(self) -> CardAmount:
        return CardAmount(self.local_amount, self.billing_amount)

    @property
    def is_cash(self) -> bool:
        return self.payment_channel == PaymentChannel.ATM or is_cash_mcc(self.merchant.mcc)

    @property
    def is_dcc(self) -> bool:
        # An online shop abroad that lists its prices in AUD converts nothing.
        return (
            self.local_currency == HOME_CURRENCY
            and self.merchant.country not in ("", HOME_COUNTRY)
            and self.payment_channel != PaymentChannel.ONLINE
        )

    @property
    def merchant_category(self) -> MerchantCategory:
        # An ATM in a hotel can carry the hotel's code, and must not earn cash back.
        return MerchantCategory.OTHER if self.is_cash else get_merchant_category(self.merchant.mcc)


@dataclass(frozen=True)
class EventContext:
    """What an event's handler reads. The user, the card and `wallets` are locked."""

    event: CardEvent
    card: Card
    # None until an authorization, increment or capture above zero has been accepted.
    purchase: Purchase | None
    # The approved events with the same `authorization_ref`, and last `event` itself.
    purchase_events: list[IssuerEvent]
    # By currency, with the balances from before `event`.
    wallets: dict[str, Wallet]

    @property
    def local_currency(self) -> str:
        if self.purchase is None:
            return self.event.local_currency
        return self.purchase.transaction.local_currency

    @property
    def aud_wallet(self) -> Wallet:
        return self.wallets[HOME_CURRENCY]

    @property
    def preferred_wallet(self) -> Wallet:
        """The wallet of the event's currency, or the AUD wallet if there is none."""
        return self.wallets.get(self.event.local_currency, self.aud_wallet)
