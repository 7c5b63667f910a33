import pytest

from curlew.account_closure.tests.helpers import close_account
from curlew.onboarding.tests.helpers import (
    EMAIL,
    create_applicant_client,
    fetch_user,
    post_identity_document,
    put_personal_details,
    request_sign_up_code,
)
from curlew.outbox.tasks import deliver_overdue_messages
from curlew.users.models import User
from curlew.users.selectors import find_recipient_by_mobile
from dev.testing.api import create_api_client
from dev.testing.factories import create_user, fund_wallet
from dev.testing.one_time_codes import read_email_code, read_sms_code
from dev.testing.sign_in import sign_in_on_new_device

MOBILE = "+61491570006"


@pytest.fixture
def closed_user(rates):
    user = create_user(email=EMAIL, mobile=MOBILE, dob="2000-03-01", document_number="PA1234567")
    fund_wallet(user, "100")
    close_account(create_api_client(user))
    return user


@pytest.fixture
def new_api(closed_user):
    """The client of a new account with the e-mail address, mobile and ID of `closed_user`."""
    client = create_applicant_client()
    put_personal_details(client)
    post_identity_document(client)
    # The identity check enqueues the activation.
    deliver_overdue_messages()
    deliver_overdue_messages()
    return client


def test_new_account_is_verified(new_api):
    assert fetch_user(new_api)["kycState"] == "verified"


def test_new_account_has_no_history(new_api):
    assert new_api.get("/api/v1/transactions").json()["results"] == []


def test_closed_account_keeps_its_records(closed_user, new_api):
    closed_user.refresh_from_db()

    assert (closed_user.email, closed_user.document_number) == (EMAIL, "PA1234567")
    assert closed_user.transactions.count() == 2


def test_sign_in_opens_the_new_account(new_api):
    user_id = fetch_user(new_api)["id"]

    assert sign_in_on_new_device(EMAIL)["user"]["id"] == user_id


def test_password_reset_changes_only_the_new_account(anonymous_api, new_api):
    response = anonymous_api.post("/api/v1/auth/password-reset", {"email": EMAIL})
    code = {"codeId": response.json()["codeId"], "code": read_email_code(EMAIL)}
    body = code | {"newPassword": "banksia-harbour-77", "documentNumber": "PA1234567"}

    anonymous_api.post("/api/v1/auth/password-reset/confirm", body)

    assert User.objects.get(password_reset_at__isnull=False).is_active


def test_mobile_moves_to_the_new_account(new_api):
    code_id = new_api.post("/api/v1/me/mobile/code").json()["codeId"]

    new_api.post("/api/v1/me/mobile/confirm", {"codeId": code_id, "code": read_sms_code(MOBILE)})

    assert str(find_recipient_by_mobile(MOBILE).id) == fetch_user(new_api)["id"]


def test_address_cannot_have_two_open_accounts(new_api):
    _, code = request_sign_up_code()

    assert code is None


def test_back_office_sign_in_with_the_reused_address_is_rejected(client, new_api):
    form = {"username": EMAIL, "password": "incorrect", "code": "000000"}

    assert client.post("/admin/login/", form).context["form"].errors
