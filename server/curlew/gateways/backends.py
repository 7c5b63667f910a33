from typing import Any

from django.conf import settings
from django.utils.module_loading import import_string


def load_partner_backend(partner_name: str) -> Any:
    """Instantiate the class that PARTNER_BACKENDS names for `partner_name`."""
    return import_string(settings.PARTNER_BACKENDS[partner_name])()
