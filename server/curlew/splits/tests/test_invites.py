import pytest

from curlew.sends.tests.helpers import UNREGISTERED_MOBILE
from curlew.splits.services import attach_invited_shares
from curlew.splits.tests.helpers import (
    cancel_share,
    cancel_split,
    create_equal_split,
    get_split,
    list_share_values,
    remind_participants,
)
from curlew.users.sms_invites import INVITE_RETRY_PERIOD, INVITES_PER_SENDER_LIMIT
from curlew.users.sms_limits import SMS_PER_MOBILE_LIMIT
from dev.testing.factories import create_user
from dev.testing.one_time_codes import list_sms_texts
from dev.testing.rate_limits import consume_attempts
from dev.testing.records import list_notification_titles


def get_invite_url():
    return list_sms_texts(UNREGISTERED_MOBILE)[0].split()[-1]


def test_invite_names_the_owner_and_the_amount_but_not_the_title(split):
    assert list_sms_texts(UNREGISTERED_MOBILE) == [
        "Mia T. split a bill with you on Curlew. Your share is AUD 30.00. "
        f"See it and pay: {get_invite_url()}"
    ]


def test_invite_link_shows_the_share_without_sign_in(client, split):
    assert "AUD 30.00" in client.get(get_invite_url()).text


def test_invite_page_shows_the_title_as_text(api, client):
    create_equal_split(api, "90", [UNREGISTERED_MOBILE], title="<b>x</b>")

    assert "&lt;b&gt;x&lt;/b&gt;" in client.get(get_invite_url()).text


def test_invite_link_is_not_leaked(client, split):
    response = client.get(get_invite_url())

    assert (response["Referrer-Policy"], response["X-Robots-Tag"]) == ("no-referrer", "noindex")


def test_invite_link_survives_a_reminder(api, client, split):
    remind_participants(api, split)

    assert client.get(get_invite_url()).status_code == 200


@pytest.mark.parametrize("suffix", [".", ")", "/", "%00"])
def test_invite_link_ignores_trailing_punctuation(client, split, suffix):
    assert "AUD 30.00" in client.get(get_invite_url() + suffix).text


def test_invite_link_ends_with_the_request(api, client, invited_share):
    cancel_share(api, invited_share)

    assert client.get(get_invite_url()).status_code == 404


def test_invitee_gets_an_sms_about_a_cancellation(api, split):
    cancel_split(api, split)

    assert list_sms_texts(UNREGISTERED_MOBILE)[1:] == [
        "The Curlew request from Mia T. for AUD 30.00 was cancelled. There's nothing to pay."
    ]


def test_cancellation_sends_no_sms_if_the_invite_was_not_sent(api, user):
    consume_attempts(INVITES_PER_SENDER_LIMIT, user.id)

    cancel_split(api, create_equal_split(api, "90", [UNREGISTERED_MOBILE]).json())

    assert list_sms_texts(UNREGISTERED_MOBILE) == []


def test_owners_name_for_a_participant_shows_only_while_they_have_no_account(api, other_user):
    participants = [
        {"mobile": UNREGISTERED_MOBILE, "name": "Nguyễn Thị Mai"},
        {"mobile": other_user.mobile, "name": "Jacko"},
    ]

    split = create_equal_split(api, "90", [], participants=participants).json()

    assert list_share_values(split, "name") == ["Nguyễn Thị Mai", "Jack O."]


def test_participant_with_an_account_gets_no_invite(split, other_user):
    assert list_sms_texts(other_user.mobile) == []


def test_foreign_number_is_invited_with_its_prefix(api):
    create_equal_split(api, "90", ["+64 21 123 4567"])

    assert len(list_sms_texts("+64211234567")) == 1


def test_unconfirmed_number_is_not_attached_to_its_account(api):
    unconfirmed_user = create_user(mobile_confirmed_at=None)

    create_equal_split(api, "90", [unconfirmed_user.mobile])

    assert not unconfirmed_user.split_shares.exists()


def test_invites_to_one_number_are_limited(api):
    for _ in range(SMS_PER_MOBILE_LIMIT.max_attempts + 1):
        create_equal_split(api, "90", [UNREGISTERED_MOBILE])

    assert len(list_sms_texts(UNREGISTERED_MOBILE)) == SMS_PER_MOBILE_LIMIT.max_attempts


def test_split_is_created_without_its_throttled_invite(api, user):
    consume_attempts(INVITES_PER_SENDER_LIMIT, user.id)

    split = create_equal_split(api, "90", [UNREGISTERED_MOBILE]).json()

    assert split["shares"][1]["invitedAt"] is None
    assert list_sms_texts(UNREGISTERED_MOBILE) == []


def test_reminders_count_toward_the_invite_limit(api, user):
    consume_attempts(INVITES_PER_SENDER_LIMIT, user.id)
    split = create_equal_split(api, "90", [UNREGISTERED_MOBILE]).json()

    assert remind_participants(api, split).json()["code"] == "throttled"


def test_share_attaches_to_the_account_that_confirms_its_number(api, split):
    invitee = create_user(mobile=UNREGISTERED_MOBILE, legal_name="Priya Sharma")

    attach_invited_shares(user=invitee)

    assert list_share_values(get_split(api, split), "name") == ["Mia T.", "Jack O.", "Priya S."]


def test_invitee_is_notified_once(split):
    invitee = create_user(mobile=UNREGISTERED_MOBILE)

    attach_invited_shares(user=invitee)
    attach_invited_shares(user=invitee)

    assert list_notification_titles(invitee) == ["Mia T. split a bill with you"]


@pytest.mark.parametrize("fields", [{"mobile_confirmed_at": None}, {"kyc_state": "pending"}])
def test_share_does_not_attach_to_an_account_that_cannot_receive_requests(split, fields):
    invitee = create_user(mobile=UNREGISTERED_MOBILE, **fields)

    attach_invited_shares(user=invitee)

    assert not invitee.split_shares.exists()


def test_cancelled_share_does_not_attach(api, invited_share):
    cancel_share(api, invited_share)
    invitee = create_user(mobile=UNREGISTERED_MOBILE)

    attach_invited_shares(user=invitee)

    assert not invitee.split_shares.exists()


def test_share_does_not_attach_to_the_owner_of_its_split(user, split):
    user.mobile = UNREGISTERED_MOBILE
    user.save()

    attach_invited_shares(user=user)

    assert not user.split_shares.filter(state="requested").exists()


def test_invite_that_is_undelivered_after_a_day_is_not_sent(split, clock):
    clock.shift(INVITE_RETRY_PERIOD)

    assert list_sms_texts(UNREGISTERED_MOBILE) == []
