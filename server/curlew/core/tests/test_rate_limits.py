from datetime import timedelta

import pytest

from curlew.core.models import RateLimitCounter
from curlew.core.rate_limits import RateLimit
from curlew.core.tasks import delete_expired_rate_limit_counters
from dev.testing.concurrency import run_concurrently

pytestmark = pytest.mark.django_db

LIMIT = RateLimit("example", max_attempts=2, window=timedelta(minutes=10))


def is_attempt_allowed(subject="mia"):
    return LIMIT.try_attempt(subject)


def test_attempt_past_the_limit_is_rejected():
    assert [is_attempt_allowed() for _ in range(3)] == [True, True, False]


def test_subjects_are_counted_separately():
    is_attempt_allowed("mia")
    is_attempt_allowed("mia")

    assert is_attempt_allowed("jack")


def test_count_resets_after_the_window(clock):
    is_attempt_allowed()
    is_attempt_allowed()
    clock.shift(LIMIT.window)

    assert is_attempt_allowed()


@pytest.mark.django_db(transaction=True)
def test_limit_is_enforced_under_concurrent_attempts():
    assert run_concurrently([is_attempt_allowed] * 10).count(True) == 2


@pytest.mark.django_db(transaction=True)
def test_reset_does_not_fail_a_concurrent_first_attempt():
    limit = RateLimit("example", max_attempts=10, window=timedelta(minutes=10))

    def record_and_reset_attempt():
        limit.record_attempt("mia")
        limit.reset_attempts("mia")

    run_concurrently([record_and_reset_attempt] * 10)

    assert RateLimitCounter.objects.get().attempt_count == 0


def test_task_deletes_only_expired_counters(clock):
    LIMIT.record_attempt("mia")
    clock.shift(LIMIT.window)
    LIMIT.record_attempt("jack")
    LIMIT.record_attempt("jack")

    delete_expired_rate_limit_counters()

    assert RateLimitCounter.objects.get().attempt_count == 2
