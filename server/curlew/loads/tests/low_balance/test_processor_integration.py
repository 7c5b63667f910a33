"""Top-ups through the HTTP adapter and the signed webhook, against a mock processor."""

from datetime import timedelta
from functools import partial

import pytest

from curlew.back_office.user_services import suspend_account
from curlew.loads.low_balance.processing import charge_top_up
from curlew.loads.models import LowBalanceRule
from curlew.loads.services import STOPPED_TOP_UP_RETRY_PERIOD
from curlew.loads.tasks import FIRST_RETRY_DELAY, process_low_balances, resolve_pending_loads
from curlew.loads.tests.helpers import APPROVED, CHALLENGED, DECLINED, send_processor_event
from curlew.loads.tests.low_balance.helpers import (
    RULE_PATH,
    authorize_purchase,
    get_rule,
    list_notification_bodies,
    put_top_up,
    run_workers,
    spend_and_run_workers,
)
from curlew.outbox.models import OutboxMessage
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import get_balance


@pytest.fixture(autouse=True)
def _use_http_processor(auto_top_up, use_http_adapter):
    use_http_adapter("funding_processor", "HttpFundingProcessor")


@pytest.fixture
def retry_charge(partner_server, clock):
    def run_retry():
        partner_server.queue_response(APPROVED)
        clock.shift(FIRST_RETRY_DELAY + timedelta(seconds=1))
        resolve_pending_loads()

    return run_retry


def list_idempotency_keys(partner_server):
    return [request.headers["Idempotency-Key"] for request in partner_server.requests]


def test_authorization_calls_no_partner(card, partner_server):
    authorize_purchase(card, "60")

    assert partner_server.requests == []


def test_charge_is_merchant_initiated_with_the_stored_consent(user, card, partner_server):
    spend_and_run_workers(card, "60")

    body, consent = partner_server.requests[0].body, user.top_up_consents.get()
    assert (body["amount"], body["initiator"]) == ("200.00", "merchant")
    assert body["consent"] == {"id": str(consent.id), "acceptedAt": consent.created_at.isoformat()}


@pytest.mark.parametrize(
    ("response", "expected_balance", "expected_pause_reason"),
    [(APPROVED, 240, ""), (DECLINED, 40, "declined"), (CHALLENGED, 40, "challenged")],
)
def test_response_credits_or_pauses(
    user, card, partner_server, response, expected_balance, expected_pause_reason
):
    partner_server.queue_response(response)

    spend_and_run_workers(card, "60")

    assert get_balance(user) == expected_balance
    assert LowBalanceRule.objects.get().pause_reason == expected_pause_reason


@pytest.mark.parametrize(
    ("response", "expected_text"),
    [(DECLINED, "there isn't enough"), (CHALLENGED, "load money yourself")],
)
def test_one_notification_gives_the_reason_and_the_pause(
    user, card, partner_server, response, expected_text
):
    partner_server.queue_response(response)

    spend_and_run_workers(card, "60")

    [body] = list_notification_bodies(user, "top-up")
    assert expected_text in body
    assert body.endswith("paused until you resume it.")


def test_declined_card_is_not_charged_again(card, partner_server):
    partner_server.queue_response(DECLINED)
    spend_and_run_workers(card, "60")

    spend_and_run_workers(card, "10")

    assert len(partner_server.requests) == 1


def test_challenged_charge_that_succeeds_late_is_credited(user, card, partner_server):
    partner_server.queue_response(CHALLENGED)
    spend_and_run_workers(card, "60")

    send_processor_event("charge_succeeded", "ch_1", "200")

    assert get_balance(user) == 240


def test_failed_request_is_repeated_with_its_key(user, card, partner_server, retry_charge):
    spend_and_run_workers(card, "60")

    retry_charge()

    first_key, second_key = list_idempotency_keys(partner_server)
    assert (first_key, get_balance(user)) == (second_key, 240)


def test_timed_out_request_is_credited_once(user, card, queue_late_response, retry_charge):
    queue_late_response(APPROVED)
    spend_and_run_workers(card, "60")
    assert get_balance(user) == 40

    retry_charge()

    assert get_balance(user) == 240


def test_unknown_outcome_starts_no_second_top_up(api, user, card):
    spend_and_run_workers(card, "60")

    spend_and_run_workers(card, "10")

    assert (user.loads.count(), get_rule(api)["topUp"]["isPending"]) == (1, True)


def test_top_up_in_flight_is_credited_after_turning_off(api, user, card, retry_charge):
    spend_and_run_workers(card, "60")
    api.delete(RULE_PATH)

    retry_charge()

    assert get_balance(user) == 240


def test_retry_after_a_long_outage_does_not_charge_a_paused_top_up(
    user, card, partner_server, retry_charge, clock
):
    spend_and_run_workers(card, "60")
    suspend_account(user=user)
    clock.shift(STOPPED_TOP_UP_RETRY_PERIOD)

    retry_charge()

    assert (len(partner_server.requests), user.loads.get().state) == (1, "pending")


def test_retry_after_a_long_outage_charges_an_active_top_up(user, card, retry_charge, clock):
    spend_and_run_workers(card, "60")
    clock.shift(STOPPED_TOP_UP_RETRY_PERIOD)

    retry_charge()

    assert get_balance(user) == 240


def test_queued_top_up_is_not_charged_after_turning_off(api, user, card, partner_server):
    authorize_purchase(card, "60")
    process_low_balances()
    api.delete(RULE_PATH)

    run_workers()

    assert (partner_server.requests, user.loads.get().state) == ([], "declined")


def test_retry_does_not_charge_a_queued_top_up_after_a_pause(
    user, card, partner_server, retry_charge
):
    authorize_purchase(card, "60")
    process_low_balances()
    suspend_account(user=user)

    retry_charge()

    assert partner_server.requests == []


def test_top_up_survives_the_loss_of_its_outbox_message(user, card, retry_charge):
    authorize_purchase(card, "60")
    process_low_balances()
    OutboxMessage.objects.all().delete()

    retry_charge()

    assert get_balance(user) == 240


def test_repeated_message_and_webhook_credit_once(user, card, partner_server):
    partner_server.queue_response(APPROVED)
    spend_and_run_workers(card, "60")

    charge_top_up(load_id=str(user.loads.get().id))
    send_processor_event("charge_succeeded", "ch_1", "200")

    assert (len(partner_server.requests), get_balance(user)) == (1, 240)


@pytest.mark.django_db(transaction=True)
def test_concurrent_purchases_and_workers_charge_once(user, card, partner_server):
    partner_server.queue_response(APPROVED)
    authorize_purchase(card, "51")

    run_concurrently([partial(spend_and_run_workers, card, "5")] * 6 + [run_workers] * 3)
    run_workers()

    assert (len(partner_server.requests), get_balance(user)) == (1, 219)


@pytest.mark.django_db(transaction=True)
def test_first_request_that_races_its_retry_credits_once(user, card, partner_server, clock):
    authorize_purchase(card, "60")
    process_low_balances()
    clock.shift(FIRST_RETRY_DELAY + timedelta(seconds=1))
    for _ in range(2):
        partner_server.queue_response(APPROVED, delay_seconds=0.2)

    run_concurrently([run_workers, resolve_pending_loads])

    assert (len(set(list_idempotency_keys(partner_server))), get_balance(user)) == (1, 240)


@pytest.mark.django_db(transaction=True)
def test_change_of_terms_that_races_the_worker_starts_one_top_up(api, user, card, funding_card):
    authorize_purchase(card, "60")

    run_concurrently([process_low_balances, partial(put_top_up, api, funding_card, amount="100")])
    process_low_balances()

    assert user.loads.count() == 1
