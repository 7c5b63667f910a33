"""The user's changes to their rule."""

from decimal import Decimal
from typing import Any
from uuid import UUID

from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from django.utils import timezone
from django.views.decorators.debug import sensitive_variables

from curlew.loads.low_balance.notifications import send_consent_email
from curlew.loads.low_balance.selectors import find_rule
from curlew.loads.models import LowBalanceRule, TopUpConsent
from curlew.loads.selectors import list_funding_cards
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.users.errors import StepUpRequiredError
from curlew.users.guards import (
    lock_signed_in_user,
    lock_user,
    lock_verified_user,
    require_verified_account,
)
from curlew.users.models import DeviceLogin, User
from curlew.users.step_up import StepUpProof, require_step_up


def _replace_rule(user: User, **fields: Any) -> None:
    LowBalanceRule.objects.filter(user=user).delete()
    LowBalanceRule.objects.create(user_id=user.id, **fields)
    publish_account_change(user_id=user.id, resources=[Resource.FUNDING_CARDS])


def _is_within_active_consent(consent: TopUpConsent) -> bool:
    rule = find_rule(user_id=consent.user_id)
    active_consent = rule.active_consent if rule else None
    return (
        active_consent is not None
        and consent.funding_card_id == active_consent.funding_card_id
        and consent.threshold <= active_consent.threshold
        and consent.amount <= active_consent.amount
        and consent.daily_max <= active_consent.daily_max
    )


@sensitive_variables()
def set_auto_top_up(
    *,
    login: DeviceLogin,
    funding_card_id: UUID,
    threshold: Decimal,
    amount: Decimal,
    daily_max: Decimal,
    step_up_proof: StepUpProof | None = None,
) -> None:
    """Start, change or resume top-ups. A balance already below `threshold` is topped up."""
    if step_up_proof is not None:
        require_step_up(login=login, proof=step_up_proof)
    with atomic():
        # A freeze or a reset ends the login, so a concurrent request cannot undo its pause.
        user = lock_signed_in_user(login)
        require_verified_account(user)
        consent = TopUpConsent(
            user=user,
            funding_card=get_object_or_404(list_funding_cards(user=user), id=funding_card_id),
            threshold=threshold,
            amount=amount,
            daily_max=daily_max,
            device_name=login.device.name,
            is_stepped_up=step_up_proof is not None,
        )
        if not (consent.is_stepped_up or _is_within_active_consent(consent)):
            raise StepUpRequiredError
        consent.save()
        _replace_rule(
            user, threshold=threshold, consent=consent, due_at=timezone.now(), allows_top_up=True
        )
        send_consent_email(consent)


@atomic
def set_low_balance_alert(*, user: User, threshold: Decimal) -> None:
    """Replace the rule of `user` with one that only alerts."""
    _replace_rule(lock_verified_user(user.id), threshold=threshold)


@atomic
def delete_low_balance_rule(*, user: User) -> None:
    """The rule's consents stay, as the record of its charges."""
    lock_user(user.id)
    LowBalanceRule.objects.filter(user=user).delete()
    publish_account_change(user_id=user.id, resources=[Resource.FUNDING_CARDS])
