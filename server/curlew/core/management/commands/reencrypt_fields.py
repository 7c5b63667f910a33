from typing import Any

from django.apps import apps
from django.core.management.base import BaseCommand
from django.db.models import Model
from django.db.transaction import atomic

from curlew.core.model_fields import EncryptedTextField


def _list_encrypted_field_names(model: type[Model]) -> list[str]:
    fields = model._meta.local_fields
    return [field.name for field in fields if isinstance(field, EncryptedTextField)]


@atomic
def _reencrypt_row(model: type[Model], primary_key: Any, field_names: list[str]) -> None:
    rows = model._base_manager.filter(pk=primary_key)
    # The lock keeps a concurrent write from being replaced by the value read here.
    plaintext_values = rows.select_for_update(no_key=True).values(*field_names).first()
    if plaintext_values is not None:
        rows.update(**plaintext_values)


class Command(BaseCommand):
    help = (
        "Encrypt every stored value with the first of FIELD_ENCRYPTION_KEYS. Run it once every "
        "process has the new key first; the other keys can then be removed."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        for model in apps.get_models():
            field_names = _list_encrypted_field_names(model)
            if not field_names:
                continue
            row_count = 0
            for primary_key in model._base_manager.values_list("pk", flat=True).iterator():
                _reencrypt_row(model, primary_key, field_names)
                row_count += 1
            self.stdout.write(f"{model._meta.label}: {row_count} rows")
