"""What a user should have ready before a trip starts."""

from dataclasses import dataclass
from datetime import date
from uuid import UUID

from django.db import models
from django.utils import timezone

from curlew.account_security.selectors import EmergencyCodeState, get_emergency_code_status
from curlew.cards.delivery_dates import compute_expected_date
from curlew.cards.models import Card, CardState, CardType
from curlew.cards.selectors import has_usable_token, list_uncancelled_cards
from curlew.core.currencies import HOME_CURRENCY, WALLET_CURRENCIES
from curlew.core.money import get_wallet_currency
from curlew.ledger.models import Wallet
from curlew.loads.low_balance.selectors import find_rule
from curlew.loads.models import LowBalanceRule
from curlew.trips.models import Trip


class CardReadiness(models.TextChoices):
    NOT_ORDERED = "not_ordered"
    # An order placed today would arrive in time only at an address on the trip.
    ORDER_ABROAD = "order_abroad"
    TOO_LATE_TO_ORDER = "too_late_to_order"
    ON_TIME = "on_time"
    # Expected at home on or after the first day, or abroad after the last day.
    LATE = "late"
    OVERDUE = "overdue"
    DELIVERED = "delivered"
    FROZEN = "frozen"
    ACTIVE = "active"


READINESS_BY_CARD_STATE: dict[str, CardReadiness] = {
    CardState.INACTIVE: CardReadiness.DELIVERED,
    CardState.FROZEN: CardReadiness.FROZEN,
    CardState.ACTIVE: CardReadiness.ACTIVE,
}


@dataclass(frozen=True)
class PhysicalCardCheck:
    readiness: CardReadiness
    card_id: UUID | None = None
    expected_on: date | None = None


@dataclass(frozen=True)
class TripChecklist:
    has_emergency_code: bool
    physical_card: PhysicalCardCheck
    has_phone_wallet: bool
    wallets: list[Wallet]
    currencies_without_wallet: list[str]
    auto_top_up: LowBalanceRule | None


def _is_too_late(trip: Trip, expected_on: date, *, is_overseas: bool) -> bool:
    return expected_on > trip.end_date if is_overseas else expected_on >= trip.start_date


def _get_card_readiness(trip: Trip, card: Card) -> CardReadiness:
    if card.state in READINESS_BY_CARD_STATE:
        return READINESS_BY_CARD_STATE[card.state]
    expected_on = card.expected_on
    assert expected_on is not None
    if expected_on < timezone.localdate():
        return CardReadiness.OVERDUE
    is_late = _is_too_late(trip, expected_on, is_overseas=card.is_overseas)
    return CardReadiness.LATE if is_late else CardReadiness.ON_TIME


def _check_new_order(trip: Trip) -> PhysicalCardCheck:
    today = timezone.localdate()
    home_date = compute_expected_date(ordered_on=today, is_overseas=False)
    overseas_date = compute_expected_date(ordered_on=today, is_overseas=True)
    if not _is_too_late(trip, home_date, is_overseas=False):
        readiness = CardReadiness.NOT_ORDERED
    elif not _is_too_late(trip, overseas_date, is_overseas=True):
        readiness = CardReadiness.ORDER_ABROAD
    else:
        readiness = CardReadiness.TOO_LATE_TO_ORDER
    return PhysicalCardCheck(readiness, expected_on=home_date)


def _check_physical_card(trip: Trip) -> PhysicalCardCheck:
    card = list_uncancelled_cards(user=trip.user).filter(type=CardType.PHYSICAL).first()
    if card is None:
        return _check_new_order(trip)
    return PhysicalCardCheck(_get_card_readiness(trip, card), card.id, card.expected_on)


def build_trip_checklist(trip: Trip) -> TripChecklist:
    user = trip.user
    currencies = dict.fromkeys(
        destination.currency or HOME_CURRENCY for destination in trip.destinations
    )
    wallet_currencies = dict.fromkeys(map(get_wallet_currency, currencies))
    wallets_by_currency = {wallet.currency: wallet for wallet in user.wallets.all()}
    rule = find_rule(user_id=user.id)
    return TripChecklist(
        has_emergency_code=get_emergency_code_status(user=user).state == EmergencyCodeState.ACTIVE,
        physical_card=_check_physical_card(trip),
        has_phone_wallet=has_usable_token(user=user),
        wallets=[wallets_by_currency[currency] for currency in wallet_currencies],
        currencies_without_wallet=[
            currency for currency in currencies if currency not in WALLET_CURRENCIES
        ],
        auto_top_up=rule if rule and rule.consent else None,
    )
