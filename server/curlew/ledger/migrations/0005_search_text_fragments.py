from typing import Any

from django.apps.registry import Apps
from django.db import migrations


def rebuild_search_text(apps: Apps, schema_editor: Any) -> None:
    transactions = apps.get_model("ledger", "Transaction").objects
    for transaction in transactions.filter(search_text__regex="[^[:ascii:]]").iterator():
        transaction.save(update_fields=["search_text"])


class Migration(migrations.Migration):
    # Each row commits alone, so that card events do not wait for the whole table.
    atomic = False

    dependencies = [("ledger", "0004_write_offs_account")]

    operations = [migrations.RunPython(rebuild_search_text, migrations.RunPython.noop)]
