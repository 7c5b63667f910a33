from datetime import date

import pytest

from curlew.sends.arrival_dates import compute_arrival_date


@pytest.mark.parametrize(
    ("submitted_on", "expected_on"),
    [
        pytest.param("2027-01-05", "2027-01-07", id="midweek"),
        pytest.param("2027-01-08", "2027-01-12", id="Friday"),
        pytest.param("2027-01-09", "2027-01-12", id="Saturday"),
        pytest.param("2027-01-25", "2027-01-28", id="Australia Day"),
        pytest.param("2027-03-25", "2027-03-31", id="Easter"),
        pytest.param("2028-04-24", "2028-04-27", id="Anzac Day"),
        pytest.param("2027-12-24", "2027-12-30", id="Christmas on a weekend"),
        pytest.param("2027-12-30", "2028-01-04", id="New Year's Day on a weekend"),
    ],
)
def test_payout_takes_two_business_days(submitted_on, expected_on):
    assert str(compute_arrival_date(date.fromisoformat(submitted_on))) == expected_on
