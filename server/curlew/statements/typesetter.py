"""A script that reads a document's content as JSON on stdin and writes its PDF to stdout.

Its arguments are a template's name and an empty directory, which is all that Typst can read.
"""

import json
import shutil
import sys
from pathlib import Path
from typing import Any, Literal

import typst

ASSETS_DIRECTORY = Path(__file__).parent / "pdf_assets"
BRAND_DIRECTORY = Path(__file__).parents[1] / "core" / "static" / "core"
LOGO_PATH = BRAND_DIRECTORY / "logo.svg"


def load_fonts() -> typst.Fonts:
    return typst.Fonts(
        include_system_fonts=False,
        include_embedded_fonts=False,
        font_paths=[BRAND_DIRECTORY / "fonts", ASSETS_DIRECTORY / "fonts"],
    )


def typeset_document(template_name: str, work_directory: Path, content: dict[str, Any]) -> bytes:
    for path in ASSETS_DIRECTORY.glob("*.typ"):
        shutil.copy(path, work_directory)
    pdf_version: Literal["1.7", "2.0"] = "1.7"
    if content.get("receipts"):
        # Importing its libraries takes longer than typesetting a short statement.
        from curlew.statements.receipt_pages import PDF_VERSION, prepare_receipts

        pdf_version = PDF_VERSION
        prepare_receipts(content["receipts"], work_directory)
    # The template reads its input as data, so it never evaluates a user's text as markup.
    return typst.compile(
        work_directory / template_name,
        format="pdf",
        font_paths=load_fonts(),
        sys_inputs={"content": json.dumps(content), "logo": LOGO_PATH.read_text()},
        pdf_standards=pdf_version,
    )


if __name__ == "__main__":
    sys.stdout.buffer.write(typeset_document(sys.argv[1], Path(sys.argv[2]), json.load(sys.stdin)))
