from django.db import models

from curlew.core.models import BaseModel
from curlew.users.models import User


class DocumentCheckWaiver(BaseModel):
    """An operator's permission for one password reset without the ID document's number."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="+")
    expires_at = models.DateTimeField()


class EmergencyCode(BaseModel):
    """The code that freezes the user's cards and signs out their devices from any browser."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="+")
    code_hash = models.CharField(max_length=64, unique=True)
    # False until the app confirms that the response with the code has arrived.
    is_confirmed = models.BooleanField(default=True)
    used_at = models.DateTimeField(null=True)
