from typing import Any

from django.db import migrations
from django_otp.plugins.otp_totp.models import default_key


def encrypt_keys(apps: Any, schema_editor: Any) -> None:
    authenticators = apps.get_model("back_office", "Authenticator").objects
    for device_fields in apps.get_model("otp_totp", "TOTPDevice").objects.values():
        key = device_fields.pop("key")
        # `device_fields` has the id, so this also overwrites the existing row's `key`.
        authenticators.create(**device_fields, key=default_key(), encrypted_key=key)


def decrypt_keys(apps: Any, schema_editor: Any) -> None:
    for authenticator in apps.get_model("back_office", "Authenticator").objects.all():
        authenticator.key = authenticator.encrypted_key
        authenticator.save(update_fields=["key"])
        authenticator.delete(keep_parents=True)


class Migration(migrations.Migration):
    dependencies = [("back_office", "0001_initial")]

    operations = [migrations.RunPython(encrypt_keys, decrypt_keys)]
