from decimal import Decimal

import pytest

from curlew.annotations.tests.helpers import get_purchase_path, patch_annotation, post_receipt
from curlew.groups.tests.helpers import create_joined_group
from curlew.splits.tests.helpers import pay_share
from curlew.statements.tests.helpers import (
    download_expenses,
    get_expense_file,
    pay_merchant,
    read_csv_rows,
    read_expense_rows,
)
from curlew.trips.tests.helpers import (
    TOKYO_HOTEL,
    TOKYO_RESTAURANT,
    add_yen_expense,
    assign_trip,
    count_yen,
    create_trip,
    get_total,
    settle_tokyo_purchase,
    split_yen_purchase,
    start_tokyo_purchase,
    withdraw_yen,
)
from dev.testing.factories import fund_wallet
from dev.testing.purchases import start_paris_purchase

COST_COLUMN = "Your cost (AUD)"


def read_columns(api, *columns, **query):
    return [tuple(row[column] for column in columns) for row in read_expense_rows(api, **query)]


def sum_column(rows, column):
    return sum(Decimal(row[column] or 0) for row in rows)


def split_dinner(api, other_api, other_user, card):
    """Pay AUD 120, of which the other user pays half back."""
    fund_wallet(other_user, "6000", "JPY")
    dinner = settle_tokyo_purchase(card, "12000")
    pay_share(other_api, split_yen_purchase(api, dinner, "12000", other_user.mobile)["shares"][1])


def test_purchase_has_every_column(api, card):
    create_trip(api)
    merchant = TOKYO_RESTAURANT | {"name": "SQ *TORIKIZOKU"}
    purchase = settle_tokyo_purchase(card, "18400", merchant=merchant)
    path = get_purchase_path(purchase)
    patch_annotation(api, path, note="Client dinner", isWork=True, category="drinks")
    post_receipt(api, path)

    assert read_expense_rows(api) == [
        {
            "ID": str(purchase.get_record().transaction_id),
            "Date": "2027-01-08",
            "Merchant": "Torikizoku",
            "Local amount": "18400",
            "Currency": "JPY",
            "Rate": "100",
            "AUD value": "184.00",
            "Your cost (AUD)": "184.00",
            "Category": "Drinks",
            "Note": "Client dinner",
            "Work": "Yes",
            "Trip": "Japan",
            "Type": "Card purchase",
            "Status": "",
            "Shared": "No",
            "Refunded (local)": "0",
            "Refunded (AUD)": "0.00",
            "Deposit on hold (AUD)": "0.00",
            "Receipts": "1",
        }
    ]


def test_purchase_that_settles_at_another_rate_is_one_row_at_that_rate(api, card):
    purchase = start_paris_purchase(card)
    purchase.send_event("authorization", "40")
    purchase.send_event("capture", "40", rate="1.6")

    assert read_columns(api, "Local amount", "Currency", "Rate", "AUD value") == [
        ("40.00", "EUR", "0.625", "64.00")
    ]


def test_id_stays_the_same_from_hold_to_refund(api, card):
    purchase = start_tokyo_purchase(card)
    purchase.send_event("authorization", "5000")
    expected_ids = read_columns(api, "ID")
    purchase.send_event("capture", "5500")
    purchase.send_event("refund", "5500")

    assert read_columns(api, "ID") == expected_ids


def test_hold_is_pending_and_in_the_total(api, card):
    start_tokyo_purchase(card).send_event("authorization", "5000")

    assert read_columns(api, "Status", COST_COLUMN) == [("Pending", "50.00")]
    assert get_expense_file(api)["pendingAUD"] == "50.00"


def test_deposit_is_listed_outside_the_total(api, card):
    start_tokyo_purchase(card, merchant=TOKYO_HOTEL).send_event("authorization", "20000")

    assert read_columns(api, "Status", COST_COLUMN, "Deposit on hold (AUD)") == [
        ("Deposit on hold", "0.00", "200.00")
    ]


@pytest.mark.parametrize(
    ("refund_amount", "expected_row"),
    [
        ("2000", ("Partly refunded", "3000", "30.00", "2000", "20.00")),
        ("5000", ("Refunded", "0", "0.00", "5000", "50.00")),
    ],
)
def test_refund_lowers_its_purchase(api, card, refund_amount, expected_row):
    settle_tokyo_purchase(card, "5000").send_event("refund", refund_amount)

    columns = ["Status", "Local amount", COST_COLUMN, "Refunded (local)", "Refunded (AUD)"]
    assert read_columns(api, *columns) == [expected_row]


def test_released_hold_and_declined_purchase_have_no_row(api, card):
    purchase = start_tokyo_purchase(card)
    purchase.send_event("authorization", "5000")
    purchase.send_event("reversal", "5000")
    start_tokyo_purchase(card).send_event("authorization", "999999")

    assert read_expense_rows(api) == []


def test_withdrawal_keeps_only_the_cash_that_no_expense_explains(api, card):
    create_trip(api)
    withdraw_yen(card, "10000")
    add_yen_expense(api, "3000")

    assert sorted(read_columns(api, "Type", "AUD value", COST_COLUMN)) == [
        ("Cash withdrawal", "100.00", "70.00"),
        ("Expense", "30.00", "30.00"),
    ]


def test_split_bill_has_its_whole_value_and_each_users_share(api, other_api, other_user, card):
    split_dinner(api, other_api, other_user, card)

    expected_rows = [("120.00", "60.00", "Yes")]
    assert read_columns(api, "AUD value", COST_COLUMN, "Shared") == expected_rows
    assert read_columns(other_api, "AUD value", COST_COLUMN, "Shared") == expected_rows


def test_work_only_has_the_tagged_purchases_and_expenses(api, card):
    pay_merchant(card, "Cafe")
    add_yen_expense(api, "500", title="Snack")
    patch_annotation(api, get_purchase_path(pay_merchant(card, "Printer")), isWork=True)
    taxi = add_yen_expense(api, "900", title="Taxi")
    patch_annotation(api, f"/expenses/{taxi['id']}", isWork=True)

    assert sorted(read_columns(api, "Merchant", isWorkOnly=True)) == [("Printer",), ("Taxi",)]


def test_another_members_annotation_stays_private(api, other_api):
    path = f"/expenses/{add_yen_expense(api, '900', create_joined_group(api, other_api))['id']}"
    patch_annotation(other_api, path, note="Private", isWork=True)
    post_receipt(other_api, path)

    assert read_columns(api, "Note", "Work", "Receipts") == [("", "No", "0")]
    assert get_expense_file(api)["receiptCount"] == 0


def test_text_that_looks_like_a_formula_stays_text(api):
    create_trip(api, customName="@SUM(A1)")
    expense = add_yen_expense(api, "900", title="=1+1")
    patch_annotation(api, f"/expenses/{expense['id']}", note='+1,"2"')

    assert read_columns(api, "Merchant", "Note", "Trip") == [("'=1+1", '\'+1,"2"', "'@SUM(A1)")]


def test_upcoming_trip_exports_its_bookings(api, card):
    trip = create_trip(api, startDate="2027-01-12")
    assign_trip(api, settle_tokyo_purchase(card, "42000"), trip)

    assert read_columns(api, COST_COLUMN, tripId=trip["id"]) == [("420.00",)]


def test_every_export_of_a_trip_equals_its_total(api, other_api, user, other_user, card, clock):
    fund_wallet(user, "5000")
    trip = create_trip(api, startDate="2027-02-01", endDate="2027-02-10")
    assign_trip(api, settle_tokyo_purchase(card, "42000"), trip)
    clock.move_to("2027-02-03T12:00+09:00")
    split_dinner(api, other_api, other_user, card)
    settle_tokyo_purchase(card, "5000").send_event("refund", "2000")
    start_tokyo_purchase(card).send_event("authorization", "1000")
    start_tokyo_purchase(card, merchant=TOKYO_HOTEL).send_event("authorization", "67500")
    withdraw_yen(card, "10000")
    add_yen_expense(api, "3000", date="2027-02-03")
    clock.move_to("2027-02-04T12:00+09:00")
    count_yen(api, trip, "1000")

    totals = [
        Decimal(get_total(api, trip)),
        Decimal(get_expense_file(api, tripId=trip["id"])["totalAUD"]),
        sum_column(read_expense_rows(api, tripId=trip["id"]), COST_COLUMN),
        sum_column(
            read_expense_rows(api, startDate="2026-07-01", endDate="2027-06-30"), COST_COLUMN
        ),
        sum_column(read_csv_rows(api, tripId=trip["id"]), "Trip cost (AUD)"),
    ]

    assert totals == [420 + 60 + 30 + 10 + 100] * 5


def test_query_count_does_not_grow_with_the_rows(api, card, django_assert_max_num_queries):
    for _ in range(10):
        pay_merchant(card, "Cafe")
        add_yen_expense(api, "900")

    with django_assert_max_num_queries(35):
        download_expenses(api, "csv")
