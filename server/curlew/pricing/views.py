from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.pricing.selectors import get_pricing
from curlew.pricing.serializers import PricingSerializer
from curlew.users.authentication import AuthenticatedRequest


class PricingView(APIView):
    @extend_schema(operation_id="getPricing", responses=PricingSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(PricingSerializer(get_pricing()).data)
