import pytest
from celery.exceptions import SoftTimeLimitExceeded

from curlew.core.batches import isolate_failure


def test_failure_is_logged_with_its_record_id(caplog):
    with isolate_failure("record_1"):
        raise RuntimeError

    assert caplog.messages == ["Periodic task failed for record record_1"]


def test_soft_time_limit_ends_the_task():
    with pytest.raises(SoftTimeLimitExceeded), isolate_failure("record_1"):
        raise SoftTimeLimitExceeded
