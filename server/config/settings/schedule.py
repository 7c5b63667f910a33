"""Periodic Celery tasks. Each is idempotent. Crontab times are in Australia/Sydney."""

from datetime import timedelta
from typing import Any

from celery.schedules import crontab

from config.settings.outbox_tasks import OUTBOX_TASKS_BY_QUEUE
from config.settings.task_queues import TaskQueue, build_task_options

OUTBOX_SWEEP_INTERVAL = timedelta(seconds=15)
# Any other periodic task runs in TaskQueue.BATCH, and so must not keep calling a failed partner.
PERIODIC_TASK_QUEUES = {
    "curlew.loads.tasks.process_low_balances": TaskQueue.LIVE,
    "curlew.loads.tasks.resolve_pending_loads": TaskQueue.PROCESSOR,
    "curlew.sends.tasks.resolve_pending_payouts": TaskQueue.BANK,
    "curlew.rates.tasks.refresh_rates": TaskQueue.RATES,
    "curlew.rate_targets.tasks.check_rate_targets": TaskQueue.RATES,
}

PERIODIC_TASKS: dict[str, timedelta | crontab] = {
    "curlew.loads.tasks.process_low_balances": timedelta(seconds=3),
    "curlew.loads.tasks.resolve_pending_loads": timedelta(seconds=30),
    "curlew.sends.tasks.resolve_pending_payouts": timedelta(seconds=30),
    "curlew.rates.tasks.refresh_rates": timedelta(minutes=1),
    "curlew.rate_targets.tasks.check_rate_targets": timedelta(minutes=1),
    "curlew.idempotency.tasks.delete_expired_responses": timedelta(minutes=10),
    "curlew.account_closure.tasks.request_missing_bank_details": timedelta(minutes=1),
    "curlew.purchases.tasks.release_expired_holds": crontab(minute="10"),
    "curlew.cashback.tasks.pay_due_cashback": crontab(minute="20"),
    "curlew.users.tasks.delete_expired_credentials": crontab(minute="30"),
    "curlew.core.tasks.delete_expired_rate_limit_counters": crontab(minute="40"),
    "curlew.students.tasks.expire_eligibility": crontab(minute="5"),
    "curlew.annotations.tasks.delete_expired_annotations": crontab(hour="3", minute="15"),
    "curlew.swaps.tasks.delete_expired_quotes": crontab(hour="3", minute="30"),
    "curlew.offers.tasks.delete_expired_offers": crontab(hour="3", minute="45"),
    "curlew.back_office.tasks.verify_ledger": crontab(hour="4", minute="0"),
    # A day's report is compared once, by the first of these runs that finds it complete.
    "curlew.reconciliation.tasks.reconcile_settlements": crontab(hour="6,12,18", minute="0"),
}


def build_beat_schedule() -> dict[str, dict[str, Any]]:
    entries: dict[str, dict[str, Any]] = {}
    for task_name, schedule in PERIODIC_TASKS.items():
        entries[task_name] = {
            "task": task_name,
            "schedule": schedule,
            "options": build_task_options(PERIODIC_TASK_QUEUES.get(task_name, TaskQueue.BATCH)),
        }
    for queue in OUTBOX_TASKS_BY_QUEUE:
        entries[f"sweep_outbox.{queue}"] = {
            "task": "curlew.outbox.tasks.deliver_overdue_messages",
            "kwargs": {"queue_name": queue.value},
            "schedule": OUTBOX_SWEEP_INTERVAL,
            "options": build_task_options(queue),
        }
    return entries
