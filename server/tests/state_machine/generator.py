"""Chooses the inputs of the state machine's rules, weighted toward the boundaries of each rule."""

from dataclasses import dataclass
from decimal import Decimal
from random import Random
from typing import Any

from tests.state_machine.accounts import CardControls
from tests.state_machine.amounts import ZERO
from tests.state_machine.issuer import EventTemplate, Merchant

THOUSANDTH = Decimal("0.001")
MERCHANTS = [
    Merchant("Paris restaurant", "FR", "5812", "EUR"),
    Merchant("Melbourne web shop", "AU", "5942", "AUD", channel="online"),
    Merchant("Bali bar that charges AUD", "ID", "5813", "AUD"),
    Merchant("Bali hotel", "ID", "7011", "IDR"),
    Merchant("Berlin fuel station", "DE", "5541", "EUR", THOUSANDTH),
    Merchant("Kuwait car hire", "KW", "7512", "KWD", THOUSANDTH),
    Merchant("Tokyo ATM", "JP", "6011", "JPY", Decimal(1), channel="atm"),
]
EVENT_TYPE_WEIGHTS = {
    "authorization": 3,
    "increment": 4,
    "reversal": 3,
    "expiry": 2,
    "advice": 2,
    "decline": 2,
    "purchase": 1,
    "balance_inquiry": 1,
    "capture": 4,
    "refund": 5,
    "capture_reversal": 2,
    "refund_reversal": 2,
    "refund_authorization": 1,
}
# The types that issuers also send without a reference.
UNLINKED_TYPES = (
    "capture",
    "refund",
    "capture_reversal",
    "refund_reversal",
    "refund_authorization",
)
OPENING_SEQUENCES = [
    [],
    [EventTemplate("authorization")],
    [EventTemplate("authorization", allows_partial_approval=True), EventTemplate("increment")],
    [EventTemplate("authorization"), EventTemplate("capture")],
    [EventTemplate("purchase")],
    [EventTemplate("capture"), EventTemplate("refund", price_percent=50, purchase_number=None)],
]


@dataclass(frozen=True)
class RelativeAmount:
    """An amount relative to a limit that only the rule knows, such as a balance or a cap."""

    limit_percent: int = 0
    aud_cents: int = 0
    unit_offset: int = 0

    def compute_amount(self, limit: Decimal, units_per_aud: Decimal, unit: Decimal) -> Decimal:
        """Return a positive multiple of `unit`."""
        amount = (max(limit, ZERO) * self.limit_percent + units_per_aud * self.aud_cents) / 100
        return max(amount.quantize(unit) + self.unit_offset * unit, unit)


BOUNDARY_AMOUNTS = [
    RelativeAmount(limit_percent=33),
    RelativeAmount(limit_percent=60),
    RelativeAmount(limit_percent=100, unit_offset=-1),
    RelativeAmount(limit_percent=100),
    RelativeAmount(limit_percent=100, unit_offset=1),
    RelativeAmount(limit_percent=150),
]


class InputGenerator(Random):
    def choose_weighted(self, weights: dict) -> Any:
        return self.choices(list(weights), weights.values())[0]

    def choose_flag(self, probability: float) -> bool:
        return self.random() < probability

    def choose_amount(self) -> RelativeAmount:
        if self.choose_flag(0.5):
            return self.choice(BOUNDARY_AMOUNTS)
        return RelativeAmount(aud_cents=self.randint(0, self.choice([10, 15_000, 15_000, 40_000])))

    def choose_card_controls(self) -> CardControls:
        return CardControls(
            is_frozen=self.choose_flag(0.1),
            is_in_store_enabled=self.choose_flag(0.9),
            is_online_enabled=self.choose_flag(0.7),
            is_atm_enabled=self.choose_flag(0.7),
            is_dcc_blocked=self.choose_flag(0.3),
            uses_other_wallets=self.choose_flag(0.6),
            daily_limit_aud=self.choice([None, None, Decimal(150), Decimal(500)]),
        )

    def choose_event_templates(self, *, is_new_purchase: bool) -> list[EventTemplate]:
        openings = self.choice(OPENING_SEQUENCES) if is_new_purchase else []
        return openings + [self._choose_follow_up() for _ in range(self.randint(1, 4))]

    def _choose_follow_up(self) -> EventTemplate:
        event_type = self.choose_weighted(EVENT_TYPE_WEIGHTS)
        unlinked_weight = 4 if event_type in UNLINKED_TYPES else 0
        return EventTemplate(
            type=event_type,
            price_percent=self.choose_weighted({100: 9, 50: 5, 33: 2, 115: 2, 400: 1, 0: 1}),
            purchase_number=self.choose_weighted({1: 9, 2: 1, None: unlinked_weight}),
            # Steps are a second apart, so 1.5 dates an event before the one that arrived last.
            delay_seconds=self.choose_weighted({0: 4, None: 4, 1.5: 1, 60.5: 1, 86_400.5: 1}),
            is_final=self.choose_flag(0.7),
            allows_partial_approval=self.choose_flag(0.3),
            voids_next_request=self.choose_flag(0.4),
            is_in_aud=self.choose_flag(0.05),
            billing_percent=self.choice([100, 95, 105]),
        )
