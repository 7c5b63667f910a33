import pytest

from curlew.idempotency.cancellations import CANCELLATION_LIMIT, cancel_key
from curlew.idempotency.models import IdempotencyRecord
from curlew.idempotency.tests.helpers import post_cancellation
from curlew.loads.tasks import FIRST_RETRY_DELAY, resolve_pending_loads
from curlew.loads.tests.helpers import count_charges, create_funding_card, create_load
from curlew.sends.tests.helpers import post_send
from curlew.swaps.tests.helpers import confirm_swap, create_quote
from dev.fakes.funding_processor import SampleCard
from dev.testing.factories import get_balance

CANCELLED_ERROR = {
    "code": "idempotency_key_cancelled",
    "message": "This request was cancelled, so no money has moved.",
}
CANCELLED_OUTCOME = {"key": "key-1", "statusCode": 422, "body": CANCELLED_ERROR}


@pytest.fixture
def card(api):
    return create_funding_card(api)


@pytest.fixture
def pending_load(api):
    create_load(api, create_funding_card(api, SampleCard.TIMEOUT_AFTER_CHARGE), "100", "key-1")


@pytest.fixture
def exhausted_limit(user):
    for index in range(CANCELLATION_LIMIT.max_attempts):
        cancel_key(user_id=user.id, key=f"key-{index}")


def test_delayed_load_is_not_charged_after_the_user_loads_again(api, user, card):
    post_cancellation(api, "key-1")
    create_load(api, card, "100", "key-2")

    create_load(api, card, "100", "key-1")

    assert (count_charges(), get_balance(user)) == (1, 100)


def test_late_swap_is_rejected(api, user, funded_aud_wallet):
    post_cancellation(api, "key-1")

    response = confirm_swap(api, create_quote(api, "10"), key="key-1")

    assert (response.status_code, response.json(), get_balance(user)) == (422, CANCELLED_ERROR, 100)


def test_late_send_is_rejected(api, user, other_user, funded_aud_wallet):
    post_cancellation(api, "key-1")

    response = post_send(api, "10", mobile=other_user.mobile, key="key-1")

    assert (response.status_code, response.json(), get_balance(user)) == (422, CANCELLED_ERROR, 100)


def test_repeated_cancellation_gets_the_same_outcome(api):
    outcomes = [post_cancellation(api, "key-1").json() for _ in range(2)]

    assert outcomes == [CANCELLED_OUTCOME] * 2


def test_outcome_of_a_cancelled_key_is_a_stored_rejection(api):
    post_cancellation(api, "key-1")

    assert api.get("/api/v1/idempotency-keys/key-1").json() == CANCELLED_OUTCOME


def test_reading_an_outcome_does_not_cancel_its_key(api, card):
    api.get("/api/v1/idempotency-keys/key-1")

    assert create_load(api, card, key="key-1").status_code == 201


def test_cancellation_after_the_action_gets_its_receipt(api, card):
    receipt = create_load(api, card, key="key-1").json()

    outcome = post_cancellation(api, "key-1").json()

    assert outcome == {"key": "key-1", "statusCode": 201, "body": receipt}


def test_cancellation_does_not_affect_the_key_of_another_user(api, other_api, card):
    post_cancellation(other_api, "key-1")

    assert create_load(api, card, key="key-1").status_code == 201


def test_cancellation_does_not_return_the_outcome_of_another_user(api, other_api, card):
    create_load(api, card, key="key-1")

    assert post_cancellation(other_api, "key-1").json() == CANCELLED_OUTCOME


def test_cancellation_during_a_partner_call_gets_no_outcome(api, pending_load):
    assert post_cancellation(api, "key-1").json()["statusCode"] is None


def test_cancellation_does_not_stop_a_pending_load(api, user, pending_load, clock):
    post_cancellation(api, "key-1")
    clock.shift(FIRST_RETRY_DELAY)

    resolve_pending_loads()

    assert get_balance(user) == 100


def test_cancellation_above_the_limit_is_throttled_and_not_stored(api, exhausted_limit):
    response = post_cancellation(api, "new-key")

    assert response.status_code == 429
    assert not IdempotencyRecord.objects.filter(key="new-key").exists()


def test_limit_does_not_apply_to_a_used_key(api, card, exhausted_limit):
    create_load(api, card, key="new-key")

    assert post_cancellation(api, "new-key").json()["statusCode"] == 201
