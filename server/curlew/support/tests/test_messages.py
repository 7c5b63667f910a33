import pytest
from django.utils import timezone

from curlew.outbox.models import OutboxMessage
from curlew.support.models import MAX_MESSAGE_LENGTH
from curlew.support.services import close_case
from curlew.support.tests.helpers import (
    fetch_thread,
    list_cases,
    mark_read,
    post_case,
    post_message,
    respond_as_operator,
)
from curlew.support.user_messages import CASE_LIMIT, MESSAGE_LIMIT
from dev.testing.rate_limits import consume_attempts
from dev.testing.records import update_record


def test_new_case_is_listed_as_awaiting_a_response(api):
    post_case(api, topic="payment", text="I was charged twice.")

    [case] = list_cases(api)
    assert (case["subject"], case["state"], case["preview"]) == (
        "A payment or ATM",
        "awaiting_response",
        "I was charged twice.",
    )


@pytest.mark.parametrize("kyc_state", ["pending", "rejected"])
def test_unverified_user_can_open_a_case(api, user, kyc_state):
    update_record(user, kyc_state=kyc_state)

    assert post_case(api, topic="identity").status_code == 201


def test_suspended_user_can_open_a_case(api, user):
    update_record(user, suspended_at=timezone.now())

    assert post_case(api, topic="account").status_code == 201


def test_user_cannot_open_a_case_as_a_fraud_report(api):
    assert list(post_case(api, topic="fraud").json()["fieldErrors"]) == ["topic"]


def test_cases_of_another_user_are_not_listed(case, other_api):
    assert list_cases(other_api) == []


def test_case_with_the_latest_message_is_listed_first(api, case):
    post_case(api)

    post_message(api, case, text="Any news?")

    assert list_cases(api)[0]["id"] == str(case.id)


@pytest.mark.parametrize("text", ["", " \n ", "x" * (MAX_MESSAGE_LENGTH + 1)])
def test_empty_or_overlong_message_is_rejected(api, case, text):
    assert list(post_message(api, case, text=text).json()["fieldErrors"]) == ["text"]


def test_line_break_counts_as_one_character(api, case):
    text = "a\r\n" + "b" * (MAX_MESSAGE_LENGTH - 2)

    assert post_message(api, case, text=text).status_code == 201


def test_message_reopens_a_closed_case(api, case):
    close_case(case=case)

    post_message(api, case, text="It happened again.")

    assert list_cases(api)[0]["state"] == "awaiting_response"


def test_message_updates_the_other_devices_of_its_user(api, case):
    OutboxMessage.objects.all().delete()

    post_message(api, case, text="Any news?")

    assert "support" in OutboxMessage.objects.get().arguments_json


def test_thread_pages_from_its_newest_message(api, case):
    post_message(api, case, text="Second")
    post_message(api, case, text="Third")

    first_page = fetch_thread(api, case, limit=2)
    second_page = fetch_thread(api, case, limit=2, cursor=first_page["nextCursor"])

    texts = [message["text"] for message in first_page["results"] + second_page["results"]]
    assert texts == ["Third", "Second", "An ATM kept my card."]


def test_new_cases_are_limited(api, user):
    consume_attempts(CASE_LIMIT, user.id)

    assert post_case(api).status_code == 429


def test_messages_are_limited(api, user, case):
    consume_attempts(MESSAGE_LIMIT, user.id)

    assert post_message(api, case, text="Hello?").status_code == 429


def test_only_messages_from_support_count_as_unread(api, case):
    respond_as_operator(case)
    post_message(api, case, text="Hello?")

    assert list_cases(api)[0]["unreadCount"] == 1


def test_reading_a_message_leaves_later_ones_unread(api, case):
    for _ in range(3):
        respond_as_operator(case)

    mark_read(api, fetch_thread(api, case)["results"][1])

    assert list_cases(api)[0]["unreadCount"] == 1


def test_reading_an_older_message_does_not_make_a_newer_one_unread(api, case):
    respond_as_operator(case)
    newest_message, oldest_message = fetch_thread(api, case)["results"]
    mark_read(api, newest_message)

    mark_read(api, oldest_message)

    assert list_cases(api)[0]["unreadCount"] == 0


def test_reading_a_thread_marks_its_notifications_as_read(api, user, case):
    respond_as_operator(case)

    mark_read(api, fetch_thread(api, case)["results"][0])

    assert user.notifications.get().read_at is not None
