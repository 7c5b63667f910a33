import csv
import io
from collections.abc import Iterator
from decimal import Decimal

from curlew.core.money import serialize_amount
from curlew.statements.lines import StatementLine
from curlew.statements.selectors import Statement, WalletStatement

COLUMNS = [
    "Date", "Time", "Time zone", "Wallet", "Type", "Description", "Reference", "Receipt number",
    "Foreign amount", "Foreign currency", "Amount", "Balance", "On hold",
]  # fmt: skip

# Spreadsheets in East Asian locales also start a formula at the full-width forms of = + - @.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\uff1d", "\uff0b", "\uff0d", "\uff20")

Row = dict[str, str | Decimal]


def _escape_formula(text: str) -> str:
    return f"'{text}" if text.lstrip().startswith(FORMULA_PREFIXES) else text


def _build_number(amount: Decimal, currency: str) -> Decimal:
    """Return `amount` with the decimals of `currency`. The writer leaves a Decimal unquoted."""
    return Decimal(serialize_amount(amount, currency))


def _build_line_row(line: StatementLine) -> Row:
    transaction = line.transaction
    row: Row = {
        "Date": f"{line.posted_at:%Y-%m-%d}",
        "Time": f"{line.posted_at:%H:%M:%S}",
        "Time zone": str(line.posted_at.tzinfo),
        "Wallet": line.currency,
        "Type": line.type_label,
        "Description": _escape_formula(line.description),
        "Reference": _escape_formula(transaction.reference),
        "Receipt number": transaction.receipt_number,
        "Amount": _build_number(line.amount, line.currency),
        "Balance": _build_number(line.balance, line.currency),
    }
    if line.foreign_amount is not None:
        row["Foreign amount"] = _build_number(line.foreign_amount, transaction.local_currency)
        row["Foreign currency"] = transaction.local_currency
    return row


def _generate_wallet_rows(statement: Statement, wallet: WalletStatement) -> Iterator[Row]:
    yield {
        "Date": statement.period.dates.start_date.isoformat(),
        "Wallet": wallet.currency,
        "Type": "Opening balance",
        "Balance": _build_number(wallet.opening_balance, wallet.currency),
    }
    yield from map(_build_line_row, wallet.lines)
    yield {
        "Date": statement.closing_date.isoformat(),
        "Wallet": wallet.currency,
        "Type": "Closing balance",
        "Balance": _build_number(wallet.closing_balance, wallet.currency),
        "On hold": _build_number(wallet.closing_held_amount, wallet.currency),
    }


def render_csv(statement: Statement) -> bytes:
    output = io.StringIO()
    writer = csv.DictWriter(output, COLUMNS, quoting=csv.QUOTE_NONNUMERIC)
    writer.writeheader()
    for wallet in statement.wallets:
        writer.writerows(_generate_wallet_rows(statement, wallet))
    # Excel reads a file as UTF-8 only if it starts with a byte order mark.
    return output.getvalue().encode("utf-8-sig")
