import pytest
from django.utils import timezone

from curlew.users.selectors import find_recipient_by_mobile
from dev.testing.factories import create_user


def test_confirmed_mobile_finds_its_owner(user):
    assert find_recipient_by_mobile(user.mobile) == user


@pytest.mark.parametrize(
    "overrides",
    [
        {"mobile_confirmed_at": None},
        {"kyc_state": "pending"},
        {"kyc_state": "rejected"},
        {"closed_at": timezone.now()},
        {"is_staff": True},
    ],
)
def test_ineligible_account_is_not_a_recipient(db, overrides):
    assert find_recipient_by_mobile(create_user(**overrides).mobile) is None
