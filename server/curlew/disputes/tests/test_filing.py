"""Files disputes through the HTTP adapter, against the mock issuer."""

from base64 import b64decode
from datetime import timedelta

import httpx
import pytest

from curlew.disputes.selectors import list_attachments
from curlew.gateways import http_client
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.support.attachments import build_attachments
from curlew.support.services import add_user_message
from dev.testing.disputes import create_dispute, send_chargeback_event, uphold_amount
from dev.testing.operators import run_operator_action
from dev.testing.uploads import create_upload

# For the creation, one upload and the submission.
FILING_RESPONSES = [{"disputeRef": "dp_1"}, {}, {}]


@pytest.fixture
def issuer(partner_server, use_http_adapter):
    use_http_adapter("card_issuer", "HttpCardIssuer")
    return partner_server


@pytest.fixture
def dispute(purchase):
    return create_dispute(purchase, "10", attachments=build_attachments([create_upload("PNG")]))


def queue_responses(issuer, responses):
    for response in responses:
        issuer.queue_response(response)


def run_issuer_action(dispute, action_name="file", amount="10"):
    attachment_ids = [attachment.id for attachment in list_attachments(dispute)]
    run_operator_action(dispute, action_name, amount=amount, attachments=attachment_ids)
    deliver_overdue_messages()


@pytest.fixture
def chargeback(dispute, issuer):
    queue_responses(issuer, FILING_RESPONSES)
    run_issuer_action(dispute)
    return dispute.chargebacks.get()


def list_filed_amounts(dispute):
    chargebacks = dispute.chargebacks.order_by("created_at")
    return list(chargebacks.values_list("capture__local_amount", "local_amount"))


def test_filing_names_the_capture_the_reason_and_the_amount(chargeback, issuer, purchase):
    expected = {"captureId": purchase.last_event_id, "reason": "wrong_amount", "amount": "16.50"}

    assert (issuer.requests[0].path, issuer.requests[0].body) == ("/disputes", expected)


def test_evidence_is_uploaded_as_jpeg_before_the_submission(chargeback, issuer):
    _, upload, submission = issuer.requests

    assert upload.body["contentType"] == "image/jpeg"
    assert b64decode(upload.body["content"]).startswith(b"\xff\xd8")
    assert submission.path == "/disputes/dp_1/submissions"


def test_user_is_told_of_the_filing(chargeback, user):
    assert "card network" in user.notifications.latest("created_at").body


def test_filing_sets_the_next_update_30_days_ahead(chargeback, user):
    assert str(user.support_cases.get().next_update_on) == "2027-02-04"


def test_filing_is_not_claimed_while_the_issuer_fails(api, dispute, issuer):
    run_issuer_action(dispute)

    timeline = api.get(f"/api/v1/disputes/{dispute.id}").json()["timeline"]
    assert [step["type"] for step in timeline] == ["reported"]
    assert dispute.chargebacks.get().state == "sending"


@pytest.mark.parametrize("response", [{"disputeRef": None}, {"disputeRef": ""}, {}], ids=str)
def test_response_with_no_reference_stores_none(dispute, issuer, response):
    issuer.queue_response(response)

    run_issuer_action(dispute)

    assert dispute.chargebacks.get().issuer_ref is None


@pytest.mark.parametrize("fault", [{"status_code": 500}, {"delay_seconds": 1.5}], ids=str)
@pytest.mark.parametrize("request_index", range(len(FILING_RESPONSES)))
def test_retry_repeats_only_the_request_that_failed_or_timed_out(
    dispute, issuer, clock, monkeypatch, request_index, fault
):
    monkeypatch.setattr(http_client._get_client(), "timeout", httpx.Timeout(1))
    queue_responses(issuer, FILING_RESPONSES[:request_index])
    issuer.queue_response(FILING_RESPONSES[request_index], **fault)
    queue_responses(issuer, FILING_RESPONSES[request_index:])
    run_issuer_action(dispute)

    clock.shift(timedelta(minutes=1))
    deliver_overdue_messages()

    # Requests are equal only if their Idempotency-Key is.
    assert issuer.requests[request_index] == issuer.requests[request_index + 1]
    assert (len(issuer.requests), dispute.chargebacks.get().state) == (4, "submitted")


def test_amount_is_filed_once(chargeback, dispute):
    run_issuer_action(dispute)

    assert list_filed_amounts(dispute) == [(40, 10)]


def test_only_new_evidence_is_sent_when_the_issuer_requires_more(chargeback, dispute, issuer):
    send_chargeback_event(chargeback, "evidence_required")
    attachments = build_attachments([create_upload("PDF")])
    add_user_message(case=dispute.case, text="The bill", attachments=attachments)
    queue_responses(issuer, [{}, {}])

    run_issuer_action(dispute, "send-evidence")

    *_, first_submission, upload, submission = issuer.requests
    assert (upload.body["contentType"], submission.path) == (
        "application/pdf",
        first_submission.path,
    )
    assert submission.headers["Idempotency-Key"] != first_submission.headers["Idempotency-Key"]


def test_amount_that_spans_captures_is_filed_against_each(hold):
    hold.send_event("capture", "10", is_final=False)
    hold.send_event("capture", "30")
    dispute = create_dispute(hold)

    run_issuer_action(dispute, amount="35")

    assert list_filed_amounts(dispute) == [(30, 30), (10, 5)]


def test_upheld_dispute_is_filed_against_the_capture_that_it_credited(dispute, purchase):
    uphold_amount(dispute)
    purchase.send_event("capture", "25")

    run_issuer_action(dispute)

    assert list_filed_amounts(dispute) == [(40, 10)]


def test_credit_that_the_merchant_has_repaid_cannot_be_filed(dispute, purchase):
    uphold_amount(dispute)
    purchase.send_event("refund", "10")

    run_issuer_action(dispute)

    assert list_filed_amounts(dispute) == []


def test_reversed_capture_is_not_filed(purchase):
    purchase.send_event("capture", "10")
    purchase.send_event("capture_reversal", "10")
    dispute = create_dispute(purchase)

    run_issuer_action(dispute, amount="40")

    assert list_filed_amounts(dispute) == [(40, 40)]


def test_hold_cannot_be_filed(hold):
    dispute = create_dispute(hold)

    run_issuer_action(dispute)

    assert list_filed_amounts(dispute) == []


@pytest.mark.parametrize(("day_count", "expected_amounts"), [(109, [(40, 10)]), (111, [])])
def test_capture_can_be_filed_for_110_days(dispute, clock, day_count, expected_amounts):
    clock.shift(timedelta(days=day_count))

    run_issuer_action(dispute)

    assert list_filed_amounts(dispute) == expected_amounts
