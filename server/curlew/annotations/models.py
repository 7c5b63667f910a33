from pathlib import PurePath
from uuid import UUID

from django.db import models
from django.db.models import Q

from curlew.core.models import BaseModel
from curlew.groups.models import Expense
from curlew.ledger.models import AnnotatedModel, Transaction
from curlew.users.models import User

MAX_RECEIPT_COUNT = 5


class ExpenseAnnotation(AnnotatedModel):
    """One user's annotation of an expense. That of a purchase's owner is on the purchase."""

    user = models.ForeignKey(
        User, on_delete=models.PROTECT, related_name="expense_annotations", db_index=False
    )
    expense = models.ForeignKey(Expense, on_delete=models.PROTECT, related_name="annotations")

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "expense"], name="annotation_unique_expense")
        ]


def build_receipt_directory(user_id: UUID) -> str:
    return f"receipts/{user_id}"


def build_receipt_path(receipt: "ReceiptFile", file_name: str) -> str:
    return f"{build_receipt_directory(receipt.user_id)}/{receipt.id}{PurePath(file_name).suffix}"


class ReceiptFile(BaseModel):
    """A JPEG or a PDF that a user has added to a transaction or an expense."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="receipt_files")
    transaction = models.ForeignKey(
        Transaction, on_delete=models.PROTECT, null=True, related_name="receipt_files"
    )
    expense = models.ForeignKey(
        Expense, on_delete=models.PROTECT, null=True, related_name="receipt_files"
    )
    file = models.FileField(upload_to=build_receipt_path, max_length=120)
    byte_count = models.PositiveIntegerField()
    # The SHA-256 of `file`, by which a repeated upload is recognised.
    content_hash = models.CharField(max_length=64)
    # A small JPEG, which responses embed. Null for a PDF.
    thumbnail = models.BinaryField(null=True)

    class Meta:
        ordering = ["created_at", "id"]
        constraints = [
            models.CheckConstraint(
                condition=Q(transaction=None) ^ Q(expense=None), name="receipt_has_one_subject"
            )
        ]

    @property
    def is_pdf(self) -> bool:
        return str(self.file.name).endswith(".pdf")

    @property
    def content_type(self) -> str:
        return "application/pdf" if self.is_pdf else "image/jpeg"

    @property
    def file_name(self) -> str:
        """The name of a download, such as "receipt-6f1c1c1e.pdf"."""
        return f"receipt-{self.id.hex[:8]}{PurePath(str(self.file.name)).suffix}"
