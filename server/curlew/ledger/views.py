from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.ledger.selectors import compute_total_balance, list_valued_wallets
from curlew.ledger.serializers import TotalBalanceSerializer, WalletSerializer
from curlew.users.authentication import AuthenticatedRequest


class WalletsView(APIView):
    @extend_schema(operation_id="listWallets", responses=WalletSerializer(many=True))
    def get(self, request: AuthenticatedRequest) -> Response:
        wallets = list_valued_wallets(user=request.user)
        return Response(WalletSerializer(wallets, many=True).data)


class TotalBalanceView(APIView):
    @extend_schema(operation_id="getTotalBalance", responses=TotalBalanceSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(TotalBalanceSerializer(compute_total_balance(user=request.user)).data)
