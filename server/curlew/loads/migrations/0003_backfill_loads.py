from itertools import islice
from typing import Any

from django.db import migrations
from django.db.models import Exists, OuterRef, Subquery

BATCH_SIZE = 1000


def _update_in_batches(rows: Any, **values: Any) -> None:
    row_ids = rows.values_list("id", flat=True).iterator(BATCH_SIZE)
    while batch_ids := list(islice(row_ids, BATCH_SIZE)):
        rows.model.objects.filter(id__in=batch_ids).update(**values)


def set_settlement_times(apps: Any, schema_editor: Any) -> None:
    transactions = apps.get_model("ledger", "Transaction").objects.filter(
        id=OuterRef("transaction_id")
    )
    settled_loads = apps.get_model("loads", "Load").objects.exclude(transaction=None)
    _update_in_batches(settled_loads, settled_at=Subquery(transactions.values("created_at")))


def mark_declined_cards(apps: Any, schema_editor: Any) -> None:
    declined_loads = apps.get_model("loads", "Load").objects.filter(
        funding_card=OuterRef("id"), state="declined", created_at__gte=OuterRef("last_used_at")
    )
    has_later_decline = Exists(declined_loads.exclude(decline_reason="not_charged"))
    cards = apps.get_model("loads", "FundingCard").objects.filter(has_later_decline)
    _update_in_batches(cards, is_declined=True)


class Migration(migrations.Migration):
    dependencies = [("loads", "0002_challenges_and_chargebacks")]

    operations = [
        migrations.RunPython(set_settlement_times, migrations.RunPython.noop),
        migrations.RunPython(mark_declined_cards, migrations.RunPython.noop),
    ]
