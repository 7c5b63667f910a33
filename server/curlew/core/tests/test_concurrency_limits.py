import time
from contextlib import suppress
from unittest.mock import patch

import pytest

from curlew.core.concurrency_limits import ConcurrencyLimit
from curlew.core.errors import ServerBusyError
from dev.testing.concurrency import occupy_slots, run_concurrently

pytestmark = pytest.mark.django_db

LIMIT = ConcurrencyLimit("test", slot_count=2)


def has_free_slot():
    with suppress(ServerBusyError), LIMIT.acquire_slot():
        return True
    return False


@pytest.mark.parametrize(("occupied_count", "expected"), [(1, True), (2, False)])
def test_work_is_admitted_up_to_the_slot_count(occupied_count, expected):
    with occupy_slots(LIMIT, occupied_count):
        assert has_free_slot() == expected


def test_burst_of_short_work_waits_for_slots():
    limit = ConcurrencyLimit("burst", slot_count=2)

    def run_work():
        with limit.acquire_slot():
            time.sleep(0.1)
            return "finished"

    assert run_concurrently([run_work] * 4) == ["finished"] * 4


def test_process_does_not_wait_again_after_a_rejection():
    with occupy_slots(LIMIT, 2):
        has_free_slot()

        with (
            patch("curlew.core.concurrency_limits.MAX_WAIT_SECONDS", 1),
            patch("time.sleep") as sleep,
        ):
            has_free_slot()

    sleep.assert_not_called()


def test_failed_work_releases_its_slot():
    with suppress(RuntimeError), LIMIT.acquire_slot():
        raise RuntimeError

    with occupy_slots(LIMIT, 1):
        assert run_concurrently([has_free_slot]) == [True]


def test_each_host_has_its_own_slots(monkeypatch):
    with occupy_slots(LIMIT, 2):
        monkeypatch.setattr("socket.gethostname", lambda: "other-host")

        assert has_free_slot()
