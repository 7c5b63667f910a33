"""Builds files to upload in tests."""

from io import BytesIO
from typing import Any

from django.core.files.base import ContentFile
from PIL import Image

# The app scales a photo down to this.
RECEIPT_PHOTO_SIZE = (1800, 2400)


def encode_image(image: Image.Image, image_format: str, **options: Any) -> ContentFile:
    """Encode `image` as a file whose name says nothing about `image_format`, which can be PDF."""
    output = BytesIO()
    image.save(output, image_format, **options)
    return ContentFile(output.getvalue(), name="upload")


def create_upload(image_format: str, size: tuple[int, int] = (60, 80)) -> ContentFile:
    return encode_image(Image.new("RGB", size, "teal"), image_format)
