from datetime import timedelta

from django.views.decorators.debug import sensitive_variables
from rest_framework.request import Request

from curlew.core.errors import ThrottledError
from curlew.core.rate_limits import IpAddressThrottle, RateLimit, get_anonymous_request_limit
from curlew.users.devices import find_known_device
from curlew.users.serializers import DeviceCredentialsSerializer, LowercaseEmailField

# Bounds password hashing and mail. Its window is short, so it blocks only during a flood.
FALLBACK_REQUEST_LIMIT = RateLimit("fallback_requests", 10, timedelta(minutes=1))


class SignInIdentitySerializer(DeviceCredentialsSerializer):
    email = LowercaseEmailField(required=False)


class SignInThrottle(IpAddressThrottle):
    """Counts a known device separately from its IP address, whose limit others can exhaust."""

    @sensitive_variables()
    def get_subject(self, request: Request) -> object:
        serializer = SignInIdentitySerializer(data=request.data)
        if serializer.is_valid():
            email = serializer.validated_data.pop("email", None)
            device = find_known_device(**serializer.validated_data)
            if device is not None and email in (None, device.user.email):
                return device.id
        return super().get_subject(request)


def record_recovery_request(request: Request) -> bool:
    """Count a sign-in or reset request, and return whether it is within the hourly limit.

    Another client at the same IP address can exhaust that limit, so a request past it is still
    served. The caller then issues only fallback codes.
    """
    subject = SignInThrottle().get_subject(request)
    if get_anonymous_request_limit().try_attempt(subject):
        return True
    if not FALLBACK_REQUEST_LIMIT.try_attempt(subject):
        raise ThrottledError(
            "Too many attempts from this network. Try again in a minute, or use mobile data or "
            "another Wi-Fi network."
        )
    return False
