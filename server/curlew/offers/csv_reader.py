"""Reads a partner's catalogue from CSV, one row at a time."""

import csv
import re
from collections.abc import Iterator
from datetime import date
from itertools import chain, islice
from typing import Any, cast

from rest_framework.exceptions import ValidationError

from curlew.core.batches import split_into_batches
from curlew.offers.catalogue import BATCH_SIZE, MAX_LISTED_ROW_COUNT, NumberedOffer, build_offer
from curlew.offers.csv_header import read_header
from curlew.offers.csv_merging import RowFields, list_merged_row_errors, merge_stored_values
from curlew.offers.csv_rows import SPREADSHEET_ERROR_PATTERN, OfferRowSerializer
from curlew.offers.errors import describe_row

MAX_HEADER_LINE_COUNT = 20
NUMERIC_DAY_MONTH_PATTERN = re.compile(r"\d{1,2}\W\d")
# A column of checkboxes is exported as FALSE down to the last row of its sheet.
EMPTY_ROW_CELLS = frozenset(["", "FALSE"])
SPREADSHEET_ERROR_MESSAGE = "A spreadsheet wrote this error. Fix the cell's formula or width."


class CatalogueReader:
    """Row numbers are a spreadsheet's: title rows and empty rows count, and line breaks do not."""

    def __init__(self, lines: Iterator[str]) -> None:
        first_lines = list(islice(lines, MAX_HEADER_LINE_COUNT))
        self.header = read_header(first_lines)
        # Complete once `read_offers` is exhausted.
        self.errors: list[str] = []
        self._lines = chain(first_lines[self.header.line_count :], lines)
        self._row_serializer = OfferRowSerializer()
        self._ambiguous_date_error: str | None = None
        self._is_day_first_confirmed = False

    def read_offers(self) -> Iterator[NumberedOffer]:
        """Yield the offer of each row whose cells are valid, with its stored values merged in."""
        missing_columns = self.header.missing_columns
        for batch in split_into_batches(self._parse_rows(), BATCH_SIZE):
            merge_stored_values([fields for _, fields in batch], missing_columns)
            for row_number, fields in batch:
                for error in list_merged_row_errors(fields, missing_columns):
                    row_label = describe_row(row_number, fields["partner_offer_id"])
                    self.errors.append(f"{row_label}: {error}")
                yield row_number, build_offer(**fields)

    def _parse_rows(self) -> Iterator[tuple[int, RowFields]]:
        has_rows = False
        for row_number, cells in self._read_rows():
            has_rows = True
            if len(self.errors) >= MAX_LISTED_ROW_COUNT:
                self.errors.append(f"Rows after {row_number - 1} were not checked.")
                return
            if fields := self._parse_row(row_number, cells):
                yield row_number, fields
        if not has_rows and not self.errors:
            self.errors.append("The file has no rows below its header.")
        if self._ambiguous_date_error and not self._is_day_first_confirmed:
            self.errors.append(self._ambiguous_date_error)

    def _read_rows(self) -> Iterator[tuple[int, list[str]]]:
        """Yield each non-empty row with its number."""
        reader = csv.reader(
            self._lines, delimiter=self.header.delimiter, skipinitialspace=True, strict=True
        )
        row_number = self.header.row_number
        try:
            for row in reader:
                row_number += 1
                cells = [cell.strip() for cell in row]
                if not EMPTY_ROW_CELLS.issuperset(cells):
                    yield row_number, cells
        except csv.Error as error:
            self.errors.append(f"Row {row_number + 1}: check the quotation marks ({error}).")

    def _parse_row(self, row_number: int, cells: list[str]) -> RowFields | None:
        row = {name: cell for name, cell in zip(self.header.columns, cells, strict=False) if cell}
        row_label = describe_row(row_number, row.get("offer_id", ""))
        column_count = len(self.header.columns)
        if len(cells) < column_count or any(cells[column_count:]):
            self.errors.append(
                f"{row_label}: has {len(cells)} cells, but the header has {column_count}."
            )
            return None

        fields, messages_by_column = self._validate_cells(row)
        for column, message in messages_by_column.items():
            self.errors.append(f"{row_label}: {column} {row.get(column, '')[:60]!r}: {message}")
        if messages_by_column:
            return None
        self._record_date_order(row_label, row["expires_at"], fields["expires_at"])
        return fields

    def _validate_cells(self, row: dict[str, str]) -> tuple[RowFields, dict[str, str]]:
        """Return the parsed fields of `row`, and a message for each of its invalid columns."""
        messages = {
            column: SPREADSHEET_ERROR_MESSAGE
            for column, cell in row.items()
            if SPREADSHEET_ERROR_PATTERN.fullmatch(cell) and column in self.header.known_columns
        }
        try:
            return self._row_serializer.run_validation(row), messages
        except ValidationError as error:
            details = cast(dict[str, list[Any]], error.detail)
            return {}, {column: texts[0] for column, texts in details.items()} | messages

    def _record_date_order(self, row_label: str, date_text: str, parsed_date: date) -> None:
        """Accept 01/02/2027 as 1 February only in a file that also has a date like 31/03/2027."""
        if not NUMERIC_DAY_MONTH_PATTERN.match(date_text) or parsed_date.day == parsed_date.month:
            return
        if parsed_date.day > 12:
            self._is_day_first_confirmed = True
        elif self._ambiguous_date_error is None:
            self._ambiguous_date_error = (
                f"{row_label}: expires_at {date_text!r}: No date in the file shows whether "
                "the day or the month is first. Write dates like 2027-03-31."
            )
