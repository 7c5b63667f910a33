import csv
import io
from collections.abc import Iterator
from decimal import Decimal

from curlew.core.csv_cells import CSV_ENCODING, build_amount_cell, escape_formula
from curlew.core.currencies import HOME_CURRENCY
from curlew.statements.lines import StatementLine
from curlew.statements.selectors import Statement, WalletStatement
from curlew.trips.spending import TripSpending

COLUMNS = [
    "Date", "Time", "Time zone", "Wallet", "Type", "Description", "Reference", "Receipt number",
    "Foreign amount", "Foreign currency", "Amount", "Balance", "On hold",
]  # fmt: skip

Row = dict[str, str | Decimal]


def _build_line_row(line: StatementLine) -> Row:
    transaction = line.transaction
    row: Row = {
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
    }
    if line.foreign_amount is not None:
        row["Foreign amount"] = build_amount_cell(line.foreign_amount, transaction.local_currency)
        row["Foreign currency"] = transaction.local_currency
    return row


def _generate_wallet_rows(statement: Statement, wallet: WalletStatement) -> Iterator[Row]:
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


def _generate_cost_rows(spending: TripSpending) -> Iterator[Row]:
    """Yield the trip's costs in AUD. They move no money, so they have no wallet or balance."""
    for cost in reversed(spending.costs):
        if cost.cost_aud:
            yield {
                "Date": cost.local_date.isoformat(),
                "Type": "Trip cost",
                "Description": escape_formula(cost.title),
                "Foreign amount": build_amount_cell(cost.local_amount, cost.currency),
                "Foreign currency": cost.currency,
                "Amount": build_amount_cell(-cost.cost_aud, HOME_CURRENCY),
            }


def render_csv(statement: Statement) -> bytes:
    output = io.StringIO()
    writer = csv.DictWriter(output, COLUMNS, quoting=csv.QUOTE_NONNUMERIC)
    writer.writeheader()
    for wallet in statement.wallets:
        writer.writerows(_generate_wallet_rows(statement, wallet))
    if statement.trip_spending:
        writer.writerows(_generate_cost_rows(statement.trip_spending))
    return output.getvalue().encode(CSV_ENCODING)
