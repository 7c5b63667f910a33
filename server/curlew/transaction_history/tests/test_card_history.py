"""A card's list also has the payments of cancelled cards."""

from curlew.cards.tests.helpers import cancel_card
from dev.testing.purchases import PurchaseSimulator, create_card


def pay_and_cancel(api, card):
    PurchaseSimulator(card).settle_amount("5")
    return cancel_card(api, card).json()


def list_card_amounts(api, card_id):
    rows = api.get("/api/v1/transactions", {"cardId": card_id}).json()["results"]
    return [row["amount"] for row in rows]


def test_replacement_lists_the_payments_of_the_card_it_replaced(api, card):
    [replacement] = pay_and_cancel(api, card)

    assert list_card_amounts(api, replacement["id"]) == ["-5.00"]


def test_remaining_card_lists_the_payments_of_an_unreplaced_card(api, user, card):
    pay_and_cancel(api, create_card(user, type="physical"))

    assert list_card_amounts(api, card.id) == ["-5.00"]


def test_payments_of_a_replaced_card_are_not_listed_under_the_other_type(api, user, card):
    pay_and_cancel(api, create_card(user, type="physical"))
    create_card(user, type="physical", state="ordered")

    assert list_card_amounts(api, card.id) == []
