"""The product's money rules, restated in memory with none of the server's code."""

from collections import defaultdict
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import ROUND_DOWN, ROUND_UP, Decimal
from zoneinfo import ZoneInfo

from tests.state_machine.model_cards import Account, CardEvent, Merchant, Purchase
from tests.state_machine.model_money import ACCEPTED, CENT, WALLET_UNITS

SYDNEY = ZoneInfo("Australia/Sydney")
DAILY_LOAD_CAP = Decimal(10_000)
DAILY_SEND_CAP = Decimal(5_000)
MAX_RATE_AGE = timedelta(minutes=15)


@dataclass(frozen=True)
class Exchange:
    """A quote request, with exactly one of `sell_amount` and `buy_amount`."""

    from_currency: str
    to_currency: str
    sell_amount: Decimal | None = None
    buy_amount: Decimal | None = None


@dataclass(eq=False)
class Share:
    owner: Account
    payer: Account
    currency: str
    amount: Decimal
    is_open: bool = True


class ReferenceModel:
    """Each action returns ACCEPTED, or changes nothing and returns the refusal's code."""

    def __init__(self, accounts: list[Account], now: datetime, rates: dict[str, Decimal]) -> None:
        self.accounts = accounts
        self.now = now
        self.purchases: list[Purchase] = []
        self.shares: list[Share] = []
        self._loaded_aud: dict[tuple[Account, date], Decimal] = defaultdict(Decimal)
        self._sent_aud: dict[tuple[Account, date], Decimal] = defaultdict(Decimal)
        self._pending_loads: list[tuple[Account, Decimal]] = []
        self._returning_payouts: list[tuple[Account, Decimal, date]] = []
        self.publish_rates(rates)

    @property
    def today(self) -> date:
        return self.now.astimezone(SYDNEY).date()

    def get_remaining_load_cap(self, account: Account) -> Decimal:
        return DAILY_LOAD_CAP - self._loaded_aud[account, self.today]

    def get_remaining_send_cap(self, account: Account) -> Decimal:
        return DAILY_SEND_CAP - self._sent_aud[account, self.today]

    def publish_rates(self, units_per_aud: dict[str, Decimal]) -> None:
        self.units_per_aud = units_per_aud
        self._rates_expire_at = self.now + MAX_RATE_AGE

    def advance_clock(self, duration: timedelta) -> None:
        self.now += duration
        for account, amount in self._pending_loads:
            account.funds["AUD"] += amount
        for account, amount, sent_date in self._returning_payouts:
            account.funds["AUD"] += amount
            self._sent_aud[account, sent_date] -= amount
        self._pending_loads.clear()
        self._returning_payouts.clear()
        for purchase in self.purchases:
            purchase.apply_deadlines(self.now, self.today)

    def load_money(self, account: Account, amount: Decimal, charge_outcome: str) -> str:
        if amount > self.get_remaining_load_cap(account):
            return "cap_exceeded"
        if charge_outcome == "declined":
            return "card_declined"
        self._loaded_aud[account, self.today] += amount
        if charge_outcome == "timeout":
            self._pending_loads.append((account, amount))
            return "action_in_progress"
        account.funds["AUD"] += amount
        return ACCEPTED

    def swap_money(self, account: Account, exchange: Exchange) -> str:
        if self.now > self._rates_expire_at:
            return "rates_unavailable"
        sell_amount, buy_amount = self._price_exchange(exchange)
        if buy_amount == 0:
            return "validation_failed"
        if sell_amount > account.get_balance(exchange.from_currency):
            return "insufficient_funds"
        account.funds[exchange.from_currency] -= sell_amount
        account.funds[exchange.to_currency] += buy_amount
        return ACCEPTED

    def send_money(
        self, sender: Account, recipient: Account, currency: str, amount: Decimal
    ) -> str:
        outcome = self._debit_payment(sender, currency, amount)
        if outcome == ACCEPTED:
            recipient.funds[currency] += amount
        return outcome

    def pay_bank_account(self, sender: Account, amount: Decimal, is_returned: bool) -> str:
        outcome = self._debit_payment(sender, "AUD", amount)
        if outcome == ACCEPTED and is_returned:
            self._returning_payouts.append((sender, amount, self.today))
        return outcome

    def split_bill(self, owner: Account, currency: str, total: Decimal) -> str:
        """Split `total` equally between `owner`, who comes first, and every other account."""
        payers = [owner, *(account for account in self.accounts if account is not owner)]
        unit = WALLET_UNITS[currency]
        if total < unit * len(payers):
            return "validation_failed"
        for index, payer in enumerate(payers):
            amount = (total / (len(payers) - index)).quantize(unit, ROUND_UP)
            total -= amount
            if payer is not owner:
                self.shares.append(Share(owner, payer, currency, amount))
        return ACCEPTED

    def pay_share(self, share: Share, wallet: str) -> str:
        payer, needs_swap = share.payer, wallet != share.currency
        if needs_swap and self.now > self._rates_expire_at:
            return "rates_unavailable"
        if payer.get_balance("AUD") < 0:
            return "negative_aud_balance"
        if not share.is_open:
            return "share_not_open"

        funds_before = dict(payer.funds)
        exchange = Exchange(wallet, share.currency, buy_amount=share.amount)
        outcome = self.swap_money(payer, exchange) if needs_swap else ACCEPTED
        if outcome == ACCEPTED:
            outcome = self.send_money(payer, share.owner, share.currency, share.amount)
        if outcome == ACCEPTED:
            share.is_open = False
        else:
            payer.funds = funds_before
        return outcome

    def cancel_share(self, share: Share) -> str:
        if not share.is_open:
            return "share_not_open"
        share.is_open = False
        return ACCEPTED

    def set_card_frozen(self, account: Account, is_frozen: bool) -> str:
        account.is_card_frozen = is_frozen
        return ACCEPTED

    def add_purchase(self, account: Account, merchant: Merchant) -> Purchase:
        purchase = Purchase(f"auth_{len(self.purchases)}", account, merchant)
        account.purchases.append(purchase)
        self.purchases.append(purchase)
        return purchase

    def process_card_event(self, event: CardEvent) -> str:
        purchase = event.purchase
        match event.type:
            case "authorization":
                return purchase.authorize_price(event.price, self.now)
            case "increment":
                return purchase.increment_hold(event.price, self.now)
            case "reversal":
                purchase.reversed += event.price
            case "expiry":
                purchase.has_expired = True
            case "capture":
                purchase.capture_price(event.price, is_final=event.is_final)
            case "refund":
                purchase.refund_price(event.price)
        purchase.recalculate_cashback(self.today)
        return ACCEPTED

    def resolve_dispute(self, purchase: Purchase, is_upheld: bool) -> str:
        if not purchase.is_dispute_open:
            return "invalid_state"
        purchase.close_dispute(is_upheld=is_upheld)
        purchase.recalculate_cashback(self.today)
        return ACCEPTED

    def _convert_amount(self, amount: Decimal, source: str, target: str, rounding: str) -> Decimal:
        exact_amount = amount * self.units_per_aud[target] / self.units_per_aud[source]
        return exact_amount.quantize(WALLET_UNITS[target], rounding)

    def _price_exchange(self, exchange: Exchange) -> tuple[Decimal, Decimal]:
        """Return the amounts sold and bought, each rounded against the user."""
        source, target = exchange.from_currency, exchange.to_currency
        sell_amount, buy_amount = exchange.sell_amount, exchange.buy_amount
        if sell_amount is None:
            return self._convert_amount(buy_amount, target, source, ROUND_UP), buy_amount
        return sell_amount, self._convert_amount(sell_amount, source, target, ROUND_DOWN)

    def _debit_payment(self, sender: Account, currency: str, amount: Decimal) -> str:
        amount_aud = max(self._convert_amount(amount, currency, "AUD", ROUND_DOWN), CENT)
        if sender.get_balance("AUD") < 0:
            return "negative_aud_balance"
        if amount > sender.get_balance(currency):
            return "insufficient_funds"
        if amount_aud > self.get_remaining_send_cap(sender):
            return "cap_exceeded"
        sender.funds[currency] -= amount
        self._sent_aud[sender, self.today] += amount_aud
        return ACCEPTED
