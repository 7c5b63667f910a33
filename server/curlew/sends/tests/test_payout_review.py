from functools import partial

import pytest

from curlew.core.errors import InvalidStateError
from curlew.loads.tests.helpers import create_funding_card, create_load
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.sends.admin import MANUAL_RESOLUTION_DELAY
from curlew.sends.models import BankPayout
from curlew.sends.payouts import reject_payout, release_payout
from curlew.sends.review_rules import NEW_CARD_PERIOD, REVIEW_REASON
from curlew.sends.tasks import resolve_pending_payouts
from curlew.sends.tests.helpers import post_bank_send, post_send
from dev.testing.api import create_api_client
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import create_user, fund_wallet, get_balance
from dev.testing.operators import fetch_listed_records, fetch_record_page, run_operator_action
from dev.testing.records import list_notification_titles


def is_payout_reviewed(api, amount):
    return post_bank_send(api, amount).json()["reviewReason"] is not None


def fetch_review_reason(api, payout):
    return api.get(f"/api/v1/transactions/{payout.transaction_id}").json()["payoutReviewReason"]


@pytest.fixture
def new_card(api):
    """A funding card that was added now, and has loaded AUD 10,000."""
    funding_card = create_funding_card(api)
    create_load(api, funding_card, "10000")
    return funding_card


@pytest.fixture
def payout(api, new_card):
    post_bank_send(api, "5000")
    return BankPayout.objects.get()


@pytest.mark.parametrize(("amount", "is_reviewed"), [("1000", False), ("1000.01", True)])
def test_payout_above_1000_from_a_new_card_is_reviewed(api, new_card, amount, is_reviewed):
    assert is_payout_reviewed(api, amount) == is_reviewed


def test_smaller_payouts_are_added_together(api, new_card):
    assert [is_payout_reviewed(api, "400") for _ in range(4)] == [False, False, True, True]


@pytest.mark.django_db(transaction=True)
def test_concurrent_payouts_are_added_together(user, new_card):
    requests = [partial(is_payout_reviewed, create_api_client(user), "600") for _ in range(2)]

    assert sorted(run_concurrently(requests)) == [False, True]


def test_removing_the_card_does_not_avoid_the_review(api, new_card):
    api.delete(f"/api/v1/funding-cards/{new_card['id']}")

    assert is_payout_reviewed(api, "2000")


def test_card_is_not_new_after_a_day(api, new_card, clock):
    clock.shift(NEW_CARD_PERIOD)

    assert not is_payout_reviewed(api, "2000")


def test_renewed_card_is_not_new(api, clock):
    create_funding_card(api)
    clock.shift(NEW_CARD_PERIOD)
    create_load(api, create_funding_card(api), "3000")

    assert not is_payout_reviewed(api, "2000")


def test_new_card_that_loaded_nothing_causes_no_review(api, user):
    fund_wallet(user, "3000")
    create_funding_card(api)

    assert not is_payout_reviewed(api, "2000")


@pytest.mark.parametrize(("amount", "is_reviewed"), [("2000", False), ("2000.01", True)])
def test_payout_is_reviewed_only_if_it_needs_a_small_load(api, user, amount, is_reviewed):
    fund_wallet(user, "2000")
    create_load(api, create_funding_card(api), "900")

    assert is_payout_reviewed(api, amount) == is_reviewed


def test_money_sent_to_a_second_account_is_reviewed_there(api, new_card, other_api, other_user):
    post_send(api, "3000", mobile=other_user.mobile)

    assert is_payout_reviewed(other_api, "3000")


def test_money_is_followed_to_a_third_account(api, new_card, other_api, other_user):
    third_user = create_user()
    post_send(api, "3000", mobile=other_user.mobile)
    post_send(other_api, "3000", mobile=third_user.mobile)

    assert is_payout_reviewed(create_api_client(third_user), "3000")


def test_smaller_payments_to_one_account_are_added_together(api, new_card, other_api, other_user):
    for _ in range(2):
        post_send(api, "600", mobile=other_user.mobile)

    assert is_payout_reviewed(other_api, "1200")


def test_payment_in_another_currency_counts_at_its_aud_value(
    api, user, new_card, other_api, other_user
):
    fund_wallet(user, "1200", "EUR")
    fund_wallet(other_user, "2000")
    post_send(api, "1200", currency="EUR", mobile=other_user.mobile)

    assert is_payout_reviewed(other_api, "2000")


def test_small_payment_causes_no_review_of_its_recipient(api, new_card, other_api, other_user):
    fund_wallet(other_user, "3000")
    post_send(api, "20", mobile=other_user.mobile)

    assert not is_payout_reviewed(other_api, "3020")


def test_payment_counts_for_at_most_what_new_cards_loaded(api, user, other_api, other_user):
    fund_wallet(user, "3000")
    create_load(api, create_funding_card(api), "50")
    post_send(api, "3000", mobile=other_user.mobile)

    assert not is_payout_reviewed(other_api, "3000")


def test_payment_causes_no_review_after_a_day(api, new_card, other_api, other_user, clock):
    post_send(api, "3000", mobile=other_user.mobile)
    clock.shift(NEW_CARD_PERIOD)

    assert not is_payout_reviewed(other_api, "3000")


def test_operator_sees_who_sent_the_money(api, new_card, other_api, other_user):
    post_send(api, "3000", mobile=other_user.mobile)
    post_bank_send(other_api, "3000")

    assert "AUD 3,000.00 from Mia T." in fetch_record_page(BankPayout.objects.get())


def test_limits_give_the_threshold_and_the_reason(api, new_card):
    post_bank_send(api, "400")

    limits = api.get("/api/v1/sends/limits").json()

    assert (limits["reviewThresholdAUD"], limits["reviewReason"]) == ("600.00", REVIEW_REASON)


def test_review_reason_uses_the_app_amount_format(api, payout):
    assert "more than $1,000.00 within" in fetch_review_reason(api, payout)


def test_payout_in_review_is_debited(user, payout):
    assert get_balance(user) == 5000


def test_payout_in_review_does_not_reach_the_partner(payout):
    deliver_overdue_messages()
    resolve_pending_payouts()

    assert BankPayout.objects.get().acknowledged_at is None


def test_transaction_detail_gives_the_reason(api, payout):
    assert fetch_review_reason(api, payout) == REVIEW_REASON


def test_payout_in_review_is_queued(payout):
    assert fetch_listed_records(BankPayout, state__exact="in_review") == [payout]


def test_operator_sees_the_loads_that_funded_it(payout):
    assert "AUD 10,000.00 from Visa" in fetch_record_page(payout)


def test_released_payout_reaches_the_partner(payout):
    run_operator_action(payout, "release")
    deliver_overdue_messages()

    assert BankPayout.objects.get().acknowledged_at is not None


def test_user_is_told_of_the_release(user, payout):
    run_operator_action(payout, "release")

    assert list_notification_titles(user) == ["Bank transfer on its way"]


def test_release_clears_the_review_reason(api, payout):
    run_operator_action(payout, "release")

    assert fetch_review_reason(api, payout) is None


def test_time_in_review_does_not_make_a_payout_overdue(payout, clock):
    clock.shift(MANUAL_RESOLUTION_DELAY)
    run_operator_action(payout, "release")

    run_operator_action(payout, "settle")

    assert BankPayout.objects.get().state == "pending"


def test_returned_payout_is_credited(user, payout):
    run_operator_action(payout, "return")

    assert get_balance(user) == 10000


def test_user_is_told_that_the_review_returned_it(user, payout):
    run_operator_action(payout, "return")

    assert "We checked this transfer" in user.notifications.get().body


def test_released_payout_cannot_be_returned_by_a_second_review(payout):
    release_payout(payout_id=payout.id)

    with pytest.raises(InvalidStateError):
        reject_payout(payout_id=payout.id)
