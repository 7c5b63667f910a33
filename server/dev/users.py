"""Creates ready-to-use accounts for end-to-end tests, benchmarks and seeds."""

from collections.abc import Mapping
from dataclasses import dataclass
from decimal import Decimal
from typing import Any

from django.db.transaction import atomic
from django.utils import timezone

from curlew.cards.models import Card
from curlew.cards.services import issue_first_virtual_card
from curlew.gateways.funding_processor import CardCredentials
from curlew.loads.funding_cards import add_funding_card
from curlew.loads.models import FundingCard
from curlew.users.models import User
from dev.fakes.funding_processor import SampleCard
from dev.models import MobileAllocation
from dev.testing.factories import create_user, fund_wallet

FUNDING_CARD_CREDENTIALS = CardCredentials(number=SampleCard.APPROVED, expiry="12/49", cvv="123")


@dataclass(frozen=True)
class DevUser:
    user: User
    card: Card
    funding_card: FundingCard


@atomic
def create_dev_user(
    *,
    mobile: str | None = None,
    is_mobile_confirmed: bool = True,
    balances: Mapping[str, Decimal | str] | None = None,
    **user_fields: Any,
) -> DevUser:
    """Create a verified user with a virtual card, a funding card and `balances` by currency."""
    user = create_user(
        mobile=mobile or MobileAllocation.objects.create().mobile,
        mobile_confirmed_at=timezone.now() if is_mobile_confirmed else None,
        **user_fields,
    )
    for currency, amount in (balances or {}).items():
        fund_wallet(user, str(amount), currency)
    return DevUser(
        user=user,
        card=issue_first_virtual_card(user=user),
        funding_card=add_funding_card(user=user, credentials=FUNDING_CARD_CREDENTIALS),
    )
