"""The stored files of applications."""

from typing import Any

from django.core.files import File
from django.core.files.storage import default_storage

from curlew.core.uploads import create_thumbnail, sanitize_document, sanitize_photo

PORTRAIT_SIZE = (288, 288)


def build_file_fields(*, photo: File | None, document: File | None) -> dict[str, Any]:
    """Return the StudentId fields for the given files. Decoding is slow, so hold no lock."""
    fields: dict[str, Any] = {}
    if photo is not None:
        fields["photo"] = sanitize_photo(photo, field_name="photo")
        fields["portrait"] = create_thumbnail(fields["photo"], PORTRAIT_SIZE)
    if document is not None:
        fields["document"] = sanitize_document(document, field_name="document")
    return fields


def delete_files(*, paths: list[str]) -> None:
    for path in paths:
        default_storage.delete(path)
