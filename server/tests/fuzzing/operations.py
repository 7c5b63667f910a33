from urllib.parse import quote

import pytest
import schemathesis
from django.conf import settings
from django.core.wsgi import get_wsgi_application
from schemathesis import checks

from curlew.users.tokens import issue_poll_token, issue_tokens
from tests.fuzzing.isolation import keep_connection_open, roll_back_on_exit
from tests.fuzzing.valid_inputs import prepare_valid_input

RESPONSE_CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]

SCHEMA = schemathesis.openapi.from_path(settings.BASE_DIR / "openapi.yaml")
SCHEMA.app = get_wsgi_application()
SCHEMA.config.generation.update(with_security_parameters=False)
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


def get_operation_id(operation):
    return operation.definition.raw["operationId"]


def get_media_type(operation):
    return next((body.media_type for body in operation.body), None)


def issue_bearer_token(operation, login):
    if operation.definition.raw.get("security") == [{"pollToken": []}]:
        return issue_poll_token(login)
    return issue_tokens(login).access_token


def parametrize_operations(predicate=None):
    return pytest.mark.parametrize(
        "operation", list(filter(predicate, OPERATIONS)), ids=get_operation_id
    )


class OperationClient:
    """Calls one operation as the sample account, and checks each response."""

    def __init__(self, operation, account):
        self.operation = operation
        valid_input = prepare_valid_input(account, get_operation_id(operation), operation.path)
        self.valid_fields = valid_input.fields
        self.path_parameters = self.build_path_parameters(valid_input.path_parameter)
        self.headers = {
            # The WSGI transport does not decompress a response.
            "Accept-Encoding": "identity",
            "Authorization": f"Bearer {issue_bearer_token(operation, account.api.device_login)}",
            "Idempotency-Key": "key-1",
        }

    def build_path_parameters(self, value):
        parameters = self.operation.path_parameters
        return {parameter.name: quote(str(value), safe="") for parameter in parameters}

    def build_case(self, fields):
        media_type = get_media_type(self.operation)
        content = {"body": fields, "media_type": media_type} if media_type else {"query": fields}
        return self.operation.Case(path_parameters=self.path_parameters, **content)

    def apply_case(self, case, **options):
        with keep_connection_open():
            response = case.call(headers=self.headers, **options)
        case.validate_response(response, checks=RESPONSE_CHECKS)
        return response

    def send_case(self, case, **options):
        """Call `apply_case`, and roll back its changes."""
        with roll_back_on_exit():
            return self.apply_case(case, **options)

    def send_fields(self, fields):
        return self.send_case(self.build_case(fields))
