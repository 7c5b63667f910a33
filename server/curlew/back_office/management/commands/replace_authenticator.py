from typing import Any

from django.core.management.base import BaseCommand, CommandError, CommandParser

from curlew.back_office.operators import format_enrolment_instructions, replace_authenticator
from curlew.users.models import User


class Command(BaseCommand):
    help = "Replace an operator's lost authenticator, end their sessions and print a new QR code."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", type=str.lower)

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        operator = User.objects.filter(email=email, is_staff=True, closed_at=None).first()
        if operator is None:
            raise CommandError(f"No active operator has email {email}.")
        self.stdout.write(format_enrolment_instructions(replace_authenticator(operator=operator)))
