"""Private PostgreSQL and Redis instances, which a run can crash without harm to any other."""

import os
import shutil
import signal
import subprocess
from pathlib import Path

from dev.production_stack.processes import LOOPBACK_ADDRESS, ManagedProcess

DATABASE_ROLE = "curlew"
DATABASE_NAME = "postgres"


def _find_postgres_program(name: str) -> str:
    if program_path := shutil.which(name):
        return program_path
    # Debian and Ubuntu keep the server's programs off PATH.
    binary_directory = subprocess.check_output(["pg_config", "--bindir"], text=True).strip()
    return f"{binary_directory}/{name}"


def create_postgres(*, data_directory: Path, port: int, log_path: Path) -> ManagedProcess:
    """Initialize a cluster with durable commits, and return its process, not yet started."""
    data_directory.mkdir()
    # PostgreSQL does not run as root.
    user_name = "nobody" if os.geteuid() == 0 else None
    if user_name is not None:
        shutil.chown(data_directory, user_name)
    subprocess.run(
        [
            _find_postgres_program("initdb"),
            f"--pgdata={data_directory}",
            f"--username={DATABASE_ROLE}",
            "--auth=trust",
            "--encoding=UTF8",
            "--no-sync",
        ],
        cwd=data_directory,
        user=user_name,
        stdout=subprocess.DEVNULL,
        check=True,
    )
    return ManagedProcess(
        command=[
            _find_postgres_program("postgres"),
            f"-D{data_directory}",
            f"--listen_addresses={LOOPBACK_ADDRESS}",
            f"--port={port}",
            "--unix_socket_directories=",
        ],
        log_path=log_path,
        working_directory=data_directory,
        user_name=user_name,
        # Ends every backend with no checkpoint, so that the next start runs crash recovery.
        kill_signal=signal.SIGQUIT,
    )


def is_postgres_ready(port: int) -> bool:
    options = [f"--host={LOOPBACK_ADDRESS}", f"--port={port}", f"--username={DATABASE_ROLE}"]
    command = [_find_postgres_program("pg_isready"), *options, f"--dbname={DATABASE_NAME}"]
    return subprocess.run(command, stdout=subprocess.DEVNULL).returncode == 0


def create_redis(*, data_directory: Path, port: int, log_path: Path) -> ManagedProcess:
    """Return a process, not yet started, that loses every queued task when it is killed."""
    data_directory.mkdir()
    return ManagedProcess(
        command=["redis-server", "--bind", LOOPBACK_ADDRESS, "--port", str(port), "--save", ""],
        log_path=log_path,
        working_directory=data_directory,
    )
