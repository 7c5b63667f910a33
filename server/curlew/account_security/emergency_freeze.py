"""The emergency code, which locks an account from any browser and can do nothing else."""

import textwrap
from datetime import timedelta

from django.db.models import Q
from django.db.transaction import atomic
from django.utils import timezone
from django.utils.crypto import get_random_string
from django.views.decorators.debug import sensitive_variables

from curlew.account_security.errors import UnknownEmergencyCodeError
from curlew.account_security.models import EmergencyCode
from curlew.cards.services import freeze_all_cards
from curlew.core.errors import InvalidStateError
from curlew.loads.low_balance.pauses import pause_top_ups
from curlew.loads.models import PauseReason
from curlew.notifications.models import (
    NotificationCategory,
    NotificationKind,
    Resource,
    SubjectType,
)
from curlew.notifications.services import notify_user, publish_account_change
from curlew.users.devices import end_all_logins, hash_random_secret
from curlew.users.guards import (
    lock_signed_in_user,
    lock_user,
    require_no_recent_password_reset,
    require_verified_account,
)
from curlew.users.models import DeviceLogin, User
from curlew.users.security_alerts import send_security_alert
from curlew.users.step_up import StepUpProof, require_step_up

# Crockford's Base32. It omits I, L and O, so each can be read as the digit that it resembles.
CODE_ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ"
HOMOGLYPH_TRANSLATION = str.maketrans("ILO", "110")
# 5 bits per character, so 100 bits of entropy.
CODE_LENGTH = 20
CODE_GROUP_LENGTH = 4
# For this period a used code is still recognized, so that a repeated POST shows no error.
RETRY_WINDOW = timedelta(minutes=10)


@sensitive_variables()
def _hash_code(code: str) -> str:
    characters = "".join(character for character in code.upper() if character.isalnum())
    return hash_random_secret(characters.translate(HOMOGLYPH_TRANSLATION))


def _require_replaceable_code(user: User) -> None:
    """Keep an attacker who has reset the password from replacing the code of `user`."""
    reset_at = user.password_reset_at
    if reset_at is None:
        return
    # An unconfirmed code that was issued after the reset may not have reached the phone.
    codes = EmergencyCode.objects.exclude(is_confirmed=False, created_at__gt=reset_at)
    if codes.filter(user=user, used_at=None).exists():
        require_no_recent_password_reset(user)


@sensitive_variables()
def issue_emergency_code(
    *,
    login: DeviceLogin,
    requires_confirmation: bool = False,
    step_up_proof: StepUpProof | None = None,
) -> str:
    """Return a new code, which replaces the user's earlier one. Only its hash is stored."""
    require_verified_account(login.user)
    _require_replaceable_code(login.user)
    require_step_up(login=login, proof=step_up_proof)

    characters = get_random_string(CODE_LENGTH, CODE_ALPHABET)
    code = "-".join(textwrap.wrap(characters, CODE_GROUP_LENGTH))
    with atomic():
        user = lock_signed_in_user(login)
        EmergencyCode.objects.filter(user=user).delete()
        EmergencyCode.objects.create(
            user=user, code_hash=_hash_code(code), is_confirmed=not requires_confirmation
        )
        publish_account_change(user_id=user.id, resources=[Resource.SECURITY])
        send_security_alert(
            email=user.email,
            subject="You have a new emergency code",
            description=(
                "A new emergency code was created for your Curlew account. "
                "Any earlier one no longer works."
            ),
        )
    return code


@sensitive_variables()
@atomic
def confirm_emergency_code(*, user: User, code: str) -> None:
    codes = EmergencyCode.objects.filter(user=user, code_hash=_hash_code(code), used_at=None)
    if codes.update(is_confirmed=True) == 0:
        raise InvalidStateError("A newer code was created on another phone.")
    publish_account_change(user_id=user.id, resources=[Resource.SECURITY])


@sensitive_variables()
def _get_usable_code(code: str) -> EmergencyCode:
    is_usable = Q(used_at=None) | Q(used_at__gt=timezone.now() - RETRY_WINDOW)
    try:
        return EmergencyCode.objects.get(
            is_usable, code_hash=_hash_code(code), user__closed_at=None
        )
    except EmergencyCode.DoesNotExist as error:
        raise UnknownEmergencyCodeError from error


def _send_freeze_alerts(user: User) -> None:
    send_security_alert(
        email=user.email,
        subject="Your cards are frozen",
        description=(
            "Your emergency code was used. Every Curlew card is frozen, every phone wallet is "
            "suspended and every device is signed out. Sign in on a phone you trust to unfreeze or "
            "replace your cards, and to create a new emergency code."
        ),
    )
    notify_user(
        user_id=user.id,
        category=NotificationCategory.SECURITY,
        kind=NotificationKind.CARD_FROZEN,
        title="Your cards were frozen",
        body=(
            "Your emergency code froze every card, suspended every phone wallet and signed out "
            "every device. Create a new code."
        ),
        subject_type=SubjectType.CARD,
        is_mailed=True,
    )


@sensitive_variables()
@atomic
def freeze_account(*, code: str) -> bool:
    """Freeze the cards and end the logins of the code's owner. Return False if `code` is used."""
    user = lock_user(_get_usable_code(code).user_id)
    # Read again under the lock, in case the code was used or replaced concurrently.
    emergency_code = _get_usable_code(code)
    if emergency_code.used_at is not None:
        return False
    emergency_code.used_at = timezone.now()
    emergency_code.save(update_fields=["used_at"])
    freeze_all_cards(user=user)
    pause_top_ups(user_id=user.id, reason=PauseReason.EMERGENCY_FREEZE)
    end_all_logins(user=user)
    _send_freeze_alerts(user)
    return True
