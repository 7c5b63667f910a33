from http import HTTPStatus
from operator import attrgetter
from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.pagination import PageQuerySerializer, paginate_list, paginate_queryset
from curlew.core.serializers import parse_input
from curlew.groups.serializers.groups import GroupBalanceSerializer
from curlew.transaction_history.serializers import TransactionPageSerializer
from curlew.trips.bookings import list_suggested_bookings
from curlew.trips.checklist import build_trip_checklist
from curlew.trips.costs.items import Cost
from curlew.trips.costs.selectors import get_trip_costs, list_costs_by_trip
from curlew.trips.destinations import list_destinations
from curlew.trips.models import MAX_NAME_LENGTH
from curlew.trips.progress_serializers import TripChecklistSerializer, TripWrapUpSerializer
from curlew.trips.selectors import (
    find_cost,
    find_current_trip,
    find_group_trip,
    find_transaction_cost,
    get_trip,
    list_trip_memberships,
    list_trip_transactions,
)
from curlew.trips.serializers import (
    MAX_COUNTRY_COUNT,
    MAX_DAY_COUNT,
    AssignTripSerializer,
    CostPageSerializer,
    CostSerializer,
    CountCashSerializer,
    CurrentTripSerializer,
    DismissBookingSerializer,
    GroupTripSerializer,
    PhoneTimeZoneSerializer,
    SaveTripSerializer,
    TransactionTripSerializer,
    TripDetailSerializer,
    TripOptionsSerializer,
    TripPageSerializer,
)
from curlew.trips.services import (
    TripDetails,
    assign_cost,
    assign_group,
    assign_transaction,
    count_cash,
    create_trip,
    delete_trip,
    dismiss_booking,
    record_phone_time_zone,
    update_trip,
)
from curlew.trips.spending import compute_trip_spending
from curlew.trips.wrap_up import build_trip_wrap_up
from curlew.users.authentication import AuthenticatedRequest


class TripsView(APIView):
    @extend_schema(
        operation_id="listTrips", parameters=[PageQuerySerializer], responses=TripPageSerializer
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        page = paginate_queryset(request, request.user.trips.all(), ordering=["-end_date", "-id"])
        totals = list_costs_by_trip(user=request.user, trips=page.results)
        return Response(
            TripPageSerializer({"results": totals, "next_cursor": page.next_cursor}).data
        )

    @extend_schema(
        operation_id="createTrip", request=SaveTripSerializer, responses={201: TripDetailSerializer}
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        details = TripDetails(**parse_input(SaveTripSerializer, request.data))
        spending = compute_trip_spending(create_trip(user=request.user, details=details))
        return Response(TripDetailSerializer(spending).data, status=HTTPStatus.CREATED)


class TripOptionsView(APIView):
    @extend_schema(operation_id="getTripOptions", responses=TripOptionsSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        options = {
            "destinations": list_destinations(),
            "max_country_count": MAX_COUNTRY_COUNT,
            "max_day_count": MAX_DAY_COUNT,
            "max_name_length": MAX_NAME_LENGTH,
        }
        return Response(TripOptionsSerializer(options).data)


class CurrentTripView(APIView):
    @extend_schema(operation_id="getCurrentTrip", responses=CurrentTripSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        trip = find_current_trip(user=request.user)
        spending = compute_trip_spending(trip) if trip else None
        return Response(CurrentTripSerializer({"trip": spending}).data)


class TripView(APIView):
    @extend_schema(operation_id="getTrip", responses=TripDetailSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        trip = get_trip(user=request.user, trip_id=id)
        return Response(TripDetailSerializer(compute_trip_spending(trip)).data)

    @extend_schema(
        operation_id="updateTrip", request=SaveTripSerializer, responses=TripDetailSerializer
    )
    def put(self, request: AuthenticatedRequest, id: UUID) -> Response:
        details = TripDetails(**parse_input(SaveTripSerializer, request.data))
        trip = update_trip(user=request.user, trip_id=id, details=details)
        return Response(TripDetailSerializer(compute_trip_spending(trip)).data)

    @extend_schema(operation_id="deleteTrip", responses={204: None})
    def delete(self, request: AuthenticatedRequest, id: UUID) -> Response:
        delete_trip(user=request.user, trip_id=id)
        return Response(status=HTTPStatus.NO_CONTENT)


class PhoneTimeZoneView(APIView):
    @extend_schema(
        operation_id="setPhoneTimeZone", request=PhoneTimeZoneSerializer, responses={204: None}
    )
    def put(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = parse_input(PhoneTimeZoneSerializer, request.data)
        record_phone_time_zone(user=request.user, trip_id=id, **body)
        return Response(status=HTTPStatus.NO_CONTENT)


class TripCostsView(APIView):
    @extend_schema(
        operation_id="listTripCosts", parameters=[PageQuerySerializer], responses=CostPageSerializer
    )
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        costs = get_trip_costs(get_trip(user=request.user, trip_id=id)).costs
        return Response(
            CostPageSerializer(paginate_list(request, costs, attrgetter("sort_key"))).data
        )


class TripBookingsView(APIView):
    @extend_schema(operation_id="listSuggestedBookings", responses=CostSerializer(many=True))
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        bookings = list_suggested_bookings(get_trip(user=request.user, trip_id=id))
        return Response(CostSerializer(bookings, many=True).data)


class DismissBookingView(APIView):
    @extend_schema(
        operation_id="dismissBooking", request=DismissBookingSerializer, responses={204: None}
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = parse_input(DismissBookingSerializer, request.data)
        dismiss_booking(user=request.user, trip_id=id, **body)
        return Response(status=HTTPStatus.NO_CONTENT)


class CashCountsView(APIView):
    @extend_schema(
        operation_id="countCash", request=CountCashSerializer, responses={201: TripDetailSerializer}
    )
    def post(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = parse_input(CountCashSerializer, request.data)
        spending = compute_trip_spending(count_cash(user=request.user, trip_id=id, **body))
        return Response(TripDetailSerializer(spending).data, status=HTTPStatus.CREATED)


class TripTransactionsView(APIView):
    @extend_schema(
        operation_id="listTripTransactions",
        parameters=[PageQuerySerializer],
        responses=TransactionPageSerializer,
    )
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        transactions = list_trip_transactions(get_trip(user=request.user, trip_id=id))
        return Response(TransactionPageSerializer(paginate_queryset(request, transactions)).data)


class TripGroupsView(APIView):
    @extend_schema(operation_id="listTripGroups", responses=GroupBalanceSerializer(many=True))
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        memberships = list_trip_memberships(get_trip(user=request.user, trip_id=id))
        return Response(GroupBalanceSerializer(memberships, many=True).data)


class TripChecklistView(APIView):
    @extend_schema(operation_id="getTripChecklist", responses=TripChecklistSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        checklist = build_trip_checklist(get_trip(user=request.user, trip_id=id))
        return Response(TripChecklistSerializer(checklist).data)


class TripWrapUpView(APIView):
    @extend_schema(operation_id="getTripWrapUp", responses=TripWrapUpSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        wrap_up = build_trip_wrap_up(get_trip(user=request.user, trip_id=id))
        return Response(TripWrapUpSerializer(wrap_up).data)


def _build_cost_trip_response(cost: Cost | None) -> Response:
    body = {"trip": cost.trip if cost else None, "is_assignable": cost is not None}
    return Response(TransactionTripSerializer(body).data)


class CostTripView(APIView):
    """`id` is that of a purchase's transaction, a split or an expense."""

    @extend_schema(operation_id="getCostTrip", responses=TransactionTripSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        return _build_cost_trip_response(find_cost(user=request.user, record_id=id))

    @extend_schema(
        operation_id="assignCostTrip",
        request=AssignTripSerializer,
        responses=TransactionTripSerializer,
    )
    def put(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = parse_input(AssignTripSerializer, request.data)
        trip = assign_cost(user=request.user, record_id=id, **body)
        return Response(TransactionTripSerializer({"trip": trip, "is_assignable": True}).data)


class TransactionTripView(APIView):
    @extend_schema(operation_id="getTransactionTrip", responses=TransactionTripSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        cost = find_transaction_cost(user=request.user, transaction_id=id)
        return _build_cost_trip_response(cost)

    @extend_schema(
        operation_id="assignTransactionTrip",
        request=AssignTripSerializer,
        responses=TransactionTripSerializer,
    )
    def put(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = parse_input(AssignTripSerializer, request.data)
        trip = assign_transaction(user=request.user, transaction_id=id, **body)
        return Response(TransactionTripSerializer({"trip": trip, "is_assignable": True}).data)


class GroupTripView(APIView):
    @extend_schema(operation_id="getGroupTrip", responses=GroupTripSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        trip = find_group_trip(user=request.user, group_id=id)
        return Response(GroupTripSerializer({"trip": trip}).data)

    @extend_schema(
        operation_id="assignGroupTrip", request=AssignTripSerializer, responses=GroupTripSerializer
    )
    def put(self, request: AuthenticatedRequest, id: UUID) -> Response:
        body = parse_input(AssignTripSerializer, request.data)
        trip = assign_group(user=request.user, group_id=id, **body)
        return Response(GroupTripSerializer({"trip": trip}).data)
