"""Imports a CSV catalogue, directly or as a worker job."""

import io
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import IO

from django.core.files import File
from django.db.transaction import atomic
from django.utils import timezone

from curlew.core.advisory_locks import release_session_lock, try_acquire_session_lock
from curlew.offers.catalogue import (
    ExpiredRow,
    UpsertResult,
    list_duplicate_errors,
    publish_staged_offers,
    stage_offers,
)
from curlew.offers.csv_merging import get_kept_fields
from curlew.offers.csv_reader import CatalogueReader
from curlew.offers.errors import InvalidCatalogueError, describe_row
from curlew.offers.models import ImportState, OfferImport
from curlew.outbox.services import enqueue_call
from curlew.users.models import User

PROGRESS_INTERVAL_LINES = 5000

# Receives the percentage of the file that has been read.
ProgressCallback = Callable[[int], object]


def _read_lines(file: IO[bytes], report_progress: ProgressCallback) -> Iterator[str]:
    file_size = file.seek(0, io.SEEK_END)
    file.seek(0)
    try:
        for line_number, line in enumerate(io.TextIOWrapper(file, encoding="utf-8-sig"), start=1):
            if line_number % PROGRESS_INTERVAL_LINES == 0:
                report_progress(100 * file.tell() // file_size)
            yield line
    except UnicodeDecodeError as error:
        raise InvalidCatalogueError(
            'The file is not UTF-8 text. Save it as "CSV UTF-8".'
        ) from error


def _describe_expired_row(row: ExpiredRow) -> str:
    effect = "the offer is withdrawn" if row.is_stored else "it was not added"
    return f"{describe_row(row.row_number, row.offer_id)}: ended on {row.expires_at}, so {effect}."


def _format_summary(result: UpsertResult, ignored_columns: list[str]) -> str:
    expired_text = f", {result.expired_count:,} already expired" if result.expired_count else ""
    lines = [
        f"Offers: {result.added_count:,} added, {result.updated_count:,} updated, "
        f"{result.unchanged_count:,} unchanged{expired_text}.",
        *map(_describe_expired_row, result.expired_rows),
    ]
    if unlisted_count := result.expired_count - len(result.expired_rows):
        lines.append(f"Expired rows that are not listed: {unlisted_count:,}.")
    if ignored_columns:
        lines.append(f"Ignored columns: {', '.join(ignored_columns)}.")
    return "\n".join(lines)


def import_catalogue(*, file: IO[bytes], report_progress: ProgressCallback) -> str:
    """Upsert the offers in `file` and return a summary, or raise InvalidCatalogueError."""
    reader = CatalogueReader(_read_lines(file, report_progress))
    with stage_offers(reader.read_offers()) as cursor:
        if errors := [*reader.errors, *list_duplicate_errors(cursor)]:
            raise InvalidCatalogueError(*errors)
        result = publish_staged_offers(
            cursor,
            today=timezone.localdate(),
            kept_fields=get_kept_fields(reader.header.missing_columns),
        )
    return _format_summary(result, reader.header.ignored_columns)


@atomic
def enqueue_import(*, operator: User, file: File) -> OfferImport:
    offer_import = OfferImport.objects.create(operator=operator, file=file, file_name=str(file))
    enqueue_call(run_import, import_id=str(offer_import.id))
    return offer_import


@contextmanager
def _lock_import(import_id: str) -> Iterator[None]:
    if not try_acquire_session_lock(import_id):
        # Returning would delete the outbox row, which is needed if the other worker crashes.
        raise RuntimeError(f"Offer import {import_id} is running in another worker")
    try:
        yield
    finally:
        release_session_lock(import_id)


def _import_uploaded_file(offer_import: OfferImport) -> None:
    def save_progress(percent: int) -> None:
        offer_import.progress_percent = percent
        offer_import.save()

    offer_import.state = ImportState.RUNNING
    save_progress(0)
    try:
        with offer_import.file.open("rb") as file:
            offer_import.report = import_catalogue(file=file, report_progress=save_progress)
        offer_import.state = ImportState.SUCCEEDED
    except InvalidCatalogueError as error:
        offer_import.report = str(error)
        offer_import.state = ImportState.FAILED
    save_progress(100)


def run_import(*, import_id: str) -> None:
    with _lock_import(import_id):
        offer_import = OfferImport.objects.get(id=import_id)
        if not offer_import.is_finished:
            _import_uploaded_file(offer_import)
        offer_import.file.delete()
