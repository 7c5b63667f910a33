import pytest
from django.utils import timezone

from curlew.outbox.models import OutboxMessage
from curlew.sends import payees
from curlew.sends.tests.helpers import (
    UNREGISTERED_MOBILE,
    add_app_payee,
    add_bank_payee,
    post_bank_send,
    post_send,
)
from dev.testing.factories import create_user, get_balance
from dev.testing.records import update_record

pytestmark = pytest.mark.usefixtures("funded_aud_wallet")


def list_names(api, path="/api/v1/payees"):
    return [payee["name"] for payee in api.get(path).json()]


def test_saved_payees_are_listed_by_name(api, other_user):
    add_bank_payee(api, name="Zoe")
    add_app_payee(api, other_user.mobile)

    assert list_names(api) == ["Jack O.", "Zoe"]


@pytest.mark.parametrize("bsb", ["062000", "062-000", " 062 000 ", "062–000"])
def test_bsb_is_accepted_as_people_type_it(api, bsb):
    assert add_bank_payee(api, bsb=bsb).json()["bsb"] == "062000"


def test_account_number_loses_its_separators_and_keeps_leading_zeros(api):
    assert add_bank_payee(api, accountNumber="00-123 456").json()["accountNumber"] == "00123456"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [
        ("bsb", "06200"),
        ("bsb", "06200a"),
        ("bsb", "٠٦٢٠٠٠"),
        ("accountNumber", "123"),
        ("accountNumber", "1234567890"),
        ("accountNumber", 12345678),
        ("name", " "),
    ],
)
def test_invalid_bank_detail_is_rejected_beside_its_field(api, field_name, value):
    assert list(add_bank_payee(api, **{field_name: value}).json()["fieldErrors"]) == [field_name]


def test_each_missing_bank_detail_is_reported(api):
    response = api.post("/api/v1/payees", {"kind": "bank"})

    assert list(response.json()["fieldErrors"]) == ["name", "bsb", "accountNumber"]


@pytest.mark.parametrize("name", ["Nguyễn Thị Mai", "O'Brien-Smith", "Sukarno"])
def test_account_name_is_kept_whole(api, name):
    assert add_bank_payee(api, name=name).json()["name"] == name


def test_bank_account_saved_under_another_name_is_a_conflict(api):
    add_bank_payee(api, name="Mum")

    assert add_bank_payee(api, name="Lan Tran").json() == {
        "code": "payee_name_conflict",
        "message": "You've already saved this account as “Mum”.",
    }


def test_bank_account_is_renamed_on_request(api):
    add_bank_payee(api, name="Mum")
    add_bank_payee(api, name="Lan Tran", allowsRename=True)

    assert list_names(api) == ["Lan Tran"]


def test_bank_account_saved_again_under_its_name_is_the_same_payee(api):
    assert add_bank_payee(api).json() == add_bank_payee(api).json()


def test_saved_payee_is_marked_once_their_account_closes(api, other_user):
    add_app_payee(api, other_user.mobile)

    update_record(other_user, closed_at=timezone.now())

    assert api.get("/api/v1/payees").json()[0]["isClosed"]


def test_closure_updates_the_devices_of_a_user_who_saved_the_payee(api, other_user):
    add_app_payee(api, other_user.mobile)
    OutboxMessage.objects.all().delete()

    payees.publish_payee_closure(recipient=other_user)

    assert OutboxMessage.objects.get().task_name == "deliver_account_change"


def test_payee_above_the_maximum_count_is_rejected(api, monkeypatch):
    monkeypatch.setattr(payees, "MAX_SAVED_PAYEE_COUNT", 1)
    add_bank_payee(api, accountNumber="1111")

    assert add_bank_payee(api, accountNumber="2222").json()["code"] == "too_many_payees"


def test_new_payee_is_rejected_after_a_password_reset(api, user):
    update_record(user, password_reset_at=timezone.now())

    assert add_bank_payee(api).json()["code"] == "recent_password_reset"


def test_payee_follows_the_account_when_its_number_changes_owner(api, other_user):
    payee = add_app_payee(api, other_user.mobile).json()
    update_record(other_user, mobile_confirmed_at=None)
    new_owner = create_user(mobile=other_user.mobile)

    post_send(api, "10", payeeId=payee["id"])

    assert (get_balance(other_user), get_balance(new_owner)) == (10, 0)


def test_new_number_of_a_payee_is_not_revealed(api, other_user):
    add_app_payee(api, other_user.mobile)
    update_record(other_user, mobile=UNREGISTERED_MOBILE)

    assert api.get("/api/v1/payees").json()[0]["mobile"] is None


def test_removed_payee_leaves_the_saved_and_recent_lists(api):
    payee = add_bank_payee(api).json()
    post_send(api, "10", payeeId=payee["id"])

    api.delete(f"/api/v1/payees/{payee['id']}")

    assert list_names(api) == list_names(api, "/api/v1/payees/recent") == []


def test_recent_payees_appear_once_with_the_latest_first(api, other_user):
    post_send(api, "1", mobile=other_user.mobile)
    post_bank_send(api, "1")
    post_send(api, "1", mobile=other_user.mobile)

    assert list_names(api, "/api/v1/payees/recent") == ["Jack O.", "Lan Tran"]


def test_recent_payees_omit_closed_accounts(api, other_user):
    post_send(api, "1", mobile=other_user.mobile)
    update_record(other_user, closed_at=timezone.now())

    assert list_names(api, "/api/v1/payees/recent") == []


@pytest.mark.parametrize("path", ["/api/v1/payees", "/api/v1/payees/recent"])
def test_list_runs_a_fixed_number_of_queries(api, path, django_assert_num_queries):
    for _ in range(3):
        post_send(api, "1", payeeId=add_app_payee(api, create_user().mobile).json()["id"])

    with django_assert_num_queries(2):
        api.get(path)
