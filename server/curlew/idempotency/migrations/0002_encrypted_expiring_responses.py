from datetime import timedelta

import django.db.models.deletion
from django.apps.registry import Apps
from django.conf import settings
from django.db import migrations, models
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.utils.crypto import salted_hmac

from curlew.core.model_fields import EncryptedJsonField, EncryptedTextField


def encrypt_records(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """Encrypt each response, key its fingerprint, and start its retention period."""
    for record in apps.get_model("idempotency", "IdempotencyRecord").objects.iterator():
        record.body = EncryptedTextField().get_prep_value(record.body)
        if record.request_fingerprint:
            record.request_fingerprint = salted_hmac(
                "request_fingerprint", record.request_fingerprint, algorithm="sha256"
            ).hexdigest()
        if record.status_code == 201:
            record.expires_at = record.created_at + timedelta(days=30)
        record.save(update_fields=["body", "request_fingerprint", "expires_at"])


def decrypt_records(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """Fingerprints stay keyed, so a repeated key is rejected instead of replayed."""
    records = apps.get_model("idempotency", "IdempotencyRecord").objects
    records.filter(is_money_action=False).delete()
    for record in records.iterator():
        record.body = EncryptedTextField().from_db_value(record.body)
        record.save(update_fields=["body"])
    # PostgreSQL cannot alter a table whose deferred constraints are still unchecked.
    schema_editor.connection.check_constraints()


class Migration(migrations.Migration):
    dependencies = [
        ("idempotency", "0001_initial"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddField(
            model_name="idempotencyrecord",
            name="expires_at",
            field=models.DateTimeField(null=True),
        ),
        migrations.AddField(
            model_name="idempotencyrecord",
            name="is_money_action",
            field=models.BooleanField(default=True),
        ),
        migrations.AlterField(
            model_name="idempotencyrecord",
            name="user",
            field=models.ForeignKey(
                db_index=False,
                null=True,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="+",
                to=settings.AUTH_USER_MODEL,
            ),
        ),
        migrations.AddIndex(
            model_name="idempotencyrecord",
            index=models.Index(
                condition=models.Q(("expires_at__isnull", False)),
                fields=["expires_at"],
                name="idempotency_record_expiry",
            ),
        ),
        migrations.AddConstraint(
            model_name="idempotencyrecord",
            constraint=models.UniqueConstraint(
                condition=models.Q(("user", None)),
                fields=("key",),
                name="idempotency_key_unique_anonymous",
            ),
        ),
        migrations.AlterField(
            model_name="idempotencyrecord", name="body", field=models.TextField(null=True)
        ),
        migrations.RunPython(encrypt_records, decrypt_records),
        migrations.AlterField(
            model_name="idempotencyrecord", name="body", field=EncryptedJsonField(null=True)
        ),
    ]
