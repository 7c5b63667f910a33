import pytest

from curlew.reconciliation.models import SettlementMismatch, SettlementReport
from dev.card_events import CARD_EVENTS_PATH, deliver_issuer_webhook


def test_line_that_equals_its_event_is_no_mismatch(reports, capture_id):
    reports.add_line("-66", capture_id)

    assert reports.reconcile() == []


def test_event_in_no_report_is_missing(reports, capture_id):
    assert reports.reconcile() == [("missing", None, -66)]


def test_line_with_an_unknown_event_is_extra(reports):
    reports.add_line("-20", "evt_unknown")

    assert reports.reconcile() == [("extra", -20, None)]


def test_line_with_another_amount_is_unequal(reports, capture_id):
    reports.add_line("-67", capture_id)

    assert reports.reconcile() == [("unequal", -67, -66)]


def test_line_with_the_opposite_sign_is_unequal(reports, capture_id):
    reports.add_line("66", capture_id)

    assert reports.reconcile() == [("unequal", 66, -66)]


@pytest.mark.parametrize("day", [0, 3])
def test_second_line_for_an_event_is_extra(reports, capture_id, day):
    reports.add_line("-66", capture_id)
    reports.add_line("-66", capture_id, day=day)

    assert reports.reconcile() == [("extra", -66, None)]


def test_line_is_compared_with_the_sum_of_its_events(reports, purchase, capture_id):
    purchase.send_event("refund", "20")
    reports.add_line("-33", capture_id, purchase.last_event_id)

    assert reports.reconcile() == []


def test_event_repeated_in_one_line_counts_once(reports, capture_id):
    reports.add_line("-132", capture_id, capture_id)

    assert reports.reconcile() == [("unequal", -132, -66)]


def test_fee_is_totalled_on_its_report(reports, capture_id):
    reports.add_line("-2", capture_id, line_type="fee")
    reports.add_line("-66", capture_id)

    assert reports.reconcile() == []
    assert SettlementReport.objects.get(line_count=2).fee_amount == -2


def test_fee_does_not_settle_its_event(reports, capture_id):
    reports.add_line("-2", capture_id, line_type="fee")

    assert reports.reconcile() == [("missing", None, -66)]


def test_adjustment_with_no_event_is_extra(reports):
    reports.add_line("5", line_type="adjustment")

    assert reports.reconcile() == [("extra", 5, None)]


def test_event_is_not_missing_while_a_report_can_still_list_it(reports, capture_id):
    assert reports.reconcile(last_day=4) == []


def test_event_that_an_unfetched_report_can_list_is_not_missing(reports, capture_id):
    assert reports.reconcile(first_day=0) == []


def test_late_line_clears_a_missing_event(reports, capture_id):
    reports.reconcile()
    reports.add_line("-66", capture_id, day=6)

    assert reports.reconcile(last_day=6) == []


def test_late_decline_clears_a_missing_purchase(reports, purchase):
    purchase.send_event("purchase", "40")
    reports.reconcile()

    purchase.send_event("decline", "40", request_id=purchase.last_event_id)

    assert reports.reconcile() == []


@pytest.mark.parametrize(("amount", "expected"), [("40", []), ("20", [("unequal", -66, -33)])])
def test_late_event_updates_an_extra_line(reports, purchase, amount, expected):
    event = purchase.build_event("capture", amount)
    reports.add_line("-66", event["id"])
    reports.reconcile(last_day=0)

    deliver_issuer_webhook(CARD_EVENTS_PATH, event)

    assert reports.reconcile(last_day=0) == expected


def test_second_run_adds_no_mismatch(reports, capture_id):
    reports.add_line("-20", "evt_unknown")
    reports.reconcile()

    reports.reconcile(last_day=8)

    assert SettlementMismatch.objects.count() == 2


def test_page_can_exceed_the_parameter_limit_of_one_statement(reports):
    for _ in range(14_000):
        reports.add_line("-0.01", line_type="fee")

    reports.reconcile(first_day=0, last_day=0)

    assert SettlementReport.objects.get().fee_amount == -140


def test_mismatches_are_found_across_batches(reports, purchase, monkeypatch):
    monkeypatch.setattr("curlew.core.batches.BATCH_SIZE", 2)
    for amount in ["-33", "-33", "-33", "-33", "-30"]:
        purchase.send_event("capture", "20")
        reports.add_line(amount, purchase.last_event_id)
    purchase.send_event("capture", "20")

    assert reports.reconcile() == [("missing", None, -33), ("unequal", -30, -33)]
