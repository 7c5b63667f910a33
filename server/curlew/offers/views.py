from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.pagination import DEFAULT_PAGE_SIZE, paginate_queryset
from curlew.core.serializers import parse_input
from curlew.offers.listing import Destination, OfferFilters, paginate_segments
from curlew.offers.selectors import (
    count_offers,
    find_flight_offer,
    get_my_offers,
    get_offer,
    list_cities,
    list_nearby_offers,
    list_offer_segments,
)
from curlew.offers.serializers import (
    FlightBannerSerializer,
    ListOfferCitiesSerializer,
    ListOffersSerializer,
    MyOffersSerializer,
    OfferCitySerializer,
    OfferCountsSerializer,
    OfferDetailSerializer,
    OfferPageSerializer,
    parse_cursor,
)
from curlew.offers.services import mark_offer_unused, mark_offer_used, save_offer, unsave_offer
from curlew.users.authentication import AuthenticatedRequest


class OffersView(APIView):
    @extend_schema(
        operation_id="listOffers", parameters=[ListOffersSerializer], responses=OfferPageSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = parse_input(ListOffersSerializer, request.query_params)
        filters = OfferFilters(
            search=query.get("search", ""),
            category=query.get("category"),
            is_exclusive=query.get("is_exclusive"),
        )
        if "near" in query:
            offers = list_nearby_offers(user=request.user, filters=filters, near=query["near"])
            page = paginate_queryset(request, offers, ordering=["distance_metres"])
        else:
            destination = Destination(
                countries=query["countries"].split(",") if "countries" in query else [],
                city=query.get("city", ""),
            )
            page = paginate_segments(
                list_offer_segments(user=request.user, filters=filters, destination=destination),
                parse_cursor(query.get("cursor")),
                query.get("limit", DEFAULT_PAGE_SIZE),
            )
        return Response(OfferPageSerializer(page).data)


class FlightBannerView(APIView):
    # Only version 0.1.0 of the app calls this. Later versions use the first offer of the list.
    @extend_schema(operation_id="getFlightBanner", responses=FlightBannerSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        offer = find_flight_offer(user=request.user)
        return Response(FlightBannerSerializer({"offer": offer}).data)


class MyOffersView(APIView):
    @extend_schema(operation_id="getMyOffers", responses=MyOffersSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(MyOffersSerializer(get_my_offers(user=request.user)).data)


class OfferCountsView(APIView):
    @extend_schema(operation_id="getOfferCounts", responses=OfferCountsSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(OfferCountsSerializer(count_offers(user=request.user)).data)


class OfferCitiesView(APIView):
    @extend_schema(
        operation_id="listOfferCities",
        parameters=[ListOfferCitiesSerializer],
        responses=OfferCitySerializer(many=True),
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = parse_input(ListOfferCitiesSerializer, request.query_params)
        cities = list_cities(search=query.get("search", ""))
        return Response(OfferCitySerializer(cities, many=True).data)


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


class SavedOfferView(APIView):
    @extend_schema(operation_id="saveOffer", request=None, responses=OfferDetailSerializer)
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        save_offer(user=request.user, offer_id=id)
        return Response(OfferDetailSerializer(get_offer(user=request.user, offer_id=id)).data)

    @extend_schema(operation_id="unsaveOffer", responses={200: OfferDetailSerializer})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        unsave_offer(user=request.user, offer_id=id)
        return Response(OfferDetailSerializer(get_offer(user=request.user, offer_id=id)).data)
