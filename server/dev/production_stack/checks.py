from collections.abc import Iterable
from dataclasses import dataclass

from django.core.management.base import CommandError, OutputWrapper


@dataclass(frozen=True)
class Check:
    description: str
    actual: object
    expected: object


def report_checks(checks: Iterable[Check], output: OutputWrapper) -> None:
    """Write one line for each of `checks`, and then raise CommandError if any failed."""
    failure_count = 0
    for check in checks:
        if check.actual == check.expected:
            output.write(f"ok      {check.description}: {check.actual}")
        else:
            output.write(f"FAILED  {check.description}: {check.actual}, expected {check.expected}")
            failure_count += 1
    if failure_count:
        raise CommandError(f"Failed checks: {failure_count}")
