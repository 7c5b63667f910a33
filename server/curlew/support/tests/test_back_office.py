from datetime import date

from django.utils import timezone

from curlew.support.models import CaseState, SupportCase
from curlew.support.operator_messages import CLOSING_TEXT
from curlew.support.services import set_next_update
from curlew.support.tests.helpers import (
    create_case_with_attachment,
    fetch_thread,
    post_message,
    respond_as_operator,
)
from dev.testing.one_time_codes import list_emails
from dev.testing.operators import fetch_listed_records, fetch_record_page, run_operator_action
from dev.testing.records import update_record
from dev.testing.uploads import create_upload


def list_queued_cases():
    return fetch_listed_records(SupportCase, state__exact=CaseState.AWAITING_RESPONSE)


def get_attachment_url(case):
    return f"/admin/support/supportcase/attachments/{case.messages.get().attachments.get().id}/"


def test_new_case_is_queued(case):
    assert list_queued_cases() == [case]


def test_response_removes_the_case_from_the_queue(case):
    respond_as_operator(case)

    assert list_queued_cases() == []


def test_message_sent_while_the_operator_was_typing_keeps_the_case_queued(api, case):
    thread_loaded_at = timezone.now().isoformat()
    post_message(api, case, text="My phone is nearly flat too.")

    respond_as_operator(case, thread_loaded_at=thread_loaded_at)

    assert list_queued_cases() == [case]


def test_user_reads_the_response_and_its_attachment(api, case):
    respond_as_operator(case, "Here is the form.", attachment=create_upload("PDF"))

    message = fetch_thread(api, case)["results"][0]
    assert (message["author"], message["text"]) == ("operator", "Here is the form.")
    assert message["attachments"][0]["contentType"] == "application/pdf"


def test_response_sends_a_notification_that_opens_the_thread(api, case):
    respond_as_operator(case, "It's on its way.")

    [notification] = api.get("/api/v1/notifications").json()["results"]
    assert notification["body"] == "It's on its way."
    assert (notification["subjectType"], notification["subjectId"]) == (
        "support_case",
        str(case.id),
    )


def test_mail_about_a_response_omits_its_text(user, case):
    respond_as_operator(case, "It's on its way.")

    [mail] = list_emails(user.email)
    assert "It's on its way." not in mail.body


def test_closed_account_gets_the_response_by_mail(user, case):
    update_record(user, closed_at=timezone.now())

    respond_as_operator(case, "It's on its way.")

    assert "It's on its way." in list_emails(user.email)[0].body


def test_closing_a_case_says_so_in_the_thread(api, case):
    run_operator_action(case, "close")

    thread = fetch_thread(api, case)
    assert (thread["supportCase"]["state"], thread["results"][0]["text"]) == (
        "closed",
        CLOSING_TEXT,
    )


def test_case_with_a_promised_update_cannot_be_closed(case):
    set_next_update(case=case, next_update_on=date(2027, 1, 26))

    run_operator_action(case, "close")

    assert list_queued_cases() == [case]


def test_markup_in_a_message_stays_text(api, case):
    post_message(api, case, text="<b>x</b>")

    assert "&lt;b&gt;x&lt;/b&gt;" in fetch_record_page(case)


def test_operator_opens_an_attachment(api, operator_client):
    response = operator_client.get(get_attachment_url(create_case_with_attachment(api)))

    assert response.getvalue().startswith(b"%PDF-")


def test_pdf_is_downloaded_instead_of_displayed(api, operator_client):
    response = operator_client.get(get_attachment_url(create_case_with_attachment(api)))

    assert response["Content-Disposition"].startswith("attachment;")


def test_attachment_needs_an_operator_session(api, client):
    assert client.get(get_attachment_url(create_case_with_attachment(api))).status_code == 302
