from unittest.mock import patch

import pytest
from django.utils import timezone

from config.settings.schedule import PERIODIC_TASKS
from curlew.gateways.funding_processor import Decline
from curlew.gateways.http_client import TIMEOUT_SECONDS, PartnerUnavailableError
from curlew.loads.models import OPERATOR_DECISION_DELAY, RETRY_PERIOD, Load
from curlew.loads.tasks import FIRST_RETRY_DELAY, resolve_pending_loads
from curlew.loads.tests.helpers import (
    count_charges,
    create_funding_card,
    create_load,
    get_remaining_amount,
)
from curlew.outbox.models import OutboxMessage
from dev.fakes.funding_processor import FakeFundingProcessor, SampleCard
from dev.testing.api import create_api_client
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import get_balance
from dev.testing.operators import (
    approve_pending_request,
    fetch_listed_records,
    fetch_record_page,
    run_operator_action,
)


@pytest.fixture
def card(api):
    return create_funding_card(api, SampleCard.TIMEOUT_AFTER_CHARGE)


@pytest.fixture
def pending_load(api, user, card, clock):
    """A load of 100 with the key "key-1", charged by the processor and due for a retry."""
    create_load(api, card, "100", "key-1")
    clock.shift(FIRST_RETRY_DELAY)
    return user.loads.get()


def get_pending_totals(api):
    limits = api.get("/api/v1/loads/limits").json()
    return limits["pendingCount"], limits["pendingAmount"]


def test_processor_timeout_is_reported_as_in_progress(api, card):
    assert create_load(api, card).json()["code"] == "action_in_progress"


def test_pending_load_credits_nothing(user, pending_load):
    assert get_balance(user) == 0


def test_pending_load_counts_toward_the_cap(api, pending_load):
    assert get_remaining_amount(api) == "9900.00"


def test_limits_total_the_pending_loads_of_every_device(user, card, pending_load):
    second_device_api = create_api_client(user)

    create_load(second_device_api, card, "50.25")

    assert get_pending_totals(second_device_api) == (2, "150.25")


def test_limits_include_a_load_that_is_pending_since_yesterday(api, pending_load, clock):
    clock.shift(OPERATOR_DECISION_DELAY)

    assert get_pending_totals(api) == (1, "100.00")


def test_limits_exclude_the_pending_load_of_another_user(other_api, pending_load):
    assert get_pending_totals(other_api) == (0, "0.00")


@pytest.mark.parametrize(
    "number", [SampleCard.APPROVED, SampleCard.DECLINED, SampleCard.TIMEOUT_AFTER_CHARGE]
)
def test_every_result_of_a_charge_makes_devices_refetch_once(api, number):
    card = create_funding_card(api, number)
    OutboxMessage.objects.all().delete()

    create_load(api, card)

    assert OutboxMessage.objects.get().task_name == "deliver_account_change"


def test_retry_credits_the_wallet_without_a_second_charge(user, pending_load):
    resolve_pending_loads()

    assert (count_charges(), get_balance(user)) == (1, 100)


def test_retry_stores_the_receipt_under_the_key(api, card, pending_load):
    resolve_pending_loads()

    assert create_load(api, card, "100", "key-1").json()["newBalance"] == "100.00"


def test_late_settlement_notifies_the_user(user, pending_load):
    resolve_pending_loads()

    assert user.notifications.get().title == "$100.00 added"


def test_late_decline_notifies_the_user(user, pending_load, monkeypatch):
    monkeypatch.setattr(FakeFundingProcessor, "charge_card", lambda *_, **__: Decline("unknown"))

    resolve_pending_loads()

    assert user.notifications.get().title == "Your $100.00 load didn't go through"


def test_load_settles_after_its_card_is_removed(api, user, card, pending_load):
    api.delete(f"/api/v1/funding-cards/{card['id']}")

    resolve_pending_loads()

    assert get_balance(user) == 100


def test_retries_end_before_the_processor_expires_the_key(user, pending_load, clock):
    clock.shift(RETRY_PERIOD)

    resolve_pending_loads()

    assert user.loads.get().state == "pending"


def test_load_that_fails_to_settle_does_not_block_the_others(api, card, clock):
    create_load(api, card)
    create_load(api, card)
    clock.shift(FIRST_RETRY_DELAY)

    with patch("curlew.loads.outcomes.notify_about_load", side_effect=[RuntimeError, None]):
        resolve_pending_loads()

    assert sorted(Load.objects.values_list("state", flat=True)) == ["pending", "settled"]


def test_run_ends_within_its_interval_while_the_processor_times_out(api, card, clock, monkeypatch):
    def time_out_charge(*args, **kwargs):
        clock.shift(TIMEOUT_SECONDS)
        raise PartnerUnavailableError

    for _ in range(5):
        create_load(api, card)
    clock.shift(FIRST_RETRY_DELAY)
    monkeypatch.setattr(FakeFundingProcessor, "charge_card", time_out_charge)
    start_time = timezone.now()

    resolve_pending_loads()

    assert timezone.now() - start_time < PERIODIC_TASKS[resolve_pending_loads.name]


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_credit_once(user, pending_load):
    run_concurrently([resolve_pending_loads] * 5)

    assert (get_balance(user), user.notifications.count()) == (100, 1)


def test_back_office_lists_unresolved_loads_first(api, pending_load):
    create_load(api, create_funding_card(api))

    assert fetch_listed_records(Load)[0] == pending_load


def test_back_office_shows_the_processor_key(user, pending_load):
    assert f"{user.id}:key-1" in fetch_record_page(pending_load)


def test_operator_cannot_decide_while_retries_run(pending_load):
    run_operator_action(pending_load, "record-no-charge")

    assert Load.objects.get().state == "pending"


def test_credit_of_a_large_load_waits_for_a_second_operator(api, user, card, clock):
    create_load(api, card, "600")
    clock.shift(OPERATOR_DECISION_DELAY)

    run_operator_action(user.loads.get(), "record-charge")
    assert get_balance(user) == 0

    approve_pending_request(user.loads.get())
    assert get_balance(user) == 600


def test_operator_credits_a_load_that_was_charged(user, pending_load, clock):
    clock.shift(OPERATOR_DECISION_DELAY)

    run_operator_action(pending_load, "record-charge")

    assert get_balance(user) == 100


def test_operator_declines_a_load_that_was_not_charged(api, card, pending_load, clock):
    clock.shift(OPERATOR_DECISION_DELAY)

    run_operator_action(pending_load, "record-no-charge")

    assert create_load(api, card, "100", "key-1").json()["code"] == "card_declined"
