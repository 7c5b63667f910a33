import csv
import io
from collections.abc import Iterator
from decimal import Decimal

from curlew.core.csv_cells import CSV_ENCODING, build_amount_cell, escape_formula
from curlew.statements.lines import StatementLine
from curlew.statements.selectors import Statement, WalletStatement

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


def render_csv(statement: Statement) -> bytes:
    output = io.StringIO()
    writer = csv.DictWriter(output, COLUMNS, quoting=csv.QUOTE_NONNUMERIC)
    writer.writeheader()
    for wallet in statement.wallets:
        writer.writerows(_generate_wallet_rows(statement, wallet))
    return output.getvalue().encode(CSV_ENCODING)
