"""Adds a card to a wallet from the app. Payloads are relayed, and never stored or logged.

Step-up opens a session first, because no prompt can appear over the wallet's own sheet.
"""

from datetime import timedelta
from uuid import UUID

from django.db.models import QuerySet
from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.views.decorators.debug import sensitive_variables

from curlew.cards.errors import CardFrozenError, ProvisioningExpiredError
from curlew.cards.guards import require_activated_card
from curlew.cards.models import Card, CardState, PhoneWallet, ProvisioningSession
from curlew.core.rate_limits import RateLimit
from curlew.gateways.card_issuer import ApplePayload, GooglePayload, get_card_issuer
from curlew.users.guards import (
    lock_signed_in_user,
    require_no_recent_password_reset,
    require_verified_account,
)
from curlew.users.models import DeviceLogin, User
from curlew.users.step_up import StepUpProof, require_step_up

SESSION_LIFETIME = timedelta(minutes=10)
PAYLOAD_LIMIT = RateLimit("provisioning_payloads", 10, timedelta(hours=1))


def _require_provisioning_allowed(card: Card) -> None:
    require_verified_account(card.user)
    require_no_recent_password_reset(card.user)
    require_activated_card(card)
    if card.state == CardState.FROZEN:
        raise CardFrozenError


def list_open_sessions(*, user: User) -> QuerySet[ProvisioningSession]:
    """Return the sessions that are within SESSION_LIFETIME, and whose login has not ended."""
    return ProvisioningSession.objects.filter(
        card__user=user,
        login_id__in=user.logins.values("id"),
        created_at__gt=timezone.now() - SESSION_LIFETIME,
    )


@sensitive_variables()
def open_session(
    *, login: DeviceLogin, card: Card, step_up_proof: StepUpProof | None = None
) -> ProvisioningSession:
    _require_provisioning_allowed(card)
    require_step_up(login=login, proof=step_up_proof)
    with atomic():
        user = lock_signed_in_user(login)
        card.provisioning_sessions.exclude(id__in=list_open_sessions(user=user)).delete()
        return ProvisioningSession.objects.create(
            card=card, login_id=login.id, hardware_id=login.device.hardware_id
        )


def _authorize_payload(login: DeviceLogin, session_id: UUID, wallet: PhoneWallet) -> Card:
    """Record that the session is adding its card to `wallet`, and return that card."""
    card = get_object_or_404(ProvisioningSession, id=session_id, login_id=login.id).card
    _require_provisioning_allowed(card)
    PAYLOAD_LIMIT.record_attempt(card.id)
    if not list_open_sessions(user=login.user).filter(id=session_id).update(wallet=wallet):
        raise ProvisioningExpiredError
    return card


@sensitive_variables()
def fetch_apple_payload(
    *,
    login: DeviceLogin,
    session_id: UUID,
    certificates: list[str],
    nonce: str,
    nonce_signature: str,
) -> ApplePayload:
    card = _authorize_payload(login, session_id, PhoneWallet.APPLE)
    return get_card_issuer().fetch_apple_payload(
        issuer_ref=card.issuer_ref,
        certificates=certificates,
        nonce=nonce,
        nonce_signature=nonce_signature,
    )


@sensitive_variables()
def fetch_google_payload(
    *, login: DeviceLogin, session_id: UUID, device_id: str, wallet_account_id: str
) -> GooglePayload:
    card = _authorize_payload(login, session_id, PhoneWallet.GOOGLE)
    return get_card_issuer().fetch_google_payload(
        issuer_ref=card.issuer_ref, device_id=device_id, wallet_account_id=wallet_account_id
    )
