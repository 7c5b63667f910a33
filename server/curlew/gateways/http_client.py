"""The HTTP client that every production partner adapter uses."""

from functools import cache
from http import HTTPStatus
from typing import Any

import httpx
from django.conf import settings
from django.views.decorators.debug import sensitive_variables

from curlew.core.errors import ApiError

# Below the app's 15-second timeout, so the app receives the server's response.
TIMEOUT_SECONDS = 10


class PartnerUnavailableError(ApiError):
    """The partner gave no usable response. It may or may not have acted on the request."""

    code = "partner_unavailable"
    message = "We couldn't reach our partner. Try again shortly."
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


@cache
def _get_client() -> httpx.Client:
    return httpx.Client(timeout=TIMEOUT_SECONDS)


@sensitive_variables()
def call_partner(
    partner_name: str,
    method: str,
    path: str,
    *,
    body: dict[str, Any] | None = None,
    idempotency_key: str | None = None,
) -> Any:
    """Return the partner's JSON response. Partners report a decline in a 2xx response's body."""
    endpoint = settings.PARTNER_ENDPOINTS[partner_name]
    headers = {"Authorization": f"Bearer {endpoint['secret']}"}
    if idempotency_key is not None:
        headers["Idempotency-Key"] = idempotency_key
    try:
        response = _get_client().request(method, endpoint["url"] + path, json=body, headers=headers)
        return response.raise_for_status().json()
    except (httpx.HTTPError, ValueError) as error:
        raise PartnerUnavailableError from error
