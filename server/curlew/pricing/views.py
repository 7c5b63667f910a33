from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.views import PublicView
from curlew.pricing.selectors import get_pricing
from curlew.pricing.serializers import PricingSerializer, SupportContactSerializer
from curlew.users.authentication import AuthenticatedRequest


class PricingView(APIView):
    @extend_schema(operation_id="getPricing", responses=PricingSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(PricingSerializer(get_pricing()).data)


class SupportContactView(PublicView):
    @extend_schema(operation_id="getSupportContact", responses=SupportContactSerializer)
    def get(self, request: Request) -> Response:
        contact = {"email": settings.SUPPORT_EMAIL, "phone": settings.SUPPORT_PHONE}
        return Response(SupportContactSerializer(contact).data)
