from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("users", "0003_one_time_codes"),
    ]

    operations = [
        migrations.AddField(
            model_name="stepupchallenge",
            name="action_id",
            field=models.TextField(blank=True),
        ),
    ]
