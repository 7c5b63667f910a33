import json

import pytest

from curlew.core.error_reports import ERROR_REPORT_LIMIT
from curlew.core.log_formatting import RedactingJsonFormatter
from dev.testing.error_reports import ERROR_REPORT

pytestmark = pytest.mark.django_db


def send_report(client, ip_address="203.0.113.1", **fields):
    return client.post("/api/v1/error-reports", ERROR_REPORT | fields, REMOTE_ADDR=ip_address)


def exhaust_rate_limit(client):
    for _ in range(ERROR_REPORT_LIMIT.max_attempts):
        send_report(client)


def list_logged_reports(caplog):
    records = [json.loads(RedactingJsonFormatter().format(record)) for record in caplog.records]
    return [record["error_report"] for record in records if "error_report" in record]


def test_report_needs_no_token(anonymous_api):
    assert send_report(anonymous_api).status_code == 204


def test_report_is_logged(anonymous_api, caplog):
    send_report(anonymous_api, errorCode="E_CRYPTO_FAILED")

    assert list_logged_reports(caplog) == [
        {
            "platform": "ios",
            "app_version": "0.1.0",
            "operation": "render",
            "error_name": "TypeError",
            "error_code": "E_CRYPTO_FAILED",
            "stack": "formatMoney@1:845120 WalletRow@1:1203377",
        }
    ]


def test_report_without_frames_is_accepted(anonymous_api):
    assert send_report(anonymous_api, stack="").status_code == 204


def test_unknown_field_is_not_logged(anonymous_api, caplog):
    send_report(anonymous_api, message="No payee mia@example.com")

    [report] = list_logged_reports(caplog)
    assert "message" not in report


@pytest.mark.parametrize("text", ["mia@example.com", "Mia Chen", "0491570006", "$12.50"])
@pytest.mark.parametrize("field_name", [*ERROR_REPORT, "errorCode"])
def test_personal_data_in_any_field_is_rejected(anonymous_api, field_name, text):
    assert send_report(anonymous_api, **{field_name: text}).status_code == 400


@pytest.mark.parametrize(("frame_count", "expected_status_code"), [(20, 204), (21, 400)])
def test_stack_is_limited_to_20_frames(anonymous_api, frame_count, expected_status_code):
    stack = " ".join(["render@1:100"] * frame_count)

    assert send_report(anonymous_api, stack=stack).status_code == expected_status_code


def test_frames_without_separators_are_rejected(anonymous_api):
    # With an optional separator, the pattern would backtrack exponentially.
    assert send_report(anonymous_api, stack="render@1:100render@1:100").status_code == 400


def test_report_above_the_rate_limit_is_not_logged(anonymous_api, caplog):
    exhaust_rate_limit(anonymous_api)
    caplog.clear()

    response = send_report(anonymous_api)

    assert (response.status_code, list_logged_reports(caplog)) == (429, [])


def test_rate_limit_is_counted_per_ip_address(anonymous_api):
    exhaust_rate_limit(anonymous_api)

    assert send_report(anonymous_api, ip_address="203.0.113.2").status_code == 204


def test_reports_do_not_count_towards_the_sign_up_limit(anonymous_api, settings):
    settings.ANONYMOUS_REQUESTS_PER_HOUR = 1
    send_report(anonymous_api, ip_address="127.0.0.1")

    assert anonymous_api.post("/api/v1/auth/signup", {}).status_code == 400
