"""Converts receipts to PDF pages that Typst can place. It runs in the typesetter's process."""

import math
import resource
import shutil
import signal
import sys
import time
from concurrent.futures import ProcessPoolExecutor
from contextlib import suppress
from multiprocessing import get_context
from pathlib import Path
from typing import Any, Final

import typst
from PIL import Image
from pypdf import PageObject, PdfReader

from curlew.statements.receipt_limits import (
    INSPECTION_TIMEOUT_SECONDS,
    MAX_INSPECTION_BYTES,
    MAX_PAGE_COUNT,
    MAX_PHOTO_BYTES,
    MAX_PHOTO_SIDE,
    PREPARATION_TIMEOUT_SECONDS,
)

# Typst places no PDF of a later version than its output.
PDF_VERSION: Final = "2.0"
PHOTO_QUALITY = 65
# A JPEG shrinks a little less than its area does.
REDUCTION_MARGIN = 0.9


def _reduce_photo(photo: Image.Image, factor: float) -> None:
    size = (math.ceil(photo.width * factor), math.ceil(photo.height * factor))
    # With `reducing_gap=1`, the JPEG decoder skips the pixels of a reduction by half.
    photo.thumbnail(size, Image.Resampling.BILINEAR, reducing_gap=1)


def _convert_photo(source_path: Path, output_path: Path) -> None:
    # Typst keeps every JPEG decoded in memory, but copies one inside a PDF as it is.
    with Image.open(source_path, formats=["JPEG"]) as photo:
        _reduce_photo(photo, MAX_PHOTO_SIDE / max(photo.size))
        photo.save(output_path, "PDF", quality=PHOTO_QUALITY)
        while (byte_count := output_path.stat().st_size) > MAX_PHOTO_BYTES:
            _reduce_photo(photo, math.sqrt(MAX_PHOTO_BYTES / byte_count) * REDUCTION_MARGIN)
            photo.save(output_path, "PDF", quality=PHOTO_QUALITY)


def _has_visible_annotations(page: PageObject) -> bool:
    """Typst drops annotations, which include form fields, signatures and markup."""
    return any(item.get_object().get("/Subtype") != "/Link" for item in page.annotations or [])


def _inspect_pdf(path: Path) -> tuple[int, bool]:
    """Return the number of pages to place, and whether they omit part of the file."""
    reader = PdfReader(path)
    page_count = min(len(reader.pages), MAX_PAGE_COUNT)
    source_path = path.with_suffix(".typ")
    source_path.write_text(
        f'#for index in range({page_count}) {{ image("{path.name}", page: index + 1) }}'
    )
    no_fonts = typst.Fonts(include_system_fonts=False, include_embedded_fonts=False)
    # Typst rejects some files that pypdf reads, and would then fail the whole export.
    typst.compile(source_path, font_paths=no_fonts, pdf_standards=PDF_VERSION)
    is_cut = page_count < len(reader.pages)
    return page_count, is_cut or any(map(_has_visible_annotations, reader.pages))


def _limit_inspection_process() -> None:
    signal.signal(signal.SIGALRM, signal.SIG_DFL)
    signal.alarm(INSPECTION_TIMEOUT_SECONDS)
    # A core dump would write the receipt to the disk.
    resource.setrlimit(resource.RLIMIT_CORE, (0, 0))
    if sys.platform == "linux":
        resource.setrlimit(resource.RLIMIT_DATA, (MAX_INSPECTION_BYTES, MAX_INSPECTION_BYTES))


def _inspect_pdf_in_child_process(path: Path) -> tuple[int, bool]:
    # An uploaded PDF can make either parser raise anything, hang or exhaust its memory.
    executor = ProcessPoolExecutor(1, get_context("fork"), _limit_inspection_process)
    with executor, suppress(Exception):
        return executor.submit(_inspect_pdf, path).result()
    return 0, True


def _prepare_receipt(
    source_path: Path, output_path: Path, *, is_pdf: bool, deadline: float
) -> tuple[int, bool]:
    """Return the number of pages to place, and whether to attach the file."""
    try:
        if not is_pdf:
            _convert_photo(source_path, output_path)
            return 1, False
        shutil.copyfile(source_path, output_path)
    except OSError:
        return 0, False
    if time.monotonic() >= deadline:
        return 0, True
    page_count, is_partial = _inspect_pdf_in_child_process(output_path)
    return page_count, is_partial or not page_count


def prepare_receipts(receipts: list[dict[str, Any]], work_directory: Path) -> None:
    """Write each receipt to its `file_name` as a PDF, and set its `page_count` and `is_attached`.

    A PDF that its pages do not show in full is attached. A lost file has neither.
    """
    deadline = time.monotonic() + PREPARATION_TIMEOUT_SECONDS
    # PDFs come first, so that photos do not use up their time.
    for receipt in sorted(receipts, key=lambda receipt: not receipt["is_pdf"]):
        receipt["page_count"], receipt["is_attached"] = _prepare_receipt(
            Path(receipt["source_path"]),
            work_directory / receipt["file_name"],
            is_pdf=receipt["is_pdf"],
            deadline=deadline,
        )
