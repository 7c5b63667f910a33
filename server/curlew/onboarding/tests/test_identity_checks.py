from unittest.mock import patch

import pytest
from django.contrib.admin.models import LogEntry
from django.utils import timezone

from curlew.cards.models import Card
from curlew.core.errors import InvalidStateError
from curlew.gateways.http_client import PartnerUnavailableError
from curlew.notifications.models import Notification
from curlew.onboarding.models import IdentityCheck
from curlew.onboarding.services import activate_account, reject_identity_check, run_identity_check
from curlew.onboarding.tests.helpers import (
    EMAIL,
    complete_sign_up,
    decide_check,
    fetch_user,
)
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.users.models import User
from dev.fakes.card_issuer import FakeCardIssuer
from dev.fakes.identity_verifier import FakeIdentityVerifier
from dev.testing.operators import (
    fetch_listed_records,
    fetch_record_page,
)

pytestmark = pytest.mark.usefixtures("rates")

PARTNER_METHODS = [
    (FakeIdentityVerifier, "check_identity"),
    (FakeCardIssuer, "create_virtual_card"),
]


@pytest.mark.parametrize(
    ("outcome", "expected_state"),
    [("approve", "verified"), ("reject", "rejected"), ("manual_review", "pending")],
)
def test_verifier_outcome_sets_the_kyc_state(outcome, expected_state):
    assert fetch_user(complete_sign_up(outcome))["kycState"] == expected_state


@pytest.mark.parametrize(
    ("outcome", "expected_subject"),
    [
        ("approve", "We've verified your identity"),
        ("reject", "We couldn't verify your identity"),
        ("manual_review", "Your ID is in review"),
    ],
)
def test_verifier_outcome_is_emailed(mailoutbox, outcome, expected_subject):
    complete_sign_up(outcome)

    assert (mailoutbox[-1].to, mailoutbox[-1].subject) == ([EMAIL], expected_subject)


@pytest.mark.parametrize(
    ("action_name", "expected_subject"),
    [("approve", "We've verified your identity"), ("reject", "We couldn't verify your identity")],
)
def test_operator_decision_is_emailed(mailoutbox, action_name, expected_subject):
    complete_sign_up("manual_review")

    decide_check(action_name)

    assert (mailoutbox[-1].to, mailoutbox[-1].subject) == ([EMAIL], expected_subject)


def test_manual_review_is_reported_to_the_app():
    assert fetch_user(complete_sign_up("manual_review"))["kycReviewReason"] == "manual_check"


def test_approval_creates_21_empty_wallets():
    wallets = complete_sign_up().get("/api/v1/wallets").json()

    assert len(wallets) == 21
    assert {wallet["balance"] for wallet in wallets} == {"0", "0.00"}


def test_approval_issues_an_active_virtual_card():
    complete_sign_up()

    assert Card.objects.values_list("type", "state").get() == ("virtual", "active")


def test_approval_sends_card_ready():
    complete_sign_up()

    notification = Notification.objects.get()
    assert (notification.title, notification.subject_id) == ("Card ready", Card.objects.get().id)


@pytest.mark.parametrize("outcome", ["reject", "manual_review"])
def test_no_card_is_issued_without_approval(outcome):
    complete_sign_up(outcome)

    assert not Card.objects.exists()


@pytest.mark.parametrize(("partner_class", "method_name"), PARTNER_METHODS)
def test_user_stays_pending_while_a_partner_is_unavailable(partner_class, method_name):
    with patch.object(partner_class, method_name, side_effect=PartnerUnavailableError):
        client = complete_sign_up()

    assert fetch_user(client)["kycState"] == "pending"


@pytest.mark.parametrize(("partner_class", "method_name"), PARTNER_METHODS)
def test_user_is_verified_after_the_partner_recovers(clock, partner_class, method_name):
    with patch.object(partner_class, method_name, side_effect=PartnerUnavailableError):
        client = complete_sign_up()

    clock.shift(31)
    deliver_overdue_messages()

    assert fetch_user(client)["kycState"] == "verified"


def test_repeated_activation_adds_nothing():
    user_id = fetch_user(complete_sign_up())["id"]

    activate_account(user_id=user_id)

    assert (Card.objects.count(), Notification.objects.count()) == (1, 1)


def test_repeated_verifier_call_keeps_the_operator_decision():
    complete_sign_up("manual_review")
    decide_check("reject")

    run_identity_check(check_id=str(IdentityCheck.objects.get().id))

    assert IdentityCheck.objects.get().state == "rejected"


@pytest.mark.parametrize(
    ("outcome", "action_name", "expected_state"),
    [
        ("manual_review", "approve", "verified"),
        ("manual_review", "reject", "rejected"),
        ("reject", "approve", "verified"),
    ],
)
def test_operator_decision_sets_the_kyc_state(outcome, action_name, expected_state):
    client = complete_sign_up(outcome)

    decide_check(action_name)

    assert fetch_user(client)["kycState"] == expected_state


def test_operator_decision_records_the_reason():
    complete_sign_up("manual_review")

    decide_check("approve")

    assert LogEntry.objects.get().change_message == "Approve: Sighted the passport"


def test_card_issued_while_the_account_closes_is_cancelled():
    create_virtual_card = FakeCardIssuer().create_virtual_card

    def close_account_and_create_card(**arguments):
        User.objects.update(closed_at=timezone.now())
        return create_virtual_card(**arguments)

    with patch.object(
        FakeCardIssuer, "create_virtual_card", side_effect=close_account_and_create_card
    ):
        complete_sign_up()

    assert Card.objects.get().state == "cancelled"


def test_approved_check_cannot_be_rejected():
    complete_sign_up()

    with pytest.raises(InvalidStateError):
        reject_identity_check(check=IdentityCheck.objects.get())


def test_queue_lists_checks_that_need_review_first(user):
    complete_sign_up("manual_review")
    IdentityCheck.objects.create(user=user, state="approved")

    checks = fetch_listed_records(IdentityCheck)

    assert [check.user.email for check in checks] == [EMAIL, user.email]


def test_document_number_shows_during_a_review():
    complete_sign_up("manual_review")

    assert "PA1234567" in fetch_record_page(IdentityCheck.objects.get())


def test_document_number_is_hidden_after_approval():
    complete_sign_up()

    assert "PA1234567" not in fetch_record_page(IdentityCheck.objects.get())
