from dataclasses import dataclass

from django.views.decorators.debug import sensitive_variables

from curlew.cards.guards import require_activated_card
from curlew.cards.models import Card
from curlew.gateways.card_issuer import CardSecrets, get_card_issuer
from curlew.users.models import DeviceLogin
from curlew.users.step_up import StepUpProof, require_step_up

REVEAL_DISPLAY_SECONDS = 30


@dataclass(frozen=True)
class RevealedCard:
    card: Card
    secrets: CardSecrets
    display_seconds: int = REVEAL_DISPLAY_SECONDS


@sensitive_variables()
def reveal_card(
    *, login: DeviceLogin, card: Card, step_up_proof: StepUpProof | None = None
) -> RevealedCard:
    """Fetch the number and CVV of `card` from the issuer. They are never stored or logged."""
    require_activated_card(card)
    require_step_up(login=login, proof=step_up_proof)
    secrets = get_card_issuer().fetch_card_secrets(issuer_ref=card.issuer_ref)
    return RevealedCard(card=card, secrets=secrets)
