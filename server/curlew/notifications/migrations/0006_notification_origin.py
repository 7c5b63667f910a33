from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("notifications", "0005_deliver_through_outbox")]

    operations = [
        migrations.AddField("notification", "origin_login_id", models.UUIDField(null=True)),
    ]
