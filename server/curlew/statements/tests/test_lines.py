import pytest

from curlew.ledger.models import TransactionKind
from curlew.loads.tests.helpers import create_funding_card, create_load, send_processor_event
from curlew.sends.payouts import return_payout
from curlew.sends.tests.helpers import withdraw_wallets
from curlew.statements.lines import CREDIT_LABELS
from curlew.statements.tests.helpers import read_csv_rows, read_pdf_text
from dev.testing.purchases import start_paris_purchase

PRICE_COLUMNS = ["Amount", "Foreign amount", "Foreign currency", "Rate", "Whole amount"]


def read_columns(api, columns, **period):
    return [tuple(row[column] for column in columns) for row in read_csv_rows(api, **period)[1:-1]]


def test_every_transaction_kind_has_a_label():
    assert CREDIT_LABELS.keys() == set(TransactionKind)


@pytest.mark.parametrize(
    ("rate", "expected_lines"),
    [
        ("1.6", [("-66.00", "40.00", "EUR", "0.625", "64.00"), ("2.00", "", "", "", "")]),
        ("2", [("-66.00", "40.00", "EUR", "0.5", "80.00"), ("-14.00", "", "", "", "")]),
    ],
)
def test_purchase_that_settles_at_another_rate_has_its_price_once(api, card, rate, expected_lines):
    purchase = start_paris_purchase(card)
    purchase.send_event("authorization", "40")
    purchase.send_event("capture", "40", rate=rate)

    assert read_columns(api, PRICE_COLUMNS)[1:] == expected_lines


def test_difference_in_the_next_month_has_the_price(api, card, clock):
    purchase = start_paris_purchase(card)
    purchase.send_event("authorization", "40")
    clock.move_to("2027-02-01T12:00+11:00")
    purchase.send_event("capture", "40", rate="2")

    assert read_columns(api, ["Type", *PRICE_COLUMNS], month="2027-02") == [
        ("Charged above hold", "-14.00", "40.00", "EUR", "0.5", "80.00")
    ]


def test_pdf_has_the_price_of_a_purchase_that_settles_at_another_rate(api, card):
    purchase = start_paris_purchase(card)
    purchase.send_event("authorization", "40")
    purchase.send_event("capture", "40", rate="1.6")

    assert "EUR 40.00 at 0.625 = AUD 64.00 in total" in read_pdf_text(api)


def test_chargeback_and_its_reversal_have_their_own_labels(api, user):
    create_load(api, create_funding_card(api))
    for event_type in ("chargeback_debited", "chargeback_reversed"):
        send_processor_event(event_type, user.loads.get().charge_ref)

    assert read_columns(api, ["Type", "Amount"]) == [
        ("Load", "100.00"),
        ("Chargeback", "-100.00"),
        ("Chargeback reversed", "100.00"),
    ]


def test_bank_withdrawal_and_its_return_have_their_own_labels(api, user, card):
    withdraw_wallets(api, "AUD")
    return_payout(payout_id=user.bank_payouts.get().id, reason="Account closed")

    assert read_columns(api, ["Type", "Amount"])[1:] == [
        ("Withdrawal", "-500.00"),
        ("Withdrawal returned", "500.00"),
    ]
