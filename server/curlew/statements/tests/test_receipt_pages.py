"""The guards run in a new interpreter, because their memory limit counts all of a process."""

import json
import subprocess
import sys
import zlib

import pytest
from pypdf import PdfWriter
from pypdf.generic import ContentStream, NameObject

PREPARE_SCRIPT = """
import json, os, sys, time
from pathlib import Path
from curlew.statements import receipt_pages

{setup_code}
receipts = json.load(sys.stdin)
receipt_pages.prepare_receipts(receipts, Path(sys.argv[1]))
print(json.dumps([[item["page_count"], item["is_attached"]] for item in receipts]))
"""
PLACED, ATTACHED = [1, False], [0, True]


def write_blank_pdf(path, whitespace_megabytes=0):
    compressor, megabyte = zlib.compressobj(level=1), b" " * 1024 * 1024
    chunks = [compressor.compress(megabyte) for _ in range(whitespace_megabytes)]
    content = ContentStream(None, None)
    content.set_data(b"".join(chunks) + compressor.flush())
    content[NameObject("/Filter")] = NameObject("/FlateDecode")
    writer = PdfWriter()
    writer.add_blank_page(200, 200).replace_contents(content)
    writer.write(path)
    return path


@pytest.fixture
def prepare_pdfs(settings, tmp_path):
    def run_script(paths, setup_code=""):
        receipts = [
            {"source_path": str(path), "file_name": f"copy-{path.name}", "is_pdf": True}
            for path in paths
        ]
        output = subprocess.check_output(
            [sys.executable, "-c", PREPARE_SCRIPT.format(setup_code=setup_code), tmp_path],
            input=json.dumps(receipts).encode(),
            cwd=settings.BASE_DIR,
            timeout=30,
        )
        return json.loads(output)

    return run_script


@pytest.mark.parametrize("statement", ["os._exit(1)", "time.sleep(60)"], ids=["crash", "hang"])
def test_pdf_that_stops_its_parser_is_attached(prepare_pdfs, tmp_path, statement):
    setup_code = (
        "receipt_pages.INSPECTION_TIMEOUT_SECONDS = 1\n"
        f"receipt_pages.PdfReader = lambda path: {statement}"
    )

    assert prepare_pdfs([write_blank_pdf(tmp_path / "a.pdf")], setup_code) == [ATTACHED]


@pytest.mark.skipif(sys.platform != "linux", reason="Only Linux has the memory limit.")
def test_only_the_pdf_that_expands_past_the_memory_limit_is_attached(prepare_pdfs, tmp_path):
    paths = [
        write_blank_pdf(tmp_path / "large.pdf", whitespace_megabytes=300),
        write_blank_pdf(tmp_path / "small.pdf"),
    ]

    assert prepare_pdfs(paths, "receipt_pages.INSPECTION_TIMEOUT_SECONDS = 20") == [
        ATTACHED,
        PLACED,
    ]


def test_pdf_after_the_preparation_timeout_is_attached(prepare_pdfs, tmp_path):
    paths = [write_blank_pdf(tmp_path / "a.pdf")]

    assert prepare_pdfs(paths, "receipt_pages.PREPARATION_TIMEOUT_SECONDS = 0") == [ATTACHED]


def test_views_import_no_pdf_library(settings):
    script = (
        "import django, sys; django.setup(); import curlew.statements.views; "
        "print(sorted(sys.modules.keys() & {'pypdf', 'typst'}))"
    )

    output = subprocess.check_output([sys.executable, "-c", script], cwd=settings.BASE_DIR)

    assert output.strip() == b"[]"
