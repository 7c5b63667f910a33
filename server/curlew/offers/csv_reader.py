"""Reads a partner's catalogue from CSV, one row at a time."""

import csv
import re
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date
from itertools import islice
from typing import cast

from rest_framework.exceptions import ValidationError

from curlew.offers.catalogue import MAX_ERROR_COUNT, NumberedOffer, build_offer
from curlew.offers.csv_rows import OPTIONAL_COLUMNS, REQUIRED_COLUMNS, OfferRowSerializer
from curlew.offers.errors import InvalidCatalogueError
from curlew.offers.models import Offer

DELIMITERS = ",;\t"
MAX_HEADER_LINE_NUMBER = 20
# A title row can contain one word that is also a column name.
MIN_HEADER_COLUMN_COUNT = 3
NUMERIC_DAY_MONTH_PATTERN = re.compile(r"\d{1,2}\W\d")


def _normalize_heading(heading: str) -> str:
    return re.sub(r"[\W_]", "", heading.lower())


COLUMNS_BY_HEADING = {
    _normalize_heading(column): column for column in [*REQUIRED_COLUMNS, *OPTIONAL_COLUMNS]
}


@dataclass(frozen=True)
class Header:
    line_number: int
    delimiter: str
    # A column's name if the heading is known, else the heading as written.
    columns: list[str]

    @property
    def known_columns(self) -> list[str]:
        return [column for column in self.columns if column in COLUMNS_BY_HEADING.values()]

    @property
    def ignored_columns(self) -> list[str]:
        return [column for column in self.columns if column and column not in self.known_columns]


def _find_header(lines: Iterator[str]) -> Header:
    """Consume `lines` up to the first one that names columns, skipping any title rows."""
    for line_number, line in enumerate(islice(lines, MAX_HEADER_LINE_NUMBER), start=1):
        for delimiter in DELIMITERS:
            try:
                headings = next(csv.reader([line.rstrip(f"{delimiter}\n")], delimiter=delimiter))
            except csv.Error:
                continue
            columns = [
                COLUMNS_BY_HEADING.get(_normalize_heading(heading), heading.strip())
                for heading in headings
            ]
            header = Header(line_number, delimiter, columns)
            if len(header.known_columns) >= MIN_HEADER_COLUMN_COUNT:
                return header
    raise InvalidCatalogueError(
        f"No header row found. It must name these columns, separated by commas, semicolons or "
        f"tabs: {', '.join(REQUIRED_COLUMNS)}."
    )


def _validate_header(header: Header) -> None:
    columns = header.known_columns
    errors = [
        *(f"column {name} is missing." for name in REQUIRED_COLUMNS if name not in columns),
        *(
            f"column {name} is repeated."
            for name in sorted(set(columns))
            if columns.count(name) > 1
        ),
    ]
    if errors:
        raise InvalidCatalogueError(*(f"Line {header.line_number}: {text}" for text in errors))


class CatalogueReader:
    def __init__(self, lines: Iterator[str]) -> None:
        self.header = _find_header(lines)
        _validate_header(self.header)
        self._lines = lines
        self._row_serializer = OfferRowSerializer()
        self._errors: list[str] = []
        self._ambiguous_date_error: str | None = None
        self._is_day_first_confirmed = False

    def read_offers(self) -> Iterator[NumberedOffer]:
        """Yield each valid row, then raise InvalidCatalogueError if any row was invalid."""
        has_rows = False
        for line_number, cells in self._read_rows():
            has_rows = True
            if offer := self._parse_row(line_number, cells):
                yield line_number, offer
            if len(self._errors) >= MAX_ERROR_COUNT:
                self._errors.append(f"Lines after {line_number} were not checked.")
                break
        if not has_rows:
            self._errors.append("The file has no rows below its header.")
        if self._ambiguous_date_error and not self._is_day_first_confirmed:
            self._errors.append(self._ambiguous_date_error)
        if self._errors:
            raise InvalidCatalogueError(*self._errors)

    def _read_rows(self) -> Iterator[tuple[int, list[str]]]:
        """Yield each non-empty row with its first line number. A quoted cell can span lines."""
        reader = csv.reader(
            self._lines, delimiter=self.header.delimiter, skipinitialspace=True, strict=True
        )
        line_number = self.header.line_number + 1
        try:
            for row in reader:
                cells = [cell.strip() for cell in row]
                if any(cells):
                    yield line_number, cells
                line_number = self.header.line_number + reader.line_num + 1
        except csv.Error as error:
            self._errors.append(f"Line {line_number}: check the quotation marks ({error}).")

    def _parse_row(self, line_number: int, cells: list[str]) -> Offer | None:
        column_count = len(self.header.columns)
        if len(cells) < column_count or any(cells[column_count:]):
            self._errors.append(
                f"Line {line_number}: has {len(cells)} cells, but the header has {column_count}."
            )
            return None

        row = {name: cell for name, cell in zip(self.header.columns, cells, strict=False) if cell}
        try:
            fields = self._row_serializer.run_validation(row)
        except ValidationError as error:
            for column, messages in cast(dict[str, list[str]], error.detail).items():
                cell_excerpt = row.get(column, "")[:60]
                self._errors.append(f"Line {line_number}: {column} {cell_excerpt!r}: {messages[0]}")
            return None
        self._record_date_order(line_number, row["expires_at"], fields["expires_at"])
        return build_offer(**fields)

    def _record_date_order(self, line_number: int, date_text: str, parsed_date: date) -> None:
        """Accept 01/02/2027 as 1 February only in a file that also has a date like 31/03/2027."""
        if not NUMERIC_DAY_MONTH_PATTERN.match(date_text) or parsed_date.day == parsed_date.month:
            return
        if parsed_date.day > 12:
            self._is_day_first_confirmed = True
        elif self._ambiguous_date_error is None:
            self._ambiguous_date_error = (
                f"Line {line_number}: expires_at {date_text!r}: No date in the file shows whether "
                f"the day or the month is first. Write dates like {parsed_date.isoformat()}."
            )
