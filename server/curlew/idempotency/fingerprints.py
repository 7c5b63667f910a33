"""Tells whether two requests with one Idempotency-Key are the same request."""

import hashlib
import json
from typing import Any

from django.conf import settings
from django.core.files import File
from django.utils.crypto import constant_time_compare, salted_hmac
from django.views.decorators.debug import sensitive_variables

# A retry has a new step-up proof, or none. The names are those before and after validation.
PROOF_FIELD_NAMES = ("stepUpProof", "step_up_proof")


def _encode_value(value: object) -> str:
    if not isinstance(value, File):
        return str(value)
    file_hash = hashlib.sha256()
    for chunk in value.chunks():
        file_hash.update(chunk)
    value.seek(0)
    return file_hash.hexdigest()


@sensitive_variables()
def compute_fingerprint(target: str, body: Any, secret: str | bytes | None = None) -> str:
    if isinstance(body, dict):
        body = {name: value for name, value in body.items() if name not in PROOF_FIELD_NAMES}
    canonical_request = json.dumps([target, body], sort_keys=True, default=_encode_value)
    digest = hashlib.sha256(canonical_request.encode()).hexdigest()
    # Keyed, because a plain hash of a PIN or an account number is reversed by enumeration.
    return salted_hmac("request_fingerprint", digest, secret, algorithm="sha256").hexdigest()


@sensitive_variables()
def matches_fingerprint(fingerprint: str, target: str, body: Any) -> bool:
    return any(
        constant_time_compare(fingerprint, compute_fingerprint(target, body, secret))
        for secret in (settings.SECRET_KEY, *settings.SECRET_KEY_FALLBACKS)
    )
