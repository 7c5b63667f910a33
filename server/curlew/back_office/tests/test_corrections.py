from functools import partial

import pytest
from django.contrib.admin.models import LogEntry

from curlew.core.models import ApprovalRequest
from curlew.ledger.models import Account, Posting
from curlew.users.models import OneTimeCode, User
from dev.testing.concurrency import run_concurrently
from dev.testing.factories import create_user, fund_wallet
from dev.testing.one_time_codes import list_emails
from dev.testing.operators import approve_pending_request, run_approved_action, run_operator_action
from dev.testing.records import get_nonzero_balances, update_record
from dev.testing.sign_in import sign_in_on_new_device

NEW_EMAIL = "mia.tran@example.com"
CREDIT = {"currency": "AUD", "amount": "20", "reference": "ATM fee charged twice"}


def reload_user(user):
    return User.objects.get(id=user.id)


def test_one_operator_cannot_change_an_email(user):
    run_operator_action(user, "correct-email", email=NEW_EMAIL)

    assert reload_user(user).email == user.email


def test_user_signs_in_with_the_corrected_email(user):
    run_approved_action(user, "correct-email", email=" Mia.Tran@Example.com ")

    assert sign_in_on_new_device(NEW_EMAIL)["user"]["id"] == str(user.id)


def test_mail_to_the_new_address_names_it(user):
    run_approved_action(user, "correct-email", email=NEW_EMAIL)

    [mail] = list_emails(NEW_EMAIL)
    assert NEW_EMAIL in mail.body


def test_mail_to_the_previous_address_omits_the_new_one(user):
    run_approved_action(user, "correct-email", email=NEW_EMAIL)

    [mail] = list_emails(user.email)
    assert NEW_EMAIL not in mail.body


def test_email_correction_revokes_codes_sent_to_the_previous_address(user):
    OneTimeCode.objects.create(purpose="sign_in", user=user, sent_at=user.created_at)

    run_approved_action(user, "correct-email", email=NEW_EMAIL)

    assert not OneTimeCode.objects.exists()


def test_email_taken_since_the_request_is_rejected(user):
    run_operator_action(user, "correct-email", email=NEW_EMAIL)
    create_user(email=NEW_EMAIL)

    assert "already has this email address" in approve_pending_request(user).text


def test_corrected_name_reaches_the_app(user, api):
    run_operator_action(user, "correct-name", legal_name=" Nguyễn  Thị Mai ")

    assert api.get("/api/v1/me").json()["legalName"] == "Nguyễn Thị Mai"


def test_audit_log_keeps_the_previous_name(user):
    run_operator_action(user, "correct-name", "Typo", legal_name="Mia Trần")

    assert LogEntry.objects.get().change_message == "Correct name: Typo (was Mia Tran)"


def test_corrected_dob_ends_youth_eligibility(user):
    update_record(user, dob="2005-03-14", card_program="youth")

    run_operator_action(user, "correct-dob", dob="1985-03-14")

    assert reload_user(user).card_program == "standard"


def test_corrected_document_number_is_normalized(user):
    run_operator_action(
        user, "correct-document", document_type="passport", document_number="pb 765-4321"
    )

    assert reload_user(user).document_number == "PB7654321"


@pytest.mark.parametrize(
    ("action_name", "fields", "invalid_field_name"),
    [
        ("correct-email", {"email": "mia@"}, "email"),
        ("correct-name", {"legal_name": "12345"}, "legal_name"),
        ("correct-dob", {"dob": "2020-01-01"}, "dob"),
        ("correct-document", {"document_type": "driver_licence"}, "licence_state"),
        ("correct-balance", CREDIT | {"amount": "0"}, "amount"),
        ("correct-balance", CREDIT | {"amount": "NaN"}, "amount"),
        ("correct-balance", CREDIT | {"currency": "JPY", "amount": "0.5"}, "amount"),
    ],
)
def test_invalid_correction_is_rejected(user, action_name, fields, invalid_field_name):
    response = run_operator_action(user, action_name, **fields)

    assert invalid_field_name in response.context["form"].errors


def test_one_operator_cannot_correct_a_balance(user):
    run_operator_action(user, "correct-balance", **CREDIT)

    assert get_nonzero_balances(user) == {}


@pytest.mark.parametrize("amount", ["20", "-20"])
def test_balance_is_corrected_by_a_journal_entry(user, amount):
    run_approved_action(user, "correct-balance", **CREDIT | {"amount": amount})

    assert get_nonzero_balances(user) == {"AUD": amount}
    assert Posting.objects.get(account=Account.CORRECTIONS).amount == -int(amount)


def test_user_is_told_of_a_balance_correction(user):
    run_approved_action(user, "correct-balance", **CREDIT)

    expected_body = "We've added $20.00 to your AUD wallet (ATM fee charged twice)."
    assert user.notifications.get().body == expected_body


def test_correction_cannot_overdraw_a_foreign_wallet(user):
    fund_wallet(user, "5", "EUR")

    run_approved_action(user, "correct-balance", **CREDIT | {"currency": "EUR", "amount": "-6"})

    assert get_nonzero_balances(user) == {"EUR": "5"}


@pytest.mark.django_db(transaction=True)
def test_concurrent_approvals_post_one_correction(user):
    run_operator_action(user, "correct-balance", **CREDIT)

    run_concurrently([partial(run_operator_action, ApprovalRequest.objects.get(), "approve")] * 3)

    assert get_nonzero_balances(user) == {"AUD": "20"}
