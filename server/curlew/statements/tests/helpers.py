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


def download_statement(api, file_format, **period):
    query = {"format": file_format, **(period or {"month": "2027-01"})}
    return api.get("/api/v1/statements/download", query)


def read_csv_rows(api, **period):
    text = download_statement(api, "csv", **period).content.decode("utf-8-sig")
    return list(csv.DictReader(io.StringIO(text)))


def read_pdf_text(api, **period):
    reader = PdfReader(io.BytesIO(download_statement(api, "pdf", **period).content))
    return " ".join(" ".join(page.extract_text() for page in reader.pages).split())


def pay_merchant(card, merchant_name):
    merchant = DEFAULT_MERCHANT | {"name": merchant_name}
    PurchaseSimulator(card, merchant=merchant).settle_amount("12.50")
