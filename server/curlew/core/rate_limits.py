"""Fixed-window rate limits, counted in PostgreSQL so that they apply while Redis is down."""

from dataclasses import dataclass
from datetime import timedelta
from ipaddress import AddressValueError, IPv6Address, IPv6Network
from typing import cast

from django.conf import settings
from django.db.transaction import atomic
from django.http import HttpRequest
from django.utils import timezone
from django.utils.crypto import salted_hmac
from django.utils.timesince import timeuntil
from rest_framework.request import Request
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from curlew.core.errors import ThrottledError
from curlew.core.models import RateLimitCounter

# An ISP assigns one subscriber a whole IPv6 network with this prefix length.
IPV6_PREFIX_LENGTH = 64


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_attempts: int
    window: timedelta

    def record_attempt(self, subject: object) -> None:
        """Count one attempt by `subject`, or raise ThrottledError if none is left.

        A rollback of the caller's transaction undoes the count, so call this before it opens.
        """
        now = timezone.now()
        with atomic():
            counter, _ = RateLimitCounter.objects.select_for_update().get_or_create(
                key=self._build_key(subject), defaults={"expires_at": now + self.window}
            )
            if counter.expires_at <= now:
                counter.attempt_count = 0
                counter.expires_at = now + self.window
            if counter.attempt_count >= self.max_attempts:
                # timeuntil truncates to whole minutes; the offset makes it round up.
                delay_text = timeuntil(counter.expires_at + timedelta(seconds=59), now)
                raise ThrottledError(f"Too many attempts. Try again in {delay_text}.")
            counter.attempt_count += 1
            counter.save()

    def try_attempt(self, subject: object) -> bool:
        """Like `record_attempt`, but return False instead of raising."""
        try:
            self.record_attempt(subject)
        except ThrottledError:
            return False
        return True

    def is_exhausted(self, subject: object) -> bool:
        return RateLimitCounter.objects.filter(
            key=self._build_key(subject),
            attempt_count__gte=self.max_attempts,
            expires_at__gt=timezone.now(),
        ).exists()

    def reset_attempts(self, subject: object) -> None:
        # Deleting the row would fail a concurrent `record_attempt` whose INSERT conflicted with it.
        RateLimitCounter.objects.filter(key=self._build_key(subject)).update(attempt_count=0)

    def _build_key(self, subject: object) -> str:
        # Hashed, because a subject can be an e-mail address or an IP address.
        return salted_hmac(self.name, str(subject), algorithm="sha256").hexdigest()


def get_client_ip_address(request: HttpRequest) -> str:
    """Return the client's IPv4 address, or the network of its IPv6 address."""
    address = BaseThrottle().get_ident(cast(Request, request))
    try:
        ipv4_address = IPv6Address(address).ipv4_mapped
    except AddressValueError:
        return address
    return str(ipv4_address or IPv6Network((address, IPV6_PREFIX_LENGTH), strict=False))


def get_anonymous_request_limit() -> RateLimit:
    return RateLimit("ip_address", settings.ANONYMOUS_REQUESTS_PER_HOUR, timedelta(hours=1))


class IpAddressThrottle(BaseThrottle):
    """Limits the requests that one IP address makes to endpoints that take no token."""

    def get_subject(self, request: Request) -> object:
        return get_client_ip_address(request)

    def allow_request(self, request: Request, view: APIView) -> bool:
        get_anonymous_request_limit().record_attempt(self.get_subject(request))
        return True
