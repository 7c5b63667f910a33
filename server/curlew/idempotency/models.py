from django.core.serializers.json import DjangoJSONEncoder
from django.db import models

from curlew.core.models import BaseModel
from curlew.users.models import User


class IdempotencyRecord(BaseModel):
    """A money action's key and response. It commits with the action's postings."""

    user = models.ForeignKey(User, on_delete=models.PROTECT, related_name="+", db_index=False)
    key = models.CharField(max_length=255)
    # Empty if the key was cancelled before any request claimed it.
    request_fingerprint = models.CharField(max_length=64)
    # `status_code` and `body` are null until a partner call returns the action's outcome.
    status_code = models.PositiveSmallIntegerField(null=True)
    body = models.JSONField(null=True, encoder=DjangoJSONEncoder)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "key"], name="idempotency_key_unique_per_user")
        ]

    @property
    def is_cancelled(self) -> bool:
        return self.request_fingerprint == ""
