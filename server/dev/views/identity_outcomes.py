from http import HTTPStatus

from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from curlew.core.serializers import CamelCaseSerializer, parse_input
from curlew.gateways.identity_verifier import IdentityOutcome
from dev.fakes.identity_verifier import set_identity_outcome
from dev.views.base import DevView


class SetIdentityOutcomeSerializer(CamelCaseSerializer):
    email = serializers.EmailField()
    outcome = serializers.ChoiceField(list(IdentityOutcome))


class IdentityOutcomesView(DevView):
    def post(self, request: Request) -> Response:
        set_identity_outcome(**parse_input(SetIdentityOutcomeSerializer, request.data))
        return Response(status=HTTPStatus.NO_CONTENT)
