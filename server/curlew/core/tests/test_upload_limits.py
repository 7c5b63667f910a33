import pytest
from django.core.files.base import ContentFile
from PIL import Image

from curlew.core.errors import InvalidFieldError, ServerBusyError
from curlew.core.uploads import DECODING_LIMIT, PIXEL_COUNT_MESSAGE, sanitize_document
from dev.testing.concurrency import occupy_slots
from dev.testing.uploads import create_upload, encode_image

pytestmark = pytest.mark.django_db


def test_50_megapixel_photo_is_reduced_to_the_document_size():
    photo = encode_image(Image.new("L", (8192, 6144)), "JPEG")

    assert Image.open(sanitize_document(photo, "file")).size == (3000, 2250)


def test_image_that_reduces_to_no_rows_is_rejected():
    strip = encode_image(Image.new("L", (60_000, 1)), "JPEG")

    with pytest.raises(InvalidFieldError):
        sanitize_document(strip, "file")


@pytest.mark.parametrize(
    ("image_format", "side_length", "options"),
    [("JPEG", 7200, {}), ("JPEG", 5100, {"progressive": True}), ("PNG", 5100, {})],
)
def test_image_above_its_formats_limit_is_rejected_from_its_header(
    image_format, side_length, options
):
    image = Image.new("1", (side_length, side_length))
    header = encode_image(image, image_format, **options).read(1000)

    with pytest.raises(InvalidFieldError, match=PIXEL_COUNT_MESSAGE):
        sanitize_document(ContentFile(header), "file")


def test_image_is_rejected_while_every_decoding_slot_is_occupied():
    with occupy_slots(DECODING_LIMIT, DECODING_LIMIT.slot_count), pytest.raises(ServerBusyError):
        sanitize_document(create_upload("JPEG"), "file")
