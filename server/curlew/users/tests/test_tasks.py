from datetime import timedelta

import pytest

from curlew.users.models import DeviceLogin, OneTimeCode, StepUpChallenge
from curlew.users.tasks import delete_expired_credentials
from dev.testing.sign_in import post_sign_in

RETENTION_PERIODS = [
    (StepUpChallenge, timedelta(minutes=2)),
    (OneTimeCode, timedelta(hours=1)),
    (DeviceLogin, timedelta(days=90)),
]


@pytest.fixture(autouse=True)
def _create_credentials(api, user):
    api.post("/api/v1/step-up-challenges")
    post_sign_in(user.email)


@pytest.mark.parametrize(("model", "retention_period"), RETENTION_PERIODS)
def test_expired_credential_is_deleted(clock, model, retention_period):
    clock.shift(retention_period)

    delete_expired_credentials()

    assert not model.objects.exists()


@pytest.mark.parametrize(("model", "retention_period"), RETENTION_PERIODS)
def test_usable_credential_is_kept(clock, model, retention_period):
    clock.shift(retention_period - timedelta(minutes=1))

    delete_expired_credentials()

    assert model.objects.exists()
