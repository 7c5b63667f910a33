from datetime import date, timedelta
from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from django.utils import timezone

from curlew.reconciliation.models import Partner
from curlew.reconciliation.selectors import summarize_reconciliation
from curlew.reconciliation.services import reconcile_partner


class Command(BaseCommand):
    help = "Compare the partners' new settlement reports with the ledger, as the daily task does."

    def add_arguments(self, parser: CommandParser) -> None:
        yesterday = timezone.localdate() - timedelta(days=1)
        parser.add_argument(
            "--first-date",
            type=date.fromisoformat,
            default=yesterday,
            help="Where a partner with no stored report starts. Default: yesterday.",
        )
        parser.add_argument(
            "--last-date", type=date.fromisoformat, default=yesterday, help="Default: yesterday."
        )

    def handle(self, *args: Any, first_date: date, last_date: date, **options: Any) -> None:
        for partner in Partner.values:
            reconcile_partner(partner, first_date=first_date, last_date=last_date)
        self.stdout.write(summarize_reconciliation())
