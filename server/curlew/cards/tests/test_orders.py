from datetime import timedelta
from functools import partial

import pytest

from curlew.cards.models import Card
from curlew.cards.tests.helpers import (
    cancel_card,
    count_notifications,
    create_physical_card,
    order_card,
)
from curlew.cards.tests.issuer_outage import simulate_issuer_outage
from curlew.outbox.tasks import deliver_overdue_messages
from dev.testing.concurrency import run_concurrently
from dev.testing.request_bodies import ADDRESS

OTHER_ADDRESS = ADDRESS | {"street": "9 Acacia Road"}


def test_order_creates_a_physical_card_for_the_address(api):
    card = order_card(api).json()

    assert (card["type"], card["state"], card["deliveryAddress"]) == (
        "physical",
        "ordered",
        ADDRESS,
    )


def test_order_notifies_the_user(api):
    order_card(api)

    assert count_notifications("Physical card ordered") == 1


def test_invalid_address_is_rejected_before_step_up(api):
    response = api.post("/api/v1/cards/physical", {"address": ADDRESS | {"postcode": "800"}})

    assert list(response.json()["fieldErrors"]) == ["address.postcode"]


def test_retry_returns_the_same_card_without_step_up(api, ordered_card):
    response = api.post("/api/v1/cards/physical", {"address": ADDRESS})

    assert response.json()["id"] == str(ordered_card.id)


def test_second_order_to_another_address_is_rejected(api, ordered_card):
    assert order_card(api, OTHER_ADDRESS).json()["code"] == "physical_card_exists"


def test_order_with_an_active_physical_card_is_rejected(api, physical_card):
    assert order_card(api).json()["code"] == "physical_card_exists"


def test_order_after_a_cancellation_creates_a_new_card(api, physical_card):
    cancel_card(api, physical_card)

    assert order_card(api).json()["id"] != str(physical_card.id)


@pytest.mark.parametrize(("elapsed_days", "expected_status"), [(29, 422), (30, 201)])
def test_fourth_order_waits_30_days(api, clock, elapsed_days, expected_status):
    for _ in range(3):
        cancel_card(api, create_physical_card(api))
    clock.shift(timedelta(days=elapsed_days))

    assert order_card(api).status_code == expected_status


def test_order_reaches_the_issuer_after_an_outage(api, clock):
    with simulate_issuer_outage():
        card_id = order_card(api).json()["id"]
        deliver_overdue_messages()

    clock.shift(timedelta(minutes=1))
    deliver_overdue_messages()

    assert Card.objects.get(id=card_id).issuer_ref != ""


@pytest.mark.django_db(transaction=True)
def test_concurrent_duplicate_orders_return_one_card(api):
    responses = run_concurrently([partial(order_card, api)] * 4)

    assert {response.json()["id"] for response in responses} == {str(Card.objects.get().id)}


@pytest.mark.django_db(transaction=True)
def test_one_of_two_concurrent_orders_to_different_addresses_succeeds(api):
    responses = run_concurrently(
        [partial(order_card, api, address) for address in (ADDRESS, OTHER_ADDRESS)]
    )

    assert sorted(response.status_code for response in responses) == [201, 409]
