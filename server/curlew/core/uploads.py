"""Checks uploads by their content. A file's name and declared type are never used."""

import math
from base64 import b64encode
from io import BytesIO

from django.core.files.base import ContentFile, File
from django.http import FileResponse
from PIL import Image, ImageOps
from pillow_heif import register_heif_opener

from curlew.core.concurrency_limits import ConcurrencyLimit
from curlew.core.errors import InvalidFieldError

MAX_FILE_MEGABYTES = 10
MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1024 * 1024
# An image at either pixel limit takes up to 350 MB to decode.
MAX_CAMERA_PIXEL_COUNT = 51_000_000
MAX_OTHER_PIXEL_COUNT = 25_000_000
DECODING_LIMIT = ConcurrencyLimit("image_decoding", slot_count=3)
IMAGE_FORMATS = ["JPEG", "PNG", "HEIF"]

MAX_PHOTO_SIZE = (1200, 1200)
MAX_DOCUMENT_SIZE = (3000, 3000)
JPEG_QUALITY = 85

# Pillow and libheif raise these for unknown, truncated and corrupt files.
DECODING_ERRORS = (OSError, ValueError, SyntaxError, EOFError, RuntimeError)
UNREADABLE_PHOTO_MESSAGE = "We couldn't open that photo. Choose a JPEG, PNG or HEIC file."
UNREADABLE_DOCUMENT_MESSAGE = (
    "We couldn't open that document. Choose a PDF, JPEG, PNG or HEIC file."
)
PIXEL_COUNT_MESSAGE = "That picture's resolution is too high. Choose a smaller one."

register_heif_opener()


def _read_upload(upload: File, field_name: str) -> bytes:
    if upload.size > MAX_FILE_BYTES:
        raise InvalidFieldError(field_name, f"Choose a file of up to {MAX_FILE_MEGABYTES} MB.")
    return b"".join(upload.chunks())


def _is_pdf(content: bytes) -> bool:
    return content.startswith(b"%PDF-") and b"%%EOF" in content


def _get_max_pixel_count(image: Image.Image) -> int:
    # Cameras write neither PNG nor progressive JPEG, which take the most memory per pixel.
    if image.format == "PNG" or image.info.get("progressive"):
        return MAX_OTHER_PIXEL_COUNT
    return MAX_CAMERA_PIXEL_COUNT


def _convert_to_8_bit(image: Image.Image) -> Image.Image:
    if image.mode != "I;16":
        return image
    # Image.convert alone clips 16-bit greyscale, which turns a scan white.
    return image.point(lambda level: level / 256).convert("L")


def _reduce_image(image: Image.Image, max_size: tuple[int, int]) -> Image.Image:
    scale = min(max_size[0] / image.width, max_size[1] / image.height)
    # A JPEG is then decoded at as little as an eighth of its width. `thumbnail` alone asks for
    # twice `max_size` on both sides, and so decodes almost every photo whole.
    image.draft(None, (math.ceil(image.width * scale), math.ceil(image.height * scale)))
    reduced_image = _convert_to_8_bit(image)
    reduced_image.thumbnail(max_size)
    ImageOps.exif_transpose(reduced_image, in_place=True)
    return reduced_image


def _encode_jpeg(image: Image.Image) -> bytes:
    # A new image has none of the source's metadata, and fills transparent areas.
    canvas = Image.new("RGB", image.size, "white")
    foreground = image.convert("RGBA")
    canvas.paste(foreground, mask=foreground)
    output = BytesIO()
    canvas.save(output, "JPEG", quality=JPEG_QUALITY)
    return output.getvalue()


def _sanitize_image(
    content: bytes, field_name: str, max_size: tuple[int, int], unreadable_message: str
) -> bytes:
    """Return `content` as an upright JPEG that fits `max_size` and has no metadata."""
    try:
        # Image.open reads only the header, so an oversized image is never decoded.
        with Image.open(BytesIO(content), formats=IMAGE_FORMATS) as image:
            if image.width * image.height > _get_max_pixel_count(image):
                raise InvalidFieldError(field_name, PIXEL_COUNT_MESSAGE)
            with DECODING_LIMIT.acquire_slot():
                return _encode_jpeg(_reduce_image(image, max_size))
    except (Image.DecompressionBombError, MemoryError) as error:
        raise InvalidFieldError(field_name, PIXEL_COUNT_MESSAGE) from error
    except DECODING_ERRORS as error:
        raise InvalidFieldError(field_name, unreadable_message) from error


def sanitize_photo(upload: File, field_name: str) -> ContentFile:
    content = _read_upload(upload, field_name)
    jpeg = _sanitize_image(content, field_name, MAX_PHOTO_SIZE, UNREADABLE_PHOTO_MESSAGE)
    return ContentFile(jpeg, name="photo.jpg")


def sanitize_document(upload: File, field_name: str) -> ContentFile:
    content = _read_upload(upload, field_name)
    if _is_pdf(content):
        return ContentFile(content, name="document.pdf")
    jpeg = _sanitize_image(content, field_name, MAX_DOCUMENT_SIZE, UNREADABLE_DOCUMENT_MESSAGE)
    return ContentFile(jpeg, name="document.jpg")


def create_thumbnail(sanitized_image: ContentFile, size: tuple[int, int]) -> bytes:
    with Image.open(sanitized_image) as image:
        return _encode_jpeg(ImageOps.fit(image, size))


def encode_data_uri(jpeg: bytes | memoryview) -> str:
    return f"data:image/jpeg;base64,{b64encode(jpeg).decode()}"


def build_upload_response(file: File, file_name: str = "") -> FileResponse:
    """Return the stored result of `sanitize_photo` or `sanitize_document`."""
    # A PDF is stored unchanged and can contain scripts, so it must not open on this origin.
    is_pdf = str(file.name).endswith(".pdf")
    return FileResponse(
        file.open("rb"),
        filename=file_name,
        content_type="application/pdf" if is_pdf else "image/jpeg",
        as_attachment=is_pdf,
    )
