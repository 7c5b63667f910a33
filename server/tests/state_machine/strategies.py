"""The arguments of the state machine's rules, weighted toward the boundaries of each rule."""

from collections.abc import Callable, Sequence
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal
from itertools import permutations

from hypothesis import strategies as st

from tests.state_machine.model import ReferenceModel
from tests.state_machine.model_cards import Merchant
from tests.state_machine.model_money import CENT, WALLET_UNITS, ZERO

THOUSANDTH = Decimal("0.001")

BASE_RATES = {
    "AUD": Decimal(1),
    "EUR": Decimal("0.6060606061"),
    "JPY": Decimal("103.4829173"),
    "IDR": Decimal("12645.29133538"),
    "KWD": Decimal("0.2013847561"),
}

MERCHANTS = [
    Merchant("Paris restaurant", "FR", "5812", "EUR", CENT, earns_cashback=True),
    Merchant("Melbourne restaurant", "AU", "5812", "AUD", CENT, earns_cashback=False),
    Merchant("Bali bar that charges AUD", "ID", "5813", "AUD", CENT, earns_cashback=True),
    Merchant("Bali hotel", "ID", "7011", "IDR", CENT, earns_cashback=True, hold_days=31),
    Merchant("Berlin fuel station", "DE", "5541", "EUR", THOUSANDTH, earns_cashback=True),
    Merchant("Kuwait car hire", "KW", "7512", "KWD", THOUSANDTH, earns_cashback=True, hold_days=31),
    Merchant("Tokyo ATM", "JP", "6011", "JPY", Decimal(1), earns_cashback=False),
]


@dataclass(frozen=True)
class AmountFormula:
    """An amount relative to a limit that only the rule knows, such as a balance."""

    limit_percent: int = 0
    aud_cents: int = 0
    unit_offset: int = 0

    def compute_amount(self, limit: Decimal, units_per_aud: Decimal, unit: Decimal) -> Decimal:
        """Return a positive multiple of `unit`."""
        amount = (max(limit, ZERO) * self.limit_percent + units_per_aud * self.aud_cents) / 100
        return max(amount.quantize(unit) + self.unit_offset * unit, unit)


def _scale_rates(percent: int) -> dict[str, Decimal]:
    return {code: rate * percent / 100 for code, rate in BASE_RATES.items()} | {"AUD": Decimal(1)}


def sample_from_model(list_items: Callable[[ReferenceModel], Sequence]) -> st.SearchStrategy:
    return st.runner().flatmap(lambda machine: st.sampled_from(list_items(machine.model)))


accounts = sample_from_model(lambda model: model.accounts)
account_pairs = sample_from_model(lambda model: list(permutations(model.accounts, 2)))
currencies = st.sampled_from(list(WALLET_UNITS))
currency_pairs = st.sampled_from(list(permutations(WALLET_UNITS, 2)))
merchants = st.sampled_from(MERCHANTS)
rate_tables = st.integers(85, 115).map(_scale_rates)

amount_formulas = st.one_of(
    st.builds(AmountFormula, aud_cents=st.integers(0, 15_000)),
    st.sampled_from(
        [
            AmountFormula(limit_percent=33),
            AmountFormula(limit_percent=50),
            AmountFormula(limit_percent=100, unit_offset=-1),
            AmountFormula(limit_percent=100),
            AmountFormula(limit_percent=100, unit_offset=1),
            AmountFormula(limit_percent=115),
        ]
    ),
)

durations = st.sampled_from(
    [
        timedelta(minutes=1),
        timedelta(minutes=15),
        timedelta(hours=13),
        timedelta(days=1),
        timedelta(days=10),
        timedelta(days=29),
        timedelta(days=30),
    ]
)
