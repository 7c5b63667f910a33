from collections import Counter
from datetime import timedelta
from functools import partial

import pytest

from curlew.rate_targets.services import MAX_ACTIVE_TARGET_COUNT
from curlew.rate_targets.tasks import check_rate_targets
from curlew.rate_targets.tests.helpers import cancel_target, create_target, list_targets
from curlew.rates.rate_table import MAX_RATE_AGE
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import set_rates


def test_new_target_is_listed_as_active(api):
    target = create_target(api, sellAmount="50").json()

    assert list_targets(api)["active"] == [target]


def test_retry_with_the_same_key_creates_one_target(api):
    create_target(api, key="first")
    create_target(api, key="first")

    assert len(list_targets(api)["active"]) == 1


@pytest.mark.parametrize("target_rate", ["0.6", "0.59"])
def test_target_that_is_already_met_is_rejected_with_the_current_rate(api, target_rate):
    error = create_target(api, targetRate=target_rate).json()

    assert error["code"] == "target_already_met"
    assert "1 AUD = 0.6 EUR" in error["message"]


@pytest.mark.parametrize(
    "overrides",
    [
        {"targetRate": "NaN"},
        {"targetRate": "-1"},
        {"targetRate": 0.62},
        {"targetRate": "1.65"},
        {"toCurrency": "AUD"},
        {"sellAmount": "10.001"},
        {"sellAmount": "0.01"},
    ],
)
def test_invalid_target_names_its_field(api, overrides):
    assert create_target(api, **overrides).json()["fieldErrors"].keys() == overrides.keys()


def test_target_is_rejected_while_rates_are_stale(api, clock):
    clock.shift(MAX_RATE_AGE + timedelta(seconds=1))

    assert create_target(api).json()["code"] == "rates_unavailable"


@pytest.mark.django_db(transaction=True)
def test_active_target_limit_is_enforced_under_concurrent_requests(api):
    responses = run_concurrently([partial(create_target, api)] * (MAX_ACTIVE_TARGET_COUNT + 2))

    error_codes = Counter(response.json().get("code") for response in responses)
    assert error_codes == {None: MAX_ACTIVE_TARGET_COUNT, "too_many_rate_targets": 2}


def test_cancelled_target_is_listed_as_ended(api):
    target = cancel_target(api, create_target(api).json()).json()

    targets = list_targets(api)
    assert (targets["active"], targets["recentlyEnded"]) == ([], [target])


def test_cancellation_can_be_repeated(api):
    target = cancel_target(api, create_target(api).json()).json()

    assert cancel_target(api, target).json() == target


def test_reached_target_cannot_be_cancelled(api):
    target = create_target(api).json()
    set_rates(EUR="0.62")
    check_rate_targets()

    assert cancel_target(api, target).json()["code"] == "invalid_state"


def test_list_omits_targets_of_another_user(api, other_api):
    create_target(other_api)

    assert list_targets(api)["active"] == []


def test_list_runs_a_fixed_number_of_queries(api, django_assert_num_queries):
    for _ in range(3):
        cancel_target(api, create_target(api).json())
        create_target(api)

    with django_assert_num_queries(3):
        list_targets(api)
