from typing import Any

import psycopg
import redis
from django.conf import settings
from django.core.management import BaseCommand, CommandError, CommandParser, call_command
from django.db import connection
from psycopg import sql

CONNECT_TIMEOUT_SECONDS = 3
MAINTENANCE_DATABASE_NAME = "postgres"


def _get_first_line(error: Exception) -> str:
    return str(error).partition("\n")[0]


def _check_redis() -> None:
    client = redis.Redis.from_url(settings.REDIS_URL, socket_timeout=CONNECT_TIMEOUT_SECONDS)
    try:
        client.ping()
    except redis.RedisError as error:
        raise CommandError(
            f"Cannot connect to Redis. Start it, or set REDIS_URL. ({_get_first_line(error)})"
        ) from error
    finally:
        client.close()


def _connect_to_maintenance_database() -> psycopg.Connection:
    parameters: dict[str, Any] = connection.get_connection_params() | {
        "dbname": MAINTENANCE_DATABASE_NAME,
        "connect_timeout": CONNECT_TIMEOUT_SECONDS,
    }
    try:
        return psycopg.connect(autocommit=True, **parameters)
    except psycopg.OperationalError as error:
        raise CommandError(
            "Cannot connect to PostgreSQL. Start it, or set DATABASE_URL. "
            f"({_get_first_line(error)})"
        ) from error


def _create_database(*, name: str, drop_existing: bool) -> None:
    identifier = sql.Identifier(name)
    with _connect_to_maintenance_database() as server:
        try:
            if drop_existing:
                server.execute(sql.SQL("DROP DATABASE IF EXISTS {} (FORCE)").format(identifier))
            if not server.execute("SELECT 1 FROM pg_database WHERE datname = %s", [name]).rowcount:
                server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))
        except psycopg.errors.InsufficientPrivilege as error:
            raise CommandError(
                f"The role in DATABASE_URL cannot create database {name}. "
                f"({_get_first_line(error)})"
            ) from error


class Command(BaseCommand):
    help = "Create the database that DATABASE_URL names if it is missing, migrate it and seed it."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")

    def handle(self, *args: Any, reset: bool, **options: Any) -> None:
        database_name = connection.settings_dict["NAME"]
        _check_redis()
        _create_database(name=database_name, drop_existing=reset)
        call_command("migrate", verbosity=0)
        call_command("seed")
        self.stdout.write(f"Database {database_name} is ready.")
