from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.serializers import parse_input
from curlew.rates.selectors import get_rate_history, list_currency_rates
from curlew.rates.serializers import (
    CurrencyRateSerializer,
    GetRateHistorySerializer,
    RateHistorySerializer,
)


class RatesView(APIView):
    @extend_schema(operation_id="listRates", responses=CurrencyRateSerializer(many=True))
    def get(self, request: Request) -> Response:
        return Response(CurrencyRateSerializer(list_currency_rates(), many=True).data)


class RateHistoryView(APIView):
    @extend_schema(
        operation_id="getRateHistory",
        parameters=[GetRateHistorySerializer],
        responses=RateHistorySerializer,
    )
    def get(self, request: Request) -> Response:
        query = parse_input(GetRateHistorySerializer, request.query_params)
        return Response(RateHistorySerializer(get_rate_history(**query)).data)
