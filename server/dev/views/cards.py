from uuid import UUID

from django.shortcuts import get_object_or_404
from rest_framework.request import Request
from rest_framework.response import Response

from curlew.cards.models import Card
from dev.views.base import DevView


class IssuedCardView(DevView):
    def get(self, request: Request, card_id: UUID) -> Response:
        """Return the issuer's fields of a card. They are blank until the issuer has its order."""
        card = get_object_or_404(Card, id=card_id)
        return Response({"cardRef": card.issuer_ref, "last4": card.last4})
