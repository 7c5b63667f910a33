import json
import logging

import pytest
from celery import shared_task

from curlew.core.log_formatting import RedactingJsonFormatter
from curlew.core.request_ids import bind_request_id, get_request_id
from curlew.ledger import views as ledger_views


@shared_task
def read_request_id():
    return get_request_id()


@pytest.fixture
def log(caplog):
    caplog.set_level(logging.INFO, logger="curlew")
    default_formatter = caplog.handler.formatter
    caplog.handler.setFormatter(RedactingJsonFormatter())
    yield caplog
    caplog.handler.setFormatter(default_formatter)


def parse_records(log):
    return [json.loads(line) for line in log.text.splitlines()]


def test_request_is_logged_with_its_id(api, log):
    response = api.get("/api/v1/wallets")

    [record] = parse_records(log)
    assert (record["route"], record["status_code"]) == ("api/v1/wallets", 200)
    assert record["request_id"] == response["X-Request-ID"]


def test_query_string_is_not_logged(api, log):
    api.get("/api/v1/wallets?search=pharmacy")

    assert "pharmacy" not in log.text


def test_unhandled_exception_is_logged_without_its_message(api, user, log, monkeypatch):
    def raise_error(*, user):
        raise RuntimeError(f"Key (email)=({user.email}) already exists")

    monkeypatch.setattr(ledger_views, "list_valued_wallets", raise_error)
    api.raise_request_exception = False

    api.get("/api/v1/wallets")

    assert parse_records(log)[0]["exception"].startswith("RuntimeError")
    assert user.email not in log.text


def test_unlisted_extra_field_is_dropped(log):
    logging.getLogger(__name__).info("Signed in", extra={"mobile": "+61491570006"})

    assert "mobile" not in parse_records(log)[0]


def test_task_has_the_id_of_the_request_that_published_it(settings):
    settings.CELERY_TASK_ALWAYS_EAGER = True

    with bind_request_id("0123456789abcdef"):
        assert read_request_id.delay().result == "0123456789abcdef"
