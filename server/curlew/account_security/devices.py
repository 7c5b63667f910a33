"""Device removal, biometric keys and biometric sign-in."""

from uuid import UUID

from django.db.transaction import atomic
from django.views.decorators.debug import sensitive_variables

from curlew.account_security.errors import BiometricSignInUnavailableError
from curlew.cards.tokens import suspend_device_tokens
from curlew.core.errors import NotFoundError
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.users.devices import (
    IssuedLogin,
    find_known_device,
    revoke_devices,
    start_known_device_login,
)
from curlew.users.errors import LoginEndedError
from curlew.users.guards import lock_signed_in_user, lock_user
from curlew.users.models import Device, DeviceLogin, StepUpChallenge
from curlew.users.security_alerts import send_security_alert
from curlew.users.step_up import create_challenge, verify_challenge_signature, verify_password


@atomic
def remove_device(*, login: DeviceLogin, device_id: UUID) -> None:
    user = lock_signed_in_user(login)
    devices = user.devices.filter(id=device_id)
    device = devices.first()
    if device is None:
        raise NotFoundError
    suspend_device_tokens(device=device)
    revoke_devices(devices)
    publish_account_change(user_id=user.id, resources=[Resource.SECURITY])


@sensitive_variables()
def enrol_biometric_key(*, login: DeviceLogin, public_key: str, password: str) -> None:
    verify_password(user=login.user, password=password)
    with atomic():
        user = lock_signed_in_user(login)
        Device.objects.filter(id=login.device_id).update(biometric_public_key=public_key)
        publish_account_change(user_id=user.id, resources=[Resource.SECURITY])
        send_security_alert(
            email=user.email,
            subject="Biometric sign-in was turned on",
            description=(
                f'The device named "{login.device.name}" can now use a face or fingerprint to '
                "sign in to your Curlew account and confirm payments."
            ),
        )


@atomic
def remove_biometric_key(*, login: DeviceLogin) -> None:
    Device.objects.filter(id=login.device_id).update(biometric_public_key="")
    publish_account_change(user_id=login.user_id, resources=[Resource.SECURITY])


@sensitive_variables()
def _get_enrolled_device(hardware_id: str, device_secret: str) -> Device:
    device = find_known_device(hardware_id=hardware_id, device_secret=device_secret)
    if device is None or not device.biometric_public_key:
        raise BiometricSignInUnavailableError
    return device


@sensitive_variables()
def create_sign_in_challenge(*, hardware_id: str, device_secret: str) -> StepUpChallenge:
    try:
        return create_challenge(device=_get_enrolled_device(hardware_id, device_secret))
    except LoginEndedError as error:
        raise BiometricSignInUnavailableError from error


@sensitive_variables()
def sign_in_with_signature(
    *, hardware_id: str, device_secret: str, challenge_id: UUID, signature: str
) -> IssuedLogin:
    device = _get_enrolled_device(hardware_id, device_secret)
    verify_challenge_signature(device=device, challenge_id=challenge_id, signature=signature)
    with atomic():
        lock_user(device.user_id)
        # Read again under the lock, in case the device or its key was revoked concurrently.
        return start_known_device_login(device=_get_enrolled_device(hardware_id, device_secret))
