import pytest

from curlew.cards.services import freeze_all_cards, issue_first_virtual_card
from curlew.cards.tests.helpers import (
    cancel_card,
    change_pin,
    fetch_card,
    list_cards,
    post_card_action,
)
from curlew.cards.tests.issuer_outage import simulate_issuer_outage


def list_card_states(api):
    return {card["type"]: card["state"] for card in list_cards(api)}


def test_first_virtual_card_is_issued_once(api, user, virtual_card):
    issue_first_virtual_card(user=user)

    assert [card["last4"] for card in list_cards(api)] == [virtual_card.last4]


def test_virtual_card_is_listed_first(api, physical_card, virtual_card):
    assert [card["type"] for card in list_cards(api)] == ["virtual", "physical"]


def test_list_omits_the_cards_of_other_users(other_api, virtual_card):
    assert list_cards(other_api) == []


def test_list_runs_two_queries(api, virtual_card, physical_card, django_assert_num_queries):
    with django_assert_num_queries(2):
        list_cards(api)


def test_freezing_the_virtual_card_leaves_the_physical_card(api, virtual_card, physical_card):
    post_card_action(api, virtual_card, "freeze")

    assert list_card_states(api) == {"virtual": "frozen", "physical": "active"}


def test_freezing_the_physical_card_leaves_the_virtual_card(api, virtual_card, physical_card):
    post_card_action(api, physical_card, "freeze")

    assert list_card_states(api) == {"virtual": "active", "physical": "frozen"}


def test_repeated_freeze_keeps_the_card_frozen(api, virtual_card):
    post_card_action(api, virtual_card, "freeze")

    assert post_card_action(api, virtual_card, "freeze").json()["state"] == "frozen"


def test_freeze_works_during_an_issuer_outage(api, virtual_card):
    with simulate_issuer_outage():
        response = post_card_action(api, virtual_card, "freeze")

    assert response.json()["state"] == "frozen"


def test_unfreeze_makes_the_card_active(api, virtual_card):
    post_card_action(api, virtual_card, "freeze")

    post_card_action(api, virtual_card, "unfreeze")

    assert fetch_card(api, virtual_card)["state"] == "active"


@pytest.mark.parametrize("action", ["freeze", "unfreeze", "reveal", "allow-dcc-once"])
def test_unactivated_card_is_rejected(api, ordered_card, action):
    assert post_card_action(api, ordered_card, action).json()["code"] == "card_not_activated"


@pytest.mark.parametrize("action", ["freeze", "unfreeze", "reveal", "allow-dcc-once"])
def test_cancelled_card_is_rejected(api, virtual_card, action):
    cancel_card(api, virtual_card)

    assert post_card_action(api, virtual_card, action).json()["code"] == "card_cancelled"


def test_freeze_all_cards_freezes_both_types(api, user, virtual_card, physical_card):
    freeze_all_cards(user=user)

    assert list_card_states(api) == {"virtual": "frozen", "physical": "frozen"}


def test_freeze_all_cards_skips_an_unactivated_card(api, user, ordered_card):
    freeze_all_cards(user=user)

    assert fetch_card(api, ordered_card)["state"] == "ordered"


def test_each_card_change_records_the_login_that_requested_it(
    api, user, virtual_card, physical_card
):
    change_pin(api, physical_card, "6048")
    cancel_card(api, virtual_card)

    # The order, the activation, the PIN change, the cancellation and the replacement.
    origin_login_ids = list(user.notifications.values_list("origin_login_id", flat=True))
    assert origin_login_ids == [api.device_login.id] * 5
