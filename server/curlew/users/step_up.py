"""Step-up proof: a biometric signature over a single-use challenge, or the password."""

import base64
import secrets
from datetime import timedelta
from typing import TypedDict
from uuid import UUID

from cryptography.exceptions import InvalidSignature, UnsupportedAlgorithm
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import padding, rsa
from cryptography.hazmat.primitives.serialization import load_der_public_key
from django.db.transaction import atomic
from django.utils import timezone
from django.views.decorators.debug import sensitive_variables

from curlew.core.rate_limits import RateLimit
from curlew.users.errors import LoginEndedError, StepUpFailedError, StepUpRequiredError
from curlew.users.models import Device, DeviceLogin, StepUpChallenge, User

CHALLENGE_LIFETIME = timedelta(minutes=2)
PASSWORD_ATTEMPT_LIMIT = RateLimit("step_up_password", 5, timedelta(minutes=15))


class StepUpProof(TypedDict, total=False):
    password: str
    challenge_id: UUID
    signature: str


@atomic
def create_challenge(*, device: Device) -> StepUpChallenge:
    if not Device.objects.select_for_update().filter(id=device.id).exists():
        raise LoginEndedError
    return StepUpChallenge.objects.create(
        device=device,
        payload=secrets.token_urlsafe(32),
        expires_at=timezone.now() + CHALLENGE_LIFETIME,
    )


def parse_public_key(encoded_key: str) -> rsa.RSAPublicKey | None:
    """Return the RSA key in base64 DER `encoded_key`, or None if it is invalid."""
    try:
        public_key = load_der_public_key(base64.b64decode(encoded_key))
    except (ValueError, UnsupportedAlgorithm):
        return None
    return public_key if isinstance(public_key, rsa.RSAPublicKey) else None


def _claim_challenge(challenge: StepUpChallenge, action_id: str) -> None:
    """Bind `challenge` to `action_id`, or raise if another action has used it."""
    claimable = StepUpChallenge.objects.filter(id=challenge.id, action_id__in=["", action_id])
    if claimable.update(action_id=action_id) == 0:
        raise StepUpFailedError


def verify_challenge_signature(
    *, device: Device, challenge_id: UUID, signature: str, action_id: str | None = None
) -> None:
    challenge = StepUpChallenge.objects.filter(
        id=challenge_id, device=device, expires_at__gt=timezone.now()
    ).first()
    public_key = parse_public_key(device.biometric_public_key)
    if challenge is None or public_key is None:
        raise StepUpFailedError
    _claim_challenge(challenge, action_id or secrets.token_hex())
    try:
        public_key.verify(
            base64.b64decode(signature),
            challenge.payload.encode(),
            padding.PKCS1v15(),
            hashes.SHA256(),
        )
    except (InvalidSignature, ValueError) as error:
        raise StepUpFailedError from error


@sensitive_variables()
def verify_password(*, user: User, password: str) -> None:
    PASSWORD_ATTEMPT_LIMIT.record_attempt(user.id)
    if not user.check_password(password):
        raise StepUpFailedError("That password isn't right.")
    PASSWORD_ATTEMPT_LIMIT.reset_attempts(user.id)


@sensitive_variables()
def require_step_up(
    *, login: DeviceLogin, proof: StepUpProof | None, action_id: str | None = None
) -> None:
    """Raise unless `proof` is valid. Call it outside a transaction, so that failures count.

    A signature is valid once, or for every repeat of the idempotent action `action_id`.
    """
    if proof is None:
        raise StepUpRequiredError
    if "password" in proof:
        verify_password(user=login.user, password=proof["password"])
    else:
        verify_challenge_signature(
            device=login.device,
            challenge_id=proof["challenge_id"],
            signature=proof["signature"],
            action_id=action_id,
        )
