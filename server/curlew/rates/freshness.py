from collections.abc import Collection
from dataclasses import dataclass
from datetime import datetime

from django.utils import timezone

from curlew.core.dates import compute_seconds_until


@dataclass(frozen=True)
class RateFreshness:
    """The age of an accepted rate, and whether money can still move at it."""

    published_at: datetime
    expires_at: datetime
    is_market_closed: bool
    # Whether a later rate from the feed waits for an operator.
    is_under_review: bool

    @property
    def age_seconds(self) -> int:
        return max(0, int((timezone.now() - self.published_at).total_seconds()))

    @property
    def seconds_until_stale(self) -> int:
        return 0 if self.is_under_review else compute_seconds_until(self.expires_at)

    @property
    def is_stale(self) -> bool:
        return self.is_under_review or timezone.now() > self.expires_at


def combine_freshness(items: Collection[RateFreshness]) -> RateFreshness | None:
    """Return the freshness of a value computed from several rates, or None if it used no rate."""
    if not items:
        return None
    return RateFreshness(
        published_at=min(item.published_at for item in items),
        expires_at=min(item.expires_at for item in items),
        is_market_closed=any(item.is_market_closed for item in items),
        is_under_review=any(item.is_under_review for item in items),
    )
