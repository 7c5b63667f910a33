"""Writes annotations.

Each write loads its row after taking the user's lock. So does an issuer event, which saves the
whole Transaction, and therefore neither overwrites the other.
"""

from datetime import timedelta
from typing import TypedDict, Unpack
from uuid import UUID

from django.core.files import File
from django.db.models import Q, QuerySet
from django.db.transaction import atomic
from django.shortcuts import get_object_or_404
from django.utils import timezone

from curlew.annotations.errors import NotSpendingError, TooManyReceiptsError
from curlew.annotations.models import MAX_RECEIPT_COUNT, ExpenseAnnotation, ReceiptFile
from curlew.annotations.receipt_files import build_receipt_file, delete_unreferenced_files
from curlew.annotations.selectors import (
    AnnotatedRecord,
    get_expense_record,
    get_receipt_file,
    get_receipt_lookups,
    get_transaction_record,
    is_category_editable,
    is_spending,
    list_receipt_files,
)
from curlew.core.errors import InvalidFieldError
from curlew.core.rate_limits import RateLimit
from curlew.groups.errors import ExpenseDeletedError
from curlew.groups.selectors import get_expense
from curlew.ledger.models import Transaction
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.outbox.services import enqueue_call
from curlew.users.guards import lock_open_user, lock_user
from curlew.users.models import User

UPLOAD_LIMIT = RateLimit("receipt_upload", 200, timedelta(days=1))
# Any member can delete a group's expense, so the others get this long to save their receipts.
DELETED_EXPENSE_RETENTION = timedelta(days=30)


class AnnotationFields(TypedDict, total=False):
    """An omitted field keeps its value."""

    note: str
    is_work: bool
    custom_category: str


def _lock_transaction_record(user: User, transaction_id: UUID) -> Transaction:
    lock_open_user(user.id)
    return get_transaction_record(get_object_or_404(user.transactions, id=transaction_id))


def _lock_expense_record(user: User, expense_id: UUID) -> AnnotatedRecord:
    lock_open_user(user.id)
    expense = get_expense(user=user, expense_id=expense_id)
    if expense.is_deleted:
        raise ExpenseDeletedError
    return get_expense_record(user=user, expense=expense)


def _save_transaction_fields(transaction: Transaction, fields: dict[str, object]) -> None:
    for name, value in fields.items():
        setattr(transaction, name, value)
    # A payout's state changes without the user's lock, so no other column is written.
    transaction.save(update_fields=list(fields))


def _save_transaction(transaction: Transaction) -> None:
    """Save the annotation, copy it to the child rows, and copy its category to the refunds."""
    for row in [transaction, *transaction.children.all()]:
        _save_transaction_fields(row, transaction.annotation_fields)
    for refund in Transaction.objects.filter(purchase_credit__purchase__transaction=transaction):
        _save_transaction_fields(refund, {"custom_category": transaction.custom_category})


def _save_record(record: AnnotatedRecord) -> None:
    if isinstance(record, Transaction):
        _save_transaction(record)
        publish_account_change(user_id=record.user_id, resources=[Resource.LEDGER])
    else:
        record.save()
        publish_account_change(user_id=record.user_id, resources=[Resource.GROUPS])


def _update_record(record: AnnotatedRecord, fields: AnnotationFields) -> AnnotatedRecord:
    is_new_work_tag = fields.get("is_work") and not record.is_work
    if is_new_work_tag and not is_spending(record):
        raise NotSpendingError
    for name, value in fields.items():
        setattr(record, name, value)
    _save_record(record)
    return record


@atomic
def update_transaction_annotation(
    *, user: User, transaction_id: UUID, **fields: Unpack[AnnotationFields]
) -> AnnotatedRecord:
    transaction = _lock_transaction_record(user, transaction_id)
    if "custom_category" in fields and not is_category_editable(transaction):
        raise InvalidFieldError("category", "This transaction's category can't be changed.")
    return _update_record(transaction, fields)


@atomic
def update_expense_annotation(
    *, user: User, expense_id: UUID, **fields: Unpack[AnnotationFields]
) -> AnnotatedRecord:
    return _update_record(_lock_expense_record(user, expense_id), fields)


def _attach_receipt_file(record: AnnotatedRecord, receipt_file: ReceiptFile) -> AnnotatedRecord:
    """Save `receipt_file` under `record`, unless `record` has a file with the same content."""
    if list_receipt_files(record).filter(content_hash=receipt_file.content_hash).exists():
        return record
    if not is_spending(record):
        raise NotSpendingError
    if record.receipt_count >= MAX_RECEIPT_COUNT:
        raise TooManyReceiptsError
    record.receipt_count += 1
    _save_record(record)
    for name, value in get_receipt_lookups(record).items():
        setattr(receipt_file, name, value)
    receipt_file.save()
    return record


def add_transaction_receipt(*, user: User, transaction_id: UUID, file: File) -> AnnotatedRecord:
    UPLOAD_LIMIT.record_attempt(user.id)
    receipt_file = build_receipt_file(file)
    with atomic():
        return _attach_receipt_file(_lock_transaction_record(user, transaction_id), receipt_file)


def add_expense_receipt(*, user: User, expense_id: UUID, file: File) -> AnnotatedRecord:
    UPLOAD_LIMIT.record_attempt(user.id)
    receipt_file = build_receipt_file(file)
    with atomic():
        return _attach_receipt_file(_lock_expense_record(user, expense_id), receipt_file)


@atomic
def delete_receipt_file(*, user: User, receipt_file_id: UUID) -> None:
    lock_open_user(user.id)
    receipt_file = get_receipt_file(user=user, receipt_file_id=receipt_file_id)
    record = receipt_file.transaction or user.expense_annotations.get(expense=receipt_file.expense)
    record.receipt_count -= 1
    _save_record(record)
    receipt_file.delete()
    enqueue_call(delete_unreferenced_files, user_id=str(user.id))


def list_expired_annotations() -> QuerySet[ExpenseAnnotation]:
    cutoff = timezone.now() - DELETED_EXPENSE_RETENTION
    return ExpenseAnnotation.objects.filter(expense__deleted_at__lte=cutoff)


@atomic
def delete_expense_annotation(*, annotation: ExpenseAnnotation) -> None:
    lock_user(annotation.user_id)
    ReceiptFile.objects.filter(**get_receipt_lookups(annotation)).delete()
    annotation.delete()
    enqueue_call(delete_unreferenced_files, user_id=str(annotation.user_id))
    publish_account_change(user_id=annotation.user_id, resources=[Resource.GROUPS])


def erase_annotations(*, user: User) -> None:
    """Erase every note, tag, own category and receipt of `user`, whom the caller has locked."""
    empty_fields = Transaction().annotation_fields
    for transaction in user.transactions.exclude(Q(**empty_fields)).iterator():
        _save_transaction_fields(transaction, empty_fields)
    user.expense_annotations.all().delete()
    user.receipt_files.all().delete()
    enqueue_call(delete_unreferenced_files, user_id=str(user.id))
