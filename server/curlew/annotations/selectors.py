from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from curlew.annotations.models import ExpenseAnnotation, ReceiptFile
from curlew.groups.models import Expense
from curlew.ledger.models import Transaction, TransactionKind, TransactionState
from curlew.users.models import User

# The row that stores one user's note, Work tag and receipt count.
AnnotatedRecord = Transaction | ExpenseAnnotation


def get_transaction_record(transaction: Transaction) -> Transaction:
    """A second wallet's row has the annotation of its parent."""
    return transaction.parent or transaction


def get_expense_record(*, user: User, expense: Expense) -> AnnotatedRecord:
    """Return the user's purchase that `expense` shares, or else their row, which can be unsaved."""
    if expense.author_id == user.id and expense.source_transaction is not None:
        return expense.source_transaction
    stored_record = user.expense_annotations.filter(expense=expense).first()
    return stored_record or ExpenseAnnotation(user=user, expense=expense)


def is_spending(record: AnnotatedRecord) -> bool:
    """Return whether `record` is an expense, a purchase that was not declined, or a paid share."""
    if isinstance(record, ExpenseAnnotation):
        return True
    if record.kind == TransactionKind.CARD_PURCHASE:
        return record.state != TransactionState.DECLINED
    return hasattr(record, "paid_share")


def is_category_editable(transaction: Transaction) -> bool:
    """Withdrawn cash takes the categories of the expenses that it pays."""
    return is_spending(transaction) and not transaction.is_cash_withdrawal


def get_receipt_lookups(record: AnnotatedRecord) -> dict[str, UUID]:
    """Return the field values that every ReceiptFile of `record` has."""
    if isinstance(record, ExpenseAnnotation):
        return {"user_id": record.user_id, "expense_id": record.expense_id}
    return {"user_id": record.user_id, "transaction_id": record.id}


def list_receipt_files(record: AnnotatedRecord) -> QuerySet[ReceiptFile]:
    if record.receipt_count == 0:
        return ReceiptFile.objects.none()
    return ReceiptFile.objects.filter(**get_receipt_lookups(record))


def get_receipt_file(*, user: User, receipt_file_id: UUID) -> ReceiptFile:
    return get_object_or_404(user.receipt_files, id=receipt_file_id)
