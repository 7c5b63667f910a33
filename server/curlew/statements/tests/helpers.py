import csv
import io

from pypdf import PdfReader

from dev.card_events import DEFAULT_MERCHANT
from dev.testing.purchases import PurchaseSimulator

MERCHANT_NAMES = [
    "一蘭ラーメン渋谷店",
    "ｾﾌﾞﾝｲﾚﾌﾞﾝ",
    "Phở Thìn Lò Đúc Nguyễn Huệ",
    "海底捞火锅",
    "鼎泰豐臺灣",
    "명동교자",
    "ร้านก๋วยเตี๋ยว",
    "مطعم الفنر",
    "दिल्ली चाट भंडार",
]


def _build_query(file_format, query):
    """The period defaults to January 2027."""
    has_period = query.keys() & {"month", "tripId", "startDate"}
    return {"format": file_format} | ({} if has_period else {"month": "2027-01"}) | query


def download_statement(api, file_format, **period):
    return api.get("/api/v1/statements/download", _build_query(file_format, period))


def download_expenses(api, file_format, **query):
    return api.get("/api/v1/expense-exports/download", _build_query(file_format, query))


def get_expense_file(api, **query):
    return api.get("/api/v1/expense-exports/file", _build_query("pdf", query)).json()


def _parse_csv(response):
    assert response.status_code == 200, response.content
    return list(csv.DictReader(io.StringIO(response.content.decode("utf-8-sig"))))


def read_csv_rows(api, **period):
    return _parse_csv(download_statement(api, "csv", **period))


def read_expense_rows(api, **query):
    return _parse_csv(download_expenses(api, "csv", **query))


def extract_pdf_text(reader):
    return " ".join(" ".join(page.extract_text() for page in reader.pages).split())


def read_pdf_text(api, **period):
    return extract_pdf_text(PdfReader(io.BytesIO(download_statement(api, "pdf", **period).content)))


def pay_merchant(card, merchant_name):
    purchase = PurchaseSimulator(card, merchant=DEFAULT_MERCHANT | {"name": merchant_name})
    purchase.settle_amount("12.50")
    return purchase
