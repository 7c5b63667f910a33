from getpass import getpass
from typing import Any

from django.contrib.auth.password_validation import validate_password
from django.core.exceptions import ValidationError
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.core.validators import validate_email

from curlew.back_office.operators import create_operator, format_enrolment_instructions
from curlew.users.selectors import is_email_taken


class Command(BaseCommand):
    help = "Create a back-office operator and print the QR code for their authenticator app."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("email", type=str.lower)

    def handle(self, *args: Any, email: str, **options: Any) -> None:
        if is_email_taken(email):
            raise CommandError(f"A user with email {email} already exists.")
        password = getpass("Password: ")
        if getpass("Password (again): ") != password:
            raise CommandError("The two passwords differ.")
        try:
            validate_email(email)
            validate_password(password)
        except ValidationError as error:
            raise CommandError(" ".join(error.messages)) from error

        authenticator = create_operator(email=email, password=password)
        self.stdout.write(f"Created {email}.")
        self.stdout.write(format_enrolment_instructions(authenticator))
