from concurrent.futures import ThreadPoolExecutor
from functools import partial
from unittest.mock import patch

import pytest
from django.db import connection

from curlew.idempotency.models import IdempotencyRecord
from curlew.idempotency.tests.helpers import post_cancellation
from curlew.loads.tests.helpers import count_charges, create_funding_card, create_load
from curlew.swaps.tests.helpers import confirm_swap, create_quote
from dev.production_stack.processes import wait_until
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import get_balance

pytestmark = pytest.mark.django_db(transaction=True)


def is_blocking_another_connection():
    with connection.cursor() as cursor:
        cursor.execute(
            "SELECT FROM pg_locks WHERE NOT granted"
            " AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
        )
        return cursor.rowcount > 0


def run_overlapping(send_first, send_second):
    """Start the second request while the first one's key is uncommitted. Return both responses."""
    save_record = IdempotencyRecord.save
    second_futures = []

    def save_and_start_second(record, **options):
        save_record(record, **options)
        if not second_futures:
            second_futures.append(executor.submit(run_concurrently, [send_second]))
            wait_until(is_blocking_another_connection, "the second request to wait for the key")

    with (
        ThreadPoolExecutor() as executor,
        patch.object(IdempotencyRecord, "save", save_and_start_second),
    ):
        return send_first(), *second_futures[0].result()


@pytest.fixture
def send_swap(api):
    return partial(confirm_swap, api, create_quote(api, "10"), key="key-1")


@pytest.fixture
def send_cancellation(api):
    return partial(post_cancellation, api, "key-1")


def test_cancellation_during_an_action_gets_its_receipt(
    send_swap, send_cancellation, funded_aud_wallet
):
    swap_response, cancellation_response = run_overlapping(send_swap, send_cancellation)

    expected_outcome = {"key": "key-1", "statusCode": 201, "body": swap_response.json()}
    assert cancellation_response.json() == expected_outcome


def test_cancellation_during_an_action_that_rolls_back_cancels_the_key(
    send_swap, send_cancellation
):
    swap_response, cancellation_response = run_overlapping(send_swap, send_cancellation)

    assert swap_response.json()["code"] == "insufficient_funds"
    assert cancellation_response.json()["body"]["code"] == "idempotency_key_cancelled"


def test_action_during_a_cancellation_is_rejected(
    user, send_swap, send_cancellation, funded_aud_wallet
):
    _, swap_response = run_overlapping(send_cancellation, send_swap)

    assert (swap_response.json()["code"], get_balance(user)) == ("idempotency_key_cancelled", 100)


def test_each_racing_load_is_either_charged_or_reported_as_cancelled(api):
    card = create_funding_card(api)
    keys = [f"key-{index}" for index in range(10)]
    cancelled_count = 0

    for key in keys:
        _, cancellation_response = run_concurrently(
            [partial(create_load, api, card, key=key), partial(post_cancellation, api, key)]
        )
        cancelled_count += cancellation_response.json()["statusCode"] == 422

    assert count_charges() == len(keys) - cancelled_count
