"""Closure ends every login, so the app reads its outcome with a single-purpose token."""

from datetime import timedelta

from django.core import signing

from curlew.account_closure.models import AccountClosure
from curlew.core.errors import NotFoundError
from curlew.users.models import User

OUTCOME_TOKEN_LIFETIME = timedelta(days=7)
OUTCOME_TOKEN_SALT = __name__


def create_outcome_token(*, user: User) -> str:
    return signing.dumps(str(user.id), salt=OUTCOME_TOKEN_SALT)


def get_closure_outcome(*, outcome_token: str) -> AccountClosure:
    """Raise NotFoundError if the account is still open, or `outcome_token` is invalid."""
    try:
        user_id = signing.loads(
            outcome_token, salt=OUTCOME_TOKEN_SALT, max_age=OUTCOME_TOKEN_LIFETIME
        )
        return AccountClosure.objects.get(user_id=user_id)
    except (signing.BadSignature, AccountClosure.DoesNotExist) as error:
        raise NotFoundError from error
