from datetime import timedelta

import pytest

from curlew.cashback.tasks import pay_due_cashback
from dev.testing.factories import fund_wallet


def list_messages(user):
    return list(user.notifications.order_by("created_at").values_list("title", "body"))


def test_authorized_and_captured_purchase_notifies_once(paris_purchase, user):
    paris_purchase.settle_amount("40")

    assert list_messages(user) == [
        ("€40.00 at Chez Margot", "$66.00 is on hold in your AUD wallet.")
    ]


def test_capture_with_no_authorization_notifies(paris_purchase, user):
    paris_purchase.send_event("capture", "40")

    assert list_messages(user) == [("€40.00 at Chez Margot", "Paid $66.00 from your AUD wallet.")]


def test_capture_that_overdraws_says_what_to_load(purchase, user):
    purchase.send_event("capture", "220")

    assert user.notifications.get().body.endswith("below zero. Load $20.00 to fix it.")


def test_decline_says_what_to_load(paris_purchase, user):
    paris_purchase.send_event("authorization", "130")

    assert user.notifications.get().body == "You don't have enough. Load $14.50 and try again."


def test_released_hold_notifies(purchase, user):
    purchase.send_event("authorization", "50")

    purchase.send_event("reversal", "20")

    assert list_messages(user)[-1][1] == "$20.00 is back in your AUD wallet."


def test_refund_names_the_credited_wallet(paris_purchase, user):
    paris_purchase.send_event("refund", "40")

    assert user.notifications.get().body == "We've added €40.00 to your EUR wallet."


def test_raised_hold_names_both_wallets(paris_purchase, user):
    fund_wallet(user, "320", "EUR")
    paris_purchase.send_event("authorization", "300")

    paris_purchase.send_event("increment", "50")

    assert list_messages(user)[-1] == (
        "Hold raised: Chez Margot",
        "€300.00 is on hold in your EUR wallet and $82.50 is on hold in your AUD wallet.",
    )


@pytest.mark.parametrize(
    ("amount", "rate", "expected_aud"),
    [("30.00", "1.65", "49.50"), ("44.00", "1.65", "72.60"), ("40.00", "1.70", "68.00")],
)
def test_final_charge_that_differs_from_the_hold_notifies(
    paris_purchase, user, amount, rate, expected_aud
):
    paris_purchase.send_event("authorization", "40")

    paris_purchase.send_event("capture", amount, rate=rate)

    assert list_messages(user)[-1] == (
        f"Final charge: €{amount} at Chez Margot",
        f"Paid ${expected_aud} from your AUD wallet. The hold was $66.00 in your AUD wallet.",
    )


@pytest.mark.parametrize(
    ("events", "expected_title"),
    [
        ([("capture_reversal", "40")], "Charge reversed"),
        ([("refund_authorization", "40")], "Refund on its way"),
        ([("refund_authorization", "40"), ("refund_authorization", "0")], "Refund cancelled"),
        ([("refund", "40"), ("refund_reversal", "40")], "Refund reversed"),
        ([("refund", "90")], "Checking a refund"),
    ],
)
def test_event_after_the_capture_notifies(purchase, user, events, expected_title):
    purchase.settle_amount("80")

    for event_type, amount in events:
        purchase.send_event(event_type, amount)

    assert list_messages(user)[-1][0] == f"{expected_title}: Brunswick Books"


def test_cashback_debit_notifies(paris_purchase, user, clock):
    paris_purchase.settle_amount("40")
    clock.shift(timedelta(days=31))
    pay_due_cashback()

    paris_purchase.send_event("refund", "40")

    assert "$1.32 of cash back" in dict(list_messages(user))["Cash back reversed"]


def test_partial_approval_says_that_only_a_part_was_covered(purchase, user):
    purchase.send_event("purchase", "250", allows_partial_approval=True)

    assert "only part of what they asked for" in user.notifications.get().body


def test_final_charge_does_not_repeat_the_partial_approval(purchase, user):
    purchase.send_event("authorization", "250", allows_partial_approval=True)

    purchase.send_event("capture", "40")

    assert "only part" not in list_messages(user)[-1][1]
