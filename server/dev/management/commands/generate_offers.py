from typing import Any

from django.core.management.base import BaseCommand, CommandParser

from dev.seeds.generated_offers import generate_offers

DEFAULT_OFFER_COUNT = 150_000


class Command(BaseCommand):
    help = "Fill the catalogue with generated offers. A second run adds none."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--count", type=int, default=DEFAULT_OFFER_COUNT)

    def handle(self, *args: Any, count: int, **options: Any) -> str:
        result = generate_offers(range(count))
        return f"Added {result.added_count:,} offers."
