from unittest.mock import patch

import pytest
from django.utils import timezone

from curlew.gateways.identity_verifier import IdentityOutcome, IdentityResult
from curlew.onboarding.models import IdentityCheck
from curlew.onboarding.services import run_identity_check
from curlew.onboarding.tests.helpers import (
    EMAIL,
    complete_sign_up,
    decide_check,
    fetch_kyc_status,
    fetch_user,
    put_personal_details,
    submit_details,
)
from curlew.users.models import MAX_KYC_RESUBMISSIONS, User
from dev.fakes.identity_verifier import FakeIdentityVerifier
from dev.testing.api import create_api_client
from dev.testing.factories import create_user
from dev.testing.operators import build_action_url, run_operator_action
from dev.testing.request_bodies import STEP_UP

pytestmark = pytest.mark.usefixtures("rates")


@pytest.fixture
def rejected_api(rates):
    return complete_sign_up("reject")


@pytest.fixture
def operator_rejected_api(rates):
    client = complete_sign_up("manual_review")
    decide_check("reject")
    return client


def test_corrected_details_are_verified(rejected_api):
    submit_details(rejected_api, documentNumber="PA7654321")

    assert fetch_kyc_status(rejected_api) == ("verified", None)


def test_resubmission_is_pending_until_it_is_checked(rejected_api):
    assert submit_details(rejected_api).json()["kycState"] == "pending"


def test_rejected_resubmission_reduces_the_remaining_count(rejected_api):
    submit_details(rejected_api, "reject")

    assert fetch_user(rejected_api)["remainingResubmissionCount"] == MAX_KYC_RESUBMISSIONS - 1


def test_resubmissions_are_limited(rejected_api):
    for _ in range(MAX_KYC_RESUBMISSIONS):
        submit_details(rejected_api, "reject")

    assert submit_details(rejected_api).status_code == 409


def test_details_cannot_change_during_a_review():
    assert put_personal_details(complete_sign_up("manual_review")).status_code == 409


@pytest.mark.parametrize("document_number", ["PA1234567", "PA7654321"])
def test_resubmission_after_an_operator_rejection_is_reviewed(
    operator_rejected_api, document_number
):
    submit_details(operator_rejected_api, documentNumber=document_number)

    assert fetch_kyc_status(operator_rejected_api) == ("pending", "manual_check")


def test_verifier_rejection_does_not_clear_an_operator_rejection(operator_rejected_api):
    submit_details(operator_rejected_api, "reject")

    submit_details(operator_rejected_api)

    assert fetch_kyc_status(operator_rejected_api) == ("pending", "manual_check")


def test_new_account_after_an_operator_rejection_is_reviewed(operator_rejected_api):
    User.objects.filter(email=EMAIL).update(closed_at=timezone.now())

    assert fetch_kyc_status(complete_sign_up()) == ("pending", "manual_check")


def test_edited_details_cannot_be_approved_before_their_submission(rejected_api):
    put_personal_details(rejected_api, legalName="Jack Wilson")

    decide_check("approve")

    assert fetch_kyc_status(rejected_api) == ("rejected", None)


def test_approved_details_cannot_change_before_the_activation(rejected_api):
    run_operator_action(IdentityCheck.objects.get(), "approve")

    assert put_personal_details(rejected_api, legalName="Jack Wilson").status_code == 409


def test_approval_from_the_page_of_an_earlier_submission_is_rejected(rejected_api, operator_client):
    approval_url = build_action_url(IdentityCheck.objects.get(), "approve")
    submit_details(rejected_api, "manual_review", documentNumber="PA7654321")

    operator_client.post(approval_url, {"reason": "Sighted the passport"})

    assert IdentityCheck.objects.get().state == "manual_review"


def test_outcome_of_a_superseded_submission_is_ignored():
    check = IdentityCheck.objects.create(user=create_user(kyc_state="pending"))

    def resubmit_and_approve(**arguments):
        User.objects.update(kyc_resubmission_count=1)
        return IdentityResult(verifier_ref="check_1", outcome=IdentityOutcome.APPROVE, reason="")

    with patch.object(FakeIdentityVerifier, "check_identity", side_effect=resubmit_and_approve):
        run_identity_check(check_id=str(check.id))

    assert IdentityCheck.objects.get().state == "pending"


def test_dismissed_check_can_be_resubmitted(rejected_api):
    decide_check("dismiss")

    submit_details(rejected_api)

    assert fetch_kyc_status(rejected_api) == ("verified", None)


def test_dismissed_check_can_be_approved(rejected_api):
    decide_check("dismiss")

    decide_check("approve")

    assert fetch_kyc_status(rejected_api) == ("verified", None)


@pytest.mark.parametrize("outcome", ["reject", "manual_review"])
def test_unverified_user_can_close_the_account(outcome):
    complete_sign_up(outcome)

    create_api_client(User.objects.get()).post_money_action("/api/v1/account-closure", STEP_UP)

    assert not User.objects.get().is_active
