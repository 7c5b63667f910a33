"""The reference model's amounts. No `model*` module imports from the server."""

from dataclasses import dataclass
from decimal import ROUND_HALF_UP, Decimal

# The outcome of an action that was not refused. Any other outcome is the API's error code.
ACCEPTED = "accepted"

ZERO = Decimal(0)
CENT = Decimal("0.01")
WALLET_UNITS = {"AUD": CENT, "EUR": CENT, "JPY": Decimal(1), "IDR": Decimal(1)}


@dataclass(frozen=True, order=True)
class Price:
    """A card event's local amount and AUD billing amount."""

    local: Decimal = ZERO
    aud: Decimal = ZERO

    def __add__(self, other: "Price") -> "Price":
        return Price(self.local + other.local, self.aud + other.aud)

    def __sub__(self, other: "Price") -> "Price":
        return Price(self.local - other.local, max(self.aud - other.aud, ZERO))

    def limit_to(self, max_local: Decimal) -> "Price":
        """Return at most `max_local` of this price, at the same rate."""
        if max_local <= 0:
            return Price()
        if max_local >= self.local:
            return self
        return Price(max_local, (self.aud * max_local / self.local).quantize(CENT, ROUND_HALF_UP))

    def convert_for(self, wallet: str) -> Decimal:
        """Return what this price costs the wallet whose currency is `wallet`."""
        if wallet == "AUD":
            return self.aud
        return self.local.quantize(WALLET_UNITS[wallet], ROUND_HALF_UP)
