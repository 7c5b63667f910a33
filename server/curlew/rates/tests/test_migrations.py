from datetime import timedelta

import pytest
from django.utils import timezone

from curlew.rates.tests.helpers import (
    get_history,
    get_quote_outcome,
    list_point_rates,
    publish_rates,
)
from dev.testing.migrations import migrate_from

pytestmark = pytest.mark.django_db(transaction=True)


def migrate_rates_published_at(published_at):
    with migrate_from("rates", "0001_initial") as apps:
        apps.get_model("rates", "ExchangeRate").objects.update(published_at=published_at)


def test_existing_rate_still_trades(api):
    migrate_rates_published_at(timezone.now())

    assert get_quote_outcome(api, "EUR") == "0.6"


def test_existing_future_rate_is_stale_until_the_next_snapshot(api):
    migrate_rates_published_at(timezone.now() + timedelta(days=365))
    assert get_quote_outcome(api, "EUR") == "rates_unavailable"

    publish_rates(EUR="0.61")

    assert get_quote_outcome(api, "EUR") == "0.61"


def test_existing_invalid_daily_rates_leave_the_chart(api):
    with migrate_from("rates", "0001_initial") as apps:
        daily_rates = apps.get_model("rates", "DailyRate").objects
        daily_rates.create(currency="EUR", date="2027-01-03", units_per_aud="0")
        daily_rates.create(currency="EUR", date="2027-01-04", units_per_aud="0.59")
        daily_rates.create(currency="AUD", date="2027-01-04", units_per_aud="2")
        daily_rates.create(currency="EUR", date="2028-01-05", units_per_aud="0.61")

    assert list_point_rates(get_history(api)) == ["0.59", "0.6"]
