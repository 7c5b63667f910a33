from dataclasses import replace

import pytest

from curlew.statements import typesetting
from curlew.statements.files import DOWNLOAD_LIMIT, FILE_FORMATS
from curlew.statements.tests.helpers import download_statement, pay_merchant
from curlew.statements.typesetting import TYPESETTER_LIMIT
from curlew.trips.tests.helpers import create_trip
from dev.testing.concurrency import occupy_slots
from dev.testing.rate_limits import consume_attempts


def get_file(api, **query):
    return api.get("/api/v1/statements/file", {"format": "pdf"} | query).json()


def test_months_run_back_to_sign_up(api, clock):
    clock.move_to("2027-03-01T00:00+11:00")

    months = api.get("/api/v1/statements/months").json()["months"]

    assert months == ["2027-03", "2027-02", "2027-01"]


def test_download_path_serves_the_described_file(api):
    file = get_file(api, month="2027-01")

    response = api.get(f"/api/v1{file['downloadPath']}", headers={"Accept": file["mediaType"]})

    assert response["Content-Type"] == "application/pdf"
    assert response["Content-Disposition"] == 'attachment; filename="curlew-statement-2027-01.pdf"'


def test_trip_file_name_is_safe_for_a_file_system(api):
    trip = create_trip(api, customName='Hà Nội / "東京"')

    assert get_file(api, tripId=trip["id"])["fileName"] == "curlew-trip-ha-noi-2027-01-02.pdf"


def test_download_is_not_cached(api):
    assert "no-store" in download_statement(api, "csv")["Cache-Control"]


@pytest.mark.parametrize(
    "query", [{}, {"month": "2027-13"}, {"month": "0001-01"}, {"month": "2027-02"}]
)
def test_missing_invalid_or_future_month_is_rejected(api, query):
    assert get_file(api, **query)["fieldErrors"].keys() == {"month"}


def test_upcoming_trip_is_rejected(api):
    trip = create_trip(api, startDate="2027-01-09")

    assert get_file(api, tripId=trip["id"])["message"] == "That trip hasn't started yet."


@pytest.mark.parametrize("endpoint", ["file", "download"])
def test_statement_over_the_line_limit_is_rejected(api, card, monkeypatch, endpoint):
    monkeypatch.setitem(FILE_FORMATS, "pdf", replace(FILE_FORMATS["pdf"], max_line_count=1))
    pay_merchant(card, "Cafe")

    response = api.get(f"/api/v1/statements/{endpoint}", {"format": "pdf", "month": "2027-01"})

    assert response.json() == {
        "code": "statement_too_long",
        "message": (
            "This statement has 2 lines, and a PDF holds up to 1. Choose CSV or a shorter period."
        ),
    }


def test_pdf_over_the_character_limit_is_rejected(api, card, monkeypatch):
    monkeypatch.setattr(typesetting, "MAX_CHARACTER_COUNT", 100)
    pay_merchant(card, "X" * 101)

    assert download_statement(api, "pdf").json()["code"] == "statement_too_long"


def test_pdf_is_rejected_while_every_typesetter_slot_is_occupied(api):
    with occupy_slots(TYPESETTER_LIMIT, TYPESETTER_LIMIT.slot_count):
        response = download_statement(api, "pdf")

    assert (response.status_code, response.json()["code"]) == (503, "server_busy")


def test_typesetter_timeout_is_reported_as_busy(api, monkeypatch):
    monkeypatch.setattr(typesetting, "TYPESETTER_TIMEOUT_SECONDS", 0)

    assert download_statement(api, "pdf").json()["code"] == "server_busy"


def test_downloads_are_throttled(api, user):
    consume_attempts(DOWNLOAD_LIMIT, user.id)

    assert download_statement(api, "csv").json()["code"] == "throttled"


def test_download_runs_a_fixed_number_of_queries(api, card, django_assert_num_queries):
    for _ in range(5):
        pay_merchant(card, "Cafe")

    with django_assert_num_queries(12):
        download_statement(api, "csv")


def test_month_list_runs_a_fixed_number_of_queries(api, clock, django_assert_num_queries):
    clock.move_to("2027-06-01T00:00+10:00")

    with django_assert_num_queries(1):
        api.get("/api/v1/statements/months")
