from datetime import timedelta
from unittest.mock import ANY

import pytest

from curlew.sends.models import BANK_REFERENCE_CHARACTERS
from curlew.sends.tests.helpers import (
    get_remaining_cap,
    overdraw_aud_wallet,
    post_bank_send,
    post_send,
)
from dev.testing.factories import fund_wallet


@pytest.fixture(autouse=True)
def _fund_wallets(user):
    fund_wallet(user, "20000")
    fund_wallet(user, "6000", "EUR")


def test_limits_start_at_the_whole_cap(api, clock):
    clock.move_to("2027-01-31T02:00:00Z")

    assert api.get("/api/v1/sends/limits").json() == {
        "dailyCapAUD": "5000.00",
        "remainingTodayAUD": "5000.00",
        "resetsAt": "2027-02-01T00:00:00+11:00",
        "isAUDNegative": False,
        "shortfallAUD": "0.00",
        "maxReferenceLength": 140,
        "maxBankReferenceLength": 18,
        "bankReferenceCharacters": BANK_REFERENCE_CHARACTERS,
        "reviewThresholdAUD": None,
        "reviewReason": ANY,
    }


def test_whole_cap_can_be_sent(api, other_user):
    assert post_send(api, "5000", mobile=other_user.mobile).status_code == 201


def test_send_above_the_cap_says_what_is_left(api, other_user):
    post_send(api, "4000", mobile=other_user.mobile)

    error = post_send(api, "1000.01", mobile=other_user.mobile).json()

    assert error["code"] == "cap_exceeded"
    assert "You have $1,000.00 left" in error["message"]


def test_foreign_send_counts_at_its_aud_value(api, other_user):
    post_send(api, "600", currency="EUR", mobile=other_user.mobile)

    assert get_remaining_cap(api) == "4000.00"


def test_send_worth_less_than_a_cent_counts_as_one_cent(api, user, other_user):
    fund_wallet(user, "1", "IDR")

    post_send(api, "1", currency="IDR", mobile=other_user.mobile)

    assert get_remaining_cap(api) == "4999.99"


def test_bank_payout_counts_toward_the_cap(api):
    post_bank_send(api, "1500")

    assert get_remaining_cap(api) == "3500.00"


def test_bank_payout_above_the_cap_is_rejected(api):
    response = post_bank_send(api, "5000.01")

    assert response.json()["code"] == "cap_exceeded"


def test_rejected_send_counts_toward_nothing(api, other_user):
    post_send(api, "1000", mobile=other_user.mobile, proof=None)

    assert get_remaining_cap(api) == "5000.00"


def test_cap_uses_the_last_rates_when_they_are_stale(api, other_user, clock):
    clock.shift(timedelta(days=3))

    post_send(api, "600", currency="EUR", mobile=other_user.mobile)

    assert get_remaining_cap(api) == "4000.00"


def test_cap_resets_at_midnight_in_sydney(api, other_user, clock):
    clock.move_to("2027-01-31T12:59:59Z", tick=False)
    post_send(api, "5000", mobile=other_user.mobile)
    remaining_before_midnight = get_remaining_cap(api)

    clock.shift(1)

    assert (remaining_before_midnight, get_remaining_cap(api)) == ("0.00", "5000.00")


def test_negative_aud_wallet_blocks_a_send_from_another_wallet(api, user, other_user):
    overdraw_aud_wallet(user, "20")

    error = post_send(api, "10", currency="EUR", mobile=other_user.mobile).json()

    assert error["code"] == "negative_aud_balance"
    assert "Load or swap $20.00" in error["message"]


def test_limits_report_a_negative_aud_wallet(api, user):
    overdraw_aud_wallet(user, "20")

    limits = api.get("/api/v1/sends/limits").json()

    assert (limits["isAUDNegative"], limits["shortfallAUD"]) == (True, "20.00")
