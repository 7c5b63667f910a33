import pytest
import typst

from curlew.statements.tests.helpers import (
    MERCHANT_NAMES,
    download_statement,
    pay_merchant,
    read_pdf_text,
)
from curlew.statements.typesetter import load_fonts
from curlew.trips.tests.helpers import create_trip, settle_tokyo_purchase


def test_summary_has_the_opening_balance_totals_and_closing_balance(api, card):
    pay_merchant(card, "Cafe")

    assert "AUD Australian dollar 0.00 500.00 12.50 487.50" in read_pdf_text(api)


def test_current_month_is_marked_as_incomplete(api):
    assert "1 Jan 2027 to 8 Jan 2027 (so far)" in read_pdf_text(api)


def test_trip_statement_has_the_trip_totals(api, card):
    settle_tokyo_purchase(card, "10000")

    text = read_pdf_text(api, tripId=create_trip(api)["id"])

    assert "Spent on this trip AUD 100.00 Budget AUD 2,000.00 Cash back earned AUD 2.00" in text


@pytest.mark.parametrize("legal_name", ["Nguyễn Thị Mai", "O'Brien-Smith", "Suharto"])
def test_legal_name_is_shown_whole(api, user, legal_name):
    user.legal_name = legal_name
    user.save()

    assert legal_name in read_pdf_text(api)


@pytest.mark.parametrize(
    "merchant_name", ["一蘭ラーメン渋谷店", "Phở Thìn", "<b>Bar</b>", '#panic("x") *y*']
)
def test_merchant_name_is_kept(api, card, merchant_name):
    pay_merchant(card, merchant_name)

    assert merchant_name in read_pdf_text(api)


def test_very_long_word_wraps_inside_its_column(api, card):
    pay_merchant(card, "X" * 70)

    assert "X" * 40 not in read_pdf_text(api)


@pytest.mark.parametrize("merchant_name", [*MERCHANT_NAMES, "Ramen 🍜"])
def test_bundled_fonts_have_every_glyph_of_the_name(merchant_name):
    # PDF/A forbids the placeholder glyph, so Typst raises for a character that no font has.
    assert typst.compile(merchant_name.encode(), font_paths=load_fonts(), pdf_standards="a-2b")


def test_text_is_set_in_the_brand_font(api):
    assert b"Inter-Regular" in download_statement(api, "pdf").content
