from datetime import datetime
from decimal import Decimal

from curlew.ledger.services import create_transaction
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PARIS_HOTEL, PurchaseSimulator, start_paris_purchase


def create_purchase_row(user, amount, created_at, **details):
    create_transaction(
        wallet=user.wallets.get(currency="AUD"),
        kind="card_purchase",
        amount=-Decimal(amount),
        created_at=datetime.fromisoformat(created_at),
        **details,
    )


def list_day_totals(api, **query):
    return api.get("/api/v1/transactions", {"timeZone": "Asia/Tokyo", **query}).json()["dayTotals"]


def list_spent_amounts(api, **query):
    return [total["spentAUD"] for total in list_day_totals(api, **query)]


def test_total_covers_the_rows_of_its_day_on_other_pages(api, user):
    for hour in ["01", "02", "03"]:
        create_purchase_row(user, "10", f"2026-01-05T{hour}:00Z")

    assert list_spent_amounts(api, limit=1) == ["30.00"]


def test_days_end_at_midnight_in_the_given_time_zone(api, user):
    create_purchase_row(user, "1", "2026-01-05T14:59:59Z")
    create_purchase_row(user, "2", "2026-01-05T15:00:00Z")

    totals = list_day_totals(api)

    assert [(datetime.fromisoformat(total["startsAt"]), total["spentAUD"]) for total in totals] == [
        (datetime.fromisoformat("2026-01-05T15:00Z"), "2.00"),
        (datetime.fromisoformat("2026-01-04T15:00Z"), "1.00"),
    ]


def test_total_covers_a_day_of_25_hours(api, user):
    create_purchase_row(user, "1", "2026-04-05T00:30+11:00")
    create_purchase_row(user, "2", "2026-04-05T23:30+10:00")

    assert list_spent_amounts(api, timeZone="Australia/Sydney") == ["3.00"]


def test_total_covers_only_the_matches_of_a_search(api, user):
    create_purchase_row(user, "5", "2026-01-05T01:00Z", merchant_name="Fuglen")
    create_purchase_row(user, "30", "2026-01-05T02:00Z", merchant_name="Suica")

    assert list_spent_amounts(api, search="fuglen") == ["5.00"]


def test_total_includes_holds_and_cash(api, card, purchase):
    purchase.send_event("authorization", "40")
    PurchaseSimulator(card, payment_channel="atm").settle_amount("50")

    assert list_spent_amounts(api) == ["116.00"]


def test_total_leaves_out_loads_and_declines(api, purchase):
    purchase.send_event("authorization", "4000")

    assert list_spent_amounts(api) == []


def test_deposit_counts_only_once_it_is_charged(api, card):
    stay = start_paris_purchase(card, merchant=PARIS_HOTEL)
    stay.send_event("authorization", "100")
    assert list_spent_amounts(api) == []

    stay.send_event("capture", "100")

    assert list_spent_amounts(api) == ["165.00"]


def test_aud_part_of_a_deposit_counts_only_once_it_is_charged(api, user, card):
    fund_wallet(user, "100", "EUR")
    wallet_id = user.wallets.get(currency="AUD").id
    stay = start_paris_purchase(card, merchant=PARIS_HOTEL)
    stay.send_event("authorization", "100")
    stay.send_event("increment", "20")
    assert list_spent_amounts(api, walletId=wallet_id) == []

    stay.send_event("capture", "120")

    assert list_spent_amounts(api, walletId=wallet_id) == ["33.00"]


def test_each_wallet_counts_only_its_own_part_of_a_purchase(api, user, purchase):
    fund_wallet(user, "40", "EUR")
    purchase.send_event("authorization", "40")
    purchase.send_event("capture", "50")

    wallet_ids = dict(user.wallets.values_list("currency", "id"))
    assert list_spent_amounts(api, walletId=wallet_ids["EUR"]) == ["66.00"]
    assert list_spent_amounts(api, walletId=wallet_ids["AUD"]) == ["16.50"]


def test_all_wallets_count_the_whole_price_of_a_purchase_that_two_paid(api, user, purchase):
    fund_wallet(user, "40", "EUR")
    purchase.send_event("authorization", "40")
    purchase.send_event("capture", "50")

    assert list_spent_amounts(api) == ["82.50"]


def test_deposit_in_two_wallets_does_not_lower_the_total_of_the_foreign_one(api, user, card):
    fund_wallet(user, "110", "EUR")
    start_paris_purchase(card).settle_amount("10")
    stay = start_paris_purchase(card, merchant=PARIS_HOTEL)
    stay.send_event("authorization", "100")
    stay.send_event("increment", "20")

    assert list_spent_amounts(api, walletId=user.wallets.get(currency="EUR").id) == ["16.50"]


def test_cash_from_a_hotel_is_no_deposit(api, card):
    start_paris_purchase(card, merchant=PARIS_HOTEL, payment_channel="atm").send_event(
        "authorization", "100"
    )

    assert list_spent_amounts(api) == ["165.00"]


def test_unknown_time_zone_gets_rows_and_no_totals(api, purchase):
    purchase.settle_amount("40")

    page = api.get("/api/v1/transactions", {"timeZone": "../Mars/Olympus"}).json()

    assert (len(page["results"]), page["dayTotals"]) == (2, [])
