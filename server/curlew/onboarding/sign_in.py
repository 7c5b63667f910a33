"""Sign-in with a password, and with a one-time code on a new device."""

from uuid import UUID

from django.db.transaction import atomic
from django.views.decorators.debug import sensitive_variables

from curlew.core.errors import ThrottledError
from curlew.notifications.alerts import alert_user
from curlew.notifications.models import NotificationKind
from curlew.onboarding.sign_up import create_account
from curlew.users.devices import (
    IssuedLogin,
    find_known_device,
    start_known_device_login,
    start_new_device_login,
)
from curlew.users.errors import InvalidCredentialsError
from curlew.users.fallback_codes import issue_fallback_sign_in_code
from curlew.users.guards import lock_open_user, lock_user
from curlew.users.models import CodePurpose, OneTimeCode, User
from curlew.users.one_time_codes import consume_code, issue_code, verify_code
from curlew.users.passwords import authenticate_user
from curlew.users.selectors import find_mobile_owner


def _issue_sign_in_code(user: User) -> OneTimeCode:
    # No SMS is sent if another account has confirmed `user.mobile`.
    is_own_mobile = find_mobile_owner(user.mobile) in (user, None)
    return issue_code(
        purpose=CodePurpose.SIGN_IN,
        user=user,
        email=user.email,
        mobile=user.mobile if is_own_mobile else "",
    )


@sensitive_variables()
def sign_in_with_password(
    *,
    email: str,
    password: str,
    hardware_id: str,
    is_within_request_limit: bool,
    device_secret: str = "",
) -> IssuedLogin | OneTimeCode:
    """Start a login on a known device. On any other device, send a code instead."""
    if not is_within_request_limit:
        return issue_fallback_sign_in_code(email=email, password=password)
    device = find_known_device(hardware_id=hardware_id, device_secret=device_secret)
    if device is not None and device.user.email != email:
        device = None
    try:
        authenticated_user = authenticate_user(email=email, password=password, known_device=device)
    except ThrottledError:
        if device is not None:
            raise
        return issue_fallback_sign_in_code(email=email, password=password)

    with atomic():
        # The password can have changed, or the device been revoked, before the lock was taken.
        user = lock_user(authenticated_user.id)
        if user.password != authenticated_user.password:
            raise InvalidCredentialsError
        if device is not None and user.devices.filter(id=device.id).exists():
            return start_known_device_login(device=device)
        return _issue_sign_in_code(user)


@sensitive_variables()
def sign_in_with_code(
    *, code_id: UUID, code: str, hardware_id: str, device_name: str
) -> IssuedLogin:
    """Register the device `hardware_id` and start a login. A sign-up code also creates the user."""
    candidates = OneTimeCode.objects.filter(purpose__in=[CodePurpose.SIGN_UP, CodePurpose.SIGN_IN])
    verified_code = verify_code(candidates=candidates, code_id=code_id, code=code)
    if verified_code.user_id is None:
        return create_account(
            verified_code=verified_code, hardware_id=hardware_id, device_name=device_name
        )

    with atomic():
        user = lock_open_user(verified_code.user_id)
        consume_code(verified_code)
        body = f'A device named "{device_name}" signed in to your Curlew account.'
        alert_user(user, "New device signed in", body, kind=NotificationKind.SIGN_IN)
        return start_new_device_login(user=user, hardware_id=hardware_id, device_name=device_name)
