"""Formats a statement's text for pdf_assets/statement.typ, which lays it out."""

from typing import Any

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import format_money
from curlew.rates.currency_locales import get_currency_name
from curlew.statements.formatting import format_amount, format_date, format_rate, join_details
from curlew.statements.lines import StatementLine
from curlew.statements.selectors import Statement, WalletStatement
from curlew.statements.typesetting import check_character_count, typeset_pdf
from curlew.trips.costs.items import Cost
from curlew.trips.spending import TripSpending


def _format_conversion(line: StatementLine) -> str:
    conversion = line.conversion
    if conversion is None:
        return ""
    price_text = format_money(conversion.foreign_amount, conversion.foreign_currency)
    text = f"{price_text} at {format_rate(conversion.rate)}"
    if conversion.wallet_amount == abs(line.amount):
        return text
    return f"{text} = {format_money(conversion.wallet_amount, line.currency)} in total"


def _format_line(line: StatementLine) -> dict[str, Any]:
    transaction = line.transaction
    details = [
        line.type_label,
        transaction.merchant_name,
        transaction.merchant_city,
        transaction.reference,
        _format_conversion(line),
    ]
    description_key = line.description.casefold()
    return {
        "date": format_date(line.posted_at),
        "description": line.description,
        "details": join_details(text for text in details if text.casefold() != description_key),
        "receipt_number": transaction.receipt_number,
        "is_credit": line.amount > 0,
        "amount": format_amount(line.amount, line.currency),
        "balance": format_amount(line.balance, line.currency),
    }


def _format_wallet(wallet: WalletStatement) -> dict[str, Any]:
    currency, held_amount = wallet.currency, wallet.closing_held_amount
    return {
        "currency": currency,
        "currency_name": get_currency_name(currency),
        "opening_balance": format_amount(wallet.opening_balance, currency),
        "money_in": format_amount(wallet.money_in, currency),
        "money_out": format_amount(wallet.money_out, currency),
        "closing_balance": format_amount(wallet.closing_balance, currency),
        "held_amount": format_money(held_amount, currency) if held_amount else None,
        "lines": [_format_line(line) for line in wallet.lines],
    }


def _format_cost(cost: Cost) -> dict[str, str]:
    price_text = format_money(cost.local_amount, cost.currency)
    return {
        "date": format_date(cost.local_date),
        "description": cost.title,
        "details": f"{cost.category.capitalize()} · {price_text}",
        "amount": format_amount(cost.cost_aud, HOME_CURRENCY),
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
        "opening_date": format_date(period.dates.start_date),
        "closing_date": format_date(statement.closing_date),
        "time_zone": str(period.dates.time_zone).replace("_", " "),
        "issue_date": format_date(statement.issued_at),
        "is_interim": statement.is_interim,
        "trip_totals": _format_trip_totals(spending) if spending else None,
        "trip_costs": [_format_cost(cost) for cost in costs if cost.cost_aud],
        "wallets": [_format_wallet(wallet) for wallet in statement.wallets],
    }


def render_pdf(statement: Statement) -> bytes:
    content = _format_statement(statement)
    lines = [line for wallet in content["wallets"] for line in wallet["lines"]]
    check_character_count(lines + content["trip_costs"])
    return typeset_pdf("statement.typ", statement.user, content)
