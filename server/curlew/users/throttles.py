from django.views.decorators.debug import sensitive_variables
from rest_framework.request import Request

from curlew.core.rate_limits import IpAddressThrottle
from curlew.users.devices import find_known_device
from curlew.users.serializers import DeviceCredentialsSerializer, LowercaseEmailField


class SignInIdentitySerializer(DeviceCredentialsSerializer):
    email = LowercaseEmailField(required=False)


class SignInThrottle(IpAddressThrottle):
    """Counts a known device apart from its IP address, which strangers can share and exhaust."""

    @sensitive_variables()
    def get_subject(self, request: Request) -> object:
        serializer = SignInIdentitySerializer(data=request.data)
        if serializer.is_valid():
            email = serializer.validated_data.pop("email", None)
            device = find_known_device(**serializer.validated_data)
            if device is not None and email in (None, device.user.email):
                return device.id
        return super().get_subject(request)
