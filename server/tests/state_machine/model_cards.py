"""The reference model of an account and its card purchases. It keeps totals, not a ledger."""

from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import ROUND_DOWN, Decimal

from tests.state_machine.model_money import ACCEPTED, CENT, WALLET_UNITS, ZERO, Price

CASHBACK_RATE = Decimal("0.02")
CASHBACK_DELAY = timedelta(days=30)


@dataclass(frozen=True)
class Merchant:
    name: str
    country: str
    mcc: str
    currency: str
    price_unit: Decimal
    earns_cashback: bool
    hold_days: int = 10

    @property
    def preferred_wallet(self) -> str:
        return self.currency if self.currency in WALLET_UNITS else "AUD"


class Account:
    def __init__(self, name: str, funds: dict[str, Decimal]) -> None:
        self.name = name
        # By currency, held amounts included.
        self.funds = funds
        self.purchases: list[Purchase] = []
        self.is_card_frozen = False

    def __repr__(self) -> str:
        return f"<{self.name}>"

    def get_held_amount(self, wallet: str) -> Decimal:
        amounts = [purchase.held_amount for purchase in self.purchases if purchase.wallet == wallet]
        return sum(amounts, ZERO)

    def get_balance(self, wallet: str) -> Decimal:
        return self.funds[wallet] - self.get_held_amount(wallet)

    def sum_cashback(self, *, is_paid: bool) -> Decimal:
        amounts = [
            purchase.cashback for purchase in self.purchases if purchase.is_cashback_paid == is_paid
        ]
        return sum(amounts, ZERO)


class Purchase:
    """Everything that has happened under one authorization reference."""

    def __init__(self, reference: str, account: Account, merchant: Merchant) -> None:
        self.reference = reference
        self.account = account
        self.merchant = merchant
        # The currency of the wallet that pays. None until a hold or a capture is accepted.
        self.wallet: str | None = None

        self.authorization = self.increments = self.reversed = self.captured = Price()
        self.has_final_capture = self.has_expired = False
        self.hold_deadline: datetime | None = None

        # `credited` is what refunds and a dispute have given back, of all that was `refunded`.
        self.refunded = self.credited = self.unpaid_shortfall = Price()
        self.is_disputed = self.is_dispute_open = False

        self.cashback = ZERO
        self.cashback_due_date: date | None = None
        self.is_cashback_paid = False

    def __repr__(self) -> str:
        return f"<{self.reference}: {self.account.name} at {self.merchant.name}>"

    @property
    def hold(self) -> Price:
        if self.has_final_capture or self.has_expired:
            return Price()
        return self._compute_outstanding(self.authorization + self.increments)

    @property
    def held_amount(self) -> Decimal:
        return self.hold.convert_for(self.wallet) if self.wallet else ZERO

    @property
    def retained(self) -> Price:
        """The captured amount that was neither refunded nor credited for a dispute."""
        returned = max(self.refunded, self.credited)
        return self.captured - returned if returned.local < self.captured.local else Price()

    def authorize_price(self, price: Price, now: datetime) -> str:
        authorization = max(self.authorization, price)
        outstanding = self._compute_outstanding(authorization + self.increments)
        outcome = self._request_hold(price, Price() if self.has_final_capture else outstanding, now)
        if outcome == ACCEPTED:
            self.authorization = authorization
        return outcome

    def increment_hold(self, price: Price, now: datetime) -> str:
        outstanding = self._compute_outstanding(self.authorization + self.increments + price)
        outcome = self._request_hold(price, outstanding, now)
        if outcome == ACCEPTED:
            self.increments += price
        return outcome

    def capture_price(self, price: Price, *, is_final: bool) -> None:
        account, preferred_wallet = self.account, self.merchant.preferred_wallet
        available = account.get_balance(preferred_wallet) + self.held_amount
        is_wallet_empty = self.wallet == preferred_wallet and available == 0
        captured_before = self.captured
        self.captured += price
        self.has_final_capture |= is_final
        if self.wallet is None or (is_wallet_empty and captured_before.local == 0):
            is_covered = (self.captured + self.hold).convert_for(preferred_wallet) <= available
            self.wallet = preferred_wallet if is_covered else "AUD"

        debit = self.captured.convert_for(self.wallet) - captured_before.convert_for(self.wallet)
        account.funds[self.wallet] -= debit
        if self.wallet != "AUD":
            shortfall = Price(debit, price.aud).limit_to(-account.get_balance(self.wallet))
            account.funds[self.wallet] += shortfall.local
            account.funds["AUD"] -= shortfall.aud
            self.unpaid_shortfall += shortfall

    def refund_price(self, price: Price) -> None:
        self.refunded += price
        if self.wallet is None:
            wallet = self.merchant.preferred_wallet
            self.account.funds[wallet] += price.convert_for(wallet)
            self.credited += price
        elif self.captured.local == 0:
            self._credit_price(price)
        else:
            charged = self.captured + self.hold
            self._credit_price(price.limit_to(charged.local - self.credited.local))

    def open_dispute(self) -> str:
        if self.is_disputed:
            return "already_disputed"
        if self.captured.local <= self.credited.local:
            return "not_disputable"
        self.is_disputed = self.is_dispute_open = True
        return ACCEPTED

    def close_dispute(self, *, is_upheld: bool) -> None:
        self.is_dispute_open = False
        if is_upheld:
            self._credit_price(self.retained)

    def recalculate_cashback(self, today: date) -> None:
        if not self.merchant.earns_cashback or self.captured.local == 0:
            return
        retained_aud = self.captured.aud * self.retained.local / self.captured.local
        cashback = (retained_aud * CASHBACK_RATE).quantize(CENT, ROUND_DOWN)
        if self.is_cashback_paid:
            self.account.funds["AUD"] += cashback - self.cashback
        if cashback and self.cashback_due_date is None:
            self.cashback_due_date = today + CASHBACK_DELAY
        self.cashback = cashback

    def apply_deadlines(self, now: datetime, today: date) -> None:
        if self.hold.local and self.hold_deadline <= now:
            self.has_expired = True
        if self.cashback and not self.is_cashback_paid and self.cashback_due_date <= today:
            self.is_cashback_paid = True
            self.account.funds["AUD"] += self.cashback

    def _compute_outstanding(self, authorized: Price) -> Price:
        return authorized.limit_to(authorized.local - self.reversed.local - self.captured.local)

    def _request_hold(self, price: Price, outstanding: Price, now: datetime) -> str:
        """Choose the wallet that covers a first request's `price`, or else `outstanding`."""
        if self.account.is_card_frozen:
            return "card_frozen"
        if price.local == 0:
            return ACCEPTED
        required = price if self.wallet is None else outstanding
        wallets = [self.wallet or self.merchant.preferred_wallet]
        if self.captured.local == 0:
            wallets.append("AUD")
        for wallet in wallets:
            held_amount = self.held_amount if wallet == self.wallet else ZERO
            available = max(self.account.get_balance(wallet), ZERO) + held_amount
            if required.convert_for(wallet) <= available:
                self.wallet = wallet
                self.hold_deadline = now + timedelta(days=self.merchant.hold_days)
                return ACCEPTED
        return "insufficient_funds"

    def _credit_price(self, price: Price) -> None:
        credited_before = self.credited
        self.credited += price
        credit = self.credited.convert_for(self.wallet) - credited_before.convert_for(self.wallet)
        repayment = self.unpaid_shortfall.limit_to(credit)
        self.unpaid_shortfall -= repayment
        self.account.funds["AUD"] += repayment.aud
        self.account.funds[self.wallet] += credit - repayment.local


@dataclass(frozen=True)
class CardEvent:
    id: str
    type: str
    purchase: Purchase
    price: Price
    is_final: bool
