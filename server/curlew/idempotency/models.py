from typing import Any

from django.db import models
from django.db.models import Q

from curlew.core.model_fields import EncryptedJsonField
from curlew.core.models import BaseModel
from curlew.users.models import User


class IdempotencyRecord(BaseModel):
    """A write's Idempotency-Key and response."""

    # None for a request that takes no token.
    user = models.ForeignKey(
        User, on_delete=models.PROTECT, null=True, related_name="+", db_index=False
    )
    key = models.CharField(max_length=255)
    # A money action's record commits with its postings, and is never deleted.
    is_money_action = models.BooleanField(default=True)
    # Empty if the key was cancelled before any request claimed it.
    request_fingerprint = models.CharField(max_length=64)
    # Null while the request is in progress.
    status_code = models.PositiveSmallIntegerField(null=True)
    # Encrypted, because a response can contain bank details, tokens or an emergency code.
    body: Any = EncryptedJsonField(null=True)
    # When `delete_expired_responses` removes `body`. Null if it has nothing to remove.
    expires_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "key"], name="idempotency_key_unique_per_user"),
            models.UniqueConstraint(
                fields=["key"], condition=Q(user=None), name="idempotency_key_unique_anonymous"
            ),
        ]
        indexes = [
            models.Index(
                fields=["expires_at"],
                condition=Q(expires_at__isnull=False),
                name="idempotency_record_expiry",
            )
        ]

    @property
    def is_cancelled(self) -> bool:
        return self.request_fingerprint == ""
