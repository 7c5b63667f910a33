"""The HTTP client that every production partner adapter uses."""

from collections.abc import Iterator
from contextlib import AbstractContextManager, contextmanager, nullcontext
from functools import cache
from http import HTTPStatus
from typing import Any
from urllib.parse import quote

import httpx
from django.conf import settings
from django.views.decorators.debug import sensitive_variables

from curlew.core.concurrency_limits import ConcurrencyLimit
from curlew.core.errors import ApiError, ServerBusyError

# Below the app's 15-second timeout, so the app receives the server's response.
TIMEOUT_SECONDS = 10
# What reading a JSON value of an unexpected shape raises.
PARSE_ERRORS = (AttributeError, KeyError, TypeError, ValueError)
UNSUPPORTED_STATUSES = (
    HTTPStatus.NOT_FOUND,
    HTTPStatus.METHOD_NOT_ALLOWED,
    HTTPStatus.NOT_IMPLEMENTED,
)


class PartnerUnavailableError(ApiError):
    """The partner gave no usable response. It may or may not have acted on the request."""

    code = "partner_unavailable"
    message = "We couldn't reach our partner. Try again shortly."
    status_code = HTTPStatus.SERVICE_UNAVAILABLE


class UnsupportedRequestError(PartnerUnavailableError):
    """The partner's status code says that it has no such route or record."""


@contextmanager
def reject_malformed_response() -> Iterator[None]:
    """Raise PartnerUnavailableError if the decorated function cannot read a partner's response."""
    try:
        yield
    except PARSE_ERRORS as error:
        raise PartnerUnavailableError from error


def build_path(*segments: str) -> str:
    """Percent-encode each of `segments`, because a partner's reference can have any character."""
    return "".join(f"/{quote(segment, safe='')}" for segment in segments)


@cache
def _get_concurrency_limit(partner_name: str) -> ConcurrencyLimit:
    return ConcurrencyLimit(partner_name, settings.PARTNER_CONCURRENCY)


def _limit_concurrency(partner_name: str) -> AbstractContextManager[None]:
    if not settings.PARTNER_CONCURRENCY:
        return nullcontext()
    return _get_concurrency_limit(partner_name).acquire_slot()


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
    """Return the JSON of a 2xx response, or None if it is empty. A decline is also a 2xx."""
    endpoint = settings.PARTNER_ENDPOINTS[partner_name]
    url = endpoint["url"] + path
    headers = {"Authorization": f"Bearer {endpoint['secret']}"}
    if idempotency_key is not None:
        headers["Idempotency-Key"] = idempotency_key
    try:
        with _limit_concurrency(partner_name):
            response = _get_client().request(method, url, json=body, headers=headers)
        if response.status_code in UNSUPPORTED_STATUSES:
            raise UnsupportedRequestError
        response.raise_for_status()
        return response.json() if response.content.strip() else None
    except (httpx.HTTPError, ServerBusyError, ValueError) as error:
        raise PartnerUnavailableError from error
