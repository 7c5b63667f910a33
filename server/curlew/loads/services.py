"""A load takes two transactions, so that the processor's charge runs outside every lock."""

import logging
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.core.errors import InvalidStateError
from curlew.core.public_urls import build_public_url
from curlew.core.rate_limits import RateLimit
from curlew.gateways.funding_processor import (
    Challenge,
    Charge,
    ChargeOutcome,
    Consent,
    Decline,
    get_funding_processor,
)
from curlew.gateways.http_client import PartnerUnavailableError
from curlew.idempotency.models import IdempotencyRecord
from curlew.loads.limits import require_remaining_cap
from curlew.loads.low_balance.selectors import has_active_consent
from curlew.loads.models import AbandonReason, Load, LoadState
from curlew.loads.outcomes import lock_charge, record_outcome, resolve_load
from curlew.loads.selectors import list_funding_cards
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.users.guards import lock_user, lock_verified_user
from curlew.users.models import User

logger = logging.getLogger(__name__)

# Keeps one user from taking every slot for calls to the processor.
REFRESH_LIMIT = RateLimit("refresh_load", 60, timedelta(minutes=1))
# An unfinished charge is polled at intervals of a quarter of its age, for this long.
POLLING_PERIOD = timedelta(days=7)
# Recovers a lost response after a short outage. A later retry can be the first request that the
# processor receives, and so charge the card long after the user stopped top-ups.
STOPPED_TOP_UP_RETRY_PERIOD = timedelta(hours=1)


@atomic
def create_pending_load(
    *,
    user: User,
    idempotency_record: IdempotencyRecord,
    amount: Decimal,
    funding_card_id: UUID,
    supports_challenge: bool = False,
    consent: Consent | None = None,
) -> Load:
    """With `consent`, the charge is merchant-initiated: the user is not present."""
    user = lock_verified_user(user.id)
    funding_card = get_object_or_404(list_funding_cards(user=user), id=funding_card_id)
    require_remaining_cap(user, amount)
    return Load.objects.create(
        user=user,
        funding_card=funding_card,
        idempotency_record=idempotency_record,
        amount=amount,
        supports_challenge=supports_challenge,
        consent_id=consent.id if consent else None,
        consented_at=consent.accepted_at if consent else None,
        is_queued=consent is not None,
    )


def _call_processor(load: Load) -> ChargeOutcome:
    processor = get_funding_processor()
    if load.charge_ref:
        return processor.fetch_charge(charge_ref=load.charge_ref)
    return processor.charge_card(
        idempotency_key=load.processor_key,
        processor_ref=load.funding_card.processor_ref,
        amount=load.amount,
        return_url=build_public_url("load_return") if load.supports_challenge else None,
        consent=load.consent,
    )


def _request_outcome(load: Load) -> ChargeOutcome | None:
    """Return the outcome of the load's charge, or None if it is unknown."""
    try:
        return _call_processor(load)
    except PartnerUnavailableError:
        logger.warning("Load %s is unchanged: the funding processor is unavailable", load.id)
        return None


def charge_load(*, load: Load) -> None:
    """Send the first charge request of a pending `load`, during the user's API request."""
    if outcome := _request_outcome(load):
        record_outcome(load=load, outcome=outcome)
    else:
        # The user's other devices refetch `pendingCount` and warn against a second load.
        publish_account_change(user_id=load.user_id, resources=[Resource.LEDGER])


def _schedule_next_poll(load: Load) -> None:
    now = timezone.now()
    age = now - load.created_at
    next_poll_at = now + age / 4 if age < POLLING_PERIOD else None
    Load.objects.filter(id=load.id, next_poll_at__isnull=False).update(next_poll_at=next_poll_at)


@atomic
def _dequeue_top_up(load: Load) -> None:
    """Decline `load` if top-ups have stopped since it was queued. After this, it may be charged."""
    lock_user(load.user_id)
    load.refresh_from_db()
    if not load.is_queued:
        return
    load.is_queued = False
    load.save(update_fields=["is_queued"])
    if not has_active_consent(user_id=load.user_id):
        record_outcome(load=load, outcome=Decline(reason=AbandonReason.TOP_UP_STOPPED))


def _is_retry_suspended(load: Load) -> bool:
    """A suspended `load` stays pending until top-ups resume or an operator decides it."""
    return (
        load.is_top_up
        and not load.charge_ref
        and timezone.now() >= load.created_at + STOPPED_TOP_UP_RETRY_PERIOD
        and not has_active_consent(user_id=load.user_id)
    )


def poll_load(*, load: Load) -> None:
    """Request the outcome in the background. `processor_key` prevents a second charge."""
    if load.is_queued:
        _dequeue_top_up(load)
        if load.state != LoadState.PENDING:
            return
    if _is_retry_suspended(load):
        return
    _schedule_next_poll(load)
    if outcome := _request_outcome(load):
        resolve_load(load=load, outcome=outcome)


def refresh_load(*, load: Load) -> None:
    """Read the outcome of a challenged `load` from the processor, during the user's API request."""
    is_due = load.has_unfinished_charge and REFRESH_LIMIT.try_attempt(load.user_id)
    if is_due and (outcome := _request_outcome(load)):
        record_outcome(load=load, outcome=outcome)


def cancel_load(*, load: Load) -> None:
    """Abandon the challenge of `load`, unless the processor already has its outcome."""
    if not load.has_open_challenge:
        return
    REFRESH_LIMIT.record_attempt(load.user_id)
    outcome = _call_processor(load)
    if isinstance(outcome, Challenge):
        outcome = Decline(reason=AbandonReason.CHALLENGE_CANCELLED)
    record_outcome(load=load, outcome=outcome)


@atomic
def record_confirmed_charge(*, load: Load, charge_ref: str) -> None:
    """Settle `load` with a charge that an operator has confirmed, even above the caps."""
    lock_charge(charge_ref)
    if Load.objects.filter(charge_ref=charge_ref).exclude(id=load.id).exists():
        raise InvalidStateError("That reference belongs to another load.")
    lock_user(load.user_id)
    # `resolve_load` credits a pending load without a check of the caps.
    Load.objects.filter(id=load.id).exclude(state=LoadState.SETTLED).update(state=LoadState.PENDING)
    resolve_load(load=load, outcome=Charge(charge_ref=charge_ref))
