import pytest

from curlew.statements.tests.helpers import get_expense_file, read_csv_rows, read_pdf_text
from dev.testing.factories import fund_wallet

FINANCIAL_YEAR = {"startDate": "2026-07-01", "endDate": "2027-06-30"}


def test_range_has_both_of_its_days_in_sydney_time(api, user, clock):
    for timestamp, amount in [
        ("2027-01-09T23:59:59+11:00", "1"),
        ("2027-01-10T00:00:00+11:00", "2"),
        ("2027-02-03T23:59:59+11:00", "4"),
        ("2027-02-04T00:00:00+11:00", "8"),
    ]:
        clock.move_to(timestamp)
        fund_wallet(user, amount)

    rows = read_csv_rows(api, startDate="2027-01-10", endDate="2027-02-03")

    assert [row["Balance"] for row in rows] == ["1.00", "3.00", "7.00", "7.00"]


def test_july_to_june_is_titled_as_a_financial_year(api):
    text = read_pdf_text(api, **FINANCIAL_YEAR)

    assert "2026\N{EN DASH}27 financial year 1 Jul 2026 to 8 Jan 2027 (so far)" in text


def test_file_is_named_after_its_range(api):
    file = get_expense_file(api, isWorkOnly=True, **FINANCIAL_YEAR)

    assert file["fileName"] == "curlew-work-expenses-2026-07-01-to-2027-06-30.pdf"


@pytest.mark.parametrize("resource", ["statements", "expense-exports"])
@pytest.mark.parametrize(
    ("query", "expected_field"),
    [
        ({"startDate": "2027-01-01"}, "endDate"),
        ({"endDate": "2027-01-01"}, "startDate"),
        ({"startDate": "2027-01-02", "endDate": "2027-01-01"}, "endDate"),
        ({"startDate": "2027-01-09", "endDate": "2027-01-10"}, "startDate"),
        ({"startDate": "0001-01-01", "endDate": "0001-01-02"}, "startDate"),
        ({"startDate": "2017-01-01", "endDate": "2027-01-01"}, "endDate"),
        ({"startDate": "2027-01-01", "endDate": "9999-12-31"}, "endDate"),
        ({"month": "2027-01", **FINANCIAL_YEAR}, "month"),
    ],
)
def test_invalid_range_is_rejected(api, resource, query, expected_field):
    response = api.get(f"/api/v1/{resource}/file", {"format": "csv"} | query)

    assert response.json()["fieldErrors"].keys() == {expected_field}
