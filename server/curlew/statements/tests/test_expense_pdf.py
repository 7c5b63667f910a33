import io
import os

import pytest
import typst
from django.core.files.base import ContentFile
from PIL import Image
from pypdf import PdfReader, PdfWriter
from pypdf.actions import JavaScript
from pypdf.annotations import FreeText, Link

from curlew.annotations.tests.helpers import get_purchase_path, patch_annotation, post_receipt
from curlew.statements import typesetting
from curlew.statements.expenses import services
from curlew.statements.files import DOWNLOAD_LIMIT, PDF
from curlew.statements.receipt_limits import MAX_PAGE_COUNT
from curlew.statements.tests.helpers import (
    download_expenses,
    extract_pdf_text,
    get_expense_file,
    pay_merchant,
)
from curlew.trips.tests.helpers import add_yen_expense, withdraw_yen
from dev.testing.rate_limits import consume_attempts
from dev.testing.uploads import create_upload, encode_image

CORRUPT_PDF = b"%PDF-1.4 no objects %%EOF"
ANNOTATION_RECTANGLE = (50, 50, 200, 100)


@pytest.fixture
def purchase_path(card):
    return get_purchase_path(pay_merchant(card, "Cafe"))


def create_invoice(page_count=1, **options):
    pages = [f"Invoice page {index + 1}" for index in range(page_count)]
    return typst.compile(" #pagebreak() ".join(pages).encode(), **options)


def encode_pdf(writer):
    output = io.BytesIO()
    writer.write(output)
    return output.getvalue()


def encrypt_pdf(content, password):
    writer = PdfWriter(clone_from=io.BytesIO(content))
    writer.encrypt(password, "owner password", algorithm="AES-256")
    return encode_pdf(writer)


def add_pdf_receipt(api, subject_path, content):
    assert post_receipt(api, subject_path, ContentFile(content, name="upload")).status_code < 300


def read_export(api, **query):
    return PdfReader(io.BytesIO(download_expenses(api, "pdf", **query).content))


def test_row_has_its_local_price_rate_and_value(api):
    add_yen_expense(api, "3000")

    assert "JPY 3,000 at 100 30.00 30.00 Total (AUD) 30.00" in extract_pdf_text(read_export(api))


def test_note_that_looks_like_markup_stays_text(api, purchase_path):
    patch_annotation(api, purchase_path, note='#panic("x") *y* <b>')

    assert '#panic("x") *y* <b>' in extract_pdf_text(read_export(api))


def test_period_with_no_expense_has_a_total_of_zero(api):
    assert "Total (AUD) 0.00" in extract_pdf_text(read_export(api))


def test_cash_outside_a_trip_counts_once_as_the_footnote_says(api, card):
    withdraw_yen(card, "10000")
    add_yen_expense(api, "3000")

    text = extract_pdf_text(read_export(api))

    assert "Total (AUD) 100.00" in text
    assert "A cash withdrawal counts only what no cash expense explains." in text


def test_photo_is_on_a_page_with_its_row(api, purchase_path, clock):
    clock.move_to("2027-01-09T12:00+11:00")
    expense = add_yen_expense(api, "900", title="Taxi", date="2027-01-09")
    post_receipt(api, f"/expenses/{expense['id']}")

    page = read_export(api).pages[-1]

    assert "Row 2 · Taxi" in page.extract_text()
    assert [image.image.size for image in page.images] == [(60, 80)]


def test_detailed_photo_stays_within_the_estimated_size(api, purchase_path):
    noise = Image.frombytes("RGB", (1800, 2400), os.urandom(1800 * 2400 * 3))
    post_receipt(api, purchase_path, encode_image(noise, "JPEG"))

    byte_count = len(download_expenses(api, "pdf").content)
    base_byte_count = len(download_expenses(api, "pdf", includesReceipts=False).content)

    assert byte_count - base_byte_count < get_expense_file(api)["receiptByteCount"] * 1.05


@pytest.mark.parametrize(
    "create_content",
    [
        lambda: create_invoice(2),
        lambda: create_invoice(2, pdf_standards="2.0"),
        lambda: encrypt_pdf(create_invoice(2), password=""),
    ],
    ids=["plain", "version 2.0", "encrypted with no password"],
)
def test_each_page_of_a_pdf_receipt_is_labelled(api, purchase_path, create_content):
    add_pdf_receipt(api, purchase_path, create_content())

    text = read_export(api).pages[-1].extract_text()

    assert "Row 1 · Cafe" in text
    assert "Invoice page 2" in text


@pytest.mark.parametrize(
    "create_content",
    [lambda: CORRUPT_PDF, lambda: encrypt_pdf(create_invoice(), password="secret")],
    ids=["corrupt", "encrypted"],
)
def test_unreadable_pdf_receipt_is_reported_and_attached(api, purchase_path, create_content):
    content = create_content()
    add_pdf_receipt(api, purchase_path, content)

    export = read_export(api)

    assert "needs a password, is damaged" in extract_pdf_text(export)
    assert dict(export.attachments) == {"row-1-receipt-1.pdf": [content]}


def test_long_pdf_receipt_is_cut_and_attached(api, purchase_path):
    content = create_invoice(MAX_PAGE_COUNT + 1)
    add_pdf_receipt(api, purchase_path, content)

    export = read_export(api)

    assert len(export.pages) == 1 + MAX_PAGE_COUNT
    assert dict(export.attachments) == {"row-1-receipt-1.pdf": [content]}


@pytest.mark.parametrize(
    "annotation",
    [
        FreeText(text="Paid in cash", rect=ANNOTATION_RECTANGLE),
        {"/Subtype": "/Widget", "/FT": "/Tx", "/T": "Total", "/Rect": list(ANNOTATION_RECTANGLE)},
    ],
    ids=["markup", "form field"],
)
def test_pdf_receipt_with_an_annotation_is_attached(api, purchase_path, annotation):
    writer = PdfWriter(clone_from=io.BytesIO(create_invoice()))
    writer.add_annotation(0, annotation)
    content = encode_pdf(writer)
    add_pdf_receipt(api, purchase_path, content)

    assert dict(read_export(api).attachments) == {"row-1-receipt-1.pdf": [content]}


def test_scripts_and_links_of_a_pdf_receipt_are_dropped(api, purchase_path):
    writer = PdfWriter(clone_from=io.BytesIO(create_invoice()))
    writer.add_open_action(JavaScript("this.print();"))
    writer.add_annotation(0, Link(rect=ANNOTATION_RECTANGLE, url="https://shop.example"))
    add_pdf_receipt(api, purchase_path, encode_pdf(writer))

    export = read_export(api)

    assert "Invoice page 1" in export.pages[-1].extract_text()
    assert not export.pages[-1].annotations
    # This tree holds a document's scripts and attachments.
    assert "/Names" not in export.root_object


def test_lost_file_is_reported(api, user, purchase_path):
    post_receipt(api, purchase_path)
    user.receipt_files.get().file.delete(save=False)

    assert "be opened. Add it again in Curlew." in extract_pdf_text(read_export(api))


def test_receipts_can_be_left_out(api, purchase_path):
    post_receipt(api, purchase_path)

    assert len(read_export(api, includesReceipts=False).pages) == 1


@pytest.mark.parametrize("endpoint", ["file", "download"])
@pytest.mark.parametrize(
    ("module", "limit_name", "limit", "expected_advice"),
    [
        (services, "MAX_ROW_COUNTS", {PDF: 0}, "Choose CSV or a shorter period."),
        (services, "MAX_PURCHASE_COUNT", 0, "Choose a shorter period."),
        (services, "MAX_RECEIPT_COUNT", 0, "leave the receipts out."),
        (services, "MAX_RECEIPT_MEGABYTES", 0, "leave the receipts out."),
        (typesetting, "MAX_CHARACTER_COUNT", 5, "Choose CSV or a shorter period."),
    ],
)
def test_export_over_a_limit_says_what_to_do(
    api, purchase_path, monkeypatch, endpoint, module, limit_name, limit, expected_advice
):
    post_receipt(api, purchase_path, create_upload("JPEG"))
    monkeypatch.setattr(module, limit_name, limit)

    query = {"format": "pdf", "month": "2027-01"}
    error = api.get(f"/api/v1/expense-exports/{endpoint}", query).json()

    assert error["code"] == "statement_too_long"
    assert error["message"].endswith(expected_advice)


@pytest.mark.parametrize("limit", [DOWNLOAD_LIMIT, services.PREPARATION_LIMIT])
def test_exports_are_throttled(api, user, limit):
    consume_attempts(limit, user.id)

    assert download_expenses(api, "csv").json()["code"] == "throttled"
