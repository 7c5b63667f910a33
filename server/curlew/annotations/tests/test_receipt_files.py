from io import BytesIO

from django.core.files.base import ContentFile
from django.core.files.storage import default_storage
from PIL import ExifTags, Image

from curlew.account_closure.tests.helpers import close_account
from curlew.annotations.models import MAX_RECEIPT_COUNT, build_receipt_directory
from curlew.annotations.services import UPLOAD_LIMIT
from curlew.annotations.tests.helpers import (
    count_stored_files,
    create_receipt_file,
    delete_receipt,
    download_receipt,
    get_subject,
    patch_annotation,
    post_receipt,
)
from curlew.groups.tests.helpers import post_expense
from dev.testing.rate_limits import consume_attempts
from dev.testing.uploads import create_upload, encode_image


def add_distinct_receipts(api, subject_path, count):
    uploads = [create_upload("JPEG", (60 + index, 80)) for index in range(count)]
    return [create_receipt_file(api, subject_path, upload) for upload in uploads]


def test_photo_is_stored_without_metadata(api, purchase_path):
    exif = Image.Exif()
    exif[ExifTags.Base.Make] = "Phone maker"
    upload = encode_image(Image.new("RGB", (60, 80)), "JPEG", exif=exif)

    response = download_receipt(api, create_receipt_file(api, purchase_path, upload))

    assert dict(Image.open(BytesIO(response.getvalue())).getexif()) == {}


def test_detail_embeds_a_small_thumbnail(api, purchase_path):
    post_receipt(api, purchase_path, encode_image(Image.effect_noise((2000, 1500), 64), "JPEG"))

    [receipt_file] = get_subject(api, purchase_path)["annotation"]["receiptFiles"]

    assert len(receipt_file["thumbnailDataUri"]) < 10_000 < receipt_file["byteCount"]


def test_pdf_is_downloaded_unchanged_as_an_attachment(api, purchase_path):
    content = create_upload("PDF").read()
    receipt_file = create_receipt_file(api, purchase_path, ContentFile(content, name="bill"))

    response = download_receipt(api, receipt_file)

    assert response.getvalue() == content
    assert response["Content-Disposition"].startswith("attachment")


def test_unreadable_file_is_rejected(api, purchase_path):
    response = post_receipt(api, purchase_path, ContentFile(b"<html>", name="receipt.jpg"))

    assert list(response.json()["fieldErrors"]) == ["file"]


def test_repeated_upload_stores_one_file(api, user, purchase_path):
    post_receipt(api, purchase_path)

    response = post_receipt(api, purchase_path)

    assert len(response.json()["receiptFiles"]) == count_stored_files(user) == 1


def test_receipt_over_the_count_limit_is_rejected(api, purchase_path):
    add_distinct_receipts(api, purchase_path, MAX_RECEIPT_COUNT)

    response = post_receipt(api, purchase_path, create_upload("PDF"))

    assert response.json()["code"] == "too_many_receipts"


def test_repeated_upload_succeeds_at_the_count_limit(api, purchase_path):
    add_distinct_receipts(api, purchase_path, MAX_RECEIPT_COUNT)

    assert post_receipt(api, purchase_path, create_upload("JPEG", (60, 80))).status_code == 201


def test_upload_over_the_daily_limit_is_throttled(api, user, purchase_path):
    consume_attempts(UPLOAD_LIMIT, user.id)

    assert post_receipt(api, purchase_path).status_code == 429


def test_deletion_removes_only_that_file(api, user, purchase_path):
    first_file, second_file = add_distinct_receipts(api, purchase_path, 2)

    delete_receipt(api, first_file)

    assert get_subject(api, purchase_path)["receiptCount"] == count_stored_files(user) == 1
    assert download_receipt(api, second_file).status_code == 200


def test_deletion_also_removes_the_file_of_a_rolled_back_upload(api, user, purchase_path):
    default_storage.save(f"{build_receipt_directory(user.id)}/orphan.jpg", create_upload("JPEG"))

    delete_receipt(api, create_receipt_file(api, purchase_path))

    assert count_stored_files(user) == 0


def test_closure_erases_the_files(api, user, purchase_path):
    post_receipt(api, purchase_path)
    post_receipt(api, f"/expenses/{post_expense(api).json()['id']}")

    close_account(api)

    assert count_stored_files(user) == user.receipt_files.count() == 0


def test_closure_erases_the_notes(api, user, purchase_path):
    patch_annotation(api, purchase_path, note="Physio")
    patch_annotation(api, f"/expenses/{post_expense(api).json()['id']}", note="Physio")

    close_account(api)

    assert "physio" not in str(list(user.transactions.values())).lower()
    assert user.expense_annotations.count() == 0
