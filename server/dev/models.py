from django.db import models
from django.utils import timezone

FIRST_ALLOCATED_MOBILE = 61_492_000_000


class SentMessage(models.Model):
    """A mail, SMS or push message captured instead of being delivered."""

    channel = models.CharField(max_length=8)
    recipient = models.CharField(max_length=254, db_index=True)
    subject = models.TextField(blank=True)
    body = models.TextField()
    created_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"{self.channel} to {self.recipient}"


class PartnerRecord(models.Model):
    """State of a partner fake, shared between the API process and the worker."""

    collection = models.CharField(max_length=40)
    key = models.CharField(max_length=300)
    fields = models.JSONField(default=dict)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["collection", "key"], name="partner_record_unique_key")
        ]

    def __str__(self) -> str:
        return f"{self.collection} {self.key}"


class MobileAllocation(models.Model):
    """Reserves a mobile number. The id sequence keeps it unique across processes and restarts."""

    def __str__(self) -> str:
        return self.mobile

    @property
    def mobile(self) -> str:
        return f"+{FIRST_ALLOCATED_MOBILE + self.id}"
