from dataclasses import replace
from decimal import Decimal

import pytest
from django.contrib.admin.models import LogEntry
from django.db import connection

from curlew.back_office.tests.helpers import OPERATOR_EMAIL
from curlew.core.models import ApprovalRequest
from curlew.purchases.admin import ExcessRefundAdmin
from curlew.purchases.models import ExcessRefund
from dev.testing.factories import get_balance
from dev.testing.operators import (
    approve_pending_request,
    build_action_url,
    fetch_listed_records,
    fetch_record_page,
    get_flash_message,
    run_operator_action,
)
from dev.testing.purchases import PurchaseSimulator


def create_excess_refund(card, excess_amount):
    purchase = PurchaseSimulator(card)
    purchase.send_event("capture", "50")
    purchase.send_event("refund", str(50 + Decimal(excess_amount)))
    return ExcessRefund.objects.get()


@pytest.fixture
def refund(operator_client, card):
    """An excess refund of AUD 600, whose credit `operator_client` has requested."""
    refund = create_excess_refund(card, "600")
    operator_client.post(build_action_url(refund, "credit"), {"reason": "The <b>hotel</b> agreed"})
    return refund


@pytest.mark.parametrize(("amount", "expected_balance"), [("500", 500), ("500.01", 0)])
def test_one_operator_credits_up_to_500(user, card, amount, expected_balance):
    run_operator_action(create_excess_refund(card, amount), "credit")

    assert get_balance(user) == expected_balance


def test_request_is_queued_with_its_user_and_credit(refund, user):
    [request] = fetch_listed_records(ApprovalRequest, state__exact="pending")

    assert (request.user, request.credit_aud) == (user, 600)


def test_approval_performs_the_action(refund, user):
    approve_pending_request(refund)

    assert get_balance(user) == 600


def test_requester_cannot_approve(refund, user, operator_client):
    url = build_action_url(ApprovalRequest.objects.get(), "approve")

    response = operator_client.post(url, {"reason": "Checked"})

    assert "another operator has to approve it" in response.text
    assert get_balance(user) == 0


def test_requester_can_reject_their_request(refund, operator_client):
    url = build_action_url(ApprovalRequest.objects.get(), "reject")

    operator_client.post(url, {"reason": "Wrong record"})

    assert ApprovalRequest.objects.get().state == "rejected"


def test_rejected_request_cannot_be_approved(refund, user):
    run_operator_action(ApprovalRequest.objects.get(), "reject")

    run_operator_action(ApprovalRequest.objects.get(), "approve")

    assert get_balance(user) == 0


def test_repeated_request_names_the_first_requester(refund):
    response = run_operator_action(refund, "credit")

    assert f"{OPERATOR_EMAIL} has already requested this" in response.text


def test_approval_fails_if_the_action_no_longer_applies(refund):
    run_operator_action(refund, "mark-returned", "Sent back")

    response = approve_pending_request(refund)

    assert "Mark as returned to the merchant: Sent back" in response.text
    assert ApprovalRequest.objects.get().state == "pending"


def test_approval_fails_if_the_credit_has_grown(refund, user, monkeypatch):
    action = replace(ExcessRefundAdmin.operator_actions[0], get_credit_aud=lambda record: 601)
    monkeypatch.setattr(ExcessRefundAdmin, "operator_actions", [action])

    approve_pending_request(refund)

    assert get_balance(user) == 0


def test_audit_log_names_both_operators(refund):
    approve_pending_request(refund)

    request = ApprovalRequest.objects.get()
    entries = LogEntry.objects.filter(object_id=refund.id).order_by("action_time")
    assert [entry.user for entry in entries] == [request.requested_by, request.decided_by]


def test_stored_form_is_encrypted(refund):
    with connection.cursor() as cursor:
        cursor.execute("SELECT form_data_json FROM core_approvalrequest")
        [stored_text] = cursor.fetchone()

    assert "hotel" not in stored_text


def test_request_page_shows_the_form_as_text(refund):
    assert "&lt;b&gt;hotel&lt;/b&gt;" in fetch_record_page(ApprovalRequest.objects.get())


def test_record_page_links_to_its_pending_request(refund):
    assert str(ApprovalRequest.objects.get().id) in fetch_record_page(refund)


def test_action_that_was_already_taken_names_its_operator(operator_client, card):
    refund = create_excess_refund(card, "10")
    operator_client.post(build_action_url(refund, "credit"), {"reason": "The hotel agreed"})

    response = run_operator_action(refund, "credit")

    assert f"{OPERATOR_EMAIL} has already acted on it" in get_flash_message(response)


def test_staff_outside_the_operators_group_cannot_act(operator_client, authenticator, card):
    authenticator.user.groups.clear()
    url = build_action_url(create_excess_refund(card, "10"), "credit")

    assert operator_client.post(url, {"reason": "Checked"}).status_code == 403
