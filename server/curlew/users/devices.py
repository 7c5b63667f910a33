"""Known devices and the logins on them. Callers lock the user for every write."""

import hashlib
import secrets
from dataclasses import dataclass, field

from django.db.models import QuerySet
from django.db.transaction import atomic
from django.views.decorators.debug import sensitive_variables

from curlew.users.guards import lock_user
from curlew.users.logins import end_logins
from curlew.users.models import Device, DeviceLogin, User
from curlew.users.one_time_codes import revoke_codes
from curlew.users.selectors import list_open_users
from curlew.users.tokens import TokenPair, issue_tokens


@dataclass(frozen=True)
class IssuedLogin:
    user: User
    tokens: TokenPair = field(repr=False)
    # Set only for a newly registered device.
    device_secret: str | None = field(default=None, repr=False)


@sensitive_variables()
def hash_random_secret(secret: str) -> str:
    """Hash a high-entropy `secret`, which needs no salt and so can be looked up by its hash."""
    return hashlib.sha256(secret.encode()).hexdigest()


@sensitive_variables()
def find_known_device(*, hardware_id: str, device_secret: str) -> Device | None:
    return (
        Device.objects.select_related("user")
        .filter(hardware_id=hardware_id, secret_hash=hash_random_secret(device_secret))
        .filter(user__in=list_open_users())
        .first()
    )


def revoke_devices(devices: QuerySet[Device]) -> None:
    """End the logins of `devices`, and delete their secrets and biometric keys."""
    # Locked before the cascade, so that no row that references a device commits after it.
    device_ids = list(devices.select_for_update().values_list("id", flat=True))
    end_logins(DeviceLogin.objects.filter(device__in=device_ids))
    Device.objects.filter(id__in=device_ids).delete()


@atomic
def end_all_logins(*, user: User) -> None:
    """Revoke every login, device secret, biometric key and one-time code of `user`."""
    user = lock_user(user.id)
    revoke_devices(user.devices.all())
    revoke_codes(user=user)


def start_known_device_login(*, device: Device) -> IssuedLogin:
    """Start a login that replaces any earlier one on `device`."""
    end_logins(device.logins.all())
    login = DeviceLogin.objects.create(user=device.user, device=device)
    return IssuedLogin(user=device.user, tokens=issue_tokens(login))


@sensitive_variables()
def start_new_device_login(*, user: User, hardware_id: str, device_name: str) -> IssuedLogin:
    """Register the device on which `user` entered a one-time code, and start a login on it."""
    revoke_devices(user.devices.filter(hardware_id=hardware_id))
    device_secret = secrets.token_urlsafe(32)
    device = Device.objects.create(
        user=user,
        hardware_id=hardware_id,
        name=device_name,
        secret_hash=hash_random_secret(device_secret),
    )
    login = DeviceLogin.objects.create(user=user, device=device)
    return IssuedLogin(user=user, tokens=issue_tokens(login), device_secret=device_secret)
