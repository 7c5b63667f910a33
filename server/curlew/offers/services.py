from uuid import UUID

from django.db.transaction import atomic

from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.offers.models import OfferUse
from curlew.offers.selectors import get_offer
from curlew.users.models import User


@atomic
def mark_offer_used(*, user: User, offer_id: UUID) -> None:
    OfferUse.objects.get_or_create(user=user, offer=get_offer(user=user, offer_id=offer_id))
    publish_account_change(user_id=user.id, resources=[Resource.OFFERS])


@atomic
def mark_offer_unused(*, user: User, offer_id: UUID) -> None:
    OfferUse.objects.filter(user=user, offer=get_offer(user=user, offer_id=offer_id)).delete()
    publish_account_change(user_id=user.id, resources=[Resource.OFFERS])
