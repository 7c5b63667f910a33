import json
from typing import Any, TypedDict

from cryptography.fernet import Fernet, MultiFernet
from django.conf import settings
from django.core.serializers.json import DjangoJSONEncoder
from django.db import models


class DecimalPrecision(TypedDict):
    """Keyword arguments for `models.DecimalField`."""

    max_digits: int
    decimal_places: int


WALLET_AMOUNT = DecimalPrecision(max_digits=18, decimal_places=2)
LOCAL_AMOUNT = DecimalPrecision(max_digits=19, decimal_places=3)
EXCHANGE_RATE = DecimalPrecision(max_digits=36, decimal_places=20)


def _build_cipher() -> MultiFernet:
    return MultiFernet([Fernet(key) for key in settings.FIELD_ENCRYPTION_KEYS])


class EncryptedTextField(models.TextField):
    """Text encrypted with the first of FIELD_ENCRYPTION_KEYS and decrypted with any of them."""

    def get_prep_value(self, value: Any) -> Any:
        return _build_cipher().encrypt(value.encode()).decode() if value else value

    def from_db_value(self, value: str | None, *_: Any) -> str | None:
        return _build_cipher().decrypt(value).decode() if value else value


class EncryptedJsonField(EncryptedTextField):
    def get_prep_value(self, value: Any) -> Any:
        if value is None:
            return None
        return super().get_prep_value(json.dumps(value, cls=DjangoJSONEncoder))

    def from_db_value(self, value: str | None, *_: Any) -> Any:
        plaintext = super().from_db_value(value)
        return None if plaintext is None else json.loads(plaintext)
