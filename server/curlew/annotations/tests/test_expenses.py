from datetime import timedelta

import pytest
from django.utils import timezone

from curlew.annotations.services import DELETED_EXPENSE_RETENTION
from curlew.annotations.tasks import delete_expired_annotations
from curlew.annotations.tests.helpers import (
    count_stored_files,
    create_receipt_file,
    delete_receipt,
    download_receipt,
    get_subject,
    patch_annotation,
    post_receipt,
)
from curlew.groups.models import Expense
from curlew.groups.tests.helpers import (
    create_joined_group,
    delete_expense,
    list_changes,
    post_expense,
    share_latest_purchase,
)


@pytest.fixture
def group(api, other_api):
    return create_joined_group(api, other_api)


@pytest.fixture
def expense(api, group):
    return post_expense(api, group).json()


@pytest.fixture
def expense_path(expense):
    return f"/expenses/{expense['id']}"


@pytest.fixture
def shared_purchase_path(api, group, purchase):
    return f"/expenses/{share_latest_purchase(api, group).json()['id']}"


def get_annotation(api, expense_path):
    return get_subject(api, f"{expense_path}/annotation")


def test_personal_expense_stores_an_annotation(api):
    path = f"/expenses/{post_expense(api).json()['id']}"
    patch_annotation(api, path, note="Airport taxi", isWork=True)
    post_receipt(api, path)

    annotation = get_annotation(api, path)

    assert (annotation["note"], annotation["isWork"]) == ("Airport taxi", True)
    assert len(annotation["receiptFiles"]) == 1


def test_each_member_has_their_own_note(api, other_api, expense_path):
    patch_annotation(api, expense_path, note="Mine")
    patch_annotation(other_api, expense_path, note="Theirs")

    assert get_annotation(api, expense_path)["note"] == "Mine"
    assert get_annotation(other_api, expense_path)["note"] == "Theirs"


def test_member_lists_only_their_own_receipts(api, other_api, expense_path):
    post_receipt(api, expense_path)

    own_file = create_receipt_file(other_api, expense_path)

    assert get_annotation(other_api, expense_path)["receiptFiles"] == [own_file]


def test_other_member_cannot_download_a_receipt(api, other_api, expense_path):
    receipt_file = create_receipt_file(api, expense_path)

    assert download_receipt(other_api, receipt_file).status_code == 404


def test_annotation_is_absent_from_the_change_log(api, group, expense_path):
    expected_changes = list_changes(api, group)

    patch_annotation(api, expense_path, note="Mine")

    assert list_changes(api, group) == expected_changes


def test_owner_of_a_shared_purchase_has_one_annotation(api, purchase_path, shared_purchase_path):
    patch_annotation(api, purchase_path, note="Client dinner")

    response = post_receipt(api, shared_purchase_path)

    assert response.json() == get_subject(api, purchase_path)["annotation"]


def test_other_member_cannot_read_the_note_of_a_shared_purchase(
    api, other_api, purchase_path, shared_purchase_path
):
    patch_annotation(api, purchase_path, note="Client dinner")

    assert get_annotation(other_api, shared_purchase_path)["note"] == ""


def test_deleted_receipt_is_not_listed(api, expense_path):
    delete_receipt(api, create_receipt_file(api, expense_path))

    assert get_annotation(api, expense_path)["receiptFiles"] == []


def test_deleted_expense_rejects_a_receipt(api, expense, expense_path):
    delete_expense(api, expense)

    assert post_receipt(api, expense_path).json()["code"] == "expense_deleted"


@pytest.mark.parametrize(
    ("age", "expected_file_count"),
    [(DELETED_EXPENSE_RETENTION - timedelta(hours=1), 1), (DELETED_EXPENSE_RETENTION, 0)],
)
def test_receipt_of_a_deleted_expense_expires(api, user, expense_path, age, expected_file_count):
    post_receipt(api, expense_path)
    Expense.objects.update(deleted_at=timezone.now() - age)

    delete_expired_annotations()

    assert len(get_annotation(api, expense_path)["receiptFiles"]) == expected_file_count
    assert count_stored_files(user) == expected_file_count
