import pytest

from curlew.statements.tests.helpers import read_csv_rows, read_pdf_text
from curlew.trips.tests.helpers import assign_trip, create_trip, settle_tokyo_purchase


@pytest.fixture
def trip(api, card, clock):
    """A trip whose only cost is a booking of AUD 420 from before its first day."""
    trip = create_trip(api, startDate="2027-01-12")
    assign_trip(api, settle_tokyo_purchase(card, "42000"), trip)
    clock.move_to("2027-01-13T12:00+09:00")
    return trip


def test_csv_lists_an_earlier_booking(api, trip):
    rows = [row for row in read_csv_rows(api, tripId=trip["id"]) if row["Type"] == "Trip cost"]

    assert [(row["Date"], row["Trip cost (AUD)"]) for row in rows] == [("2027-01-08", "420.00")]


def test_pdf_lists_an_earlier_booking(api, trip):
    assert "Food · JPY 42,000 420.00" in read_pdf_text(api, tripId=trip["id"])


def test_line_count_omits_the_costs(api, trip):
    file = api.get("/api/v1/statements/file", {"format": "pdf", "tripId": trip["id"]}).json()

    assert file["lineCount"] == 0
