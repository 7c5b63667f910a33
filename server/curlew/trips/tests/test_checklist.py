import pytest
from django.utils import timezone

from curlew.account_security.models import EmergencyCode
from curlew.cards.models import Card, CardState
from curlew.cards.tests.helpers import HOTEL_ADDRESS, create_physical_card, order_card
from curlew.cards.tests.token_helpers import create_token
from curlew.loads.tests.helpers import create_funding_card
from curlew.loads.tests.low_balance.helpers import put_alert, put_top_up
from curlew.trips.tests.helpers import create_trip
from dev.testing.factories import fund_wallet


def fetch_checklist(api, **trip_fields):
    trip = create_trip(api, **{"startDate": "2027-02-01", "endDate": "2027-02-14"} | trip_fields)
    return api.get(f"/api/v1/trips/{trip['id']}/checklist").json()


def fetch_card_readiness(api, **trip_fields):
    return fetch_checklist(api, **trip_fields)["physicalCard"]["readiness"]


def test_new_user_has_nothing_ready(api):
    assert fetch_checklist(api) == {
        "hasEmergencyCode": False,
        "physicalCard": {"readiness": "not_ordered", "cardId": None, "expectedOn": "2027-01-15"},
        "hasPhoneWallet": False,
        "wallets": [{"currency": "JPY", "balance": "0"}],
        "currenciesWithoutWallet": [],
        "autoTopUp": None,
    }


def test_emergency_code_counts(api, user):
    EmergencyCode.objects.create(user=user, code_hash="hash")

    assert fetch_checklist(api)["hasEmergencyCode"]


def test_used_emergency_code_does_not_count(api, user):
    EmergencyCode.objects.create(user=user, code_hash="hash", used_at=timezone.now())

    assert not fetch_checklist(api)["hasEmergencyCode"]


def test_auto_top_up_is_listed_with_its_terms(api):
    put_top_up(api, create_funding_card(api))

    expected = {"threshold": "50.00", "amount": "200.00", "isPaused": False}
    assert fetch_checklist(api)["autoTopUp"] == expected


def test_low_balance_alert_is_no_auto_top_up(api):
    put_alert(api)

    assert fetch_checklist(api)["autoTopUp"] is None


def test_card_in_a_phone_wallet_counts(api, card):
    create_token(card)

    assert fetch_checklist(api)["hasPhoneWallet"]


def test_order_that_would_arrive_on_the_first_day_should_go_abroad(api):
    assert fetch_card_readiness(api, startDate="2027-01-15") == "order_abroad"


def test_order_that_would_miss_the_whole_trip_is_too_late(api):
    readiness = fetch_card_readiness(api, startDate="2027-01-10", endDate="2027-01-17")

    assert readiness == "too_late_to_order"


@pytest.mark.parametrize(
    ("start_date", "expected_readiness"), [("2027-01-15", "late"), ("2027-01-16", "on_time")]
)
def test_card_sent_home_must_arrive_before_the_first_day(api, start_date, expected_readiness):
    order_card(api)

    assert fetch_card_readiness(api, startDate=start_date) == expected_readiness


@pytest.mark.parametrize(
    ("end_date", "expected_readiness"), [("2027-01-17", "late"), ("2027-01-18", "on_time")]
)
def test_card_sent_abroad_must_arrive_by_the_last_day(api, end_date, expected_readiness):
    order_card(api, HOTEL_ADDRESS)

    assert fetch_card_readiness(api, startDate="2027-01-10", endDate=end_date) == expected_readiness


def test_card_past_its_expected_date_is_overdue(api, clock):
    order_card(api)
    clock.move_to("2027-01-16T12:00+11:00")

    assert fetch_card_readiness(api) == "overdue"


@pytest.mark.parametrize(
    ("state", "expected_readiness"),
    [
        (CardState.INACTIVE, "delivered"),
        (CardState.ACTIVE, "active"),
        (CardState.FROZEN, "frozen"),
        (CardState.CANCELLED, "not_ordered"),
    ],
)
def test_readiness_follows_the_state_of_the_card(api, state, expected_readiness):
    Card.objects.filter(id=create_physical_card(api).id).update(state=state)

    assert fetch_card_readiness(api) == expected_readiness


def test_each_wallet_is_listed_once_in_the_order_of_travel(api, user):
    fund_wallet(user, "310", "EUR")

    assert fetch_checklist(api, countries=["GB", "FR", "IT"])["wallets"] == [
        {"currency": "GBP", "balance": "0.00"},
        {"currency": "EUR", "balance": "310.00"},
    ]


@pytest.mark.parametrize(("country", "expected_currencies"), [("LA", ["LAK"]), ("AQ", [])])
def test_aud_pays_at_a_destination_with_no_wallet(api, country, expected_currencies):
    checklist = fetch_checklist(api, countries=[country])

    assert [wallet["currency"] for wallet in checklist["wallets"]] == ["AUD"]
    assert checklist["currenciesWithoutWallet"] == expected_currencies
