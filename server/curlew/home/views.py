from drf_spectacular.utils import extend_schema
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.serializers import parse_input
from curlew.home.selectors import get_home
from curlew.home.serializers import GetHomeSerializer, HomeSerializer
from curlew.users.authentication import AuthenticatedRequest


class HomeView(APIView):
    @extend_schema(operation_id="getHome", parameters=[GetHomeSerializer], responses=HomeSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        query = parse_input(GetHomeSerializer, request.query_params)
        home = get_home(user=request.user, **query)
        return Response(HomeSerializer(home, context={"viewer": request.user}).data)
