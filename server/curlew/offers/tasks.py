from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from curlew.offers.models import Offer

# Until then, an offer that its partner extends keeps its "used" marks.
EXPIRED_OFFER_RETENTION = timedelta(days=30)
BATCH_SIZE = 1000


@shared_task
def delete_expired_offers() -> None:
    """Delete the rows that every list query would otherwise read and skip."""
    expired_offers = Offer.objects.filter(
        expires_at__lt=timezone.localdate() - EXPIRED_OFFER_RETENTION
    )
    while offer_ids := list(expired_offers.values_list("id", flat=True)[:BATCH_SIZE]):
        expired_offers.filter(id__in=offer_ids).delete()
