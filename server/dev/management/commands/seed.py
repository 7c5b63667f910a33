from typing import Any

from django.core.management import BaseCommand

from curlew.rates.tasks import refresh_rates
from dev.seeds.main_user import seed_main_user
from dev.seeds.offers import seed_offers
from dev.seeds.operator import seed_operators
from dev.seeds.student import seed_student


class Command(BaseCommand):
    help = "Refresh the rates, and create the sample accounts and offers that do not exist yet."

    def handle(self, *args: Any, **options: Any) -> None:
        refresh_rates()
        seed_operators()
        seed_main_user()
        seed_student()
        seed_offers()
