"""Divides a total into shares, and a split's participants into one amount per mobile number."""

from collections.abc import Sequence
from decimal import Decimal
from fractions import Fraction
from typing import NotRequired, TypedDict

from curlew.core.errors import InvalidFieldError
from curlew.core.money import get_display_decimal_places
from curlew.core.serializer_fields import validate_wallet_precision
from curlew.splits.models import MAX_PARTICIPANT_COUNT, MIN_PARTICIPANT_COUNT

PARTICIPANT_COUNT_MESSAGE = (
    f"A split needs {MIN_PARTICIPANT_COUNT} to {MAX_PARTICIPANT_COUNT} people."
)


class ParticipantInput(TypedDict):
    mobile: str
    name: NotRequired[str]
    amount: NotRequired[Decimal]


def _validate_participant_count(participant_count: int) -> None:
    if not MIN_PARTICIPANT_COUNT <= participant_count <= MAX_PARTICIPANT_COUNT:
        raise InvalidFieldError("participants", PARTICIPANT_COUNT_MESSAGE)


def divide_by_weights(
    total: Decimal, currency: str, weights: Sequence[Decimal], first_index: int = 0
) -> list[Decimal]:
    """Return amounts in proportion to `weights` that sum to `total`.

    The odd minor units go to the largest remainders, and between equal ones from `first_index` on.
    """
    minor_unit = Decimal(1).scaleb(-get_display_decimal_places(total, currency))
    total_unit_count, share_count = int(total / minor_unit), len(weights)
    quotas = [total_unit_count * Fraction(weight) / Fraction(sum(weights)) for weight in weights]
    unit_counts = [int(quota) for quota in quotas]
    indexes = [(first_index + offset) % share_count for offset in range(share_count)]
    indexes.sort(key=lambda index: quotas[index] % 1, reverse=True)
    for index in indexes[: total_unit_count - sum(unit_counts)]:
        unit_counts[index] += 1
    return [unit_count * minor_unit for unit_count in unit_counts]


def divide_equally(total: Decimal, currency: str, share_count: int) -> list[Decimal]:
    """Return amounts that sum to `total` and differ by at most one minor unit, larger first."""
    return divide_by_weights(total, currency, [Decimal(1)] * share_count)


def allocate_equal_shares(
    *, total: Decimal, currency: str, mobiles: Sequence[str]
) -> dict[str, Decimal]:
    """Return each number's share. A repeated number is one participant."""
    unique_mobiles = list(dict.fromkeys(mobiles))
    _validate_participant_count(len(unique_mobiles))
    amounts = divide_equally(total, currency, len(unique_mobiles))
    if min(amounts) == 0:
        raise InvalidFieldError("total", f"That's too small to split {len(amounts)} ways.")
    return dict(zip(unique_mobiles, amounts, strict=True))


def allocate_custom_shares(
    *, total: Decimal, currency: str, participants: Sequence[ParticipantInput]
) -> dict[str, Decimal]:
    """Return each number's share. A repeated number is rejected, since its amount is ambiguous."""
    amounts_by_mobile: dict[str, Decimal] = {}
    for index, participant in enumerate(participants):
        path = f"participants.{index}"
        if participant["mobile"] in amounts_by_mobile:
            raise InvalidFieldError(f"{path}.mobile", "This person is already in the split.")
        if "amount" not in participant:
            raise InvalidFieldError(f"{path}.amount", "Enter this person's share.")
        validate_wallet_precision(f"{path}.amount", participant["amount"], currency)
        amounts_by_mobile[participant["mobile"]] = participant["amount"]

    _validate_participant_count(len(amounts_by_mobile))
    if sum(amounts_by_mobile.values()) != total:
        raise InvalidFieldError("participants", "Shares must equal total")
    return amounts_by_mobile
