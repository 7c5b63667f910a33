from curlew.cards.models import Card, CardState, CardType
from curlew.gateways.card_issuer import get_card_issuer
from curlew.users.models import User


def issue_first_virtual_card(*, user: User) -> Card:
    """Create the card of a newly approved `user`. Calls the issuer, and is safe to run twice."""
    issued_card = get_card_issuer().create_virtual_card(
        idempotency_key=f"first-card:{user.id}", cardholder_name=user.legal_name
    )
    card, _ = Card.objects.get_or_create(
        issuer_ref=issued_card.issuer_ref,
        defaults={
            "user": user,
            "type": CardType.VIRTUAL,
            "state": CardState.ACTIVE,
            "last4": issued_card.last4,
            "expiry": issued_card.expiry,
        },
    )
    return card
