"""Card-state checks that services run before they act."""

from curlew.cards.errors import CardCancelledError, CardNotActivatedError
from curlew.cards.models import Card, CardState, CardToken
from curlew.users.guards import lock_user


def require_uncancelled_card(card: Card) -> None:
    if card.state == CardState.CANCELLED:
        raise CardCancelledError


def require_activated_card(card: Card) -> None:
    require_uncancelled_card(card)
    if not card.is_activated:
        raise CardNotActivatedError


def lock_card(card: Card) -> None:
    """Take the lock of the card's user, which authorization also takes, and reload `card`."""
    lock_user(card.user_id)
    card.refresh_from_db()


def lock_token(token: CardToken) -> None:
    """Take the lock of the token's user, and reload `token`."""
    lock_user(token.card.user_id)
    token.refresh_from_db()
