"""Imports a CSV catalogue, directly or as a worker job."""

import io
from collections.abc import Callable, Iterator
from contextlib import contextmanager
from typing import IO

from django.core.files import File
from django.db.transaction import atomic

from curlew.core.advisory_locks import release_session_lock, try_acquire_session_lock
from curlew.offers.catalogue import upsert_offers
from curlew.offers.csv_reader import CatalogueReader
from curlew.offers.errors import InvalidCatalogueError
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


def import_catalogue(*, file: IO[bytes], report_progress: ProgressCallback) -> str:
    """Upsert the offers in `file` and return a summary, or raise InvalidCatalogueError."""
    reader = CatalogueReader(_read_lines(file, report_progress))
    result = upsert_offers(offers=reader.read_offers())
    summary = (
        f"Offers: {result.added_count:,} added, {result.updated_count:,} updated, "
        f"{result.unchanged_count:,} unchanged."
    )
    if reader.header.ignored_columns:
        summary += f"\nIgnored columns: {', '.join(reader.header.ignored_columns)}."
    return summary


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
