import pytest
from django.db import connection

from curlew.onboarding.tests.helpers import (
    EMAIL,
    create_applicant_client,
    fetch_user,
    post_identity_document,
    put_personal_details,
)
from curlew.users.models import User
from dev.testing.request_bodies import ADDRESS
from dev.testing.sign_in import sign_in_on_new_device

LICENCE = {
    "documentType": "driver_licence",
    "documentNumber": "012 345-678",
    "licenceState": "VIC",
    "licenceCardNumber": "p1234567",
}


@pytest.fixture
def client(db):
    return create_applicant_client()


def test_personal_details_are_returned_unchanged(client):
    put_personal_details(client)

    user = fetch_user(client)
    assert (user["dob"], user["address"]) == ("2000-03-01", ADDRESS)


@pytest.mark.parametrize("legal_name", ["Nguyễn Thị Mai", "O'Brien-Smith", "O’Neil", "Sukarno"])
def test_legal_name_is_kept_whole(client, legal_name):
    assert put_personal_details(client, legalName=legal_name).json()["legalName"] == legal_name


@pytest.mark.parametrize("legal_name", [" ", "---", "R2D2", "<b>x</b>", "Mia\u202eTran"])
def test_invalid_legal_name_is_rejected(client, legal_name):
    assert "legalName" in put_personal_details(client, legalName=legal_name).json()["fieldErrors"]


@pytest.mark.parametrize("postcode", ["0000", "0199"])
def test_unassigned_postcode_is_rejected(client, postcode):
    response = put_personal_details(client, address=ADDRESS | {"postcode": postcode})

    assert list(response.json()["fieldErrors"]) == ["address.postcode"]


def test_short_postcode_is_rejected(client):
    response = put_personal_details(client, address=ADDRESS | {"postcode": "305"})

    assert response.json()["fieldErrors"] == {"address.postcode": ["Enter all 4 digits"]}


@pytest.mark.parametrize(
    ("dob", "expected_status"),
    [("2011-02-01", 200), ("2011-02-02", 400), ("9999-12-31", 400), ("0001-01-01", 400)],
)
def test_age_is_checked_on_the_sydney_date(db, clock, dob, expected_status):
    clock.move_to("2027-01-31T13:00:00Z")

    assert put_personal_details(create_applicant_client(), dob=dob).status_code == expected_status


def test_interrupted_sign_up_resumes_at_its_step(client):
    put_personal_details(client)

    assert sign_in_on_new_device(EMAIL)["user"]["signUpStep"] == "identity_document"


def test_personal_details_can_be_corrected_before_the_document(client):
    put_personal_details(client)

    assert put_personal_details(client, legalName="Mai Tran").json()["legalName"] == "Mai Tran"


def test_personal_details_are_final_after_the_document(client):
    put_personal_details(client)
    post_identity_document(client)

    assert put_personal_details(client, legalName="Mai Tran").json()["code"] == "invalid_state"


def test_document_is_rejected_before_personal_details(client):
    assert post_identity_document(client).json()["code"] == "invalid_state"


def test_document_completes_sign_up_with_the_check_pending(client):
    put_personal_details(client)

    user = post_identity_document(client).json()

    assert (user["signUpStep"], user["kycState"]) == ("complete", "pending")


def test_document_cannot_be_replaced(client):
    put_personal_details(client)
    post_identity_document(client)

    assert post_identity_document(client, **LICENCE).json()["code"] == "invalid_state"


def test_driver_licence_needs_its_state_and_card_number(client):
    response = post_identity_document(client, documentType="driver_licence")

    assert list(response.json()["fieldErrors"]) == ["licenceState", "licenceCardNumber"]


def test_document_numbers_are_normalized(client):
    put_personal_details(client)
    post_identity_document(client, **LICENCE)

    user = User.objects.get()
    assert (user.document_number, user.licence_card_number) == ("012345678", "P1234567")


def test_document_numbers_are_encrypted_at_rest(client):
    put_personal_details(client)
    post_identity_document(client, **LICENCE)

    with connection.cursor() as cursor:
        cursor.execute("SELECT document_number, licence_card_number FROM users_user")
        stored_document_number, stored_card_number = cursor.fetchone()
    assert "012345678" not in stored_document_number
    assert "P1234567" not in stored_card_number
