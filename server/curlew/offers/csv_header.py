"""Finds and checks the header row of a catalogue file."""

import csv
import re
from collections.abc import Iterator
from contextlib import suppress
from dataclasses import dataclass

from curlew.offers.csv_rows import COORDINATE_COLUMNS, OPTIONAL_COLUMNS, REQUIRED_COLUMNS
from curlew.offers.errors import InvalidCatalogueError

DELIMITERS = ",;\t"
# A title row can contain one word that is also a column name.
MIN_HEADER_COLUMN_COUNT = 3


def _normalize_heading(heading: str) -> str:
    return re.sub(r"[\W_]", "", heading.lower())


COLUMNS_BY_HEADING = {
    _normalize_heading(column): column for column in [*REQUIRED_COLUMNS, *OPTIONAL_COLUMNS]
}


@dataclass(frozen=True)
class Header:
    row_number: int
    # The number of lines through the end of the header. A quoted cell can span several.
    line_count: int
    delimiter: str
    # A column's name if the heading is known, else the heading as written.
    columns: list[str]

    @property
    def known_columns(self) -> list[str]:
        return [column for column in self.columns if column in COLUMNS_BY_HEADING.values()]

    @property
    def ignored_columns(self) -> list[str]:
        return [column for column in self.columns if column and column not in self.known_columns]

    @property
    def missing_columns(self) -> list[str]:
        return [column for column in COLUMNS_BY_HEADING.values() if column not in self.columns]


def _list_candidates(lines: list[str], delimiter: str) -> Iterator[Header]:
    reader = csv.reader(lines, delimiter=delimiter, skipinitialspace=True)
    with suppress(csv.Error):
        for row_number, headings in enumerate(reader, start=1):
            columns = [
                COLUMNS_BY_HEADING.get(_normalize_heading(heading), heading.strip())
                for heading in headings
            ]
            while columns and not columns[-1]:
                columns.pop()
            yield Header(row_number, reader.line_num, delimiter, columns)


def _validate_header(header: Header) -> None:
    columns = header.known_columns
    has_coordinate = any(name in columns for name in COORDINATE_COLUMNS)
    expected_columns = REQUIRED_COLUMNS + (COORDINATE_COLUMNS if has_coordinate else [])
    errors = [
        *(f"column {name} is missing." for name in expected_columns if name not in columns),
        *(
            f"column {name} is repeated."
            for name in sorted(set(columns))
            if columns.count(name) > 1
        ),
    ]
    if errors:
        raise InvalidCatalogueError(*(f"Row {header.row_number}: {text}" for text in errors))


def read_header(lines: list[str]) -> Header:
    """Return the first row of `lines` that names columns, or raise InvalidCatalogueError."""
    for delimiter in DELIMITERS:
        for header in _list_candidates(lines, delimiter):
            if len(header.known_columns) >= MIN_HEADER_COLUMN_COUNT:
                _validate_header(header)
                return header
    raise InvalidCatalogueError(
        f"No header row found. It must name these columns, separated by commas, semicolons or "
        f"tabs: {', '.join(REQUIRED_COLUMNS)}."
    )
