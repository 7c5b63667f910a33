"""Adds and removes saved cards. Only the processor stores their credentials."""

from datetime import timedelta
from uuid import UUID

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.views.decorators.debug import sensitive_variables

from curlew.core.rate_limits import RateLimit
from curlew.gateways.funding_processor import (
    CardCredentials,
    Decline,
    TokenizedCard,
    get_funding_processor,
)
from curlew.loads.errors import CardDeclinedError, CardNotSupportedError
from curlew.loads.low_balance.pauses import pause_after_renewal, stop_after_removal
from curlew.loads.models import CardBrand, FundingCard
from curlew.loads.selectors import list_funding_cards
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.outbox.services import enqueue_call
from curlew.users.guards import lock_user, lock_verified_user, require_verified_account
from curlew.users.models import User

# Keeps an account from being used to test stolen card numbers.
ADD_CARD_LIMIT = RateLimit("add_funding_card", 10, timedelta(days=1))


def delete_processor_card(*, processor_ref: str) -> None:
    get_funding_processor().delete_card(processor_ref=processor_ref)


def _mark_removed(funding_card: FundingCard) -> None:
    funding_card.removed_at = timezone.now()
    funding_card.save(update_fields=["removed_at"])
    enqueue_call(delete_processor_card, processor_ref=funding_card.processor_ref)


@atomic
def _save_card(user: User, card: TokenizedCard) -> FundingCard:
    lock_verified_user(user.id)
    # A renewed card has the same `fingerprint` and a new expiry, so it replaces the saved card.
    for replaced_card in list_funding_cards(user=user).filter(fingerprint=card.fingerprint):
        _mark_removed(replaced_card)
        pause_after_renewal(replaced_card=replaced_card)
    publish_account_change(user_id=user.id, resources=[Resource.FUNDING_CARDS])
    return FundingCard.objects.create(
        user=user,
        processor_ref=card.processor_ref,
        fingerprint=card.fingerprint,
        brand=card.brand,
        last4=card.last4,
    )


@sensitive_variables()
def add_funding_card(*, user: User, credentials: CardCredentials) -> FundingCard:
    require_verified_account(user)
    ADD_CARD_LIMIT.record_attempt(user.id)
    outcome = get_funding_processor().tokenize_card(
        credentials=credentials, cardholder_name=user.legal_name
    )
    if isinstance(outcome, Decline):
        raise CardDeclinedError(outcome.reason)
    if not outcome.is_debit or outcome.brand not in CardBrand.values:
        enqueue_call(delete_processor_card, processor_ref=outcome.processor_ref)
        raise CardNotSupportedError
    return _save_card(user, outcome)


@atomic
def remove_funding_card(*, user: User, funding_card_id: UUID) -> None:
    lock_user(user.id)
    funding_card = get_object_or_404(list_funding_cards(user=user), id=funding_card_id)
    _mark_removed(funding_card)
    stop_after_removal(funding_card=funding_card)
    publish_account_change(user_id=user.id, resources=[Resource.FUNDING_CARDS])
