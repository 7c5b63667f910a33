"""Converts receipts to PDF pages that Typst can place. It runs in the typesetter's process."""

import shutil
import signal
from concurrent.futures import ProcessPoolExecutor
from contextlib import suppress
from multiprocessing import get_context
from pathlib import Path
from typing import Any, Final

import typst
from PIL import Image
from pypdf import PdfReader

# Typst places no PDF of a later version than its output.
PDF_VERSION: Final = "2.0"
MAX_PHOTO_SIZE = (1600, 1600)
MAX_PHOTO_BYTES = 250 * 1024
PHOTO_QUALITY = 65
PHOTO_REDUCTION_FACTOR = 0.8
MAX_PAGE_COUNT = 5
INSPECTION_TIMEOUT_SECONDS = 3


def _convert_photo(source_path: Path, output_path: Path) -> None:
    # Typst keeps every JPEG decoded in memory, but copies one inside a PDF as it is.
    with Image.open(source_path, formats=["JPEG"]) as photo:
        photo.thumbnail(MAX_PHOTO_SIZE, Image.Resampling.BILINEAR)
        photo.save(output_path, "PDF", quality=PHOTO_QUALITY)
        while output_path.stat().st_size > MAX_PHOTO_BYTES:
            side = int(max(photo.size) * PHOTO_REDUCTION_FACTOR)
            photo.thumbnail((side, side), Image.Resampling.BILINEAR)
            photo.save(output_path, "PDF", quality=PHOTO_QUALITY)


def _inspect_pdf(path: Path) -> tuple[int, bool]:
    """Return the number of pages to place, and whether they omit part of the file."""
    signal.alarm(INSPECTION_TIMEOUT_SECONDS)
    reader = PdfReader(path)
    page_count = min(len(reader.pages), MAX_PAGE_COUNT)
    source_path = path.with_suffix(".typ")
    source_path.write_text(
        f'#for index in range({page_count}) {{ image("{path.name}", page: index + 1) }}'
    )
    no_fonts = typst.Fonts(include_system_fonts=False, include_embedded_fonts=False)
    # Typst rejects some files that pypdf reads, and would then fail the whole export.
    typst.compile(source_path, font_paths=no_fonts, pdf_standards=PDF_VERSION)
    # Typst draws no form field.
    return page_count, page_count < len(reader.pages) or "/AcroForm" in reader.root_object


def _inspect_pdf_in_child_process(path: Path) -> tuple[int, bool]:
    # An uploaded PDF can make either parser raise anything, hang or exhaust its memory.
    with ProcessPoolExecutor(1, get_context("fork")) as executor, suppress(Exception):
        return executor.submit(_inspect_pdf, path).result()
    return 0, True


def prepare_receipt(receipt: dict[str, Any], work_directory: Path) -> dict[str, Any]:
    """Write `receipt` to its `file_name` as a PDF, and add `page_count` and `is_attached`.

    A PDF that its pages do not show in full is attached. A lost file has neither.
    """
    source_path, output_path = Path(receipt["source_path"]), work_directory / receipt["file_name"]
    try:
        if receipt["is_pdf"]:
            shutil.copyfile(source_path, output_path)
            page_count, is_partial = _inspect_pdf_in_child_process(output_path)
            return receipt | {"page_count": page_count, "is_attached": is_partial or not page_count}
        _convert_photo(source_path, output_path)
    except OSError:
        return receipt | {"page_count": 0, "is_attached": False}
    return receipt | {"page_count": 1, "is_attached": False}
