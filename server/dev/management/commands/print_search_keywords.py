import json
from typing import Any

from django.core.management.base import BaseCommand

from curlew.transaction_history.keywords import get_keys_by_keyword


class Command(BaseCommand):
    help = "Print the JSON of assets/search-keywords.json, which the app's offline search reads."

    def handle(self, *args: Any, **options: Any) -> str:
        return json.dumps(get_keys_by_keyword())
