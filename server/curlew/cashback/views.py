from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.cashback.selectors import get_cashback_summary, list_cashback_entries
from curlew.cashback.serializers import CashbackPageSerializer, ListCashbackSerializer
from curlew.core.pagination import paginate_queryset
from curlew.core.serializers import parse_input
from curlew.users.authentication import AuthenticatedRequest


class CashbackView(APIView):
    @extend_schema(
        operation_id="listCashback",
        parameters=[ListCashbackSerializer],
        responses=CashbackPageSerializer,
    )
    def get(self, request: AuthenticatedRequest) -> Response:
        query = parse_input(ListCashbackSerializer, request.query_params)
        entries = list_cashback_entries(user=request.user, state=query.get("state"))
        page = paginate_queryset(request, entries)
        cashback_page = vars(page) | get_cashback_summary(user=request.user)
        return Response(CashbackPageSerializer(cashback_page).data)
