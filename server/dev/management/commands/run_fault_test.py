import time
from collections import Counter
from collections.abc import Callable, Iterator
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from functools import partial
from random import Random
from threading import Event
from typing import Any

from django.core.management import BaseCommand, CommandParser
from websockets.sync.client import ClientConnection

from dev.fault_run.apns_hang import check_apns_hang
from dev.fault_run.faults import FAULTS
from dev.fault_run.processor_hang import check_processor_hang
from dev.fault_run.records import compare_records, count_pending_work
from dev.fault_run.settlement_checks import check_settlements
from dev.fault_run.top_up_workload import TopUpWorkload
from dev.fault_run.workload import Workload
from dev.production_stack.checks import Check, report_checks
from dev.production_stack.client import receive_live_event
from dev.production_stack.processes import wait_until
from dev.production_stack.stack import ProductionStack, run_production_stack
from dev.production_stack.users import StackUser, insert_user

SCENARIO_NAMES = ["crashes", "processor-hang", "apns-hang"]
CLIENT_COUNT = 8
# Several, so that top-ups continue while one waits for a retry.
TOP_UP_CLIENT_COUNT = 3
FAULT_INTERVAL_SECONDS = 4
RECOVERY_TIMEOUT_SECONDS = 300


def _prepare_workloads(stack: ProductionStack, random: Random) -> list[Workload]:
    users = [insert_user(stack) for _ in range(CLIENT_COUNT)]
    settlements = stack.partners.settlements
    workloads = []
    for user in users:
        recipients = [other for other in users if other is not user]
        workloads.append(Workload(user, recipients, settlements, Random(random.random())))
    for _ in range(TOP_UP_CLIENT_COUNT):
        workloads.append(
            TopUpWorkload(insert_user(stack), [], settlements, Random(random.random()))
        )
    for workload in workloads:
        workload.prepare_account()
    return workloads


def _format_counts(counters: list[Counter[str]]) -> str:
    totals: Counter[str] = sum(counters, Counter())
    return ", ".join(f"{count} {name}" for name, count in totals.most_common())


def _check_live_socket(observer: StackUser, socket: ClientConnection) -> Check:
    card_id = observer.client.send_request("GET", "/cards")[0]["id"]
    observer.client.send_request("POST", f"/cards/{card_id}/freeze")
    event_type = None
    with suppress(TimeoutError):
        event_type = receive_live_event(socket, "account_changed")["type"]
    return Check("Event on a socket opened before the faults", event_type, "account_changed")


class Command(BaseCommand):
    help = (
        "Start a production stack, crash its processes and stall its partners while clients move "
        "money, and then reconcile the server with the clients and the partners. The hang "
        "scenarios time other work while one partner gives no response."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument(
            "--scenarios", nargs="+", choices=SCENARIO_NAMES, default=SCENARIO_NAMES
        )
        parser.add_argument("--seed", type=int, default=0)
        parser.add_argument(
            "--round-count",
            type=int,
            choices=range(1, 4),
            default=1,
            help="How many times each crash is injected.",
        )

    def handle(
        self, *args: Any, scenarios: list[str], seed: int, round_count: int, **options: Any
    ) -> None:
        functions_by_scenario: dict[str, Callable[[ProductionStack], Iterator[Check]]] = {
            "crashes": partial(self._check_crashes, random=Random(seed), round_count=round_count),
            "processor-hang": check_processor_hang,
            "apns-hang": check_apns_hang,
        }
        for scenario in scenarios:
            self.stdout.write(f"Running {scenario}")
            with run_production_stack() as stack:
                report_checks(functions_by_scenario[scenario](stack), self.stdout)

    def _check_crashes(
        self, stack: ProductionStack, random: Random, round_count: int
    ) -> Iterator[Check]:
        workloads = _prepare_workloads(stack, random)
        observer = insert_user(stack)
        with observer.client.open_live_socket() as socket:
            self._inject_faults_under_load(stack, workloads, random, round_count)
            self._report_traffic(workloads)
            self._wait_for_recovery()
            yield from compare_records(stack, workloads)
            yield from check_settlements(stack)
            yield _check_live_socket(observer, socket)

    def _inject_faults_under_load(
        self, stack: ProductionStack, workloads: list[Workload], random: Random, round_count: int
    ) -> None:
        faults = FAULTS * round_count
        random.shuffle(faults)
        stop_event = Event()
        start_time = time.monotonic()
        with ThreadPoolExecutor(len(workloads)) as executor:
            futures = [executor.submit(workload.run_actions, stop_event) for workload in workloads]
            try:
                for inject_fault in faults:
                    time.sleep(FAULT_INTERVAL_SECONDS)
                    self.stdout.write(
                        f"{time.monotonic() - start_time:4.0f} s  {inject_fault.__name__}"
                    )
                    inject_fault(stack)
            finally:
                stop_event.set()
                for future in futures:
                    future.result()

    def _report_traffic(self, workloads: list[Workload]) -> None:
        action_counts = [workload.record.action_counts for workload in workloads]
        retry_counts = [workload.user.client.retry_counts_by_cause for workload in workloads]
        self.stdout.write(f"Actions: {_format_counts(action_counts)}")
        self.stdout.write(f"Retries: {_format_counts(retry_counts)}")

    def _wait_for_recovery(self) -> None:
        start_time = time.monotonic()
        # After a timeout, the checks report what is still pending.
        with suppress(TimeoutError):
            wait_until(
                lambda: not any(count_pending_work().values()), "recovery", RECOVERY_TIMEOUT_SECONDS
            )
        self.stdout.write(f"Waited {time.monotonic() - start_time:.0f} s for pending work.")
