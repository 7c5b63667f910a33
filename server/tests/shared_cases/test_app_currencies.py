import json
from pathlib import Path

from django.utils import timezone

from curlew.rates.currency_locales import describe_currencies

APP_CURRENCIES_PATH = Path(__file__).parents[3] / "assets" / "currencies.json"


def test_the_app_has_the_currencies_of_the_server():
    app_currencies = json.loads(APP_CURRENCIES_PATH.read_bytes())

    assert app_currencies == describe_currencies(timezone.localdate()), (
        "Run `npm run generate:currencies`"
    )
