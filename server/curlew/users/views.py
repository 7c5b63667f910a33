from http import HTTPStatus

from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from curlew.core.serializers import parse_input
from curlew.core.views import PublicView
from curlew.users.authentication import AuthenticatedRequest
from curlew.users.logins import end_logins
from curlew.users.serializers import (
    RefreshTokensSerializer,
    StepUpChallengeSerializer,
    TokenPairSerializer,
    UserSerializer,
)
from curlew.users.step_up import create_challenge
from curlew.users.tokens import rotate_tokens


class CurrentUserView(APIView):
    @extend_schema(operation_id="getCurrentUser", responses=UserSerializer)
    def get(self, request: AuthenticatedRequest) -> Response:
        return Response(UserSerializer(request.user).data)


class RefreshTokensView(PublicView):
    skips_replay_middleware = True

    @extend_schema(
        operation_id="refreshTokens", request=RefreshTokensSerializer, responses=TokenPairSerializer
    )
    def post(self, request: Request) -> Response:
        tokens = rotate_tokens(**parse_input(RefreshTokensSerializer, request.data))
        return Response(TokenPairSerializer(tokens).data)

    def get_authenticate_header(self, request: Request) -> str:
        # Without this header DRF rejects a revoked token with 403 instead of 401.
        return "Bearer"


class SignOutView(APIView):
    @extend_schema(operation_id="signOut", request=None, responses={204: None})
    def post(self, request: AuthenticatedRequest) -> Response:
        end_logins(request.user.logins.filter(id=request.auth.id))
        return Response(status=HTTPStatus.NO_CONTENT)


class StepUpChallengesView(APIView):
    skips_replay_middleware = True

    @extend_schema(
        operation_id="createStepUpChallenge",
        request=None,
        responses={201: StepUpChallengeSerializer},
    )
    def post(self, request: AuthenticatedRequest) -> Response:
        challenge = create_challenge(device=request.auth.device)
        return Response(StepUpChallengeSerializer(challenge).data, status=HTTPStatus.CREATED)
