import pytest

from curlew.reconciliation.models import SettlementMismatch, SettlementReport
from dev.testing.operators import fetch_listed_records, fetch_record_page, run_operator_action


@pytest.fixture
def mismatch(reports, capture_id):
    reports.add_line("-67", capture_id, "<b>evt</b>")
    reports.reconcile()
    return SettlementMismatch.objects.get()


def test_mismatch_page_shows_both_sides(mismatch):
    page = fetch_record_page(mismatch)

    assert "AUD 67.00 from Curlew" in page
    assert "AUD 66.00 from Curlew" in page
    assert "Capture at Chez Margot" in page
    assert "Curlew has AUD 1.00 less than expected" in page


def test_matched_mismatch_claims_no_difference(reports, capture_id):
    reports.reconcile()
    reports.add_line("-66", capture_id, day=6)
    reports.reconcile(last_day=6)

    assert "than expected" not in fetch_record_page(SettlementMismatch.objects.get())


def test_pending_report_claims_no_amount(db):
    report = SettlementReport.objects.create(partner="card_issuer", date="2027-01-04")

    assert "0.00" not in fetch_record_page(report)


def test_partner_text_is_escaped(mismatch):
    assert "<b>evt" not in fetch_record_page(mismatch)


def test_closed_mismatch_is_not_reopened(reports, mismatch):
    run_operator_action(mismatch, "close")

    assert reports.reconcile(last_day=6) == []


def test_report_links_to_its_mismatches(mismatch):
    report = SettlementReport.objects.get(mismatches=mismatch)

    assert f"?report={report.id}" in fetch_record_page(report)
    assert fetch_listed_records(SettlementMismatch, report=report.id) == [mismatch]
