from datetime import date
from functools import partial

import pytest
from django.utils import timezone

from curlew.onboarding.models import IdentityCheck
from curlew.onboarding.services import run_identity_check
from curlew.onboarding.tests.helpers import complete_sign_up, decide_check, fetch_kyc_status
from curlew.users.models import User
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import create_user
from dev.testing.operators import fetch_record_page, run_operator_action

pytestmark = pytest.mark.usefixtures("rates")

IDENTITY = {"dob": date(2000, 3, 1), "document_number": "PA1234567"}
DUPLICATE_STATUS = ("pending", "duplicate_identity")
VERIFIED_STATUS = ("verified", None)
PASSPORT_FORM = {"document_type": "passport", "document_number": "pa 123-4567"}

parametrize_corrections = pytest.mark.parametrize(
    ("mistyped_fields", "action_name", "form"),
    [
        ({"dob": date(2000, 1, 3)}, "correct-dob", {"dob": "2000-03-01"}),
        ({"document_number": "PA1234576"}, "correct-document", PASSPORT_FORM),
    ],
)


@pytest.fixture
def existing_user(db):
    return create_user(**IDENTITY)


@pytest.mark.parametrize("document_number", ["PA1234567", "pa1234567", " PA 123-4567 "])
def test_identity_with_an_open_account_goes_to_review(existing_user, document_number):
    assert fetch_kyc_status(complete_sign_up(documentNumber=document_number)) == DUPLICATE_STATUS


@pytest.mark.parametrize("difference", [{"dob": date(2000, 3, 2)}, {"document_number": "PB1234"}])
def test_partial_match_is_verified(difference):
    create_user(**IDENTITY | difference)

    assert fetch_kyc_status(complete_sign_up()) == VERIFIED_STATUS


def test_closed_account_is_not_a_duplicate():
    create_user(**IDENTITY, closed_at=timezone.now())

    assert fetch_kyc_status(complete_sign_up()) == VERIFIED_STATUS


def test_email_explains_the_review(existing_user, mailoutbox):
    complete_sign_up()

    assert "match a Curlew account that's already open" in mailoutbox[-1].body


def test_details_that_the_verifier_rejects_reveal_no_account(existing_user):
    assert fetch_kyc_status(complete_sign_up("reject")) == ("rejected", None)


def test_review_page_links_to_the_other_account(existing_user):
    complete_sign_up()

    page = fetch_record_page(IdentityCheck.objects.get())

    assert f'{existing_user.id}/change/">{existing_user.email}' in page


@pytest.mark.parametrize(
    ("action_name", "expected_status"),
    [("approve", VERIFIED_STATUS), ("reject", ("rejected", "duplicate_identity"))],
)
def test_operator_decides_a_duplicate(existing_user, action_name, expected_status):
    client = complete_sign_up()

    decide_check(action_name)

    assert fetch_kyc_status(client) == expected_status


@pytest.mark.django_db(transaction=True)
def test_exactly_one_concurrent_sign_up_is_approved():
    applicants = [create_user(**IDENTITY, kyc_state="pending") for _ in range(4)]
    checks = [IdentityCheck.objects.create(user=applicant) for applicant in applicants]

    run_concurrently([partial(run_identity_check, check_id=str(check.id)) for check in checks])

    states = sorted(IdentityCheck.objects.values_list("state", flat=True))
    assert states == ["approved"] + ["manual_review"] * 3


@parametrize_corrections
def test_corrected_identity_is_matched(mistyped_fields, action_name, form):
    run_operator_action(create_user(**IDENTITY | mistyped_fields), action_name, **form)

    assert fetch_kyc_status(complete_sign_up()) == DUPLICATE_STATUS


@parametrize_corrections
def test_correction_cannot_create_a_duplicate(existing_user, mistyped_fields, action_name, form):
    response = run_operator_action(create_user(**IDENTITY | mistyped_fields), action_name, **form)

    assert existing_user.email in response.context["form"].non_field_errors()[0]
    users = User.objects.filter(dob=IDENTITY["dob"])
    assert [user for user in users if user.document_number == "PA1234567"] == [existing_user]


def test_existing_duplicate_does_not_block_a_correction(existing_user):
    user = create_user(**IDENTITY, document_type="driver_licence")

    run_operator_action(user, "correct-document", **PASSPORT_FORM)

    assert User.objects.get(id=user.id).document_type == "passport"
