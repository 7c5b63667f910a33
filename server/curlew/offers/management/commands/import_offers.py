from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from curlew.offers.csv_rows import OPTIONAL_COLUMNS, REQUIRED_COLUMNS
from curlew.offers.errors import InvalidCatalogueError
from curlew.offers.imports import import_catalogue


class Command(BaseCommand):
    help = (
        f"Add or update offers from a CSV file. Required columns: {', '.join(REQUIRED_COLUMNS)}. "
        f"Optional columns: {', '.join(OPTIONAL_COLUMNS)}. Each offer needs a code or a url."
    )

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("path", type=Path)

    def handle(self, *args: Any, path: Path, **options: Any) -> str:
        try:
            with path.open("rb") as file:
                return import_catalogue(file=file, report_progress=self.print_progress)
        except (InvalidCatalogueError, OSError) as error:
            raise CommandError(error) from error

    def print_progress(self, percent: int) -> None:
        self.stdout.write(f"Read {percent}%")
