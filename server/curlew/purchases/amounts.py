from collections.abc import Iterable
from dataclasses import dataclass
from decimal import Decimal

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import ZERO, round_half_up
from curlew.rates.rate_table import RATE_CONTEXT


@dataclass(frozen=True, order=True)
class CardAmount:
    """An amount in the merchant's currency, and what the card network bills for it in AUD."""

    local: Decimal
    aud: Decimal

    def __add__(self, other: "CardAmount") -> "CardAmount":
        return CardAmount(self.local + other.local, self.aud + other.aud)

    def __sub__(self, other: "CardAmount") -> "CardAmount":
        return CardAmount(self.local - other.local, self.aud - other.aud)

    def __abs__(self) -> "CardAmount":
        return CardAmount(abs(self.local), abs(self.aud))

    def __bool__(self) -> bool:
        return bool(self.local or self.aud)

    def subtract_or_zero(self, other: "CardAmount") -> "CardAmount":
        """Return the difference, or zero at any rate if `other` covers the local amount."""
        if other.local >= self.local:
            return ZERO_AMOUNT
        return self - other.limit_amount(self)

    def limit_amount(self, limit: "CardAmount") -> "CardAmount":
        """Return the lower `local` and the lower `aud` of this amount and `limit`."""
        return CardAmount(min(self.local, limit.local), min(self.aud, limit.aud))

    def convert_at_rate(self, local: Decimal) -> "CardAmount":
        """Return `local` at the rate of this amount, or zero if `local` is negative."""
        if local <= 0:
            return ZERO_AMOUNT
        return CardAmount(local, round_half_up(self.aud * local / self.local, HOME_CURRENCY))

    def prorate_amount(self, local: Decimal) -> "CardAmount":
        """Return the part of this amount that is worth `local`, from zero to the whole."""
        return self if local >= self.local else self.convert_at_rate(local)

    def compute_rate(self, local_currency: str) -> Decimal | None:
        """Return AUD per local unit, or None if nothing is converted."""
        if local_currency == HOME_CURRENCY or self.local == 0:
            return None
        return RATE_CONTEXT.divide(self.aud, self.local)

    def get_wallet_amount(self, wallet_currency: str) -> Decimal:
        """Return this amount for the AUD wallet, or for the wallet of the local currency."""
        if wallet_currency == HOME_CURRENCY:
            return self.aud
        return round_half_up(self.local, wallet_currency)


ZERO_AMOUNT = CardAmount(ZERO, ZERO)


def sum_amounts(amounts: Iterable[CardAmount]) -> CardAmount:
    return sum(amounts, ZERO_AMOUNT)
