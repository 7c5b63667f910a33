import django.db.models.deletion
import django_otp.plugins.otp_totp.models
from django.db import migrations, models

import curlew.core.model_fields


class Migration(migrations.Migration):
    initial = True

    dependencies = [
        ("otp_totp", "0003_add_timestamps"),
    ]

    operations = [
        migrations.CreateModel(
            name="Authenticator",
            fields=[
                (
                    "totpdevice_ptr",
                    models.OneToOneField(
                        auto_created=True,
                        on_delete=django.db.models.deletion.CASCADE,
                        parent_link=True,
                        primary_key=True,
                        serialize=False,
                        to="otp_totp.totpdevice",
                    ),
                ),
                (
                    "encrypted_key",
                    curlew.core.model_fields.EncryptedTextField(
                        default=django_otp.plugins.otp_totp.models.default_key
                    ),
                ),
            ],
            options={
                "abstract": False,
            },
            bases=("otp_totp.totpdevice",),
        ),
    ]
