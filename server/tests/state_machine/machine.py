"""The state that all rules share, and the properties that are checked after every step."""

from collections import Counter
from collections.abc import Callable, Iterator, Sequence
from contextlib import contextmanager
from datetime import UTC, datetime, timedelta
from decimal import Decimal
from functools import cache
from typing import Any

from django.db import connection, transaction

from curlew.back_office.ledger_verification import build_violation_queries
from tests.state_machine.accounts import Account, get_sydney_date
from tests.state_machine.amounts import (
    ROUNDING_TOLERANCE_AUD,
    WALLET_UNITS,
    Amounts,
    Rates,
    convert_to_aud,
)
from tests.state_machine.generator import InputGenerator
from tests.state_machine.purchase_properties import PURCHASE_PROPERTIES
from tests.state_machine.server_driver import ACCEPTED, UserDriver, attempt_action, publish_rates
from tests.state_machine.snapshots import CompiledQuery, take_snapshot

# One minute before February starts in Sydney, and two months before daylight saving ends.
START_TIME = datetime(2027, 1, 31, 12, 59, tzinfo=UTC)
STEP_DURATION = timedelta(seconds=1)
MAX_RATE_AGE = timedelta(minutes=15)
OPENING_RATES = {
    "AUD": Decimal(1),
    "EUR": Decimal("0.6060606061"),
    "JPY": Decimal("103.4829173"),
    "IDR": Decimal("12645.29133538"),
    "KWD": Decimal("0.2013847561"),
}


@contextmanager
def roll_back_changes() -> Iterator[None]:
    with transaction.atomic():
        yield
        transaction.set_rollback(True)


@cache
def compile_ledger_queries() -> dict[str, CompiledQuery]:
    return {name: CompiledQuery(rows) for name, rows in build_violation_queries().items()}


def check_ledger() -> None:
    # Runs the deferred triggers that a commit would.
    connection.check_constraints()
    for invariant_name, query in compile_ledger_queries().items():
        assert query.fetch_rows() == [], invariant_name


def check_unchanged(*accounts: Account) -> None:
    for account in accounts:
        assert account.after == account.before


def check_history_explains_balances(account: Account) -> None:
    assert account.after.sum_rows() == account.after.balances


def check_exchange_keeps_value(change: Amounts, tradable_rates: Rates | None) -> None:
    """An exchange is priced at `tradable_rates`, and its rounding never favours the user."""
    assert tradable_rates is not None
    assert -ROUNDING_TOLERANCE_AUD <= round(convert_to_aud(change, tradable_rates), 6) <= 0


def check_new_swaps(account: Account, tradable_rates: Rates | None) -> None:
    """This includes the swaps of rate targets, share payments and "Use my other wallets"."""
    for row in account.after.rows - account.before.rows:
        if row.kind == "swap" and row.amount < 0:
            change = {row.currency: row.amount, row.local_currency: row.local_amount}
            check_exchange_keeps_value(change, tradable_rates)


class BaseMachine:
    def __init__(
        self, drivers: Sequence[UserDriver], generator: InputGenerator, clock: Any
    ) -> None:
        """`clock` is a time_machine clock that is stopped at START_TIME."""
        self.generator, self.clock = generator, clock
        self.trace: list[str] = []
        # The steps by name and outcome, and the special cases by name.
        self.step_counts, self.case_counts = Counter(), Counter()
        # The Sydney date of the latest step.
        self.step_date = get_sydney_date()
        # The latest rates that were plausible or that an operator accepted.
        self.rates = OPENING_RATES
        self.rates_confirmed_at = START_TIME
        publish_rates(OPENING_RATES, START_TIME)
        self.accounts = []
        for driver in drivers:
            snapshot = take_snapshot(driver.user)
            self.accounts.append(Account(driver, before=snapshot, after=snapshot))

    def choose_account(self) -> Account:
        return self.accounts[self.generator.choose_weighted({0: 3, 1: 1})]

    def choose_amount(self, limit: Decimal, currency: str) -> Decimal:
        """Return a small amount of the wallet `currency`, or one near `limit`."""
        amount = self.generator.choose_amount()
        return amount.compute_amount(limit, self.rates[currency], WALLET_UNITS[currency])

    def get_other_account(self, account: Account) -> Account:
        return next(other for other in self.accounts if other is not account)

    def get_tradable_rates(self) -> Rates | None:
        return self.rates if datetime.now(UTC) - self.rates_confirmed_at <= MAX_RATE_AGE else None

    def count_cases(self, **conditions: object) -> None:
        """Add 1 to each case whose condition is true, and 0 to the others."""
        self.case_counts.update({name: int(bool(value)) for name, value in conditions.items()})

    def finish_step(
        self, name: str, outcome: str, *inputs: object, quoted_rates: Rates | None = None
    ) -> None:
        """Observe every account after an action, and check what must be true of any action."""
        self.trace.append(f"{name}({', '.join(map(str, inputs))}): {outcome}")
        self.step_counts[name, outcome] += 1
        for account in self.accounts:
            account.refresh_snapshots()
            check_history_explains_balances(account)
            check_new_swaps(account, quoted_rates or self.get_tradable_rates())
            for log in account.purchase_logs:
                snapshot = account.after.filter_by_merchant(log.merchant.name)
                for check_property in PURCHASE_PROPERTIES:
                    check_property(log, snapshot, self.rates)
        self.step_date = get_sydney_date()
        self.clock.shift(STEP_DURATION)

    def run_step(
        self, action: Callable[..., Any], *args: Any, quoted_rates: Rates | None = None
    ) -> tuple[str, Any]:
        """Run an action that the server may reject, and return its outcome and its result."""
        outcome, result = attempt_action(action, *args)
        self.finish_step(action.__name__, outcome, *args, quoted_rates=quoted_rates)
        if outcome != ACCEPTED:
            check_unchanged(*self.accounts)
        return outcome, result
