"""A load takes two transactions, so that the processor's charge runs outside every lock."""

import logging
from decimal import Decimal
from uuid import UUID

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.core.currencies import HOME_CURRENCY
from curlew.core.money import format_money
from curlew.gateways.funding_processor import Charge, Decline, get_funding_processor
from curlew.gateways.http_client import PartnerUnavailableError
from curlew.idempotency.models import IdempotencyRecord
from curlew.ledger.models import Account, TransactionKind
from curlew.ledger.notifications import notify_about_transaction
from curlew.ledger.selectors import get_wallet
from curlew.ledger.services import create_transaction, post_transaction
from curlew.loads.errors import CardDeclinedError
from curlew.loads.limits import require_remaining_cap
from curlew.loads.models import FundingCard, Load, LoadState
from curlew.loads.responses import store_load_response
from curlew.loads.selectors import list_funding_cards
from curlew.notifications.models import NotificationCategory, Resource, SubjectType
from curlew.notifications.services import notify_user, publish_account_change
from curlew.users.guards import lock_user, lock_verified_user
from curlew.users.models import User

logger = logging.getLogger(__name__)


@atomic
def create_pending_load(
    *, user: User, idempotency_record: IdempotencyRecord, amount: Decimal, funding_card_id: UUID
) -> Load:
    user = lock_verified_user(user.id)
    funding_card = get_object_or_404(list_funding_cards(user=user), id=funding_card_id)
    require_remaining_cap(user, amount)
    return Load.objects.create(
        user=user, funding_card=funding_card, idempotency_record=idempotency_record, amount=amount
    )


def _request_charge(load: Load) -> Charge | Decline | None:
    """Return the outcome of the load's charge, or None if it is unknown."""
    try:
        return get_funding_processor().charge_card(
            idempotency_key=load.processor_key,
            processor_ref=load.funding_card.processor_ref,
            amount=load.amount,
        )
    except PartnerUnavailableError:
        logger.warning("Load %s stays pending: the funding processor is unavailable", load.id)
        return None


def _settle_load(load: Load, charge: Charge) -> None:
    FundingCard.objects.filter(id=load.funding_card_id).update(last_used_at=timezone.now())
    wallet = get_wallet(user_id=load.user_id, currency=HOME_CURRENCY)
    load.state = LoadState.SETTLED
    load.charge_ref = charge.charge_ref
    load.transaction = create_transaction(
        wallet=wallet,
        kind=TransactionKind.LOAD,
        amount=load.amount,
        counterparty_name=str(load.funding_card),
    )
    post_transaction(load.transaction, counter_account=Account.FUNDING)


@atomic
def _record_outcome(load: Load, outcome: Charge | Decline) -> bool:
    """Settle or decline `load` by `outcome`. Return False if `load` is no longer pending."""
    lock_user(load.user_id)
    load.refresh_from_db(fields=["state"])
    if load.state != LoadState.PENDING:
        return False
    if isinstance(outcome, Charge):
        _settle_load(load, outcome)
    else:
        load.state = LoadState.DECLINED
        load.decline_reason = outcome.reason
    load.save(update_fields=["state", "charge_ref", "decline_reason", "transaction"])
    store_load_response(load=load)
    # Funding cards are listed in the order of `last_used_at`.
    publish_account_change(
        user_id=load.user_id, resources=[Resource.FUNDING_CARDS, Resource.LEDGER]
    )
    return True


def charge_load(*, load: Load) -> None:
    """Send the first charge request of a pending `load`, during the user's API request."""
    if outcome := _request_charge(load):
        _record_outcome(load, outcome)
    else:
        # The user's other devices refetch `pendingCount` and warn against a second load.
        publish_account_change(user_id=load.user_id, resources=[Resource.LEDGER])


def retry_load(*, load: Load) -> None:
    """Repeat the charge request of a pending `load`. `processor_key` prevents a second charge."""
    if outcome := _request_charge(load):
        resolve_load(load=load, outcome=outcome)


@atomic
def resolve_load(*, load: Load, outcome: Charge | Decline) -> None:
    """Record an `outcome` that arrived after the user's API request ended, and notify the user."""
    if not _record_outcome(load, outcome):
        return
    amount_text = format_money(load.amount, HOME_CURRENCY)
    if isinstance(outcome, Decline):
        notify_user(
            user_id=load.user_id,
            category=NotificationCategory.PAYMENTS,
            title=f"Your {amount_text} load didn't go through",
            body=CardDeclinedError(outcome.reason).message,
            subject_type=SubjectType.LOAD,
        )
    elif load.transaction is not None:
        notify_about_transaction(
            load.transaction,
            title=f"{amount_text} added",
            body=f"Your load from {load.funding_card} is in your AUD wallet.",
        )
