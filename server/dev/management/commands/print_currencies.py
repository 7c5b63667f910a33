import json
from typing import Any

from django.core.management.base import BaseCommand
from django.utils import timezone

from curlew.rates.currency_locales import describe_currencies


class Command(BaseCommand):
    help = "Print the JSON of assets/currencies.json, which the app's pickers search."

    def handle(self, *args: Any, **options: Any) -> str:
        return json.dumps(describe_currencies(timezone.localdate()))
