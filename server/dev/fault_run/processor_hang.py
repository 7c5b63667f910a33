"""Times card authorizations while nine loads wait for a funding processor that hangs."""

import statistics
import time
import uuid
from collections.abc import Iterator
from concurrent.futures import ThreadPoolExecutor
from dataclasses import dataclass, field
from functools import partial

from curlew.loads.models import Load, LoadState
from dev.fault_run.latencies import (
    authorize_purchase,
    check_slowdown,
    insert_funded_users,
)
from dev.production_stack.checks import Check
from dev.production_stack.processes import measure_duration_ms, wait_until
from dev.production_stack.stack import ProductionStack, wait_for_deliveries
from dev.production_stack.users import StackUser

LOAD_COUNT = 9
ROUND_COUNT = 4
# Below the partner timeout, so that the loads wait for a whole round.
ROUND_SECONDS = 7
MAX_AUTHORIZATION_SLOWDOWN = 1.5
MAX_APP_REQUEST_SLOWDOWN = 2


@dataclass
class Samples:
    authorizations_ms: list[float] = field(default_factory=list)
    app_requests_ms: list[float] = field(default_factory=list)


def _start_load(user: StackUser) -> None:
    body = {"amount": "10", "fundingCardId": user.funding_card_id}
    user.client.post_once("/loads", body, headers={"Idempotency-Key": str(uuid.uuid4())})


def _run_round(executor: ThreadPoolExecutor, users: list[StackUser], samples: Samples) -> None:
    for user in users:
        executor.submit(_start_load, user)
    end_time = time.monotonic() + ROUND_SECONDS
    while time.monotonic() < end_time:
        samples.authorizations_ms += [
            measure_duration_ms(partial(authorize_purchase, user)) for user in users
        ]
    samples.app_requests_ms += [measure_duration_ms(user.fetch_wallets) for user in users]


def _compute_p99(durations_ms: list[float]) -> float:
    return statistics.quantiles(durations_ms, n=100, method="inclusive")[-1]


def check_processor_hang(stack: ProductionStack) -> Iterator[Check]:
    users = insert_funded_users(stack, LOAD_COUNT)
    healthy, hung = Samples(), Samples()
    with ThreadPoolExecutor(LOAD_COUNT) as executor:
        # The first round warms up the workers.
        _run_round(executor, users, Samples())
        for _ in range(ROUND_COUNT):
            wait_for_deliveries()
            _run_round(executor, users, healthy)
            wait_for_deliveries()
            with stack.partners.processor_gate.block_requests():
                _run_round(executor, users, hung)

    yield check_slowdown(
        "Authorization p99",
        healthy_ms=_compute_p99(healthy.authorizations_ms),
        hung_ms=_compute_p99(hung.authorizations_ms),
        max_ratio=MAX_AUTHORIZATION_SLOWDOWN,
    )
    yield check_slowdown(
        "App request, mean",
        healthy_ms=statistics.mean(healthy.app_requests_ms),
        hung_ms=statistics.mean(hung.app_requests_ms),
        max_ratio=MAX_APP_REQUEST_SLOWDOWN,
    )
    wait_until(lambda: not Load.objects.filter(state=LoadState.PENDING).exists(), "the loads")
    settled_count = Load.objects.filter(state=LoadState.SETTLED).count()
    yield Check("Loads settled", settled_count, LOAD_COUNT * (1 + 2 * ROUND_COUNT))
    yield Check("Charges at the processor", len(stack.partners.charges_by_key), settled_count)
