"""The review of a RateJump. Every change to one is made under the lock on its ExchangeRate."""

import logging
from collections.abc import Sequence
from datetime import datetime
from decimal import Decimal

from django.conf import settings
from django.db.transaction import atomic

from curlew.core.errors import InvalidStateError
from curlew.gateways.mail import send_email
from curlew.gateways.rate_feed import RateSnapshot
from curlew.outbox.services import enqueue_call
from curlew.rates.models import ExchangeRate, OpeningRate, RateJump, RateJumpState
from curlew.rates.services import store_rates
from curlew.rates.validation import is_near

# How far the rate that an acceptance stores can be from the jump's first rate.
MAX_DRIFT_DURING_REVIEW = Decimal("0.02")

logger = logging.getLogger(__name__)


def close_jump(jump: RateJump, state: RateJumpState) -> None:
    jump.state = state
    jump.save(update_fields=["state"])


def record_jump(
    *,
    accepted_rate: ExchangeRate,
    open_jump: RateJump | None,
    units_per_aud: Decimal,
    published_at: datetime,
) -> RateJump:
    """Update `open_jump`, or replace it so that no operator accepts a rate that they never saw."""
    if open_jump is not None:
        if is_near(units_per_aud, open_jump.first_units_per_aud, MAX_DRIFT_DURING_REVIEW):
            open_jump.latest_units_per_aud = units_per_aud
            open_jump.published_at = published_at
            open_jump.save(update_fields=["latest_units_per_aud", "published_at"])
            return open_jump
        close_jump(open_jump, RateJumpState.SUPERSEDED)
    return RateJump.objects.create(
        currency=accepted_rate.currency,
        previous_units_per_aud=accepted_rate.units_per_aud,
        first_units_per_aud=units_per_aud,
        latest_units_per_aud=units_per_aud,
        published_at=published_at,
    )


def alert_operators(jumps: Sequence[RateJump]) -> None:
    for jump in jumps:
        logger.error("Rate jump: %s", jump)
    jump_lines = "\n".join(map(str, jumps))
    enqueue_call(
        send_email,
        email=settings.SUPPORT_EMAIL,
        subject="Urgent: swaps are paused after a rate jump",
        text=(
            f"{jump_lines}\n\nEach of these currencies trades again when the feed recovers, or "
            "when you accept its new rate under Rate jumps in the back office."
        ),
    )


@atomic
def accept_jump(*, jump: RateJump) -> None:
    """Trade at the jump's latest rate, and compare later rates with that rate alone."""
    ExchangeRate.objects.select_for_update().get(currency=jump.currency)
    jump.refresh_from_db()
    if jump.state != RateJumpState.OPEN:
        raise InvalidStateError
    close_jump(jump, RateJumpState.ACCEPTED)
    OpeningRate.objects.filter(currency=jump.currency).delete()
    store_rates(
        snapshot=RateSnapshot(jump.published_at, {jump.currency: jump.latest_units_per_aud})
    )
