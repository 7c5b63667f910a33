"""Runs the reconciliation with the HTTP adapter, against a local mock of the issuer."""

from datetime import date

import httpx
import pytest
from django.core.management import call_command

from curlew.reconciliation.models import Partner, SettlementMismatch, SettlementReport
from curlew.reconciliation.services import reconcile_partner
from curlew.reconciliation.tasks import reconcile_settlements
from dev.card_events import CARD_EVENTS_PATH, deliver_issuer_webhook

REPORT_DATE = date(2027, 1, 5)
FEE = {"id": "line_fee", "type": "fee", "amount": "-2.00"}


@pytest.fixture(autouse=True)
def _use_http_reports(db, use_http_adapter):
    use_http_adapter("settlement_reports", "HttpSettlementReports")


def build_page(*lines, net_amount="-2.00", **fields):
    return {"netAmount": net_amount, "isComplete": True, "lines": lines} | fields


def reconcile_issuer(last_date=REPORT_DATE):
    reconcile_partner(Partner.CARD_ISSUER, first_date=REPORT_DATE, last_date=last_date)
    return list(SettlementReport.objects.order_by("date").values_list("state", "line_count"))


def test_pages_are_fetched_by_cursor(partner_server, capture_id):
    capture = {"id": "line_1", "type": "capture", "eventIds": [capture_id], "amount": "-66.00"}
    partner_server.queue_response(build_page(FEE, net_amount="-68.00", nextCursor="a&b"))
    partner_server.queue_response(build_page(capture, net_amount="-68.00", nextCursor=None))

    assert reconcile_issuer() == [("compared", 2)]
    assert not SettlementMismatch.objects.exists()
    assert [request.path for request in partner_server.requests] == [
        "/settlements/2027-01-05",
        "/settlements/2027-01-05?cursor=a%26b",
    ]


def test_repeated_line_is_stored_once(partner_server):
    partner_server.queue_response(build_page(FEE, nextCursor="2"))
    partner_server.queue_response(build_page(FEE))

    assert reconcile_issuer() == [("compared", 1)]


def test_repeated_cursor_leaves_the_report_pending(partner_server):
    for _ in range(3):
        partner_server.queue_response(build_page(FEE, nextCursor="2"))

    assert reconcile_issuer() == [("pending", 0)]
    assert len(partner_server.requests) == 2


@pytest.mark.parametrize(
    "body", [build_page(FEE, isComplete=False), build_page(netAmount="NaN"), [], b"", b"<html>"]
)
def test_incomplete_or_malformed_page_leaves_the_report_pending(partner_server, body):
    partner_server.queue_response(body)

    assert reconcile_issuer() == [("pending", 0)]


def test_hung_partner_leaves_the_report_pending(partner_server, monkeypatch):
    client = httpx.Client(timeout=0.05)
    monkeypatch.setattr("curlew.gateways.http_client._get_client", lambda: client)
    partner_server.queue_response(build_page(FEE), delay_seconds=0.3)

    assert reconcile_issuer() == [("pending", 0)]


def test_pending_report_delays_later_ones(partner_server):
    partner_server.queue_response({}, status_code=503)
    partner_server.queue_response(build_page(FEE))

    assert reconcile_issuer(date(2027, 1, 6)) == [("pending", 0)]


def test_late_event_clears_a_mismatch_while_a_report_is_pending(partner_server, purchase):
    event = purchase.build_event("capture", "40")
    line = {"id": "line_1", "type": "capture", "eventIds": [event["id"]], "amount": "-66.00"}
    partner_server.queue_response(build_page(line, net_amount="-66.00"))
    reconcile_issuer()
    deliver_issuer_webhook(CARD_EVENTS_PATH, event)
    partner_server.queue_response(build_page(isComplete=False))

    reconcile_issuer(date(2027, 1, 6))

    assert SettlementMismatch.objects.get().state == "matched"


def test_retry_replaces_the_lines_of_a_failed_attempt(partner_server):
    partner_server.queue_response(build_page(FEE | {"id": "line_draft"}, nextCursor="2"))
    reconcile_issuer()
    partner_server.queue_response(build_page(FEE))

    assert reconcile_issuer() == [("compared", 1)]


@pytest.mark.parametrize("line", [None, {"id": "line_1"}, FEE | {"amount": "-2.001"}])
def test_malformed_line_makes_the_net_amount_differ(partner_server, line):
    partner_server.queue_response(build_page(line))

    reconcile_issuer()

    mismatches = SettlementMismatch.objects.values_list(
        "kind", "reported_amount", "expected_amount"
    )
    assert list(mismatches) == [("net_amount", -2, 0)]


def test_failed_partner_does_not_delay_the_others(partner_server):
    partner_server.queue_response({}, status_code=503)
    partner_server.queue_response(build_page(FEE))
    partner_server.queue_response(build_page(FEE))

    reconcile_settlements()

    assert dict(SettlementReport.objects.values_list("partner", "state")) == {
        "card_issuer": "pending",
        "funding_processor": "compared",
        "bank_payouts": "compared",
    }


def test_task_catches_up_on_missed_days(partner_server, clock):
    partner_server.queue_response(build_page(FEE))
    reconcile_issuer()
    clock.move_to("2027-01-08T06:00+11:00")
    partner_server.queue_response(build_page(FEE))
    partner_server.queue_response(build_page(FEE))

    reconcile_settlements()

    reports = SettlementReport.objects.filter(state="compared").order_by("date")
    assert [report.date.day for report in reports] == [5, 6, 7]


def test_command_reports_what_is_unresolved(capsys):
    call_command("reconcile_settlements")

    assert capsys.readouterr().out == "Open mismatches: 0. Pending reports: 3.\n"
