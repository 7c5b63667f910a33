"""Builds files to upload with a student ID."""

from io import BytesIO
from typing import Any

from django.core.files.base import ContentFile
from PIL import Image


def encode_image(image: Image.Image, image_format: str, **options: Any) -> ContentFile:
    """Encode `image` as a file whose name says nothing about `image_format`, which can be PDF."""
    output = BytesIO()
    image.save(output, image_format, **options)
    return ContentFile(output.getvalue(), name="upload")


def create_upload(image_format: str, size: tuple[int, int] = (60, 80)) -> ContentFile:
    return encode_image(Image.new("RGB", size, "teal"), image_format)
