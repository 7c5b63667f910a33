"""3-D Secure, against the fake processor."""

from datetime import timedelta
from functools import partial
from unittest.mock import ANY

import pytest

from curlew.loads.models import Load, ProcessorEvent
from curlew.loads.outcomes import CHALLENGE_LIFETIME
from curlew.loads.services import POLLING_PERIOD
from curlew.loads.tasks import resolve_pending_loads
from curlew.loads.tests.helpers import (
    cancel_load,
    create_challenged_load,
    create_funding_card,
    create_load,
    get_load,
    get_remaining_amount,
    send_processor_event,
)
from curlew.users.models import User
from dev.fakes.funding_processor import SampleCard, decide_challenge
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import get_balance
from dev.testing.operators import fetch_listed_records


@pytest.fixture
def load(api):
    return create_challenged_load(api)


@pytest.fixture
def approved_load(load):
    """The bank has approved it, which the server does not know yet."""
    decide_challenge(load.charge_ref, is_approved=True)
    return load


def list_challenged_loads(api):
    return api.get("/api/v1/home?sections=challengedLoads").json()["challengedLoads"]


def get_key_outcome(api, load):
    return api.get(f"/api/v1/idempotency-keys/{load.idempotency_record.key}").json()


def test_challenge_is_accepted_with_the_page_and_the_return_url(api, settings):
    card = create_funding_card(api, SampleCard.CHALLENGED)

    response = create_load(api, card, supportsChallenge=True)

    assert (response.status_code, response.json()["challenge"]) == (
        202,
        {"url": ANY, "returnUrl": f"{settings.PUBLIC_URL}/loads/return"},
    )


def test_lost_response_is_recovered_by_its_key(api, load):
    assert get_key_outcome(api, load)["body"] == get_load(api, load)


def test_open_challenge_counts_toward_the_cap(api, load):
    assert get_remaining_amount(api) == "9900.00"


def test_home_lists_an_open_challenge(api, load):
    assert list_challenged_loads(api) == [{"id": str(load.id), "amount": "100.00"}]


def test_open_challenge_is_not_also_a_pending_load(api, load):
    assert api.get("/api/v1/loads/limits").json()["pendingCount"] == 0


@pytest.mark.parametrize("method", ["GET", "POST"])
def test_return_page_credits_nothing(client, user, approved_load, method):
    response = client.generic(method, f"/loads/return?chargeRef={approved_load.charge_ref}")

    assert (response.status_code, get_balance(user)) == (200, 0)


def test_return_before_the_bank_decides_leaves_the_challenge_open(api, load):
    assert get_load(api, load)["status"] == "action_required"


def test_approval_is_read_from_the_processor(api, approved_load):
    assert get_load(api, approved_load)["receipt"]["newBalance"] == "100.00"


def test_receipt_replaces_the_challenge_under_the_key(api, approved_load):
    get_load(api, approved_load)

    assert get_key_outcome(api, approved_load)["statusCode"] == 201


def test_failed_challenge_gives_its_reason(api, load):
    decide_challenge(load.charge_ref, is_approved=False)

    assert "couldn't confirm it was you" in get_load(api, load)["declineMessage"]


def test_cancellation_frees_the_cap(api, load):
    cancel_load(api, load)

    assert get_remaining_amount(api) == "10000.00"


def test_cancellation_withdraws_the_page(api, load):
    assert (cancel_load(api, load).json()["challenge"], list_challenged_loads(api)) == (None, [])


def test_cancellation_does_not_mark_the_card_as_declined(api, load):
    assert cancel_load(api, load).json()["fundingCard"]["isDeclined"] is False


def test_cancellation_after_approval_settles_the_load(api, approved_load):
    assert cancel_load(api, approved_load).json()["status"] == "settled"


def test_cancellation_leaves_a_load_with_an_unknown_outcome_pending(api, user):
    create_load(api, create_funding_card(api, SampleCard.TIMEOUT_AFTER_CHARGE))

    assert cancel_load(api, user.loads.get()).json()["status"] == "pending"


def test_poll_settles_an_approval_without_the_app(user, approved_load):
    resolve_pending_loads()

    assert (get_balance(user), user.notifications.get().title) == (100, "$100.00 added")


def test_poll_leaves_a_recent_challenge_open(api, load, clock):
    clock.shift(CHALLENGE_LIFETIME - timedelta(minutes=1))

    resolve_pending_loads()

    assert len(list_challenged_loads(api)) == 1


def test_expiry_frees_the_cap(api, load, clock):
    clock.shift(CHALLENGE_LIFETIME)

    resolve_pending_loads()

    assert get_remaining_amount(api) == "10000.00"


def test_expiry_sends_a_notification_that_opens_the_load(user, load, clock):
    clock.shift(CHALLENGE_LIFETIME)

    resolve_pending_loads()

    assert user.notifications.values_list("subject_type", "subject_id").get() == ("load", load.id)


def test_poll_credits_a_charge_that_succeeds_after_cancellation(api, user, load, clock):
    cancel_load(api, load)
    clock.shift(timedelta(days=2))
    decide_challenge(load.charge_ref, is_approved=True)

    resolve_pending_loads()

    assert get_balance(user) == 100


def test_polling_of_an_abandoned_load_ends(api, load, clock):
    cancel_load(api, load)
    clock.shift(POLLING_PERIOD)

    resolve_pending_loads()

    assert Load.objects.get().next_poll_at is None


def test_app_that_cannot_show_a_challenge_gets_a_decline(api):
    response = create_load(api, create_funding_card(api, SampleCard.CHALLENGED))

    assert (response.json()["code"], get_remaining_amount(api)) == ("card_declined", "10000.00")


@pytest.mark.parametrize(
    ("event_types", "expected_balance"),
    [
        (["charge_succeeded"], 100),
        (["charge_succeeded", "charge_succeeded"], 100),
        (["charge_succeeded", "charge_failed"], 100),
        (["charge_failed", "charge_succeeded"], 100),
        (["charge_failed", "charge_failed"], 0),
    ],
)
def test_webhooks_in_any_order_credit_a_charge_once(user, load, event_types, expected_balance):
    for event_type in event_types:
        send_processor_event(event_type, load.charge_ref)

    assert get_balance(user) == expected_balance


def test_failure_webhook_frees_the_cap(api, load):
    send_processor_event("charge_failed", load.charge_ref)

    assert get_remaining_amount(api) == "10000.00"


def test_late_charge_is_credited_to_a_closed_account(api, user, load):
    cancel_load(api, load)
    User.objects.filter(id=user.id).update(closed_at=load.created_at)

    send_processor_event("charge_succeeded", load.charge_ref)

    assert get_balance(user) == 100


def test_charge_of_another_amount_goes_to_an_operator(user, load):
    send_processor_event("charge_succeeded", load.charge_ref, "99")

    queued_events = fetch_listed_records(ProcessorEvent, requires_review__exact="1")
    assert (get_balance(user), len(queued_events)) == (0, 1)


@pytest.mark.django_db(transaction=True)
def test_concurrent_webhook_poll_return_and_cancellation_credit_once(api, user, approved_load):
    run_concurrently(
        [
            partial(send_processor_event, "charge_succeeded", approved_load.charge_ref),
            resolve_pending_loads,
            partial(get_load, api, approved_load),
            partial(cancel_load, api, approved_load),
        ]
        * 2
    )

    assert get_balance(user) == 100
