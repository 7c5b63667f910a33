"""The formats and limits of downloads. Rendering runs in the request, so they bound its cost."""

import csv
import io
from collections.abc import Iterable
from dataclasses import dataclass
from datetime import timedelta
from decimal import Decimal

from curlew.core.csv_cells import CSV_ENCODING
from curlew.core.rate_limits import RateLimit

MAX_PDF_LINES = 2_000
MAX_CSV_LINES = 20_000
DOWNLOAD_LIMIT = RateLimit("statement_download", max_attempts=60, window=timedelta(hours=1))

CsvRow = dict[str, str | int | Decimal]


@dataclass(frozen=True)
class FileFormat:
    extension: str
    media_type: str
    max_line_count: int
    too_long_advice: str


PDF = FileFormat("pdf", "application/pdf", MAX_PDF_LINES, "Choose CSV or a shorter period.")
CSV = FileFormat("csv", "text/csv", MAX_CSV_LINES, "Choose a shorter period.")
FILE_FORMATS = {file_format.extension: file_format for file_format in (PDF, CSV)}


def encode_csv(columns: list[str], rows: Iterable[CsvRow]) -> bytes:
    output = io.StringIO()
    writer = csv.DictWriter(output, columns, quoting=csv.QUOTE_NONNUMERIC)
    writer.writeheader()
    writer.writerows(rows)
    return output.getvalue().encode(CSV_ENCODING)
