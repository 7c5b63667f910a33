"""A `subject_path` is that of a transaction or an expense, such as "/expenses/<id>"."""

from django.core.files.storage import default_storage

from curlew.annotations.models import build_receipt_directory
from curlew.outbox.tasks import deliver_overdue_messages
from dev.testing.uploads import create_upload


def get_purchase_path(purchase):
    return f"/transactions/{purchase.get_record().transaction_id}"


def get_subject(api, subject_path):
    return api.get(f"/api/v1{subject_path}").json()


def patch_annotation(api, subject_path, **fields):
    return api.patch(f"/api/v1{subject_path}/annotation", fields)


def post_receipt(api, subject_path, file=None):
    body = {"file": create_upload("JPEG") if file is None else file}
    return api.post(f"/api/v1{subject_path}/receipt-files", body, format="multipart")


def create_receipt_file(api, subject_path, file=None):
    return post_receipt(api, subject_path, file).json()["receiptFiles"][-1]


def download_receipt(api, receipt_file):
    return api.get(f"/api/v1/receipt-files/{receipt_file['id']}")


def delete_receipt(api, receipt_file):
    return api.delete(f"/api/v1/receipt-files/{receipt_file['id']}")


def count_stored_files(user):
    """Run the queued deletions, and count the files in the user's directory."""
    deliver_overdue_messages()
    _, file_names = default_storage.listdir(build_receipt_directory(user.id))
    return len(file_names)
