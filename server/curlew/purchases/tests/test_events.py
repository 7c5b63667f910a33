import pytest

from curlew.purchases.tests.helpers import APPROVAL, build_decline, get_balance_and_hold
from dev.card_events import CARD_EVENTS_PATH, deliver_issuer_webhook
from dev.testing.factories import fund_wallet
from dev.testing.records import update_record


def test_authorization_holds_the_amount(purchase, user):
    assert purchase.send_event("authorization", "50") == APPROVAL
    assert get_balance_and_hold(user) == (150, 50)
    assert purchase.get_record().transaction.state == "pending"


def test_card_check_is_approved_with_no_hold_and_no_transaction(purchase, user):
    assert purchase.send_event("authorization", "0") == APPROVAL
    assert get_balance_and_hold(user) == (200, 0)
    assert not user.transactions.filter(kind="card_purchase").exists()


def test_card_check_on_a_frozen_card_is_declined(purchase, card):
    update_record(card, state="frozen")

    assert purchase.send_event("authorization", "0") == build_decline("card_frozen")


def test_increment_raises_the_hold(purchase, user):
    purchase.send_event("authorization", "50")

    purchase.send_event("increment", "30")

    assert get_balance_and_hold(user) == (120, 80)


def test_declined_increment_keeps_the_hold(purchase, user):
    purchase.send_event("authorization", "50")

    assert purchase.send_event("increment", "150.01") == build_decline("insufficient_funds")
    assert get_balance_and_hold(user) == (150, 50)


def test_declined_increment_is_not_part_of_later_totals(purchase, user):
    purchase.send_event("authorization", "50")
    purchase.send_event("increment", "500")

    purchase.send_event("increment", "10")

    assert get_balance_and_hold(user) == (140, 60)


def test_partial_reversal_lowers_the_hold(purchase, user):
    purchase.send_event("authorization", "50")

    purchase.send_event("reversal", "20")

    assert get_balance_and_hold(user) == (170, 30)


def test_reversal_above_the_hold_releases_only_the_hold(purchase, user):
    purchase.send_event("authorization", "50")

    purchase.send_event("reversal", "70")

    assert get_balance_and_hold(user) == (200, 0)


def test_reversed_purchase_still_shows_its_amount(purchase):
    purchase.send_event("authorization", "50")

    purchase.send_event("reversal", "50")

    transaction = purchase.get_record().transaction
    assert (transaction.state, transaction.amount) == ("reversed", -50)


def test_two_expiries_release_the_hold_once(purchase, user):
    purchase.send_event("authorization", "50")

    purchase.send_event("expiry", "50")
    purchase.send_event("expiry", "50")

    assert get_balance_and_hold(user) == (200, 0)


def test_final_capture_releases_the_rest_of_the_hold(purchase, user):
    purchase.send_event("authorization", "50")

    purchase.send_event("capture", "45")

    assert get_balance_and_hold(user) == (155, 0)
    assert purchase.get_record().transaction.state == "settled"


def test_partial_capture_keeps_the_rest_held(purchase, user):
    purchase.send_event("authorization", "100")

    purchase.send_event("capture", "60", is_final=False)

    assert get_balance_and_hold(user) == (100, 40)


def test_final_capture_after_a_partial_one_ends_the_hold(purchase, user):
    purchase.send_event("authorization", "100")
    purchase.send_event("capture", "60", is_final=False)

    purchase.send_event("capture", "40")

    assert get_balance_and_hold(user) == (100, 0)


def test_final_capture_of_zero_releases_the_hold(purchase, user):
    purchase.send_event("authorization", "50")

    purchase.send_event("capture", "0")

    assert get_balance_and_hold(user) == (200, 0)


def test_capture_with_a_tip_overdraws_aud(purchase, user):
    purchase.send_event("authorization", "190")

    purchase.send_event("capture", "220")

    assert get_balance_and_hold(user) == (-20, 0)


def test_capture_after_expiry_is_posted(purchase, user):
    purchase.send_event("authorization", "50")
    purchase.send_event("expiry", "50")

    purchase.send_event("capture", "50")

    assert get_balance_and_hold(user) == (150, 0)
    assert purchase.get_record().transaction.state == "settled"


@pytest.mark.parametrize("card_state", ["active", "frozen", "cancelled"])
def test_capture_with_no_authorization_is_posted(purchase, card, user, card_state):
    update_record(card, state=card_state)

    assert purchase.send_event("capture", "50") == APPROVAL
    assert get_balance_and_hold(user) == (150, 0)


@pytest.mark.parametrize("is_final", [True, False])
def test_capture_before_its_authorization_debits_once(purchase, user, is_final):
    purchase.send_event("capture", "200", is_final=is_final)

    assert purchase.send_event("authorization", "200") == APPROVAL
    assert get_balance_and_hold(user) == (0, 0)


def test_reversal_before_its_authorization_applies_later(purchase, user):
    purchase.send_event("reversal", "20")

    purchase.send_event("authorization", "50")

    assert get_balance_and_hold(user) == (170, 30)


def test_expiry_before_its_authorization_applies_later(purchase, user):
    purchase.send_event("expiry", "50")

    purchase.send_event("authorization", "50")

    assert get_balance_and_hold(user) == (200, 0)


def test_increment_after_expiry_still_needs_funds(purchase):
    purchase.send_event("authorization", "50")
    purchase.send_event("expiry", "50")

    assert purchase.send_event("increment", "500") == build_decline("insufficient_funds")


def test_authorization_sent_again_under_a_new_id_is_held_once(purchase, user):
    purchase.send_event("authorization", "150")

    assert purchase.send_event("authorization", "150") == APPROVAL
    assert get_balance_and_hold(user) == (50, 150)


def test_declined_authorization_can_be_retried_under_its_reference(purchase, user):
    purchase.send_event("authorization", "250")
    fund_wallet(user, "50")

    assert purchase.send_event("authorization", "250") == APPROVAL


def test_repeated_event_has_no_second_effect(purchase, user):
    event = purchase.build_event("capture", "50")

    deliver_issuer_webhook(CARD_EVENTS_PATH, event)
    deliver_issuer_webhook(CARD_EVENTS_PATH, event)

    assert get_balance_and_hold(user) == (150, 0)


def test_repeated_event_gets_the_first_response(purchase, user):
    event = purchase.build_event("authorization", "250")
    deliver_issuer_webhook(CARD_EVENTS_PATH, event)
    fund_wallet(user, "100")

    response = deliver_issuer_webhook(CARD_EVENTS_PATH, event)

    assert response.data == build_decline("insufficient_funds")
