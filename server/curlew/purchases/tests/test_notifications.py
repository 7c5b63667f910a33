from curlew.purchases.models import DeclineReason
from curlew.purchases.notifications import DECLINE_MESSAGES


def list_messages(user):
    return list(user.notifications.order_by("created_at").values_list("title", "body"))


def test_authorized_and_captured_purchase_notifies_once(paris_purchase, user):
    paris_purchase.settle_amount("40")

    assert list_messages(user) == [("EUR 40.00 at Chez Margot", "Paid from your AUD wallet.")]


def test_capture_with_no_authorization_notifies(paris_purchase, user):
    paris_purchase.send_event("capture", "40")

    assert list_messages(user) == [("EUR 40.00 at Chez Margot", "Paid from your AUD wallet.")]


def test_capture_that_overdraws_says_what_to_load(purchase, user):
    purchase.send_event("capture", "220")

    assert user.notifications.get().body.endswith("below zero. Load AUD 20.00 to fix it.")


def test_decline_says_what_to_load(paris_purchase, user):
    paris_purchase.send_event("authorization", "130")

    assert user.notifications.get().body == "You don't have enough. Load AUD 14.50 and try again."


def test_every_decline_reason_has_a_message():
    assert set(DECLINE_MESSAGES) == set(DeclineReason)


def test_released_hold_notifies(purchase, user):
    purchase.send_event("authorization", "50")

    purchase.send_event("reversal", "20")

    assert list_messages(user)[-1][1] == "AUD 20.00 is back in your AUD wallet."


def test_refund_names_the_credited_wallet(paris_purchase, user):
    paris_purchase.send_event("refund", "40")

    assert user.notifications.get().body == "We've added EUR 40.00 to your EUR wallet."
