import pytest


def test_missing_token_has_the_standard_error_body(anonymous_api):
    response = anonymous_api.get("/api/v1/me")

    assert response.status_code == 401
    assert set(response.json()) == {"code", "message"}


def test_unknown_path_has_the_standard_error_body(api):
    assert api.get("/api/v1/unknown").json()["code"] == "not_found"


@pytest.mark.parametrize("body", ["{", "[" * 100_000], ids=["unclosed", "deeply nested"])
def test_malformed_json_has_the_standard_error_body(api, body):
    response = api.post("/api/v1/quotes", body, content_type="application/json")

    assert (response.status_code, response.json()["code"]) == (400, "parse_error")


def test_error_can_quote_a_lone_surrogate(api):
    response = api.post("/api/v1/payees", r'{"kind": "\ud800"}', content_type="application/json")

    assert response.json()["code"] == "validation_failed"


def test_body_that_is_not_an_object_is_rejected(api):
    assert api.post("/api/v1/quotes", [1]).json()["code"] == "validation_failed"


def test_null_body_is_rejected(api):
    response = api.post("/api/v1/quotes", "null", content_type="application/json")

    assert response.json()["fieldErrors"] == {"nonFieldErrors": ["This can't be left empty."]}


def test_field_errors_use_camel_case_names(api):
    response = api.post("/api/v1/quotes", {})

    assert set(response.json()["fieldErrors"]) == {"fromCurrency", "toCurrency"}
