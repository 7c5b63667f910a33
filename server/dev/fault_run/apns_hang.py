"""Times codes, approvals and rates while the pushes of 150 purchases wait for a hung APNs."""

import statistics
import uuid
from collections.abc import Callable, Iterator
from functools import partial
from itertools import cycle, islice

from django.conf import settings
from django.utils import timezone

from curlew.notifications.models import Notification
from curlew.outbox.models import OutboxMessage
from curlew.rates.models import ExchangeRate
from curlew.rates.tasks import refresh_rates
from dev.fault_run.latencies import (
    authorize_purchase,
    check_slowdown,
    insert_funded_users,
)
from dev.production_stack.checks import Check
from dev.production_stack.client import receive_live_event
from dev.production_stack.processes import measure_duration_ms, wait_until
from dev.production_stack.stack import ProductionStack, wait_for_deliveries
from dev.production_stack.users import StackUser

PURCHASE_COUNT = 150
# Each user gives one sample, because codes are rate limited.
SAMPLE_COUNT = 15
MAX_SLOWDOWN = 2
POLL_INTERVAL_SECONDS = 0.005


def _wait_for(condition: Callable[[], object], description: str) -> None:
    wait_until(condition, description, poll_interval_seconds=POLL_INTERVAL_SECONDS)


def _receive_reset_code(stack: ProductionStack, user: StackUser) -> None:
    user.client.send_request("POST", "/auth/password-reset", {"email": user.email})
    _wait_for(lambda: stack.mail.find_code(user.email), "a reset code")


def _approve_payment(stack: ProductionStack, user: StackUser) -> None:
    """Follow a challenge from the issuer to the app's WebSocket, and its decision back."""
    challenge_ref = uuid.uuid4().hex
    challenge = {
        "challengeRef": challenge_ref,
        "cardRef": user.card_ref,
        "merchant": {"name": "Rail Europe"},
        "localAmount": "40.00",
        "localCurrency": "EUR",
        "billingAmount": "66.00",
    }
    with user.client.open_live_socket() as socket:
        user.client.send_card_event(challenge, "/webhooks/issuer/challenges")
        notification = receive_live_event(socket, "notification")["notification"]
        while notification["subjectType"] != "payment_approval":
            notification = receive_live_event(socket, "notification")["notification"]
    user.client.post_money_action(f"/payment-approvals/{notification['subjectId']}/approve", {})
    _wait_for(lambda: challenge_ref in stack.partners.decided_challenge_refs, "a decision")


def _refresh_rates(stack: ProductionStack) -> None:
    """Publish the task as beat does, and wait for its rates."""
    new_rates = ExchangeRate.objects.filter(published_at__gte=timezone.now())
    options = settings.CELERY_BEAT_SCHEDULE[refresh_rates.name]["options"]
    stack.celery.send_task(refresh_rates.name, **options)
    _wait_for(new_rates.exists, "new rates")


def _measure_medians_ms(stack: ProductionStack, users: list[StackUser]) -> dict[str, float]:
    for user in islice(cycle(users), PURCHASE_COUNT):
        authorize_purchase(user)
    flows_by_name = {
        "Reset code": [partial(_receive_reset_code, stack, user) for user in users],
        "Payment approval": [partial(_approve_payment, stack, user) for user in users],
        "Rate refresh": [partial(_refresh_rates, stack)] * SAMPLE_COUNT,
    }
    return {
        name: statistics.median(map(measure_duration_ms, flows))
        for name, flows in flows_by_name.items()
    }


def check_apns_hang(stack: ProductionStack) -> Iterator[Check]:
    healthy_ms = _measure_medians_ms(stack, insert_funded_users(stack, SAMPLE_COUNT))
    with stack.apns.gate.block_requests():
        hung_ms = _measure_medians_ms(stack, insert_funded_users(stack, SAMPLE_COUNT))
        waiting_count = OutboxMessage.objects.filter(task_name="deliver_push").count()

    yield Check("Every purchase's push waited for APNs", waiting_count >= PURCHASE_COUNT, True)
    for name in healthy_ms:
        yield check_slowdown(
            f"{name}, median",
            healthy_ms=healthy_ms[name],
            hung_ms=hung_ms[name],
            max_ratio=MAX_SLOWDOWN,
        )
    wait_for_deliveries()
    pushed_ids = {request.headers["apns-collapse-id"] for request in stack.apns.requests}
    yield Check("Notifications pushed", len(pushed_ids), Notification.objects.count())
