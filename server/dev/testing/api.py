import uuid
from typing import Any

from rest_framework.test import APIClient

from curlew.users.models import DeviceLogin, User
from curlew.users.tokens import issue_tokens
from dev.testing.factories import create_login


class SignedInClient(APIClient):
    def __init__(self, device_login: DeviceLogin) -> None:
        super().__init__()
        self.device_login = device_login

    def request(self, **kwargs: Any) -> Any:
        # A new token for each request stays valid when a test moves the clock.
        access_token = issue_tokens(self.device_login).access_token
        return super().request(HTTP_AUTHORIZATION=f"Bearer {access_token}", **kwargs)

    def post_money_action(self, path: str, body: dict[str, Any], key: str | None = None) -> Any:
        """POST with `key` as the Idempotency-Key, or with a new key."""
        return self.post(path, body, headers={"Idempotency-Key": key or str(uuid.uuid4())})


def create_api_client(user: User) -> SignedInClient:
    return SignedInClient(create_login(user))
