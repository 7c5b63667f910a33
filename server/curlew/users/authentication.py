from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from curlew.users.models import DeviceLogin, User
from curlew.users.tokens import authenticate_access_token, authenticate_poll_token


class AuthenticatedRequest(Request):
    """The type of a request that DeviceLoginAuthentication accepted."""

    user: User
    auth: DeviceLogin


class DeviceLoginAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, DeviceLogin] | None:
        scheme, _, token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        login = self.authenticate_token(token)
        return login.user, login

    def authenticate_token(self, token: str) -> DeviceLogin:
        return authenticate_access_token(token)

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class PollTokenAuthentication(DeviceLoginAuthentication):
    def authenticate_token(self, token: str) -> DeviceLogin:
        return authenticate_poll_token(token)


class BearerTokenScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = DeviceLoginAuthentication
    name = "bearerToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}


class PollTokenScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = PollTokenAuthentication
    name = "pollToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "description": "From `issuePollToken`."}
