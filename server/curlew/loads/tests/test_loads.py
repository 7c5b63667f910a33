from collections import Counter
from functools import partial
from unittest.mock import ANY

import pytest
from django.db import connection

from curlew.gateways.funding_processor import Charge
from curlew.loads.tests.helpers import (
    count_charges,
    create_funding_card,
    create_load,
    get_remaining_amount,
)
from curlew.users.models import User
from dev.fakes.funding_processor import FakeFundingProcessor, SampleCard
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import fund_wallet, get_balance


@pytest.fixture
def card(api):
    return create_funding_card(api)


@pytest.fixture
def declined_card(api):
    return create_funding_card(api, SampleCard.INSUFFICIENT_FUNDS)


def test_load_credits_the_aud_wallet(api, user, card):
    create_load(api, card, "100")

    assert get_balance(user) == 100


def test_load_is_a_settled_transaction_that_names_the_card(api, user, card):
    create_load(api, card)

    rows = user.transactions.values_list("kind", "state", "counterparty_name")
    assert list(rows) == [("load", "settled", "Visa •••• 0193")]


def test_response_is_the_receipt(api, user, card):
    fund_wallet(user, "1240.50")

    receipt = create_load(api, card, "250").json()

    transaction = user.transactions.get(amount=250)
    assert receipt == {
        "transactionId": str(transaction.id),
        "receiptNumber": transaction.receipt_number,
        "amount": "250.00",
        "fee": "0.00",
        "newBalance": "1490.50",
        "isFirstLoad": True,
        "fundingCard": card,
        "createdAt": ANY,
    }


@pytest.mark.parametrize("amount", ["9.99", "10000.01", "10.001", "-5", "0", "NaN", "9" * 30, 50])
def test_invalid_amount_is_rejected_and_stores_nothing(api, user, card, amount):
    assert create_load(api, card, amount).status_code == 400
    assert not user.loads.exists()


def test_removed_card_is_not_found(api, card):
    api.delete(f"/api/v1/funding-cards/{card['id']}")

    assert create_load(api, card).status_code == 404


def test_unverified_user_cannot_load(api, user, card):
    User.objects.filter(id=user.id).update(kyc_state="pending")

    assert create_load(api, card).json()["code"] == "kyc_pending"


def test_decline_gives_its_reason(api, declined_card):
    assert create_load(api, declined_card).json() == {
        "code": "card_declined",
        "message": "Your bank declined this card because there isn't enough in the account.",
    }


def test_decline_leaves_the_balance_unchanged(api, user, declined_card):
    create_load(api, declined_card)

    assert get_balance(user) == 0


def test_decline_does_not_count_toward_the_cap(api, declined_card):
    create_load(api, declined_card)

    assert get_remaining_amount(api) == "10000.00"


def test_declined_card_is_marked_and_listed_last(api, card, declined_card):
    create_load(api, declined_card)

    assert api.get("/api/v1/funding-cards").json() == [card, declined_card | {"isDeclined": True}]


def test_successful_load_clears_the_decline_of_its_card(api, user, card):
    user.funding_cards.update(is_declined=True)

    create_load(api, card)

    assert api.get("/api/v1/funding-cards").json()[0]["isDeclined"] is False


def test_decline_is_stored_as_the_outcome_of_its_key(api, declined_card):
    response = create_load(api, declined_card, key="key-1")

    outcome = api.get("/api/v1/idempotency-keys/key-1").json()
    assert (outcome["statusCode"], outcome["body"]) == (422, response.json())


def test_repeated_request_gets_the_first_receipt(api, card):
    first_receipt = create_load(api, card, key="key-1").json()

    assert create_load(api, card, key="key-1").json() == first_receipt


def test_two_users_with_one_key_are_charged_separately(api, other_api, card):
    create_load(api, card, key="key-1")
    create_load(other_api, create_funding_card(other_api), key="key-1")

    assert count_charges() == 2


def test_limits_show_what_is_left_today(api, card):
    create_load(api, card, "250")

    assert api.get("/api/v1/loads/limits").json() == {
        "minAmount": "10.00",
        "maxAmount": "10000.00",
        "dailyCap": "10000.00",
        "remainingToday": "9750.00",
        "fee": "0.00",
        "pendingCount": 0,
        "pendingAmount": "0.00",
    }


def test_load_above_the_daily_cap_is_rejected(api, card):
    create_load(api, card, "9990")

    assert create_load(api, card, "10.01").json()["code"] == "cap_exceeded"


def test_cap_resets_at_midnight_in_sydney(api, card, clock):
    clock.move_to("2027-01-31T12:59:59Z", tick=False)
    create_load(api, card, "10000")
    clock.shift(1)

    assert create_load(api, card, "10000").status_code == 201


@pytest.mark.django_db(transaction=True)
def test_processor_is_called_after_the_pending_load_commits(api, user, card, monkeypatch):
    observations = []

    def observe_charge(self, **arguments):
        observations.append((connection.in_atomic_block, user.loads.get().state))
        return Charge(charge_ref="charge_1")

    monkeypatch.setattr(FakeFundingProcessor, "charge_card", observe_charge)

    create_load(api, card)

    assert observations == [(False, "pending")]


@pytest.mark.django_db(transaction=True)
def test_20_concurrent_loads_with_one_key_charge_once(api, user, card):
    responses = run_concurrently([partial(create_load, api, card, "100", "key-1")] * 20)

    assert {response.status_code for response in responses} <= {201, 409}
    assert (count_charges(), get_balance(user)) == (1, 100)


@pytest.mark.django_db(transaction=True)
def test_cap_is_enforced_under_concurrent_loads(api, user, card):
    responses = run_concurrently([partial(create_load, api, card, "3000")] * 10)

    assert Counter(response.status_code for response in responses) == {201: 3, 422: 7}
    assert (count_charges(), get_balance(user)) == (3, 9000)


def test_only_the_first_credited_load_is_reported_as_first(api, card, declined_card):
    create_load(api, declined_card, "100")

    receipts = [create_load(api, card, "100").json() for _ in range(2)]

    assert [receipt["isFirstLoad"] for receipt in receipts] == [True, False]
