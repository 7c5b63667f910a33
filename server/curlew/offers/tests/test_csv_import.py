from datetime import date

import pytest
from django.core.management import CommandError, call_command

from curlew.offers.catalogue import BATCH_SIZE
from curlew.offers.imports import PROGRESS_INTERVAL_LINES
from curlew.offers.models import Offer
from curlew.offers.tests.helpers import list_offers, list_titles

pytestmark = pytest.mark.django_db

ROW = {
    "offer_id": "007",
    "partner": "Café Lumière",
    "title": "Second coffee free",
    "category": "food",
    "audience": "all",
    "expires_at": "2047-03-31",
    "code": "COFFEE",
}


def build_csv(*row_overrides):
    rows = [ROW | overrides for overrides in row_overrides]
    return "".join(f"{','.join(cells)}\n" for cells in [rows[0], *(row.values() for row in rows)])


def build_distinct_rows(row_count, **overrides):
    return [{"offer_id": str(index), **overrides} for index in range(row_count)]


CLEAN_CSV = build_csv({})


@pytest.fixture
def import_csv(tmp_path):
    def run_command(text, encoding="utf-8"):
        path = tmp_path / "offers.csv"
        path.write_bytes(text.encode(encoding))
        return call_command("import_offers", path)

    return run_command


def test_summary_counts_added_updated_and_unchanged_offers(import_csv):
    import_csv(build_csv({"offer_id": "1"}, {"offer_id": "2"}))

    summary = import_csv(build_csv({"offer_id": "1"}, {"offer_id": "2", "code": "NEW"}, {}))

    assert summary == "Offers: 1 added, 1 updated, 1 unchanged."


def test_updated_offer_is_found_by_its_new_title(import_csv, student_api):
    import_csv(CLEAN_CSV)

    import_csv(build_csv({"title": "Free croissant"}))

    assert list_titles(student_api, search="croissant") == ["Free croissant"]


def test_updated_offer_stays_marked_as_used(import_csv, student_api):
    import_csv(CLEAN_CSV)
    student_api.post(f"/api/v1/offers/{Offer.objects.get().id}/use")

    import_csv(build_csv({"title": "Free croissant"}))

    (offer,) = list_offers(student_api)
    assert offer["usedAt"] is not None


def test_two_partners_can_use_the_same_offer_id(import_csv):
    import_csv(build_csv({}, {"partner": "Corner Roasters"}))

    assert Offer.objects.count() == 2


@pytest.mark.parametrize("latitude", ["-33.87", "\N{MINUS SIGN}33.87"])
def test_imported_venue_is_found_nearby(import_csv, student_api, latitude):
    import_csv(build_csv({"latitude": latitude, "longitude": "151.21"}))

    assert list_titles(student_api, near="-33.9,151.2") == [ROW["title"]]


@pytest.mark.parametrize(
    "text",
    [
        pytest.param(f"\ufeff{CLEAN_CSV}", id="byte order mark"),
        pytest.param(CLEAN_CSV.replace(",", ";"), id="semicolons"),
        pytest.param(CLEAN_CSV.replace(",", "\t"), id="tabs"),
        pytest.param(CLEAN_CSV.replace(",", " , "), id="padded cells"),
        pytest.param(CLEAN_CSV.replace("\n", "\r\n"), id="CRLF"),
        pytest.param(CLEAN_CSV.replace("\n", ",,\n"), id="empty columns"),
        pytest.param(CLEAN_CSV.replace("\n", "\n\n,,,,,,\n"), id="empty rows"),
        pytest.param(CLEAN_CSV.replace("offer_id", "Offer ID"), id="header case"),
        pytest.param(CLEAN_CSV.replace("food", "Food"), id="choice case"),
        pytest.param(f"Partner,March offers\n\n{CLEAN_CSV}", id="title row"),
    ],
)
def test_spreadsheet_form_gives_the_same_offer(import_csv, text):
    import_csv(CLEAN_CSV)

    assert import_csv(text) == "Offers: 0 added, 0 updated, 1 unchanged."


@pytest.mark.parametrize(
    "date_text",
    ["31/03/2027", "31/3/27", "31.03.2027", "31-Mar-27", "31 March 2027", "2027-03-31 00:00:00"],
)
def test_date_notation_is_parsed(import_csv, date_text):
    import_csv(build_csv({"expires_at": date_text}))

    assert Offer.objects.get().expires_at == date(2027, 3, 31)


@pytest.mark.parametrize("number_text", ["12.5", "12.5%", '"12,5"'])
def test_number_notation_is_parsed(import_csv, number_text):
    import_csv(build_csv({"discount_pct": number_text}))

    assert Offer.objects.get().discount_pct == 12.5


def test_ambiguous_date_alone_is_rejected(import_csv):
    with pytest.raises(CommandError, match="Line 2: expires_at '01/02/2027': No date in the file"):
        import_csv(build_csv({"expires_at": "01/02/2027"}))


def test_ambiguous_date_follows_the_order_of_the_other_dates(import_csv):
    import_csv(build_csv({"expires_at": "01/02/2027"}, {"offer_id": "2", "expires_at": "31/3/27"}))

    assert Offer.objects.get(partner_offer_id="007").expires_at == date(2027, 2, 1)


@pytest.mark.parametrize(
    ("column", "cell"),
    [
        ("title", ""),
        ("title", "x" * 121),
        ("category", "snacks"),
        ("expires_at", "03/31/2027"),
        ("code", ""),
        ("offer_id", "1.23E+11"),
        ("url", "http://partner.example/deal"),
        ("url", "javascript:alert(1)"),
        ("image_url", "coffee.jpg"),
        ("discount_pct", "0.15"),
        ("discount_pct", "NaN"),
        ("latitude", "151.21"),
        ("is_exclusive", "maybe"),
    ],
)
def test_invalid_cell_is_reported_by_line_and_column(import_csv, column, cell):
    with pytest.raises(CommandError, match=f"Line 2: {column} "):
        import_csv(build_csv({column: cell}))


def test_line_numbers_count_title_rows_and_line_breaks_in_cells(import_csv):
    text = "March offers\n" + build_csv({"description": '"One\nTwo"'}, {"description": "a,b"})

    with pytest.raises(CommandError, match="Line 5: has 9 cells, but the header has 8"):
        import_csv(text)


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "No header row found"),
        (",".join(ROW), "no rows below its header"),
        (CLEAN_CSV.replace("audience", "audeince"), "Line 1: column audience is missing"),
        (build_csv({"Title": "Other"}), "Line 1: column title is repeated"),
        (build_csv({"title": '"Unclosed'}), "Line 2: check the quotation marks"),
        (build_csv({"latitude": "-33.87"}), "Line 2: longitude"),
        (build_csv({}, {}), "Line 3: offer_id '007' is also on line 2"),
    ],
)
def test_malformed_file_is_rejected_with_the_cause(import_csv, text, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        import_csv(text)


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_other_encoding_is_rejected_with_the_fix(import_csv, encoding):
    with pytest.raises(CommandError, match='Save it as "CSV UTF-8"'):
        import_csv(CLEAN_CSV, encoding)


def test_summary_names_ignored_columns(import_csv):
    assert import_csv(build_csv({"Notes": "Call Sam"})).endswith("Ignored columns: Notes.")


def test_invalid_row_after_a_full_batch_changes_nothing(import_csv):
    with pytest.raises(CommandError):
        import_csv(build_csv(*build_distinct_rows(BATCH_SIZE + 1), {"title": ""}))

    assert not Offer.objects.exists()


def test_report_stops_after_100_errors(import_csv):
    with pytest.raises(CommandError, match="Lines after 101 were not checked"):
        import_csv(build_csv(*build_distinct_rows(150, title="")))


def test_long_file_prints_its_progress(import_csv, capsys):
    import_csv(CLEAN_CSV + ",,,,,,\n" * 2 * PROGRESS_INTERVAL_LINES)

    assert "Read 5" in capsys.readouterr().out
