from uuid import UUID

from django.db.models import Q, QuerySet
from django.shortcuts import get_object_or_404

from curlew.cards.models import Card, CardState, CardToken, TokenState
from curlew.users.models import User


def list_uncancelled_cards(*, user: User) -> QuerySet[Card]:
    """Return the cards of `user` that are not cancelled, the virtual card first."""
    return user.cards.exclude(state=CardState.CANCELLED).order_by("-type")


def get_card(*, user: User, card_id: UUID) -> Card:
    return get_object_or_404(Card, id=card_id, user=user)


def list_history_card_ids(*, card: Card) -> list[UUID]:
    """Return `card`, and the cancelled cards whose payments are listed with it.

    These are the earlier cards of its type, and those of the other type if that has no card left.
    """
    cards = Card.objects.filter(user_id=card.user_id)
    current_types = cards.exclude(state=CardState.CANCELLED).values("type")
    is_predecessor = Q(type=card.type, created_at__lte=card.created_at)
    history = cards.filter(is_predecessor | ~Q(type__in=current_types))
    return list(history.values_list("id", flat=True))


def find_replaced_card(*, card: Card) -> Card | None:
    """Return the latest earlier card of the same type that the issuer created."""
    cards = card.user.cards.filter(type=card.type, state=CardState.CANCELLED)
    earlier_cards = cards.filter(created_at__lte=card.created_at).exclude(id=card.id)
    return earlier_cards.exclude(issuer_ref="").order_by("created_at").last()


def get_token(*, user: User, token_id: UUID) -> CardToken:
    return get_object_or_404(CardToken, id=token_id, card__user=user)


def list_undeleted_tokens(*, card: Card) -> QuerySet[CardToken]:
    return card.tokens.exclude(requested_state=TokenState.DELETED).order_by("-created_at")


def has_usable_token(*, user: User) -> bool:
    """Return whether `user` can pay with a phone wallet now."""
    return CardToken.objects.filter(
        card__user=user,
        card__state=CardState.ACTIVE,
        requested_state=TokenState.ACTIVE,
        issuer_state=TokenState.ACTIVE,
    ).exists()
