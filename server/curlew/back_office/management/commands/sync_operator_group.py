from typing import Any

from django.core.management.base import BaseCommand

from curlew.back_office.operators import sync_operator_group


class Command(BaseCommand):
    help = "Grant the Operators group every back-office page. Run it after `migrate`."

    def handle(self, *args: Any, **options: Any) -> None:
        group = sync_operator_group()
        self.stdout.write(f"{group.name} has {group.permissions.count()} permissions.")
