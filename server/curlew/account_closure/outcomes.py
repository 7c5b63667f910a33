"""Closure ends every login, so the app resolves its outcome with a single-purpose token."""

from datetime import timedelta
from uuid import UUID

from django.core import signing

from curlew.account_closure.models import AccountClosure
from curlew.core.errors import NotFoundError
from curlew.core.rate_limits import RateLimit
from curlew.idempotency.cancellations import cancel_key
from curlew.users.models import User

OUTCOME_TOKEN_LIFETIME = timedelta(days=7)
OUTCOME_TOKEN_SALT = __name__
# A token outlives its login, so its cancellations must not use up the signed-in user's limit.
CLOSURE_CANCELLATION_LIMIT = RateLimit("cancel_closure_key", 10, timedelta(days=1))


def create_outcome_token(*, user: User) -> str:
    return signing.dumps(str(user.id), salt=OUTCOME_TOKEN_SALT)


def _parse_user_id(outcome_token: str) -> UUID:
    try:
        user_id = signing.loads(
            outcome_token, salt=OUTCOME_TOKEN_SALT, max_age=OUTCOME_TOKEN_LIFETIME
        )
    except signing.BadSignature as error:
        raise NotFoundError from error
    return UUID(user_id)


def resolve_closure_outcome(
    *, outcome_token: str, idempotency_key: str | None = None
) -> AccountClosure:
    """Cancel `idempotency_key` if it is unused, and then return the user's closure.

    Raise NotFoundError if the account is still open, or `outcome_token` is invalid.
    """
    user_id = _parse_user_id(outcome_token)
    if idempotency_key is not None:
        cancel_key(user_id=user_id, key=idempotency_key, rate_limit=CLOSURE_CANCELLATION_LIMIT)
    closure = AccountClosure.objects.filter(user_id=user_id).first()
    if closure is None:
        raise NotFoundError
    return closure
