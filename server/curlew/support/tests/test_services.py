from datetime import date

from curlew.support.attachments import build_attachments
from curlew.support.models import CaseState, CaseTopic
from curlew.support.services import add_system_message, close_case, open_case, set_next_update
from dev.testing.uploads import create_upload


def test_each_case_has_its_own_number(user, case):
    second_case = open_case(user=user, topic=CaseTopic.OTHER, subject="Something else")

    assert second_case.number == case.number + 1


def test_case_opened_with_only_a_file_has_a_first_message(user):
    attachments = build_attachments([create_upload("PDF")])

    case = open_case(user=user, topic=CaseTopic.DISPUTE, subject="Fuglen", attachments=attachments)

    assert case.messages.get().attachments.get().file.read().startswith(b"%PDF-")


def test_system_message_leaves_the_case_awaiting_a_response(case):
    add_system_message(case=case, text="The payment has settled.")

    case.refresh_from_db()
    assert case.state == CaseState.AWAITING_RESPONSE


def test_closed_case_promises_no_update(case):
    set_next_update(case=case, next_update_on=date(2027, 1, 26))

    close_case(case=case)

    case.refresh_from_db()
    assert case.next_update_on is None
