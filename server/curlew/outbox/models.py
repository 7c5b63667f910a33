from django.db import models
from django.utils import timezone

from curlew.core.model_fields import EncryptedTextField
from curlew.core.models import BaseModel


class OutboxMessage(BaseModel):
    """A function call that committed with a change and has not yet succeeded."""

    # A key of `settings.OUTBOX_TASKS`.
    task_name = models.CharField(max_length=200)
    # Encrypted, because the arguments can contain a one-time code or an address.
    arguments_json = EncryptedTextField()
    attempt_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now, db_index=True)
    last_error_type = models.CharField(max_length=100, blank=True)
    # Null for a call that is retried until it succeeds.
    expires_at = models.DateTimeField(null=True)
