from datetime import timedelta

from celery import shared_task
from django.utils import timezone

from curlew.offers.models import Offer

# An expired offer that is re-imported within this period keeps its OfferUse rows.
EXPIRED_OFFER_RETENTION = timedelta(days=30)
BATCH_SIZE = 1000


@shared_task
def delete_expired_offers() -> None:
    """Delete the offers that expired more than EXPIRED_OFFER_RETENTION ago."""
    expired_offers = Offer.objects.filter(
        expires_at__lt=timezone.localdate() - EXPIRED_OFFER_RETENTION
    )
    while offer_ids := list(expired_offers.values_list("id", flat=True)[:BATCH_SIZE]):
        expired_offers.filter(id__in=offer_ids).delete()
