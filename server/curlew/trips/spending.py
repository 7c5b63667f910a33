"""A trip's totals and series. Amounts are AUD billing amounts, with holds and net of refunds."""

from collections import defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date, datetime, timedelta
from decimal import ROUND_DOWN, Decimal

from django.db.models import F, Sum, Value
from django.db.models.functions import Coalesce

from curlew.core.currencies import HOME_CURRENCY, ISO_DECIMAL_PLACES, WALLET_DECIMAL_PLACES
from curlew.core.money import ZERO, round_down
from curlew.ledger.models import MerchantCategory
from curlew.purchases.models import PaymentChannel
from curlew.rates.freshness import RateFreshness
from curlew.rates.rate_table import list_accepted_rates
from curlew.trips.destinations import get_destination
from curlew.trips.models import Trip
from curlew.trips.selectors import find_current_trip, list_trip_purchases
from curlew.users.models import User

CASH_CATEGORY = "cash"
SPENDING_CATEGORIES = [*MerchantCategory.values, CASH_CATEGORY]


@dataclass(frozen=True)
class PurchaseRow:
    created_at: datetime
    net_spent_aud: Decimal
    cashback_aud: Decimal
    payment_channel: str
    is_cash: bool
    merchant_category: str
    merchant_country: str

    @property
    def category(self) -> str:
        return CASH_CATEGORY if self.is_cash else self.merchant_category


@dataclass(frozen=True)
class TripTotal:
    trip: Trip
    spent_aud: Decimal

    @property
    def remaining_aud(self) -> Decimal | None:
        return None if self.trip.budget_aud is None else self.trip.budget_aud - self.spent_aud


@dataclass(frozen=True)
class DailyAllowance:
    amount_aud: Decimal
    local_amount: Decimal
    local_currency: str
    # None if `local_currency` is AUD.
    rate_freshness: RateFreshness | None = None


@dataclass(frozen=True)
class DaySpending:
    date: date
    spent_aud: Decimal


@dataclass(frozen=True)
class CategorySpending:
    category: str
    spent_aud: Decimal
    purchase_count: int
    percent: int


@dataclass(frozen=True)
class TripSpending(TripTotal):
    daily_allowance: DailyAllowance | None
    cashback_aud: Decimal
    days: list[DaySpending]
    categories: list[CategorySpending]

    @property
    def spent_outside_dates_aud(self) -> Decimal:
        return self.spent_aud - sum(day.spent_aud for day in self.days)


def compute_trip_totals(trips: Sequence[Trip]) -> list[TripTotal]:
    """Total all of `trips` in one query."""
    if not trips:
        return []
    first_query, *other_queries = [
        list_trip_purchases(trip)
        .values(trip_id=Value(trip.id))
        .annotate(spent_aud=Sum("net_spent_aud", default=ZERO))
        for trip in trips
    ]
    spent_by_trip_id = {
        row["trip_id"]: row["spent_aud"] for row in first_query.union(*other_queries)
    }
    return [TripTotal(trip, spent_by_trip_id.get(trip.id, ZERO)) for trip in trips]


def _list_purchase_rows(trip: Trip) -> list[PurchaseRow]:
    """Read the trip's purchases, newest first, in one query, so that all figures agree."""
    rows = list_trip_purchases(trip).values(
        "created_at",
        "net_spent_aud",
        "payment_channel",
        "is_cash",
        cashback_aud=Coalesce("transaction__cashback_entry__amount_aud", ZERO),
        merchant_category=F("transaction__merchant_category"),
        merchant_country=F("transaction__merchant_country"),
    )
    return [PurchaseRow(**row) for row in rows.order_by("-created_at")]


def _sum_spending(purchases: list[PurchaseRow]) -> Decimal:
    return sum((purchase.net_spent_aud for purchase in purchases), ZERO)


def _infer_current_country(trip: Trip, purchases: list[PurchaseRow]) -> str:
    """Return the destination of the latest in-person purchase, else the first destination."""
    for purchase in purchases:
        is_in_person = purchase.payment_channel != PaymentChannel.ONLINE
        if is_in_person and purchase.merchant_country in trip.countries:
            return purchase.merchant_country
    return trip.countries[0]


def _compute_daily_allowance(total: TripTotal, country: str) -> DailyAllowance | None:
    """Divide the rest of the budget among the remaining days, rounding down."""
    remaining_day_count = total.trip.remaining_day_count
    if total.remaining_aud is None or remaining_day_count == 0:
        return None
    amount_aud = round_down(max(total.remaining_aud, ZERO) / remaining_day_count, HOME_CURRENCY)

    currency = get_destination(country).currency or HOME_CURRENCY
    rates = list_accepted_rates([currency])
    if not rates:
        return DailyAllowance(amount_aud, amount_aud, HOME_CURRENCY)
    [rate] = rates
    decimal_places = WALLET_DECIMAL_PLACES.get(currency, ISO_DECIMAL_PLACES[currency])
    minor_unit = Decimal(1).scaleb(-decimal_places)
    local_amount = (amount_aud * rate.units_per_aud).quantize(minor_unit, ROUND_DOWN)
    return DailyAllowance(amount_aud, local_amount, currency, rate.freshness)


def _group_by_day(trip: Trip, purchases: list[PurchaseRow]) -> list[DaySpending]:
    spent_by_date: dict[date, Decimal] = defaultdict(Decimal)
    for purchase in purchases:
        local_date = purchase.created_at.astimezone(trip.dates.time_zone).date()
        spent_by_date[local_date] += purchase.net_spent_aud
    trip_dates = [trip.start_date + timedelta(days=index) for index in range(trip.day_count)]
    return [DaySpending(trip_date, spent_by_date[trip_date]) for trip_date in trip_dates]


def _group_by_category(purchases: list[PurchaseRow]) -> list[CategorySpending]:
    """Return the categories that have any net spending, largest first."""
    purchases_by_category = defaultdict(list)
    for purchase in purchases:
        if purchase.net_spent_aud > 0:
            purchases_by_category[purchase.category].append(purchase)

    total_aud = _sum_spending(purchases)
    categories = []
    for category, category_purchases in purchases_by_category.items():
        spent_aud = _sum_spending(category_purchases)
        percent = round(spent_aud * 100 / total_aud)
        categories.append(CategorySpending(category, spent_aud, len(category_purchases), percent))
    return sorted(categories, key=lambda spending: spending.spent_aud, reverse=True)


def compute_trip_spending(trip: Trip) -> TripSpending:
    purchases = _list_purchase_rows(trip)
    total = TripTotal(trip, _sum_spending(purchases))
    return TripSpending(
        trip=trip,
        spent_aud=total.spent_aud,
        daily_allowance=_compute_daily_allowance(total, _infer_current_country(trip, purchases)),
        cashback_aud=sum((purchase.cashback_aud for purchase in purchases), ZERO),
        days=_group_by_day(trip, purchases),
        categories=_group_by_category(purchases),
    )


def compute_current_trip_spending(*, user: User) -> TripSpending | None:
    trip = find_current_trip(user=user)
    return compute_trip_spending(trip) if trip else None
