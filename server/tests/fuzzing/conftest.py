from random import Random

import hypothesis
import pytest
import time_machine
from django.db import transaction
from django.utils import timezone

from tests.fuzzing.sample_account import SampleAccount

VARIANTS_PER_EXAMPLE = 5


@pytest.fixture(scope="module")
def clock():
    """A stopped clock, so that no token, quote or rate expires during a long run."""
    with time_machine.travel(timezone.now().timestamp(), tick=False) as stopped_clock:
        yield stopped_clock


@pytest.fixture(scope="module")
def sample_account(django_db_setup, django_db_blocker, clock):
    with django_db_blocker.unblock(), transaction.atomic():
        yield SampleAccount()
        transaction.set_rollback(True)


@pytest.fixture
def account(sample_account, db, settings):
    # A 500 then fails the test with its traceback.
    settings.DEBUG_PROPAGATE_EXCEPTIONS = True
    return sample_account


@pytest.fixture
def sample_variants(pytestconfig, request):
    """A function that keeps a seeded sample of its argument, sized by --example-count."""
    random = Random(f"{pytestconfig.getoption('seed')}:{request.node.name}")
    max_count = pytestconfig.getoption("example_count") * VARIANTS_PER_EXAMPLE
    return lambda variants: random.sample(variants, min(len(variants), max_count))


@pytest.fixture
def run_examples(pytestconfig):
    """A function that calls `check` with --example-count values of `strategy`."""

    def run(strategy, check):
        @hypothesis.seed(pytestconfig.getoption("seed"))
        @hypothesis.settings(
            max_examples=pytestconfig.getoption("example_count"),
            deadline=None,
            phases=[hypothesis.Phase.generate],
            suppress_health_check=list(hypothesis.HealthCheck),
        )
        @hypothesis.given(strategy)
        def check_example(example):
            check(example)

        check_example()

    return run
