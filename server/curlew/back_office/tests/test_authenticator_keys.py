import pytest
from django.core.management import call_command
from django.db import connection
from django_otp.plugins.otp_totp.models import TOTPDevice

from curlew.back_office.tests.helpers import generate_code, is_signed_in, sign_in


def dump_authenticator_rows():
    with connection.cursor() as cursor:
        cursor.execute("SELECT * FROM otp_totp_totpdevice, back_office_authenticator")
        [row] = cursor.fetchall()
    return str(row)


@pytest.fixture
def migrated_device(transactional_db, authenticator):
    """A device as it was before the migration that encrypts keys, which has since run."""
    call_command("migrate", "back_office", "zero", verbosity=0)
    device = TOTPDevice.objects.get()
    call_command("migrate", "back_office", verbosity=0)
    return device


def test_key_is_encrypted_at_rest(authenticator):
    assert authenticator.bin_key.hex() not in dump_authenticator_rows()


def test_migration_removes_the_plaintext_key(migrated_device):
    assert migrated_device.key not in dump_authenticator_rows()


def test_operator_enrolled_before_the_migration_can_sign_in(client, migrated_device):
    sign_in(client, generate_code(migrated_device))

    assert is_signed_in(client)


def test_reversing_the_migration_keeps_the_key(authenticator, migrated_device):
    assert migrated_device.bin_key == authenticator.bin_key
