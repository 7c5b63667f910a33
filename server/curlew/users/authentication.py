from typing import Any

from drf_spectacular.extensions import OpenApiAuthenticationExtension
from rest_framework.authentication import BaseAuthentication
from rest_framework.request import Request

from curlew.users.models import DeviceLogin, User
from curlew.users.tokens import authenticate_access_token


class AuthenticatedRequest(Request):
    """The type of a request that DeviceLoginAuthentication accepted."""

    user: User
    auth: DeviceLogin


class DeviceLoginAuthentication(BaseAuthentication):
    def authenticate(self, request: Request) -> tuple[User, DeviceLogin] | None:
        scheme, _, access_token = request.headers.get("Authorization", "").partition(" ")
        if scheme.lower() != "bearer":
            return None
        login = authenticate_access_token(access_token)
        return login.user, login

    def authenticate_header(self, request: Request) -> str:
        return "Bearer"


class BearerTokenScheme(OpenApiAuthenticationExtension):  # type: ignore[no-untyped-call]
    target_class = DeviceLoginAuthentication
    name = "bearerToken"

    def get_security_definition(self, auto_schema: Any) -> dict[str, str]:
        return {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}
