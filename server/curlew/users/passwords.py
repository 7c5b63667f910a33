"""Password checks, and the rate limit at sign-in."""

from datetime import timedelta

from django.contrib.auth.hashers import make_password
from django.views.decorators.debug import sensitive_variables

from curlew.core.errors import InvalidFieldError
from curlew.core.rate_limits import RateLimit
from curlew.users.errors import InvalidCredentialsError
from curlew.users.models import Device, User
from curlew.users.selectors import find_user_by_email

SIGN_IN_ATTEMPT_LIMIT = RateLimit("sign_in_password", 10, timedelta(minutes=15))


@sensitive_variables()
def reject_email_as_password(*, field_name: str, password: str, email: str) -> None:
    if email in password.lower():
        raise InvalidFieldError(field_name, "Choose a password without your email address in it.")


@sensitive_variables()
def find_user_by_credentials(*, email: str, password: str) -> User | None:
    user = find_user_by_email(email)
    if user is None:
        # Hashing takes as long as checking, so the response time does not reveal the account.
        make_password(password)
        return None
    return user if user.check_password(password) else None


@sensitive_variables()
def authenticate_user(*, email: str, password: str, known_device: Device | None) -> User:
    """Return the user with these credentials. `known_device` is one of that account's."""
    # A known device has its own counter, so guesses made elsewhere cannot lock it out.
    subject = known_device.id if known_device else email
    SIGN_IN_ATTEMPT_LIMIT.record_attempt(subject)
    user = find_user_by_credentials(email=email, password=password)
    if user is None:
        raise InvalidCredentialsError
    SIGN_IN_ATTEMPT_LIMIT.reset_attempts(subject)
    return user
