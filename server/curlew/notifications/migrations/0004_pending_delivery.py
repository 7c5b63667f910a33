import django.db.models.deletion
from django.conf import settings
from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("notifications", "0003_preferences_and_push_tokens"),
        ("users", "0004_step_up_challenge_action_id"),
        migrations.swappable_dependency(settings.AUTH_USER_MODEL),
    ]

    operations = [
        migrations.AddField(
            model_name="notification",
            name="is_delivery_pending",
            field=models.BooleanField(default=False),
        ),
        migrations.AlterField(
            model_name="pushtoken",
            name="login",
            field=models.OneToOneField(
                on_delete=django.db.models.deletion.CASCADE,
                related_name="push_token",
                to="users.devicelogin",
            ),
        ),
        migrations.AddIndex(
            model_name="notification",
            index=models.Index(
                condition=models.Q(("is_delivery_pending", True)),
                fields=["created_at"],
                name="notification_pending",
            ),
        ),
    ]
