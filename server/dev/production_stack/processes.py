"""Child processes that can be killed and started again."""

import os
import signal
import socket
import subprocess
import time
from collections.abc import Callable, Mapping, Sequence
from contextlib import ExitStack, suppress
from dataclasses import dataclass, field
from pathlib import Path
from typing import Self, TypeVar

import httpx

ResultT = TypeVar("ResultT")

LOOPBACK_ADDRESS = "127.0.0.1"
POLL_INTERVAL_SECONDS = 0.5
DEFAULT_TIMEOUT_SECONDS = 120


def wait_until(
    get_result: Callable[[], ResultT | None],
    description: str,
    timeout_seconds: float = DEFAULT_TIMEOUT_SECONDS,
    poll_interval_seconds: float = POLL_INTERVAL_SECONDS,
) -> ResultT:
    """Poll `get_result` and return its first truthy result."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := get_result()):
        if time.monotonic() >= deadline:
            raise TimeoutError(f"Timed out after {timeout_seconds} s waiting for {description}.")
        time.sleep(poll_interval_seconds)
    return result


def measure_duration_ms(function: Callable[[], object]) -> float:
    start_time = time.perf_counter()
    function()
    return (time.perf_counter() - start_time) * 1000


def is_url_healthy(url: str) -> bool:
    try:
        return httpx.get(url, trust_env=False).is_success
    except httpx.TransportError:
        return False


def find_free_ports(port_count: int) -> list[int]:
    with ExitStack() as exit_stack:
        listeners = [
            exit_stack.enter_context(socket.create_server((LOOPBACK_ADDRESS, 0)))
            for _ in range(port_count)
        ]
        return [listener.getsockname()[1] for listener in listeners]


@dataclass
class ManagedProcess:
    """A command in its own process group. As a context manager, it starts and is then killed."""

    command: Sequence[str]
    log_path: Path
    working_directory: Path
    environment: Mapping[str, str] | None = None
    user_name: str | None = None
    kill_signal: signal.Signals = signal.SIGKILL
    _process: subprocess.Popen = field(init=False)

    def __enter__(self) -> Self:
        self.start_process()
        return self

    def __exit__(self, *exception_info: object) -> None:
        self.kill_process()

    def start_process(self) -> None:
        with self.log_path.open("ab") as log_file:
            self._process = subprocess.Popen(
                self.command,
                cwd=self.working_directory,
                env=self.environment,
                user=self.user_name,
                stdin=subprocess.DEVNULL,
                stdout=log_file,
                stderr=subprocess.STDOUT,
                process_group=0,
            )

    def measure_memory_mb(self) -> float:
        """Return the resident set size of the process, without its children."""
        kibibytes = subprocess.check_output(["ps", "-o", "rss=", "-p", str(self._process.pid)])
        return int(kibibytes) * 1024 / 1_000_000

    def kill_process(self) -> None:
        """Send `kill_signal` to the whole process group."""
        with suppress(ProcessLookupError):
            os.killpg(self._process.pid, self.kill_signal)
        self._process.wait()

    def kill_children(self) -> None:
        """Send SIGKILL to the children of the process, and leave it to replace them."""
        listing = subprocess.run(["pgrep", "-P", str(self._process.pid)], capture_output=True)
        for child_pid in listing.stdout.split():
            with suppress(ProcessLookupError):
                os.kill(int(child_pid), signal.SIGKILL)
