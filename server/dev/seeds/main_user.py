"""Mia, who visited Japan last month and is now in France with Jack.

The clock is set to each event's time, so the services date every record themselves.
"""

from contextlib import suppress
from dataclasses import dataclass
from datetime import date, datetime, time, timedelta
from decimal import Decimal
from zoneinfo import ZoneInfo

import time_machine
from django.db.transaction import atomic
from django.utils import timezone

from curlew.cashback.services import pay_user_cashback
from curlew.notifications.services import mark_all_notifications_read
from curlew.purchases.models import EventType
from curlew.trips.services import TripDetails, create_trip
from curlew.users.models import User
from dev.card_payments import CardPayment, PaymentDeclinedError
from dev.merchants import (
    CHEZ_MARGOT,
    CONTINENTAL_RAIL,
    HOTEL_DU_CANAL,
    PARIS_METRO,
    RAMEN_KOTORI,
    Merchant,
)
from dev.seeds.actions import (
    buy_currency,
    load_money,
    pay_merchant,
    pay_own_share,
    send_to_dev_user,
    split_payment,
)
from dev.seeds.groups import seed_group
from dev.users import DevUser, create_dev_user

MAIN_USER_EMAIL = "mia@example.com"
OTHER_USER_EMAIL = "jack@example.com"
# From the range that is reserved for fiction.
MAIN_USER_MOBILE = "+61491570006"
OTHER_USER_MOBILE = "+61491570156"
INVITED_MOBILE = "+61491570158"

TOKYO = ZoneInfo("Asia/Tokyo")
PARIS = ZoneInfo("Europe/Paris")
# No event of the last day is later than this time in Paris.
LAST_DAY_END = time(20, 30)

SAKURA_RYOKAN = Merchant("SAKURA RYOKAN CO.,LTD", "Kyoto", "JP", "7011", "JPY")
TOKAI_EXPRESS = Merchant("TOKAI EXPRESS 08213", "Tokyo", "JP", "4112", "JPY")
IZAKAYA_TSUKI = Merchant("IZAKAYA TSUKI 3CHOME", "Kyoto", "JP", "5813", "JPY")
BOUCHON_LUCIE = Merchant("SUMUP *BOUCHON LUCIE", "Lyon", "FR", "5812", "EUR")
AUBERGE_DU_RHONE = Merchant("AUBERGE DU RHÔNE", "Lyon", "FR", "7011", "EUR")
CAFE_DES_ARTS = Merchant("CAFÉ DES ARTS 2281", "Paris", "FR", "5814", "EUR")
MAISON_COLETTE = Merchant("SAS MAISON COLETTE", "Paris", "FR", "5651", "EUR")
GALERIE_VOLTAIRE = Merchant("ZETTLE_*GALERIE VOLTAIRE", "Paris", "FR", "5971", "EUR")
LE_PETIT_COMPTOIR = Merchant("LE PETIT COMPTOIR PARIS", "Paris", "FR", "5813", "EUR")
BATEAUX_LUMIERE = Merchant("PAYPAL *BATEAUX LUMIÈRE", "Paris", "FR", "7991", "EUR")


@dataclass(frozen=True)
class Timeline:
    """Sets the clock to local times on the days up to `last_day`, which has offset 0."""

    clock: time_machine.Traveller
    last_day: date
    time_zone: ZoneInfo

    def get_date(self, day_offset: int) -> date:
        return self.last_day + timedelta(days=day_offset)

    def set_time(self, day_offset: int, local_time: str) -> None:
        day = self.get_date(day_offset)
        instant = datetime.combine(day, time.fromisoformat(local_time), self.time_zone)
        # Given a datetime, time_machine would also change the time zone of the process.
        self.clock.move_to(instant.timestamp())


def _get_last_completed_day() -> date:
    now = timezone.localtime(timezone=PARIS)
    return now.date() if now.time() >= LAST_DAY_END else now.date() - timedelta(days=1)


def _seed_japan_trip(timeline: Timeline, mia: DevUser) -> None:
    timeline.set_time(-42, "18:05")
    load_money(mia, "2000")
    timeline.set_time(-42, "18:09")
    buy_currency(mia, "150000", "JPY")
    dates = timeline.get_date(-40), timeline.get_date(-37)
    create_trip(user=mia.user, details=TripDetails(["JP"], *dates, budget_aud=Decimal(900)))

    for day_offset, local_time, merchant, amount in [
        (-40, "19:40", RAMEN_KOTORI, "1480"),
        (-39, "09:15", TOKAI_EXPRESS, "14170"),
        (-38, "21:05", IZAKAYA_TSUKI, "5950"),
        (-37, "10:20", SAKURA_RYOKAN, "42000"),
    ]:
        timeline.set_time(day_offset, local_time)
        pay_merchant(mia, merchant, amount)

    for day_offset in range(-10, -6):
        timeline.set_time(day_offset, "07:20")
        pay_user_cashback(user_id=mia.user.id)


def _seed_days_in_lyon(timeline: Timeline, mia: DevUser, jack: DevUser) -> None:
    timeline.set_time(-6, "08:30")
    load_money(mia, "1500")
    load_money(jack, "1200")
    timeline.set_time(-6, "08:34")
    buy_currency(mia, "900", "EUR")
    buy_currency(jack, "500", "EUR")
    dates = timeline.get_date(-5), timeline.get_date(8)
    create_trip(user=mia.user, details=TripDetails(["FR"], *dates, budget_aud=Decimal(2400)))

    timeline.set_time(-5, "20:45")
    dinner = pay_merchant(mia, BOUCHON_LUCIE, "96.00")
    split = split_payment(dinner, "Dinner in Lyon", [OTHER_USER_MOBILE, INVITED_MOBILE])
    timeline.set_time(-5, "21:10")
    pay_own_share(jack, split)

    timeline.set_time(-4, "16:25")
    pay_merchant(mia, CONTINENTAL_RAIL, "59.00")
    timeline.set_time(-3, "09:50")
    pay_merchant(mia, AUBERGE_DU_RHONE, "168.00")
    seed_group(trip=mia.user.trips.latest("start_date"), other_user=jack.user)


def _seed_days_in_paris(timeline: Timeline, mia: DevUser, jack: DevUser) -> None:
    timeline.set_time(-2, "09:20")
    pay_merchant(mia, CAFE_DES_ARTS, "11.40")
    timeline.set_time(-2, "11:35")
    clothes_payment = pay_merchant(mia, MAISON_COLETTE, "74.00")
    timeline.set_time(-2, "15:10")
    with suppress(PaymentDeclinedError):
        pay_merchant(mia, GALERIE_VOLTAIRE, "650.00")
    timeline.set_time(-2, "21:30")
    pay_merchant(mia, LE_PETIT_COMPTOIR, "22.70")

    timeline.set_time(-1, "10:05")
    clothes_payment.send_event(EventType.REFUND, Decimal("29.00"))
    timeline.set_time(-1, "13:15")
    send_to_dev_user(mia, jack, amount="13.00", currency="EUR", reference="Museum ticket")
    mark_all_notifications_read(user=mia.user)
    timeline.set_time(-1, "18:00")
    split_payment(pay_merchant(jack, BATEAUX_LUMIERE, "38.00"), "Seine cruise", [MAIN_USER_MOBILE])

    timeline.set_time(0, "08:40")
    load_money(mia, "500")
    timeline.set_time(0, "09:25")
    pay_merchant(mia, PARIS_METRO, "16.90")
    timeline.set_time(0, "15:00")
    CardPayment(mia.card, HOTEL_DU_CANAL).send_event(EventType.AUTHORIZATION, Decimal("150.00"))
    timeline.set_time(0, "20:12")
    pay_merchant(mia, CHEZ_MARGOT, "40.00")


@atomic
def seed_main_user() -> None:
    if User.objects.filter(email__in=[MAIN_USER_EMAIL, OTHER_USER_EMAIL]).exists():
        return
    last_day = _get_last_completed_day()
    with time_machine.travel(timezone.now() - timedelta(days=60)) as clock:
        mia = create_dev_user(email=MAIN_USER_EMAIL, mobile=MAIN_USER_MOBILE, dob=date(2004, 3, 14))
        jack = create_dev_user(
            email=OTHER_USER_EMAIL, mobile=OTHER_USER_MOBILE, legal_name="Jack O'Brien"
        )
        _seed_japan_trip(Timeline(clock, last_day, TOKYO), mia)
        _seed_days_in_lyon(Timeline(clock, last_day, PARIS), mia, jack)
        _seed_days_in_paris(Timeline(clock, last_day, PARIS), mia, jack)
