from datetime import date

import pytest
from django.core.management import CommandError
from django.utils import timezone

from curlew.offers.catalogue import BATCH_SIZE
from curlew.offers.imports import PROGRESS_INTERVAL_LINES
from curlew.offers.models import Offer
from curlew.offers.tests.csv_files import CLEAN_CSV, ROW, build_csv, build_distinct_rows
from curlew.offers.tests.helpers import list_offers, list_titles

pytestmark = pytest.mark.django_db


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
        pytest.param(CLEAN_CSV.replace("\n", "\r"), id="CR"),
        pytest.param(
            build_csv({"is_flight": "FALSE"}) + ",,,,,,,FALSE\n", id="rows of unticked checkboxes"
        ),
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
    [
        "31/03/2047",
        "31/3/47",
        "31.03.2047",
        "31-Mar-47",
        "31 March 2047",
        '"Sunday, 31 March 2047"',
        '"Mar 31, 2047"',
        "31 Mar 2047 at 5:00\N{NARROW NO-BREAK SPACE}pm",
        "2047-03-31 00:00:00",
        "31/03/2047 23:59",
        "31/3/2047 11:59:59 pm",
        '"31 March 2047, 5:00 PM AEDT"',
        "2047-03-31T23:59:59.999Z",
        "2047-03-31T17:00:00-07:00",
    ],
)
def test_date_notation_is_parsed(import_csv, date_text):
    import_csv(build_csv({"expires_at": date_text}))

    assert Offer.objects.get().expires_at == date(2047, 3, 31)


def test_australian_abbreviation_of_september_is_parsed(import_csv):
    import_csv(build_csv({"expires_at": "30 Sept 2047"}))

    assert Offer.objects.get().expires_at == date(2047, 9, 30)


@pytest.mark.parametrize("date_text", ["31/12/99", "31-Dec-99"])
def test_two_digit_year_is_in_this_century(import_csv, date_text):
    import_csv(build_csv({"expires_at": date_text}))

    assert Offer.objects.get().expires_at == date(2099, 12, 31)


@pytest.mark.parametrize("number_text", ["12.5", "12.5%", '"12,5"'])
def test_number_notation_is_parsed(import_csv, number_text):
    import_csv(build_csv({"discount_pct": number_text}))

    assert Offer.objects.get().discount_pct == 12.5


def test_ambiguous_date_alone_is_rejected(import_csv):
    with pytest.raises(CommandError, match="expires_at '01/02/2047': No date in the file"):
        import_csv(build_csv({"expires_at": "01/02/2047"}))


def test_ambiguous_date_follows_the_order_of_the_other_dates(import_csv):
    import_csv(build_csv({"expires_at": "01/02/2047"}, {"offer_id": "2", "expires_at": "31/3/47"}))

    assert Offer.objects.get(partner_offer_id="007").expires_at == date(2047, 2, 1)


@pytest.mark.parametrize(
    ("column", "cell"),
    [
        ("title", ""),
        ("title", "x" * 121),
        ("category", "snacks"),
        ("expires_at", "03/31/2047"),
        ("expires_at", "2047-03-31 25:00"),
        ("code", ""),
        ("offer_id", "1.23E+11"),
        ("url", "http://partner.example/deal"),
        ("url", "javascript:alert(1)"),
        ("image_url", "coffee.jpg"),
        ("discount_pct", "0.15"),
        ("discount_pct", "NaN"),
        ("is_exclusive", "maybe"),
    ],
)
def test_invalid_cell_is_reported_by_row_id_and_column(import_csv, column, cell):
    with pytest.raises(CommandError, match=rf"Row 2 \(offer_id '.+'\): {column} "):
        import_csv(build_csv({column: cell}))


def test_row_numbers_count_title_rows_but_not_line_breaks_in_cells(import_csv):
    text = '"March\noffers"\n\n' + build_csv(
        {"description": '"One\nTwo\nThree"'}, {"description": "a,b"}
    )

    with pytest.raises(
        CommandError, match=r"Row 5 \(offer_id '007'\): has 9 cells, but the header has 8"
    ):
        import_csv(text)


@pytest.mark.parametrize(
    ("text", "expected_message"),
    [
        ("", "No header row found"),
        (",".join(ROW), "no rows below its header"),
        (CLEAN_CSV.replace("audience", "audeince"), "Row 1: column audience is missing"),
        (build_csv({"Title": "Other"}), "Row 1: column title is repeated"),
        (build_csv({"title": '"Unclosed'}), "Row 2: check the quotation marks"),
        (build_csv({"latitude": "-33.87"}), "Row 1: column longitude is missing"),
        (build_csv({"latitude": "-33.87", "longitude": ""}), "longitude is required"),
        (build_csv({"latitude": "151.21", "longitude": "-33.87"}), "latitude '151.21'"),
        (build_csv({"latitude": "", "longitude": "151.21"}), "latitude is required"),
    ],
)
def test_malformed_file_is_rejected_with_the_cause(import_csv, text, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        import_csv(text)


@pytest.mark.parametrize("encoding", ["cp1252", "utf-16"])
def test_other_encoding_is_rejected_with_the_fix(import_csv, encoding):
    with pytest.raises(CommandError, match='Save it as "CSV UTF-8"'):
        import_csv(CLEAN_CSV, encoding)


@pytest.mark.parametrize("column", ["offer_id", "title", "code", "description", "city"])
def test_spreadsheet_error_is_rejected_in_each_column(import_csv, column):
    with pytest.raises(CommandError, match=f"{column} '#N/A': A spreadsheet wrote this error"):
        import_csv(build_csv({column: "#N/A"}))


def test_spreadsheet_error_in_an_ignored_column_is_accepted(import_csv):
    import_csv(build_csv({"Notes": "#N/A"}))

    assert Offer.objects.exists()


@pytest.mark.parametrize("cell", ["#REF!", "#VALUE!", "#DIV/0!", "#NAME?", "Err:502", "########"])
def test_each_kind_of_spreadsheet_error_is_rejected(import_csv, cell):
    with pytest.raises(CommandError, match="A spreadsheet wrote this error"):
        import_csv(build_csv({"code": cell}))


@pytest.mark.parametrize("title", ["#1 tour in Rome", "#SALE!"])
def test_other_text_that_starts_with_a_hash_is_accepted(import_csv, title):
    import_csv(build_csv({"title": title}))

    assert Offer.objects.get().title == title


def test_repeated_id_is_reported_with_each_of_its_rows(import_csv):
    with pytest.raises(CommandError, match=r"Row 2 \(offer_id '007'\): repeated in row 3, row 5"):
        import_csv(build_csv({}, {}, {"offer_id": "2"}, {}))


def test_every_repeated_id_is_named(import_csv):
    with pytest.raises(CommandError) as error_info:
        import_csv(build_csv(*build_distinct_rows(150) * 2))

    assert str(error_info.value).count("repeated in") == 150


def test_repeated_id_is_reported_beside_an_invalid_row(import_csv):
    with pytest.raises(CommandError, match="repeated in row 3"):
        import_csv(build_csv({}, {}, {"offer_id": "2", "title": ""}))


def test_expired_row_is_reported(import_csv):
    summary = import_csv(build_csv({"offer_id": "1"}, {"expires_at": "2020-01-31"}))

    assert summary.splitlines() == [
        "Offers: 1 added, 0 updated, 0 unchanged, 1 already expired.",
        "Row 3 (offer_id '007'): ended on 2020-01-31, so it was not added.",
    ]


def test_expired_row_is_not_stored(import_csv):
    import_csv(build_csv({"expires_at": "2020-01-31"}))

    assert not Offer.objects.exists()


def test_row_that_ends_today_is_added(import_csv):
    import_csv(build_csv({"expires_at": str(timezone.localdate())}))

    assert Offer.objects.exists()


def test_past_date_withdraws_a_stored_offer(import_csv, student_api):
    import_csv(CLEAN_CSV)

    summary = import_csv(build_csv({"expires_at": "2020-01-31"}))

    assert summary.endswith("so the offer is withdrawn.")
    assert list_offers(student_api) == []


def test_summary_counts_the_expired_rows_that_it_does_not_list(import_csv):
    summary = import_csv(build_csv(*build_distinct_rows(150, expires_at="2020-01-31")))

    assert summary.endswith("Expired rows that are not listed: 50.")


def test_summary_names_ignored_columns(import_csv):
    assert import_csv(build_csv({"Notes": "Call Sam"})).endswith("Ignored columns: Notes.")


def test_invalid_row_after_a_full_batch_changes_nothing(import_csv):
    with pytest.raises(CommandError):
        import_csv(build_csv(*build_distinct_rows(BATCH_SIZE + 1), {"title": ""}))

    assert not Offer.objects.exists()


def test_report_stops_after_100_errors(import_csv):
    with pytest.raises(CommandError, match="Rows after 101 were not checked"):
        import_csv(build_csv(*build_distinct_rows(150, title="")))


def test_long_file_prints_its_progress(import_csv, capsys):
    import_csv(CLEAN_CSV + ",,,,,,\n" * 2 * PROGRESS_INTERVAL_LINES)

    assert "Read 5" in capsys.readouterr().out


def test_curly_apostrophe_in_a_partner_updates_the_same_offer(import_csv):
    import_csv(build_csv({"partner": "O'Brien Hostels"}))

    import_csv(build_csv({"partner": "O’Brien Hostels"}))

    assert Offer.objects.count() == 1
