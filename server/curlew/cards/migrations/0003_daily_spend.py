from decimal import Decimal

from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("cards", "0002_controls_and_delivery"),
    ]

    operations = [
        migrations.AddField(
            model_name="card",
            name="daily_spend_aud",
            field=models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=18),
        ),
        migrations.AddField(
            model_name="card",
            name="daily_spend_date",
            field=models.DateField(null=True),
        ),
    ]
