from collections.abc import Iterator
from contextlib import contextmanager

from django.apps.registry import Apps
from django.core.management import call_command
from django.db import connection
from django.db.migrations.executor import MigrationExecutor


@contextmanager
def migrate_from(app_label: str, migration_name: str) -> Iterator[Apps]:
    """Revert an app to `migration_name` and yield the models of that state, then migrate forward.

    The test needs `transactional_db`.
    """
    try:
        yield MigrationExecutor(connection).migrate([(app_label, migration_name)]).apps
    finally:
        call_command("migrate", verbosity=0)


def reapply_migrations(app_label: str, migration_name: str) -> None:
    """Revert the existing rows to `migration_name`, and migrate them forward."""
    with migrate_from(app_label, migration_name):
        pass
