"""A copy of the server with no dev/ directory, and the environment that production reads."""

import os
import secrets
import shutil
import subprocess
import sys
from dataclasses import dataclass
from pathlib import Path
from typing import NamedTuple

from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat
from django.conf import settings

from dev.production_stack.datastores import DATABASE_NAME, DATABASE_ROLE
from dev.production_stack.partners import PARTNER_SECRET
from dev.production_stack.processes import LOOPBACK_ADDRESS, ManagedProcess

DEPLOYED_PACKAGES = ["config", "curlew"]


class Ports(NamedTuple):
    api: int
    webhooks: int
    live: int
    postgres: int
    redis: int
    smtp: int


@dataclass(frozen=True)
class Deployment:
    directory: Path
    environment: dict[str, str]

    def run_python(self, *arguments: str) -> str:
        """Run the interpreter on the deployed code, and return its standard output."""
        command = [sys.executable, *arguments]
        return subprocess.check_output(command, cwd=self.directory, env=self.environment, text=True)

    def create_process(self, module_command: str, *, log_path: Path) -> ManagedProcess:
        return ManagedProcess(
            command=[sys.executable, "-m", *module_command.split()],
            log_path=log_path,
            working_directory=self.directory,
            environment=self.environment,
        )


def _generate_apns_key() -> str:
    private_key = ec.generate_private_key(ec.SECP256R1())
    return private_key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption()).decode()


def deploy_server(directory: Path, *, ports: Ports, partners_url: str, apns_url: str) -> Deployment:
    for package_name in DEPLOYED_PACKAGES:
        shutil.copytree(settings.BASE_DIR / package_name, directory / package_name)
    shutil.copy(settings.BASE_DIR / "manage.py", directory)

    host = LOOPBACK_ADDRESS
    environment = {
        "PATH": os.environ["PATH"],
        "PYTHONUNBUFFERED": "1",
        "TMPDIR": str(directory),
        "DJANGO_SETTINGS_MODULE": "config.settings.production",
        "BIND_ADDRESS": f"{host}:{ports.api}",
        "WEB_CONCURRENCY": "3",
        "WEBHOOK_BIND_ADDRESS": f"{host}:{ports.webhooks}",
        "WEBHOOK_CONCURRENCY": "2",
        "SECRET_KEY": secrets.token_urlsafe(50),
        # These four match this process, so that its tokens, rows and webhooks are valid there.
        "TOKEN_SIGNING_KEY": settings.SECRET_KEY,
        "FIELD_ENCRYPTION_KEYS": ",".join(settings.FIELD_ENCRYPTION_KEYS),
        "ISSUER_WEBHOOK_SECRET": settings.ISSUER_WEBHOOK_SECRET,
        "FUNDING_PROCESSOR_WEBHOOK_SECRET": settings.FUNDING_PROCESSOR_WEBHOOK_SECRET,
        "PUBLIC_URL": f"https://{host}:{ports.api}",
        "ALLOWED_HOSTS": host,
        "SUPPORT_EMAIL": settings.SUPPORT_EMAIL,
        "SUPPORT_PHONE": settings.SUPPORT_PHONE,
        "DATABASE_URL": f"postgres://{DATABASE_ROLE}@{host}:{ports.postgres}/{DATABASE_NAME}",
        "REDIS_URL": f"redis://{host}:{ports.redis}/0",
        "EMAIL_URL": f"smtp://{host}:{ports.smtp}",
        "FROM_EMAIL": settings.DEFAULT_FROM_EMAIL,
        "MEDIA_ROOT": str(directory / "media"),
        "APNS_URL": apns_url,
        "APNS_TEAM_ID": "TEAM123456",
        "APNS_KEY_ID": "KEY1234567",
        "APNS_PRIVATE_KEY": _generate_apns_key(),
    }
    for partner_name in settings.PARTNER_BACKENDS:
        environment[f"{partner_name.upper()}_URL"] = f"{partners_url}/{partner_name}"
        environment[f"{partner_name.upper()}_SECRET"] = PARTNER_SECRET
    return Deployment(directory, environment)
