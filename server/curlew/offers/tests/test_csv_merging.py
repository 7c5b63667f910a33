import pytest
from django.core.management import CommandError

from curlew.offers.models import Offer
from curlew.offers.tests.csv_files import CLEAN_CSV, build_csv
from curlew.offers.tests.helpers import list_titles

pytestmark = pytest.mark.django_db

OPTIONAL_CELLS = {
    "url": "https://partner.example/deal",
    "image_url": "https://partner.example/deal.jpg",
    "description": "Weekdays only.",
    "discount_pct": "15",
    "is_flight": "yes",
    "is_exclusive": "yes",
    "is_featured": "yes",
    "city": "Bondi",
    "country": "AU",
    "latitude": "-33.89",
    "longitude": "151.27",
}
REQUIRED_COLUMNS_CSV = CLEAN_CSV.replace(",code", "").replace(",COFFEE", "")


@pytest.fixture
def stored_offer(import_csv):
    import_csv(build_csv(OPTIONAL_CELLS))
    return Offer.objects.values().get()


def test_file_with_only_the_required_columns_changes_no_other_value(import_csv, stored_offer):
    import_csv(REQUIRED_COLUMNS_CSV)

    assert Offer.objects.values().get() == stored_offer


def test_flight_banner_outlasts_a_file_with_only_the_required_columns(import_csv, student_api):
    import_csv(build_csv(OPTIONAL_CELLS | {"audience": "student"}))

    import_csv(REQUIRED_COLUMNS_CSV.replace(",all,", ",student,"))

    assert student_api.get("/api/v1/offers/flight-banner").json()["offer"]["discountPct"] == 15


def test_new_title_is_found_with_the_stored_city_and_country(import_csv, stored_offer, student_api):
    import_csv(build_csv({"title": "Free croissant"}))

    assert list_titles(student_api, search="croissant bondi australia") == ["Free croissant"]


@pytest.mark.parametrize(
    ("column", "expected_value"), [("code", ""), ("discount_pct", None), ("is_flight", False)]
)
def test_empty_cell_clears_its_value(import_csv, stored_offer, column, expected_value):
    import_csv(build_csv({column: ""}))

    assert getattr(Offer.objects.get(), column) == expected_value


def test_empty_coordinates_clear_the_position(import_csv, stored_offer):
    import_csv(build_csv({"latitude": "", "longitude": ""}))

    assert Offer.objects.get().position is None


def test_new_offer_needs_a_code_or_a_url(import_csv):
    with pytest.raises(CommandError, match="code is required when the offer has no url"):
        import_csv(REQUIRED_COLUMNS_CSV)


def test_code_of_an_offer_with_no_stored_url_cannot_be_cleared(import_csv):
    import_csv(CLEAN_CSV)

    with pytest.raises(CommandError, match="code is required when the offer has no url"):
        import_csv(build_csv({"code": ""}))


def test_expired_row_of_an_unknown_offer_needs_no_code_column(import_csv):
    summary = import_csv(REQUIRED_COLUMNS_CSV.replace("2047", "2020"))

    assert summary.endswith("so it was not added.")
