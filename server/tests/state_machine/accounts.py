"""What the state machine knows about a user from its own actions and observations."""

from collections import Counter, defaultdict
from dataclasses import dataclass, field
from datetime import UTC, date, datetime
from decimal import Decimal
from zoneinfo import ZoneInfo

from tests.state_machine.amounts import ZERO, Amounts, subtract_amounts
from tests.state_machine.issuer import PurchaseLog
from tests.state_machine.server_driver import UserDriver
from tests.state_machine.snapshots import Snapshot, take_snapshot

# By the id of a PurchaseLog, and then by date.
DailyTotals = dict[str, Counter]


def get_sydney_date(time: datetime | None = None) -> date:
    return (time or datetime.now(UTC)).astimezone(ZoneInfo("Australia/Sydney")).date()


@dataclass(frozen=True)
class CardControls:
    is_frozen: bool = False
    is_in_store_enabled: bool = True
    is_online_enabled: bool = True
    is_atm_enabled: bool = True
    is_dcc_blocked: bool = False
    uses_other_wallets: bool = False
    daily_limit_aud: Decimal | None = None


@dataclass
class ChargeLog:
    """A settled load, and the signed totals of its chargebacks and reversals."""

    charge_ref: str
    amount: Decimal
    processor_change: Decimal = ZERO
    wallet_change: Decimal = ZERO


@dataclass(eq=False, repr=False)
class Account:
    driver: UserDriver
    # The snapshots on either side of the latest step.
    before: Snapshot
    after: Snapshot
    controls: CardControls = field(default_factory=CardControls)
    purchase_logs: list[PurchaseLog] = field(default_factory=list)
    charge_logs: list[ChargeLog] = field(default_factory=list)
    # The AUD that certainly counts toward the card's limit, and toward that of unmatched refunds.
    approved_totals: DailyTotals = field(default_factory=lambda: defaultdict(Counter))
    unmatched_totals: DailyTotals = field(default_factory=lambda: defaultdict(Counter))
    # The AUD that was loaded and sent, by the cap's name and the date.
    cap_totals: Counter = field(default_factory=Counter)
    # Charged loads and returned payouts of which the server learns at its next poll.
    unreported_credit_aud: Decimal = ZERO
    # The part of `cap_totals` that those payouts free.
    returned_totals: Counter = field(default_factory=Counter)

    def __str__(self) -> str:
        return self.driver.user.legal_name

    def refresh_snapshots(self) -> None:
        self.before, self.after = self.after, take_snapshot(self.driver.user)

    def compute_balance_change(self) -> Amounts:
        return subtract_amounts(self.after.balances, self.before.balances)

    def compute_row_change(self, *kinds: str) -> Amounts:
        """Return the part of the latest balance change that history rows of `kinds` explain."""
        return subtract_amounts(self.after.sum_rows(*kinds), self.before.sum_rows(*kinds))
