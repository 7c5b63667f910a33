from collections.abc import Sequence
from pathlib import PurePath

from django.core.files import File

from curlew.core.text import convert_to_single_line
from curlew.core.uploads import create_thumbnail, sanitize_document
from curlew.support.models import MAX_FILE_NAME_LENGTH, Attachment

THUMBNAIL_SIZE = (192, 192)


def _build_attachment(upload: File) -> Attachment:
    file = sanitize_document(upload, "attachments")
    # The extension follows the content, because the receiving device opens the file by it.
    extension = PurePath(str(file.name)).suffix
    stem = convert_to_single_line(PurePath(str(upload.name)).stem) or "attachment"
    return Attachment(
        file=file,
        file_name=stem[: MAX_FILE_NAME_LENGTH - len(extension)] + extension,
        byte_count=file.size,
        thumbnail=None if extension == ".pdf" else create_thumbnail(file, THUMBNAIL_SIZE),
    )


def build_attachments(uploads: Sequence[File]) -> list[Attachment]:
    """Return unsaved rows for `uploads`. Decoding is slow, so call this before taking a lock."""
    return [_build_attachment(upload) for upload in uploads]
