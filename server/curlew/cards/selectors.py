from uuid import UUID

from django.db.models import QuerySet
from django.shortcuts import get_object_or_404

from curlew.cards.models import Card, CardState
from curlew.users.models import User


def list_uncancelled_cards(*, user: User) -> QuerySet[Card]:
    """Return the cards of `user` that are not cancelled, the virtual card first."""
    return user.cards.exclude(state=CardState.CANCELLED).order_by("-type")


def get_card(*, user: User, card_id: UUID) -> Card:
    return get_object_or_404(Card, id=card_id, user=user)
