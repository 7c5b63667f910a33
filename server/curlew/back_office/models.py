from django_otp.plugins.otp_totp.models import TOTPDevice, default_key

from curlew.core.model_fields import EncryptedTextField
from curlew.ledger.models import Wallet


class Authenticator(TOTPDevice):  # type: ignore[misc]
    """An operator's second factor. Its codes derive from `encrypted_key`, never from `key`."""

    # In hexadecimal. django-otp's own `key` column is too short for a ciphertext.
    encrypted_key = EncryptedTextField(default=default_key)

    @property
    def bin_key(self) -> bytes:
        return bytes.fromhex(self.encrypted_key)


class OverdrawnWallet(Wallet):
    class Meta:
        proxy = True
        verbose_name = "account in debt"
        verbose_name_plural = "accounts in debt"
