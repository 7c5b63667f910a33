from datetime import timedelta
from functools import partial

import pytest

from curlew.cards.services import freeze_card
from curlew.cards.tests.helpers import cancel_card, update_controls
from curlew.cards.tests.issuer_outage import simulate_issuer_outage
from curlew.notifications.versions import get_resource_versions
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.payment_approvals.tests.helpers import (
    approve_payment,
    build_challenge,
    fetch_approval,
    list_approvals,
    reject_payment,
    send_challenge,
)
from dev.card_events import CHALLENGES_PATH
from dev.fakes.card_issuer import CHALLENGE_DECISIONS
from dev.models import PartnerRecord
from dev.testing.concurrency import run_concurrently


def deliver_issuer_decisions():
    """Run the outbox, and return `is_approved` of each decision that the issuer received."""
    deliver_overdue_messages()
    records = PartnerRecord.objects.filter(collection=CHALLENGE_DECISIONS)
    return [record.fields["is_approved"] for record in records]


def test_challenge_is_listed_with_its_merchant_and_amounts(approval):
    assert approval["merchantName"] == "Continental Rail"
    assert (approval["localCurrency"], approval["localAmount"]) == ("EUR", "89.00")
    assert approval["billingAmountAUD"] == "146.85"


@pytest.mark.parametrize(
    ("currency", "amount"), [("KWD", "12.345"), ("JPY", "900"), ("USD", "0.00")]
)
def test_local_amount_has_the_decimals_of_its_currency(api, card, currency, amount):
    send_challenge(card, localCurrency=currency, localAmount=amount)

    assert list_approvals(api)[0]["localAmount"] == amount


@pytest.mark.parametrize(
    ("merchant", "expected_name"),
    [
        ({"name": "x" * 300}, "x" * 200),
        ({"name": " "}, "Unknown merchant"),
        (None, "Unknown merchant"),
    ],
    ids=["long", "blank", "null"],
)
def test_challenge_with_an_invalid_merchant_name_is_listed(api, card, merchant, expected_name):
    send_challenge(card, merchant=merchant)

    assert [approval["merchantName"] for approval in list_approvals(api)] == [expected_name]


def test_seconds_remaining_count_down_from_5_minutes(api, card, clock):
    clock.move_to(card.created_at, tick=False)
    send_challenge(card)
    clock.shift(100)

    assert list_approvals(api)[0]["secondsRemaining"] == 200


def test_notification_opens_the_approval(user, approval):
    notification = user.notifications.get(subject_type="payment_approval")

    assert str(notification.subject_id) == approval["id"]


def test_repeated_challenge_notifies_once(user, card, approval):
    send_challenge(card)

    assert user.notifications.count() == 1


def test_unsigned_challenge_is_rejected(anonymous_api, card):
    response = anonymous_api.post(CHALLENGES_PATH, build_challenge(card))

    assert response.json()["code"] == "invalid_signature"


def test_challenge_for_an_unknown_card_is_not_found(card):
    assert send_challenge(card, cardRef="card_unknown").status_code == 404


def test_challenge_for_a_frozen_card_is_listed_with_a_warning(api, card):
    freeze_card(card=card)

    send_challenge(card)

    assert list_approvals(api)[0]["declineReason"] == "card_frozen"


@pytest.mark.parametrize(
    ("controls", "expected_reason"),
    [
        ({"isOnlineEnabled": False}, "online_disabled"),
        ({"dailyLimitAUD": "146"}, "daily_limit_exceeded"),
        ({"dailyLimitAUD": "147"}, None),
        ({"isInStoreEnabled": False, "isDccBlocked": True}, None),
    ],
)
def test_decline_reason_follows_the_card_controls(api, card, approval, controls, expected_reason):
    update_controls(api, card, **controls)

    assert fetch_approval(api, approval).json()["declineReason"] == expected_reason


def test_challenge_for_a_cancelled_card_is_rejected_at_once(api, card):
    cancel_card(api, card)

    send_challenge(card)

    assert deliver_issuer_decisions() == [False]


def test_approval_after_the_card_is_cancelled_is_rejected(api, card, approval):
    cancel_card(api, card)

    assert approve_payment(api, approval).json()["code"] == "card_cancelled"


def test_card_cancellation_publishes_the_approvals(api, user, card, approval):
    deliver_overdue_messages()
    previous_version = get_resource_versions(user_id=user.id)["payment_approvals"]

    cancel_card(api, card)
    deliver_overdue_messages()

    assert get_resource_versions(user_id=user.id)["payment_approvals"] != previous_version


def test_approval_reaches_the_issuer(api, approval):
    approve_payment(api, approval)

    assert deliver_issuer_decisions() == [True]


def test_rejection_reaches_the_issuer(api, approval):
    reject_payment(api, approval)

    assert deliver_issuer_decisions() == [False]


def test_decision_is_retried_after_an_issuer_outage(api, approval, clock):
    with simulate_issuer_outage():
        approve_payment(api, approval)
        deliver_overdue_messages()
    clock.shift(timedelta(minutes=1))

    assert deliver_issuer_decisions() == [True]


def test_decision_is_not_sent_after_the_challenge_expires(api, approval, clock):
    approve_payment(api, approval)
    clock.shift(timedelta(minutes=5))

    assert deliver_issuer_decisions() == []


def test_retried_approval_succeeds_without_step_up(api, approval):
    approve_payment(api, approval)

    assert approve_payment(api, approval, step_up={}).json()["state"] == "approved"


def test_retried_rejection_succeeds(api, approval):
    reject_payment(api, approval)

    assert reject_payment(api, approval).json()["state"] == "rejected"


@pytest.mark.parametrize(
    ("decide_first", "decide_second"),
    [(approve_payment, reject_payment), (reject_payment, approve_payment)],
)
def test_decision_is_final(api, approval, decide_first, decide_second):
    decide_first(api, approval)

    assert decide_second(api, approval).json()["code"] == "approval_already_decided"


def test_decided_approval_is_not_listed(api, approval):
    reject_payment(api, approval)

    assert list_approvals(api) == []


def test_expired_approval_is_not_listed(api, approval, clock):
    clock.shift(timedelta(minutes=5))

    assert list_approvals(api) == []


def test_expired_approval_can_still_be_opened(api, approval, clock):
    clock.shift(timedelta(minutes=5))

    assert fetch_approval(api, approval).json()["state"] == "expired"


@pytest.mark.parametrize("decide_payment", [approve_payment, reject_payment])
def test_decision_after_5_minutes_is_rejected(api, approval, clock, decide_payment):
    clock.shift(timedelta(minutes=5))

    assert decide_payment(api, approval).json()["code"] == "approval_expired"


@pytest.mark.django_db(transaction=True)
def test_concurrent_approval_and_rejection_have_one_outcome(api, approval):
    approve_response, reject_response = run_concurrently(
        [partial(approve_payment, api, approval), partial(reject_payment, api, approval)]
    )

    assert {approve_response.status_code, reject_response.status_code} == {200, 409}
    assert deliver_issuer_decisions() == [approve_response.status_code == 200]


def test_list_omits_the_approvals_of_other_users(other_api, approval):
    assert list_approvals(other_api) == []


def test_list_runs_two_queries(api, card, django_assert_num_queries):
    for index in range(3):
        send_challenge(card, challengeRef=f"3ds_{index}")

    with django_assert_num_queries(2):
        list_approvals(api)
