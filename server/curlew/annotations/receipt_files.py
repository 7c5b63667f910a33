"""The stored files of receipts."""

from hashlib import sha256
from uuid import UUID

from django.core.files import File
from django.core.files.storage import default_storage
from django.db.transaction import atomic

from curlew.annotations.models import ReceiptFile, build_receipt_directory
from curlew.core.uploads import create_thumbnail, sanitize_document
from curlew.users.guards import lock_user

THUMBNAIL_SIZE = (132, 132)


def build_receipt_file(upload: File) -> ReceiptFile:
    """Return an unsaved row with no owner. Decoding is slow, so call this before taking a lock."""
    file = sanitize_document(upload, "file")
    receipt_file = ReceiptFile(
        file=file, byte_count=file.size, content_hash=sha256(file.read()).hexdigest()
    )
    if not receipt_file.is_pdf:
        receipt_file.thumbnail = create_thumbnail(file, THUMBNAIL_SIZE)
    return receipt_file


def delete_unreferenced_files(*, user_id: str) -> None:
    """Delete the user's files that have no ReceiptFile, also those of a rolled-back upload."""
    directory = build_receipt_directory(UUID(user_id))
    if not default_storage.exists(directory):
        return
    _, file_names = default_storage.listdir(directory)
    with atomic():
        # An upload writes its file under this lock, so that of each listed file has now ended.
        user = lock_user(UUID(user_id))
    referenced_paths = set(user.receipt_files.values_list("file", flat=True))
    for path in {f"{directory}/{file_name}" for file_name in file_names} - referenced_paths:
        default_storage.delete(path)
