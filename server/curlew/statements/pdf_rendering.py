"""Formats a statement's text for pdf_assets/statement.typ, which lays it out."""

import json
import subprocess
import sys
from datetime import date
from decimal import Decimal
from typing import Any

from django.conf import settings
from django.utils import dateformat

from curlew.core.concurrency_limits import ConcurrencyLimit
from curlew.core.currencies import HOME_CURRENCY
from curlew.core.errors import ServerBusyError
from curlew.core.money import format_money
from curlew.rates.currency_locales import get_currency_name
from curlew.statements.errors import StatementTooLongError
from curlew.statements.lines import StatementLine
from curlew.statements.selectors import Statement, WalletStatement
from curlew.trips.costs.items import Cost
from curlew.trips.spending import TripSpending

TYPESETTER_TIMEOUT_SECONDS = 25
TYPESETTER_LIMIT = ConcurrencyLimit("typesetter", slot_count=2)
# The total for all lines. At this and MAX_PDF_LINES, the typesetter takes up to 350 MB.
MAX_CHARACTER_COUNT = 150_000


def _format_amount(amount: Decimal, currency: str) -> str:
    number_text = format_money(amount, currency).removeprefix(f"{currency} ")
    return number_text.replace("-", "\N{MINUS SIGN}")


def _format_date(value: date) -> str:
    return dateformat.format(value, "j M Y")


def _format_line(line: StatementLine) -> dict[str, Any]:
    transaction = line.transaction
    details = [line.type_label, transaction.merchant_city, transaction.reference]
    if line.foreign_amount is not None:
        details.append(format_money(line.foreign_amount, transaction.local_currency))
    return {
        "date": dateformat.format(line.posted_at, "j M"),
        "description": line.description,
        "details": " · ".join(detail for detail in details if detail not in ("", line.description)),
        "receipt_number": transaction.receipt_number,
        "is_credit": line.amount > 0,
        "amount": _format_amount(line.amount, line.currency),
        "balance": _format_amount(line.balance, line.currency),
    }


def _format_wallet(wallet: WalletStatement) -> dict[str, Any]:
    currency, held_amount = wallet.currency, wallet.closing_held_amount
    return {
        "currency": currency,
        "currency_name": get_currency_name(currency),
        "opening_balance": _format_amount(wallet.opening_balance, currency),
        "money_in": _format_amount(wallet.money_in, currency),
        "money_out": _format_amount(wallet.money_out, currency),
        "closing_balance": _format_amount(wallet.closing_balance, currency),
        "held_amount": format_money(held_amount, currency) if held_amount else None,
        "lines": [_format_line(line) for line in wallet.lines],
    }


def _format_cost(cost: Cost) -> dict[str, str]:
    price_text = format_money(cost.local_amount, cost.currency)
    return {
        "date": _format_date(cost.local_date),
        "description": cost.title,
        "details": f"{cost.category.capitalize()} · {price_text}",
        "amount": _format_amount(cost.cost_aud, HOME_CURRENCY),
    }


def _format_trip_totals(spending: TripSpending) -> dict[str, str]:
    amounts = {
        "Spent on this trip": spending.spent_aud,
        "Budget": spending.trip.budget_aud,
        "Cash back earned": spending.cashback_aud,
    }
    return {
        label: format_money(amount, HOME_CURRENCY)
        for label, amount in amounts.items()
        if amount is not None
    }


def _format_statement(statement: Statement) -> dict[str, Any]:
    period, spending = statement.period, statement.trip_spending
    costs = reversed(spending.costs) if spending else []
    return {
        "title": period.title,
        "opening_date": _format_date(period.dates.start_date),
        "closing_date": _format_date(statement.closing_date),
        "time_zone": str(period.dates.time_zone).replace("_", " "),
        "issue_date": _format_date(statement.issued_at),
        "is_interim": statement.is_interim,
        "holder_name": statement.user.legal_name,
        "address_lines": statement.user.address_lines,
        "support_email": settings.SUPPORT_EMAIL,
        "trip_totals": _format_trip_totals(spending) if spending else None,
        "trip_costs": [_format_cost(cost) for cost in costs if cost.cost_aud],
        "wallets": [_format_wallet(wallet) for wallet in statement.wallets],
    }


def _count_characters(formatted_statement: dict[str, Any]) -> int:
    lines = [line for wallet in formatted_statement["wallets"] for line in wallet["lines"]]
    lines += formatted_statement["trip_costs"]
    return sum(len(line["description"]) + len(line["details"]) for line in lines)


def _run_typesetter(formatted_statement: dict[str, Any]) -> bytes:
    # Typst caches its recent documents, at about 90 MB per 1,000 lines. A child process releases
    # that memory when it exits, where a web worker would keep it.
    try:
        return subprocess.check_output(
            [sys.executable, "-m", "curlew.statements.typesetter"],
            input=json.dumps(formatted_statement).encode(),
            cwd=settings.BASE_DIR,
            timeout=TYPESETTER_TIMEOUT_SECONDS,
        )
    except subprocess.TimeoutExpired as error:
        raise ServerBusyError from error


def render_pdf(statement: Statement) -> bytes:
    formatted_statement = _format_statement(statement)
    if _count_characters(formatted_statement) > MAX_CHARACTER_COUNT:
        raise StatementTooLongError("This statement is too long for a PDF. Choose CSV instead.")
    with TYPESETTER_LIMIT.acquire_slot():
        return _run_typesetter(formatted_statement)
