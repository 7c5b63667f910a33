"""No input causes a 500, and every response matches openapi.yaml.

For a deeper run: `pytest tests/fuzzing --example-count 100 --seed 1`.
"""

import pytest
from schemathesis import GenerationMode

from tests.fuzzing.invalid_values import (
    INVALID_JSON_VALUES,
    INVALID_PATH_PARAMETERS,
    INVALID_TEXTS,
    MALFORMED_BODIES,
    UNKNOWN_ID,
    list_variants,
)
from tests.fuzzing.operations import (
    SCHEMA,
    OperationClient,
    get_media_type,
    get_operation_id,
    parametrize_operations,
)

JSON_MEDIA_TYPE = "application/json"


def list_field_names(operation):
    """Return the names in the operation's body, or else in its query string."""
    if media_type := get_media_type(operation):
        reference = operation.definition.raw["requestBody"]["content"][media_type]["schema"]["$ref"]
        body_schema = SCHEMA.raw_schema["components"]["schemas"][reference.rpartition("/")[2]]
        return list(body_schema["properties"])
    return [parameter.name for parameter in operation.query]


def requires_existing_record(operation):
    return "{" in operation.path and get_operation_id(operation) != "cancelIdempotencyKey"


@pytest.fixture
def client(operation, account):
    return OperationClient(operation, account)


@parametrize_operations()
def test_valid_input_is_accepted(client):
    response = client.send_fields(client.valid_fields)

    assert response.status_code < 300, response.text


@parametrize_operations(list_field_names)
def test_invalid_value_in_any_field_gets_a_documented_response(client, operation, sample_variants):
    invalid_values = (
        INVALID_JSON_VALUES if get_media_type(operation) == JSON_MEDIA_TYPE else INVALID_TEXTS
    )
    variants = list_variants(client.valid_fields, invalid_values, list_field_names(operation))

    for fields in sample_variants(variants):
        client.send_fields(fields)


@parametrize_operations(lambda operation: "{" in operation.path)
def test_invalid_path_parameter_is_not_found(client):
    case = client.build_case(client.valid_fields)

    for text in INVALID_PATH_PARAMETERS:
        case.path_parameters = client.build_path_parameters(text)
        assert client.send_case(case).status_code == 404


@parametrize_operations(requires_existing_record)
def test_unknown_id_in_the_path_is_not_found(client):
    client.path_parameters = client.build_path_parameters(UNKNOWN_ID)

    assert client.send_fields(client.valid_fields).status_code == 404


@parametrize_operations(list_field_names)
@pytest.mark.parametrize("mode", GenerationMode, ids=lambda mode: mode.value)
def test_generated_input_gets_a_documented_response(client, operation, mode, run_examples):
    def send_whole_and_by_field(case):
        client.send_case(case)
        generated_fields = case.body if get_media_type(operation) == JSON_MEDIA_TYPE else None
        if isinstance(generated_fields, dict):
            for name, value in generated_fields.items():
                client.send_fields(client.valid_fields | {name: value})

    cases = operation.as_strategy(
        mode, path_parameters=client.path_parameters, headers=client.headers
    )
    run_examples(cases, send_whole_and_by_field)


@parametrize_operations(lambda operation: get_media_type(operation) == JSON_MEDIA_TYPE)
def test_malformed_body_is_rejected(client):
    case = client.build_case(client.valid_fields)

    for body in MALFORMED_BODIES:
        assert client.send_case(case, data=body).status_code == 400
