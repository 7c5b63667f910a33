"""Fills the ledger's derived columns. It is in this app because it reads several others.

It imports today's naming and search rules, because stored values must agree with today's queries.
"""

from decimal import ROUND_HALF_UP, Decimal
from typing import Any

from django.apps.registry import Apps
from django.db import migrations
from django.db.models import F, OuterRef, Subquery
from django.db.models.functions import Coalesce

from curlew.ledger.merchant_names import build_display_name
from curlew.ledger.search_index import build_search_keys, build_search_text

BATCH_SIZE = 1000
FIELD_NAMES = [
    "is_cash_withdrawal",
    "merchant_category",
    "merchant_display_name",
    "search_keys",
    "search_text",
    "value_aud",
]


def compute_value_aud(row: Any) -> Decimal | None:
    if row.currency == "AUD":
        return Decimal(abs(row.amount))
    if row.local_currency == "AUD":
        return Decimal(row.local_amount)
    if row.kind != "swap" and row.rate and row.local_amount:
        return Decimal(row.local_amount * row.rate).quantize(Decimal("0.01"), ROUND_HALF_UP)
    return None if row.sent_amount_aud is None else Decimal(row.sent_amount_aud)


def fill_row(row: Any) -> None:
    row.is_cash_withdrawal = bool(row.is_cash)
    row.merchant_category = row.split_category or row.merchant_category
    row.merchant_display_name = build_display_name(row.merchant_name, row.merchant_city)
    row.value_aud = compute_value_aud(row)
    row.search_text = build_search_text(
        row.merchant_display_name,
        [row.merchant_name, row.merchant_city, row.counterparty_name, row.reference, row.note],
    )
    row.search_keys = build_search_keys(
        amounts=[row.amount, row.local_amount, row.value_aud],
        currencies=[row.currency, row.local_currency],
        kind=row.kind,
        state=row.state,
        category=row.custom_category or row.merchant_category,
        country=row.merchant_country,
        is_cash=row.is_cash_withdrawal,
        is_work=row.is_work,
    )


def fill_transactions(apps: Apps, schema_editor: Any) -> None:
    transactions = apps.get_model("ledger", "Transaction").objects
    purchase = apps.get_model("purchases", "Purchase").objects.filter(
        transaction=Coalesce(OuterRef("parent_id"), OuterRef("id"))
    )
    send = apps.get_model("sends", "SendCapEntry").objects.filter(transaction=OuterRef("id"))
    all_rows = transactions.order_by("id").annotate(
        is_cash=Subquery(purchase.values("is_cash")),
        sent_amount_aud=Subquery(send.values("amount_aud")),
        split_category=F("paid_share__split__source_transaction__merchant_category"),
    )
    remaining_rows = all_rows
    while rows := list(remaining_rows[:BATCH_SIZE]):
        for row in rows:
            fill_row(row)
        # Every row conflicts, so this is an update. `bulk_update` spends its time building CASEs.
        transactions.bulk_create(
            rows, update_conflicts=True, unique_fields=["id"], update_fields=FIELD_NAMES
        )
        remaining_rows = all_rows.filter(id__gt=rows[-1].id)


class Migration(migrations.Migration):
    # Each batch commits alone, so that a large table needs no long transaction.
    atomic = False

    dependencies = [
        # It changes the kind of dispute credits, which is a search key.
        ("disputes", "0004_move_disputes_into_cases"),
        ("ledger", "0009_display_names_values_and_search_keys"),
        ("purchases", "0007_reset_restriction_decline"),
        ("sends", "0003_payout_review"),
        ("splits", "0002_refunds_and_invites"),
    ]

    operations = [migrations.RunPython(fill_transactions, migrations.RunPython.noop)]
