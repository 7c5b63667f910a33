from uuid import UUID

from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.pagination import PageQuerySerializer, paginate_queryset
from curlew.core.serializers import parse_input
from curlew.transaction_history.day_totals import list_day_totals
from curlew.transaction_history.selectors import (
    TransactionFilters,
    get_transaction,
    list_transactions,
)
from curlew.transaction_history.serializers import (
    HistoryPageSerializer,
    ListTransactionsSerializer,
    TransactionDetailSerializer,
)
from curlew.users.authentication import AuthenticatedRequest


class TransactionsView(APIView):
    @extend_schema(
        operation_id="listTransactions",
        parameters=[ListTransactionsSerializer, PageQuerySerializer],
        responses=HistoryPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = parse_input(ListTransactionsSerializer, request.query_params)
        time_zone_name = query.pop("time_zone", "")
        transactions = list_transactions(user=request.user, filters=TransactionFilters(**query))
        page = paginate_queryset(request, transactions)
        history_page = dict(vars(page))
        if time_zone_name:
            history_page["day_totals"] = list_day_totals(
                transactions, page.results, time_zone_name, is_one_wallet="wallet_id" in query
            )
        return Response(HistoryPageSerializer(history_page).data)


class TransactionView(APIView):
    @extend_schema(operation_id="getTransaction", responses=TransactionDetailSerializer)
    def get(self, request: AuthenticatedRequest, id: UUID) -> Response:
        transaction = get_transaction(user=request.user, transaction_id=id)
        return Response(TransactionDetailSerializer(transaction).data)
