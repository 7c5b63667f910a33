from datetime import datetime, timedelta

from curlew.cashback.tasks import pay_due_cashback
from curlew.cashback.tests.helpers import (
    fetch_cashback,
    list_amounts_and_states,
    set_eligible_amount,
    settle_purchase,
)

END_OF_JANUARY = datetime.fromisoformat("2027-01-31T12:59:59Z")
START_OF_FEBRUARY = datetime.fromisoformat("2027-01-31T13:00:00Z")


def fetch_totals(api, **query):
    page = fetch_cashback(api, **query)
    return {name: page[f"{name}AUD"] for name in ("lifetime", "pending", "paid")}


def test_user_without_cashback_gets_zero_totals_and_the_terms(api, other_user):
    settle_purchase(other_user, "100")

    assert fetch_cashback(api) == {
        "results": [],
        "nextCursor": None,
        "lifetimeAUD": "0.00",
        "pendingAUD": "0.00",
        "paidAUD": "0.00",
        "thisMonthAUD": "0.00",
        "rate": "0.02",
        "pendingDays": 30,
        "eligibleCategories": ["food", "drinks", "transport", "accommodation"],
    }


def test_entry_identifies_its_purchase(api, user):
    purchase = settle_purchase(user, "66")

    [entry] = fetch_cashback(api)["results"]

    assert entry["txnId"] == str(purchase.id)
    assert (entry["merchantName"], entry["merchantCategory"]) == ("Chez Margot", "food")


def test_entry_is_payable_30_days_after_its_date_in_sydney(api, user, clock):
    clock.move_to(START_OF_FEBRUARY)
    settle_purchase(user, "66")

    assert fetch_cashback(api)["results"][0]["payableOn"] == "2027-03-03"


def test_totals_separate_pending_from_paid(api, user, clock):
    settle_purchase(user, "100")
    clock.shift(timedelta(days=31))
    pay_due_cashback()
    settle_purchase(user, "66")

    assert fetch_totals(api) == {"lifetime": "3.32", "pending": "1.32", "paid": "2.00"}


def test_refund_before_payout_reduces_the_pending_total(api, user):
    set_eligible_amount(settle_purchase(user, "100"), "40")

    assert fetch_totals(api) == {"lifetime": "0.80", "pending": "0.80", "paid": "0.00"}


def test_refund_after_payout_reduces_the_paid_total(api, user, clock):
    purchase = settle_purchase(user, "100")
    clock.shift(timedelta(days=31))
    pay_due_cashback()

    set_eligible_amount(purchase, "40")

    assert fetch_totals(api) == {"lifetime": "0.80", "pending": "0.00", "paid": "0.80"}


def test_month_starts_at_midnight_in_sydney(api, user, clock):
    clock.move_to(END_OF_JANUARY, tick=False)
    settle_purchase(user, "100")
    clock.move_to(START_OF_FEBRUARY)
    settle_purchase(user, "66")

    assert fetch_cashback(api)["thisMonthAUD"] == "1.32"


def test_refund_of_an_earlier_month_leaves_this_month_unchanged(api, user, clock):
    clock.move_to(END_OF_JANUARY, tick=False)
    purchase = settle_purchase(user, "100")
    clock.move_to(START_OF_FEBRUARY)

    set_eligible_amount(purchase, "0")

    assert fetch_cashback(api)["thisMonthAUD"] == "0.00"


def test_state_filter_selects_entries(api, user):
    settle_purchase(user, "66")
    set_eligible_amount(settle_purchase(user, "100"), "0")

    assert list_amounts_and_states(api, state="pending") == [("1.32", "pending")]


def test_state_filter_leaves_the_totals_unchanged(api, user):
    settle_purchase(user, "66")

    assert fetch_totals(api, state="paid") == fetch_totals(api)


def test_unknown_state_is_rejected(api):
    assert list(fetch_cashback(api, state="settled")["fieldErrors"]) == ["state"]


def test_next_page_contains_the_older_entries(api, user):
    for billing_amount in ("50", "100", "150"):
        settle_purchase(user, billing_amount)

    cursor = fetch_cashback(api, limit=2)["nextCursor"]

    assert list_amounts_and_states(api, cursor=cursor) == [("1.00", "pending")]


def test_list_runs_three_queries(api, user, django_assert_num_queries):
    for _ in range(5):
        settle_purchase(user, "100")

    with django_assert_num_queries(3):
        fetch_cashback(api)
