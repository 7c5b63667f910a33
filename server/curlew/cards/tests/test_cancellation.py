from datetime import timedelta
from functools import partial

import pytest

from curlew.cards.models import Card
from curlew.cards.services import VIRTUAL_REPLACEMENT_LIMIT, cancel_all_cards
from curlew.cards.tests.helpers import (
    cancel_card,
    count_notifications,
    list_cards,
    order_card,
    post_card_action,
    update_controls,
)
from curlew.cards.tests.issuer_outage import simulate_issuer_outage
from curlew.outbox.tasks import deliver_overdue_messages
from dev.fakes.card_issuer import CANCELLED_CARDS
from dev.models import PartnerRecord
from dev.testing.concurrency import run_concurrently
from dev.testing.rate_limits import consume_attempts


def get_issuer_cancellation_reasons():
    records = PartnerRecord.objects.filter(collection=CANCELLED_CARDS)
    return {record.key: record.fields["reason"] for record in records}


def test_virtual_card_is_replaced_by_an_active_card(api, virtual_card):
    [replacement] = cancel_card(api, virtual_card).json()

    assert replacement["id"] != str(virtual_card.id)
    assert (replacement["type"], replacement["state"]) == ("virtual", "active")


def test_replacement_of_a_frozen_card_is_active(api, virtual_card):
    post_card_action(api, virtual_card, "freeze")

    [replacement] = cancel_card(api, virtual_card).json()

    assert replacement["state"] == "active"


def test_replacement_keeps_the_controls(api, virtual_card):
    card = update_controls(api, virtual_card, isAtmEnabled=False, dailyLimitAUD="200").json()

    [replacement] = cancel_card(api, virtual_card).json()

    assert replacement["controls"] == card["controls"]


def test_replacement_is_announced_once(api, virtual_card):
    cancel_card(api, virtual_card)
    deliver_overdue_messages()

    assert count_notifications("Card ready") == 1


def test_retry_returns_the_same_replacement(api, virtual_card):
    first_response = cancel_card(api, virtual_card)

    assert cancel_card(api, virtual_card).json() == first_response.json()


@pytest.mark.django_db(transaction=True)
def test_concurrent_cancellations_create_one_replacement(api, virtual_card):
    run_concurrently([partial(cancel_card, api, virtual_card)] * 5)

    assert Card.objects.exclude(id=virtual_card.id).count() == 1


def test_cancelling_the_physical_card_keeps_the_virtual_card(api, virtual_card, physical_card):
    remaining_cards = cancel_card(api, physical_card).json()

    assert [card["id"] for card in remaining_cards] == [str(virtual_card.id)]


def test_internal_cancellation_reason_is_rejected(api, virtual_card):
    assert cancel_card(api, virtual_card, "account_closed").status_code == 400


def test_cancellation_takes_effect_during_an_issuer_outage(api, virtual_card):
    with simulate_issuer_outage():
        cancel_card(api, virtual_card)

    assert Card.objects.get(id=virtual_card.id).state == "cancelled"


def test_replacement_is_ordered_during_an_issuer_outage(api, virtual_card):
    with simulate_issuer_outage():
        [replacement] = cancel_card(api, virtual_card).json()

    assert (replacement["state"], replacement["last4"]) == ("ordered", None)


def test_replacement_becomes_active_after_an_issuer_outage(api, virtual_card, clock):
    with simulate_issuer_outage():
        cancel_card(api, virtual_card)
        deliver_overdue_messages()

    clock.shift(timedelta(minutes=1))
    deliver_overdue_messages()

    assert [card["state"] for card in list_cards(api)] == ["active"]


def test_issuer_receives_the_cancellation(api, virtual_card):
    cancel_card(api, virtual_card, "lost")
    deliver_overdue_messages()

    assert get_issuer_cancellation_reasons() == {virtual_card.issuer_ref: "lost"}


def test_issuer_receives_a_cancellation_made_before_it_created_the_card(api):
    card = Card.objects.get(id=order_card(api).json()["id"])
    cancel_card(api, card, "not_received")

    deliver_overdue_messages()

    card.refresh_from_db()
    assert get_issuer_cancellation_reasons() == {card.issuer_ref: "not_received"}


def test_cancel_all_cards_leaves_no_replacement(api, user, virtual_card, ordered_card):
    cancel_all_cards(user=user)
    deliver_overdue_messages()

    assert list_cards(api) == []


def test_replacement_above_the_daily_limit_keeps_the_card(api, user, virtual_card):
    consume_attempts(VIRTUAL_REPLACEMENT_LIMIT, user.id, remaining_count=1)
    [replacement] = cancel_card(api, virtual_card).json()

    response = cancel_card(api, Card.objects.get(id=replacement["id"]))

    assert (response.json()["code"], list_cards(api)) == ("throttled", [replacement])


def test_notification_opens_the_cancelled_card(api, user, virtual_card):
    cancel_card(api, virtual_card)

    notification = user.notifications.get(kind="card_cancelled")
    assert notification.subject_type == "cancelled_card"
    assert notification.subject_id == virtual_card.id


def test_cancelled_card_can_still_be_read(api, virtual_card):
    cancel_card(api, virtual_card)

    card = api.get(f"/api/v1/cards/{virtual_card.id}").json()

    assert (card["state"], card["last4"]) == ("cancelled", virtual_card.last4)
