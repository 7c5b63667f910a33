import pytest

from curlew.splits.tests.helpers import get_split
from dev.testing.migrations import reapply_migrations


@pytest.mark.django_db(transaction=True)
def test_split_from_migration_0001_is_unchanged(api, split, paid_share):
    expected_split = get_split(api, split)

    reapply_migrations("splits", "0001_initial")

    assert get_split(api, split) == expected_split
