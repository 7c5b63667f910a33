"""What Curlew owes its users in each currency, beside the system accounts that balance it."""

from collections import defaultdict
from dataclasses import dataclass
from decimal import Decimal

from django.db.models import Sum

from curlew.core.currencies import HOME_CURRENCY, WALLET_CURRENCIES
from curlew.core.money import ZERO, round_half_up
from curlew.core.snapshots import read_one_snapshot
from curlew.ledger.models import WALLET_ACCOUNTS, Account, Posting, Wallet
from curlew.rates.rate_table import list_accepted_rates


@dataclass(frozen=True)
class CurrencyBalances:
    currency: str
    # The positive balances and the held amounts.
    owed_amount: Decimal
    # The negative balances, as a negative amount.
    debt_amount: Decimal
    # In the order of `BalanceSheet.system_accounts`. With the two above, they sum to zero.
    system_amounts: list[Decimal]


@dataclass(frozen=True)
class ExchangePosition:
    """Every partner settles in AUD, so Curlew is short of all that it owes in `currency`."""

    currency: str
    short_amount: Decimal
    # None if `currency` has no accepted rate.
    value_aud: Decimal | None


@dataclass(frozen=True)
class BalanceSheet:
    # Those that have postings.
    system_accounts: list[Account]
    balances: list[CurrencyBalances]
    positions: list[ExchangePosition]

    @property
    def position_value_aud(self) -> Decimal | None:
        values = [position.value_aud for position in self.positions]
        return None if None in values else sum(filter(None, values), ZERO)


def _list_positions(balances: list[CurrencyBalances]) -> list[ExchangePosition]:
    rates = {rate.currency: rate.units_per_aud for rate in list_accepted_rates(WALLET_CURRENCIES)}
    positions = []
    for row in balances:
        if row.currency != HOME_CURRENCY and row.owed_amount:
            rate = rates.get(row.currency)
            value_aud = round_half_up(row.owed_amount / rate, HOME_CURRENCY) if rate else None
            positions.append(ExchangePosition(row.currency, row.owed_amount, value_aud))
    return positions


def compute_balance_sheet() -> BalanceSheet:
    """Sum every posting, in one snapshot."""
    totals: dict[str, dict[str, Decimal]] = defaultdict(lambda: defaultdict(Decimal))
    with read_one_snapshot():
        posting_totals = Posting.objects.values_list("currency", "account").annotate(Sum("amount"))
        for currency, account, amount in posting_totals:
            totals[currency][account] = amount
        overdrawn_wallets = Wallet.objects.filter(balance__lt=0)
        debts = dict(overdrawn_wallets.values_list("currency").annotate(Sum("balance")))

    system_accounts = [
        account
        for account in Account
        if account not in WALLET_ACCOUNTS and any(account in row for row in totals.values())
    ]
    balances = []
    for currency in WALLET_CURRENCIES:
        if amounts := totals.get(currency):
            debt_amount = debts.get(currency, ZERO)
            owed_amount = amounts[Account.AVAILABLE] + amounts[Account.HELD] - debt_amount
            system_amounts = [amounts[account] for account in system_accounts]
            balances.append(CurrencyBalances(currency, owed_amount, debt_amount, system_amounts))
    return BalanceSheet(system_accounts, balances, _list_positions(balances))
