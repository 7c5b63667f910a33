from datetime import timedelta

import pytest
from django.utils import timezone

from curlew.loads.tests.helpers import create_load, get_remaining_amount
from curlew.loads.tests.low_balance.helpers import (
    get_rule,
    list_notification_bodies,
    put_top_up,
    run_workers,
    spend_and_run_workers,
)
from dev.testing.factories import get_balance
from dev.testing.records import update_record

pytestmark = pytest.mark.usefixtures("auto_top_up")
CAP_TITLE = "reached a limit"


@pytest.fixture
def capped_top_up(card, auto_top_up):
    """The day's two top-ups are spent, and AUD 40 is left."""
    for amount in ["60", "200", "200"]:
        spend_and_run_workers(card, amount)


def test_daily_maximum_stops_a_top_up(user, capped_top_up):
    assert get_balance(user) == 40


def test_user_is_told_about_a_cap_once_a_day(user, card, capped_top_up):
    spend_and_run_workers(card, "10")

    [body] = list_notification_bodies(user, CAP_TITLE)
    assert "over your $400.00 daily maximum" in body


def test_rule_names_the_cap(api, capped_top_up):
    top_up = get_rule(api)["topUp"]

    assert top_up["totalToday"] == "400.00"
    assert top_up["capMessage"] == "A top-up now would be over your $400.00 daily maximum."


def test_stopped_top_up_runs_after_midnight(user, capped_top_up, clock):
    clock.shift(timedelta(hours=12))
    run_workers()

    assert get_balance(user) == 240


def test_changing_the_terms_does_not_renew_the_maximum(api, user, funding_card, capped_top_up):
    put_top_up(api, funding_card, has_proof=False, amount="100")
    run_workers()

    assert get_balance(user) == 40


def test_top_up_counts_toward_the_load_cap(api, card):
    spend_and_run_workers(card, "60")

    assert get_remaining_amount(api) == "9800.00"


def test_load_cap_stops_a_top_up(api, user, card, funding_card):
    create_load(api, funding_card, "9900")

    spend_and_run_workers(card, "9990")

    assert get_balance(user) == 10
    assert "your daily load limit" in list_notification_bodies(user, CAP_TITLE)[0]


def test_cap_after_a_password_reset_stops_a_top_up(api, user, card, funding_card):
    update_record(user, password_reset_at=timezone.now())
    create_load(api, funding_card, "400")

    spend_and_run_workers(card, "490")

    assert get_balance(user) == 10
    assert "after a password reset" in list_notification_bodies(user, CAP_TITLE)[0]
