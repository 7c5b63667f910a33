from django.db import models
from django.utils.crypto import salted_hmac

from curlew.core.models import BaseModel
from curlew.users.models import User

TEMPORARY_NUMBER_LENGTH = 12


class DocumentCheckWaiver(BaseModel):
    """An operator's permission for one password reset without the ID document's number."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="+")
    expires_at = models.DateTimeField()

    @property
    def temporary_number(self) -> str:
        """Replaces the document's number, which a fallback code needs as its second factor."""
        digest = salted_hmac("document_check_waiver", str(self.id), algorithm="sha256")
        return digest.hexdigest()[:TEMPORARY_NUMBER_LENGTH].upper()


class EmergencyCode(BaseModel):
    """The code that freezes the user's cards and signs out their devices from any browser."""

    user = models.OneToOneField(User, on_delete=models.CASCADE, related_name="+")
    code_hash = models.CharField(max_length=64, unique=True)
    # False until the app confirms that the response with the code has arrived.
    is_confirmed = models.BooleanField(default=True)
    used_at = models.DateTimeField(null=True)
