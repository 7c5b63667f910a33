"""Periodic Celery tasks. Each is idempotent. Crontab times are in Australia/Sydney."""

from datetime import timedelta

from celery.schedules import crontab

PERIODIC_TASKS: dict[str, timedelta | crontab] = {
    "curlew.outbox.tasks.deliver_overdue_messages": timedelta(seconds=15),
    "curlew.loads.tasks.resolve_pending_loads": timedelta(seconds=30),
    "curlew.sends.tasks.resolve_pending_payouts": timedelta(seconds=30),
    "curlew.rates.tasks.refresh_rates": timedelta(minutes=1),
    "curlew.rate_targets.tasks.check_rate_targets": timedelta(minutes=1),
    "curlew.purchases.tasks.release_expired_holds": crontab(minute="10"),
    "curlew.cashback.tasks.pay_due_cashback": crontab(minute="20"),
    "curlew.users.tasks.delete_expired_credentials": crontab(minute="30"),
    "curlew.core.tasks.delete_expired_rate_limit_counters": crontab(minute="40"),
    "curlew.students.tasks.expire_eligibility": crontab(hour="0", minute="5"),
    "curlew.swaps.tasks.delete_expired_quotes": crontab(hour="3", minute="30"),
    "curlew.offers.tasks.delete_expired_offers": crontab(hour="3", minute="45"),
    "curlew.back_office.tasks.verify_ledger": crontab(hour="4", minute="0"),
}
