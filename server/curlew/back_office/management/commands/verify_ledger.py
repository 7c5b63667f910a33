from typing import Any

from django.core.management.base import BaseCommand, CommandError

from curlew.back_office.ledger_verification import find_ledger_violations


class Command(BaseCommand):
    help = (
        "Check that each currency sums to zero, each wallet equals its postings, and held amounts "
        "equal open authorizations. Safe while the server runs."
    )

    def handle(self, *args: Any, **options: Any) -> None:
        violations = find_ledger_violations()
        for violation in violations:
            self.stdout.write(str(violation))
        if violations:
            raise CommandError(f"Violations found: {len(violations)}")
        self.stdout.write("The ledger is consistent.")
