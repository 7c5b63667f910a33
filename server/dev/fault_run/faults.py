"""The faults that a run injects. Each returns once the stack serves requests again."""

import time
from collections.abc import Callable

from django.db import connection

from curlew.gateways.http_client import TIMEOUT_SECONDS
from curlew.ledger.models import Posting
from dev.production_stack.partners import CHARGES_PATH, PAYOUTS_PATH, TOP_UPS_PATH
from dev.production_stack.processes import wait_until
from dev.production_stack.stack import WORKER_COMMANDS, ProductionStack, wait_until_serving

OUTAGE_SECONDS = 3
API_WORKER_KILL_COUNT = 5
API_WORKER_KILL_INTERVAL_SECONDS = 2


def _start_outage(stack: ProductionStack, *process_names: str) -> None:
    for name in process_names:
        stack.processes[name].kill_process()
    time.sleep(OUTAGE_SECONDS)


def _end_outage(stack: ProductionStack, *process_names: str) -> None:
    for name in process_names:
        stack.processes[name].start_process()
    wait_until_serving(stack.ports.api)


def _crash_processes(stack: ProductionStack, *process_names: str) -> None:
    _start_outage(stack, *process_names)
    _end_outage(stack, *process_names)


def _stall_partner(stack: ProductionStack, path: str) -> None:
    """Return once a partner has acted on a request to `path`, whose caller is still waiting."""
    wait_until(stack.partners.stall_next_response(path).is_set, f"a request to {path}")


def kill_api_workers(stack: ProductionStack) -> None:
    for _ in range(API_WORKER_KILL_COUNT):
        stack.processes["api"].kill_children()
        stack.processes["webhooks"].kill_children()
        wait_until_serving(stack.ports.api)
        time.sleep(API_WORKER_KILL_INTERVAL_SECONDS)


def kill_api_during_charge(stack: ProductionStack) -> None:
    _stall_partner(stack, CHARGES_PATH)
    _crash_processes(stack, "api")


def kill_workers_during_payout(stack: ProductionStack) -> None:
    _stall_partner(stack, PAYOUTS_PATH)
    _crash_processes(stack, *WORKER_COMMANDS)


def kill_workers_during_top_up(stack: ProductionStack) -> None:
    _stall_partner(stack, TOP_UPS_PATH)
    _crash_processes(stack, *WORKER_COMMANDS)


def crash_redis(stack: ProductionStack) -> None:
    """Keep Redis down until the clients have moved money without it."""
    _start_outage(stack, "redis")
    posting_count = Posting.objects.count()
    wait_until(lambda: Posting.objects.count() > posting_count, "a posting while Redis is down")
    _end_outage(stack, "redis")


def crash_postgres(stack: ProductionStack) -> None:
    # This process's own connection would break too. The next query opens a new one.
    connection.close()
    _crash_processes(stack, "postgres")


def time_out_partners(stack: ProductionStack) -> None:
    _stall_partner(stack, PAYOUTS_PATH)
    _stall_partner(stack, CHARGES_PATH)
    time.sleep(TIMEOUT_SECONDS)


FAULTS: list[Callable[[ProductionStack], None]] = [
    kill_api_workers,
    kill_api_during_charge,
    kill_workers_during_payout,
    kill_workers_during_top_up,
    crash_redis,
    crash_postgres,
    time_out_partners,
]
