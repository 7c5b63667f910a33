import base64
from io import BytesIO

from django.core.files.base import ContentFile
from PIL import Image

from curlew.support.attachments import THUMBNAIL_SIZE
from curlew.support.models import MAX_ATTACHMENT_COUNT, MAX_FILE_NAME_LENGTH
from curlew.support.tests.helpers import post_message
from dev.testing.uploads import create_upload


def create_named_upload(image_format, file_name):
    return ContentFile(create_upload(image_format).read(), name=file_name)


def attach_file(api, case, upload):
    return post_message(api, case, attachments=[upload]).json()["attachments"][0]


def download_attachment(api, attachment):
    return api.get(f"/api/v1/support-attachments/{attachment['id']}")


def test_pdf_downloads_unchanged(api, case):
    content = create_upload("PDF").read()
    attachment = attach_file(api, case, ContentFile(content, name="bill.pdf"))

    response = download_attachment(api, attachment)

    assert (response["Content-Type"], response.getvalue()) == ("application/pdf", content)


def test_heic_photo_downloads_as_a_jpeg(api, case):
    attachment = attach_file(api, case, create_upload("HEIF"))

    content = download_attachment(api, attachment).getvalue()

    assert Image.open(BytesIO(content)).format == "JPEG"


def test_photo_embeds_its_thumbnail(api, case):
    data_uri = attach_file(api, case, create_upload("PNG"))["thumbnailDataUri"]

    jpeg = base64.b64decode(data_uri.removeprefix("data:image/jpeg;base64,"))
    assert Image.open(BytesIO(jpeg)).size == THUMBNAIL_SIZE


def test_extension_follows_the_content(api, case):
    attachment = attach_file(api, case, create_named_upload("PDF", "Hôtel bill.html"))

    assert attachment["fileName"] == "Hôtel bill.pdf"


def test_long_file_name_is_shortened(api, case):
    attachment = attach_file(api, case, create_named_upload("PDF", "a" * 200 + ".pdf"))

    assert attachment["fileName"] == "a" * (MAX_FILE_NAME_LENGTH - 4) + ".pdf"


def test_attachments_keep_their_order(api, case):
    uploads = [create_named_upload("PDF", f"{name}.pdf") for name in "cab"]

    attachments = post_message(api, case, attachments=uploads).json()["attachments"]

    assert [attachment["fileName"] for attachment in attachments] == ["c.pdf", "a.pdf", "b.pdf"]


def test_unreadable_file_rejects_the_whole_message(api, case):
    uploads = [create_upload("PNG"), ContentFile(b"<html>", name="photo.jpg")]

    response = post_message(api, case, text="See these.", attachments=uploads)

    assert list(response.json()["fieldErrors"]) == ["attachments"]
    assert case.messages.count() == 1


def test_too_many_files_are_rejected(api, case):
    uploads = [create_upload("PNG") for _ in range(MAX_ATTACHMENT_COUNT + 1)]

    response = post_message(api, case, attachments=uploads)

    assert response.json()["message"] == "Attach up to 5 files."
