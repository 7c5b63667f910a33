from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("account_security", "0001_initial")]

    operations = [
        migrations.AddField(
            model_name="emergencycode", name="is_confirmed", field=models.BooleanField(default=True)
        ),
    ]
