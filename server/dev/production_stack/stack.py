"""Runs the production processes and settings on loopback, against mocks of everything outside."""

import shutil
import signal
from collections.abc import Iterator
from contextlib import ExitStack, contextmanager
from dataclasses import dataclass
from pathlib import Path
from tempfile import TemporaryDirectory

import environ
from celery import Celery
from django.conf import settings
from django.db import connection

from config.settings.task_queues import TaskQueue
from curlew.outbox.models import OutboxMessage
from dev.production_stack.datastores import create_postgres, create_redis, is_postgres_ready
from dev.production_stack.deployment import Deployment, Ports, deploy_server
from dev.production_stack.mail_catcher import MailCatcher, run_mail_catcher
from dev.production_stack.partners import MockPartners
from dev.production_stack.processes import (
    LOOPBACK_ADDRESS,
    ManagedProcess,
    find_free_ports,
    is_url_healthy,
    wait_until,
)
from dev.testing.apns_server import MockApnsServer
from dev.testing.threaded_server import serve_in_thread

LOG_DIRECTORY = settings.BASE_DIR / ".local" / "production-stack"
WEBHOOKS_COMMAND = "gunicorn --config python:config.gunicorn_webhooks"
WORKER_COMMANDS = {
    f"worker-{queue}": (
        f"celery --app config worker --queues {queue} --hostname {queue}@%h --concurrency 2"
    )
    for queue in TaskQueue
}
FETCH_RATES_SCRIPT = "from curlew.rates.tasks import refresh_rates; refresh_rates()"


@dataclass(frozen=True)
class ProductionStack:
    ports: Ports
    deployment: Deployment
    partners: MockPartners
    apns: MockApnsServer
    mail: MailCatcher
    # A client of the stack's broker.
    celery: Celery
    # By name: postgres, redis, api, webhooks, live, beat and those of WORKER_COMMANDS.
    processes: dict[str, ManagedProcess]

    @property
    def api_url(self) -> str:
        return f"http://{LOOPBACK_ADDRESS}:{self.ports.api}/api/v1"

    @property
    def webhooks_url(self) -> str:
        return f"http://{LOOPBACK_ADDRESS}:{self.ports.webhooks}/api/v1"

    @property
    def live_url(self) -> str:
        return f"ws://{LOOPBACK_ADDRESS}:{self.ports.live}/api/v1/live"


def _create_datastores(directory: Path, ports: Ports) -> dict[str, ManagedProcess]:
    return {
        "postgres": create_postgres(
            data_directory=directory / "postgres",
            port=ports.postgres,
            log_path=LOG_DIRECTORY / "postgres.log",
        ),
        "redis": create_redis(
            data_directory=directory / "redis",
            port=ports.redis,
            log_path=LOG_DIRECTORY / "redis.log",
        ),
    }


def _create_servers(deployment: Deployment, ports: Ports) -> dict[str, ManagedProcess]:
    commands = {
        "api": "gunicorn --config python:config.gunicorn",
        "webhooks": WEBHOOKS_COMMAND,
        # Without `--workers`, uvicorn would also read gunicorn's WEB_CONCURRENCY.
        "live": (
            "uvicorn config.asgi:application --workers 1 "
            f"--host {LOOPBACK_ADDRESS} --port {ports.live}"
        ),
        "beat": "celery --app config beat",
        **WORKER_COMMANDS,
    }
    return {
        name: deployment.create_process(command, log_path=LOG_DIRECTORY / f"{name}.log")
        for name, command in commands.items()
    }


def _start_processes(exit_stack: ExitStack, processes: dict[str, ManagedProcess]) -> None:
    for process in processes.values():
        exit_stack.enter_context(process)


def _run_release_commands(deployment: Deployment) -> None:
    deployment.run_python("manage.py", "migrate")
    deployment.run_python("manage.py", "collectstatic", "--no-input")
    deployment.run_python("manage.py", "shell", "--command", FETCH_RATES_SCRIPT)


def wait_until_serving(port: int) -> None:
    readiness_url = f"http://{LOOPBACK_ADDRESS}:{port}/ready"
    wait_until(lambda: is_url_healthy(readiness_url), f"{readiness_url}; see {LOG_DIRECTORY}")


def _wait_for_workers(celery: Celery) -> None:
    # A pooled connection would keep an unread response, which blocks a forked client process.
    with celery.connection_for_write() as broker:
        wait_until(
            lambda: len(celery.control.ping(connection=broker) or []) == len(WORKER_COMMANDS),
            f"the workers; see {LOG_DIRECTORY}",
        )


def _is_outbox_empty() -> bool:
    # A fallback waits for FALLBACK_DELAY and a sweep, which would slow every caller.
    return not OutboxMessage.objects.exclude(task_name="deliver_fallback").exists()


def wait_for_deliveries() -> None:
    wait_until(_is_outbox_empty, "the workers' deliveries", poll_interval_seconds=0.01)


@contextmanager
def _use_database(database_url: str) -> Iterator[None]:
    original_settings = dict(connection.settings_dict)
    connection.close()
    connection.settings_dict.update(
        environ.Env.db_url_config(database_url), OPTIONS=dict(settings.DATABASE_OPTIONS)
    )
    try:
        yield
    finally:
        connection.close()
        connection.settings_dict.update(original_settings)


@contextmanager
def run_production_stack() -> Iterator[ProductionStack]:
    """Start a stack on an empty database, and afterwards delete all of it except the logs.

    The caller runs on the dev settings. Inside the block its ORM uses the stack's database, so it
    can seed rows with `dev.testing.factories` and inspect the result.
    """
    shutil.rmtree(LOG_DIRECTORY, ignore_errors=True)
    LOG_DIRECTORY.mkdir(parents=True)
    with ExitStack() as exit_stack:
        # By default SIGTERM would skip the clean-up, and leave the processes running.
        original_handler = signal.signal(signal.SIGTERM, signal.default_int_handler)
        exit_stack.callback(signal.signal, signal.SIGTERM, original_handler)
        directory = Path(exit_stack.enter_context(TemporaryDirectory(prefix="curlew-stack-")))
        # PostgreSQL can run as another user, who must reach its data directory.
        directory.chmod(0o711)

        partners = exit_stack.enter_context(serve_in_thread(MockPartners()))
        apns = exit_stack.enter_context(serve_in_thread(MockApnsServer()))
        ports = Ports(*find_free_ports(len(Ports._fields)))
        mail = exit_stack.enter_context(run_mail_catcher(ports.smtp))
        deployment = deploy_server(
            directory / "server", ports=ports, partners_url=partners.url, apns_url=apns.url
        )

        datastores = _create_datastores(directory, ports)
        _start_processes(exit_stack, datastores)
        exit_stack.enter_context(_use_database(deployment.environment["DATABASE_URL"]))
        wait_until(lambda: is_postgres_ready(ports.postgres), f"PostgreSQL; see {LOG_DIRECTORY}")
        _run_release_commands(deployment)

        servers = _create_servers(deployment, ports)
        _start_processes(exit_stack, servers)
        for port in [ports.api, ports.webhooks, ports.live]:
            wait_until_serving(port)
        celery = Celery(broker=deployment.environment["REDIS_URL"], set_as_current=False)
        exit_stack.callback(celery.close)
        _wait_for_workers(celery)
        yield ProductionStack(ports, deployment, partners, apns, mail, celery, datastores | servers)
