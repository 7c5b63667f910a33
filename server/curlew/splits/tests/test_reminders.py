from datetime import datetime, timedelta

from django.utils import timezone

from curlew.sends.tests.helpers import UNREGISTERED_MOBILE
from curlew.splits.tests.helpers import (
    cancel_split,
    decline_share,
    list_share_values,
    remind_participants,
)
from dev.testing.one_time_codes import list_sms_texts
from dev.testing.records import list_notification_titles


def test_reminder_notifies_a_participant(api, split, other_user):
    remind_participants(api, split)

    assert list_notification_titles(other_user)[-1] == "Reminder from Mia T."


def test_reminder_repeats_the_invite_of_a_person_with_no_account(api, split):
    remind_participants(api, split)

    assert len(list_sms_texts(UNREGISTERED_MOBILE)) == 2


def test_response_says_who_can_still_be_reminded(api, split, share):
    result = remind_participants(api, split, shareId=share["id"]).json()

    assert list_share_values(result["split"], "canRemind") == [False, False, True]


def test_response_says_when_the_next_reminder_is_allowed(api, split, clock):
    clock.move_to(timezone.now(), tick=False)

    result = remind_participants(api, split).json()

    next_reminder_at = datetime.fromisoformat(result["split"]["shares"][1]["nextReminderAt"])
    assert next_reminder_at == timezone.now() + timedelta(hours=24)


def test_reminder_to_all_skips_a_recently_reminded_share(api, split, share, invited_share):
    remind_participants(api, split, shareId=share["id"])

    assert remind_participants(api, split).json()["remindedShareIds"] == [invited_share["id"]]


def test_second_reminder_within_24_hours_is_rejected(api, split, clock):
    remind_participants(api, split)
    clock.shift(timedelta(hours=23, minutes=59))

    assert remind_participants(api, split).json()["code"] == "reminder_too_soon"


def test_second_reminder_is_allowed_after_24_hours(api, split, clock):
    remind_participants(api, split)
    clock.shift(timedelta(hours=24))

    assert len(remind_participants(api, split).json()["remindedShareIds"]) == 2


def test_declined_share_cannot_be_reminded(api, other_api, split, share):
    decline_share(other_api, share)

    assert remind_participants(api, split, shareId=share["id"]).json()["code"] == "share_not_open"


def test_cancelled_split_cannot_be_reminded(api, split):
    cancel_split(api, split)

    assert remind_participants(api, split).json()["code"] == "split_not_open"


def test_only_the_owner_can_remind(other_api, split):
    assert remind_participants(other_api, split).status_code == 404
