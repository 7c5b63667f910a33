from datetime import timedelta

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import Q
from django.utils import timezone

MAX_CLOCK_SKEW = timedelta(minutes=1)
MAX_RATE_AGE = timedelta(minutes=15)


def remove_invalid_rates(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    exchange_rates = apps.get_model("rates", "ExchangeRate").objects
    daily_rates = apps.get_model("rates", "DailyRate").objects
    now = timezone.now()

    exchange_rates.filter(currency="AUD").delete()
    # A rate with a future `published_at` has an unknown age. It is stale until the next snapshot.
    exchange_rates.filter(published_at__gt=now + MAX_CLOCK_SKEW).update(
        published_at=now - MAX_RATE_AGE
    )
    daily_rates.filter(
        Q(currency="AUD") | Q(units_per_aud__lte=0) | Q(date__gt=timezone.localdate())
    ).delete()


class Migration(migrations.Migration):
    dependencies = [("rates", "0002_rate_review")]

    operations = [migrations.RunPython(remove_invalid_rates, migrations.RunPython.noop)]
