from cryptography.fernet import Fernet
from django.core.management import call_command


def test_old_key_can_be_removed_after_reencryption(user, settings):
    new_key = Fernet.generate_key().decode()
    settings.FIELD_ENCRYPTION_KEYS = [new_key, *settings.FIELD_ENCRYPTION_KEYS]

    call_command("reencrypt_fields")
    settings.FIELD_ENCRYPTION_KEYS = [new_key]

    user.refresh_from_db()
    assert user.document_number == "PA1234567"
