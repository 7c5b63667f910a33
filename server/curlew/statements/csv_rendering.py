from collections.abc import Iterator

from curlew.core.csv_cells import build_amount_cell, escape_formula
from curlew.core.currencies import HOME_CURRENCY
from curlew.statements.files import CsvRow, encode_csv
from curlew.statements.formatting import build_rate_cell
from curlew.statements.lines import StatementLine
from curlew.statements.selectors import Statement, WalletStatement
from curlew.trips.spending import TripSpending

COLUMNS = [
    "Date", "Time", "Time zone", "Wallet", "Type", "Description", "Reference", "Receipt number",
    "Foreign amount", "Foreign currency", "Amount", "Balance", "On hold", "Rate", "Whole amount",
    "Card descriptor", "Trip cost (AUD)",
]  # fmt: skip


def _build_line_row(line: StatementLine) -> CsvRow:
    transaction = line.transaction
    row: CsvRow = {
        "Date": f"{line.posted_at:%Y-%m-%d}",
        "Time": f"{line.posted_at:%H:%M:%S}",
        "Time zone": str(line.posted_at.tzinfo),
        "Wallet": line.currency,
        "Type": line.type_label,
        "Description": escape_formula(line.description),
        "Reference": escape_formula(transaction.reference),
        "Receipt number": transaction.receipt_number,
        "Amount": build_amount_cell(line.amount, line.currency),
        "Balance": build_amount_cell(line.balance, line.currency),
        "Card descriptor": escape_formula(transaction.merchant_name),
    }
    if conversion := line.conversion:
        currency = conversion.foreign_currency
        row["Foreign amount"] = build_amount_cell(conversion.foreign_amount, currency)
        row["Foreign currency"] = currency
        row["Rate"] = build_rate_cell(conversion.rate)
        row["Whole amount"] = build_amount_cell(conversion.wallet_amount, line.currency)
    return row


def _generate_wallet_rows(statement: Statement, wallet: WalletStatement) -> Iterator[CsvRow]:
    yield {
        "Date": statement.period.dates.start_date.isoformat(),
        "Wallet": wallet.currency,
        "Type": "Opening balance",
        "Balance": build_amount_cell(wallet.opening_balance, wallet.currency),
    }
    yield from map(_build_line_row, wallet.lines)
    yield {
        "Date": statement.closing_date.isoformat(),
        "Wallet": wallet.currency,
        "Type": "Closing balance",
        "Balance": build_amount_cell(wallet.closing_balance, wallet.currency),
        "On hold": build_amount_cell(wallet.closing_held_amount, wallet.currency),
    }


def _generate_cost_rows(spending: TripSpending) -> Iterator[CsvRow]:
    """Yield the trip's costs. They move no money, so they stay out of the wallets' columns."""
    for cost in reversed(spending.costs):
        if cost.cost_aud:
            yield {
                "Date": cost.local_date.isoformat(),
                "Type": "Trip cost",
                "Description": escape_formula(cost.title),
                "Trip cost (AUD)": build_amount_cell(cost.cost_aud, HOME_CURRENCY),
            }


def _generate_rows(statement: Statement) -> Iterator[CsvRow]:
    for wallet in statement.wallets:
        yield from _generate_wallet_rows(statement, wallet)
    if statement.trip_spending:
        yield from _generate_cost_rows(statement.trip_spending)


def render_csv(statement: Statement) -> bytes:
    return encode_csv(COLUMNS, _generate_rows(statement))
