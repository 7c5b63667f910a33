"""Turns a due rule into a pending load or an alert.

The load commits with the rule's reset, under the user's lock, so a repeated run adds no load.
"""

import uuid

from django.db.transaction import atomic
from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.dates import get_start_of_tomorrow
from curlew.gateways.funding_processor import Consent
from curlew.idempotency.fingerprints import compute_fingerprint
from curlew.idempotency.models import IdempotencyRecord
from curlew.ledger.selectors import get_wallet
from curlew.loads.low_balance.notifications import notify_about_cap, notify_about_low_balance
from curlew.loads.low_balance.selectors import (
    find_blocking_cap_name,
    find_rule,
    has_pending_top_up,
)
from curlew.loads.models import RETRY_PERIOD, Load, LoadState, LowBalanceRule, TopUpConsent
from curlew.loads.services import create_pending_load, poll_load
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.outbox.services import enqueue_expiring_call
from curlew.users.guards import lock_user
from curlew.users.models import User


def charge_top_up(*, load_id: str) -> None:
    """Send the first charge request. If it gets no response, `resolve_pending_loads` repeats it."""
    if load := Load.objects.filter(id=load_id, state=LoadState.PENDING).first():
        poll_load(load=load)


def _create_top_up(user: User, consent: TopUpConsent) -> None:
    record = IdempotencyRecord.objects.create(
        user=user,
        key=f"top-up:{uuid.uuid4()}",
        request_fingerprint=compute_fingerprint("top-up", str(consent.id)),
    )
    load = create_pending_load(
        user=user,
        idempotency_record=record,
        amount=consent.amount,
        funding_card_id=consent.funding_card_id,
        consent=Consent(id=consent.id, accepted_at=consent.created_at),
    )
    enqueue_expiring_call(RETRY_PERIOD, charge_top_up, load_id=str(load.id))
    publish_account_change(user_id=user.id, resources=[Resource.LEDGER])


def _attempt_top_up(user: User, rule: LowBalanceRule, consent: TopUpConsent) -> None:
    if has_pending_top_up(user=user):
        return
    cap_name = find_blocking_cap_name(user=user, consent=consent)
    if cap_name is None:
        _create_top_up(user, consent)
        return
    rule.due_at = get_start_of_tomorrow()
    if rule.capped_on != timezone.localdate():
        rule.capped_on = timezone.localdate()
        notify_about_cap(consent, cap_name)


@atomic
def process_due_rule(*, user_id: uuid.UUID) -> None:
    user = lock_user(user_id)
    rule = find_rule(user_id=user_id)
    if rule is None or rule.due_at is None or rule.due_at > timezone.now():
        return
    has_crossed = rule.has_crossed
    rule.due_at, rule.has_crossed = None, False

    # A load or a refund can have raised the balance since the rule became due.
    balance = get_wallet(user_id=user_id, currency=HOME_CURRENCY).balance
    if balance < rule.threshold and user.can_move_money:
        if rule.allows_top_up and rule.active_consent is not None:
            _attempt_top_up(user, rule, rule.active_consent)
        elif has_crossed:
            notify_about_low_balance(rule, balance)
    rule.save()
