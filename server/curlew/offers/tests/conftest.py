from datetime import timedelta

import pytest
from django.core.management import call_command
from django.utils import timezone

from curlew.users.card_programs import add_years
from dev.testing.api import create_api_client
from dev.testing.factories import create_user


@pytest.fixture
def student_api(db):
    """A student who is too old for the youth card, and whose ID ends in 100 days."""
    student_until = timezone.localdate() + timedelta(days=100)
    return create_api_client(create_user(card_program="student", student_until=student_until))


@pytest.fixture
def youth_api(db):
    dob = add_years(timezone.localdate(), -22)
    return create_api_client(create_user(card_program="youth", dob=dob))


@pytest.fixture
def import_csv(tmp_path):
    def run_command(text, encoding="utf-8"):
        path = tmp_path / "offers.csv"
        path.write_bytes(text.encode(encoding))
        return call_command("import_offers", path)

    return run_command
