from curlew.ledger.models import TransactionKind
from curlew.statements.lines import CREDIT_LABELS
from curlew.statements.tests.helpers import read_csv_rows
from dev.testing.purchases import start_paris_purchase


def test_every_transaction_kind_has_a_label():
    assert CREDIT_LABELS.keys() == set(TransactionKind)


def test_line_for_part_of_a_purchase_omits_the_whole_foreign_price(api, card):
    purchase = start_paris_purchase(card)
    purchase.send_event("authorization", "40")
    purchase.send_event("capture", "44")

    tip_row = read_csv_rows(api)[-2]

    assert (tip_row["Amount"], tip_row["Foreign amount"]) == ("-6.60", "")
