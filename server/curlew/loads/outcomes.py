"""Applies a charge's outcome to its load, whether it came by response, poll, webhook or operator.

Outcomes repeat and arrive in any order. A charge is final, and overrides an earlier decline.
"""

from datetime import timedelta

from django.db.transaction import atomic
from django.utils import timezone

from curlew.core.advisory_locks import acquire_transaction_lock
from curlew.core.currencies import HOME_CURRENCY
from curlew.gateways.funding_processor import Challenge, Charge, ChargeOutcome, Decline
from curlew.ledger.models import Account, TransactionKind
from curlew.ledger.selectors import get_wallet
from curlew.ledger.services import create_transaction, post_transaction
from curlew.loads.chargebacks import apply_chargeback
from curlew.loads.limits import is_late_charge_within_caps
from curlew.loads.low_balance.pauses import pause_after_decline
from curlew.loads.models import (
    AbandonReason,
    FundingCard,
    Load,
    LoadState,
    ProcessorEvent,
    ProcessorEventType,
)
from curlew.loads.notifications import notify_about_load
from curlew.loads.responses import store_load_response
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.users.guards import lock_user

CHALLENGE_LIFETIME = timedelta(minutes=15)
# The webhook gives no reason for a failed charge.
WEBHOOK_DECLINE_REASON = "charge_failed"
TOP_UP_REFERENCE = "Auto top-up"


def lock_charge(charge_ref: str) -> None:
    """Serialize a webhook with the response that links `charge_ref` to a load.

    This lock is taken before the user's, because a webhook does not always have a user.
    """
    acquire_transaction_lock(f"charge:{charge_ref}")


def find_reported_outcome(*, charge_ref: str, load: Load) -> Charge | Decline | None:
    """Return the outcome that the webhooks of `charge_ref` have reported so far."""
    events = ProcessorEvent.objects.filter(charge_ref=charge_ref)
    if events.filter(type=ProcessorEventType.CHARGE_SUCCEEDED, amount=load.amount).exists():
        return Charge(charge_ref=charge_ref)
    if events.filter(type=ProcessorEventType.CHARGE_FAILED).exists():
        return Decline(reason=WEBHOOK_DECLINE_REASON)
    return None


def _settle_load(load: Load, charge: Charge) -> None:
    load.transaction = create_transaction(
        wallet=get_wallet(user_id=load.user_id, currency=HOME_CURRENCY),
        kind=TransactionKind.LOAD,
        amount=load.amount,
        counterparty_name=str(load.funding_card),
        reference=TOP_UP_REFERENCE if load.is_top_up else "",
    )
    post_transaction(load.transaction, counter_account=Account.FUNDING)
    load.state, load.settled_at = LoadState.SETTLED, load.transaction.created_at
    load.charge_ref = charge.charge_ref
    load.challenge_url, load.next_poll_at = "", None
    load.funding_card.last_used_at, load.funding_card.is_declined = load.settled_at, False
    load.funding_card.save(update_fields=["last_used_at", "is_declined"])
    # These webhooks arrived before `charge_ref` was known.
    ProcessorEvent.objects.filter(
        charge_ref=load.charge_ref, type=ProcessorEventType.CHARGE_SUCCEEDED, amount=load.amount
    ).update(requires_review=False)
    apply_chargeback(load=load)


def _apply_charge(load: Load, charge: Charge) -> None:
    """A declined load has freed its part of the caps, which other loads can have used since."""
    if load.state == LoadState.PENDING or is_late_charge_within_caps(load.user, load):
        _settle_load(load, charge)
    else:
        load.state, load.charge_ref = LoadState.IN_REVIEW, charge.charge_ref
        load.next_poll_at = None


def _decline_load(load: Load, decline: Decline) -> None:
    is_bank_decline = decline.reason not in AbandonReason.values
    if is_bank_decline:
        # An abandoned charge can still succeed, so only the bank's decline ends the polling.
        load.next_poll_at = None
    if load.state != LoadState.PENDING:
        return
    load.state, load.decline_reason, load.challenge_url = LoadState.DECLINED, decline.reason, ""
    if is_bank_decline:
        FundingCard.objects.filter(id=load.funding_card_id).update(is_declined=True)
    if load.is_top_up:
        pause_after_decline(load=load)


def _open_challenge(load: Load, challenge: Challenge) -> None:
    now = timezone.now()
    load.charge_ref, load.next_poll_at = challenge.charge_ref, now
    if outcome := find_reported_outcome(charge_ref=challenge.charge_ref, load=load):
        _apply_outcome(load, outcome)
    elif load.state == LoadState.PENDING and load.supports_challenge and challenge.redirect_url:
        load.challenge_url = challenge.redirect_url
        load.challenge_expires_at = now + CHALLENGE_LIFETIME
    else:
        _decline_load(load, Decline(reason=AbandonReason.CHALLENGE_UNSUPPORTED))


def _apply_outcome(load: Load, outcome: ChargeOutcome) -> None:
    if isinstance(outcome, Charge):
        _apply_charge(load, outcome)
    elif isinstance(outcome, Decline):
        _decline_load(load, outcome)
    elif not load.charge_ref:
        _open_challenge(load, outcome)
    elif load.challenge_expires_at and load.challenge_expires_at <= timezone.now():
        _decline_load(load, Decline(reason=AbandonReason.CHALLENGE_EXPIRED))


@atomic
def record_outcome(*, load: Load, outcome: ChargeOutcome) -> bool:
    """Update `load` in place, and return whether its status changed."""
    if not isinstance(outcome, Decline):
        lock_charge(outcome.charge_ref)
    user = lock_user(load.user_id)
    load.refresh_from_db()
    load.user = user
    if load.state in (LoadState.IN_REVIEW, LoadState.SETTLED):
        return False

    previous_status = load.status
    _apply_outcome(load, outcome)
    load.save()
    if load.status == previous_status:
        return False
    store_load_response(load=load)
    publish_account_change(
        user_id=load.user_id, resources=[Resource.FUNDING_CARDS, Resource.LEDGER]
    )
    return True


@atomic
def resolve_load(*, load: Load, outcome: ChargeOutcome) -> None:
    """Record an `outcome` that arrived outside the user's API request, and notify the user."""
    if record_outcome(load=load, outcome=outcome):
        notify_about_load(load)
