from datetime import timedelta

import pytest

from curlew.cards.tests.helpers import (
    HOTEL_ADDRESS,
    cancel_card,
    create_physical_card,
    fetch_card,
    order_card,
)
from curlew.outbox.tasks import deliver_overdue_messages
from dev.testing.request_bodies import ADDRESS


def fetch_order_options(api):
    return api.get("/api/v1/cards/physical/options").json()


def test_card_can_go_to_a_hotel_overseas(api):
    assert order_card(api, HOTEL_ADDRESS).json()["deliveryAddress"] == HOTEL_ADDRESS


def test_issuer_receives_the_hotel_and_its_country(api, settings, partner_server):
    settings.PARTNER_BACKENDS = {"card_issuer": "curlew.gateways.card_issuer.HttpCardIssuer"}
    partner_server.queue_response({"cardRef": "card_1", "last4": "4821", "expiry": "01/31"})

    order_card(api, HOTEL_ADDRESS)
    deliver_overdue_messages()

    assert partner_server.requests[0].body["address"] == HOTEL_ADDRESS


def test_overseas_address_needs_no_postcode(api):
    address = {"country": "HK", "street": "22 Salisbury Road", "suburb": "Kowloon", "postcode": ""}

    assert order_card(api, address).status_code == 201


def test_address_in_australia_needs_its_state(api):
    response = order_card(api, ADDRESS | {"country": "AU", "state": ""})

    assert list(response.json()["fieldErrors"]) == ["address.state"]


@pytest.mark.parametrize("country", ["KP", "XX", "Japan"])
def test_unknown_or_undeliverable_country_is_rejected(api, country):
    response = order_card(api, HOTEL_ADDRESS | {"country": country})

    assert list(response.json()["fieldErrors"]) == ["address.country"]


@pytest.mark.parametrize(
    ("address", "expected_date"), [(ADDRESS, "2027-01-12"), (HOTEL_ADDRESS, "2027-01-15")]
)
def test_order_has_an_expected_date(api, address, expected_date):
    assert order_card(api, address).json()["expectedOn"] == expected_date


def test_expected_date_does_not_move_as_time_passes(api, ordered_card, clock):
    clock.shift(timedelta(days=20))

    assert fetch_card(api, ordered_card)["expectedOn"] == "2027-01-12"


def test_expected_date_is_never_at_a_weekend(api, clock):
    clock.move_to("2027-01-06T12:00+11:00")

    assert order_card(api, HOTEL_ADDRESS).json()["expectedOn"] == "2027-01-18"


def test_options_give_the_expected_dates_before_an_order(api):
    assert fetch_order_options(api) == {
        "domesticExpectedOn": "2027-01-12",
        "overseasExpectedOn": "2027-01-15",
        "nextOrderAt": None,
    }


def test_options_say_when_the_order_cap_ends(api, clock):
    for _ in range(3):
        cancel_card(api, create_physical_card(api))
        clock.shift(timedelta(days=1))

    assert fetch_order_options(api)["nextOrderAt"].startswith("2027-02-04")
