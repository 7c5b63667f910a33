import base64
from io import BytesIO

import pytest
from django.core.files.base import ContentFile
from PIL import ExifTags, Image

from curlew.core.uploads import MAX_FILE_BYTES, PIXEL_COUNT_MESSAGE
from curlew.students.files import PORTRAIT_SIZE
from curlew.students.services import UPLOAD_LIMIT
from curlew.students.tests.helpers import create_pending_id, post_student_id
from dev.testing.uploads import create_upload, encode_image

FILE_FIELDS = ["photo", "document"]


def create_rotated_upload(image_format):
    """Return an 80 x 60 image with a GPS tag, whose white left half is its top when upright."""
    image = Image.new("RGB", (80, 60), "black")
    image.paste("white", (0, 0, 40, 60))
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSLatitudeRef: "S"}
    return encode_image(image, image_format, exif=exif.tobytes(), xmp=b"<home/>", comment="Home")


def create_pdf(byte_count):
    return ContentFile(create_upload("PDF").read().ljust(byte_count), name="enrolment.pdf")


def download_file(api, student_id, field_name):
    return api.get(f"/api/v1/student-id/{student_id.id}/{field_name}")


def download_image(api, student_id, field_name):
    return Image.open(BytesIO(download_file(api, student_id, field_name).getvalue()))


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_photo_is_turned_upright(api, image_format):
    student_id = create_pending_id(api, photo=create_rotated_upload(image_format))

    photo = download_image(api, student_id, "photo").convert("L")

    assert photo.size == (60, 80)
    assert photo.getpixel((30, 10)) > photo.getpixel((30, 70))


@pytest.mark.parametrize("field_name", FILE_FIELDS)
@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF"])
def test_image_is_stripped_of_metadata(api, image_format, field_name):
    student_id = create_pending_id(api, **{field_name: create_rotated_upload(image_format)})

    image = download_image(api, student_id, field_name)

    assert [segment_name for segment_name, _ in image.applist] == ["APP0"]


@pytest.mark.parametrize("mode", ["1", "P", "LA", "I;16"])
def test_large_scan_in_any_png_mode_is_accepted(api, mode):
    scan = encode_image(Image.new(mode, (5000, 100)), "PNG")

    assert post_student_id(api, photo=scan).status_code == 201


def test_16_bit_scan_keeps_its_shades(api):
    scan = encode_image(Image.new("I;16", (60, 80), 0x4000), "PNG")
    student_id = create_pending_id(api, document=scan)

    assert download_image(api, student_id, "document").getpixel((0, 0)) == (0x40, 0x40, 0x40)


def test_transparent_background_becomes_white(api):
    student_id = create_pending_id(api, document=encode_image(Image.new("RGBA", (60, 80)), "PNG"))

    assert download_image(api, student_id, "document").getpixel((0, 0)) == (255, 255, 255)


def test_response_embeds_a_square_portrait(api):
    data_uri = post_student_id(api).json()["portraitDataUri"]

    jpeg = base64.b64decode(data_uri.removeprefix("data:image/jpeg;base64,"))

    assert Image.open(BytesIO(jpeg)).size == PORTRAIT_SIZE


def test_pdf_is_served_as_a_pdf(api):
    response = download_file(api, create_pending_id(api), "document")

    assert (response["Content-Type"], response.getvalue()[:5]) == ("application/pdf", b"%PDF-")


@pytest.mark.parametrize("image_format", ["PDF", "GIF"])
def test_photo_in_another_format_is_rejected(api, image_format):
    response = post_student_id(api, photo=create_upload(image_format))

    assert list(response.json()["fieldErrors"]) == ["photo"]


def test_web_page_named_as_a_pdf_is_rejected(api):
    response = post_student_id(api, document=ContentFile(b"<html></html>", name="enrolment.pdf"))

    assert list(response.json()["fieldErrors"]) == ["document"]


@pytest.mark.parametrize("image_format", ["JPEG", "PNG", "HEIF", "PDF"])
def test_truncated_document_is_rejected(api, image_format):
    content = encode_image(Image.effect_noise((200, 200), 50), image_format).read()

    response = post_student_id(api, document=ContentFile(content[:-2000], name="enrolment"))

    assert list(response.json()["fieldErrors"]) == ["document"]


def test_file_of_exactly_10_mb_is_accepted(api):
    assert post_student_id(api, document=create_pdf(MAX_FILE_BYTES)).status_code == 201


def test_file_above_10_mb_is_rejected(api):
    response = post_student_id(api, document=create_pdf(MAX_FILE_BYTES + 1))

    assert response.json()["fieldErrors"] == {"document": ["Choose a file of up to 10 MB."]}


@pytest.mark.parametrize("side_length", [9_000, 14_000])
def test_huge_pixel_count_is_rejected_from_the_header_alone(api, side_length):
    header = encode_image(Image.new("1", (side_length, side_length)), "PNG").read(100)

    response = post_student_id(api, photo=ContentFile(header, name="photo.png"))

    assert response.json()["message"] == PIXEL_COUNT_MESSAGE


def test_rejected_uploads_count_toward_the_hourly_limit(api):
    for _ in range(UPLOAD_LIMIT.max_attempts):
        post_student_id(api, photo=create_upload("GIF"))

    assert post_student_id(api).json()["code"] == "throttled"


def test_photo_url_serves_an_image_loader(api):
    photo_url = post_student_id(api).json()["photoUrl"]

    response = api.get(photo_url, headers={"Accept": "image/*"})

    assert Image.open(BytesIO(response.getvalue())).format == "JPEG"


def test_photo_is_not_cacheable(api):
    assert download_file(api, create_pending_id(api), "photo")["Cache-Control"] == "no-store"


def test_photo_url_ignores_a_trailing_slash_in_the_public_url(api, settings):
    settings.PUBLIC_URL = "https://curlew.example/"

    assert post_student_id(api).json()["photoUrl"].startswith("https://curlew.example/api/v1/")
