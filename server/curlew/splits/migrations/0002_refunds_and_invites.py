from decimal import Decimal

from django.apps.registry import Apps
from django.conf import settings
from django.db import migrations, models
from django.db.backends.base.schema import BaseDatabaseSchemaEditor


def copy_base_amounts(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    apps.get_model("splits", "SplitShare").objects.update(base_amount=models.F("amount"))


class Migration(migrations.Migration):
    dependencies = [
        ("ledger", "0005_search_text_fragments"),
        ("splits", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.RemoveConstraint(
            model_name="splitshare",
            name="share_unique_mobile",
        ),
        migrations.RemoveConstraint(
            model_name="splitshare",
            name="share_amount_positive",
        ),
        migrations.RemoveConstraint(
            model_name="splitshare",
            name="share_transaction_matches_state",
        ),
        migrations.AddField(
            model_name="billsplit",
            name="refunded_amount",
            field=models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=18),
        ),
        migrations.AddField(
            model_name="splitshare",
            name="base_amount",
            field=models.DecimalField(decimal_places=2, default=0, max_digits=18),
            preserve_default=False,
        ),
        migrations.AddField(
            model_name="splitshare",
            name="invite_token",
            field=models.CharField(blank=True, max_length=16, null=True, unique=True),
        ),
        migrations.AddField(
            model_name="splitshare",
            name="invitee_name",
            field=models.CharField(blank=True, max_length=60),
        ),
        migrations.AddField(
            model_name="splitshare",
            name="repaid_amount",
            field=models.DecimalField(decimal_places=2, default=Decimal("0"), max_digits=18),
        ),
        migrations.AddConstraint(
            model_name="splitshare",
            constraint=models.UniqueConstraint(
                condition=models.Q(("state__in", ["requested", "paid"])),
                fields=("split", "participant_mobile"),
                name="share_unique_mobile",
            ),
        ),
        migrations.AddConstraint(
            model_name="splitshare",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    ("amount__gt", 0), models.Q(("amount", 0), ("is_owner", True)), _connector="OR"
                ),
                name="share_amount_positive",
            ),
        ),
        migrations.AddConstraint(
            model_name="splitshare",
            constraint=models.CheckConstraint(
                condition=models.Q(
                    models.Q(("is_owner", False), ("state", "paid")),
                    ("paid_transaction__isnull", True),
                    _connector="OR",
                ),
                name="share_transaction_matches_state",
            ),
        ),
        migrations.RunPython(copy_base_amounts, migrations.RunPython.noop),
    ]
