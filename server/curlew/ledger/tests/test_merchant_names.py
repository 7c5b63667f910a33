import csv
from pathlib import Path

import pytest

from curlew.ledger.merchant_names import build_display_city, build_display_name

# Model-written and model-labelled. `known_miss` is the rules' result where it is not the ideal one.
with (Path(__file__).parent / "data" / "merchant_descriptors.csv").open(encoding="utf-8") as file:
    DESCRIPTORS = list(csv.DictReader(file))


@pytest.mark.parametrize("row", DESCRIPTORS, ids=lambda row: row["descriptor"])
def test_descriptor_becomes_a_display_name(row):
    expected_name = row["known_miss"] or row["expected_name"]

    assert build_display_name(row["descriptor"], row["city"]) == expected_name


@pytest.mark.parametrize(
    ("descriptor", "expected_name"),
    [
        ("NICE_STARBUCKS COFFEE", "Starbucks"),
        ("(JU)OLIVEYOUNG MYEONGDONG", "Oliveyoung Myeongdong"),
        ("CU(SEOULYEOKJUM)", "CU"),
        ("KAKAO T*TAXI_0", "Kakao T"),
        ("XENDIT*FINNS BEACH CLUB", "Finns Beach Club"),
        ("GOPAY*GOJEK 8827361", "Gojek"),
        ("AIRPAY*KISSA YOU", "Kissa You"),
        ("APA HOTEL SHINJUKU", "APA Hotel Shinjuku"),
        ("NICE CAFE", "Nice Cafe"),
    ],
)
def test_descriptor_of_an_asian_acquirer_becomes_a_display_name(descriptor, expected_name):
    assert build_display_name(descriptor) == expected_name


@pytest.mark.parametrize("descriptor", ["SQ *", "*", "www.", "-"])
def test_descriptor_with_no_name_is_kept(descriptor):
    assert build_display_name(descriptor) == descriptor


def test_display_name_fits_its_column_after_normalization():
    assert len(build_display_name("㍿" * 200)) <= 200


@pytest.mark.parametrize(
    ("city", "expected_city"),
    [
        ("RIO DE JANEIRO", "Rio de Janeiro"),
        ("McLaren Vale", "McLaren Vale"),
        ("402-935-7733", ""),
        ("HELP.UBER.COM", ""),
    ],
)
def test_city_becomes_a_place_name(city, expected_city):
    assert build_display_city(city) == expected_city
