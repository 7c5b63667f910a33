from uuid import UUID

from django.db.transaction import atomic

from curlew.core.advisory_locks import acquire_transaction_lock
from curlew.notifications.models import Resource
from curlew.notifications.services import publish_account_change
from curlew.offers.errors import SavedOfferLimitError
from curlew.offers.models import OfferUse, SavedOffer
from curlew.offers.selectors import MAX_SAVED_OFFER_COUNT, get_offer, list_saved_offers
from curlew.users.models import User


@atomic
def mark_offer_used(*, user: User, offer_id: UUID) -> None:
    OfferUse.objects.get_or_create(user=user, offer=get_offer(user=user, offer_id=offer_id))
    publish_account_change(user_id=user.id, resources=[Resource.OFFERS])


@atomic
def mark_offer_unused(*, user: User, offer_id: UUID) -> None:
    OfferUse.objects.filter(user=user, offer=get_offer(user=user, offer_id=offer_id)).delete()
    publish_account_change(user_id=user.id, resources=[Resource.OFFERS])


@atomic
def save_offer(*, user: User, offer_id: UUID) -> None:
    offer = get_offer(user=user, offer_id=offer_id)
    acquire_transaction_lock(f"saved_offers:{user.id}")
    if list_saved_offers(user=user).exclude(id=offer_id).count() >= MAX_SAVED_OFFER_COUNT:
        raise SavedOfferLimitError(MAX_SAVED_OFFER_COUNT)
    SavedOffer.objects.get_or_create(user=user, offer=offer)
    publish_account_change(user_id=user.id, resources=[Resource.OFFERS])


@atomic
def unsave_offer(*, user: User, offer_id: UUID) -> None:
    SavedOffer.objects.filter(user=user, offer=get_offer(user=user, offer_id=offer_id)).delete()
    publish_account_change(user_id=user.id, resources=[Resource.OFFERS])
