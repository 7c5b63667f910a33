"""Bearer tokens. Each references a DeviceLogin, so deleting that row revokes it at once."""

from dataclasses import dataclass

from django.conf import settings
from django.core.signing import BadSignature, Signer
from django.db.transaction import atomic
from django.utils import timezone
from rest_framework_simplejwt.exceptions import TokenError
from rest_framework_simplejwt.tokens import AccessToken, RefreshToken, Token

from curlew.users.errors import LoginEndedError
from curlew.users.logins import end_logins
from curlew.users.models import DeviceLogin

LOGIN_ID_CLAIM = "login_id"
GENERATION_CLAIM = "generation"
POLL_TOKEN_SALT = "poll_token"


@dataclass(frozen=True)
class TokenPair:
    access_token: str
    refresh_token: str


def issue_tokens(login: DeviceLogin) -> TokenPair:
    refresh_token = RefreshToken()
    refresh_token[LOGIN_ID_CLAIM] = str(login.id)
    refresh_token[GENERATION_CLAIM] = login.refresh_generation
    return TokenPair(access_token=str(refresh_token.access_token), refresh_token=str(refresh_token))


def _decode_token(token_class: type[Token], encoded_token: str) -> Token:
    try:
        return token_class(encoded_token)  # type: ignore[arg-type]
    except TokenError as error:
        raise LoginEndedError from error


def _get_login(login_id: str) -> DeviceLogin:
    # The device is read now, because a concurrent request can delete it during this one.
    logins = DeviceLogin.objects.select_related("user", "device")
    try:
        return logins.get(id=login_id, user__closed_at=None)
    except DeviceLogin.DoesNotExist as error:
        raise LoginEndedError from error


def authenticate_access_token(access_token: str) -> DeviceLogin:
    return _get_login(_decode_token(AccessToken, access_token)[LOGIN_ID_CLAIM])


def _build_poll_token_signer() -> Signer:
    # The key of the other tokens: a rotation of SECRET_KEY must not end a background poll.
    key = settings.SIMPLE_JWT.get("SIGNING_KEY", settings.SECRET_KEY)
    return Signer(key=key, salt=POLL_TOKEN_SALT, fallback_keys=[])


def issue_poll_token(login: DeviceLogin) -> str:
    """Return a token that reads only new notifications, and is valid until `login` ends.

    A background task cannot use the refresh token: a second holder would trigger the reuse check.
    """
    return _build_poll_token_signer().sign(str(login.id))


def authenticate_poll_token(poll_token: str) -> DeviceLogin:
    try:
        login_id = _build_poll_token_signer().unsign(poll_token)
    except BadSignature as error:
        raise LoginEndedError from error
    return _get_login(login_id)


def is_current_refresh_token(refresh_token: str) -> bool:
    """Return whether the login of `refresh_token` has neither ended nor rotated its tokens."""
    claims = _decode_token(RefreshToken, refresh_token)
    return DeviceLogin.objects.filter(
        id=claims[LOGIN_ID_CLAIM], refresh_generation=claims[GENERATION_CLAIM]
    ).exists()


def rotate_tokens(*, refresh_token: str) -> TokenPair:
    """Exchange `refresh_token` for the next generation of tokens.

    A token stays valid until its successor is used, so a lost response can be retried. Use of
    an older token shows that two parties use this login, and ends it.
    """
    claims = _decode_token(RefreshToken, refresh_token)
    with atomic():
        login = DeviceLogin.objects.select_for_update().filter(id=claims[LOGIN_ID_CLAIM]).first()
        if login is None:
            raise LoginEndedError
        next_generation = claims[GENERATION_CLAIM] + 1
        if next_generation >= login.refresh_generation:
            login.refresh_generation = next_generation
            login.last_refreshed_at = timezone.now()
            login.save(update_fields=["refresh_generation", "last_refreshed_at"])
            return issue_tokens(login)
        end_logins(DeviceLogin.objects.filter(id=login.id))
    raise LoginEndedError
