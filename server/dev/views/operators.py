import uuid
from http import HTTPStatus

from rest_framework.request import Request
from rest_framework.response import Response

from dev.seeds.operator import OPERATOR_PASSWORD, create_dev_operator, generate_operator_code
from dev.views.base import DevView


class OperatorsView(DevView):
    def post(self, request: Request) -> Response:
        """Create an operator. An authenticator accepts a code once, so each test needs its own."""
        email = f"operator-{uuid.uuid4().hex[:12]}@curlew.example"
        create_dev_operator(email=email)
        body = {"email": email, "password": OPERATOR_PASSWORD, "code": generate_operator_code()}
        return Response(body, status=HTTPStatus.CREATED)
