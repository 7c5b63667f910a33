from decimal import Decimal

import pytest

from curlew.cashback.services import pay_user_cashback
from curlew.statements.tests.helpers import read_csv_rows
from curlew.swaps.tests.helpers import confirm_swap, create_quote
from curlew.trips.tests.helpers import create_trip
from dev.testing.factories import fund_wallet, get_balance
from dev.testing.purchases import PARIS_HOTEL, PurchaseSimulator, start_paris_purchase

FEBRUARY_TIMESTAMP = "2027-02-08T12:00+11:00"


def summarize_rows(api, currency="AUD", **period):
    rows = read_csv_rows(api, **period)
    return [
        (row["Type"], row["Amount"], row["Balance"]) for row in rows if row["Wallet"] == currency
    ]


@pytest.mark.parametrize("currency", ["AUD", "EUR"])
def test_lines_lead_from_the_true_opening_balance_to_the_true_closing_balance(
    api, user, card, clock, currency
):
    confirm_swap(api, create_quote(api, "250"))
    dinner, hotel = start_paris_purchase(card), start_paris_purchase(card, merchant=PARIS_HOTEL)
    dinner.settle_amount("40")
    hotel.send_event("authorization", "100")
    expected_opening_balance = get_balance(user, currency)
    clock.move_to(FEBRUARY_TIMESTAMP)
    pay_user_cashback(user_id=user.id)
    hotel.send_event("capture", "130")
    hotel.send_event("refund", "50")
    dinner.send_event("refund", "10")
    start_paris_purchase(card).send_event("authorization", "15.55")

    opening_row, *line_rows, closing_row = [
        row for row in read_csv_rows(api, month="2027-02") if row["Wallet"] == currency
    ]

    line_total = sum(Decimal(row["Amount"]) for row in line_rows)
    assert Decimal(opening_row["Balance"]) == expected_opening_balance
    assert Decimal(closing_row["Balance"]) == expected_opening_balance + line_total
    assert Decimal(closing_row["Balance"]) == get_balance(user, currency)


def test_purchase_captured_for_its_hold_is_one_line(api, card):
    PurchaseSimulator(card).settle_amount("50")

    assert summarize_rows(api) == [
        ("Opening balance", "", "0.00"),
        ("Load", "500.00", "500.00"),
        ("Card purchase", "-50.00", "450.00"),
        ("Closing balance", "", "450.00"),
    ]


def test_smaller_capture_in_the_next_month_shows_as_a_release(api, card, clock):
    purchase = PurchaseSimulator(card)
    purchase.send_event("authorization", "50")
    clock.move_to(FEBRUARY_TIMESTAMP)
    purchase.send_event("capture", "45")

    assert summarize_rows(api, month="2027-02") == [
        ("Opening balance", "", "450.00"),
        ("Hold released", "5.00", "455.00"),
        ("Closing balance", "", "455.00"),
    ]


def test_reversals_of_a_charge_and_a_refund_have_their_own_labels(api, card, clock):
    purchase = PurchaseSimulator(card)
    purchase.settle_amount("50")
    purchase.send_event("refund", "5")
    clock.move_to(FEBRUARY_TIMESTAMP)
    purchase.send_event("capture_reversal", "20")
    purchase.send_event("refund_reversal", "5")

    assert summarize_rows(api, month="2027-02")[1:-1] == [
        ("Charge reversed", "20.00", "475.00"),
        ("Refund reversed", "-5.00", "470.00"),
    ]


def test_past_month_keeps_the_hold_that_was_open_at_its_end(api, card, clock):
    purchase = PurchaseSimulator(card)
    purchase.send_event("authorization", "50")
    clock.move_to(FEBRUARY_TIMESTAMP)
    purchase.send_event("capture", "45")

    closing_row = read_csv_rows(api, month="2027-01")[-1]

    assert (closing_row["Balance"], closing_row["On hold"]) == ("450.00", "50.00")


def test_swap_has_a_line_in_each_wallet(api, card):
    confirm_swap(api, create_quote(api, "100"))

    swap_rows = [row for row in read_csv_rows(api) if row["Type"] == "Swap"]

    assert [(row["Description"], row["Amount"], row["Foreign amount"]) for row in swap_rows] == [
        ("To EUR wallet", "-100.00", "60.00"),
        ("From AUD wallet", "60.00", "100.00"),
    ]


def test_declined_purchase_has_no_line(api, card):
    PurchaseSimulator(card).send_event("authorization", "501")

    assert [row["Type"] for row in read_csv_rows(api)[1:-1]] == ["Load"]


def test_atm_withdrawal_is_labelled_as_cash(api, card):
    PurchaseSimulator(card, payment_channel="atm").settle_amount("100")

    assert ("Cash withdrawal", "-100.00", "400.00") in summarize_rows(api)


def test_month_ends_at_midnight_in_sydney(api, user, clock):
    clock.move_to("2027-01-31T12:59:59Z")
    fund_wallet(user, "10")
    clock.move_to("2027-01-31T13:00:00Z")
    fund_wallet(user, "20")

    assert summarize_rows(api, month="2027-01")[1:-1] == [("Load", "10.00", "10.00")]
    assert summarize_rows(api, month="2027-02")[1:-1] == [("Load", "20.00", "30.00")]


def test_trip_statement_covers_the_trip_days_in_the_trip_time_zone(api, user, clock):
    trip = create_trip(api, startDate="2027-01-09")
    fund_wallet(user, "10")
    clock.move_to("2027-01-15T23:30+09:00")
    fund_wallet(user, "20")
    clock.move_to("2027-01-16T00:00+09:00")
    fund_wallet(user, "40")

    assert summarize_rows(api, tripId=trip["id"]) == [
        ("Opening balance", "", "10.00"),
        ("Load", "20.00", "30.00"),
        ("Closing balance", "", "30.00"),
    ]


def test_month_with_no_lines_lists_aud_and_the_wallets_with_a_balance(api, user, clock):
    fund_wallet(user, "1000", "JPY")
    clock.move_to(FEBRUARY_TIMESTAMP)

    assert {row["Wallet"] for row in read_csv_rows(api, month="2027-02")} == {"AUD", "JPY"}


def test_statement_omits_the_money_of_another_user(api, other_user):
    fund_wallet(other_user, "100")

    assert summarize_rows(api) == [("Opening balance", "", "0.00"), ("Closing balance", "", "0.00")]
