from functools import partial

import pytest

from curlew.account_closure.tests.helpers import close_account
from curlew.rate_targets.tasks import check_rate_targets
from curlew.rate_targets.tests.helpers import create_target, list_targets
from curlew.rates.tests.helpers import publish_rates
from curlew.splits.tests.helpers import create_equal_split, pay_share
from curlew.swaps.tests.helpers import confirm_swap, create_quote, request_quote
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import fund_wallet, get_balance, set_rates
from dev.testing.purchases import PurchaseSimulator
from dev.testing.records import update_record


@pytest.fixture(autouse=True)
def _fund_above_the_cap(user):
    fund_wallet(user, "100000")


def swap_amount(api, sell_amount, from_currency="AUD", to_currency="EUR"):
    return confirm_swap(api, create_quote(api, sell_amount, from_currency, to_currency))


def pay_aud_30_share_from_eur(api, user, owner_api):
    share = create_equal_split(owner_api, "60", [user.mobile]).json()["shares"][1]
    quote = request_quote(api, "EUR", "AUD", buyAmount="30").json()
    return pay_share(api, share, quoteId=quote["id"])


def test_swaps_can_reach_the_cap(api):
    swap_amount(api, "49000")

    assert swap_amount(api, "1000").status_code == 201


def test_swap_above_the_cap_is_rejected_with_what_is_left(api):
    swap_amount(api, "49000")

    assert swap_amount(api, "1000.01").json() == {
        "code": "cap_exceeded",
        "message": (
            "That's over your daily swap limit of $50,000.00. "
            "You have $1,000.00 left until midnight in Sydney."
        ),
    }


def test_swap_above_the_cap_moves_nothing(api, user):
    swap_amount(api, "50000.01")

    assert (get_balance(user), user.transactions.filter(kind="swap").count()) == (100000, 0)


def test_swap_above_the_balance_and_the_cap_reports_the_balance(api):
    assert swap_amount(api, "100000.01").json()["code"] == "insufficient_funds"


@pytest.mark.parametrize("to_currency", ["AUD", "JPY"])
def test_foreign_amount_counts_at_its_aud_value(api, to_currency):
    swap_amount(api, "30000")
    swap_amount(api, "6000", "EUR", to_currency)

    assert "$10,000.00 left" in swap_amount(api, "10000.01").json()["message"]


def test_replayed_swap_counts_once(api):
    quote = create_quote(api, "25000")
    confirm_swap(api, quote, key="swap-1")
    confirm_swap(api, quote, key="swap-1")

    assert swap_amount(api, "25000").status_code == 201


def test_each_user_has_their_own_cap(api, other_api, other_user):
    fund_wallet(other_user, "10")
    swap_amount(api, "50000")

    assert swap_amount(other_api, "10").status_code == 201


def test_cap_resets_at_midnight_in_sydney(api, clock):
    clock.move_to("2027-01-31T12:59:59Z", tick=False)
    set_rates()
    swap_amount(api, "50000")

    clock.shift(1)

    assert swap_amount(api, "50000").status_code == 201


def test_swap_of_a_share_payment_is_capped(api, user, other_api):
    swap_amount(api, "49980")

    assert pay_aud_30_share_from_eur(api, user, other_api).json()["code"] == "cap_exceeded"


def test_swap_of_a_rate_target_counts_toward_the_cap(api):
    create_target(api, sellAmount="50000")
    publish_rates(EUR="0.62")

    assert swap_amount(api, "1").json()["code"] == "cap_exceeded"


def test_rate_target_above_the_remaining_cap_ends_with_no_swap(api, user):
    create_target(api, sellAmount="1000.01")
    swap_amount(api, "49000")

    publish_rates(EUR="0.62")

    [target] = list_targets(api)["recentlyEnded"]
    assert (target["state"], target["isCapExceeded"]) == ("notified", True)
    assert get_balance(user) == 51000


def test_notification_says_that_the_cap_stopped_a_rate_target(api, user):
    create_target(api, sellAmount="10")
    swap_amount(api, "50000")

    publish_rates(EUR="0.62")

    assert "$10.00 would pass your daily swap limit" in user.notifications.get().body


def test_rate_target_above_the_whole_cap_is_rejected(api):
    assert create_target(api, sellAmount="50000.01").json()["fieldErrors"] == {
        "sellAmount": ["That's over your daily swap limit of $50,000.00."]
    }


def test_funding_swap_is_not_capped(api, card):
    update_record(card, uses_other_wallets=True)
    swap_amount(api, "50000")

    response = PurchaseSimulator(card).send_event("authorization", "50010")

    assert response["approved"]


def test_closure_is_not_capped(api):
    swap_amount(api, "50000")

    assert close_account(api).status_code == 201


@pytest.mark.django_db(transaction=True)
def test_cap_is_enforced_when_a_swap_races_rate_targets(api, user):
    for _ in range(2):
        create_target(api, sellAmount="30000")
    quote = create_quote(api, "30000")
    set_rates(EUR="0.62")

    run_concurrently([partial(confirm_swap, api, quote), check_rate_targets, check_rate_targets])

    assert get_balance(user) == 70000
