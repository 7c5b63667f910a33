import codecs

import pytest

from curlew.statements.tests.helpers import (
    MERCHANT_NAMES,
    download_statement,
    pay_merchant,
    read_csv_rows,
)
from dev.testing.factories import fund_wallet
from dev.testing.purchases import PurchaseSimulator


def test_file_starts_with_the_byte_order_mark_that_excel_needs(api):
    assert download_statement(api, "csv").content.startswith(codecs.BOM_UTF8)


@pytest.mark.parametrize("merchant_name", [*MERCHANT_NAMES, 'Fish, "Chips"', "<b>x</b>"])
def test_merchant_name_is_kept(api, card, merchant_name):
    pay_merchant(card, merchant_name)

    assert read_csv_rows(api)[-2]["Card descriptor"] == merchant_name


@pytest.mark.parametrize("merchant_name", ["=1+1", "+1+1", "-1+1", "@SUM(A1)", "＝1+1"])
def test_merchant_name_that_looks_like_a_formula_stays_text(api, card, merchant_name):
    pay_merchant(card, merchant_name)

    assert read_csv_rows(api)[-2]["Card descriptor"] == f"'{merchant_name}"


def test_reference_that_looks_like_a_formula_stays_text(api, user, card):
    user.transactions.update(reference="=1+1")

    assert read_csv_rows(api)[1]["Reference"] == "'=1+1"


def test_amounts_are_plain_unquoted_numbers(api, user, card):
    fund_wallet(user, "1000")
    pay_merchant(card, "Cafe")

    assert b",-12.50,1487.50," in download_statement(api, "csv").content


def test_foreign_amount_keeps_three_decimals(api, card):
    PurchaseSimulator(card, "KWD", "5").settle_amount("1.255")

    row = read_csv_rows(api)[-2]

    assert (row["Foreign amount"], row["Foreign currency"]) == ("1.255", "KWD")


def test_description_is_the_display_name(api, card):
    pay_merchant(card, "SQ *SALTIE")

    assert read_csv_rows(api)[-2]["Description"] == "Saltie"


def test_display_name_that_looks_like_a_formula_stays_text(api, user, card):
    user.transactions.update(merchant_display_name="=1+1")

    assert read_csv_rows(api)[1]["Description"] == "'=1+1"
