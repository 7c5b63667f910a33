"""Suspends, resumes and deletes tokens. Authorization enforces each change before the issuer."""

from django.db.models import QuerySet
from django.db.transaction import atomic
from django.views.decorators.debug import sensitive_variables

from curlew.cards.errors import TokenDeletedError
from curlew.cards.guards import lock_token
from curlew.cards.issuer_requests import send_token_state
from curlew.cards.models import CardToken, TokenState
from curlew.cards.notifications import notify_token_suspended
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.outbox.services import enqueue_call
from curlew.users.guards import (
    lock_signed_in_user,
    require_no_recent_password_reset,
    require_verified_account,
)
from curlew.users.models import Device, DeviceLogin, User
from curlew.users.step_up import StepUpProof, require_step_up


def request_token_state(token: CardToken, state: TokenState) -> None:
    """Set `state` now and at the issuer after commit. The caller locks the user."""
    token.requested_state = state
    token.is_sync_pending = True
    token.save(update_fields=["requested_state", "is_sync_pending"])
    enqueue_call(send_token_state, token_id=str(token.id))
    publish_account_change(user_id=token.card.user_id, resources=[Resource.CARDS])


def _require_undeleted_token(token: CardToken) -> None:
    if token.requested_state == TokenState.DELETED:
        raise TokenDeletedError


@atomic
def suspend_token(*, token: CardToken) -> None:
    lock_token(token)
    _require_undeleted_token(token)
    if token.requested_state == TokenState.ACTIVE:
        request_token_state(token, TokenState.SUSPENDED)


@sensitive_variables()
def resume_token(
    *, login: DeviceLogin, token: CardToken, step_up_proof: StepUpProof | None = None
) -> None:
    _require_undeleted_token(token)
    # A retry skips step-up, because the first request consumed the proof's challenge.
    if token.requested_state == TokenState.ACTIVE:
        return
    require_verified_account(login.user)
    require_no_recent_password_reset(login.user)
    require_step_up(login=login, proof=step_up_proof)
    with atomic():
        lock_signed_in_user(login)
        lock_token(token)
        _require_undeleted_token(token)
        request_token_state(token, TokenState.ACTIVE)


@atomic
def delete_token(*, token: CardToken) -> None:
    lock_token(token)
    if token.requested_state != TokenState.DELETED:
        request_token_state(token, TokenState.DELETED)


def _suspend_tokens(tokens: QuerySet[CardToken]) -> list[CardToken]:
    active_tokens = list(tokens.filter(requested_state=TokenState.ACTIVE).select_related("card"))
    for token in active_tokens:
        request_token_state(token, TokenState.SUSPENDED)
    return active_tokens


def suspend_user_tokens(*, user: User) -> list[CardToken]:
    """Return the tokens that were active. The caller locks and notifies `user`."""
    return _suspend_tokens(CardToken.objects.filter(card__user=user))


def suspend_device_tokens(*, device: Device) -> None:
    """Suspend each token that is not known to be on another phone. The caller locks the user."""
    hardware_ids = [device.hardware_id, ""]
    tokens = CardToken.objects.filter(card__user=device.user, hardware_id__in=hardware_ids)
    for token in _suspend_tokens(tokens):
        notify_token_suspended(token)
