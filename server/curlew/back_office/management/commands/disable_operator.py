from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from curlew.back_office.operators import disable_operator
from curlew.users.models import User


class Command(BaseCommand):
    help = "End an operator's access to the back office, open sessions included."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", type=str.lower)

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        operator = User.objects.filter(email=email, is_staff=True, closed_at=None).first()
        if operator is None:
            raise CommandError(f"No operator has email {email}.")
        disable_operator(operator=operator)
        self.stdout.write(f"Disabled {email}.")
