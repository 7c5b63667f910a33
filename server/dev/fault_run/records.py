"""Compares three records of the same money: the clients', the partners' and the server's."""

import re
from collections import Counter
from collections.abc import Iterator
from decimal import Decimal

from django.db.models import Sum

from curlew.back_office.ledger_verification import find_ledger_violations
from curlew.ledger.models import Account, Posting, Transaction
from curlew.loads.models import Load, LoadState, LowBalanceRule
from curlew.loads.outcomes import TOP_UP_REFERENCE
from curlew.notifications.models import Notification
from curlew.outbox.models import OutboxMessage
from curlew.reconciliation.models import Partner
from curlew.sends.models import BankPayout, PayoutState
from dev.fault_run.top_up_workload import TOP_UP_AMOUNT
from dev.fault_run.workload import Workload
from dev.production_stack.checks import Check
from dev.production_stack.partners import MockPartners
from dev.production_stack.stack import WORKER_COMMANDS, ProductionStack

EXPECTED_API_EXCEPTIONS = {"OperationalError"}
EXPECTED_TASK_EXCEPTIONS = {"ConnectionError", "OperationalError", "PartnerUnavailableError"}


def count_pending_work() -> dict[str, int]:
    # Counted in this order, because resolving a row of one kind creates rows of a later kind.
    return {
        "Due low-balance rules": LowBalanceRule.objects.exclude(due_at=None).count(),
        "Pending loads": Load.objects.filter(state=LoadState.PENDING).count(),
        "Pending payouts": BankPayout.objects.filter(state=PayoutState.PENDING).count(),
        "Undelivered outbox messages": OutboxMessage.objects.count(),
    }


def _sum_account(account: Account, currency: str) -> Decimal:
    postings = Posting.objects.filter(account=account, currency=currency)
    return Decimal(postings.aggregate(total=Sum("amount", default=0))["total"])


def _list_unmatched_items(first: Counter, second: Counter) -> list:
    return list((first - second) + (second - first))


def _find_wallet_mismatches(workloads: list[Workload]) -> Iterator[str]:
    for workload in workloads:
        user_id = workload.user.id
        for currency, wallet in workload.user.fetch_wallets().items():
            actual = Decimal(wallet["balance"]), Decimal(wallet["heldAmount"])
            expected = (
                sum(other.record.balance_changes[user_id, currency] for other in workloads),
                workload.record.held_eur if currency == "EUR" else 0,
            )
            if actual != expected:
                yield f"{currency} wallet of {user_id} has {actual}, expected {expected}"


def _check_loads(partners: MockPartners, workloads: list[Workload]) -> Iterator[Check]:
    charges = {
        key: amount
        for key, amount in partners.charges_by_key.items()
        if key not in partners.top_up_keys
    }
    loads = Counter(item for workload in workloads for item in workload.record.loads_by_key.items())
    unmatched_items = _list_unmatched_items(loads, Counter(charges.items()))
    yield Check("Loads that differ between clients and processor", unmatched_items, [])
    funded_aud = -_sum_account(Account.FUNDING, "AUD")
    events = partners.settlements.events_by_partner[Partner.FUNDING_PROCESSOR].values()
    received_aud = sum(event.amount for event in events)
    yield Check("AUD loaded less chargebacks, in ledger and processor", funded_aud, received_aud)


def _check_top_ups(partners: MockPartners, workloads: list[Workload]) -> Iterator[Check]:
    """Each Counter has the number of top-ups by user id and amount."""
    triggered = Counter(
        {
            (workload.user.id, TOP_UP_AMOUNT): workload.record.action_counts["top-ups"]
            for workload in workloads
        }
    )
    # A charge's key starts with its user's id.
    charged = Counter(
        (key.split(":")[0], partners.charges_by_key[key]) for key in partners.top_up_keys
    )
    rows = Transaction.objects.filter(reference=TOP_UP_REFERENCE)
    credited = Counter((str(row.user_id), row.amount) for row in rows)
    yield Check("Top-ups not charged exactly once", _list_unmatched_items(triggered, charged), [])
    yield Check("Top-ups not credited exactly once", _list_unmatched_items(triggered, credited), [])
    notifications = Notification.objects.filter(body__startswith="Your auto top-up from ")
    yield Check("Top-ups, in inboxes and clients", notifications.count(), triggered.total())


def _check_payouts(partners: MockPartners, workloads: list[Workload]) -> Iterator[Check]:
    payouts = partners.payouts_by_key.values()
    received = Counter((payout.reference, payout.amount) for payout in payouts)
    requested = Counter(item for workload in workloads for item in workload.record.payouts)
    unmatched_items = _list_unmatched_items(requested, received)
    yield Check("Payouts that differ between clients and bank", unmatched_items, [])
    paid_aud = sum(payout.amount for payout in payouts if payout.state == "settled")
    yield Check("AUD paid, in ledger and bank", _sum_account(Account.BANK_PAYOUTS, "AUD"), paid_aud)


def _check_purchases(workloads: list[Workload]) -> Iterator[Check]:
    yield Check(
        "EUR spent, in ledger and issuer events",
        _sum_account(Account.CARD_SETTLEMENT, "EUR"),
        sum(workload.record.spent_eur for workload in workloads),
    )
    pages = [workload.user.client.send_request("GET", "/cashback") for workload in workloads]
    yield Check(
        "AUD cash back, on server and clients",
        sum(Decimal(page["pendingAUD"]) for page in pages),
        sum(workload.record.cashback_aud for workload in workloads),
    )


def _check_notifications(stack: ProductionStack, workloads: list[Workload]) -> Iterator[Check]:
    yield Check(
        "Sends, in recipients' inboxes and clients",
        Notification.objects.filter(title__contains=" sent you ").count(),
        sum(workload.record.action_counts["sends"] for workload in workloads),
    )
    pushed_ids = {request.headers["apns-collapse-id"] for request in stack.apns.requests}
    yield Check("Notifications pushed", len(pushed_ids), Notification.objects.count())


def _parse_exception_types(log_text: str) -> set[str]:
    return set(re.findall(r'"exception": "(\w+)', log_text))


def _check_logs(stack: ProductionStack) -> Iterator[Check]:
    logs = {name: process.log_path.read_text() for name, process in stack.processes.items()}
    yield Check("Deadlocks", logs["postgres"].count("deadlock detected"), 0)
    api_types = _parse_exception_types(logs["api"] + logs["webhooks"])
    yield Check("Unexpected API exceptions", sorted(api_types - EXPECTED_API_EXCEPTIONS), [])
    # A worker's other lines are Celery's own, which logs errors as it reconnects.
    worker_lines = (line for name in WORKER_COMMANDS for line in logs[name].splitlines())
    task_log = "".join(line for line in worker_lines if '"task": ' in line)
    task_types = _parse_exception_types(task_log)
    yield Check("Unexpected task exceptions", sorted(task_types - EXPECTED_TASK_EXCEPTIONS), [])


def compare_records(stack: ProductionStack, workloads: list[Workload]) -> Iterator[Check]:
    for description, row_count in count_pending_work().items():
        yield Check(description, row_count, 0)
    yield Check("Ledger violations", find_ledger_violations(), [])
    yield Check("Wallets that differ from clients", list(_find_wallet_mismatches(workloads)), [])
    yield from _check_loads(stack.partners, workloads)
    yield from _check_top_ups(stack.partners, workloads)
    yield from _check_payouts(stack.partners, workloads)
    yield from _check_purchases(workloads)
    yield from _check_notifications(stack, workloads)
    yield from _check_logs(stack)
