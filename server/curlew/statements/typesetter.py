"""A script that reads a formatted statement as JSON on stdin and writes its PDF to stdout."""

import sys
from pathlib import Path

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


def typeset_statement(statement_json: str) -> bytes:
    # The template reads its input as data, so it never evaluates a merchant's name as markup.
    return typst.compile(
        ASSETS_DIRECTORY / "statement.typ",
        format="pdf",
        font_paths=load_fonts(),
        sys_inputs={"statement": statement_json, "logo": LOGO_PATH.read_text()},
    )


if __name__ == "__main__":
    sys.stdout.buffer.write(typeset_statement(sys.stdin.read()))
