from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.pagination import paginate_queryset
from curlew.core.serializers import parse_input
from curlew.offers.selectors import find_flight_offer, get_offer, list_offers
from curlew.offers.serializers import (
    FlightBannerSerializer,
    ListOffersSerializer,
    OfferDetailSerializer,
    OfferPageSerializer,
)
from curlew.offers.services import mark_offer_unused, mark_offer_used
from curlew.users.authentication import AuthenticatedRequest


class OffersView(APIView):
    @extend_schema(
        operation_id="listOffers", parameters=[ListOffersSerializer], responses=OfferPageSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = parse_input(ListOffersSerializer, request.query_params)
        offers = list_offers(
            user=request.user,
            search=query.get("search", ""),
            category=query.get("category"),
            is_exclusive=query.get("is_exclusive"),
            near=query.get("near"),
        )
        page = paginate_queryset(request, offers, ordering=["sort_key"])
        return Response(OfferPageSerializer(page).data)


class FlightBannerView(APIView):
    @extend_schema(operation_id="getFlightBanner", responses=FlightBannerSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        offer = find_flight_offer(user=request.user)
        return Response(FlightBannerSerializer({"offer": offer}).data)


class OfferView(APIView):
    @extend_schema(operation_id="getOffer", responses=OfferDetailSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return Response(OfferDetailSerializer(get_offer(user=request.user, offer_id=id)).data)


class OfferUseView(APIView):
    @extend_schema(operation_id="markOfferUsed", request=None, responses=OfferDetailSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        mark_offer_used(user=request.user, offer_id=id)
        return Response(OfferDetailSerializer(get_offer(user=request.user, offer_id=id)).data)

    @extend_schema(operation_id="markOfferUnused", responses={200: OfferDetailSerializer})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        mark_offer_unused(user=request.user, offer_id=id)
        return Response(OfferDetailSerializer(get_offer(user=request.user, offer_id=id)).data)
