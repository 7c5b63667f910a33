from django.test import Client
from django_otp import DEVICE_ID_SESSION_KEY
from django_otp.plugins.otp_totp.models import TOTPDevice

from curlew.users.models import User


def create_operator_client() -> Client:
    """Return a back-office client whose operator has passed the second factor."""
    operator = User.objects.create(email="operator@example.com", is_staff=True, is_superuser=True)
    device = TOTPDevice.objects.create(user=operator, name="Authenticator")
    client = Client()
    client.force_login(operator)
    session = client.session
    session[DEVICE_ID_SESSION_KEY] = device.persistent_id
    session.save()
    return client
