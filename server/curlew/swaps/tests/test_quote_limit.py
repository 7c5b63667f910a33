import pytest
from django.utils import timezone

from curlew.swaps.services import QUOTE_LIMIT
from curlew.swaps.tests.helpers import create_quote, request_quote
from dev.testing.rate_limits import consume_attempts

APP_TYPING_DELAY_SECONDS = 0.3


@pytest.fixture(autouse=True)
def _stop_clock(clock):
    clock.move_to(timezone.now(), tick=False)


def test_burst_of_quotes_is_throttled_after_60(api):
    codes = [create_quote(api, "10").get("code") for _ in range(61)]

    assert codes == [None] * 60 + ["throttled"]


def test_typing_at_the_fastest_pace_that_requests_quotes_is_not_throttled(api, clock):
    status_codes = set()
    for _ in range(2 * QUOTE_LIMIT.max_attempts):
        status_codes.add(request_quote(api, sellAmount="10").status_code)
        clock.shift(APP_TYPING_DELAY_SECONDS)

    assert status_codes == {201}


def test_throttled_user_gets_a_quote_after_15_seconds(api, user, clock):
    consume_attempts(QUOTE_LIMIT, user.id)

    clock.shift(15)

    assert request_quote(api, sellAmount="10").status_code == 201


def test_each_user_has_their_own_limit(user, other_api):
    consume_attempts(QUOTE_LIMIT, user.id)

    assert request_quote(other_api, sellAmount="10").status_code == 201
