from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("payment_approvals", "0001_initial")]

    operations = [
        migrations.AddField(
            model_name="paymentapproval", name="delivered_at", field=models.DateTimeField(null=True)
        ),
        # Earlier deliveries were not recorded, and must not now show as failed.
        migrations.RunSQL(
            "UPDATE payment_approvals_paymentapproval SET delivered_at = decided_at",
            migrations.RunSQL.noop,
        ),
    ]
