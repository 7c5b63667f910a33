from functools import partial

import pytest
from django.core.files.base import ContentFile

from curlew.disputes.tests.helpers import post_dispute
from dev.testing.concurrency import run_concurrently
from dev.testing.uploads import create_upload


@pytest.fixture
def transaction_id(purchase):
    return purchase.get_record().transaction_id


def test_report_opens_a_dispute(api, transaction_id):
    dispute = post_dispute(api, transaction_id, note="The bill was EUR 14.").json()

    assert (dispute["state"], dispute["note"]) == ("open", "The bill was EUR 14.")


def test_second_report_is_rejected(api, transaction_id):
    post_dispute(api, transaction_id)

    assert post_dispute(api, transaction_id).json()["code"] == "already_disputed"


def test_reason_other_requires_a_note(api, transaction_id):
    response = post_dispute(api, transaction_id, reason="other", note=" ")

    assert response.json()["fieldErrors"] == {"note": ["Tell us what happened."]}


def test_report_with_no_amount_covers_what_is_not_refunded(api, purchase, transaction_id):
    purchase.send_event("refund", "15")

    assert post_dispute(api, transaction_id).json()["amount"] == "25.00"


def test_report_can_name_a_part(api, transaction_id):
    dispute = post_dispute(api, transaction_id, amount="26").json()

    assert (dispute["amount"], dispute["currency"]) == ("26.00", "EUR")


@pytest.mark.parametrize("amount", ["0", "-5", "NaN", "40.01", "1.005", "9" * 30, 10])
def test_invalid_amount_opens_no_case(api, transaction_id, user, amount):
    response = post_dispute(api, transaction_id, amount=amount)

    assert (list(response.json()["fieldErrors"]), user.support_cases.count()) == (["amount"], 0)


def test_dispute_has_the_number_and_next_update_of_its_case(api, transaction_id, user):
    dispute = post_dispute(api, transaction_id).json()

    expected = (user.support_cases.get().number, "2027-01-26")
    assert (dispute["number"], dispute["nextUpdateOn"]) == expected


def test_photos_and_pdfs_join_the_case(api, transaction_id, user):
    post_dispute(api, transaction_id, attachments=[create_upload("PNG"), create_upload("PDF")])

    attachments = user.support_cases.get().messages.get().attachments.all()
    assert [item.content_type for item in attachments] == ["image/jpeg", "application/pdf"]


def test_unreadable_attachment_opens_no_dispute(api, transaction_id, user):
    response = post_dispute(
        api, transaction_id, attachments=[ContentFile(b"<html>", name="bill.pdf")]
    )

    assert (list(response.json()["fieldErrors"]), user.disputes.count()) == (["attachments"], 0)


def test_fully_refunded_purchase_cannot_be_disputed(api, purchase, transaction_id):
    purchase.send_event("refund", "40")

    assert post_dispute(api, transaction_id).json()["code"] == "not_disputable"


def test_load_cannot_be_disputed(api, card, user):
    assert post_dispute(api, user.transactions.get().id).json()["code"] == "not_disputable"


@pytest.mark.django_db(transaction=True)
def test_concurrent_reports_open_one_dispute(api, transaction_id):
    responses = run_concurrently([partial(post_dispute, api, transaction_id)] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]
